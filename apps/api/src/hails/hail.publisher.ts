import { Injectable } from '@nestjs/common';
import type { TripRow } from '@tipahiya/database';
import type { HailExpiryReason } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { mapHail } from './hail.mapper.ts';
import type { ExpiredHail, HailBatch } from './hails.repository.ts';

/** Emits hail events. Call it after the transaction has committed. */
@Injectable()
export class HailPublisher {
  constructor(
    private readonly clock: Clock,
    private readonly realtimeGateway: RealtimeGateway,
  ) {}

  publishHails(batch: HailBatch, trip: TripRow): void {
    const expiresInMs = batch.expiresAt.getTime() - this.clock.getCurrentTime().getTime();
    for (const recipient of batch.recipients) {
      this.realtimeGateway
        .getUserRoom(recipient.driverId)
        .emit('hail', mapHail(recipient, trip, expiresInMs));
    }
  }

  publishExpiredHails(expiredHails: ExpiredHail[], reason: HailExpiryReason): void {
    for (const { id, tripId, driverId } of expiredHails) {
      this.realtimeGateway.getUserRoom(driverId).emit('hail_expired', { hailId: id, tripId, reason });
    }
  }
}
