import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import {
  calculateDistanceKm,
  DRIVER_NEARBY_DISTANCE_KM,
  type Coordinates,
  type PingResponse,
} from '@tipahiya/shared';
import { Batcher } from '../common/batcher.ts';
import { Clock } from '../common/clock.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { HailsService } from '../hails/hails.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { markNearbyNotified, storePings, type Ping, type TrackedTrip } from './tracking.repository.ts';

const PING_BATCH_INTERVAL_MS = 100;

function isNearbyNotificationDue(trip: TrackedTrip, ping: Ping): boolean {
  if (trip.status !== 'accepted' || trip.nearbyNotified) return false;
  return calculateDistanceKm(ping, { lat: trip.pickupLat, lng: trip.pickupLng }) <= DRIVER_NEARBY_DISTANCE_KM;
}

@Injectable()
export class TrackingService implements OnApplicationShutdown {
  private readonly batcher = new Batcher(PING_BATCH_INTERVAL_MS, (pings: Ping[]) => this.processPings(pings));

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hailsService: HailsService,
    private readonly notificationsService: NotificationsService,
    private readonly realtimeGateway: RealtimeGateway,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Resolves to the driver's active trip when the ping is stored. */
  async recordPing(driverId: string, { lat, lng }: Coordinates): Promise<TrackedTrip | undefined> {
    // The time is the server's, so that a wrong phone clock has no effect.
    const receivedAt = this.clock.getCurrentTime();
    const tripsByDriverId = await this.batcher.addItem({ driverId, lat, lng, receivedAt });
    return tripsByDriverId.get(driverId);
  }

  /** For a driver whose socket is down: also returns what the socket would have delivered. */
  async recordHttpPing(driverId: string, location: Coordinates): Promise<PingResponse> {
    const activeTrip = await this.recordPing(driverId, location);
    if (activeTrip) return { hails: [], tripVersion: activeTrip.version };
    return { hails: await this.hailsService.listPendingHails(driverId), tripVersion: null };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.batcher.waitUntilIdle();
  }

  private async processPings(pings: Ping[]): Promise<Map<string, TrackedTrip>> {
    const latestPings = new Map(pings.map((ping) => [ping.driverId, ping]));
    try {
      const trips = await storePings(this.database.executor, [...latestPings.values()]);
      for (const trip of trips) {
        const ping = latestPings.get(trip.driverId);
        if (ping) await this.forwardPingToRider(trip, ping);
      }
      return new Map(trips.map((trip) => [trip.driverId, trip]));
    } catch (error) {
      this.logger.error({ error, pingCount: pings.length }, 'ping batch failed');
      throw error;
    }
  }

  private async forwardPingToRider(trip: TrackedTrip, ping: Ping): Promise<void> {
    const event = { tripId: trip.id, lat: ping.lat, lng: ping.lng, at: ping.receivedAt.toISOString() };
    this.realtimeGateway.getUserRoom(trip.riderId).emit('driver_ping', event);

    if (isNearbyNotificationDue(trip, ping) && (await markNearbyNotified(this.database.executor, trip.id))) {
      this.notificationsService.notifyRider(trip, 'within-500m');
    }
  }
}
