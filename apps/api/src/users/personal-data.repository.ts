import {
  driverProfiles,
  favouriteAddresses,
  favouriteRoutes,
  ratings,
  trips,
  type Executor,
} from '@tipahiya/database';
import type { Address } from '@tipahiya/shared';
import { eq } from 'drizzle-orm';
import { mapRouteToColumns } from '../common/route-columns.ts';
import { deletePhoto } from '../drivers/driver-photos.repository.ts';
import { NEXT_TRIP_VERSION } from '../trips/trips.repository.ts';

const ERASED_ADDRESS: Address = { lat: 0, lng: 0, text: '' };

/** Keeps the amounts and the stars of the rider's trips. */
export async function eraseRiderData(transaction: Executor, riderId: string): Promise<void> {
  await transaction.delete(favouriteAddresses).where(eq(favouriteAddresses.riderId, riderId));
  await transaction.delete(favouriteRoutes).where(eq(favouriteRoutes.riderId, riderId));
  await transaction.update(ratings).set({ comment: '' }).where(eq(ratings.riderId, riderId));
  await transaction
    .update(trips)
    .set({
      ...mapRouteToColumns({ pickup: ERASED_ADDRESS, drop: ERASED_ADDRESS }),
      version: NEXT_TRIP_VERSION,
    })
    .where(eq(trips.riderId, riderId));
}

/** Keeps the amounts of the driver's trips and settlements. Deleting the profile cascades to the location. */
export async function eraseDriverData(transaction: Executor, driverId: string): Promise<void> {
  const [profile] = await transaction
    .delete(driverProfiles)
    .where(eq(driverProfiles.userId, driverId))
    .returning();
  if (profile?.photoId) await deletePhoto(transaction, profile.photoId);
  await transaction
    .update(trips)
    .set({ vehicleNo: null, badgeNo: null, version: NEXT_TRIP_VERSION })
    .where(eq(trips.driverId, driverId));
}
