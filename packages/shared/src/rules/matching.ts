import { HAIL_TIMEOUT_MS, SECOND_MS } from '../limits.ts';
import type { HailResponse } from '../schemas/hail.ts';

// A scheduler runs each search round a little after it is due. Without this, the round due at second 60 would not hail.
const ROUND_DELAY_TOLERANCE_MS = 2 * SECOND_MS;

export interface PreviousHail {
  driverId: string;
  response: HailResponse;
}

/** True until second 60 of a search, while a new hail can still run its full countdown. */
export function canSendHails(searchExpiresAt: Date, now: Date): boolean {
  return searchExpiresAt.getTime() - now.getTime() >= HAIL_TIMEOUT_MS - ROUND_DELAY_TOLERANCE_MS;
}

export function calculateHailExpiry(searchExpiresAt: Date, now: Date): Date {
  return new Date(Math.min(now.getTime() + HAIL_TIMEOUT_MS, searchExpiresAt.getTime()));
}

/** Returns the `drivers` who have no hail with `response` among `previousHails`. */
export function excludeDriversWithResponse<Driver extends { driverId: string }>(
  drivers: readonly Driver[],
  previousHails: readonly PreviousHail[],
  response: HailResponse,
): Driver[] {
  const excludedIds = new Set(
    previousHails.filter((hail) => hail.response === response).map((hail) => hail.driverId),
  );
  return drivers.filter((driver) => !excludedIds.has(driver.driverId));
}
