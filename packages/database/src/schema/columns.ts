import { MODES } from '@tipahiya/shared';
import { sql, type SQL } from 'drizzle-orm';
import { pgEnum, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const modeEnum = pgEnum('mode', MODES);

/** Millisecond precision, so that a stored timestamp equals the Date that is read from it. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export function areValidCoordinates(lat: AnyPgColumn, lng: AnyPgColumn): SQL {
  return sql`${lat} BETWEEN -90 AND 90 AND ${lng} BETWEEN -180 AND 180`;
}
