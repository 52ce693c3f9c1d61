import { SECOND_MS } from '../limits.ts';
import { calculateDistanceKm } from '../rules/distance.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { GpsFix } from '../schemas/trip.ts';

/** Returns each pair of consecutive points. */
export function listSteps<Point extends Coordinates>(points: readonly Point[]): [from: Point, to: Point][] {
  const steps: [Point, Point][] = [];
  let from: Point | undefined;
  for (const to of points) {
    if (from) steps.push([from, to]);
    from = to;
  }
  return steps;
}

export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return calculateDistanceKm(from, to) * 1000;
}

export function sumStepsM(points: readonly Coordinates[]): number {
  return listSteps(points).reduce((totalM, [from, to]) => totalM + calculateDistanceM(from, to), 0);
}

export function calculateElapsedSeconds(from: GpsFix, to: GpsFix): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}
