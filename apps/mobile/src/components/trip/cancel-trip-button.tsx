import { canTransition, type Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useRole } from '@/hooks/use-services';
import { getErrorMessage } from '@/i18n/error-message';
import { useCancelTripMutation } from '@/queries/current-trip';

/** Renders nothing in a status in which the user's role cannot cancel. */
export function CancelTripButton({ trip }: { trip: Pick<Trip, 'id' | 'status'> }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!canTransition(trip.status, 'cancelled', role)) return null;

  return (
    <>
      <Button
        variant="dangerText"
        size="compact"
        label={t('common.cancelTrip.action')}
        onPress={() => setIsDialogOpen(true)}
      />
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
