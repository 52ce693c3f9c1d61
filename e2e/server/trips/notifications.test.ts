import { describe, expect, it } from 'vitest';
import { moveNorth } from '../support/geography.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useServerPerTest, useSharedServer } from '../support/test-server.ts';
import {
  createAcceptedTrip,
  createArrivedTrip,
  createCompletedTrip,
  createSearchingTrip,
} from '../support/trips.ts';

function listPushKinds(user) {
  return server.pushMessages.filter((message) => message.userId === user.id).map((message) => message.kind);
}

/** Stops the server first, because a shutdown waits for every delivery in progress. */
async function listTripSmsTexts(user) {
  await server.stop();
  return server.smsSender.messages
    .filter((message) => message.phone === user.phone && message.kind !== 'sign_in')
    .map((message) => message.text);
}

describe('notifications', () => {
  useSharedServer();

  it("reach the rider's socket for accepted, within 500 m, arrived and completed", async () => {
    const { rider, driver, trip, hail } = await createSearchingTrip();
    const { events } = await recordEvents(rider);

    await driver.acceptHail(hail.id);
    await driver.sendPing(moveNorth(trip.pickup, 0.49));
    await driver.markArrived(trip.id);
    await driver.startTrip(trip.id);
    await driver.completeTrip(trip.id, { fare: '120', track: [] });

    await expect
      .poll(() => events.notification.map(({ kind }) => kind))
      .toEqual(['accepted', 'within-500m', 'arrived', 'completed']);
  });

  it.each([
    { distancesKm: [0.51], expectedKinds: ['accepted'] },
    { distancesKm: [0.4, 0.7, 0.3], expectedKinds: ['accepted', 'within-500m'] },
  ])('are $expectedKinds after pings at $distancesKm km', async ({ distancesKm, expectedKinds }) => {
    const { rider, driver, trip } = await createAcceptedTrip();

    for (const distanceKm of distancesKm) await driver.sendPing(moveNorth(trip.pickup, distanceKm));

    expect(listPushKinds(rider)).toEqual(expectedKinds);
  });

  it('omit within-500m once the driver has arrived', async () => {
    const { rider, driver, trip } = await createArrivedTrip();

    await driver.sendPing(trip.pickup);

    expect(listPushKinds(rider)).toEqual(['accepted', 'arrived']);
  });

  it('are not sent again for a repeated command', async () => {
    const { rider, driver, trip } = await createArrivedTrip();

    await driver.markArrived(trip.id);

    expect(listPushKinds(rider)).toEqual(['accepted', 'arrived']);
  });

  it.each([
    ['driver', ['accepted', 'cancelled']],
    ['rider', ['accepted']],
  ])('after the %s cancels are %j', async (role, expectedKinds) => {
    const { trip, ...participants } = await createAcceptedTrip();

    await participants[role].cancelTrip(trip.id);

    expect(listPushKinds(participants.rider)).toEqual(expectedKinds);
  });
});

describe('the SMS fallback', () => {
  useServerPerTest();

  it('sends a rider whose app is closed one SMS in a whole trip, on arrival', async () => {
    const { rider, driver } = await createCompletedTrip();

    expect(await listTripSmsTexts(rider)).toEqual([
      `Your Tipahiya driver has arrived. Look for vehicle ${driver.profile.vehicleNo}.`,
    ]);
  });

  it('sends a cancellation that a connected app does not acknowledge', async () => {
    const { rider, driver, trip } = await createAcceptedTrip();
    await recordEvents(rider, { acknowledgesNotifications: false });

    await driver.cancelTrip(trip.id);

    expect(await listTripSmsTexts(rider)).toEqual([
      'Your Tipahiya trip was cancelled. Open the app to search again.',
    ]);
  });

  it('sends nothing when the app acknowledges', async () => {
    const { rider, driver, trip } = await createAcceptedTrip();
    const { socket, events } = await recordEvents(rider);

    await driver.markArrived(trip.id);
    await expect.poll(() => events.notification).toHaveLength(1);
    // Messages on one socket are ordered, so this reply shows that the server has read the acknowledgement.
    await socket.emitWithAck('ping', trip.pickup);

    expect(await listTripSmsTexts(rider)).toEqual([]);
  });
});

describe('a daily limit of zero trip messages', () => {
  useServerPerTest({ settings: { SMS_TRIP_LIMIT_PER_DAY: '0' } });

  it('stops the SMS fallback, but neither sign-in nor the trip', async () => {
    const { rider } = await createCompletedTrip();

    expect(await listTripSmsTexts(rider)).toEqual([]);
  });
});
