import { ApiError, modeSchema, MODES, parseAmount, type Mode } from '@tipahiya/shared';
import { Argument, InvalidArgumentError } from 'commander';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { Decimal } from 'decimal.js';
import { createDateRange, formatIndianDate, type DateRange } from '../common/indian-date.ts';
import { parseDriverKey } from '../drivers/driver-key.ts';

// No format has a day and a month in digits before the year, because 01/02/2027 can be read in two ways.
const DATE_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy'];
const MIN_YEAR = 1970;

/** Makes commander report a refusal by `parseInput` as a usage error. */
export function createArgumentParser<Value>(parseInput: (input: string) => Value): (input: string) => Value {
  return (input) => {
    try {
      return parseInput(input);
    } catch (error) {
      throw error instanceof ApiError ? new InvalidArgumentError(`${error.message}.`) : error;
    }
  };
}

export const parseDriverArgument = createArgumentParser(parseDriverKey);

export function createDriverArgument(): Argument {
  return new Argument('<driver>', 'phone or vehicle number, in quotes if it has spaces').argParser(
    parseDriverArgument,
  );
}

function parseMode(input: string): Mode {
  const mode = modeSchema.safeParse(input.trim().toLowerCase().replace(/[ -]/, '_'));
  if (!mode.success) throw new InvalidArgumentError(`Expected one of ${MODES.join(', ')}.`);
  return mode.data;
}

export function createModeArgument(): Argument {
  return new Argument('<mode>', MODES.join(', ')).argParser(parseMode);
}

export function createDecimalParser(min: number, max: number): (input: string) => string {
  return (input) => {
    const amount = parseAmount(input);
    if (amount.success && Decimal.clamp(amount.value, min, max).equals(amount.value)) return amount.value;
    throw new InvalidArgumentError(
      `Expected a number from ${min} to ${max}, with at most two digits after a point.`,
    );
  };
}

/** Returns the date as YYYY-MM-DD. */
export function parseDateArgument(input: string): string {
  const text = input.trim().replace(/[\s,./-]+/g, ' ');
  const date = DATE_FORMATS.map((format) => parse(text, format, 0)).find(isValid);
  if (date && date.getFullYear() >= MIN_YEAR) return formatISO(date, { representation: 'date' });
  throw new InvalidArgumentError('Expected a date such as 2027-01-31 or "31 Jan 2027".');
}

/** `to` defaults to today in India. Without `from`, the range has `defaultDayCount` days, or else no lower limit. */
export function resolveDateRange(options: Partial<DateRange>, defaultDayCount?: number): DateRange {
  const to = options.to ?? formatIndianDate(new Date());
  const from =
    options.from ?? (defaultDayCount ? createDateRange(to, defaultDayCount).from : `${MIN_YEAR}-01-01`);
  if (from > to) throw new ApiError('INVALID_INPUT', `--from ${from} is after --to ${to}`);
  return { from, to };
}
