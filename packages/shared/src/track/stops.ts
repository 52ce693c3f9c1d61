import type { Coordinates } from '../schemas/common.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { calculateDistanceM, calculateElapsedSeconds } from './steps.ts';

/** Three nominal fix intervals, less timer jitter. */
const MIN_STOP_DURATION_SECONDS = 14;
const MIN_STOP_RADIUS_M = 15;
const MAX_STOP_RADIUS_M = 40;
const STOP_RADIUS_PER_ACCURACY = 1.5;
// Drift may leave the stop radius by this factor, for this many fixes, without ending the stop.
const MAX_DRIFT_RADIUS_FACTOR = 3;
const MAX_DRIFT_FIX_COUNT = 12;

interface Stop {
  centroid: Coordinates;
  endIndex: number;
}

function calculateStopRadiusM({ accuracyM = 0 }: GpsFix): number {
  return Math.min(Math.max(accuracyM * STOP_RADIUS_PER_ACCURACY, MIN_STOP_RADIUS_M), MAX_STOP_RADIUS_M);
}

/** `pointCount` includes `point`. */
function addToCentroid(centroid: Coordinates, point: Coordinates, pointCount: number): Coordinates {
  return {
    lat: centroid.lat + (point.lat - centroid.lat) / pointCount,
    lng: centroid.lng + (point.lng - centroid.lng) / pointCount,
  };
}

/** Returns the stop that begins at `startIndex`, or undefined if the vehicle is moving there. */
function findStop(sortedFixes: readonly GpsFix[], startIndex: number): Stop | undefined {
  const startFix = sortedFixes[startIndex];
  if (!startFix) return undefined;

  let centroid: Coordinates = startFix;
  let fixCount = 1;
  let stop: Stop | undefined;
  for (let index = startIndex + 1; ; index += 1) {
    const fix = sortedFixes[index];
    if (!fix) return stop;

    const radiusFactor = calculateDistanceM(centroid, fix) / calculateStopRadiusM(fix);
    if (radiusFactor <= 1) {
      fixCount += 1;
      centroid = addToCentroid(centroid, fix, fixCount);
      if (calculateElapsedSeconds(startFix, fix) >= MIN_STOP_DURATION_SECONDS)
        stop = { centroid, endIndex: index };
    } else if (
      !stop ||
      radiusFactor > MAX_DRIFT_RADIUS_FACTOR ||
      index - stop.endIndex > MAX_DRIFT_FIX_COUNT
    ) {
      return stop;
    }
  }
}

/**
 * Replaces the fixes of each stop with their centroid, so that drift adds no distance. The path still starts at
 * the first fix and ends at the last, because a crawl is indistinguishable from a series of stops.
 */
export function collapseStops(sortedFixes: readonly GpsFix[]): Coordinates[] {
  const path: Coordinates[] = [];
  let stop: Stop | undefined;
  for (const [index, fix] of sortedFixes.entries()) {
    if (stop && index <= stop.endIndex) continue;
    stop = findStop(sortedFixes, index);
    path.push(stop?.centroid ?? fix);
  }
  return [...sortedFixes.slice(0, 1), ...path, ...sortedFixes.slice(-1)];
}
