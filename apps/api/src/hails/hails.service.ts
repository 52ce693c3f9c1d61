import { Injectable } from '@nestjs/common';
import { Database, type HailRow } from '@tipahiya/database';
import { ApiError, type Hail } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { mapHail } from './hail.mapper.ts';
import { findDriverHail, listPendingHails, markHailIgnored } from './hails.repository.ts';

@Injectable()
export class HailsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getDriverHail(driverId: string, hailId: string): Promise<HailRow> {
    const hail = await findDriverHail(this.database.executor, driverId, hailId);
    if (!hail) throw new ApiError('NOT_FOUND', `the driver has no hail ${hailId}`);
    return hail;
  }

  async listPendingHails(driverId: string): Promise<Hail[]> {
    const now = this.clock.getCurrentTime();
    const rows = await listPendingHails(this.database.executor, driverId, now);
    return rows.map(({ hail, trip }) => mapHail(hail, trip, hail.expiresAt.getTime() - now.getTime()));
  }

  async ignoreHail(driverId: string, hailId: string): Promise<void> {
    const hail = await this.getDriverHail(driverId, hailId);
    await markHailIgnored(this.database.executor, hail.id);
  }
}
