import { tipRates, type Executor, type TipRateRow } from '@tipahiya/database';
import type { Mode } from '@tipahiya/shared';
import { eq } from 'drizzle-orm';

export function listTipRates(executor: Executor): Promise<TipRateRow[]> {
  return executor.select().from(tipRates).orderBy(tipRates.mode);
}

export async function updateTipRate(executor: Executor, mode: Mode, ratePerKm: string): Promise<void> {
  await executor.update(tipRates).set({ ratePerKm }).where(eq(tipRates.mode, mode));
}
