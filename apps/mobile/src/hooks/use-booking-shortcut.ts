import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { isActiveStatus, type Mode } from '@tipahiya/shared';
import type { RiderDrawerParamList } from '@/navigation/rider-routes';
import { useCurrentTrip } from '@/queries/current-trip';
import type { RouteDraft } from '@/stores/route-draft-store';
import { useRiderServices, useSessionServices } from './use-services';

type BookingPreset = Partial<RouteDraft> & { mode?: Mode };

interface BookingShortcut {
  /** False during a trip. */
  canBook: boolean;
  /** Closes the screen of an ended trip, and opens the booking screen with `preset` applied to the draft. */
  openBooking: (preset: BookingPreset) => void;
}

export function useBookingShortcut(): BookingShortcut {
  const navigation = useNavigation<NavigationProp<RiderDrawerParamList>>();
  const { currentTrip } = useSessionServices();
  const { routeDraftStore, preferencesStore } = useRiderServices();
  const trip = useCurrentTrip();

  return {
    canBook: trip === null || !isActiveStatus(trip.status),
    openBooking({ mode, ...points }) {
      if (trip) currentTrip.dismissTrip(trip.id);
      if (mode) preferencesStore.setState({ mode });
      routeDraftStore.setState(points);
      navigation.navigate('Ride');
    },
  };
}
