import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MapNotice, Text, useAnnouncement } from '@/components/ui';
import { useIsOffline, useIsReconnecting } from '@/hooks/use-connectivity';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Screens under the focused one stay mounted, and each banner would be announced.
  const message = useIsFocused() && isOffline ? t('common.offline') : null;
  useAnnouncement(message);
  if (message === null) return null;

  return (
    <View
      accessible
      role="alert"
      className="mb-1 flex-row items-center justify-center gap-2 bg-error-surface px-6 py-1.5"
    >
      <Icon name="cloud-offline" size={18} color="error" />
      <Text variant="label" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** The offline banner of a map screen. On a trip it also reports that the socket is reconnecting. */
export function ConnectionNotice({ isOnTrip }: { isOnTrip: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const reconnectingText = useIsReconnecting() && isOnTrip ? t('common.reconnecting') : undefined;
  if (!isFocused) return null;
  if (isOffline)
    return (
      <MapNotice tone="error" icon="cloud-offline" message={t('common.offline')} detail={reconnectingText} />
    );
  return (
    reconnectingText !== undefined && <MapNotice tone="warning" icon="sync" message={reconnectingText} />
  );
}
