import { calculateDistanceKm, roundDistanceKm } from '../rules/distance.ts';
import type { Coordinates } from '../schemas/common.ts';
import type { DistanceSource, GpsFix } from '../schemas/trip.ts';
import { calculateTrackDistanceKm, selectUsableFixes } from './track-distance.ts';

const MAX_START_OFFSET_KM = 0.5;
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

function isTrackMissing(trackDistanceKm: number, trip: BilledDistanceInput): boolean {
  const [firstFix, ...laterFixes] = selectUsableFixes(trip.track);
  const lastFix = laterFixes.at(-1);
  if (!firstFix || !lastFix || trackDistanceKm > MAX_TRACK_DISTANCE_KM) return true;
  if (trackDistanceKm >= trip.routeDistanceKm / 2) return false;

  const isStartLate = calculateDistanceKm(trip.pickup, firstFix) > MAX_START_OFFSET_KM;
  const isSignalLost = lastFix.timestampMs - firstFix.timestampMs < (trip.durationMs ?? 0) / 2;
  return isStartLate || isSignalLost;
}

/** Returns the distance that the tip is calculated from: the track's, or the route's if the track is missing. */
export function calculateBilledDistance(trip: BilledDistanceInput): BilledDistance {
  const trackDistanceKm = calculateTrackDistanceKm(trip.track);
  return isTrackMissing(trackDistanceKm, trip)
    ? { distanceKm: roundDistanceKm(trip.routeDistanceKm), distanceSource: 'route' }
    : { distanceKm: roundDistanceKm(trackDistanceKm), distanceSource: 'track' };
}
