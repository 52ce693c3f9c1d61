import type { Coordinates, Trip } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVehicleNo, RoundAction } from '@/components/ui';
import { useDependencies, useRiderServices } from '@/hooks/use-services';

/** Unlike a geo: URI, this URL becomes a link in chat apps, and opens on every phone. It needs no API key. */
function buildMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`;
}

function buildShareText(
  t: TFunction,
  { mode, driver, pickup, drop }: Trip,
  position: Coordinates | null,
): string {
  const lines = [
    t('rider.share.heading'),
    driver && `${t(`common.modes.${mode}`)}: ${formatVehicleNo(driver.vehicleNo)}`,
    driver &&
      `${t('rider.driver.name', { initial: driver.nameInitial })}, ${t('rider.driver.badge', { badgeNo: driver.badgeNo })}`,
    `${t('common.pickup')}: ${pickup.text}`,
    `${t('common.drop')}: ${drop.text}`,
    position && `${t('rider.share.position')}: ${buildMapUrl(position)}`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function ShareTripButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet, crashReporter } = useDependencies();
  const { driverPosition } = useRiderServices();

  function shareTrip(): void {
    shareSheet
      .shareText(buildShareText(t, trip, driverPosition.getSnapshot()))
      .catch(crashReporter.reportError);
  }

  return (
    <RoundAction
      icon="share-social"
      label={t('rider.share.action')}
      accessibilityLabel={t('rider.share.actionLabel')}
      onPress={shareTrip}
    />
  );
}
