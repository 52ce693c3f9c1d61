import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError } from '@/components/ui';
import { useDialer } from '@/hooks/use-dialer';
import { useTripDriverPhone } from '@/queries/trip-driver-phone';

/** For a completed trip. Renders nothing once the server has stopped disclosing the number. */
export function CallDriverButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const phone = useTripDriverPhone(trip);
  const { openDialer, errorMessage } = useDialer();
  if (phone === null) return null;

  return (
    <>
      <Button
        variant="outline"
        size="compact"
        icon="call-outline"
        label={t('rider.trip.callDriver')}
        onPress={() => openDialer(phone)}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </>
  );
}
