import { SECOND_MS } from '../limits.ts';
import { calculateDistanceKm } from '../rules/distance.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { GpsFix } from '../schemas/trip.ts';

/** Returns each pair of consecutive points. */
export function listSteps<Point extends Coordinates>(points: readonly Point[]): [from: Point, to: Point][] {
  return points.flatMap((from, index): [Point, Point][] => {
    const to = points[index + 1];
    return to ? [[from, to]] : [];
  });
}

export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return calculateDistanceKm(from, to) * 1000;
}

export function calculateElapsedSeconds(from: GpsFix, to: GpsFix): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}
