import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useCurrentTrip } from '@/queries/current-trip';
import { AddressSearchScreen } from '@/screens/rider/address/address-search-screen';
import { PinScreen } from '@/screens/rider/address/pin-screen';
import { BookingScreen } from '@/screens/rider/booking/booking-screen';
import { HistoryScreen } from '@/screens/rider/history/history-screen';
import { TripDetailScreen } from '@/screens/rider/history/trip-detail-screen';
import { RateCurrentTripScreen, RatePastTripScreen } from '@/screens/rider/rating/rate-screens';
import { PaymentSummaryScreen } from '@/screens/rider/trip/payment-summary-screen';
import { TripScreen } from '@/screens/rider/trip/trip-screen';
import type { HistoryParamList, RideParamList } from './rider-routes';

const Ride = createNativeStackNavigator<RideParamList>();
const History = createNativeStackNavigator<HistoryParamList>();

const SCREEN_OPTIONS = { headerShown: false };
// A change of status replaces the screen, and a slide would suggest that there is one to go back to.
const FIRST_SCREEN_OPTIONS = { animation: 'fade' } as const;

/** The trip's status selects the screens, so going back can never leave a trip. */
export function RideStack(): ReactNode {
  const trip = useCurrentTrip();
  return (
    <Ride.Navigator screenOptions={SCREEN_OPTIONS}>
      {trip === null && (
        <>
          <Ride.Screen name="Booking" component={BookingScreen} options={FIRST_SCREEN_OPTIONS} />
          <Ride.Screen name="AddressSearch" component={AddressSearchScreen} />
          <Ride.Screen name="Pin" component={PinScreen} />
        </>
      )}
      {trip !== null && trip.status !== 'completed' && (
        <Ride.Screen name="Trip" options={FIRST_SCREEN_OPTIONS}>
          {() => <TripScreen trip={trip} />}
        </Ride.Screen>
      )}
      {trip?.status === 'completed' && (
        <>
          <Ride.Screen name="PaymentSummary" options={FIRST_SCREEN_OPTIONS}>
            {() => <PaymentSummaryScreen trip={trip} />}
          </Ride.Screen>
          <Ride.Screen name="Rate">{() => <RateCurrentTripScreen trip={trip} />}</Ride.Screen>
        </>
      )}
    </Ride.Navigator>
  );
}

export function HistoryStack(): ReactNode {
  return (
    <History.Navigator screenOptions={SCREEN_OPTIONS}>
      <History.Screen name="TripList" component={HistoryScreen} />
      <History.Screen name="TripDetail" component={TripDetailScreen} />
      <History.Screen name="RatePastTrip" component={RatePastTripScreen} />
    </History.Navigator>
  );
}
