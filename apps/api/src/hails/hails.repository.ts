import {
  defineStatement,
  hails,
  IS_PENDING_HAIL,
  trips,
  type Executor,
  type HailRow,
  type PreparableQuery,
  type TripRow,
} from '@tipahiya/database';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';

export type HailRecipient = Pick<HailRow, 'id' | 'driverId' | 'pickupDistanceKm'>;

/** The hails of one search round. */
export interface HailBatch {
  tripId: string;
  sentAt: Date;
  expiresAt: Date;
  recipients: HailRecipient[];
}

export interface DriverHail {
  hail: HailRow;
  tripStatus: TripRow['status'];
}

export type TripHail = Pick<HailRow, 'driverId' | 'response' | 'expiresAt'>;
export type ExpiredHail = Pick<HailRow, 'id' | 'tripId' | 'driverId'>;

const IS_OPEN_HAIL = and(IS_PENDING_HAIL, gt(hails.expiresAt, sql.placeholder('now')));

export async function insertHails(
  executor: Executor,
  { tripId, sentAt, expiresAt, recipients }: HailBatch,
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO hails (trip_id, sent_at, expires_at, id, driver_id, pickup_distance_km)
    SELECT ${tripId}, ${sentAt}, ${expiresAt}, * FROM unnest(
      ${sql.param(recipients.map((recipient) => recipient.id))}::uuid[],
      ${sql.param(recipients.map((recipient) => recipient.driverId))}::uuid[],
      ${sql.param(recipients.map((recipient) => recipient.pickupDistanceKm))}::float8[]
    )`);
}

const getDriverHailStatement = defineStatement((executor) =>
  executor
    .select({ hail: hails, tripStatus: trips.status })
    .from(hails)
    .innerJoin(trips, eq(trips.id, hails.tripId))
    .where(and(eq(hails.id, sql.placeholder('hailId')), eq(hails.driverId, sql.placeholder('driverId'))))
    .prepare('find_driver_hail'),
);

export async function findDriverHail(
  executor: Executor,
  driverId: string,
  hailId: string,
): Promise<DriverHail | undefined> {
  const [driverHail] = await getDriverHailStatement(executor).execute({ hailId, driverId });
  return driverHail;
}

const getPendingHailsStatement = defineStatement((executor) =>
  executor
    .select({ hail: hails, trip: trips })
    .from(hails)
    .innerJoin(trips, eq(trips.id, hails.tripId))
    .where(and(sql`${hails.driverId} = ANY(${sql.placeholder('driverIds')})`, IS_OPEN_HAIL))
    .orderBy(hails.expiresAt)
    .prepare('list_pending_hails'),
);

export async function listPendingHails(
  executor: Executor,
  driverIds: string[],
  now: Date,
): Promise<{ hail: HailRow; trip: TripRow }[]> {
  const rows = await getPendingHailsStatement(executor).execute({ driverIds, now });
  // In SQL, this condition would let the planner start from all searching trips instead of from the driver's hails.
  return rows.filter(({ trip }) => trip.status === 'searching');
}

export function listTripHails(executor: Executor, tripId: string): Promise<TripHail[]> {
  return executor
    .select({ driverId: hails.driverId, response: hails.response, expiresAt: hails.expiresAt })
    .from(hails)
    .where(eq(hails.tripId, tripId));
}

const getAcceptHailStatement = defineStatement((executor) =>
  executor
    .update(hails)
    .set({ response: 'accepted' })
    .where(
      and(
        eq(hails.id, sql.placeholder('hailId')),
        IS_PENDING_HAIL,
        gt(hails.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('accept_hail'),
);

/** Returns false when the hail is no longer pending. */
export async function markHailAccepted(executor: Executor, hailId: string, now: Date): Promise<boolean> {
  const { rowCount } = await getAcceptHailStatement(executor).execute({ hailId, now });
  return rowCount === 1;
}

export async function markHailIgnored(executor: Executor, hailId: string): Promise<void> {
  await executor
    .update(hails)
    .set({ response: 'ignored' })
    .where(and(eq(hails.id, hailId), IS_PENDING_HAIL));
}

function buildExpiryQuery(executor: Executor, ...conditions: SQL[]): PreparableQuery<ExpiredHail[]> {
  return executor
    .update(hails)
    .set({ response: 'expired' })
    .where(and(IS_PENDING_HAIL, ...conditions))
    .returning({ id: hails.id, tripId: hails.tripId, driverId: hails.driverId });
}

const getExpireTripHailsStatement = defineStatement((executor) =>
  buildExpiryQuery(executor, eq(hails.tripId, sql.placeholder('tripId'))).prepare('expire_trip_hails'),
);

/** While the trip is searching, `executor` must hold its row lock, or two such updates can deadlock. */
export function expireTripHails(executor: Executor, tripId: string): Promise<ExpiredHail[]> {
  return getExpireTripHailsStatement(executor).execute({ tripId });
}

/** `transaction` must hold the trip's row lock, or two such updates can deadlock. */
export function expireTimedOutHails(
  transaction: Executor,
  tripId: string,
  now: Date,
): Promise<ExpiredHail[]> {
  return buildExpiryQuery(transaction, eq(hails.tripId, tripId), lte(hails.expiresAt, now)).execute();
}

const getExpireDriverHailsStatement = defineStatement((executor) => {
  const unlockedHailIds = executor
    .select({ id: hails.id })
    .from(hails)
    .where(and(eq(hails.driverId, sql.placeholder('driverId')), IS_OPEN_HAIL))
    .for('update', { skipLocked: true });
  return buildExpiryQuery(executor, sql`${hails.id} = ANY(ARRAY${unlockedHailIds})`).prepare(
    'expire_driver_hails',
  );
});

/** Skips locked hails: their trip's own transaction is expiring them, and waiting for it could deadlock. */
export function expireDriverHails(executor: Executor, driverId: string, now: Date): Promise<ExpiredHail[]> {
  return getExpireDriverHailsStatement(executor).execute({ driverId, now });
}
