import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type IconName } from '@/components/ui';
import { useDependencies, useDriverServices } from '@/hooks/use-services';
import { useTapGuard } from '@/hooks/use-tap-guard';
import type { TripCommand } from '@/services/driver/trip-progress';
import { FareDialog } from './fare-dialog';

export type DrivingStatus = 'accepted' | 'arrived' | 'in_progress';

const NEXT_STEPS: Record<DrivingStatus, { action: TripCommand['action']; icon: IconName }> = {
  accepted: { action: 'arrive', icon: 'location' },
  arrived: { action: 'start', icon: 'play' },
  in_progress: { action: 'complete', icon: 'flag' },
};

export function NextStepButton({ status }: { status: DrivingStatus }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { driverTrip } = useDriverServices();
  const [isFareDialogOpen, setIsFareDialogOpen] = useState(false);
  // Without the guard, a double tap on Arrived would start the trip, which cannot be undone.
  const hasJustChanged = useTapGuard(status);
  const { action, icon } = NEXT_STEPS[status];

  function takeNextStep(): void {
    haptics.play('selection');
    if (action === 'arrive') driverTrip.markArrived();
    else if (action === 'start') driverTrip.startTrip();
    else setIsFareDialogOpen(true);
  }

  function completeTrip(fare: string): void {
    haptics.play('success');
    driverTrip.completeTrip(fare);
  }

  return (
    <>
      <Button
        className="py-5"
        icon={icon}
        label={t(`driver.trip.actions.${action}`)}
        disabled={hasJustChanged}
        onPress={takeNextStep}
      />
      <FareDialog
        visible={isFareDialogOpen}
        onConfirm={completeTrip}
        onClose={() => setIsFareDialogOpen(false)}
      />
    </>
  );
}
