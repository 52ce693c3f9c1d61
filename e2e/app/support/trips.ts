import { waitFor } from '@testing-library/react-native';
import {
  TRIP_PING_INTERVAL_MS,
  type CreateTripRequest,
  type GpsFix,
  type TripStatus,
} from '@tipahiya/shared';
import { randomUUID } from 'node:crypto';
import type { TestAccount } from './accounts';
import { DROP, getPointNorthOf, PICKUP } from './addresses';

const FIX_SPACING_KM = 0.05;

/** Returns a drive north from `PICKUP` at 36 km/h. */
export function createTrack(distanceKm: number, startTimeMs = Date.now()): GpsFix[] {
  const intervalCount = Math.round(distanceKm / FIX_SPACING_KM);
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    ...getPointNorthOf(PICKUP, (distanceKm * index) / intervalCount),
    timestampMs: startTimeMs + index * TRIP_PING_INTERVAL_MS,
    accuracyM: 5,
  }));
}

/** Starts a search for an auto from `PICKUP` to `DROP`, through the API. */
export function createSearchingTrip(rider: TestAccount, overrides: Partial<CreateTripRequest> = {}) {
  return rider.createTrip({
    id: randomUUID(),
    mode: 'auto',
    pickup: PICKUP,
    drop: DROP,
    tipRate: '3.00',
    ...overrides,
  });
}

/** `driver` must be online and in range. */
export async function createAcceptedTrip(
  rider: TestAccount,
  driver: TestAccount,
  overrides?: Partial<CreateTripRequest>,
) {
  const trip = await createSearchingTrip(rider, overrides);
  const hail = (await driver.listHails()).find(({ tripId }) => tripId === trip.id);
  if (!hail) throw new Error(`driver ${driver.user.id} has no hail for trip ${trip.id}`);
  return driver.acceptHail(hail.id);
}

export async function createTripInProgress(
  rider: TestAccount,
  driver: TestAccount,
  overrides?: Partial<CreateTripRequest>,
) {
  const trip = await createAcceptedTrip(rider, driver, overrides);
  await driver.markArrived(trip.id);
  return driver.startTrip(trip.id);
}

/** The fare is ₹120 and the track is 5.4 km, so the tip is ₹16. */
export async function createCompletedTrip(
  rider: TestAccount,
  driver: TestAccount,
  overrides?: Partial<CreateTripRequest>,
) {
  const trip = await createTripInProgress(rider, driver, overrides);
  return driver.completeTrip(trip.id, { fare: '120', track: createTrack(5.4) });
}

/** Resolves to the server's trip once it has `status`. */
export function waitForTripStatus(account: TestAccount, tripId: string, status: TripStatus) {
  return waitFor(
    async () => {
      const trip = await account.getTrip(tripId);
      expect(trip.status).toBe(status);
      return trip;
    },
    { interval: 200 },
  );
}
