import { tz } from '@date-fns/tz';
import { INDIA_TIME_ZONE } from '@tipahiya/shared';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { formatISO9075 } from 'date-fns/formatISO9075';
import { parseISO } from 'date-fns/parseISO';
import { gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const IN_INDIA = { in: tz(INDIA_TIME_ZONE) };

/** Calendar days in India, as YYYY-MM-DD. Both are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the calendar day of `time` in India, as YYYY-MM-DD. */
export function formatIndianDate(time: Date): string {
  return formatISO(time, { representation: 'date', ...IN_INDIA });
}

/** Returns `time` in India, as YYYY-MM-DD HH:mm:ss. */
export function formatIndianTime(time: Date | string): string {
  return formatISO9075(time, IN_INDIA);
}

/** Returns the range of `dayCount` days whose last day is `to`. */
export function createDateRange(to: string, dayCount: number): DateRange {
  return { from: formatIndianDate(addDays(parseISO(to, IN_INDIA), 1 - dayCount)), to };
}

export function listDates({ from, to }: DateRange): string[] {
  const days = eachDayOfInterval({ start: parseISO(from, IN_INDIA), end: parseISO(to, IN_INDIA) });
  return days.map(formatIndianDate);
}

/** Compares `column` itself with the range's limits, so that an index on it is used. */
export function isInDateRange(column: PgColumn, { from, to }: DateRange): SQL {
  return sql`${gte(column, parseISO(from, IN_INDIA))} AND ${lt(column, addDays(parseISO(to, IN_INDIA), 1))}`;
}

function formatColumnInIndia<Value>(column: PgColumn, pattern: string): SQL<Value> {
  // Literals, because GROUP BY does not match an expression in SELECT that has other parameter numbers.
  return sql<Value>`to_char(${column} AT TIME ZONE '${sql.raw(INDIA_TIME_ZONE)}', '${sql.raw(pattern)}')`;
}

/** The SQL equivalent of formatIndianDate(). */
export function selectIndianDate(column: PgColumn): SQL<string> {
  return formatColumnInIndia(column, 'YYYY-MM-DD');
}

/** The SQL equivalent of formatIndianTime(). */
export function selectIndianTime(column: PgColumn): SQL<string | null> {
  return formatColumnInIndia(column, 'YYYY-MM-DD HH24:MI:SS');
}
