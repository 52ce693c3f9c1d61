import { SECOND_MS, TRIP_PING_INTERVAL_MS } from '../limits.ts';
import type { GpsFix } from '../schemas/trip.ts';

/** One second under the nominal interval, to allow for timer jitter. */
const MIN_FIX_INTERVAL_MS = TRIP_PING_INTERVAL_MS - SECOND_MS;

/** Sorts by time. Ties are broken by accuracy and then by position, so that the input order has no effect. */
export function sortFixes(fixes: readonly GpsFix[]): GpsFix[] {
  return [...fixes].sort(
    (first, second) =>
      first.timestampMs - second.timestampMs ||
      (first.accuracyM ?? 0) - (second.accuracyM ?? 0) ||
      first.lat - second.lat ||
      first.lng - second.lng,
  );
}

/**
 * Keeps one fix per MIN_FIX_INTERVAL_MS, and the last fix. This removes duplicates, and stops a phone that
 * reports more often from accumulating more noise.
 */
export function downsampleFixes(sortedFixes: readonly GpsFix[]): GpsFix[] {
  const endTimestampMs = sortedFixes.at(-1)?.timestampMs;
  const keptFixes: GpsFix[] = [];
  for (const fix of sortedFixes) {
    const intervalMs = fix.timestampMs - (keptFixes.at(-1)?.timestampMs ?? -Infinity);
    const isEnd = fix.timestampMs === endTimestampMs && intervalMs > 0;
    if (intervalMs >= MIN_FIX_INTERVAL_MS || isEnd) keptFixes.push(fix);
  }
  return keptFixes;
}
