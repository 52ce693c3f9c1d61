import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusHeading } from '@/components/status-heading';
import {
  CancelTripButton,
  EmergencyButton,
  LatestMessage,
  QuickMessageButton,
  TripRoute,
} from '@/components/trip';
import { FieldError, RoundAction, Text } from '@/components/ui';
import { useDialer } from '@/hooks/use-dialer';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useRiderServices } from '@/hooks/use-services';
import { DistanceLine, PositionAge } from './distance-line';
import { DriverCard } from './driver-card';
import { ShareTripButton } from './share-trip-button';

interface ActiveTripSheetProps {
  trip: Trip;
  status: 'accepted' | 'arrived' | 'in_progress';
}

/** Belongs in the sheet's footer, so that Call and Emergency never scroll out of view. */
export function ActiveTripActions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { driverPosition } = useRiderServices();
  const { openDialer, errorMessage } = useDialer();
  // A trip that was restored from disk has no number until it is refetched.
  const phone = trip.driver?.phone ?? '';

  return (
    <>
      <View className="flex-row flex-wrap">
        <RoundAction
          icon="call"
          tone="success"
          label={t('rider.trip.call')}
          accessibilityLabel={t('rider.trip.callDriver')}
          disabled={phone === ''}
          onPress={() => openDialer(phone)}
        />
        <QuickMessageButton trip={trip} />
        <ShareTripButton trip={trip} />
        <EmergencyButton trip={trip} getVehiclePosition={driverPosition.getSnapshot} />
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <CancelTripButton trip={trip} />
    </>
  );
}

export function ActiveTripSheet({ trip, status }: ActiveTripSheetProps): ReactNode {
  const { t } = useTranslation();
  // On a small phone, the map of the approaching driver matters more than the addresses.
  const showsRoute = useIsTallWindow() || status === 'in_progress';
  return (
    <>
      <View>
        <StatusHeading text={t(`rider.trip.statuses.${status}`)} />
        {status === 'accepted' && <DistanceLine kind="pickup" destination={trip.pickup} />}
        {status === 'arrived' && <Text color="textMuted">{t('rider.trip.checkPlate')}</Text>}
        {status === 'in_progress' && <DistanceLine kind="drop" destination={trip.drop} />}
        <PositionAge />
      </View>
      <LatestMessage trip={trip} />
      {trip.driver && <DriverCard driver={trip.driver} />}
      {showsRoute && <TripRoute compact route={trip} />}
    </>
  );
}
