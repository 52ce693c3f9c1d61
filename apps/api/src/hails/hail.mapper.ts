import type { TripRow } from '@tipahiya/database';
import type { Hail } from '@tipahiya/shared';
import { mapRouteWithoutNotes } from '../common/route-columns.ts';
import type { HailRecipient } from './hails.repository.ts';

export function mapHail(hail: HailRecipient, trip: TripRow, expiresInMs: number): Hail {
  return {
    id: hail.id,
    tripId: trip.id,
    ...mapRouteWithoutNotes(trip),
    pickupDistanceKm: hail.pickupDistanceKm,
    routeDistanceKm: trip.routeDistanceKm,
    expiresInMs,
  };
}
