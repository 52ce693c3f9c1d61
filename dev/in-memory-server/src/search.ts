import { randomUUID } from 'node:crypto';
import * as Api from '@tipahiya/shared';
import { mapDriverProfile, mapHail } from './mappers.ts';
import type { DriverRecord, HailRecord, Store, TripRecord } from './store.ts';
import { updateTrip } from './trip-updates.ts';

type HailFilter = (hail: HailRecord) => boolean;
type NearbyDriver = Pick<HailRecord, 'driverId' | 'pickupDistanceKm'>;

export function listPendingHails(store: Store, isSelected: HailFilter): HailRecord[] {
  return [...store.hails.values()].filter((hail) => hail.response === 'pending' && isSelected(hail));
}

export function expireHails(store: Store, reason: Api.HailExpiryReason, isSelected: HailFilter): void {
  for (const hail of listPendingHails(store, isSelected)) {
    hail.response = 'expired';
    store.emitEvent(hail.driverId, 'hail_expired', { hailId: hail.id, tripId: hail.trip.id, reason });
  }
}

export function setDriverOffline(store: Store, driver: DriverRecord): void {
  driver.online = false;
  expireHails(store, 'driver_unavailable', (hail) => hail.driverId === driver.userId);
}

function listTripHails(store: Store, trip: TripRecord): HailRecord[] {
  return [...store.hails.values()].filter((hail) => hail.trip === trip);
}

function listEligibleDrivers(store: Store, trip: TripRecord): NearbyDriver[] {
  const nearbyDrivers = [...store.drivers.values()].flatMap((driver) => {
    const { userId, online, mode, location } = mapDriverProfile(store, driver);
    if (!online || mode !== trip.mode || store.findActiveTrip(userId)) return [];
    if (!location || location.ageMs >= Api.MAX_LOCATION_AGE_MS) return [];
    const distanceKm = Api.calculateDistanceKm(location, trip.pickup);
    if (distanceKm > trip.searchRadiusKm) return [];
    return { driverId: userId, pickupDistanceKm: Api.roundDistanceKm(distanceKm) };
  });
  return Api.excludeDriversWithResponse(nearbyDrivers, listTripHails(store, trip), 'ignored');
}

export function runSearchRound(store: Store, trip: TripRecord): void {
  if (listEligibleDrivers(store, trip).length === 0) trip.searchRadiusKm = Api.WIDENED_SEARCH_RADIUS_KM;
  const expiresAt = Api.calculateHailExpiry(trip.searchExpiresAt, store.now);
  const drivers = listEligibleDrivers(store, trip);
  for (const driver of Api.excludeDriversWithResponse(drivers, listTripHails(store, trip), 'pending')) {
    const hail: HailRecord = { ...driver, id: randomUUID(), trip, response: 'pending', expiresAt };
    store.hails.set(hail.id, hail);
    store.emitEvent(hail.driverId, 'hail', mapHail(store, hail));
  }
  updateTrip(store, trip, {
    hailedDriverCount: new Set(listTripHails(store, trip).map((hail) => hail.driverId)).size,
    nextSearchRoundAtMs: store.now.getTime() + Api.SEARCH_ROUND_INTERVAL_MS,
  });
}

export function processDeadlines(store: Store): void {
  const { now } = store;
  expireHails(store, 'timeout', (hail) => hail.expiresAt <= now);
  for (const trip of store.listSearchingTrips()) {
    const isRoundDue =
      trip.nextSearchRoundAtMs <= now.getTime() && Api.canSendHails(trip.searchExpiresAt, now);
    if (isRoundDue) runSearchRound(store, trip);
    if (trip.searchExpiresAt <= now) updateTrip(store, trip, { status: 'no_driver' });
  }
}
