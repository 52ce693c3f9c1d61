import { meterTariffs, type Database } from '@tipahiya/database';
import type { MeterTariff, Mode, Verification } from '@tipahiya/shared';

/** What an operator does with SQL, because the public API has no route for it. */
export interface DatabaseConsole {
  runSql: (statement: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>;
  setVerification: (driverId: string, verification: Verification, rejectionReason?: string) => Promise<void>;
  setTipRate: (mode: Mode, ratePerKm: string) => Promise<void>;
  setMeterTariff: (tariff: Omit<MeterTariff, 'updatedAt'>) => Promise<void>;
}

export function createDatabaseConsole({ pool, executor }: Database): DatabaseConsole {
  return {
    runSql: async (statement, parameters) =>
      (await pool.query<Record<string, unknown>>(statement, parameters)).rows,
    setVerification: async (driverId, verification, rejectionReason) => {
      await pool.query(
        'UPDATE driver_profiles SET verification = $1, rejection_reason = $2 WHERE user_id = $3',
        [verification, rejectionReason, driverId],
      );
    },
    setTipRate: async (mode, ratePerKm) => {
      await pool.query('UPDATE tip_rates SET rate_per_km = $1 WHERE mode = $2', [ratePerKm, mode]);
    },
    setMeterTariff: async (tariff) => {
      await executor
        .insert(meterTariffs)
        .values(tariff)
        .onConflictDoUpdate({ target: meterTariffs.mode, set: tariff });
    },
  };
}
