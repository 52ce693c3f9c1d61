import { MAX_ROUTE_DISTANCE_KM } from '../limits.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { calculateDistanceM, calculateElapsedSeconds, listSteps } from './steps.ts';

const MAX_SPEED_MPS = 45;
const MAX_ACCELERATION_MPS2 = 3;
/** The mean speed assumed where no fix gives evidence of the speed. */
const CRUISE_SPEED_MPS = 20;
/** The number of steps on each side of a step that its median speed is taken over. */
const SPEED_WINDOW_RADIUS = 3;

function calculateLowerMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Returns the reach: the longest distance that a vehicle can drive in `durationSeconds`. */
function calculateReachM(durationSeconds: number, initialSpeedMps: number, maxMeanSpeedMps: number): number {
  const meanSpeedMps = Math.min(
    initialSpeedMps + (MAX_ACCELERATION_MPS2 * durationSeconds) / 2,
    maxMeanSpeedMps,
  );
  return Math.min(meanSpeedMps * durationSeconds, MAX_ROUTE_DISTANCE_KM * 1000);
}

/** Returns the reach between the timestamps of `from` and `to` for a vehicle that starts or ends at rest. */
export function calculateReachFromRestM(from: GpsFix, to: GpsFix): number {
  return calculateReachM(calculateElapsedSeconds(from, to), 0, CRUISE_SPEED_MPS);
}

/** Returns the reach of each step of `sortedFixes`, starting from the median speed of the steps around it. */
export function calculateStepReachesM(sortedFixes: readonly GpsFix[]): number[] {
  const steps = listSteps(sortedFixes);
  const speedsMps = steps.map(
    ([from, to]) => calculateDistanceM(from, to) / calculateElapsedSeconds(from, to),
  );
  return steps.map(([from, to], index) => {
    const nearbySpeedsMps = speedsMps.slice(
      Math.max(0, index - SPEED_WINDOW_RADIUS),
      index + SPEED_WINDOW_RADIUS + 1,
    );
    return calculateReachM(
      calculateElapsedSeconds(from, to),
      calculateLowerMedian(nearbySpeedsMps),
      MAX_SPEED_MPS,
    );
  });
}
