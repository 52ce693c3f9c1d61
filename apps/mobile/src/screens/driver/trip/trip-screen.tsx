import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapContent } from '@/components/map';
import { MapScreen } from '@/components/map-screen';
import { LatestMessage, TripRoute } from '@/components/trip';
import { Banner, type RoutePointKind } from '@/components/ui';
import { useDriverServices } from '@/hooks/use-services';
import { usePickupRouteQuery } from '@/queries/pickup-route';
import { CommandStatus } from '../command-status';
import { DeviceProblemBanner } from '../device-problem-banner';
import { DiscardTripButton } from './discard-trip-button';
import { NextStepButton, type DrivingStatus } from './next-step-button';
import { TripActions } from './trip-actions';
import { DestinationAddress, RunningTotals, TripHeading } from './trip-details';

function useTripMap(trip: Trip, destinationKind: RoutePointKind): MapContent {
  const { t } = useTranslation();
  const { positionSource } = useDriverServices();
  const { data: pickupRoute } = usePickupRouteQuery(trip);
  const destination = trip[destinationKind];
  // The moving marker replaces the route's first point.
  const route = destinationKind === 'pickup' && pickupRoute ? pickupRoute.slice(1) : [destination];
  return {
    accessibilityLabel: t('driver.map.label'),
    focusPoints: [destination],
    [destinationKind]: destination,
    route,
    driver: { mode: trip.mode, positionSource, destination: route[0] },
  };
}

export function TripScreen({ trip, status }: { trip: Trip; status: DrivingStatus }): ReactNode {
  const { t } = useTranslation();
  const destinationKind = status === 'in_progress' ? 'drop' : 'pickup';
  const destination = trip[destinationKind];
  const map = useTripMap(trip, destinationKind);
  const isCancelled = trip.cancelledBy !== null;

  return (
    <MapScreen
      map={map}
      isOnTrip
      locate={{ label: t('driver.map.locate') }}
      sheetMaxHeight="78%"
      sheetBodyKey={status}
      footer={
        <>
          <TripActions trip={trip} destination={destination} />
          <NextStepButton status={status} />
        </>
      }
    >
      <TripHeading trip={trip} status={status} destination={destination} />
      {isCancelled && (
        <Banner
          tone="warning"
          title={t('driver.cancelledBy.system')}
          message={t('driver.trip.canStillComplete')}
        />
      )}
      {isCancelled && <DiscardTripButton tripId={trip.id} />}
      <DeviceProblemBanner isOnTrip />
      <LatestMessage trip={trip} />
      {status === 'arrived' ? (
        <TripRoute compact route={trip} />
      ) : (
        <DestinationAddress kind={destinationKind} address={destination} />
      )}
      {status === 'in_progress' && <RunningTotals trip={trip} />}
      <CommandStatus />
    </MapScreen>
  );
}
