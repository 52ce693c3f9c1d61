import { z } from 'zod';
import { modeSchema, moneySchema, timestampSchema } from './common.ts';

export const tipRateSchema = z
  .object({ mode: modeSchema, ratePerKm: moneySchema, updatedAt: timestampSchema })
  .meta({ id: 'TipRate' });
export type TipRate = z.infer<typeof tipRateSchema>;

export const meterTariffSchema = z
  .object({
    mode: modeSchema,
    minimumFare: moneySchema,
    minimumFareDistanceKm: z.number().describe('The distance that minimumFare covers'),
    ratePerKm: moneySchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'MeterTariff' });
export type MeterTariff = z.infer<typeof meterTariffSchema>;
