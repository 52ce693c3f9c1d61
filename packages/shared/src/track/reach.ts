import { MAX_ROUTE_DISTANCE_KM } from '../limits.ts';
import type { GpsFix } from '../schemas/trip.ts';
import { calculateDistanceM, calculateElapsedSeconds, listSteps } from './steps.ts';

const MAX_SPEED_MPS = 45;
const MAX_ACCELERATION_MPS2 = 3;
/** The mean speed assumed where no fix gives evidence of the speed. */
const CRUISE_SPEED_MPS = 20;
/** The median of five steps is unaffected by the jumps to and from an outlier. */
const SPEED_WINDOW_SIZE = 5;

export interface StepAssessment {
  /** The part of the step's length that a vehicle can have driven. */
  plausibleDistanceM: number;
  /** Whether the step is longer than `plausibleDistanceM`. */
  isJump: boolean;
}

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

/** The window is centred on `index`, and shifted at the ends so that it keeps its size. */
function sliceWindow(speedsMps: readonly number[], index: number): number[] {
  const centredStartIndex = index - Math.floor(SPEED_WINDOW_SIZE / 2);
  const startIndex = Math.max(0, Math.min(centredStartIndex, speedsMps.length - SPEED_WINDOW_SIZE));
  return speedsMps.slice(startIndex, startIndex + SPEED_WINDOW_SIZE);
}

/** Compares each step of `sortedFixes` with the reach from the median speed around it. */
export function assessSteps(sortedFixes: readonly GpsFix[]): StepAssessment[] {
  const steps = listSteps(sortedFixes).map(([from, to]) => ({
    distanceM: calculateDistanceM(from, to),
    durationSeconds: calculateElapsedSeconds(from, to),
    // Network positioning advances in jumps of about its accuracy radius.
    toleranceM: Math.min(from.accuracyM ?? 0, to.accuracyM ?? 0),
  }));
  const speedsMps = steps.map((step) => step.distanceM / step.durationSeconds);
  return steps.map((step, index) => {
    const medianSpeedMps = calculateLowerMedian(sliceWindow(speedsMps, index));
    const reachM = calculateReachM(step.durationSeconds, medianSpeedMps, MAX_SPEED_MPS);
    const maxDistanceM = Math.max(reachM, step.toleranceM);
    return {
      plausibleDistanceM: Math.min(step.distanceM, maxDistanceM),
      isJump: step.distanceM > maxDistanceM,
    };
  });
}
