import { TRIP_PING_INTERVAL_MS } from '../limits.ts';
import { calculateDistanceKm, roundDistanceKm } from '../rules/distance.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { DistanceSource, GpsFix } from '../schemas/trip.ts';
import { measurePathKm, selectUsableFixes } from './track-distance.ts';

const MAX_START_OFFSET_KM = 0.5;
const MIN_CACHED_FIX_AGE_MS = 2 * TRIP_PING_INTERVAL_MS;
/** More than 12 hours, the longest trip, at 80 km/h. */
const MAX_TRACK_DISTANCE_KM = 1000;

export interface BilledDistanceInput {
  track: readonly GpsFix[];
  /** From Start to Complete, by the phone's clock. */
  durationMs?: number;
  pickup: Coordinates;
  routeDistanceKm: number;
}

export interface BilledDistance {
  distanceKm: number;
  distanceSource: DistanceSource;
}

/**
 * A location provider may first deliver its cached fix, from the drive to the pickup. Only `pickup` distinguishes
 * that from a signal gap at the start of the trip.
 */
function dropCachedFirstFix(usableFixes: GpsFix[], pickup: Coordinates): GpsFix[] {
  const [firstFix, secondFix] = usableFixes;
  if (!firstFix || !secondFix) return usableFixes;

  const isOld = secondFix.timestampMs - firstFix.timestampMs > MIN_CACHED_FIX_AGE_MS;
  const isBeforePickup =
    calculateDistanceKm(pickup, secondFix) <
    Math.min(calculateDistanceKm(pickup, firstFix), MAX_START_OFFSET_KM);
  return isOld && isBeforePickup ? usableFixes.slice(1) : usableFixes;
}

function isTrackMissing(usableFixes: GpsFix[], trackDistanceKm: number, trip: BilledDistanceInput): boolean {
  const [firstFix, ...laterFixes] = usableFixes;
  const lastFix = laterFixes.at(-1);
  if (!firstFix || !lastFix || trackDistanceKm > MAX_TRACK_DISTANCE_KM) return true;
  if (trackDistanceKm >= trip.routeDistanceKm / 2) return false;

  // A short track with neither fault is a trip that the rider ended early.
  const isStartLate = calculateDistanceKm(trip.pickup, firstFix) > MAX_START_OFFSET_KM;
  const isSignalLost = lastFix.timestampMs - firstFix.timestampMs < (trip.durationMs ?? 0) / 2;
  return isStartLate || isSignalLost;
}

/** Returns the distance that the tip is calculated from: the track's, or the route's if the track is missing. */
export function calculateBilledDistance(trip: BilledDistanceInput): BilledDistance {
  const usableFixes = dropCachedFirstFix(selectUsableFixes(trip.track), trip.pickup);
  const trackDistanceKm = measurePathKm(usableFixes);
  return isTrackMissing(usableFixes, trackDistanceKm, trip)
    ? { distanceKm: roundDistanceKm(trip.routeDistanceKm), distanceSource: 'route' }
    : { distanceKm: roundDistanceKm(trackDistanceKm), distanceSource: 'track' };
}
