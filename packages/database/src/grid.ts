import { convertToRadians, KM_PER_LATITUDE_DEGREE, type Coordinates } from '@tipahiya/shared';
import { sql } from 'drizzle-orm';

// A cell is 0.02 degrees on each side, about 2.2 km. Changing either constant needs a migration.
const CELLS_PER_DEGREE = 50;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
// Bounds the cell count near the poles, where a degree of longitude has almost no length.
const MAX_LONGITUDE_SCALE = 10;

/** The expression of a generated column that holds the grid cell of the row's `lat` and `lng`. */
export const GRID_CELL_EXPRESSION = sql.raw(
  `floor(lat * ${CELLS_PER_DEGREE})::integer * ${CELLS_PER_ROW} + floor(lng * ${CELLS_PER_DEGREE})::integer`,
);

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Returns the box that encloses the circle of `radiusKm` around `centre`. */
export function calculateBoundingBox(centre: Coordinates, radiusKm: number): BoundingBox {
  const latitudeRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeRadius =
    latitudeRadius * Math.min(1 / Math.cos(convertToRadians(centre.lat)), MAX_LONGITUDE_SCALE);
  return {
    minLat: centre.lat - latitudeRadius,
    maxLat: centre.lat + latitudeRadius,
    minLng: centre.lng - longitudeRadius,
    maxLng: centre.lng + longitudeRadius,
  };
}

function listCellIndexes(minDegrees: number, maxDegrees: number): number[] {
  const firstIndex = Math.floor(minDegrees * CELLS_PER_DEGREE);
  const lastIndex = Math.floor(maxDegrees * CELLS_PER_DEGREE);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the grid cells that intersect `box`. */
export function listGridCells(box: BoundingBox): number[] {
  const rowIndexes = listCellIndexes(box.minLat, box.maxLat);
  const columnIndexes = listCellIndexes(box.minLng, box.maxLng);
  return rowIndexes.flatMap((rowIndex) =>
    columnIndexes.map((columnIndex) => rowIndex * CELLS_PER_ROW + columnIndex),
  );
}
