import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { getErrorMessage } from '@/i18n/error-message';
import { useCancelTripMutation } from '@/queries/current-trip';

/** Asks first, because it appears where Search was, and a double tap would reach it. */
export function CancelSearchButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const cancelTrip = useCancelTripMutation(tripId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
    cancelTrip.reset();
  }

  return (
    <>
      <Button variant="outline" label={t('rider.searching.cancel')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          visible
          destructive
          title={t('rider.searching.cancelTitle')}
          confirmLabel={t('common.cancelTrip.confirm')}
          cancelLabel={t('rider.searching.keepSearching')}
          loading={cancelTrip.isPending}
          error={cancelTrip.error && getErrorMessage(t, cancelTrip.error)}
          onConfirm={cancelTrip.mutate}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
