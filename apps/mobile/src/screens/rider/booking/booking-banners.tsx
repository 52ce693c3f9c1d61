import { SECOND_MS } from '@tipahiya/shared';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, MapNotice } from '@/components/ui';
import { useRiderServices } from '@/hooks/use-services';

const CONFIRMATION_DURATION_MS = 3 * SECOND_MS;

export function ConfirmationNotice(): ReactNode {
  const { confirmationStore } = useRiderServices();
  const message = useStore(confirmationStore);

  useEffect(() => {
    if (message === null) return;
    const clearMessage = (): void => confirmationStore.setState((text) => (text === message ? null : text));
    const timer = setTimeout(clearMessage, CONFIRMATION_DURATION_MS);
    return () => {
      clearTimeout(timer);
      clearMessage();
    };
  }, [confirmationStore, message]);

  return message !== null && <MapNotice tone="success" icon="checkmark-circle" message={message} />;
}

/** Says why the phone has no position, and offers the remedy. */
export function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const { ownLocation } = useRiderServices();
  const { status } = useStore(ownLocation.store);
  if (status === 'locating' || status === 'located') return null;

  const [message, label] =
    status === 'no_fix'
      ? [t('rider.home.noFix'), t('common.retry')]
      : [t('rider.home.locationOff'), t('rider.home.turnOn')];
  return (
    <Banner
      tone="warning"
      icon="location"
      message={message}
      action={{ label, onPress: ownLocation.requestPosition }}
    />
  );
}
