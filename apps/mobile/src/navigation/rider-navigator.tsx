import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapScreen } from '@/components/map-screen';
import { StatusHeading } from '@/components/status-heading';
import { HelpScreen } from '@/screens/account/help-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { createDrawerItemOptions, useDrawerNavigatorProps } from './drawer-options';

const Drawer = createDrawerNavigator<{ Home: undefined; Profile: undefined; Help: undefined }>();

function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MapScreen map={{ accessibilityLabel: t('rider.drawer.home'), focusPoints: [] }}>
      <StatusHeading text={t('rider.drawer.home')} />
    </MapScreen>
  );
}

export function RiderNavigator(): ReactNode {
  const { t } = useTranslation();
  const navigatorProps = useDrawerNavigatorProps();
  return (
    <Drawer.Navigator {...navigatorProps}>
      <Drawer.Screen
        name="Home"
        component={HomeScreen}
        options={createDrawerItemOptions(t('rider.drawer.home'), 'map-outline')}
      />
      <Drawer.Screen
        name="Profile"
        component={ProfileScreen}
        options={createDrawerItemOptions(t('account.profile.title'), 'person-outline')}
      />
      <Drawer.Screen
        name="Help"
        component={HelpScreen}
        options={createDrawerItemOptions(t('account.help.title'), 'help-circle-outline')}
      />
    </Drawer.Navigator>
  );
}
