import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useDependencies, useDriverServices } from '@/hooks/use-services';

/** The most serious reason, if any, why the phone of a driver who is on duty cannot do its work. */
export function DeviceProblemBanner({ isOnTrip }: { isOnTrip: boolean }): ReactNode {
  const { t } = useTranslation();
  const { reportError } = useDependencies().crashReporter;
  const { deviceAccess, foregroundService } = useDriverServices();
  const { locationAccess, canNotify } = useStore(deviceAccess.store);
  const serviceHealth = useStore(foregroundService.healthStore);

  const title = t(isOnTrip ? 'driver.problems.tripTitle' : 'driver.problems.idleTitle');
  const settingsAction = {
    label: t('driver.openSettings'),
    onPress: () => void deviceAccess.openSettings().catch(reportError),
  };
  const allowAction = {
    label: t('driver.problems.allow'),
    onPress: () => void deviceAccess.requestAccess().catch(reportError),
  };

  if (locationAccess === 'denied' || locationAccess === 'blocked') {
    const action = locationAccess === 'denied' ? allowAction : settingsAction;
    return <Banner tone="error" title={title} message={t('driver.problems.permission')} action={action} />;
  }
  if (locationAccess === 'services_off' || serviceHealth === 'interrupted') {
    const cause = locationAccess === 'services_off' ? 'servicesOff' : 'battery';
    return (
      <Banner tone="error" title={title} message={t(`driver.problems.${cause}`)} action={settingsAction} />
    );
  }
  if (serviceHealth === 'recovered') {
    return (
      <Banner
        tone="warning"
        title={t('driver.problems.recoveredTitle')}
        message={t('driver.problems.battery')}
        action={settingsAction}
      />
    );
  }
  if (isOnTrip) return null;
  if (serviceHealth === 'unavailable') return <Banner message={t('driver.problems.foregroundOnly')} />;
  return (
    !canNotify && (
      <Banner tone="warning" message={t('driver.problems.notificationsOff')} action={settingsAction} />
    )
  );
}
