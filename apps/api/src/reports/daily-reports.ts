import type { Executor } from '@tipahiya/database';
import { listDates, type DateRange } from '../common/indian-date.ts';
import {
  listRatingStatistics,
  listTripStatistics,
  type RatingStatistics,
  type TripStatistics,
} from './reports.repository.ts';

export type DailyReport = TripStatistics & RatingStatistics;

const EMPTY_REPORT: Omit<DailyReport, 'date'> = {
  searchCount: 0,
  matchedCount: 0,
  medianAcceptSeconds: null,
  noDriverCount: 0,
  riderCancellationCount: 0,
  driverCancellationCount: 0,
  systemCancellationCount: 0,
  completedCount: 0,
  tipTotal: '0',
  ratingCount: 0,
  meanAppStars: null,
};

/** Returns one report for each day of `range`, oldest first. */
export async function listDailyReports(executor: Executor, range: DateRange): Promise<DailyReport[]> {
  const tripStatistics = await listTripStatistics(executor, range);
  const ratingStatistics = await listRatingStatistics(executor, range);
  return listDates(range).map((date) => ({
    date,
    ...EMPTY_REPORT,
    ...tripStatistics.find((day) => day.date === date),
    ...ratingStatistics.find((day) => day.date === date),
  }));
}
