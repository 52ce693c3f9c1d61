import { VERIFICATION_STATES } from '@tipahiya/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { GRID_CELL_EXPRESSION } from '../grid.ts';
import { areValidCoordinates, modeEnum, TIMESTAMP_OPTIONS } from './columns.ts';
import { users } from './users.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const verificationEnum = pgEnum('verification', VERIFICATION_STATES);

export const driverPhotos = pgTable('driver_photos', {
  id: uuid().primaryKey().defaultRandom(),
  jpeg: bytea().notNull(),
});

export const driverProfiles = pgTable(
  'driver_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    photoId: uuid().references(() => driverPhotos.id),
    mode: modeEnum().notNull(),
    vehicleNo: text().notNull(),
    licenceNo: text().notNull(),
    badgeNo: text().notNull(),
    verification: verificationEnum().notNull().default('pending'),
    rejectionReason: text(),
    online: boolean().notNull().default(false),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    ratingAvg: numeric({ precision: 3, scale: 2, mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`rating_sum::numeric / greatest(rating_count, 1)`),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    // People write one licence number with and without slashes.
    uniqueIndex('driver_profiles_one_verified_driver_per_licence')
      .on(sql`replace(${table.licenceNo}, '/', '')`)
      .where(sql`${table.verification} = 'verified'`),
    index().on(table.vehicleNo),
    index().on(table.photoId),
    check(
      'driver_profiles_online_only_if_verified',
      sql`NOT ${table.online} OR ${table.verification} = 'verified'`,
    ),
    check('driver_profiles_vehicle_no_format', sql`${table.vehicleNo} ~ '^[A-Z0-9]{4,11}$'`),
    check('driver_profiles_licence_no_format', sql`${table.licenceNo} ~ '^[A-Z0-9/]{5,25}$'`),
    check('driver_profiles_badge_no_format', sql`${table.badgeNo} ~ '^[A-Z0-9/]{1,25}$'`),
    check(
      'driver_profiles_rating_range',
      sql`${table.ratingSum} BETWEEN ${table.ratingCount} AND 5 * ${table.ratingCount}`,
    ),
  ],
);
export type DriverProfileRow = typeof driverProfiles.$inferSelect;

/** The latest ping of each driver. Only `cell` is indexed, so that most updates write no index entry. */
export const driverLocations = pgTable(
  'driver_locations',
  {
    driverId: uuid()
      .primaryKey()
      .references(() => driverProfiles.userId, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    cell: integer().notNull().generatedAlwaysAs(GRID_CELL_EXPRESSION),
  },
  (table) => [
    index().on(table.cell),
    check('driver_locations_coordinates_range', areValidCoordinates(table.lat, table.lng)),
  ],
);
export type DriverLocationRow = typeof driverLocations.$inferSelect;
