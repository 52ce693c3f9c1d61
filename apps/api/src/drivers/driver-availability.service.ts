import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import type { DriverProfile } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import { expireDriverHails } from '../hails/hails.repository.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { assertNoActiveTrip } from '../trips/trip-assertions.ts';
import { assertDriverIsVerified } from './driver-assertions.ts';
import { DriverProfilesService } from './driver-profiles.service.ts';
import { lockDriverProfile, updateDriverProfile } from './drivers.repository.ts';

@Injectable()
export class DriverAvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly driverProfilesService: DriverProfilesService,
    private readonly hailPublisher: HailPublisher,
    private readonly realtimeGateway: RealtimeGateway,
  ) {}

  async setOnlineState(driverId: string, online: boolean): Promise<DriverProfile> {
    await (online ? this.setOnline(driverId) : this.setOffline(driverId));
    return this.driverProfilesService.getProfile(driverId);
  }

  async setOffline(driverId: string): Promise<void> {
    const expiredHails = await this.database.runTransaction(async (transaction) => {
      await lockDriverProfile(transaction, driverId);
      await assertNoActiveTrip(transaction, driverId, 'go offline');
      await updateDriverProfile(transaction, driverId, { online: false });
      return expireDriverHails(transaction, driverId, this.clock.getCurrentTime());
    });
    this.hailPublisher.publishExpiredHails(expiredHails, 'driver_unavailable');
  }

  /** Sends the profile to the driver's app, and withdraws the hails of a driver whom the change set offline. */
  async publishVerificationChange(driverId: string): Promise<void> {
    const profile = await this.driverProfilesService.findProfile(driverId);
    if (!profile) return;
    this.realtimeGateway.getUserRoom(driverId).emit('driver_profile_update', profile);
    if (profile.online) return;

    const expiredHails = await expireDriverHails(
      this.database.executor,
      driverId,
      this.clock.getCurrentTime(),
    );
    this.hailPublisher.publishExpiredHails(expiredHails, 'driver_unavailable');
  }

  private setOnline(driverId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      assertDriverIsVerified(await lockDriverProfile(transaction, driverId));
      await updateDriverProfile(transaction, driverId, { online: true });
    });
  }
}
