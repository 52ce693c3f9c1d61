import { expect, it } from 'vitest';
import { MAX_TRACK_FIX_COUNT } from '../limits.ts';
import { limitTrackLength } from './limit-track-length.ts';
import { createTrack } from './test/create-track.ts';
import { calculateTrackDistanceKm } from './track-distance.ts';

const LONG_TRACK = createTrack({ northM: 100_000, stepCount: 6000 }, { eastM: 100_000, stepCount: 6000 });

it('leaves a track of MAX_TRACK_FIX_COUNT fixes unchanged', () => {
  const track = LONG_TRACK.slice(0, MAX_TRACK_FIX_COUNT);
  expect(limitTrackLength(track)).toEqual(track);
});

it.each([MAX_TRACK_FIX_COUNT + 1, 12_000])('reduces %i fixes to MAX_TRACK_FIX_COUNT', (fixCount) => {
  expect(limitTrackLength(LONG_TRACK.slice(0, fixCount))).toHaveLength(MAX_TRACK_FIX_COUNT);
});

it('keeps the earliest and the latest fix of an unordered track', () => {
  const track = limitTrackLength([...LONG_TRACK.slice(5000), ...LONG_TRACK.slice(0, 5000)]);
  expect([track[0], track.at(-1)]).toEqual([LONG_TRACK[0], LONG_TRACK.at(-1)]);
});

it('preserves the distance', () => {
  expect(calculateTrackDistanceKm(limitTrackLength(LONG_TRACK))).toBeCloseTo(200, 1);
});
