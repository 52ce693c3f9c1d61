import {
  driverProfiles,
  favouriteAddresses,
  favouriteRoutes,
  ratings,
  trips,
  type Executor,
  type TripRow,
} from '@tipahiya/database';
import type { Address } from '@tipahiya/shared';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { mapRouteToColumns } from '../common/route-columns.ts';
import { deletePhoto } from '../drivers/driver-photos.repository.ts';
import { NEXT_TRIP_VERSION } from '../trips/trips.repository.ts';

const ERASED_ADDRESS: Address = { lat: 0, lng: 0, text: '' };
const ERASED_ROUTE = mapRouteToColumns({ pickup: ERASED_ADDRESS, drop: ERASED_ADDRESS });

// Keeps each statement well within its timeout, however long the user's history is.
const TRIP_BATCH_SIZE = 1000;

/** Locks the trips in the order of their ids, so that deleting a rider and a driver who share trips cannot deadlock. */
async function updateTrips(transaction: Executor, condition: SQL, changes: Partial<TripRow>): Promise<void> {
  const rows = await transaction.select({ id: trips.id }).from(trips).where(condition);
  const tripIds = rows.map((row) => row.id).sort();

  for (let startIndex = 0; startIndex < tripIds.length; startIndex += TRIP_BATCH_SIZE) {
    const lockedTripIds = transaction
      .select({ id: trips.id })
      .from(trips)
      .where(inArray(trips.id, tripIds.slice(startIndex, startIndex + TRIP_BATCH_SIZE)))
      .orderBy(trips.id)
      .for('no key update');
    await transaction
      .update(trips)
      .set({ ...changes, version: NEXT_TRIP_VERSION })
      .where(inArray(trips.id, lockedTripIds));
  }
}

/** Keeps the amounts and the stars of the rider's trips. */
export async function eraseRiderData(transaction: Executor, riderId: string): Promise<void> {
  await transaction.delete(favouriteAddresses).where(eq(favouriteAddresses.riderId, riderId));
  await transaction.delete(favouriteRoutes).where(eq(favouriteRoutes.riderId, riderId));
  await transaction
    .update(ratings)
    .set({ comment: '' })
    .where(and(eq(ratings.riderId, riderId), ne(ratings.comment, '')));
  await updateTrips(transaction, eq(trips.riderId, riderId), ERASED_ROUTE);
}

/** Keeps the amounts of the driver's trips and settlements. */
export async function eraseDriverData(transaction: Executor, driverId: string): Promise<void> {
  await updateTrips(transaction, eq(trips.driverId, driverId), { vehicleNo: null, badgeNo: null });

  // This comes last because it cascades to the location, for whose lock a whole batch of pings may have to wait.
  const [profile] = await transaction
    .delete(driverProfiles)
    .where(eq(driverProfiles.userId, driverId))
    .returning();
  if (profile?.photoId) await deletePhoto(transaction, profile.photoId);
}
