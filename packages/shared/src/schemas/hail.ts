import { z } from 'zod';
import { addressSchema, idSchema } from './common.ts';

export const HAIL_RESPONSES = ['pending', 'accepted', 'ignored', 'expired'] as const;
export type HailResponse = (typeof HAIL_RESPONSES)[number];

export const hailSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    pickup: addressSchema.omit({ note: true }),
    drop: addressSchema.omit({ note: true }),
    pickupDistanceKm: z.number().describe('From the driver to the pickup when the hail was sent'),
    routeDistanceKm: z.number(),
    expiresInMs: z.int(),
  })
  .meta({ id: 'Hail' });
export type Hail = z.infer<typeof hailSchema>;

export const pingResponseSchema = z.object({
  hails: z.array(hailSchema),
  tripVersion: z.int().nullable().describe("Version of the driver's active trip; null without one"),
});
export type PingResponse = z.infer<typeof pingResponseSchema>;
