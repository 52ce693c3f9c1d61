import { IS_ACTIVE_TRIP, trips, users, type Executor, type TripRow } from '@tipahiya/database';
import { and, eq, gt, gte, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isInDateRange, selectIndianTime, type DateRange } from '../common/indian-date.ts';
import type { CsvCell } from '../csv/csv-writer.ts';

const EXPORT_PAGE_SIZE = 1000;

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

/** Reads the trips searched for in `range` page by page. Cells are in the order of TRIP_EXPORT_COLUMNS. */
export async function* streamTripExportRows(executor: Executor, range: DateRange): AsyncGenerator<CsvCell[]> {
  let isAfterPreviousPage: SQL | undefined;
  for (;;) {
    const page = await executor
      .select({ id: trips.id, createdAt: trips.createdAt, cells: EXPORT_FIELDS })
      .from(trips)
      .where(and(isInDateRange(trips.createdAt, range), isAfterPreviousPage))
      .orderBy(trips.createdAt, trips.id)
      .limit(EXPORT_PAGE_SIZE);
    const lastRow = page.at(-1);
    if (!lastRow) return;

    for (const row of page) yield Object.values(row.cells);
    const { createdAt, id } = lastRow;
    isAfterPreviousPage = and(
      gte(trips.createdAt, createdAt),
      or(gt(trips.createdAt, createdAt), gt(trips.id, id)),
    );
  }
}
