import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Trip } from '@tipahiya/shared';
import type { RoutePointKind } from '@/components/ui';
import type { RoutePoint } from '@/stores/route-draft-store';

export type RiderDrawerParamList = Record<'Ride' | 'Favourites' | 'History' | 'Profile' | 'Help', undefined>;

export type RideParamList = {
  Booking: undefined;
  AddressSearch: { kind: RoutePointKind };
  /** Without `startPoint`, the pin starts at the draft's point. */
  Pin: { kind: RoutePointKind; startPoint?: RoutePoint };
  Trip: undefined;
  PaymentSummary: undefined;
  Rate: undefined;
};

export type HistoryParamList = {
  TripList: undefined;
  TripDetail: { trip: Trip };
  RatePastTrip: { trip: Trip };
};

export type RideNavigation = NativeStackNavigationProp<RideParamList>;
export type RideScreenProps<Name extends keyof RideParamList> = NativeStackScreenProps<RideParamList, Name>;
export type HistoryScreenProps<Name extends keyof HistoryParamList> = NativeStackScreenProps<
  HistoryParamList,
  Name
>;
