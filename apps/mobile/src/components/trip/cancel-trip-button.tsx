import { canTransition, type Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, RoundAction } from '@/components/ui';
import { useRole } from '@/hooks/use-services';
import { getErrorMessage } from '@/i18n/error-message';
import { useCancelTripMutation } from '@/queries/current-trip';

interface CancelTripButtonProps {
  trip: Pick<Trip, 'id' | 'status'>;
  /** Renders a `RoundAction` in place of a text button. */
  isRound?: boolean;
}

/** Renders nothing in a status in which the user's role cannot cancel. */
export function CancelTripButton({ trip, isRound = false }: CancelTripButtonProps): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!canTransition(trip.status, 'cancelled', role)) return null;
  const label = t('common.cancelTrip.action');
  const openDialog = (): void => setIsDialogOpen(true);

  return (
    <>
      {isRound ? (
        <RoundAction
          icon="close"

          label={t('common.cancel')}
          accessibilityLabel={label}
          onPress={openDialog}
        />
      ) : (
        <Button variant="dangerText" size="compact" label={label} onPress={openDialog} />
      )}
      {isDialogOpen && <CancelTripDialog tripId={trip.id} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function CancelTripDialog({ tripId, onClose }: { tripId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const cancelTrip = useCancelTripMutation(tripId);
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('common.cancelTrip.title')}
      message={t(`common.cancelTrip.consequences.${role}`)}
      confirmLabel={t('common.cancelTrip.confirm')}
      cancelLabel={t('common.cancelTrip.dismiss')}
      loading={cancelTrip.isPending}
      error={cancelTrip.error && getErrorMessage(t, cancelTrip.error)}
      onConfirm={cancelTrip.mutate}
      onCancel={onClose}
    />
  );
}
