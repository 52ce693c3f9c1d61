import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapScreenLayout, type MapScreenLayoutProps } from '@/components/map';
import { IconButton } from '@/components/ui';
import { useDependencies } from '@/hooks/use-services';
import { ConnectionNotice } from './connection-status';

interface MapScreenProps extends Omit<MapScreenLayoutProps, 'MapView' | 'topLeft'> {
  /** Replaces the drawer button with a back button. */
  onBack?: () => void;
  isOnTrip?: boolean;
}

/** A map under a sheet, with the drawer button and the connection status. */
export function MapScreen({ onBack, isOnTrip = false, notices, ...layoutProps }: MapScreenProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const navigation = useNavigation();

  const topLeft = onBack ? (
    <IconButton variant="map" icon="chevron-back" label={t('common.back')} onPress={onBack} />
  ) : (
    <IconButton
      variant="map"
      icon="menu"
      label={t('common.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
  const allNotices = (
    <>
      <ConnectionNotice isOnTrip={isOnTrip} />
      {notices}
    </>
  );

  return <MapScreenLayout MapView={MapView} topLeft={topLeft} notices={allNotices} {...layoutProps} />;
}
