import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpScreen } from '@/screens/account/help-screen';
import { DriverAccountScreen } from '@/screens/driver/driver-account-screen';
import { EarningsScreen } from '@/screens/driver/earnings/earnings-screen';
import { MainScreen } from '@/screens/driver/main-screen';
import { DriverProfileScreen } from '@/screens/driver/profile/driver-profile-screen';
import { createDrawerItemOptions, useDrawerNavigatorProps } from './drawer-options';
import type { DriverParamList } from './driver-routes';

const Drawer = createDrawerNavigator<DriverParamList>();

export function DriverNavigator(): ReactNode {
  const { t } = useTranslation();
  const navigatorProps = useDrawerNavigatorProps();
  return (
    <Drawer.Navigator {...navigatorProps}>
      <Drawer.Screen
        name="Home"
        component={MainScreen}
        options={createDrawerItemOptions(t('driver.drawer.home'), 'map-outline')}
      />
      <Drawer.Screen
        name="Earnings"
        component={EarningsScreen}
        options={createDrawerItemOptions(t('driver.earnings.title'), 'wallet-outline')}
      />
      <Drawer.Screen
        name="DriverProfile"
        component={DriverProfileScreen}
        options={createDrawerItemOptions(t('driver.profile.title'), 'id-card-outline')}
      />
      <Drawer.Screen
        name="Profile"
        component={DriverAccountScreen}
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
