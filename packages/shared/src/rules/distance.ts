import { MAX_ROUTE_DISTANCE_KM, MIN_ROUTE_DISTANCE_KM } from '../limits.ts';
import type { Coordinates } from '../schemas/common.ts';

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to 0.01 km, the precision at which distances are stored, shown and billed. */
export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm * 100) / 100;
}

export function calculateRouteDistanceKm(pickup: Coordinates, drop: Coordinates): number {
  return roundDistanceKm(calculateDistanceKm(pickup, drop));
}

/** Returns the error code for a route that cannot be booked, or null for one that can. */
export function findRouteErrorCode(
  pickup: Coordinates,
  drop: Coordinates,
): 'ROUTE_TOO_SHORT' | 'ROUTE_TOO_LONG' | null {
  const distanceKm = calculateDistanceKm(pickup, drop);
  if (distanceKm < MIN_ROUTE_DISTANCE_KM) return 'ROUTE_TOO_SHORT';
  if (distanceKm > MAX_ROUTE_DISTANCE_KM) return 'ROUTE_TOO_LONG';
  return null;
}
