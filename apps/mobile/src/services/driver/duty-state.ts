import type { DriverProfile } from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { applyDriverProfile, createDriverProfileQueryOptions } from '@/queries/driver-profile';
import { observeQuery } from '@/services/observe-query';
import type { SessionServices } from '@/services/session-services';
import type { DriverTripService } from './driver-trip-service';

/** Whether the driver's location is to be reported. Null until the profile has been loaded. */
export type DutyStore = StoreApi<boolean | null>;

/** Keeps the driver's profile and `dutyStore` current. */
export function startDutyTracking(
  services: SessionServices,
  driverTrip: DriverTripService,
  dutyStore: DutyStore,
): Unsubscribe {
  const { queryClient, dependencies } = services;
  const profileOptions = createDriverProfileQueryOptions(services);

  function updateDuty(): void {
    const profile = queryClient.getQueryData<DriverProfile | null>(profileOptions.queryKey);
    // A driver whom the operator suspends is offline at once, but still has a trip to finish.
    if (driverTrip.hasUnfinishedTrip()) dutyStore.setState(true);
    else if (profile !== undefined) dutyStore.setState(profile?.online ?? false);
  }

  updateDuty();
  return combineUnsubscribes(
    observeQuery(queryClient, profileOptions, updateDuty),
    driverTrip.store.subscribe(updateDuty),
    dependencies.realtimeClient.on(
      'driver_profile_update',
      (profile) => void applyDriverProfile(queryClient, profile),
    ),
  );
}
