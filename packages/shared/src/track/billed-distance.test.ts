import { expect, it } from 'vitest';
import { MINUTE_MS } from '../limits.ts';
import { calculateBilledDistance } from './billed-distance.ts';
import { createTrack, offsetPoint, ORIGIN } from './test/create-track.ts';

const TRIP = { pickup: ORIGIN, routeDistanceKm: 4 };
const ROUTE_DISTANCE = { distanceKm: 4, distanceSource: 'route' };
/** Spans two minutes. */
const ONE_KM_TRACK = createTrack({ northM: 1000, stepCount: 24 });

it('bills the track, rounded to 0.01 km', () => {
  const track = createTrack({ northM: 5404, stepCount: 100 });
  expect(calculateBilledDistance({ ...TRIP, track })).toEqual({ distanceKm: 5.4, distanceSource: 'track' });
});

it.each([
  ['no fix', []],
  ['one fix', createTrack()],
  ['one repeated fix', [...createTrack(), ...createTrack()]],
  ['only inaccurate fixes', ONE_KM_TRACK.map((fix) => ({ ...fix, accuracyM: 900 }))],
  ['two fixes that contradict each other', createTrack({ northM: 50_000, stepCount: 1 })],
])('bills the route for a track with %s', (_, track) => {
  expect(calculateBilledDistance({ ...TRIP, track })).toEqual(ROUTE_DISTANCE);
});

it('bills a short track when the rider ended the trip early', () => {
  const trip = { ...TRIP, track: ONE_KM_TRACK, durationMs: 2 * MINUTE_MS };
  expect(calculateBilledDistance(trip)).toEqual({ distanceKm: 1, distanceSource: 'track' });
});

it('bills 0 km when the vehicle never left the pickup', () => {
  const trip = { ...TRIP, track: createTrack({ stepCount: 24 }), durationMs: 2 * MINUTE_MS };
  expect(calculateBilledDistance(trip)).toEqual({ distanceKm: 0, distanceSource: 'track' });
});

it.each([
  { eastM: 490, expectedSource: 'track' },
  { eastM: 510, expectedSource: 'route' },
])(
  'bills the $expectedSource for a short track that starts $eastM m from the pickup',
  ({ eastM, expectedSource }) => {
    const trip = { ...TRIP, track: ONE_KM_TRACK, pickup: offsetPoint(ORIGIN, { eastM }) };
    expect(calculateBilledDistance(trip).distanceSource).toBe(expectedSource);
  },
);

it.each([
  { minuteCount: 4, expectedSource: 'track' },
  { minuteCount: 5, expectedSource: 'route' },
])(
  'bills the $expectedSource for a short track that spans 2 of $minuteCount minutes',
  ({ minuteCount, expectedSource }) => {
    const trip = { ...TRIP, track: ONE_KM_TRACK, durationMs: minuteCount * MINUTE_MS };
    expect(calculateBilledDistance(trip).distanceSource).toBe(expectedSource);
  },
);

it('bills a late and partial track that covers over half of the route', () => {
  const trip = {
    track: ONE_KM_TRACK,
    routeDistanceKm: 1.9,
    pickup: offsetPoint(ORIGIN, { northM: -900 }),
    durationMs: 10 * MINUTE_MS,
  };
  expect(calculateBilledDistance(trip)).toEqual({ distanceKm: 1, distanceSource: 'track' });
});

it('does not bill from a cached fix of the drive to the pickup', () => {
  const cachedFix = { ...offsetPoint(ORIGIN, { eastM: 2000 }), timestampMs: -5 * MINUTE_MS };
  expect(calculateBilledDistance({ ...TRIP, track: [cachedFix, ...ONE_KM_TRACK] }).distanceKm).toBe(1);
});

it('bills a signal gap that begins at the pickup', () => {
  const track = [...ONE_KM_TRACK.slice(0, 1), ...ONE_KM_TRACK.slice(10)];
  expect(calculateBilledDistance({ ...TRIP, track }).distanceKm).toBe(1);
});

it('bills the route for a track of over 1,000 km', () => {
  const track = createTrack({ northM: 1_001_000, stepCount: 7000 });
  expect(calculateBilledDistance({ ...TRIP, track })).toEqual(ROUTE_DISTANCE);
});
