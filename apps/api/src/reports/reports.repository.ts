import { ratings, trips, type Executor, type RatingRow } from '@tipahiya/database';
import { and, count, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { isInDateRange, selectIndianDate, type DateRange } from '../common/indian-date.ts';

export interface TripStatistics {
  date: string;
  searchCount: number;
  matchedCount: number;
  medianAcceptSeconds: number | null;
  noDriverCount: number;
  riderCancellationCount: number;
  driverCancellationCount: number;
  systemCancellationCount: number;
  completedCount: number;
  tipTotal: string;
}

export interface RatingStatistics {
  date: string;
  ratingCount: number;
  meanAppStars: string | null;
}

export type RatingComment = RatingRow & { vehicleNo: string | null };

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) FILTER (WHERE ${condition})`.mapWith(Number);
}

/** A trip counts on the day of its search. */
export function listTripStatistics(executor: Executor, range: DateRange): Promise<TripStatistics[]> {
  const date = selectIndianDate(trips.createdAt);
  const acceptSeconds = sql`date_part('epoch', ${trips.acceptedAt} - ${trips.createdAt})`;
  return executor
    .select({
      date,
      searchCount: count(),
      matchedCount: count(trips.acceptedAt),
      medianAcceptSeconds: sql<number | null>`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${acceptSeconds})`,
      noDriverCount: countWhere(eq(trips.status, 'no_driver')),
      riderCancellationCount: countWhere(eq(trips.cancelledBy, 'rider')),
      driverCancellationCount: countWhere(eq(trips.cancelledBy, 'driver')),
      systemCancellationCount: countWhere(eq(trips.cancelledBy, 'system')),
      completedCount: count(trips.completedAt),
      tipTotal: sql<string>`coalesce(sum(${trips.tip}), 0)`,
    })
    .from(trips)
    .where(isInDateRange(trips.createdAt, range))
    .groupBy(date);
}

export function listRatingStatistics(executor: Executor, range: DateRange): Promise<RatingStatistics[]> {
  const date = selectIndianDate(ratings.createdAt);
  return executor
    .select({ date, ratingCount: count(), meanAppStars: sql<string>`round(avg(${ratings.appStars}), 2)` })
    .from(ratings)
    .where(isInDateRange(ratings.createdAt, range))
    .groupBy(date);
}

export function listLatestComments(
  executor: Executor,
  range: DateRange,
  maxCount: number,
): Promise<RatingComment[]> {
  return executor
    .select({ ...getTableColumns(ratings), vehicleNo: trips.vehicleNo })
    .from(ratings)
    .innerJoin(trips, eq(trips.id, ratings.tripId))
    .where(and(isInDateRange(ratings.createdAt, range), ne(ratings.comment, '')))
    .orderBy(desc(ratings.createdAt))
    .limit(maxCount);
}
