import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDriverTrip } from '@/hooks/use-driver-state';
import { useDependencies, useDriverServices } from '@/hooks/use-services';
import { combineUnsubscribes } from '@/lib/unsubscribe';
import { useDriverNavigation } from '@/navigation/driver-routes';
import { HomeScreen } from './home/home-screen';
import { CancelledScreen, CollectScreen } from './trip/trip-end-screens';
import { TripScreen } from './trip/trip-screen';

/** Brings the main screen to the front for a new hail, a cancellation and a tapped notification. */
function useFocusOnAlerts(): void {
  const navigation = useDriverNavigation();
  const { notifications } = useDependencies();
  const { hailService, driverTrip } = useDriverServices();

  useEffect(() => {
    function focusScreen(): void {
      if (!navigation.isFocused()) Keyboard.dismiss();
      navigation.navigate('Home');
      navigation.closeDrawer();
    }

    return combineUnsubscribes(
      hailService.store.subscribe(({ hails }, previousState) => {
        if (hails.length > previousState.hails.length) focusScreen();
      }),
      driverTrip.store.subscribe(({ trip }, previousState) => {
        if (trip?.cancelledBy && !previousState.trip?.cancelledBy) focusScreen();
      }),
      notifications.onTap(() => {
        // The end screen of the last trip would cover the hail's card.
        const { trip } = driverTrip.store.getState();
        const hasHails = hailService.store.getState().hails.length > 0;
        if (trip && hasHails && !driverTrip.isOnTrip()) driverTrip.dismissTrip(trip.id);
        focusScreen();
      }),
    );
  }, [navigation, notifications, hailService, driverTrip]);
}

/** Selects the screen by the trip's status. None of them is a route, so Android's back button cannot leave a trip. */
export function MainScreen(): ReactNode {
  const trip = useDriverTrip();
  useFocusOnAlerts();

  switch (trip?.status) {
    case 'accepted':
    case 'arrived':
    case 'in_progress':
      return <TripScreen key={trip.id} trip={trip} status={trip.status} />;
    case 'completed':
      return <CollectScreen trip={trip} />;
    case 'cancelled':
      return <CancelledScreen trip={trip} />;
    default:
      return <HomeScreen />;
  }
}
