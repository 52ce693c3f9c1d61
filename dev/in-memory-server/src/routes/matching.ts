import * as Api from '@tipahiya/shared';
import { mapHail, mapTrip } from '../mappers.ts';
import { expireHails, listPendingHails, runSearchRound } from '../search.ts';
import { requireRecord, type HailRecord, type Store, type TripRecord } from '../store.ts';
import { notifyRider, recordPing, updateTrip } from '../trip-updates.ts';
import type { AddRoute } from './route-table.ts';

function createTrip(store: Store, riderId: string, request: Api.CreateTripRequest): void {
  store.assertNoActiveTrip(riderId);
  const tipRate = store.tipRatesByMode[request.mode];
  if (!Api.isSameAmount(tipRate, request.tipRate)) {
    throw new Api.ApiError('TIP_RATE_CHANGED', `tipRate is ${request.tipRate}, expected ${tipRate}`);
  }
  const trip: TripRecord = {
    ...request,
    riderId,
    tipRate,
    version: 0,
    status: 'searching',
    reachedStatuses: ['searching'],
    routeDistanceKm: Api.calculateRouteDistanceKm(request.pickup, request.drop),
    createdAt: store.now.toISOString(),
    searchExpiresAt: new Date(store.now.getTime() + Api.SEARCH_TIMEOUT_MS),
    searchRadiusKm: Api.INITIAL_SEARCH_RADIUS_KM,
    nextSearchRoundAtMs: 0,
    hailedDriverCount: 0,
    messages: [],
    driverId: null,
    actualDistanceKm: null,
    distanceSource: null,
    fare: null,
    tip: null,
    cancelledBy: null,
    timedOut: false,
    acceptedAt: null,
    startedAt: null,
    completedAt: null,
    rating: null,
  };
  store.trips.set(trip.id, trip);
  runSearchRound(store, trip);
}

function getOwnHail(store: Store, driverId: string, hailId: string): HailRecord {
  const hail = store.hails.get(hailId);
  return requireRecord(hail?.driverId === driverId ? hail : undefined, `hail ${hailId}`);
}

function listDriverHails(store: Store, driverId: string): Api.Hail[] {
  return listPendingHails(store, (hail) => hail.driverId === driverId).map((hail) => mapHail(store, hail));
}

function acceptHail(store: Store, hail: HailRecord): void {
  const { trip, driverId } = hail;
  if (trip.driverId === driverId) return;
  const { vehicleNo, badgeNo } = store.getVerifiedDriver(driverId);
  if (trip.driverId) throw new Api.ApiError('TRIP_ALREADY_ASSIGNED', `trip ${trip.id} has another driver`);
  if (trip.status === 'searching') store.assertNoActiveTrip(driverId);
  if (hail.response !== 'pending') throw new Api.ApiError('HAIL_EXPIRED', `hail ${hail.id} is not pending`);

  hail.response = 'accepted';
  const acceptedAt = store.now.toISOString();
  updateTrip(store, trip, { status: 'accepted', driverId, vehicle: { vehicleNo, badgeNo }, acceptedAt });
  notifyRider(store, trip, 'accepted');
  expireHails(store, 'taken', (otherHail) => otherHail.trip === trip);
  expireHails(store, 'driver_unavailable', (otherHail) => otherHail.driverId === driverId);
}

export function addMatchingRoutes(addRoute: AddRoute, store: Store): void {
  addRoute('post', '/trips', 'rider', ({ user, parseBody }) => {
    const body = parseBody(Api.createTripRequestSchema);
    Api.assertRouteIsBookable(body.pickup, body.drop);
    if (!store.trips.has(body.id)) createTrip(store, user.id, body);
    const trip = store.getOwnTrip(user.id, body.id);
    if (Api.isRepeatedTripRequest(trip, body)) return mapTrip(store, trip, user.id);
    throw new Api.ApiError('TRIP_ID_IN_USE', `trip ${trip.id} exists with another mode, pickup or drop`);
  });

  addRoute('post', '/drivers/me/ping', 'driver', ({ user, parseBody }): Api.PingResponse => {
    recordPing(store, user.id, parseBody(Api.coordinatesSchema));
    return {
      hails: listDriverHails(store, user.id),
      tripVersion: store.findActiveTrip(user.id)?.version ?? null,
    };
  });

  addRoute('get', '/hails', 'driver', ({ user }) => listDriverHails(store, user.id));

  addRoute('post', '/hails/:id/accept', 'driver', ({ user, parseId }) => {
    const hail = getOwnHail(store, user.id, parseId());
    acceptHail(store, hail);
    return mapTrip(store, hail.trip, user.id);
  });

  addRoute('post', '/hails/:id/ignore', 'driver', ({ user, parseId }) => {
    const hail = getOwnHail(store, user.id, parseId());
    if (hail.response === 'pending') hail.response = 'ignored';
  });
}
