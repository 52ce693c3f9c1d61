import {
  check,
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { GRID_CELL_EXPRESSION } from '../grid.ts';
import { areValidCoordinates } from './columns.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The `source` of the bundled places. No file name can equal it, because of the slash. */
export const BUNDLED_SOURCE = 'npm/bundled';

export const placeKindEnum = pgEnum('place_kind', [
  'city',
  'locality',
  'post_office',
  'pin_code',
  'airport',
  'railway_station',
  'metro_station',
  'bus_station',
  'bus_stop',
  'road',
  'hospital',
  'mall',
  'other',
]);
export type PlaceKind = (typeof placeKindEnum.enumValues)[number];

export const gazetteerPlaces = pgTable(
  'gazetteer_places',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** The name of the imported file, or BUNDLED_SOURCE. */
    source: text().notNull(),
    name: text().notNull(),
    kind: placeKindEnum().notNull(),
    /** 0 to 1: how likely a rider is to mean this place rather than another of the same name. */
    importance: real().notNull(),
    district: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cell: integer().notNull().generatedAlwaysAs(GRID_CELL_EXPRESSION),
    /** The name, then its aliases, each as normalised words between spaces. */
    searchNames: text().array().notNull(),
    /** The word count of the shortest search name. */
    wordCount: smallint().notNull(),
    /** Every word by which a search can find the place. */
    searchWords: tsvector().notNull(),
  },
  (table) => [
    index().using('gin', table.searchWords),
    index().on(table.cell),
    check('gazetteer_places_coordinates_range', areValidCoordinates(table.lat, table.lng)),
  ],
);

/**
 * The spelling dictionary: one row for each search word in each square degree that has it.
 * A word that outlives its places matches nothing, so rows are never deleted.
 */
export const gazetteerWords = pgTable(
  'gazetteer_words',
  {
    word: text().notNull(),
    phoneticKey: text().notNull(),
    latDegree: smallint().notNull(),
    lngDegree: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.word, table.latDegree, table.lngDegree] }),
    // text_pattern_ops lets LIKE 'prefix%' use the index in every database locale.
    index().on(table.phoneticKey.op('text_pattern_ops'), table.latDegree, table.lngDegree),
  ],
);
