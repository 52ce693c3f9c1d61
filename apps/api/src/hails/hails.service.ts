import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { ApiError, type Hail } from '@tipahiya/shared';
import { Batcher } from '../common/batcher.ts';
import { Clock } from '../common/clock.ts';
import { mapHail } from './hail.mapper.ts';
import { findDriverHail, listPendingHails, markHailIgnored, type DriverHail } from './hails.repository.ts';

@Injectable()
export class HailsService {
  /** Many drivers ask at the same moment: after a batch of HTTP pings, and after a server restart. */
  private readonly pendingHailsBatcher = new Batcher(0, (driverIds: string[]) =>
    this.groupPendingHails(driverIds),
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getDriverHail(driverId: string, hailId: string): Promise<DriverHail> {
    const driverHail = await findDriverHail(this.database.executor, driverId, hailId);
    if (!driverHail) throw new ApiError('NOT_FOUND', `the driver has no hail ${hailId}`);
    return driverHail;
  }

  async listPendingHails(driverId: string): Promise<Hail[]> {
    const hailsByDriverId = await this.pendingHailsBatcher.addItem(driverId);
    return hailsByDriverId.get(driverId) ?? [];
  }

  async ignoreHail(driverId: string, hailId: string): Promise<void> {
    const { hail } = await this.getDriverHail(driverId, hailId);
    await markHailIgnored(this.database.executor, hail.id);
  }

  private async groupPendingHails(driverIds: string[]): Promise<Map<string, Hail[]>> {
    const now = this.clock.getCurrentTime();
    const hailsByDriverId = new Map<string, Hail[]>(driverIds.map((driverId) => [driverId, []]));
    for (const { hail, trip } of await listPendingHails(this.database.executor, driverIds, now)) {
      hailsByDriverId.get(hail.driverId)?.push(mapHail(hail, trip, hail.expiresAt.getTime() - now.getTime()));
    }
    return hailsByDriverId;
  }
}
