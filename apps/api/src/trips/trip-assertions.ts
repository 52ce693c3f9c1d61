import type { Executor, TripRow } from '@tipahiya/database';
import { ApiError, canTransition, type Role, type TripStatus } from '@tipahiya/shared';
import { findTripDetails, type TripDetails } from './trip-details.repository.ts';
import { findActiveTrip, lockTrip } from './trips.repository.ts';

/** Another user's trip gets this error too, so that a response does not reveal which ids exist. */
export function createTripNotFoundError(tripId: string): ApiError {
  return new ApiError('NOT_FOUND', `the user has no trip ${tripId}`);
}

function isTripParticipant(trip: TripRow, userId: string): boolean {
  return trip.riderId === userId || trip.driverId === userId;
}

export function getParticipantRole(trip: TripRow, userId: string): Role {
  return trip.riderId === userId ? 'rider' : 'driver';
}

export async function lockOwnTrip(transaction: Executor, userId: string, tripId: string): Promise<TripRow> {
  const trip = await lockTrip(transaction, tripId);
  if (!trip || !isTripParticipant(trip, userId)) throw createTripNotFoundError(tripId);
  return trip;
}

export async function getOwnTripDetails(
  executor: Executor,
  userId: string,
  tripId: string,
): Promise<TripDetails> {
  const details = await findTripDetails(executor, tripId);
  if (!details || !isTripParticipant(details.trip, userId)) throw createTripNotFoundError(tripId);
  return details;
}

export function assertTransition(trip: TripRow, status: TripStatus, actor: Role): void {
  if (canTransition(trip.status, status, actor)) return;
  throw new ApiError(
    'INVALID_TRIP_STATUS',
    `the ${actor} cannot change trip ${trip.id} from ${trip.status} to ${status}`,
  );
}

export async function assertNoActiveTrip(executor: Executor, userId: string, action: string): Promise<void> {
  const trip = await findActiveTrip(executor, userId);
  if (trip) throw new ApiError('ACTIVE_TRIP_EXISTS', `cannot ${action}: trip ${trip.id} is active`);
}
