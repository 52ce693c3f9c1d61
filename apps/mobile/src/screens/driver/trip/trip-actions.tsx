import type { Coordinates, Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CancelTripButton, EmergencyButton, QuickMessageButton } from '@/components/trip';
import { Banner, RoundAction } from '@/components/ui';
import { useDependencies, useDriverServices } from '@/hooks/use-services';

export function TripActions({ trip, destination }: { trip: Trip; destination: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { linking } = useDependencies();
  const { positionSource } = useDriverServices();
  const [isMapsAppMissing, setIsMapsAppMissing] = useState(false);

  function openNavigation(): void {
    setIsMapsAppMissing(false);
    linking.openNavigation(destination).catch(() => setIsMapsAppMissing(true));
  }

  return (
    <>
      <View className="flex-row flex-wrap">
        <RoundAction icon="navigate" label={t('driver.trip.navigate')} onPress={openNavigation} />
        <QuickMessageButton trip={trip} />
        <CancelTripButton isRound trip={trip} />
        <EmergencyButton trip={trip} getVehiclePosition={positionSource.getSnapshot} />
      </View>
      {isMapsAppMissing && <Banner tone="error" message={t('driver.trip.noMapsApp')} />}
    </>
  );
}
