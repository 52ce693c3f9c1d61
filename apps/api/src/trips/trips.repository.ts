import {
  ACTIVE_TRIP_DRIVER_ID,
  ACTIVE_TRIP_RIDER_ID,
  createPlaceholders,
  defineStatement,
  trips,
  type Executor,
  type TripRow,
} from '@tipahiya/database';
import { and, eq, or, sql } from 'drizzle-orm';

export const NEXT_TRIP_VERSION = sql`${trips.version} + 1`;

const getLockTripStatement = defineStatement((executor) =>
  executor
    .select()
    .from(trips)
    .where(eq(trips.id, sql.placeholder('tripId')))
    .for('no key update')
    .prepare('lock_trip'),
);

export async function lockTrip(transaction: Executor, tripId: string): Promise<TripRow | undefined> {
  const [trip] = await getLockTripStatement(transaction).execute({ tripId });
  return trip;
}

const getActiveTripStatement = defineStatement((executor) => {
  const userId = sql.placeholder('userId');
  return executor
    .select({ id: trips.id })
    .from(trips)
    .where(or(eq(ACTIVE_TRIP_RIDER_ID, userId), eq(ACTIVE_TRIP_DRIVER_ID, userId)))
    .prepare('find_active_trip');
});

export async function findActiveTrip(
  executor: Executor,
  userId: string,
): Promise<Pick<TripRow, 'id'> | undefined> {
  const [trip] = await getActiveTripStatement(executor).execute({ userId });
  return trip;
}

/** Applies `changes` and increments the version. */
export async function updateTrip(
  executor: Executor,
  tripId: string,
  changes: Partial<TripRow>,
): Promise<void> {
  await executor
    .update(trips)
    .set({ ...changes, version: NEXT_TRIP_VERSION })
    .where(eq(trips.id, tripId));
}

const COMMAND_COLUMN_NAMES = [
  'status',
  'cancelledBy',
  'timedOut',
  'arrivedAt',
  'startedAt',
  'completedAt',
  'fare',
  'tip',
  'actualDistanceKm',
  'distanceSource',
  'messages',
] as const;

/** The columns that a rider's or a driver's command can change. */
export type CommandColumns = Pick<TripRow, (typeof COMMAND_COLUMN_NAMES)[number]>;

const getUpdateUnchangedTripStatement = defineStatement((executor) =>
  executor
    .update(trips)
    .set({ ...createPlaceholders(COMMAND_COLUMN_NAMES), version: NEXT_TRIP_VERSION })
    .where(and(eq(trips.id, sql.placeholder('id')), eq(trips.version, sql.placeholder('version'))))
    .prepare('update_unchanged_trip'),
);

/** Like updateTrip(), but needs no lock. Returns undefined when the stored trip has changed since `trip` was read. */
export async function updateTripIfUnchanged(
  executor: Executor,
  trip: TripRow,
  changes: Partial<CommandColumns>,
): Promise<TripRow | undefined> {
  const changedTrip = { ...trip, ...changes };
  const { rowCount } = await getUpdateUnchangedTripStatement(executor).execute({
    ...changedTrip,
    messages: JSON.stringify(changedTrip.messages),
  });
  return rowCount === 1 ? { ...changedTrip, version: trip.version + 1 } : undefined;
}
