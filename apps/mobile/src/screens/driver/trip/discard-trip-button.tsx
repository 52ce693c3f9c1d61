import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useDriverServices } from '@/hooks/use-services';

/** Closes a trip that the system has cancelled, which gives up the chance to complete it. */
export function DiscardTripButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const { driverTrip } = useDriverServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        size="compact"
        label={t('driver.trip.discard.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        destructive
        visible={isDialogOpen}
        title={t('driver.trip.discard.title')}
        message={t('driver.trip.discard.message')}
        confirmLabel={t('driver.trip.discard.confirm')}
        cancelLabel={t('common.cancelTrip.dismiss')}
        onConfirm={() => driverTrip.dismissTrip(tripId)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
