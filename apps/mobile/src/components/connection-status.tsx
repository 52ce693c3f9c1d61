import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, useAnnouncement } from '@/components/ui';
import { useIsOffline, useIsReconnecting } from '@/hooks/use-connectivity';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Screens under the focused one stay mounted, and each banner would be announced.
  const isFocused = useIsFocused();
  return isOffline && isFocused && <Banner tone="error" icon="cloud-offline" message={t('common.offline')} />;
}

export function ReconnectingLabel(): ReactNode {
  const { t } = useTranslation();
  const label = useIsReconnecting() ? t('common.reconnecting') : null;
  useAnnouncement(label);
  return label !== null && <Badge tone="warning" icon="sync" label={label} />;
}
