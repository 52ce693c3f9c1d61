import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-connectivity';
import { useDriverServices } from '@/hooks/use-services';

/** Reports a step that the server refused, or steps that are waiting for a connection. */
export function CommandStatus(): ReactNode {
  const { t } = useTranslation();
  const { driverTrip } = useDriverServices();
  const { commands, refusal } = useStore(driverTrip.progressStore);
  const isOffline = useIsOffline();

  if (refusal) {
    return (
      <Banner
        tone="error"
        title={t('driver.trip.refused', { action: t(`driver.trip.actions.${refusal.action}`) })}
        message={t(`errors.api.${refusal.code}`)}
        action={{ label: t('common.close'), onPress: () => driverTrip.dismissRefusal() }}
      />
    );
  }
  const hasWaitingCommands = isOffline && commands.length > 0;
  return hasWaitingCommands && <Banner icon="cloud-upload-outline" message={t('driver.trip.unsent')} />;
}
