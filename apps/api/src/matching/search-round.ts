import { randomUUID } from 'node:crypto';
import type { Executor, TripRow } from '@tipahiya/database';
import {
  calculateHailExpiry,
  canSendHails,
  excludeDriversWithResponse,
  INITIAL_SEARCH_RADIUS_KM,
  MAX_LOCATION_AGE_MS,
  roundDistanceKm,
  SEARCH_ROUND_INTERVAL_MS,
  WIDENED_SEARCH_RADIUS_KM,
} from '@tipahiya/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { insertHails, type HailBatch, type TripHail } from '../hails/hails.repository.ts';
import { listNearbyDrivers, type NearbyDriver } from './nearby-drivers.repository.ts';
import { updateSearchState } from './searches.repository.ts';

export interface SearchRound {
  /** Locked by the transaction that runs the round. */
  trip: TripRow;
  previousHails: TripHail[];
  now: Date;
}

interface DriverSelection {
  drivers: NearbyDriver[];
  searchRadiusWidened: boolean;
}

async function listEligibleDrivers(
  executor: Executor,
  round: SearchRound,
  radiusKm: number,
): Promise<NearbyDriver[]> {
  const nearbyDrivers = await listNearbyDrivers(executor, {
    pickup: { lat: round.trip.pickupLat, lng: round.trip.pickupLng },
    radiusKm,
    mode: round.trip.mode,
    locatedAfter: subMilliseconds(round.now, MAX_LOCATION_AGE_MS),
  });
  return excludeDriversWithResponse(nearbyDrivers, round.previousHails, 'ignored');
}

/** The radius widens when the initial one holds no eligible driver, and never narrows again. */
async function selectDrivers(executor: Executor, round: SearchRound): Promise<DriverSelection> {
  const { searchExpiresAt, searchRadiusWidened } = round.trip;
  if (!canSendHails(searchExpiresAt, round.now)) return { drivers: [], searchRadiusWidened };

  if (!searchRadiusWidened) {
    const drivers = await listEligibleDrivers(executor, round, INITIAL_SEARCH_RADIUS_KM);
    if (drivers.length > 0) return { drivers, searchRadiusWidened: false };
  }
  return {
    drivers: await listEligibleDrivers(executor, round, WIDENED_SEARCH_RADIUS_KM),
    searchRadiusWidened: true,
  };
}

/**
 * Intervals count from the start of the search, so that the scheduler's delays do not add up and cost the last round.
 * The hails of a delayed round time out between two intervals, and get a round of their own.
 */
function calculateNextRoundTime({ trip, previousHails, now }: SearchRound): Date {
  const delayMs = (now.getTime() - trip.createdAt.getTime()) % SEARCH_ROUND_INTERVAL_MS;
  const hailExpiries = previousHails
    .filter((hail) => hail.response === 'pending')
    .map((hail) => hail.expiresAt);
  return min([
    addMilliseconds(now, SEARCH_ROUND_INTERVAL_MS - delayMs),
    ...hailExpiries,
    trip.searchExpiresAt,
  ]);
}

/** Hails every eligible driver who holds no pending hail for the trip, and schedules the next round. */
export async function runSearchRound(transaction: Executor, round: SearchRound): Promise<HailBatch> {
  const { trip, previousHails, now } = round;
  const { drivers, searchRadiusWidened } = await selectDrivers(transaction, round);
  const recipients = excludeDriversWithResponse(drivers, previousHails, 'pending').map((driver) => ({
    id: randomUUID(),
    driverId: driver.driverId,
    pickupDistanceKm: roundDistanceKm(driver.distanceKm),
  }));

  const batch = {
    tripId: trip.id,
    sentAt: now,
    expiresAt: calculateHailExpiry(trip.searchExpiresAt, now),
    recipients,
  };
  if (recipients.length > 0) await insertHails(transaction, batch);

  const hailedDriverIds = new Set([...previousHails, ...recipients].map((hail) => hail.driverId));
  await updateSearchState(transaction, trip.id, {
    hailedDriverCount: hailedDriverIds.size,
    searchRadiusWidened,
    nextSearchRoundAt: calculateNextRoundTime(round),
  });
  return batch;
}
