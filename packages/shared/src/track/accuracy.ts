import type { GpsFix } from '../schemas/trip.ts';
import { calculateDistanceM } from './steps.ts';

/** Lenient, because a phone that has only Wi-Fi positioning reports 100 to 200 m for a whole trip. */
const MAX_USABLE_ACCURACY_M = 200;
const MAX_FINE_ACCURACY_M = 50;

/** Keeps a fix that reports no accuracy. */
export function dropInaccurateFixes(fixes: readonly GpsFix[]): GpsFix[] {
  return fixes.filter(({ accuracyM = 0 }) => accuracyM <= MAX_USABLE_ACCURACY_M);
}

function trimCoarseStart(fixes: readonly GpsFix[]): GpsFix[] {
  const fineFix = fixes.find(({ accuracyM = 0 }) => accuracyM <= MAX_FINE_ACCURACY_M);
  if (!fineFix) return [...fixes];

  const startIndex = fixes.findIndex(
    (fix) => fix === fineFix || calculateDistanceM(fix, fineFix) > (fix.accuracyM ?? 0),
  );
  return fixes.slice(startIndex);
}

/**
 * Drops the coarse fixes at either end whose accuracy radius contains the nearest fine fix: a receiver that
 * converges on its position appears to move.
 */
export function trimCoarseEnds(sortedFixes: readonly GpsFix[]): GpsFix[] {
  return trimCoarseStart(trimCoarseStart(sortedFixes).reverse()).reverse();
}
