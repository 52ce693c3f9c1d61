import { calculateDistanceKm, type Address, type Coordinates } from '@tipahiya/shared';
import { createStore, type StoreApi } from 'zustand';

export const SAME_ADDRESS_RADIUS_KM = 0.1;

/** A point without `text` gets its label by reverse geocoding. */
export type RoutePoint = Coordinates & Partial<Address>;

/** `own_location` follows the phone's position. */
export type DraftPoint = RoutePoint | 'own_location' | null;

/** The route that the rider is composing. */
export interface RouteDraft {
  pickup: DraftPoint;
  drop: DraftPoint;
}

export const INITIAL_ROUTE_DRAFT: RouteDraft = { pickup: 'own_location', drop: null };

export function createRouteDraftStore(): StoreApi<RouteDraft> {
  return createStore(() => INITIAL_ROUTE_DRAFT);
}

/** A pin that moves a short way, as from a building to its gate, keeps its text and its note. */
export function moveRoutePoint(point: RoutePoint | null, { lat, lng }: Coordinates): RoutePoint {
  const isSameAddress = point !== null && calculateDistanceKm(point, { lat, lng }) <= SAME_ADDRESS_RADIUS_KM;
  return isSameAddress ? { ...point, lat, lng } : { lat, lng };
}
