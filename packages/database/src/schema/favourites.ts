import { sql } from 'drizzle-orm';
import { check, doublePrecision, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { areValidCoordinates, TIMESTAMP_OPTIONS } from './columns.ts';
import { routeColumns } from './trips.ts';
import { users } from './users.ts';

const favouriteColumns = {
  id: uuid().primaryKey().defaultRandom(),
  riderId: uuid()
    .notNull()
    .references(() => users.id),
  label: text().notNull(),
  /** The label in lower case. The server computes it, because SQL's lower() depends on the database's locale. */
  labelKey: text().notNull(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
};

export const favouriteAddresses = pgTable(
  'favourite_addresses',
  {
    ...favouriteColumns,
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    text: text().notNull(),
    note: text(),
  },
  (table) => [
    uniqueIndex('favourite_addresses_unique_label').on(table.riderId, table.labelKey),
    check('favourite_addresses_label_length', sql`char_length(${table.label}) BETWEEN 1 AND 40`),
    check('favourite_addresses_coordinates_range', areValidCoordinates(table.lat, table.lng)),
  ],
);
export type FavouriteAddressRow = typeof favouriteAddresses.$inferSelect;

export const favouriteRoutes = pgTable(
  'favourite_routes',
  { ...favouriteColumns, ...routeColumns },
  (table) => [
    uniqueIndex('favourite_routes_unique_label').on(table.riderId, table.labelKey),
    check('favourite_routes_label_length', sql`char_length(${table.label}) BETWEEN 1 AND 40`),
    check('favourite_routes_pickup_range', areValidCoordinates(table.pickupLat, table.pickupLng)),
    check('favourite_routes_drop_range', areValidCoordinates(table.dropLat, table.dropLng)),
  ],
);
export type FavouriteRouteRow = typeof favouriteRoutes.$inferSelect;
