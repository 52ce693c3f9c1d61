import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionServices } from '@/hooks/use-services';
import { combineUnsubscribes } from '@/lib/unsubscribe';
import { useCurrentTrip } from '@/queries/current-trip';
import { HelpScreen } from '@/screens/account/help-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { FavouritesScreen } from '@/screens/rider/favourites/favourites-screen';
import { createDrawerItemOptions, useDrawerNavigatorProps } from './drawer-options';
import type { RiderDrawerParamList } from './rider-routes';
import { HistoryStack, RideStack } from './rider-stacks';

const Drawer = createDrawerNavigator<RiderDrawerParamList>();

// In a stack, a swipe from the edge goes back or pans the map, so it must not open the drawer.
const STACK_OPTIONS: DrawerNavigationOptions = { popToTopOnBlur: true, swipeEdgeWidth: 0 };

/** Returns to the trip from any other screen when its status changes or its notification is tapped. */
function useTripRedirect(): void {
  const navigation = useNavigation<NavigationProp<RiderDrawerParamList>>();
  const { currentTrip, dependencies } = useSessionServices();

  useEffect(
    () =>
      combineUnsubscribes(
        dependencies.notifications.onTap(() => navigation.navigate('Ride')),
        currentTrip.subscribe((trip, previousTrip) => {
          if (trip && trip.status !== previousTrip?.status) navigation.navigate('Ride');
        }),
      ),
    [currentTrip, dependencies, navigation],
  );
}

export function RiderNavigator(): ReactNode {
  const { t } = useTranslation();
  const navigatorProps = useDrawerNavigatorProps();
  const rideTitle = useCurrentTrip() ? t('rider.drawer.trip') : t('rider.drawer.home');
  useTripRedirect();

  return (
    <Drawer.Navigator {...navigatorProps}>
      <Drawer.Screen
        name="Ride"
        component={RideStack}
        options={{ ...createDrawerItemOptions(rideTitle, 'map-outline'), ...STACK_OPTIONS }}
      />
      <Drawer.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={createDrawerItemOptions(t('rider.favourites.title'), 'star-outline')}
      />
      <Drawer.Screen
        name="History"
        component={HistoryStack}
        options={{ ...createDrawerItemOptions(t('rider.history.title'), 'time-outline'), ...STACK_OPTIONS }}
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
