import {
  defineStatement,
  driverLocations,
  driverProfiles,
  getOnlyRow,
  ratings,
  trips,
  users,
  type DriverLocationRow,
  type DriverProfileRow,
  type Executor,
  type PreparableQuery,
  type RatingRow,
  type TripRow,
  type UserRow,
} from '@tipahiya/database';
import type { Role } from '@tipahiya/shared';
import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

/** A trip with the related rows that its responses need. */
export interface TripDetails {
  trip: TripRow;
  riderName: string;
  driverUser: Pick<UserRow, 'name' | 'phone'> | null;
  driverProfile: Pick<DriverProfileRow, 'ratingAvg' | 'photoId'> | null;
  driverLocation: DriverLocationRow | null;
  rating: RatingRow | null;
}

const riders = alias(users, 'riders');
const drivers = alias(users, 'drivers');

function buildDetailsQuery(executor: Executor, condition: SQL): PreparableQuery<TripDetails[]> {
  return executor
    .select({
      trip: trips,
      riderName: riders.name,
      // Drizzle maps a joined object to null when its first column is null, so a NOT NULL column comes first.
      driverUser: { name: drivers.name, phone: drivers.phone },
      driverProfile: { ratingAvg: driverProfiles.ratingAvg, photoId: driverProfiles.photoId },
      driverLocation: driverLocations,
      rating: ratings,
    })
    .from(trips)
    .innerJoin(riders, eq(riders.id, trips.riderId))
    .leftJoin(drivers, eq(drivers.id, trips.driverId))
    .leftJoin(driverProfiles, eq(driverProfiles.userId, trips.driverId))
    .leftJoin(driverLocations, eq(driverLocations.driverId, trips.driverId))
    .leftJoin(ratings, eq(ratings.tripId, trips.id))
    .where(condition)
    .orderBy(desc(trips.completedAt), desc(trips.id));
}

const getTripDetailsStatement = defineStatement((executor) =>
  buildDetailsQuery(executor, eq(trips.id, sql.placeholder('tripId'))).prepare('find_trip_details'),
);

export async function findTripDetails(executor: Executor, tripId: string): Promise<TripDetails | undefined> {
  const [details] = await getTripDetailsStatement(executor).execute({ tripId });
  return details;
}

/** For a trip that is known to exist. */
export async function getTripDetails(executor: Executor, tripId: string): Promise<TripDetails> {
  return getOnlyRow(await getTripDetailsStatement(executor).execute({ tripId }));
}

interface HistoryQuery {
  userId: string;
  role: Role;
  /** The last trip of the previous page. */
  cursorTrip: TripRow | undefined;
  limit: number;
}

/** Returns completed trips, newest first. Each page is one range of the user's history index. */
export function listCompletedTripDetails(
  executor: Executor,
  { userId, role, cursorTrip, limit }: HistoryQuery,
): Promise<TripDetails[]> {
  const pageTripIds = executor
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        eq(role === 'rider' ? trips.riderId : trips.driverId, userId),
        isNotNull(trips.completedAt),
        cursorTrip &&
          sql`(${trips.completedAt}, ${trips.id}) < (${cursorTrip.completedAt}, ${cursorTrip.id})`,
      ),
    )
    .orderBy(desc(trips.completedAt), desc(trips.id))
    .limit(limit);
  return buildDetailsQuery(executor, inArray(trips.id, pageTripIds)).execute();
}
