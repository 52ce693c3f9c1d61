import type { Address, Coordinates } from '@tipahiya/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RoutePointKind } from '@/components/ui';
import { formatCoordinates } from '@/lib/format';
import { useCompletedTripsQuery } from '@/queries/completed-trips';
import { useReverseGeocodeQuery } from '@/queries/reverse-geocode';
import { selectRecentDestinations } from '@/stores/booking-preferences-store';
import type { RoutePoint } from '@/stores/route-draft-store';
import { useRiderServices } from './use-services';

export interface LabelledPoint {
  point: RoutePoint;
  /** Has the coordinates as its text until reverse geocoding succeeds, so a pin can always be booked. */
  address: Address;
  displayText: string;
}

export type LabelledRoute = Record<RoutePointKind, LabelledPoint | null>;

export function useLabelledPoint(point: RoutePoint | null): LabelledPoint | null {
  const { t } = useTranslation();
  const label = useReverseGeocodeQuery(point?.text === undefined ? point : null);
  if (point === null) return null;

  const { lat, lng, note } = point;
  const coordinates = formatCoordinates(point);
  const text = point.text ?? label.data?.text ?? t('rider.points.pinAt', { coordinates });
  const displayText = label.isLoading ? t('rider.points.findingAddress') : text;
  return { point, address: { lat, lng, text, note }, displayText };
}

export function useOwnPosition(): Coordinates | null {
  return useStore(useRiderServices().ownLocation.store, (state) => state.position);
}

export function useRouteDraft(): LabelledRoute {
  const { pickup, drop } = useStore(useRiderServices().routeDraftStore);
  const ownPosition = useOwnPosition();
  return {
    pickup: useLabelledPoint(pickup === 'own_location' ? ownPosition : pickup),
    drop: useLabelledPoint(drop === 'own_location' ? ownPosition : drop),
  };
}

/** Completed trips fill the list on a new phone. Observing them also keeps History on disk for offline use. */
export function useRecentDestinations(): Address[] {
  const { recentDestinations } = useStore(useRiderServices().preferencesStore);
  const { data: trips = [] } = useCompletedTripsQuery();
  return selectRecentDestinations([...recentDestinations, ...trips.map((trip) => trip.drop)]);
}

/** Returns the phone's position or, without one, the latest destination, which at least gives the rider's city. */
export function useApproximatePosition(): Coordinates | null {
  const ownPosition = useOwnPosition();
  const lastDestination = useRecentDestinations().at(0);
  return ownPosition ?? lastDestination ?? null;
}
