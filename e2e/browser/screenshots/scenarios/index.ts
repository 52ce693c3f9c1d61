import type { Scenario } from '../scenario.ts';
import { captureAccount } from './account.ts';
import { captureDriverCancellations } from './driver-cancellations.ts';
import { captureDriverDevice } from './driver-device.ts';
import { captureDriverEarnings } from './driver-earnings.ts';
import { captureDriverHails } from './driver-hails.ts';
import { captureDriverProfile } from './driver-profile.ts';
import { captureDriverTrip } from './driver-trip.ts';
import { captureRiderBooking } from './rider-booking.ts';
import { captureRiderFavourites } from './rider-favourites.ts';
import { captureRiderHistory } from './rider-history.ts';
import { captureRiderSearch } from './rider-search.ts';
import { captureRiderTrip } from './rider-trip.ts';
import { captureSignIn } from './sign-in.ts';

export const SCENARIOS: Record<string, Scenario> = {
  'sign-in': captureSignIn,
  'rider-booking': captureRiderBooking,
  'rider-search': captureRiderSearch,
  'rider-trip': captureRiderTrip,
  'rider-favourites': captureRiderFavourites,
  'rider-history': captureRiderHistory,
  account: captureAccount,
  'driver-profile': captureDriverProfile,
  'driver-device': captureDriverDevice,
  'driver-hails': captureDriverHails,
  'driver-trip': captureDriverTrip,
  'driver-cancellations': captureDriverCancellations,
  'driver-earnings': captureDriverEarnings,
};
