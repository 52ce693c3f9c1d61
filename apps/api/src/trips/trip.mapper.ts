import {
  getFirstName,
  getNameInitial,
  isActiveStatus,
  isAwaitingPickup,
  isDriverPhoneVisible,
  type Trip,
  type TripDriver,
} from '@tipahiya/shared';
import { mapRouteWithNotes, mapRouteWithoutNotes } from '../common/route-columns.ts';
import { buildPhotoUrl, mapDriverLocation } from '../drivers/driver.mapper.ts';
import { mapRating } from '../ratings/rating.mapper.ts';
import type { TripDetails } from './trip-details.repository.ts';

function mapTripDriver(details: TripDetails, isRider: boolean, now: Date): TripDriver | null {
  const { trip, driverUser, driverProfile, driverLocation } = details;
  if (!driverUser || !driverProfile || trip.vehicleNo === null || trip.badgeNo === null) return null;

  const driver: TripDriver = {
    nameInitial: getNameInitial(driverUser.name),
    photoUrl: buildPhotoUrl(driverProfile.photoId),
    vehicleNo: trip.vehicleNo,
    badgeNo: trip.badgeNo,
    ratingAvg: driverProfile.ratingAvg,
  };
  if (isRider && driverUser.phone && isDriverPhoneVisible(trip, now)) driver.phone = driverUser.phone;
  if (driverLocation && isActiveStatus(trip.status)) driver.location = mapDriverLocation(driverLocation, now);
  return driver;
}

/** Returns the trip as `viewerId`, its rider or its driver, may see it. */
export function mapTrip(details: TripDetails, viewerId: string, now: Date): Trip {
  const { trip } = details;
  const isRider = viewerId === trip.riderId;
  const isActive = isActiveStatus(trip.status);
  return {
    id: trip.id,
    version: trip.version,
    riderId: trip.riderId,
    driverId: trip.driverId,
    mode: trip.mode,
    ...(isRider || isActive ? mapRouteWithNotes(trip) : mapRouteWithoutNotes(trip)),
    routeDistanceKm: trip.routeDistanceKm,
    actualDistanceKm: trip.actualDistanceKm,
    distanceSource: trip.distanceSource,
    tipRate: trip.tipRate,
    fare: trip.fare,
    tip: trip.tip,
    status: trip.status,
    cancelledBy: trip.cancelledBy,
    timedOut: trip.timedOut,
    createdAt: trip.createdAt.toISOString(),
    acceptedAt: trip.acceptedAt?.toISOString() ?? null,
    startedAt: trip.startedAt?.toISOString() ?? null,
    completedAt: trip.completedAt?.toISOString() ?? null,
    hailedDriverCount: trip.hailedDriverCount,
    searchExpiresInMs:
      trip.status === 'searching' ? Math.max(0, trip.searchExpiresAt.getTime() - now.getTime()) : null,
    driver: mapTripDriver(details, isRider, now),
    riderFirstName: !isRider && isActive ? getFirstName(details.riderName) : undefined,
    messages: isAwaitingPickup(trip.status) ? trip.messages : [],
    rating: isRider && details.rating ? mapRating(details.rating) : null,
  };
}

/** Apps cache lists on disk, so a list item never holds the driver's phone number. */
export function mapTripListItem(details: TripDetails, viewerId: string, now: Date): Trip {
  const trip = mapTrip(details, viewerId, now);
  return { ...trip, driver: trip.driver && { ...trip.driver, phone: undefined } };
}
