import { describe, expect, it } from 'vitest';
import { addDrift, createTrack, offsetFixes } from './test/create-track.ts';
import { calculateTrackDistanceKm } from './track-distance.ts';

const FIVE_KM_TRACK = createTrack({ northM: 5000, stepCount: 100 });

describe('driving', () => {
  it.each([0, 1])('measures 0 km for %i fixes', (fixCount) => {
    expect(calculateTrackDistanceKm(FIVE_KM_TRACK.slice(0, fixCount))).toBe(0);
  });

  it('follows a corner', () => {
    const track = createTrack({ northM: 300, stepCount: 6 }, { eastM: 400, stepCount: 8 });
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(0.7);
  });

  it.each([
    { speedKmPerHour: 18, stepCount: 40 },
    { speedKmPerHour: 72, stepCount: 10 },
  ])('keeps a U-turn at $speedKmPerHour km/h', ({ stepCount }) => {
    const track = createTrack({ northM: 1000, stepCount }, { northM: -1000, stepCount });
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(2);
  });

  it('keeps two laps around a block', () => {
    const lap = [{ northM: 120 }, { eastM: 120 }, { northM: -120 }, { eastM: -120 }];
    const track = createTrack(...[...lap, ...lap].map((offset) => ({ ...offset, stepCount: 3 })));
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(0.96);
  });

  it('counts a crawl of 2 m per fix', () => {
    expect(calculateTrackDistanceKm(createTrack({ northM: 400, stepCount: 200 }))).toBeCloseTo(0.4);
  });

  it('counts an expressway at 144 km/h', () => {
    expect(calculateTrackDistanceKm(createTrack({ northM: 20_000, stepCount: 100 }))).toBeCloseTo(20);
  });
});

describe('drift', () => {
  it('measures 0 km for a vehicle that is parked for 30 minutes', () => {
    expect(calculateTrackDistanceKm(addDrift(createTrack({ stepCount: 360 }), 20))).toBe(0);
  });

  it('ignores wider drift when the reported accuracy is worse', () => {
    const track = addDrift(createTrack({ stepCount: 360 }), 55).map((fix) => ({ ...fix, accuracyM: 40 }));
    expect(calculateTrackDistanceKm(track)).toBe(0);
  });

  it('measures 0 km for a parked phone that alternates between two positions 100 m apart', () => {
    const legs = Array.from({ length: 100 }, (_, index) => ({ eastM: index % 2 ? -100 : 100, stepCount: 1 }));
    expect(calculateTrackDistanceKm(createTrack(...legs))).toBe(0);
  });

  it('adds nothing for a 10-minute stop during the trip', () => {
    const leg = { northM: 1000, stepCount: 20 };
    const track = createTrack(leg, { stepCount: 120 }, leg);
    const driftingTrack = [...track.slice(0, 20), ...addDrift(track.slice(20, 140), 12), ...track.slice(140)];
    expect(calculateTrackDistanceKm(driftingTrack)).toBeCloseTo(2);
  });
});

describe('outliers', () => {
  it.each([120, 2000, 2_000_000])('ignores one fix that is %i m off', (eastM) => {
    expect(calculateTrackDistanceKm(offsetFixes(FIVE_KM_TRACK, { startIndex: 50, eastM }))).toBeCloseTo(5);
  });

  it.each([
    { fixCount: 3, eastM: 200 },
    { fixCount: 8, eastM: 400 },
    { fixCount: 30, eastM: 3000 },
  ])('ignores a burst of $fixCount fixes that are $eastM m off', (burst) => {
    expect(calculateTrackDistanceKm(offsetFixes(FIVE_KM_TRACK, { startIndex: 20, ...burst }))).toBeCloseTo(5);
  });

  it.each([150, 2_000_000])('starts at the second fix when the first is %i m off', (eastM) => {
    expect(calculateTrackDistanceKm(offsetFixes(FIVE_KM_TRACK, { startIndex: 0, eastM }))).toBeCloseTo(4.95);
  });

  it.each([150, 2_000_000])('ends at the previous fix when the last is %i m off', (eastM) => {
    expect(calculateTrackDistanceKm(offsetFixes(FIVE_KM_TRACK, { startIndex: 100, eastM }))).toBeCloseTo(
      4.95,
    );
  });

  it('starts after a burst at the start', () => {
    const track = offsetFixes(FIVE_KM_TRACK, { startIndex: 0, fixCount: 10, eastM: 3000 });
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(4.5);
  });

  it('ignores a fix whose fields are all zero', () => {
    const track = FIVE_KM_TRACK.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + Date.UTC(2026, 0) }));
    expect(calculateTrackDistanceKm([...track, { lat: 0, lng: 0, timestampMs: 0 }])).toBeCloseTo(5);
  });
});

describe('accuracy', () => {
  it.each([undefined, 150])('measures a track whose accuracyM is %s throughout', (accuracyM) => {
    expect(calculateTrackDistanceKm(FIVE_KM_TRACK.map((fix) => ({ ...fix, accuracyM })))).toBeCloseTo(5);
  });

  it('ignores fixes with an accuracy worse than 200 m', () => {
    const track = FIVE_KM_TRACK.map((fix, index) => (index > 80 ? { ...fix, accuracyM: 201 } : fix));
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(4);
  });

  it('does not count a receiver converging on the start position', () => {
    const track = createTrack({ eastM: 120, stepCount: 3 }, { northM: 1000, stepCount: 20 }).map(
      (fix, index) => (index < 3 ? { ...fix, accuracyM: 150 } : fix),
    );
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(1);
  });
});

describe('timing', () => {
  it('bridges a signal gap with a straight line', () => {
    expect(calculateTrackDistanceKm([...FIVE_KM_TRACK.slice(0, 20), ...FIVE_KM_TRACK.slice(80)])).toBeCloseTo(
      5,
    );
  });

  it('bridges a gap between the only two fixes', () => {
    expect(calculateTrackDistanceKm([...FIVE_KM_TRACK.slice(0, 1), ...FIVE_KM_TRACK.slice(-1)])).toBeCloseTo(
      5,
    );
  });

  it('counts the jump after a position that was frozen for two minutes', () => {
    const leg = { northM: 1000, stepCount: 20 };
    const track = createTrack(leg, { stepCount: 24 }, { northM: 1250, stepCount: 1 }, leg);
    expect(calculateTrackDistanceKm(track)).toBeCloseTo(3.25);
  });

  it('accumulates no noise from one fix per second', () => {
    const track = createTrack({ northM: 2000, stepCount: 201 }).map((fix, index) => ({
      ...fix,
      timestampMs: index * 1000,
    }));
    expect(calculateTrackDistanceKm(addDrift(track, 3))).toBeCloseTo(2);
  });
});
