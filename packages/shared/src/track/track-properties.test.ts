import fc from 'fast-check';
import { expect, it } from 'vitest';
import { completeTripRequestSchema } from '../schemas/trip.ts';
import { calculateBilledDistance } from './billed-distance.ts';
import { sumStepsM } from './steps.ts';
import { addDrift, createTrack, type Leg, offsetFixes, offsetPoint, ORIGIN } from './test/create-track.ts';
import { calculateTrackDistanceKm } from './track-distance.ts';

fc.configureGlobal({ seed: 20_260_101, numRuns: 200 });

/** Straight legs in any direction, at 22 to 58 km/h. */
const legsArbitrary = fc.array(
  fc
    .record({
      stepCount: fc.integer({ min: 30, max: 60 }),
      stepM: fc.integer({ min: 30, max: 80 }),
      headingRadians: fc.integer({ min: 0, max: 628 }).map((value) => value / 100),
    })
    .map(({ stepCount, stepM, headingRadians }) => ({
      stepCount,
      northM: stepCount * stepM * Math.cos(headingRadians),
      eastM: stepCount * stepM * Math.sin(headingRadians),
    })),
  { minLength: 2, maxLength: 6 },
);

const offsetArbitrary = fc.integer({ min: -300, max: 300 });

/** Fixes in no order within 300 m of ORIGIN on each axis, some with equal timestamps. */
const scatteredTrackArbitrary = fc.array(
  fc
    .record({
      offset: fc.record({ northM: offsetArbitrary, eastM: offsetArbitrary }),
      timestampMs: fc.nat(200).map((value) => value * 3000),
      accuracyM: fc.option(fc.nat(250), { nil: undefined }),
    })
    .map(({ offset, ...fix }) => ({ ...offsetPoint(ORIGIN, offset), ...fix })),
  { maxLength: 80, size: 'max' },
);

/** Covers the whole range of gpsFixSchema. */
const extremeTrackArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    timestampMs: fc.double({ noNaN: true, noDefaultInfinity: true }),
    accuracyM: fc.option(fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }), { nil: undefined }),
  }),
  { maxLength: 200, size: 'max' },
);

function sumLegsKm(legs: Leg[]) {
  return legs.reduce((totalKm, { northM = 0, eastM = 0 }) => totalKm + Math.hypot(northM, eastM) / 1000, 0);
}

it('measures a drive with stops and drift to within 2%', () => {
  fc.assert(
    fc.property(legsArbitrary, fc.nat(60), fc.nat(6), (legs, stopStepCount, driftRadiusM) => {
      const track = createTrack(...legs.flatMap((leg) => [leg, { stepCount: stopStepCount }]));
      const distanceKm = calculateTrackDistanceKm(addDrift(track, driftRadiusM));
      expect(Math.abs(distanceKm / sumLegsKm(legs) - 1)).toBeLessThan(0.02);
    }),
  );
});

it('treats a distant burst of outliers as a signal gap', () => {
  const burstArbitrary = fc.record({
    startIndex: fc.nat(40),
    fixCount: fc.integer({ min: 1, max: 20 }),
    eastM: fc.integer({ min: 5000, max: 3_000_000 }),
  });
  fc.assert(
    fc.property(legsArbitrary, burstArbitrary, (legs, burst) => {
      const track = createTrack(...legs);
      const trackWithGap = [
        ...track.slice(0, burst.startIndex),
        ...track.slice(burst.startIndex + burst.fixCount),
      ];
      expect(calculateTrackDistanceKm(offsetFixes(track, burst))).toBeCloseTo(
        calculateTrackDistanceKm(trackWithGap),
      );
    }),
  );
});

it('is independent of the order and repetition of fixes', () => {
  fc.assert(
    fc.property(scatteredTrackArbitrary, fc.gen(), (track, generate) => {
      const shuffledTrack = generate(() =>
        fc.shuffledSubarray([...track, ...track], { minLength: track.length * 2 }),
      );
      expect(calculateTrackDistanceKm(shuffledTrack)).toBe(calculateTrackDistanceKm(track));
    }),
  );
});

it('never exceeds the plain sum of the steps', () => {
  fc.assert(
    fc.property(scatteredTrackArbitrary, (track) => {
      const sortedTrack = [...track].sort((first, second) => first.timestampMs - second.timestampMs);
      const plainSumKm = sumStepsM(sortedTrack) / 1000;
      expect(calculateTrackDistanceKm(track)).toBeLessThanOrEqual(plainSumKm + 1e-6);
    }),
  );
});

it('does not modify its input', () => {
  fc.assert(
    fc.property(scatteredTrackArbitrary, (track) => {
      const expectedTrack = track.map((fix) => ({ ...fix }));
      calculateTrackDistanceKm(track);
      expect(track).toEqual(expectedTrack);
    }),
  );
});

it('bills the same distance before and after the request is serialised', () => {
  fc.assert(
    fc.property(scatteredTrackArbitrary, (track) => {
      const trip = { track, pickup: ORIGIN, routeDistanceKm: 4 };
      const request = completeTripRequestSchema.parse(JSON.parse(JSON.stringify({ fare: '120', track })));
      expect(calculateBilledDistance({ ...trip, track: request.track })).toEqual(
        calculateBilledDistance(trip),
      );
    }),
  );
});

it('bills between 0 and 1,000 km for any valid request', () => {
  fc.assert(
    fc.property(extremeTrackArbitrary, fc.nat(), (track, durationMs) => {
      const { distanceKm } = calculateBilledDistance({
        track,
        durationMs,
        pickup: ORIGIN,
        routeDistanceKm: 4,
      });
      expect(distanceKm).toBeGreaterThanOrEqual(0);
      expect(distanceKm).toBeLessThanOrEqual(1000);
    }),
  );
});
