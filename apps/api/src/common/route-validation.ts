import {
  ApiError,
  calculateDistanceKm,
  findRouteErrorCode,
  MAX_ROUTE_DISTANCE_KM,
  MIN_ROUTE_DISTANCE_KM,
  type Coordinates,
} from '@tipahiya/shared';

export function assertRouteIsBookable(pickup: Coordinates, drop: Coordinates): void {
  const errorCode = findRouteErrorCode(pickup, drop);
  if (errorCode === null) return;

  const distanceKm = calculateDistanceKm(pickup, drop).toFixed(3);
  throw new ApiError(
    errorCode,
    `pickup and drop are ${distanceKm} km apart, expected ${MIN_ROUTE_DISTANCE_KM} to ${MAX_ROUTE_DISTANCE_KM}`,
  );
}
