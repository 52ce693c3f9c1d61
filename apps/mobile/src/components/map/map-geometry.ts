import { convertToRadians, type Coordinates } from '@tipahiya/shared';
import type { MapPadding } from './map-view-props';

export interface Point {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapCamera {
  /** The point at the centre of the padded area, as Google Maps defines its camera target. */
  center: Coordinates;
  zoom: number;
}

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
export const STREET_ZOOM = 16;
const WORLD_SIZE_AT_ZOOM_0 = 256;
// Room around the outermost points: for the buttons that float at the sides, and for a vehicle marker.
const HORIZONTAL_FIT_MARGIN = 80;
const VERTICAL_FIT_MARGIN = 32;
const MIN_FIT_LENGTH = 40;

function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the width of the whole world in dp. */
export function calculateWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Web Mercator projection onto the unit square, with y growing southwards. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: 0.5 + lng / 360, y: 0.5 - Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lng: (x - 0.5) * 360 };
}

/** Returns the direction of travel in degrees clockwise from north, from 0 to 360. */
export function calculateHeadingDegrees(from: Coordinates, to: Coordinates): number {
  const start = projectCoordinates(from);
  const end = projectCoordinates(to);
  return (convertToDegrees(Math.atan2(end.x - start.x, start.y - end.y)) + 360) % 360;
}

function fitAxis(values: number[], viewportLength: number, margin: number): { center: number; zoom: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const availableLength = Math.max(viewportLength - 2 * margin, MIN_FIT_LENGTH);
  return { center: (min + max) / 2, zoom: Math.log2(availableLength / ((max - min) * WORLD_SIZE_AT_ZOOM_0)) };
}

/** Returns the closest camera, up to `STREET_ZOOM`, that shows all `points`; null when there are none. */
export function fitCamera(
  points: readonly Coordinates[],
  size: MapSize,
  padding = NO_PADDING,
): MapCamera | null {
  if (points.length === 0) return null;
  const projectedPoints = points.map(projectCoordinates);
  const horizontalFit = fitAxis(
    projectedPoints.map(({ x }) => x),
    size.width,
    HORIZONTAL_FIT_MARGIN,
  );
  const verticalFit = fitAxis(
    projectedPoints.map(({ y }) => y),
    size.height - padding.top - padding.bottom,
    VERTICAL_FIT_MARGIN,
  );
  return {
    center: unprojectPoint({ x: horizontalFit.center, y: verticalFit.center }),
    zoom: Math.min(horizontalFit.zoom, verticalFit.zoom, STREET_ZOOM),
  };
}

export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return {
    lat: from.lat * (1 - fraction) + to.lat * fraction,
    lng: from.lng * (1 - fraction) + to.lng * fraction,
  };
}
