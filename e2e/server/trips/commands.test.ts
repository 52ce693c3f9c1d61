import { describe, expect, it } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { useSharedServer } from '../support/test-server.ts';
import {
  createAcceptedTrip,
  createArrivedTrip,
  createCompletedTrip,
  createTripInProgress,
} from '../support/trips.ts';

useSharedServer();

it.each(['rider', 'driver'])('sends each status to the %s with a growing version', async (role) => {
  const { trip, ...participants } = await createAcceptedTrip();
  const { events } = await recordEvents(participants[role]);

  await participants.driver.markArrived(trip.id);
  await participants.driver.startTrip(trip.id);
  await participants.driver.completeTrip(trip.id, { fare: '120', track: [] });

  await expect
    .poll(() => events.trip_update)
    .toMatchObject([
      { status: 'arrived', version: trip.version + 1 },
      { status: 'in_progress', version: trip.version + 2 },
      { status: 'completed', version: trip.version + 3 },
    ]);
});

it('refuses Start before Arrived', async () => {
  const { driver, trip } = await createAcceptedTrip();

  expect(await getOutcome(driver.startTrip(trip.id))).toBe('INVALID_TRIP_STATUS');
});

it('refuses Complete before Start', async () => {
  const { driver, trip } = await createArrivedTrip();

  expect(await getOutcome(driver.completeTrip(trip.id, { fare: '120', track: [] }))).toBe(
    'INVALID_TRIP_STATUS',
  );
});

it('refuses Complete from the rider', async () => {
  const { rider, trip } = await createTripInProgress();

  expect(await getOutcome(rider.completeTrip(trip.id, { fare: '10', track: [] }))).toBe('WRONG_ROLE');
});

describe('cancellation', () => {
  it.each(['rider', 'driver'])('by the %s before pickup is recorded with its actor', async (role) => {
    const { trip, ...participants } = await createArrivedTrip();

    expect(await participants[role].cancelTrip(trip.id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: role,
    });
  });

  it.each(['rider', 'driver'])('by the %s after pickup is refused', async (role) => {
    const { trip, ...participants } = await createTripInProgress();

    expect(await getOutcome(participants[role].cancelTrip(trip.id))).toBe('INVALID_TRIP_STATUS');
  });

  it('at the same time as Start lets exactly one of them succeed', async () => {
    const { rider, driver, trip } = await createArrivedTrip();

    const counts = await countOutcomes([rider.cancelTrip(trip.id), driver.startTrip(trip.id)]);

    expect(counts).toEqual({ OK: 1, INVALID_TRIP_STATUS: 1 });
  });
});

describe('a repeated command', () => {
  it.each([
    ['Arrived', (driver, tripId) => driver.markArrived(tripId)],
    ['Start', (driver, tripId) => driver.startTrip(tripId)],
    ['Complete', (driver, tripId) => driver.completeTrip(tripId, { fare: '120.00', track: [] })],
  ])('%s changes nothing on a completed trip', async (_command, sendCommand) => {
    const { driver, trip } = await createCompletedTrip({ fare: '120' });

    expect(await sendCommand(driver, trip.id)).toEqual(trip);
  });

  it('Complete with another fare is refused', async () => {
    const { driver, trip } = await createCompletedTrip({ fare: '120' });

    expect(await getOutcome(driver.completeTrip(trip.id, { fare: '130', track: [] }))).toBe(
      'FARE_ALREADY_SET',
    );
  });

  it('Cancel changes nothing', async () => {
    const { rider, trip } = await createAcceptedTrip();
    const cancelledTrip = await rider.cancelTrip(trip.id);

    expect(await rider.cancelTrip(trip.id)).toEqual(cancelledTrip);
  });
});
