import { BUNDLED_SOURCE, gazetteerPlaces, type BoundingBox, type PlaceKind } from '@tipahiya/database';
import { convertToRadians, KM_PER_LATITUDE_DEGREE, type Coordinates } from '@tipahiya/shared';
import { between, sql, type SQL } from 'drizzle-orm';

export interface Place extends Coordinates {
  id: number;
  name: string;
  kind: PlaceKind;
  importance: number;
  searchNames: string[];
  isImported: boolean;
}

const { id, name, kind, importance, searchNames, source, lat, lng } = gazetteerPlaces;

export const PLACE_COLUMNS = {
  id,
  name,
  kind,
  importance,
  searchNames,
  lat,
  lng,
  isImported: sql<boolean>`${source} <> ${BUNDLED_SOURCE}`,
};

export function isPlaceInBox(box: BoundingBox): SQL {
  return sql`(${between(lat, box.minLat, box.maxLat)} AND ${between(lng, box.minLng, box.maxLng)})`;
}

/** Returns the distance of a place from `point` on a flat projection, which is exact enough for ordering. */
export function buildDistanceKmExpression(point: Coordinates): SQL {
  const lngScale = Math.cos(convertToRadians(point.lat));
  return sql`(${KM_PER_LATITUDE_DEGREE} * (point(${lat}, ${lng} * ${lngScale}) <-> point(${point.lat}, ${point.lng * lngScale})))`;
}
