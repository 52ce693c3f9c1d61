import { sql } from 'drizzle-orm';
import { check, numeric, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { modeEnum, TIMESTAMP_OPTIONS } from './columns.ts';

export const tipRates = pgTable(
  'tip_rates',
  {
    mode: modeEnum().primaryKey(),
    ratePerKm: numeric({ precision: 5, scale: 2 }).notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [check('tip_rates_rate_range', sql`${table.ratePerKm} BETWEEN 0 AND 100`)],
);
export type TipRateRow = typeof tipRates.$inferSelect;

export const meterTariffs = pgTable(
  'meter_tariffs',
  {
    mode: modeEnum().primaryKey(),
    minimumFare: numeric({ precision: 7, scale: 2 }).notNull(),
    minimumFareDistanceKm: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    ratePerKm: numeric({ precision: 5, scale: 2 }).notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    check('meter_tariffs_minimum_fare_range', sql`${table.minimumFare} BETWEEN 10 AND 10000`),
    check('meter_tariffs_distance_range', sql`${table.minimumFareDistanceKm} BETWEEN 0 AND 50`),
    check('meter_tariffs_rate_range', sql`${table.ratePerKm} BETWEEN 1 AND 500`),
  ],
);
export type MeterTariffRow = typeof meterTariffs.$inferSelect;
