import { describe, expect, it } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../support/geography.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createSearchingTrip } from '../support/trips.ts';
import { createRider, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

describe('a socket ping', () => {
  it("is stored as the driver's location", async () => {
    const driver = await createVerifiedDriver();
    const { socket } = await recordEvents(driver);

    await socket.emitWithAck('ping', { lat: 12.5, lng: 77.5 });

    expect(await driver.getDriverProfile()).toMatchObject({ location: { lat: 12.5, lng: 77.5 } });
  });

  it('replaces an earlier ping of the same batch', async () => {
    const driver = await createVerifiedDriver();
    const { socket } = await recordEvents(driver);

    socket.emit('ping', { lat: 12.5, lng: 77.5 });
    await socket.emitWithAck('ping', { lat: 12.6, lng: 77.6 });

    expect(await driver.getDriverProfile()).toMatchObject({ location: { lat: 12.6, lng: 77.6 } });
  });

  it("reaches the trip's rider with the server's time", async () => {
    const { rider, driver, trip } = await createAcceptedTrip();
    const { events } = await recordEvents(rider);
    const { socket } = await recordEvents(driver);
    const location = moveNorth(trip.pickup, 0.8);

    socket.emit('ping', location);

    const at = server.clock.getCurrentTime().toISOString();
    await expect.poll(() => events.driver_ping).toEqual([{ tripId: trip.id, ...location, at }]);
  });

  it('is refused from a rider', async () => {
    const { socket } = await recordEvents(await createRider());

    expect(await socket.emitWithAck('ping', createIsolatedPoint())).toMatchObject({ code: 'WRONG_ROLE' });
  });

  it('is refused beyond 120 a minute', async () => {
    const { socket } = await recordEvents(await createVerifiedDriver());
    const location = createIsolatedPoint();

    const errors = await Promise.all(Array.from({ length: 121 }, () => socket.emitWithAck('ping', location)));

    expect(errors.filter(Boolean)).toMatchObject([{ code: 'RATE_LIMITED' }]);
  });
});

describe('an HTTP ping', () => {
  it('returns the pending hails of an idle driver', async () => {
    const { driver, trip, hail } = await createSearchingTrip();

    expect(await driver.sendPing(trip.pickup)).toEqual({ hails: [hail], tripVersion: null });
  });

  it('returns the version of the active trip', async () => {
    const { driver, trip } = await createAcceptedTrip();

    expect(await driver.sendPing(trip.pickup)).toEqual({ hails: [], tripVersion: trip.version });
  });
});

it("gives the rider the age of the driver's location", async () => {
  const { rider, trip } = await createAcceptedTrip();

  await server.clock.advanceTime(45_000);

  expect(await rider.getTrip(trip.id)).toHaveProperty('driver.location.ageMs', 45_000);
});
