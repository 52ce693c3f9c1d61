import { trips, type Executor } from '@tipahiya/database';
import type { DailyEarnings } from '@tipahiya/shared';
import { and, count, eq, sql } from 'drizzle-orm';
import { isInDateRange, selectIndianDate, type DateRange } from '../common/indian-date.ts';

/** Returns no row for a day on which the driver completed no trip. */
export function listDailyEarnings(
  executor: Executor,
  driverId: string,
  range: DateRange,
): Promise<DailyEarnings[]> {
  const date = selectIndianDate(trips.completedAt);
  return executor
    .select({
      date,
      tripCount: count(),
      fareTotal: sql<string>`sum(${trips.fare})`,
      tipTotal: sql<string>`sum(${trips.tip})`,
    })
    .from(trips)
    .where(and(eq(trips.driverId, driverId), isInDateRange(trips.completedAt, range)))
    .groupBy(date);
}
