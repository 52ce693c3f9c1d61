import { z } from 'zod';
import type { ParseResult } from '../input/parse-result.ts';
import { parseAddressNote, parseAddressText } from '../input/text.ts';

/** Wraps a parser that the app's forms also call, so that a form and the server accept the same input. */
export function createParsedStringSchema(
  parse: (input: string) => ParseResult<string>,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const result = parse(input);
    if (result.success) return result.value;
    context.addIssue({ code: 'custom', message: result.reason });
    return input;
  });
}

export const MODES = ['auto', 'taxi', 'ac_cab'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

export const ROLES = ['rider', 'driver'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const moneySchema = z
  .string()
  .regex(/^-?\d{1,12}(\.\d{1,2})?$/)
  .describe('Rupees, as a decimal string');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const addressSchema = coordinatesSchema
  .extend({
    text: z.string().describe('Empty on the trips of a deleted rider'),
    note: z.string().optional().describe('Door or landmark, for the assigned driver'),
  })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof addressSchema>;

export const addressInputSchema = coordinatesSchema.extend({
  text: createParsedStringSchema(parseAddressText),
  note: createParsedStringSchema(parseAddressNote).optional(),
});
