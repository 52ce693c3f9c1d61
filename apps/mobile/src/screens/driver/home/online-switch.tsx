import { useMutation } from '@tanstack/react-query';
import type { DriverProfile } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '@/components/request-error';
import { SwitchRow, useAnnouncement } from '@/components/ui';
import { useIsReportingBlocked } from '@/hooks/use-driver-state';
import { useDependencies, useDriverServices } from '@/hooks/use-services';
import { useSetOnlineMutation } from '@/queries/driver-profile';
import { LocationSettingsDialog, LocationUseDialog } from './location-dialogs';

const FRAME_CLASS_NAMES = {
  on: 'border-success bg-success-surface',
  off: 'border-primary bg-primary-surface',
  inactive: 'border-border bg-surface',
};

export function OnlineSwitch({ profile }: { profile: DriverProfile | null }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { deviceAccess, preferencesStore } = useDriverServices();
  const [openDialog, setOpenDialog] = useState<'locationUse' | 'settings' | null>(null);
  const setOnline = useSetOnlineMutation();
  const goOnline = useMutation({
    mutationFn: () => deviceAccess.requestAccess(),
    onSuccess: (access) => (access === 'granted' ? setOnline.mutate(true) : setOpenDialog('settings')),
  });
  const isOnline = profile?.online ?? false;
  const isVerified = profile?.verification === 'verified';
  const isBlocked = useIsReportingBlocked() && isOnline;
  const state = isOnline ? 'on' : 'off';
  const frameClassName = FRAME_CLASS_NAMES[isBlocked || !isVerified ? 'inactive' : state];
  // A request whose reply was lost has taken effect, as the refetched profile then shows.
  const requestError = setOnline.variables === isOnline ? null : setOnline.error;
  useAnnouncement(isOnline && !isBlocked ? t('driver.online.on.subtitle') : null);

  function handleValueChange(shouldBeOnline: boolean): void {
    haptics.play('selection');
    if (!shouldBeOnline) setOnline.mutate(false);
    else if (preferencesStore.getState().hasAcceptedLocationUse) goOnline.mutate();
    else setOpenDialog('locationUse');
  }

  function acceptLocationUse(): void {
    preferencesStore.setState({ hasAcceptedLocationUse: true });
    setOpenDialog(null);
    goOnline.mutate();
  }

  return (
    <>
      <RequestError error={requestError ?? goOnline.error} />
      <View className={`rounded-card border-[1.5px] px-4 py-1.5 ${frameClassName}`}>
        <SwitchRow
          emphasized
          title={t(`driver.online.${state}.title`)}
          subtitle={isBlocked ? undefined : t(`driver.online.${state}.subtitle`)}
          value={isOnline}
          loading={goOnline.isPending || setOnline.isPending}
          disabled={!isVerified}
          onValueChange={handleValueChange}
        />
      </View>
      {openDialog === 'locationUse' && (
        <LocationUseDialog onAccept={acceptLocationUse} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'settings' && <LocationSettingsDialog onClose={() => setOpenDialog(null)} />}
    </>
  );
}
