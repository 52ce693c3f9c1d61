import {
  createPlaceholders,
  defineStatement,
  IS_SEARCHING_TRIP,
  tipRates,
  trips,
  type DriverProfileRow,
  type Executor,
  type TripRow,
} from '@tipahiya/database';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { NEXT_TRIP_VERSION } from '../trips/trips.repository.ts';

const NEW_TRIP_COLUMN_NAMES = [
  'id',
  'riderId',
  'mode',
  'pickupLat',
  'pickupLng',
  'pickupText',
  'pickupNote',
  'dropLat',
  'dropLng',
  'dropText',
  'dropNote',
  'routeDistanceKm',
  'createdAt',
  'searchExpiresAt',
] as const;
export type NewTrip = Pick<TripRow, (typeof NEW_TRIP_COLUMN_NAMES)[number]>;

const getInsertTripStatement = defineStatement((executor) => {
  const tipRate = sql`(SELECT ${tipRates.ratePerKm} FROM ${tipRates} WHERE ${tipRates.mode} = ${sql.placeholder('mode')})`;
  return executor
    .insert(trips)
    .values({ ...createPlaceholders(NEW_TRIP_COLUMN_NAMES), tipRate })
    .onConflictDoNothing()
    .returning()
    .prepare('insert_trip');
});

/** Inserts the trip at its mode's tip rate. Returns undefined when the id exists or the rider has an active trip. */
export async function insertTrip(executor: Executor, trip: NewTrip): Promise<TripRow | undefined> {
  const [insertedTrip] = await getInsertTripStatement(executor).execute(trip);
  return insertedTrip;
}

const SEARCH_STATE_COLUMN_NAMES = ['hailedDriverCount', 'searchRadiusWidened', 'nextSearchRoundAt'] as const;
type SearchState = Pick<TripRow, (typeof SEARCH_STATE_COLUMN_NAMES)[number]>;

const getUpdateSearchStateStatement = defineStatement((executor) =>
  executor
    .update(trips)
    .set({ ...createPlaceholders(SEARCH_STATE_COLUMN_NAMES), version: NEXT_TRIP_VERSION })
    .where(eq(trips.id, sql.placeholder('tripId')))
    .prepare('update_search_state'),
);

export async function updateSearchState(
  executor: Executor,
  tripId: string,
  state: SearchState,
): Promise<void> {
  await getUpdateSearchStateStatement(executor).execute({ ...state, tripId });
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
      ...createPlaceholders(['acceptedAt', 'driverId', 'vehicleNo', 'badgeNo']),
      version: NEXT_TRIP_VERSION,
    })
    .where(
      and(
        eq(trips.id, sql.placeholder('tripId')),
        IS_SEARCHING_TRIP,
        gt(trips.searchExpiresAt, sql.placeholder('acceptedAt')),
      ),
    )
    .prepare('assign_driver'),
);

/** Returns false when the trip is no longer searching. Violates a unique index when the driver has an active trip. */
export async function assignDriver(
  transaction: Executor,
  tripId: string,
  { userId: driverId, vehicleNo, badgeNo }: DriverProfileRow,
  acceptedAt: Date,
): Promise<boolean> {
  const { rowCount } = await getAssignDriverStatement(transaction).execute({
    tripId,
    driverId,
    vehicleNo,
    badgeNo,
    acceptedAt,
  });
  return rowCount === 1;
}
