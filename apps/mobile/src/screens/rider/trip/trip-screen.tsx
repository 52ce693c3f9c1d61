import { isActiveStatus, isAwaitingPickup, type Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapContent } from '@/components/map';
import { MapScreen } from '@/components/map-screen';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useBookingShortcut } from '@/hooks/use-booking-shortcut';
import { useRiderServices } from '@/hooks/use-services';
import type { CurrentTrip } from '@/services/current-trip-service';
import { INITIAL_ROUTE_DRAFT } from '@/stores/route-draft-store';
import { ActiveTripActions, ActiveTripSheet } from './active-trip-sheet';
import { CancelSearchButton } from './cancel-search-button';
import { EndedTripActions, EndedTripSheet } from './ended-trip-sheet';
import { SearchingSheet } from './searching-sheet';

function useTripMap({ status, mode, pickup, drop }: Trip): MapContent {
  const { t } = useTranslation();
  const { driverPosition: positionSource } = useRiderServices();
  const accessibilityLabel = t('rider.map');

  if (status === 'searching') return { accessibilityLabel, pickup, focusPoints: [pickup], isSearching: true };
  if (!isActiveStatus(status)) {
    return { accessibilityLabel, pickup, drop, focusPoints: [pickup, drop], route: [pickup, drop] };
  }
  const destination = isAwaitingPickup(status) ? pickup : drop;
  return {
    accessibilityLabel,
    pickup,
    drop,
    focusPoints: [destination],
    driver: { mode, positionSource, destination },
  };
}

/** Shows every status but `completed`. Each branch returns a `MapScreen`, so the map stays mounted throughout. */
export function TripScreen({ trip }: { trip: CurrentTrip }): ReactNode {
  const { t } = useTranslation();
  const { openBooking } = useBookingShortcut();
  const { status } = trip;
  const map = useTripMap(trip);
  const closeEndedTrip = isActiveStatus(status) ? undefined : () => openBooking(INITIAL_ROUTE_DRAFT);
  useAndroidBack(closeEndedTrip);

  switch (status) {
    case 'searching':
      return (
        <MapScreen map={map} isOnTrip footer={<CancelSearchButton tripId={trip.id} />}>
          <SearchingSheet trip={trip} />
        </MapScreen>
      );
    case 'accepted':
    case 'arrived':
    case 'in_progress':
      return (
        <MapScreen
          map={map}
          isOnTrip
          locate={{ label: t('rider.trip.recenter') }}
          sheetBodyKey={status}
          sheetMaxHeight="78%"
          footer={<ActiveTripActions trip={trip} />}
        >
          <ActiveTripSheet trip={trip} status={status} />
        </MapScreen>
      );
    default:
      return (
        <MapScreen
          map={map}
          onBack={closeEndedTrip}
          sheetBodyKey={status}
          sheetMaxHeight="85%"
          footer={<EndedTripActions trip={trip} />}
        >
          <EndedTripSheet trip={trip} />
        </MapScreen>
      );
  }
}
