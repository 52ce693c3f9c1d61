import { createStore, type StoreApi } from 'zustand';
import { combineUnsubscribes } from '@/lib/unsubscribe';
import type { RoleServices, SessionServices } from '@/services/session-services';
import {
  loadBookingPreferencesStore,
  type BookingPreferencesStore,
} from '@/stores/booking-preferences-store';
import { createRouteDraftStore, INITIAL_ROUTE_DRAFT, type RouteDraft } from '@/stores/route-draft-store';
import { DriverPositionService } from './driver-position-service';
import { OwnLocationService } from './own-location-service';
import { loadNotifierStore, TripNotifier } from './trip-notifier';

export interface RiderServices extends RoleServices {
  routeDraftStore: StoreApi<RouteDraft>;
  preferencesStore: BookingPreferencesStore;
  /** Holds the text of a success message that the booking screen has yet to finish showing. */
  confirmationStore: StoreApi<string | null>;
  ownLocation: OwnLocationService;
  driverPosition: DriverPositionService;
  tripNotifier: TripNotifier;
}

/** Creates the stores and listeners of a rider's session. It may wait for storage, but not for a request. */
export async function startRiderServices(services: SessionServices): Promise<RiderServices> {
  const preferencesStore = await loadBookingPreferencesStore(services.userStorage);
  const tripNotifier = new TripNotifier(services, await loadNotifierStore(services.userStorage));
  const routeDraftStore = createRouteDraftStore();
  const driverPosition = new DriverPositionService(services);

  const unsubscribe = combineUnsubscribes(
    tripNotifier.start(),
    driverPosition.start(),
    // Until the pickup the draft is kept, so that a rider who cancels returns to the same route.
    services.currentTrip.subscribe((trip) => {
      if (trip?.startedAt) routeDraftStore.setState(INITIAL_ROUTE_DRAFT);
    }),
  );

  return {
    routeDraftStore,
    preferencesStore,
    confirmationStore: createStore<string | null>(() => null),
    ownLocation: new OwnLocationService(services.dependencies),
    driverPosition,
    tripNotifier,
    stop(reason) {
      unsubscribe();
      if (reason === 'session_ended') tripNotifier.dismissNotification();
    },
  };
}
