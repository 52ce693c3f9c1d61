import type { TripActor, TripStatus } from '../schemas/trip.ts';

/** The non-final statuses. A rider or a driver has at most one trip in these. */
export const ACTIVE_TRIP_STATUSES: readonly TripStatus[] = [
  'searching',
  'accepted',
  'arrived',
  'in_progress',
];

/** For each status, the statuses that can follow it and who may cause each transition. */
const TRANSITIONS: Record<TripStatus, Partial<Record<TripStatus, readonly TripActor[]>>> = {
  searching: { accepted: ['driver'], cancelled: ['rider', 'system'], no_driver: ['system'] },
  accepted: { arrived: ['driver'], cancelled: ['rider', 'driver', 'system'] },
  arrived: { in_progress: ['driver'], cancelled: ['rider', 'driver', 'system'] },
  in_progress: { completed: ['driver'], cancelled: ['system'] },
  completed: {},
  cancelled: {},
  no_driver: {},
};

export function canTransition(from: TripStatus, to: TripStatus, actor: TripActor): boolean {
  return TRANSITIONS[from][to]?.includes(actor) ?? false;
}

export function isActiveStatus(status: TripStatus): boolean {
  return ACTIVE_TRIP_STATUSES.includes(status);
}

/** True between acceptance and pickup, when the rider and the driver can exchange messages. */
export function isAwaitingPickup(status: TripStatus): boolean {
  return status === 'accepted' || status === 'arrived';
}
