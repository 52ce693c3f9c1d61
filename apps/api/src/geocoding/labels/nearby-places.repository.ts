import {
  calculateBoundingBox,
  gazetteerPlaces,
  listGridCells,
  type Executor,
  type PlaceKind,
} from '@tipahiya/database';
import type { Coordinates } from '@tipahiya/shared';
import { and, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { buildDistanceKmExpression } from '../place.ts';

const MAX_LANDMARK_COUNT = 40;

export interface NearbyPlace extends Coordinates {
  name: string;
  kind: PlaceKind;
  importance: number;
  district: string | null;
}

const { name, kind, importance, district, lat, lng, cell } = gazetteerPlaces;
const NEARBY_PLACE_COLUMNS = { name, kind, importance, district, lat, lng };

function isInCellsAround(points: Coordinates[], radiusKm: number): SQL {
  const cells = new Set(points.flatMap((point) => listGridCells(calculateBoundingBox(point, radiusKm))));
  return sql`${cell} = ANY(${sql.param([...cells])})`;
}

/** Returns the localities and post offices in the grid cells within `radiusKm` of any of `points`. */
export function listNearbyAreas(
  executor: Executor,
  points: Coordinates[],
  radiusKm: number,
): Promise<NearbyPlace[]> {
  return executor
    .select(NEARBY_PLACE_COLUMNS)
    .from(gazetteerPlaces)
    .where(and(isInCellsAround(points, radiusKm), inArray(kind, ['locality', 'post_office'])));
}

/** Returns the named places nearest to `point`, from the grid cells within `radiusKm` of it. */
export function listNearestPlaces(
  executor: Executor,
  point: Coordinates,
  radiusKm: number,
): Promise<NearbyPlace[]> {
  return executor
    .select(NEARBY_PLACE_COLUMNS)
    .from(gazetteerPlaces)
    .where(and(isInCellsAround([point], radiusKm), ne(kind, 'pin_code')))
    .orderBy(buildDistanceKmExpression(point))
    .limit(MAX_LANDMARK_COUNT);
}
