import {
  ACTIVE_TRIP_DRIVER_ID,
  isForeignKeyViolation,
  trips,
  type Executor,
  type TripRow,
} from '@tipahiya/database';
import type { Coordinates } from '@tipahiya/shared';
import { and, eq, not, sql } from 'drizzle-orm';

export interface Ping extends Coordinates {
  driverId: string;
  receivedAt: Date;
}

export type TrackedTrip = Pick<
  TripRow,
  'id' | 'version' | 'riderId' | 'vehicleNo' | 'status' | 'pickupLat' | 'pickupLng' | 'nearbyNotified'
> & { driverId: string };

/** The rows are written in the order of their key, so that two concurrent batches cannot deadlock. */
async function upsertLocations(executor: Executor, pings: Ping[]): Promise<TrackedTrip[]> {
  const driverIds = sql`${sql.param(pings.map((ping) => ping.driverId))}::uuid[]`;
  const { rows } = await executor.execute<TrackedTrip>(sql`
    WITH stored AS (
      INSERT INTO driver_locations (driver_id, lat, lng, updated_at)
      SELECT pings.* FROM unnest(
        ${driverIds},
        ${sql.param(pings.map((ping) => ping.lat))}::float8[],
        ${sql.param(pings.map((ping) => ping.lng))}::float8[],
        ${sql.param(pings.map((ping) => ping.receivedAt.toISOString()))}::timestamptz[]
      ) AS pings (driver_id, lat, lng, received_at)
      JOIN driver_profiles ON driver_profiles.user_id = pings.driver_id
      ORDER BY pings.driver_id
      ON CONFLICT (driver_id) DO UPDATE SET lat = excluded.lat, lng = excluded.lng, updated_at = excluded.updated_at
        WHERE driver_locations.updated_at <= excluded.updated_at
    )
    SELECT id, version, rider_id AS "riderId", driver_id AS "driverId", vehicle_no AS "vehicleNo", status,
      pickup_lat AS "pickupLat", pickup_lng AS "pickupLng", nearby_notified AS "nearbyNotified"
    FROM trips
    WHERE ${ACTIVE_TRIP_DRIVER_ID} = ANY(${driverIds})`);
  return rows;
}

/**
 * Stores one ping per driver, and returns the active trips of those drivers. A ping from a user with no driver
 * profile is dropped.
 */
export async function storePings(executor: Executor, pings: Ping[]): Promise<TrackedTrip[]> {
  try {
    return await upsertLocations(executor, pings);
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    // One of the profiles was deleted during the statement. The next statement no longer sees it.
    return storePings(executor, pings);
  }
}

/** Returns true for the one caller that sets the flag. */
export async function markNearbyNotified(executor: Executor, tripId: string): Promise<boolean> {
  const { rowCount } = await executor
    .update(trips)
    .set({ nearbyNotified: true })
    .where(and(eq(trips.id, tripId), eq(trips.status, 'accepted'), not(trips.nearbyNotified)));
  return rowCount === 1;
}
