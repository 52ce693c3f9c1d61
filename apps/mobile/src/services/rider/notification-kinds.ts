import {
  calculateDistanceKm,
  DRIVER_NEARBY_DISTANCE_KM,
  type NotificationKind,
  type Trip,
} from '@tipahiya/shared';

/** The server sends no event for `no_driver`, but a rider who has pocketed the phone needs to know. */
export type RiderNotificationKind = NotificationKind | 'no_driver';

export interface TripNotification {
  tripId: string;
  kind: RiderNotificationKind;
}

// `completed` is last, because a driver can still complete a trip that the system has timed out.
const KIND_ORDER: RiderNotificationKind[] = [
  'no_driver',
  'accepted',
  'within-500m',
  'arrived',
  'cancelled',
  'completed',
];

/** False for a repeat, and for a kind that `lastNotification` has made obsolete. */
export function isNewNotification(
  { tripId, kind }: TripNotification,
  lastNotification: TripNotification | null,
): boolean {
  if (tripId !== lastNotification?.tripId) return true;
  return KIND_ORDER.indexOf(kind) > KIND_ORDER.indexOf(lastNotification.kind);
}

function isDriverNearby({ driver, pickup }: Trip): boolean {
  if (!driver?.location) return false;
  return calculateDistanceKm(driver.location, pickup) <= DRIVER_NEARBY_DISTANCE_KM;
}

/** Returns the kind that describes `trip`, for a change whose event the app may have missed. */
export function findNotificationKind(trip: Trip, previousTrip: Trip | null): RiderNotificationKind | null {
  switch (trip.status) {
    case 'searching':
    case 'in_progress':
      return null;
    case 'accepted':
      return previousTrip?.status === 'accepted' && isDriverNearby(trip) ? 'within-500m' : 'accepted';
    case 'cancelled':
      return trip.cancelledBy === 'rider' ? null : 'cancelled';
    default:
      return trip.status;
  }
}
