import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import type { Mode, TipRate } from '@tipahiya/shared';
import { listTipRates, updateTipRate } from './tip-rates.repository.ts';

@Injectable()
export class TipRatesService {
  constructor(private readonly database: Database) {}

  async listTipRates(): Promise<TipRate[]> {
    const rows = await listTipRates(this.database.executor);
    return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  }

  setTipRate(mode: Mode, ratePerKm: string): Promise<void> {
    return updateTipRate(this.database.executor, mode, ratePerKm);
  }
}
