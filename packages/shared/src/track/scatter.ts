import type { Coordinates } from '../schemas/common.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { calculateDistanceM, sumStepsM } from './steps.ts';

const WINDOW_FIX_COUNT = 20;
/** A straight drive has a length of 2 radii, a U-turn of 4 and a full circle of 6.3. */
const MAX_LENGTH_PER_RADIUS = 7;
/** A U-turn is one reversal, and laps around a block have none. */
const MIN_REVERSAL_COUNT = 4;

function calculateCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

function isReversal(
  previous: Coordinates | undefined,
  point: Coordinates,
  next: Coordinates | undefined,
): boolean {
  if (!previous || !next) return false;
  const longerStepM = Math.max(calculateDistanceM(previous, point), calculateDistanceM(point, next));
  return calculateDistanceM(previous, next) <= longerStepM;
}

/**
 * Moves fixes to their centroid wherever they cross the same area more often than a vehicle would, as when a
 * parked phone alternates between Wi-Fi positions. Such fixes can be too far apart to be detected as a stop.
 */
export function smoothScatter(sortedFixes: readonly GpsFix[]): GpsFix[] {
  const reversalFlags = sortedFixes.map((fix, index) =>
    isReversal(sortedFixes[index - 1], fix, sortedFixes[index + 1]),
  );
  const smoothedFixes = [...sortedFixes];
  for (let startIndex = 0; startIndex + WINDOW_FIX_COUNT <= sortedFixes.length; startIndex += 1) {
    const endIndex = startIndex + WINDOW_FIX_COUNT;
    if (reversalFlags.slice(startIndex, endIndex).filter(Boolean).length < MIN_REVERSAL_COUNT) continue;

    const windowFixes = sortedFixes.slice(startIndex, endIndex);
    const centroid = calculateCentroid(windowFixes);
    const radiusM = Math.max(...windowFixes.map((fix) => calculateDistanceM(centroid, fix)));
    if (sumStepsM(windowFixes) <= radiusM * MAX_LENGTH_PER_RADIUS) continue;
    for (const [offset, fix] of windowFixes.entries())
      smoothedFixes[startIndex + offset] = { ...fix, ...centroid };
  }
  return smoothedFixes;
}
