import type { Database } from '@tipahiya/database';
import type { Mode, Verification } from '@tipahiya/shared';

/** What an operator does with SQL, because the public API has no route for it. */
export interface DatabaseConsole {
  runSql: (statement: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>;
  setVerification: (driverId: string, verification: Verification) => Promise<void>;
  setTipRate: (mode: Mode, ratePerKm: string) => Promise<void>;
}

export function createDatabaseConsole({ pool }: Database): DatabaseConsole {
  return {
    runSql: async (statement, parameters) =>
      (await pool.query<Record<string, unknown>>(statement, parameters)).rows,
    setVerification: async (driverId, verification) => {
      await pool.query('UPDATE driver_profiles SET verification = $1 WHERE user_id = $2', [
        verification,
        driverId,
      ]);
    },
    setTipRate: async (mode, ratePerKm) => {
      await pool.query('UPDATE tip_rates SET rate_per_km = $1 WHERE mode = $2', [ratePerKm, mode]);
    },
  };
}
