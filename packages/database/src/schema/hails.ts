import { HAIL_RESPONSES } from '@tipahiya/shared';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.ts';
import { trips } from './trips.ts';

export const hailResponseEnum = pgEnum('hail_response', HAIL_RESPONSES);

export const IS_PENDING_HAIL = sql.raw(`"hails"."response" = 'pending'`);

export const hails = pgTable(
  'hails',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    /** Has no foreign key, whose check would lock the row of every hailed driver. Users' rows are never deleted. */
    driverId: uuid().notNull(),
    pickupDistanceKm: doublePrecision().notNull(),
    sentAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    response: hailResponseEnum().notNull().default('pending'),
  },
  // No index includes `response`, so that expiring a hail writes no index entry.
  (table) => [
    index().on(table.tripId),
    index().on(table.driverId, table.expiresAt),
    index().on(table.sentAt),
  ],
);
export type HailRow = typeof hails.$inferSelect;
