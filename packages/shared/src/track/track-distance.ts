import { HOUR_MS } from '../limits.ts';
import { calculateDistanceKm } from '../rules/distance.ts';
import type { GpsFix } from '../schemas/trip.ts';

const MAX_ACCURACY_M = 200;
const MAX_SPEED_KM_PER_HOUR = 160;
const MIN_STEP_KM = 0.015;

export function selectUsableFixes(track: readonly GpsFix[]): GpsFix[] {
  const sortedFixes = track
    .filter((fix) => (fix.accuracyM ?? 0) <= MAX_ACCURACY_M)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const usableFixes: GpsFix[] = [];
  for (const fix of sortedFixes) {
    const previousFix = usableFixes.at(-1);
    const maxStepKm = ((fix.timestampMs - (previousFix?.timestampMs ?? 0)) / HOUR_MS) * MAX_SPEED_KM_PER_HOUR;
    if (!previousFix || calculateDistanceKm(previousFix, fix) < maxStepKm) usableFixes.push(fix);
  }
  return usableFixes;
}

/** Returns the distance driven along `track`, unrounded. */
export function calculateTrackDistanceKm(track: readonly GpsFix[]): number {
  let distanceKm = 0;
  let anchorFix: GpsFix | undefined;
  for (const fix of selectUsableFixes(track)) {
    anchorFix ??= fix;
    const stepKm = calculateDistanceKm(anchorFix, fix);
    if (stepKm <= MIN_STEP_KM) continue;
    distanceKm += stepKm;
    anchorFix = fix;
  }
  return distanceKm;
}
