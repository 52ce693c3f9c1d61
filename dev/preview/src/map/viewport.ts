import type { Coordinates } from '@tipahiya/shared';
import {
  calculateWorldSize,
  type MapCamera,
  type MapSize,
  type Point,
  projectCoordinates,
  unprojectPoint,
} from '@/components/map/map-geometry';

const MIN_ZOOM = 4;
const MAX_ZOOM = 19;

export interface Viewport extends MapSize {
  camera: MapCamera;
  /** The pixel that shows `camera.center`. */
  focalPixel: Point;
}

export function convertToPixel(coordinates: Coordinates, { camera, focalPixel }: Viewport): Point {
  const worldSize = calculateWorldSize(camera.zoom);
  const center = projectCoordinates(camera.center);
  const { x, y } = projectCoordinates(coordinates);
  return { x: focalPixel.x + (x - center.x) * worldSize, y: focalPixel.y + (y - center.y) * worldSize };
}

/** Moves `coordinates` as far as the distance from `fromPixel` to `toPixel` at `zoom`. */
export function offsetCoordinates(
  coordinates: Coordinates,
  fromPixel: Point,
  toPixel: Point,
  zoom: number,
): Coordinates {
  const worldSize = calculateWorldSize(zoom);
  const { x, y } = projectCoordinates(coordinates);
  return unprojectPoint({
    x: x + (toPixel.x - fromPixel.x) / worldSize,
    y: y + (toPixel.y - fromPixel.y) / worldSize,
  });
}

export function convertToCoordinates(pixel: Point, { camera, focalPixel }: Viewport): Coordinates {
  return offsetCoordinates(camera.center, focalPixel, pixel, camera.zoom);
}

/** Returns the camera that zooms by `zoomDelta` and shows at `toPixel` what is now at `fromPixel`. */
export function transformCamera(
  viewport: Viewport,
  fromPixel: Point,
  toPixel: Point,
  zoomDelta: number,
): MapCamera {
  const zoom = Math.min(Math.max(viewport.camera.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
  const anchor = convertToCoordinates(fromPixel, viewport);
  return { center: offsetCoordinates(anchor, toPixel, viewport.focalPixel, zoom), zoom };
}
