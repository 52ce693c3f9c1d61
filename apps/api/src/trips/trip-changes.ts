import type { TripRow } from '@tipahiya/database';
import {
  ApiError,
  calculateBilledDistance,
  calculateTip,
  isAwaitingPickup,
  isSameAmount,
  MAX_TRIP_MESSAGE_COUNT,
  PHRASES_BY_ROLE,
  type CompleteTripRequest,
  type Role,
  type SendTripMessageRequest,
} from '@tipahiya/shared';
import { assertTransition } from './trip-assertions.ts';
import type { CommandColumns } from './trips.repository.ts';

/** The columns that a command changes. Null for a repeat of a command that has already taken effect. */
export type TripChanges = Partial<CommandColumns> | null;

export function planCancellation(trip: TripRow, actor: Role): TripChanges {
  if (trip.status === 'cancelled') return null;
  assertTransition(trip, 'cancelled', actor);
  return { status: 'cancelled', cancelledBy: actor };
}

export function planArrival(trip: TripRow, now: Date): TripChanges {
  if (trip.arrivedAt) return null;
  assertTransition(trip, 'arrived', 'driver');
  return { status: 'arrived', arrivedAt: now };
}

export function planStart(trip: TripRow, now: Date): TripChanges {
  if (trip.startedAt) return null;
  assertTransition(trip, 'in_progress', 'driver');
  return { status: 'in_progress', startedAt: now, messages: [] };
}

export function planCompletion(trip: TripRow, request: CompleteTripRequest, now: Date): TripChanges {
  if (trip.fare !== null) {
    if (isSameAmount(trip.fare, request.fare)) return null;
    throw new ApiError(
      'FARE_ALREADY_SET',
      `trip ${trip.id} was completed with fare ${trip.fare}, received ${request.fare}`,
    );
  }
  // A driver with no signal can finish a trip that the system has timed out. Cash has changed hands, so it counts.
  const hasTimedOutInProgress = trip.timedOut && trip.startedAt !== null;
  if (!hasTimedOutInProgress) assertTransition(trip, 'completed', 'driver');

  const { distanceKm, distanceSource } = calculateBilledDistance({
    track: request.track,
    durationMs: request.durationMs,
    pickup: { lat: trip.pickupLat, lng: trip.pickupLng },
    routeDistanceKm: trip.routeDistanceKm,
  });
  return {
    status: 'completed',
    completedAt: now,
    cancelledBy: null,
    timedOut: false,
    fare: request.fare,
    actualDistanceKm: distanceKm,
    distanceSource,
    tip: calculateTip(distanceKm, trip.tipRate),
  };
}

export function planMessage(
  trip: TripRow,
  sender: Role,
  { id, phrase }: SendTripMessageRequest,
): TripChanges {
  if (trip.messages.some((message) => message.id === id)) return null;
  if (!PHRASES_BY_ROLE[sender].includes(phrase)) {
    throw new ApiError('INVALID_INPUT', `phrase: ${phrase} is not a phrase of the ${sender}`);
  }
  if (!isAwaitingPickup(trip.status)) {
    throw new ApiError(
      'INVALID_TRIP_STATUS',
      `cannot send a message on trip ${trip.id}: status is ${trip.status}, expected accepted or arrived`,
    );
  }
  return { messages: [...trip.messages, { id, phrase, sender }].slice(-MAX_TRIP_MESSAGE_COUNT) };
}
