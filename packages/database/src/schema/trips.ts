import {
  ACTIVE_TRIP_STATUSES,
  DISTANCE_SOURCES,
  TRIP_ACTORS,
  TRIP_STATUSES,
  type TripMessage,
} from '@tipahiya/shared';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { areValidCoordinates, modeEnum, TIMESTAMP_OPTIONS } from './columns.ts';
import { users } from './users.ts';

export const tripStatusEnum = pgEnum('trip_status', TRIP_STATUSES);
export const tripActorEnum = pgEnum('trip_actor', TRIP_ACTORS);
export const distanceSourceEnum = pgEnum('distance_source', DISTANCE_SOURCES);

// Predicates of the partial indexes. They hold literals because a generic plan cannot match a parameter to one.
export const IS_ACTIVE_TRIP = sql.raw(`"trips"."status" IN ('${ACTIVE_TRIP_STATUSES.join("', '")}')`);
export const IS_SEARCHING_TRIP = sql.raw(`"trips"."status" = 'searching'`);

// Null once the trip has ended. Look up a user's active trip by these and not by IS_ACTIVE_TRIP: with statistics from a
// quiet hour, the planner expects no active trips and reads all of them.
export const ACTIVE_TRIP_RIDER_ID = sql`(CASE WHEN ${IS_ACTIVE_TRIP} THEN "trips"."rider_id" END)`;
export const ACTIVE_TRIP_DRIVER_ID = sql`(CASE WHEN ${IS_ACTIVE_TRIP} THEN "trips"."driver_id" END)`;

export const routeColumns = {
  pickupLat: doublePrecision().notNull(),
  pickupLng: doublePrecision().notNull(),
  pickupText: text().notNull(),
  pickupNote: text(),
  dropLat: doublePrecision().notNull(),
  dropLng: doublePrecision().notNull(),
  dropText: text().notNull(),
  dropNote: text(),
};

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(1),
    riderId: uuid()
      .notNull()
      .references(() => users.id),
    driverId: uuid().references(() => users.id),
    vehicleNo: text(),
    badgeNo: text(),
    mode: modeEnum().notNull(),
    ...routeColumns,

    routeDistanceKm: numeric({ precision: 7, scale: 2, mode: 'number' }).notNull(),
    actualDistanceKm: numeric({ precision: 7, scale: 2, mode: 'number' }),
    distanceSource: distanceSourceEnum(),
    tipRate: numeric({ precision: 5, scale: 2 }).notNull(),
    fare: numeric({ precision: 7, scale: 2 }),
    tip: numeric({ precision: 8, scale: 0 }),

    status: tripStatusEnum().notNull().default('searching'),
    cancelledBy: tripActorEnum(),
    /** True when the system cancelled the trip for lack of pings or for its duration. */
    timedOut: boolean().notNull().default(false),
    hailedDriverCount: integer().notNull().default(0),
    searchRadiusWidened: boolean().notNull().default(false),
    nextSearchRoundAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    nearbyNotified: boolean().notNull().default(false),
    messages: jsonb().$type<TripMessage[]>().notNull().default([]),

    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    searchExpiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    acceptedAt: timestamp(TIMESTAMP_OPTIONS),
    arrivedAt: timestamp(TIMESTAMP_OPTIONS),
    startedAt: timestamp(TIMESTAMP_OPTIONS),
    completedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    uniqueIndex('trips_one_active_per_rider').on(ACTIVE_TRIP_RIDER_ID).where(isNotNull(ACTIVE_TRIP_RIDER_ID)),
    uniqueIndex('trips_one_active_per_driver')
      .on(ACTIVE_TRIP_DRIVER_ID)
      .where(isNotNull(ACTIVE_TRIP_DRIVER_ID)),
    index('trips_active_index').on(table.status, table.nextSearchRoundAt).where(IS_ACTIVE_TRIP),
    index('trips_rider_history_index').on(table.riderId, table.completedAt, table.id),
    index('trips_driver_history_index').on(table.driverId, table.completedAt, table.id),
    index().on(table.createdAt),
    check('trips_pickup_range', areValidCoordinates(table.pickupLat, table.pickupLng)),
    check('trips_drop_range', areValidCoordinates(table.dropLat, table.dropLng)),
    check('trips_route_distance_range', sql`${table.routeDistanceKm} BETWEEN 0.05 AND 200`),
    check('trips_actual_distance_range', sql`${table.actualDistanceKm} BETWEEN 0 AND 99999`),
    check('trips_tip_rate_range', sql`${table.tipRate} BETWEEN 0 AND 100`),
    check('trips_fare_range', sql`${table.fare} BETWEEN 10 AND 10000`),
    check('trips_tip_formula', sql`${table.tip} = round(${table.actualDistanceKm} * ${table.tipRate})`),
    check(
      'trips_driver_matches_status',
      sql`${table.status} = 'cancelled' OR (${table.driverId} IS NULL) = (${table.status} IN ('searching', 'no_driver'))`,
    ),
    check(
      'trips_cancelled_by_matches_status',
      sql`(${table.status} = 'cancelled') = (${table.cancelledBy} IS NOT NULL)`,
    ),
    check(
      'trips_amounts_match_status',
      sql`num_nonnulls(${table.fare}, ${table.tip}, ${table.actualDistanceKm}, ${table.distanceSource}, ${table.completedAt})
        = CASE WHEN ${table.status} = 'completed' THEN 5 ELSE 0 END`,
    ),
  ],
);
export type TripRow = typeof trips.$inferSelect;
export type RouteColumns = Pick<TripRow, keyof typeof routeColumns>;
