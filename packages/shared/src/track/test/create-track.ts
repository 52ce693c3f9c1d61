import { TRIP_PING_INTERVAL_MS } from '../../limits.ts';
import { convertToRadians, KM_PER_LATITUDE_DEGREE } from '../../rules/distance.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { GpsFix } from '../../schemas/trip.ts';

export interface Offset {
  northM?: number;
  eastM?: number;
}

/** `stepCount` equal steps, of one fix interval each. A leg with no offset is a stop. */
export interface Leg extends Offset {
  stepCount: number;
}

export const ORIGIN = { lat: 12.9716, lng: 77.5946 };

export function offsetPoint<Point extends Coordinates>(
  point: Point,
  { northM = 0, eastM = 0 }: Offset,
): Point {
  const metresPerDegree = KM_PER_LATITUDE_DEGREE * 1000;
  return {
    ...point,
    lat: point.lat + northM / metresPerDegree,
    lng: point.lng + eastM / metresPerDegree / Math.cos(convertToRadians(point.lat)),
  };
}

/** Returns a noise-free track that starts at ORIGIN, at timestamp 0. */
export function createTrack(...legs: Leg[]): GpsFix[] {
  let fix: GpsFix = { ...ORIGIN, timestampMs: 0, accuracyM: 8 };
  const track = [fix];
  for (const { stepCount, northM = 0, eastM = 0 } of legs) {
    for (let step = 0; step < stepCount; step += 1) {
      const timestampMs = fix.timestampMs + TRIP_PING_INTERVAL_MS;
      fix = offsetPoint({ ...fix, timestampMs }, { northM: northM / stepCount, eastM: eastM / stepCount });
      track.push(fix);
    }
  }
  return track;
}

export function offsetFixes(
  track: GpsFix[],
  { startIndex, fixCount = 1, ...offset }: Offset & { startIndex: number; fixCount?: number },
): GpsFix[] {
  return track.map((fix, index) =>
    index >= startIndex && index < startIndex + fixCount ? offsetPoint(fix, offset) : fix,
  );
}

/** Moves each fix by up to `radiusM`, in a deterministic pattern. */
export function addDrift(track: GpsFix[], radiusM: number): GpsFix[] {
  return track.map((fix, index) => {
    const offsetM = radiusM * Math.sin(index * 0.7);
    return offsetPoint(fix, {
      northM: offsetM * Math.cos(index * 2.4),
      eastM: offsetM * Math.sin(index * 2.4),
    });
  });
}
