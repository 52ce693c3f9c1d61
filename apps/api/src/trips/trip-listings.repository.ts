import { IS_ACTIVE_TRIP, trips, users, type Database, type Executor, type TripRow } from '@tipahiya/database';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import QueryStream from 'pg-query-stream';
import { isInDateRange, selectIndianTime, type DateRange } from '../common/indian-date.ts';

const riders = alias(users, 'riders');
const drivers = alias(users, 'drivers');

// An export leaves the server, so it holds no rider's name, phone number, address note or coordinates.
const EXPORT_FIELDS = {
  'Trip ID': trips.id,
  'Searched at (IST)': selectIndianTime(trips.createdAt),
  'Accepted at (IST)': selectIndianTime(trips.acceptedAt),
  'Completed at (IST)': selectIndianTime(trips.completedAt),
  Status: trips.status,
  'Cancelled by': trips.cancelledBy,
  Mode: trips.mode,
  'Driver ID': trips.driverId,
  'Vehicle number': trips.vehicleNo,
  Pickup: trips.pickupText,
  Drop: trips.dropText,
  'Route distance (km)': trips.routeDistanceKm,
  'Billed distance (km)': trips.actualDistanceKm,
  'Distance source': trips.distanceSource,
  'Tip rate (₹/km)': trips.tipRate,
  'Fare (₹)': trips.fare,
  'Tip (₹)': trips.tip,
};

export const TRIP_EXPORT_COLUMNS = Object.keys(EXPORT_FIELDS);

export interface ActiveTrip {
  trip: TripRow;
  riderPhone: string | null;
  driverPhone: string | null;
}

export function listActiveTrips(executor: Executor): Promise<ActiveTrip[]> {
  return executor
    .select({ trip: trips, riderPhone: riders.phone, driverPhone: drivers.phone })
    .from(trips)
    .innerJoin(riders, eq(riders.id, trips.riderId))
    .leftJoin(drivers, eq(drivers.id, trips.driverId))
    .where(IS_ACTIVE_TRIP)
    .orderBy(trips.status, trips.createdAt);
}

/** Reads the trips searched for in `range` through a cursor. Cells are in the order of TRIP_EXPORT_COLUMNS. */
export async function* streamTripExportRows(
  database: Database,
  range: DateRange,
): AsyncGenerator<(string | null)[]> {
  const query = database.executor
    .select(EXPORT_FIELDS)
    .from(trips)
    .where(isInDateRange(trips.createdAt, range))
    .orderBy(trips.createdAt)
    .toSQL();
  const client = await database.acquireClient();
  try {
    yield* client.query(new QueryStream(query.sql, query.params, { rowMode: 'array', batchSize: 1000 }));
  } finally {
    // Destroys the connection, whose cursor is still open when the consumer has stopped early.
    client.release(true);
  }
}
