import {
  defineStatement,
  IS_SEARCHING_TRIP,
  tipRates,
  trips,
  type DriverProfileRow,
  type Executor,
  type NewTripRow,
  type TripRow,
} from '@tipahiya/database';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { NEXT_TRIP_VERSION } from '../trips/trips.repository.ts';

export type NewTrip = Omit<NewTripRow, 'tipRate'>;

/** Inserts the trip at its mode's tip rate. Returns undefined when the id exists or the rider has an active trip. */
export async function insertTrip(executor: Executor, trip: NewTrip): Promise<TripRow | undefined> {
  const tipRate = sql`(SELECT ${tipRates.ratePerKm} FROM ${tipRates} WHERE ${eq(tipRates.mode, trip.mode)})`;
  const [insertedTrip] = await executor
    .insert(trips)
    .values({ ...trip, tipRate })
    .onConflictDoNothing()
    .returning();
  return insertedTrip;
}

/** Locks the search whose next round is most overdue, skipping those that another transaction holds. */
export async function lockDueSearch(transaction: Executor, now: Date): Promise<TripRow | undefined> {
  const [trip] = await transaction
    .select()
    .from(trips)
    .where(and(IS_SEARCHING_TRIP, lte(trips.nextSearchRoundAt, now)))
    .orderBy(trips.nextSearchRoundAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  return trip;
}

const getAssignDriverStatement = defineStatement((executor) =>
  executor
    .update(trips)
    .set({
      status: 'accepted',
      acceptedAt: sql`${sql.placeholder('now')}`,
      driverId: sql`${sql.placeholder('userId')}`,
      vehicleNo: sql`${sql.placeholder('vehicleNo')}`,
      badgeNo: sql`${sql.placeholder('badgeNo')}`,
      version: NEXT_TRIP_VERSION,
    })
    .where(
      and(
        eq(trips.id, sql.placeholder('tripId')),
        IS_SEARCHING_TRIP,
        gt(trips.searchExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('assign_driver'),
);

/** Returns false when the trip is no longer searching. Violates a unique index when the driver has an active trip. */
export async function assignDriver(
  transaction: Executor,
  tripId: string,
  driver: DriverProfileRow,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await getAssignDriverStatement(transaction).execute({ ...driver, tripId, now });
  return rowCount === 1;
}
