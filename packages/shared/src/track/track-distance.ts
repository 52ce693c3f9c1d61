import { MIN_ROUTE_DISTANCE_KM } from '../limits.ts';
import { calculateDistanceKm } from '../rules/distance.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { dropInaccurateFixes, trimCoarseEnds } from './accuracy.ts';
import { dropOutliers } from './outliers.ts';
import { downsampleFixes, sortFixes } from './sampling.ts';
import { smoothScatter } from './scatter.ts';
import { sumStepsM } from './steps.ts';
import { collapseStops } from './stops.ts';

/** Returns the fixes of `track` that are accurate and plausible, in strictly increasing time order. */
export function selectUsableFixes(track: readonly GpsFix[]): GpsFix[] {
  const sortedFixes = sortFixes(dropInaccurateFixes(track));
  return trimCoarseEnds(dropOutliers(downsampleFixes(sortedFixes)));
}

function hasLeftOrigin([origin, ...points]: readonly Coordinates[]): boolean {
  return (
    origin !== undefined &&
    points.some((point) => calculateDistanceKm(origin, point) >= MIN_ROUTE_DISTANCE_KM)
  );
}

/** Returns the length of the path through `usableFixes`. A signal gap counts as a straight line. */
export function measurePathKm(usableFixes: readonly GpsFix[]): number {
  const path = collapseStops(smoothScatter(usableFixes));
  return hasLeftOrigin(path) ? sumStepsM(path) / 1000 : 0;
}

/** Returns the distance driven along `track`, unrounded. The fixes may be repeated and in any order. */
export function calculateTrackDistanceKm(track: readonly GpsFix[]): number {
  return measurePathKm(selectUsableFixes(track));
}
