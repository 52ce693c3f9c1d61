import {
  defineStatement,
  hails,
  IS_PENDING_HAIL,
  IS_SEARCHING_TRIP,
  trips,
  type Executor,
  type HailRow,
  type TripRow,
} from '@tipahiya/database';
import type { PreviousHail } from '@tipahiya/shared';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';

export type HailRecipient = Pick<HailRow, 'id' | 'driverId' | 'pickupDistanceKm'>;

/** The hails of one search round. */
export interface HailBatch {
  tripId: string;
  sentAt: Date;
  expiresAt: Date;
  recipients: HailRecipient[];
}

export type ExpiredHail = Pick<HailRow, 'id' | 'tripId' | 'driverId'>;
const EXPIRED_HAIL_COLUMNS = { id: hails.id, tripId: hails.tripId, driverId: hails.driverId };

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

export async function findDriverHail(
  executor: Executor,
  driverId: string,
  hailId: string,
): Promise<HailRow | undefined> {
  const [hail] = await executor
    .select()
    .from(hails)
    .where(and(eq(hails.id, hailId), eq(hails.driverId, driverId)));
  return hail;
}

const getPendingHailsStatement = defineStatement((executor) =>
  executor
    .select({ hail: hails, trip: trips })
    .from(hails)
    .innerJoin(trips, and(eq(trips.id, hails.tripId), IS_SEARCHING_TRIP))
    .where(
      and(
        eq(hails.driverId, sql.placeholder('driverId')),
        gt(hails.expiresAt, sql.placeholder('now')),
        IS_PENDING_HAIL,
      ),
    )
    .orderBy(hails.expiresAt)
    .prepare('list_pending_hails'),
);

export function listPendingHails(
  executor: Executor,
  driverId: string,
  now: Date,
): Promise<{ hail: HailRow; trip: TripRow }[]> {
  return getPendingHailsStatement(executor).execute({ driverId, now });
}

export function listTripHails(executor: Executor, tripId: string): Promise<PreviousHail[]> {
  return executor
    .select({ driverId: hails.driverId, response: hails.response })
    .from(hails)
    .where(eq(hails.tripId, tripId));
}

/** Returns false when the hail is no longer pending. */
export async function markHailAccepted(executor: Executor, hailId: string, now: Date): Promise<boolean> {
  const { rowCount } = await executor
    .update(hails)
    .set({ response: 'accepted' })
    .where(and(eq(hails.id, hailId), IS_PENDING_HAIL, gt(hails.expiresAt, now)));
  return rowCount === 1;
}

export async function markHailIgnored(executor: Executor, hailId: string): Promise<void> {
  await executor
    .update(hails)
    .set({ response: 'ignored' })
    .where(and(eq(hails.id, hailId), IS_PENDING_HAIL));
}

/** While the trip is searching, `executor` must hold its row lock, or two such updates can deadlock. */
export function expireTripHails(executor: Executor, tripId: string): Promise<ExpiredHail[]> {
  return executor
    .update(hails)
    .set({ response: 'expired' })
    .where(and(eq(hails.tripId, tripId), IS_PENDING_HAIL))
    .returning(EXPIRED_HAIL_COLUMNS);
}

/** `transaction` must hold the trip's row lock, or two such updates can deadlock. */
export function expireTimedOutHails(
  transaction: Executor,
  tripId: string,
  now: Date,
): Promise<ExpiredHail[]> {
  return transaction
    .update(hails)
    .set({ response: 'expired' })
    .where(and(eq(hails.tripId, tripId), IS_PENDING_HAIL, lte(hails.expiresAt, now)))
    .returning(EXPIRED_HAIL_COLUMNS);
}

/** Skips locked hails: their trip's own transaction is expiring them, and waiting for it could deadlock. */
export function expireDriverHails(executor: Executor, driverId: string, now: Date): Promise<ExpiredHail[]> {
  const unlockedHailIds = executor
    .select({ id: hails.id })
    .from(hails)
    .where(and(eq(hails.driverId, driverId), gt(hails.expiresAt, now), IS_PENDING_HAIL))
    .for('update', { skipLocked: true });
  return executor
    .update(hails)
    .set({ response: 'expired' })
    .where(inArray(hails.id, unlockedHailIds))
    .returning(EXPIRED_HAIL_COLUMNS);
}
