import {
  HISTORY_PAGE_SIZE,
  listTripsQuerySchema,
  type ActiveTripResponse,
  type TripPage,
} from '@tipahiya/shared';
import { mapTrip } from '../mappers.ts';
import type { Store } from '../store.ts';
import type { AddRoute } from './route-table.ts';

export function addTripQueryRoutes(addRoute: AddRoute, store: Store): void {
  addRoute('get', '/trips', 'any', ({ user, parseQuery }): TripPage => {
    const { status, cursor } = parseQuery(listTripsQuerySchema);
    const trips = store
      .listTrips(user.id)
      .filter((trip) => trip.status === status)
      .reverse();
    const startIndex = cursor ? trips.indexOf(store.getOwnTrip(user.id, cursor)) + 1 : 0;
    const endIndex = startIndex + HISTORY_PAGE_SIZE;
    const items = trips.slice(startIndex, endIndex).map((trip) => mapTrip(store, trip, user.id));
    for (const item of items) delete item.driver?.phone;
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && endIndex < trips.length ? lastItem.id : null };
  });

  addRoute('get', '/trips/active', 'any', ({ user }): ActiveTripResponse => {
    const trip = store.findActiveTrip(user.id);
    return { trip: trip ? mapTrip(store, trip, user.id) : null };
  });

  addRoute('get', '/trips/:id', 'any', ({ user, parseId }) =>
    mapTrip(store, store.getOwnTrip(user.id, parseId()), user.id),
  );
}
