import { HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createAcceptedTrip, createArrivedTrip, createTripInProgress } from '../support/trips.ts';

useServerPerTest();

const SYSTEM_CANCELLATION = { status: 'cancelled', cancelledBy: 'system' };

it.each([
  ['accepted', 15, createAcceptedTrip],
  ['arrived', 15, createArrivedTrip],
  ['in_progress', 60, createTripInProgress],
])('cancels an %s trip after %d minutes without a ping', async (status, timeoutMinutes, createTrip) => {
  const { rider, trip } = await createTrip();

  await server.clock.advanceTime((timeoutMinutes - 1) * MINUTE_MS);
  expect(await rider.getTrip(trip.id)).toMatchObject({ status });

  await server.clock.advanceTime(MINUTE_MS);
  expect(await rider.getTrip(trip.id)).toMatchObject(SYSTEM_CANCELLATION);
});

it('cancels a trip whose driver keeps pinging only after 12 hours in progress', async () => {
  const { rider, driver, trip } = await createTripInProgress();
  for (let halfHourCount = 0; halfHourCount < 23; halfHourCount += 1) {
    await server.clock.advanceTime(HOUR_MS / 2);
    await driver.sendPing(trip.drop);
  }
  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'in_progress' });

  await server.clock.advanceTime(HOUR_MS / 2);

  expect(await rider.getTrip(trip.id)).toMatchObject(SYSTEM_CANCELLATION);
});

it('tells the rider of a timeout', async () => {
  const { rider, trip } = await createAcceptedTrip();
  const { events } = await recordEvents(rider);

  await server.clock.advanceTime(15 * MINUTE_MS);

  await expect
    .poll(() => events)
    .toMatchObject({
      trip_update: [{ ...SYSTEM_CANCELLATION, version: trip.version + 1 }],
      notification: [{ kind: 'cancelled' }],
    });
});

it('gives drivers two minutes to ping after an outage of the server', async () => {
  const { rider, trip } = await createAcceptedTrip();
  await server.stop();
  await server.clock.advanceTime(HOUR_MS);
  await server.start();

  await server.clock.advanceTime(MINUTE_MS);
  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'accepted' });

  await server.clock.advanceTime(MINUTE_MS);
  expect(await rider.getTrip(trip.id)).toMatchObject(SYSTEM_CANCELLATION);
});

it('records the Complete of a trip that timed out in progress', async () => {
  const { driver, trip } = await createTripInProgress();
  await server.clock.advanceTime(HOUR_MS);

  const completedTrip = await driver.completeTrip(trip.id, { fare: '120', track: [] });

  expect(completedTrip).toMatchObject({ status: 'completed', cancelledBy: null, timedOut: false, tip: '12' });
});

it('refuses the Complete of a trip that timed out before pickup', async () => {
  const { driver, trip } = await createArrivedTrip();
  await server.clock.advanceTime(HOUR_MS);

  expect(await getOutcome(driver.completeTrip(trip.id, { fare: '120', track: [] }))).toBe(
    'INVALID_TRIP_STATUS',
  );
});
