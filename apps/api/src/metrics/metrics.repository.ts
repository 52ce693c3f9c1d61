import {
  driverLocations,
  driverProfiles,
  getOnlyRow,
  IS_ACTIVE_TRIP,
  smsDailyCounts,
  trips,
  type Executor,
} from '@tipahiya/database';
import { MAX_LOCATION_AGE_MS, type TripStatus } from '@tipahiya/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, count, eq, gte } from 'drizzle-orm';

export function countActiveTripsByStatus(
  executor: Executor,
): Promise<{ status: TripStatus; tripCount: number }[]> {
  return executor
    .select({ status: trips.status, tripCount: count() })
    .from(trips)
    .where(IS_ACTIVE_TRIP)
    .groupBy(trips.status);
}

/** Leaves out a driver whose location is too old for a hail. */
export async function countOnlineDrivers(executor: Executor, now: Date): Promise<number> {
  const rows = await executor
    .select({ driverCount: count() })
    .from(driverLocations)
    .innerJoin(driverProfiles, eq(driverProfiles.userId, driverLocations.driverId))
    .where(
      and(
        eq(driverProfiles.online, true),
        gte(driverLocations.updatedAt, subMilliseconds(now, MAX_LOCATION_AGE_MS)),
      ),
    );
  return getOnlyRow(rows).driverCount;
}

export function countPendingDrivers(executor: Executor): Promise<number> {
  return executor.$count(driverProfiles, eq(driverProfiles.verification, 'pending'));
}

export function listSmsCounts(
  executor: Executor,
  day: string,
): Promise<(typeof smsDailyCounts.$inferSelect)[]> {
  return executor.select().from(smsDailyCounts).where(eq(smsDailyCounts.day, day));
}
