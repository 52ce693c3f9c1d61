import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/ui';
import { useDriverServices } from '@/hooks/use-services';
import { ProfileScreen } from '@/screens/account/profile-screen';

export function DriverAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferencesStore } = useDriverServices();
  const isSpeechEnabled = useStore(preferencesStore, (state) => state.isSpeechEnabled);
  return (
    <ProfileScreen
      roleSettings={
        <SwitchRow
          icon="volume-high-outline"
          title={t('driver.speech.title')}
          subtitle={t('driver.speech.subtitle')}
          value={isSpeechEnabled}
          onValueChange={(value) => preferencesStore.setState({ isSpeechEnabled: value })}
        />
      }
    />
  );
}
