import * as Api from '@tipahiya/shared';
import { mapTrip } from './mappers.ts';
import type { Store, TripRecord } from './store.ts';

export function updateTrip(store: Store, trip: TripRecord, changes: Partial<TripRecord>): void {
  Object.assign(trip, changes, { version: trip.version + 1 });
  if (changes.status) trip.reachedStatuses.push(changes.status);
  for (const userId of [trip.riderId, trip.driverId]) {
    if (userId) store.emitEvent(userId, 'trip_update', mapTrip(store, trip, userId));
  }
}

/** Sends each kind at most once per trip. */
export function notifyRider(store: Store, trip: TripRecord, kind: Api.NotificationKind): void {
  if (store.pushMessages.some((message) => message.kind === kind && message.payload.tripId === trip.id))
    return;
  const event = { kind, payload: { tripId: trip.id, vehicleNo: trip.vehicle?.vehicleNo ?? null } };
  store.pushMessages.push({ userId: trip.riderId, ...event });
  store.emitEvent(trip.riderId, 'notification', event);
}

export function recordPing(store: Store, driverId: string, { lat, lng }: Api.Coordinates): void {
  const timestamp = store.now.toISOString();
  store.locationsByDriverId.set(driverId, { lat, lng, updatedAt: timestamp });
  const trip = store.findActiveTrip(driverId);
  if (!trip) return;

  store.emitEvent(trip.riderId, 'driver_ping', { tripId: trip.id, lat, lng, at: timestamp });
  const isNearby = Api.calculateDistanceKm({ lat, lng }, trip.pickup) <= Api.DRIVER_NEARBY_DISTANCE_KM;
  if (trip.status === 'accepted' && isNearby) notifyRider(store, trip, 'within-500m');
}
