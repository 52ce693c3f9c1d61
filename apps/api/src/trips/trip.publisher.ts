import { Injectable } from '@nestjs/common';
import type { NotificationKind } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import type { TripDetails } from './trip-details.repository.ts';
import { mapTrip } from './trip.mapper.ts';

function findNotificationKind({ trip }: TripDetails): NotificationKind | null {
  if (trip.status === 'accepted' || trip.status === 'arrived' || trip.status === 'completed')
    return trip.status;
  if (trip.status === 'cancelled' && trip.cancelledBy !== 'rider') return 'cancelled';
  return null;
}

/** Emits trip events. Call it after the transaction has committed. */
@Injectable()
export class TripPublisher {
  constructor(
    private readonly clock: Clock,
    private readonly realtimeGateway: RealtimeGateway,
    private readonly notificationsService: NotificationsService,
  ) {}

  publishUpdate(details: TripDetails): void {
    const now = this.clock.getCurrentTime();
    for (const userId of [details.trip.riderId, details.trip.driverId]) {
      if (userId) this.realtimeGateway.getUserRoom(userId).emit('trip_update', mapTrip(details, userId, now));
    }
  }

  /** Also notifies the rider, when the new status has a notification. */
  publishStatusChange(details: TripDetails): void {
    this.publishUpdate(details);
    const kind = findNotificationKind(details);
    if (kind) this.notificationsService.notifyRider(details.trip, kind);
  }
}
