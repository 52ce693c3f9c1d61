import * as Api from '@tipahiya/shared';
import type { DriverRecord, HailRecord, Store, TripRecord } from './store.ts';

// Parsing with the response schema copies a record and removes its internal fields.

export function mapDriverProfile(store: Store, driver: DriverRecord): Api.DriverProfile {
  const location = store.locationsByDriverId.get(driver.userId);
  const stars = store.listTrips(driver.userId).flatMap((trip) => trip.rating?.driverStars ?? []);
  const starTotal = stars.reduce((total, starCount) => total + starCount, 0);
  return {
    ...driver,
    location: location ? { ...location, ageMs: store.now.getTime() - Date.parse(location.updatedAt) } : null,
    ratingAvg: stars.length > 0 ? Math.round((100 * starTotal) / stars.length) / 100 : 0,
    ratingCount: stars.length,
  };
}

export function mapHail(store: Store, hail: HailRecord): Api.Hail {
  const expiresInMs = hail.expiresAt.getTime() - store.now.getTime();
  return Api.hailSchema.parse({ ...hail.trip, ...hail, tripId: hail.trip.id, expiresInMs });
}

function mapTripDriver(store: Store, trip: TripRecord, isRider: boolean): Api.TripDriver | null {
  const driver = trip.driverId && store.drivers.get(trip.driverId);
  if (!driver || !trip.vehicle) return null;

  const { name, phone, photoUrl, ratingAvg, location } = mapDriverProfile(store, driver);
  const completedAt = trip.completedAt ? new Date(trip.completedAt) : null;
  const isPhoneVisible = isRider && Api.isDriverPhoneVisible({ status: trip.status, completedAt }, store.now);
  return {
    ...trip.vehicle,
    nameInitial: Api.getNameInitial(name),
    photoUrl,
    ratingAvg,
    ...(isPhoneVisible && { phone }),
    ...(location && Api.isActiveStatus(trip.status) && { location }),
  };
}

export function mapTrip(store: Store, trip: TripRecord, viewerId: string): Api.Trip {
  const isRider = viewerId === trip.riderId;
  const response = Api.tripSchema.parse({
    ...trip,
    searchExpiresInMs:
      trip.status === 'searching' ? Math.max(0, trip.searchExpiresAt.getTime() - store.now.getTime()) : null,
    driver: mapTripDriver(store, trip, isRider),
    messages: Api.isAwaitingPickup(trip.status) ? trip.messages : [],
    rating: isRider ? trip.rating : null,
  });
  const isActiveDriver = !isRider && Api.isActiveStatus(trip.status);
  if (isActiveDriver) response.riderFirstName = Api.getFirstName(store.users.get(trip.riderId)?.name ?? '');
  for (const address of [response.pickup, response.drop]) {
    if (!address.note || !(isRider || isActiveDriver)) delete address.note;
  }
  return response;
}
