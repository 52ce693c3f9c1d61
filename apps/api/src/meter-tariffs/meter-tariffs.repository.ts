import { meterTariffs, type Executor, type MeterTariffRow } from '@tipahiya/database';
import type { Mode } from '@tipahiya/shared';
import { eq } from 'drizzle-orm';

export type NewMeterTariff = Omit<MeterTariffRow, 'updatedAt'>;

export function listMeterTariffs(executor: Executor): Promise<MeterTariffRow[]> {
  return executor.select().from(meterTariffs).orderBy(meterTariffs.mode);
}

export async function upsertMeterTariff(executor: Executor, tariff: NewMeterTariff): Promise<void> {
  await executor
    .insert(meterTariffs)
    .values(tariff)
    .onConflictDoUpdate({ target: meterTariffs.mode, set: tariff });
}

export async function deleteMeterTariff(executor: Executor, mode: Mode): Promise<void> {
  await executor.delete(meterTariffs).where(eq(meterTariffs.mode, mode));
}
