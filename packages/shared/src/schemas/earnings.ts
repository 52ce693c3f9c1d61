import { z } from 'zod';
import { idSchema, moneySchema, timestampSchema } from './common.ts';

const dailyEarningsSchema = z.object({
  date: z.iso.date().describe('A calendar day in Indian time'),
  tripCount: z.int(),
  fareTotal: moneySchema,
  tipTotal: moneySchema,
});
export type DailyEarnings = z.infer<typeof dailyEarningsSchema>;

const settlementSchema = z.object({
  id: idSchema,
  amount: moneySchema.describe('Negative for a correction'),
  reference: z.string(),
  settledAt: timestampSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

export const earningsSchema = z
  .object({
    days: z.array(dailyEarningsSchema).describe('Seven days, oldest first; the last is today'),
    tipBalance: moneySchema.describe('Tips of completed trips less settlements; negative when overpaid'),
    paymentInstructions: z.string().nullable(),
    settlements: z.array(settlementSchema).describe('The latest 50, newest first'),
  })
  .meta({ id: 'Earnings' });
export type Earnings = z.infer<typeof earningsSchema>;
