import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { TripRow } from '@tipahiya/database';
import type { NotificationKind } from '@tipahiya/shared';
import { LOGGER, type Logger } from '../common/logger.ts';
import { SERVER_ADAPTERS, type ServerAdapters } from '../server-adapters.ts';
import { PushChannelsService } from './push-channels.service.ts';
import type { PushSender } from './push-sender.ts';

@Injectable()
export class NotificationsService implements OnApplicationShutdown {
  private readonly pushSender: PushSender;
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    pushChannels: PushChannelsService,
    @Inject(SERVER_ADAPTERS) adapters: ServerAdapters,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.pushSender = adapters.createPushSender(pushChannels);
  }

  /** Returns at once: a slow or failed delivery must not delay or fail the command that caused it. */
  notifyRider(trip: Pick<TripRow, 'id' | 'riderId' | 'vehicleNo'>, kind: NotificationKind): void {
    const delivery = this.pushSender
      .send(trip.riderId, kind, { tripId: trip.id, vehicleNo: trip.vehicleNo })
      .catch((error: unknown) =>
        this.logger.warn({ error, kind, tripId: trip.id }, 'notification not delivered'),
      )
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }
}
