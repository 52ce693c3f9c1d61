import type { Database } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { createDateRange, formatIndianTime, type DateRange } from '../../common/indian-date.ts';
import { listDailyReports, type DailyReport } from '../../reports/daily-reports.ts';
import { listLatestComments, type RatingComment } from '../../reports/reports.repository.ts';
import { parseDateArgument, resolveDateRange } from '../arguments.ts';
import { formatRupees, printTable, type Columns } from '../output.ts';
import { createAction } from '../run-with-database.ts';

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 92;
const DEFAULT_COMMENT_COUNT = 50;

interface ReportOptions extends Partial<DateRange> {
  comments: number;
}

const REPORT_COLUMNS: Columns<DailyReport> = {
  Day: (day) => day.date,
  Searches: (day) => day.searchCount,
  Matched: (day) =>
    day.searchCount > 0 ? `${Math.round((100 * day.matchedCount) / day.searchCount)}%` : null,
  'Median time\nto accept': (day) =>
    day.medianAcceptSeconds === null ? null : `${day.medianAcceptSeconds.toFixed(1)} s`,
  'No\ndriver': (day) => day.noDriverCount,
  'Cancelled\nby rider': (day) => day.riderCancellationCount,
  'Cancelled\nby driver': (day) => day.driverCancellationCount,
  'Cancelled\nby system': (day) => day.systemCancellationCount,
  Completed: (day) => day.completedCount,
  Tips: (day) => formatRupees(day.tipTotal),
  'App\nrating': (day) => day.meanAppStars,
  Ratings: (day) => day.ratingCount,
};

const COMMENT_COLUMNS: Columns<RatingComment> = {
  'Rated (IST)': (rating) => formatIndianTime(rating.createdAt),
  Vehicle: (rating) => rating.vehicleNo,
  'Driver stars': (rating) => rating.driverStars,
  'App stars': (rating) => rating.appStars,
  Comment: (rating) => rating.comment,
};

function parseCommentCount(input: string): number {
  if (!/^[1-9]\d{0,4}$/.test(input))
    throw new InvalidArgumentError('Expected a whole number from 1 to 99999.');
  return Number(input);
}

async function printReport({ executor }: Database, options: ReportOptions): Promise<void> {
  const range = resolveDateRange(options, DEFAULT_DAY_COUNT);
  if (range.from < createDateRange(range.to, MAX_DAY_COUNT).from) {
    throw new ApiError(
      'INVALID_INPUT',
      `${range.from} to ${range.to} is more than ${MAX_DAY_COUNT} days; use export-trips for a longer period`,
    );
  }
  printTable(await listDailyReports(executor, range), REPORT_COLUMNS);
  console.log();

  const comments = await listLatestComments(executor, range, options.comments + 1);
  printTable(comments.slice(0, options.comments), COMMENT_COLUMNS, 'No rider wrote a comment on these days.');
  if (comments.length > options.comments)
    console.log('Older comments are not shown; raise --comments to see them.');
}

export function registerReportCommands(program: Command): void {
  program
    .command('show-report')
    .description("show each day's searches, cancellations, tips and ratings, and riders' comments")
    .option(
      '--from <date>',
      `first day, in Indian time (default: a range of ${DEFAULT_DAY_COUNT} days)`,
      parseDateArgument,
    )
    .option('--to <date>', 'last day (default: today)', parseDateArgument)
    .option(
      '--comments <count>',
      'number of the latest comments to show',
      parseCommentCount,
      DEFAULT_COMMENT_COUNT,
    )
    .action(createAction(printReport));
}
