import { useMutation } from '@tanstack/react-query';
import type { DriverProfile } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '@/components/request-error';
import { SwitchRow, useAnnouncement } from '@/components/ui';
import { useDependencies, useDriverServices } from '@/hooks/use-services';
import { useSetOnlineMutation } from '@/queries/driver-profile';
import { LocationSettingsDialog, LocationUseDialog } from './location-dialogs';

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
  const state = isOnline ? 'on' : 'off';
  useAnnouncement(isOnline ? t('driver.online.on.subtitle') : null);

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
      <RequestError error={setOnline.error ?? goOnline.error} />
      <View
        className={`rounded-card border-[1.5px] px-4 py-1.5 ${isOnline ? 'border-success bg-success-surface' : 'border-disabled bg-surface'}`}
      >
        <SwitchRow
          title={t(`driver.online.${state}.title`)}
          subtitle={t(`driver.online.${state}.subtitle`)}
          value={isOnline}
          loading={goOnline.isPending || setOnline.isPending}
          disabled={profile?.verification !== 'verified'}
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
