import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmDialog, IconDisc, Text } from '@/components/ui';
import { useDependencies, useDriverServices } from '@/hooks/use-services';

const LOCATION_USE_POINTS = [
  { key: 'background', icon: 'location' },
  { key: 'purpose', icon: 'people' },
  { key: 'end', icon: 'power' },
] as const;

interface LocationUseDialogProps {
  onAccept: () => void;
  onClose: () => void;
}

/** The explanation that precedes the system's prompt and the first start of the foreground service. */
export function LocationUseDialog({ onAccept, onClose }: LocationUseDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      title={t('driver.locationUse.title')}
      confirmLabel={t('common.continue')}
      cancelLabel={t('common.cancel')}
      onConfirm={onAccept}
      onCancel={onClose}
    >
      {LOCATION_USE_POINTS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconDisc icon={icon} />
          <Text className="flex-1">{t(`driver.locationUse.${key}`)}</Text>
        </View>
      ))}
    </ConfirmDialog>
  );
}

export function LocationSettingsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const { deviceAccess } = useDriverServices();
  const locationAccess = useStore(deviceAccess.store, (state) => state.locationAccess);
  const cause = locationAccess === 'services_off' ? 'services' : 'permission';

  function openSettings(): void {
    onClose();
    deviceAccess.openSettings().catch(crashReporter.reportError);
  }

  return (
    <ConfirmDialog
      visible
      title={t(`driver.locationAccess.${cause}.title`)}
      message={t(`driver.locationAccess.${cause}.message`)}
      confirmLabel={t('driver.openSettings')}
      cancelLabel={t('common.cancel')}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
