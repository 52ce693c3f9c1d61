import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import type { MeterTariff, Mode } from '@tipahiya/shared';
import {
  deleteMeterTariff,
  listMeterTariffs,
  upsertMeterTariff,
  type NewMeterTariff,
} from './meter-tariffs.repository.ts';

@Injectable()
export class MeterTariffsService {
  constructor(private readonly database: Database) {}

  async listMeterTariffs(): Promise<MeterTariff[]> {
    const rows = await listMeterTariffs(this.database.executor);
    return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  }

  setMeterTariff(tariff: NewMeterTariff): Promise<void> {
    return upsertMeterTariff(this.database.executor, tariff);
  }

  removeMeterTariff(mode: Mode): Promise<void> {
    return deleteMeterTariff(this.database.executor, mode);
  }
}
