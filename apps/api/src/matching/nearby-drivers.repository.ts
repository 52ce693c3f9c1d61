import {
  ACTIVE_TRIP_DRIVER_ID,
  calculateBoundingBox,
  defineStatement,
  driverLocations,
  driverProfiles,
  listGridCells,
  trips,
  type Executor,
} from '@tipahiya/database';
import { calculateDistanceKm, type Coordinates, type Mode } from '@tipahiya/shared';
import { and, between, eq, gt, isNull, sql } from 'drizzle-orm';

export interface NearbyDriver {
  driverId: string;
  distanceKm: number;
}

interface NearbyDriversQuery {
  pickup: Coordinates;
  radiusKm: number;
  mode: Mode;
  /** A driver whose latest ping is not after this time is left out. */
  locatedAfter: Date;
}

const getDriversInBoxStatement = defineStatement((executor) => {
  const activeTripId = executor
    .select({ id: trips.id })
    .from(trips)
    .where(eq(ACTIVE_TRIP_DRIVER_ID, driverLocations.driverId));
  return executor
    .select({ driverId: driverLocations.driverId, lat: driverLocations.lat, lng: driverLocations.lng })
    .from(driverLocations)
    .innerJoin(driverProfiles, eq(driverProfiles.userId, driverLocations.driverId))
    .where(
      and(
        sql`${driverLocations.cell} = ANY(${sql.placeholder('cells')})`,
        between(driverLocations.lat, sql.placeholder('minLat'), sql.placeholder('maxLat')),
        between(driverLocations.lng, sql.placeholder('minLng'), sql.placeholder('maxLng')),
        gt(driverLocations.updatedAt, sql.placeholder('locatedAfter')),
        eq(driverProfiles.mode, sql.placeholder('mode')),
        // A check constraint guarantees that an online driver is verified.
        sql`${driverProfiles.online}`,
        // One index lookup per driver. NOT EXISTS is planned as a join, which may read every active trip per driver.
        isNull(activeTripId),
      ),
    )
    .prepare('list_drivers_in_box');
});

/** Returns the online drivers with no trip within `radiusKm` of `pickup`, nearest first. */
export async function listNearbyDrivers(
  executor: Executor,
  query: NearbyDriversQuery,
): Promise<NearbyDriver[]> {
  const { pickup, radiusKm, mode, locatedAfter } = query;
  const box = calculateBoundingBox(pickup, radiusKm);
  const rows = await getDriversInBoxStatement(executor).execute({
    ...box,
    cells: listGridCells(box),
    mode,
    locatedAfter,
  });
  return rows
    .map((row) => ({ driverId: row.driverId, distanceKm: calculateDistanceKm(row, pickup) }))
    .filter((driver) => driver.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
