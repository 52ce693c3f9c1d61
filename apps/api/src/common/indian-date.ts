import { tz } from '@date-fns/tz';
import { INDIA_TIME_ZONE } from '@tipahiya/shared';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar day of `time` in India, as YYYY-MM-DD. */
export function formatIndianDate(time: Date): string {
  return formatISO(time, { representation: 'date', in: tz(INDIA_TIME_ZONE) });
}
