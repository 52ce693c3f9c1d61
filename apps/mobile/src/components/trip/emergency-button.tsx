import type { Coordinates, Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmDialog, NumberPlate, RoundAction, Text } from '@/components/ui';
import { useDialer } from '@/hooks/use-dialer';
import { useRole } from '@/hooks/use-services';
import { EmergencyLocation } from './emergency-location';

const EMERGENCY_PHONE = '112';

interface EmergencyButtonProps {
  trip: Trip;
  /** Returns a position of the vehicle that is newer than `trip.driver.location`, if the app has one. */
  getVehiclePosition?: () => Coordinates | null;
}

/** A `RoundAction` whose dialog dials the emergency number. It needs neither the network nor a permission. */
export function EmergencyButton({ trip, getVehiclePosition }: EmergencyButtonProps): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const { openDialer, errorMessage } = useDialer();
  const [positionAtOpening, setPositionAtOpening] = useState<Coordinates | null>(null);

  function openDialog(): void {
    const isInVehicle = role === 'driver' || trip.status === 'in_progress';
    const vehiclePosition = getVehiclePosition?.() ?? trip.driver?.location;
    setPositionAtOpening(isInVehicle && vehiclePosition ? vehiclePosition : trip.pickup);
  }

  return (
    <>
      <RoundAction icon="warning" tone="error" label={t('common.emergency.action')} onPress={openDialog} />
      {positionAtOpening && (
        <ConfirmDialog
          visible
          destructive
          title={t('common.emergency.title')}
          message={t('common.emergency.instruction')}
          confirmLabel={t('common.emergency.call', { phone: EMERGENCY_PHONE })}
          cancelLabel={t('common.close')}
          error={errorMessage}
          onConfirm={() => openDialer(EMERGENCY_PHONE)}
          onCancel={() => setPositionAtOpening(null)}
        >
          {trip.driver && (
            <Card variant="muted" className="items-start">
              <Text aria-hidden variant="label" color="textMuted">
                {t('common.emergency.vehicle')}
              </Text>
              <NumberPlate
                vehicleNo={trip.driver.vehicleNo}
                accessibilityLabel={t('common.vehicleNo', { vehicleNo: trip.driver.vehicleNo })}
              />
            </Card>
          )}
          <EmergencyLocation trip={trip} fallbackPosition={positionAtOpening} />
        </ConfirmDialog>
      )}
    </>
  );
}
