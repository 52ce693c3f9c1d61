import { MAX_TRACK_FIX_COUNT } from '../limits.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { sortFixes } from './sampling.ts';

/** Downsamples `track` evenly to at most MAX_TRACK_FIX_COUNT fixes, keeping the earliest and the latest. */
export function limitTrackLength(track: readonly GpsFix[]): GpsFix[] {
  if (track.length <= MAX_TRACK_FIX_COUNT) return [...track];

  const stride = (track.length - 1) / (MAX_TRACK_FIX_COUNT - 1);
  const keptIndexes = new Set(
    Array.from({ length: MAX_TRACK_FIX_COUNT }, (_, index) => Math.round(index * stride)),
  );
  return sortFixes(track).filter((_, index) => keptIndexes.has(index));
}
