import { beforeEach, describe, expect, it } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../support/geography.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest, createAcceptedTrip, createSearchingTrip } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

useSharedServer();

let pickup;
beforeEach(() => {
  pickup = createIsolatedPoint();
});

function createDriverAtKm(distanceKm, profileFields) {
  return createOnlineDriver(moveNorth(pickup, distanceKm), profileFields);
}

async function startSearch() {
  const rider = await createRider();
  return { rider, trip: await rider.createTrip(buildTripRequest({ ...pickup, note: 'Flat 12' })) };
}

describe('the first round', () => {
  it('sends a nearby driver a 30 s hail with no note and no name', async () => {
    const { events } = await recordEvents(await createDriverAtKm(1));

    const { trip } = await startSearch();

    await expect
      .poll(() => events.hail)
      .toEqual([
        {
          id: expect.any(String),
          tripId: trip.id,
          pickup: { ...pickup, text: 'Market Road' },
          drop: trip.drop,
          pickupDistanceKm: 1,
          routeDistanceKm: 4,
          expiresInMs: 30_000,
        },
      ]);
  });

  it.each([
    { distancesKm: [0.1, 2.9, 3.1], expectedHailCounts: [1, 1, 0] },
    { distancesKm: [3.1, 4.9, 5.1], expectedHailCounts: [1, 1, 0] },
  ])(
    'gives drivers at $distancesKm km $expectedHailCounts hails',
    async ({ distancesKm, expectedHailCounts }) => {
      const drivers = await Promise.all(distancesKm.map((distanceKm) => createDriverAtKm(distanceKm)));

      await startSearch();

      const hailsByDriver = await Promise.all(drivers.map((driver) => driver.listHails()));
      expect(hailsByDriver.map((hails) => hails.length)).toEqual(expectedHailCounts);
    },
  );

  it.each([
    ['of another mode', () => createDriverAtKm(1, { mode: 'taxi' })],
    ['who is offline', () => createDriverAtKm(1).then((driver) => driver.setOnline(false))],
    [
      'whose location is 2 minutes old',
      () => createDriverAtKm(1).then(() => server.clock.advanceTime(120_000)),
    ],
    ['who is on a trip', () => createAcceptedTrip({ pickup })],
  ])('does not hail a driver %s', async (_description, createIneligibleDriver) => {
    await createIneligibleDriver();

    const { trip } = await startSearch();

    expect(trip.hailedDriverCount).toBe(0);
  });
});

describe('later rounds', () => {
  it.each([
    [5000, [{ expiresInMs: 30_000 }]],
    [60_000, [{ expiresInMs: 30_000 }]],
    [65_000, []],
  ])('give a driver who is first in range after %d ms the hails %j', async (elapsedMs, expectedHails) => {
    await startSearch();
    const driver = await createDriverAtKm(1);

    await server.clock.advanceTime(elapsedMs);

    expect(await driver.listHails()).toMatchObject(expectedHails);
  });

  it('tell the rider when the number of hailed drivers grows', async () => {
    const { rider } = await startSearch();
    const { events } = await recordEvents(rider);
    await createDriverAtKm(1);

    await server.clock.advanceTime(5000);

    await expect.poll(() => events.trip_update).toMatchObject([{ hailedDriverCount: 1 }]);
  });

  it('do not hail a driver whose hail is still pending', async () => {
    const { driver, hail } = await createSearchingTrip();

    await server.clock.advanceTime(5000);

    expect(await driver.listHails()).toMatchObject([{ id: hail.id, expiresInMs: 25_000 }]);
  });

  it('hail a driver again after a timeout, and count that driver once', async () => {
    const { rider, driver, trip } = await createSearchingTrip();

    await server.clock.advanceTime(30_000);

    expect(await driver.listHails()).toMatchObject([{ expiresInMs: 30_000 }]);
    expect(await rider.getTrip(trip.id)).toMatchObject({ hailedDriverCount: 1 });
  });

  it('do not hail a driver who ignored the trip', async () => {
    const { driver, hail } = await createSearchingTrip();
    await driver.ignoreHail(hail.id);

    await server.clock.advanceTime(30_000);

    expect(await driver.listHails()).toEqual([]);
  });

  it('do not widen the radius while a driver within 3 km holds a hail', async () => {
    const distantDriver = await createDriverAtKm(4);
    await createSearchingTrip({ pickup });

    await server.clock.advanceTime(5000);

    expect(await distantDriver.listHails()).toEqual([]);
  });

  it('widen the radius when every driver within 3 km has ignored the trip', async () => {
    const distantDriver = await createDriverAtKm(4);
    const { driver, hail } = await createSearchingTrip({ pickup });
    await driver.ignoreHail(hail.id);

    await server.clock.advanceTime(5000);

    expect(await distantDriver.listHails()).toHaveLength(1);
  });

  it('keep the widened radius after a driver comes within 3 km', async () => {
    await startSearch();
    await createDriverAtKm(1);
    const distantDriver = await createDriverAtKm(4);

    await server.clock.advanceTime(5000);

    expect(await distantDriver.listHails()).toHaveLength(1);
  });
});

describe('the end of a search', () => {
  it('comes at 90 s as no_driver', async () => {
    const { rider, trip } = await startSearch();

    await server.clock.advanceTime(89_000);
    expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'searching' });

    await server.clock.advanceTime(1000);
    expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'no_driver' });
  });

  it('comes on time across a restart of the server', async () => {
    const { rider, trip } = await startSearch();
    await server.stop();
    await server.start();

    await server.clock.advanceTime(90_000);

    expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'no_driver' });
  });

  it('withdraws the hails when the rider cancels', async () => {
    const { rider, driver, trip, hail } = await createSearchingTrip();
    const { events } = await recordEvents(driver);

    await rider.cancelTrip(trip.id);

    await expect
      .poll(() => events.hail_expired)
      .toEqual([{ hailId: hail.id, tripId: trip.id, reason: 'cancelled' }]);
  });
});
