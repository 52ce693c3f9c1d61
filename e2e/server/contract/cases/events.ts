import { connectSocket } from '@tipahiya/api-client';
import { driverProfileSchema, HAIL_TIMEOUT_MS, hailSchema, tripSchema } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../../support/geography.ts';
import { recordEvents } from '../../support/sockets.ts';
import { server } from '../../support/test-server.ts';
import { createAcceptedTrip, createSearchingTrip } from '../../support/trips.ts';
import {
  createAnonymousClient,
  createOnlineDriver,
  createPendingDriver,
  createRider,
} from '../../support/users.ts';
import { validateValue } from '../assertions.ts';

export function defineEventTests() {
  it('refuses a handshake without a session', async () => {
    const connection = connectSocket(createAnonymousClient(), { reconnection: false });

    await expect(connection).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });

  it('closes the socket at sign-out', async () => {
    const rider = await createRider();
    const { socket } = await recordEvents(rider);

    await rider.signOut();

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('sends hail to a nearby driver', async () => {
    const driver = await createOnlineDriver(createIsolatedPoint());
    const { events } = await recordEvents(driver);

    const { hail } = await createSearchingTrip({ driver });

    await expect.poll(() => events.hail).toEqual([validateValue(hailSchema, hail)]);
  });

  it.each([
    ['taken', (search) => search.driver.acceptHail(search.hail.id)],
    ['cancelled', (search) => search.rider.cancelTrip(search.trip.id)],
    ['timeout', () => server.clock.advanceTime(HAIL_TIMEOUT_MS)],
    ['driver_unavailable', (_search, hailedDriver) => hailedDriver.setOnline(false)],
  ])('sends hail_expired with the reason %s', async (reason, expireHail) => {
    const pickup = createIsolatedPoint();
    const hailedDriver = await createOnlineDriver(pickup);
    const search = await createSearchingTrip({ pickup });
    const [hail] = await hailedDriver.listHails();
    const { events } = await recordEvents(hailedDriver);

    await expireHail(search, hailedDriver);

    await expect.poll(() => events.hail_expired).toEqual([{ hailId: hail.id, tripId: hail.tripId, reason }]);
  });

  it.each(['rider', 'driver'])("sends trip_update with the %s's view of the trip", async (role) => {
    const search = await createSearchingTrip();
    const { events } = await recordEvents(search[role]);

    await search.driver.acceptHail(search.hail.id);

    const expectedTrip = validateValue(tripSchema, await search[role].getTrip(search.trip.id));
    await expect.poll(() => events.trip_update).toEqual([expectedTrip]);
  });

  it("forwards the driver's ping to the rider as driver_ping", async () => {
    const { rider, driver, trip } = await createAcceptedTrip();
    const { events } = await recordEvents(rider);
    const { socket } = await recordEvents(driver);
    const location = moveNorth(trip.pickup, 0.8);

    expect(await socket.emitWithAck('ping', location)).toBeUndefined();

    const at = server.clock.getCurrentTime().toISOString();
    await expect.poll(() => events.driver_ping).toEqual([{ tripId: trip.id, ...location, at }]);
  });

  it.each([
    ['INVALID_INPUT', createPendingDriver, { lat: 91, lng: 77 }],
    ['WRONG_ROLE', createRider, { lat: 12, lng: 77 }],
  ])('refuses a ping with %s', async (code, createUser, location) => {
    const { socket } = await recordEvents(await createUser());

    expect(await socket.emitWithAck('ping', location)).toMatchObject({ code });
  });

  it('sends each notification of a trip once', async () => {
    const { rider, driver, trip, hail } = await createSearchingTrip();
    const { events } = await recordEvents(rider);

    await driver.acceptHail(hail.id);
    await driver.sendPing(moveNorth(trip.pickup, 0.4));
    await driver.sendPing(moveNorth(trip.pickup, 0.2));
    await driver.markArrived(trip.id);
    await driver.startTrip(trip.id);
    await driver.completeTrip(trip.id, { fare: '120', track: [] });

    const payload = { tripId: trip.id, vehicleNo: driver.profile.vehicleNo };
    const expectedKinds = ['accepted', 'within-500m', 'arrived', 'completed'];
    await expect.poll(() => events.notification).toEqual(expectedKinds.map((kind) => ({ kind, payload })));
  });

  it('notifies the rider when the driver cancels', async () => {
    const { rider, driver, trip } = await createAcceptedTrip();
    const { events } = await recordEvents(rider);

    await driver.cancelTrip(trip.id);

    await expect.poll(() => events.notification).toMatchObject([{ kind: 'cancelled' }]);
  });

  it('sends driver_profile_update when the operator rejects a driver', async () => {
    const driver = await createPendingDriver();
    const { events } = await recordEvents(driver);

    await server.setVerification(driver.id, 'rejected', 'Expired badge');
    await server.clock.advanceTime(1000);

    await expect.poll(() => events.driver_profile_update).toHaveLength(1);
    const profile = validateValue(driverProfileSchema, events.driver_profile_update[0]);
    expect(profile).toMatchObject({ verification: 'rejected', rejectionReason: 'Expired badge' });
  });
}
