import { ApiError } from '../error-codes.ts';
import { MAX_ROUTE_DISTANCE_KM, MIN_ROUTE_DISTANCE_KM } from '../limits.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { CreateTripRequest } from '../schemas/trip.ts';
import { calculateDistanceKm, findRouteErrorCode } from './distance.ts';

type ModeAndRoute = Pick<CreateTripRequest, 'mode' | 'pickup' | 'drop'>;

export function assertRouteIsBookable(pickup: Coordinates, drop: Coordinates): void {
  const errorCode = findRouteErrorCode(pickup, drop);
  if (errorCode === null) return;

  const distanceKm = calculateDistanceKm(pickup, drop).toFixed(3);
  throw new ApiError(
    errorCode,
    `pickup and drop are ${distanceKm} km apart, expected ${MIN_ROUTE_DISTANCE_KM} to ${MAX_ROUTE_DISTANCE_KM}`,
  );
}

function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** True when `request`, which has the id of `trip`, repeats the request that created it. */
export function isRepeatedTripRequest(trip: ModeAndRoute, request: ModeAndRoute): boolean {
  return (
    trip.mode === request.mode &&
    isSamePoint(trip.pickup, request.pickup) &&
    isSamePoint(trip.drop, request.drop)
  );
}
