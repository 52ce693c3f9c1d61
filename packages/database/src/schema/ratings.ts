import { sql } from 'drizzle-orm';
import { check, index, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.ts';
import { trips } from './trips.ts';
import { users } from './users.ts';

export const ratings = pgTable(
  'ratings',
  {
    tripId: uuid()
      .primaryKey()
      .references(() => trips.id),
    riderId: uuid()
      .notNull()
      .references(() => users.id),
    driverStars: smallint().notNull(),
    appStars: smallint().notNull(),
    comment: text().notNull().default(''),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index().on(table.riderId),
    index().on(table.createdAt),
    check(
      'ratings_stars_range',
      sql`${table.driverStars} BETWEEN 1 AND 5 AND ${table.appStars} BETWEEN 1 AND 5`,
    ),
    check('ratings_comment_length', sql`char_length(${table.comment}) <= 300`),
  ],
);
export type RatingRow = typeof ratings.$inferSelect;
