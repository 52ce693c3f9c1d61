import { sql } from 'drizzle-orm';
import { check, index, numeric, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.ts';
import { users } from './users.ts';

export const MAX_SETTLEMENT_RUPEES = 1_000_000;
export const MAX_SETTLEMENT_REFERENCE_LENGTH = 60;

/** A payment of collected tips from a driver to the platform. A negative amount corrects an earlier one. */
export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    amount: numeric({ precision: 9, scale: 2 }).notNull(),
    reference: text().notNull().unique(),
    settledAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.driverId, table.settledAt),
    check(
      'settlements_amount_range',
      sql`abs(${table.amount}) BETWEEN 0.01 AND ${MAX_SETTLEMENT_RUPEES}`.inlineParams(),
    ),
    check(
      'settlements_reference_length',
      sql`char_length(${table.reference}) BETWEEN 1 AND ${MAX_SETTLEMENT_REFERENCE_LENGTH}`.inlineParams(),
    ),
  ],
);
export type SettlementRow = typeof settlements.$inferSelect;

/** Running totals that triggers on `trips` and `settlements` maintain, so that no balance needs a scan of history. */
export const driverBalances = pgTable('driver_balances', {
  driverId: uuid()
    .primaryKey()
    .references(() => users.id),
  tipTotal: numeric({ precision: 14, scale: 2 }).notNull().default('0'),
  settlementTotal: numeric({ precision: 14, scale: 2 }).notNull().default('0'),
  balance: numeric({ precision: 14, scale: 2 })
    .notNull()
    .generatedAlwaysAs(sql`tip_total - settlement_total`),
});
