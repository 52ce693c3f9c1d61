import {
  calculateDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  TRIP_PING_INTERVAL_MS,
  type Coordinates,
  type GpsFix,
} from '@tipahiya/shared';

const START_OFFSET_DEGREES = 0.72 / KM_PER_LATITUDE_DEGREE;
// Four bends of this amplitude make the road about 1.3 times the straight line, as city roads are.
const BEND_COUNT = 4;
const BEND_AMPLITUDE = 0.095;
// With one fix per ping interval, about 28 km/h on the road.
const STRAIGHT_KM_PER_FIX = 0.03;

/** Returns a point about 1 km north-west of `pickup`. */
export function getStartLocation(pickup: Coordinates): Coordinates {
  return { lat: pickup.lat + START_OFFSET_DEGREES, lng: pickup.lng - START_OFFSET_DEGREES };
}

/** Returns the point at `progress`, from 0 to 1, on a winding road from `from` to `to`. */
export function getRoadLocation(from: Coordinates, to: Coordinates, progress: number): Coordinates {
  const sidewaysOffset = BEND_AMPLITUDE * Math.sin(BEND_COUNT * Math.PI * progress);
  const latDelta = to.lat - from.lat;
  const lngDelta = to.lng - from.lng;
  return {
    lat: from.lat + latDelta * progress + lngDelta * sidewaysOffset,
    lng: from.lng + lngDelta * progress - latDelta * sidewaysOffset,
  };
}

/** The timestamps are those of a real drive. At the simulator's own speed, the fixes would be discarded as outliers. */
export function createRoadTrack(from: Coordinates, to: Coordinates): GpsFix[] {
  const stepCount = Math.ceil(calculateDistanceKm(from, to) / STRAIGHT_KM_PER_FIX);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...getRoadLocation(from, to, index / stepCount),
    timestampMs: index * TRIP_PING_INTERVAL_MS,
    accuracyM: 5,
  }));
}
