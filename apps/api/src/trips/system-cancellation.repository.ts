import { driverLocations, IS_ACTIVE_TRIP, trips, type Executor } from '@tipahiya/database';
import { and, eq, inArray, lte, or, sql } from 'drizzle-orm';

// A trigger increments the version of a trip that gets these values, and inserts its outbox event.
const SYSTEM_CANCELLATION = { status: 'cancelled', cancelledBy: 'system' } as const;

/** Returns false when there is no active trip with `tripId`. */
export async function cancelActiveTrip(executor: Executor, tripId: string): Promise<boolean> {
  const { rowCount } = await executor
    .update(trips)
    .set(SYSTEM_CANCELLATION)
    .where(and(eq(trips.id, tripId), IS_ACTIVE_TRIP));
  return rowCount === 1;
}

/** A trip has timed out when the corresponding time is at or before its cutoff. */
export interface TimeoutCutoffs {
  lastActivityBeforePickup: Date;
  lastActivityInProgress: Date;
  start: Date;
}

export async function cancelTimedOutTrips(executor: Executor, cutoffs: TimeoutCutoffs): Promise<void> {
  const lastActivity = sql`greatest(${driverLocations.updatedAt}, ${trips.acceptedAt}, ${trips.arrivedAt}, ${trips.startedAt})`;
  const hasTimedOut = or(
    and(inArray(trips.status, ['accepted', 'arrived']), lte(lastActivity, cutoffs.lastActivityBeforePickup)),
    and(eq(trips.status, 'in_progress'), lte(lastActivity, cutoffs.lastActivityInProgress)),
    lte(trips.startedAt, cutoffs.start),
  );
  const timedOutTripIds = executor
    .select({ id: trips.id })
    .from(trips)
    .leftJoin(driverLocations, eq(driverLocations.driverId, trips.driverId))
    .where(and(IS_ACTIVE_TRIP, hasTimedOut))
    .for('no key update', { of: trips, skipLocked: true });

  await executor
    .update(trips)
    .set({ ...SYSTEM_CANCELLATION, timedOut: true })
    .where(inArray(trips.id, timedOutTripIds));
}
