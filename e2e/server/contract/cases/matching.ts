import {
  HAIL_TIMEOUT_MS,
  hailSchema,
  pingResponseSchema,
  SEARCH_ROUND_INTERVAL_MS,
  SEARCH_TIMEOUT_MS,
  tripSchema,
} from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../../support/geography.ts';
import { server } from '../../support/test-server.ts';
import { buildTripRequest, createSearchingTrip } from '../../support/trips.ts';
import { createOnlineDriver, createRider, createVerifiedDriver } from '../../support/users.ts';
import { expectNoContent, expectRefusal, validateResponse } from '../assertions.ts';

export function defineMatchingTests() {
  it('creates one searching trip for a repeated request', async () => {
    const rider = await createRider();
    const request = buildTripRequest();

    const trip = await validateResponse(rider.sendRequest('POST', '/trips', request), tripSchema, 201);

    expect(trip).toMatchObject({
      ...request,
      status: 'searching',
      routeDistanceKm: 4,
      searchExpiresInMs: 90_000,
    });
    expect(await rider.createTrip(request)).toEqual(trip);
  });

  it.each([
    ['TIP_RATE_CHANGED', { tipRate: '2.00' }],
    ['ROUTE_TOO_LONG', { drop: { lat: 28.6, lng: 77.2, text: 'Delhi' } }],
    ['INVALID_INPUT', { mode: 'bus' }],
  ])('refuses a search with %s', async (expectedCode, fields) => {
    const rider = await createRider();

    await expectRefusal(
      rider.sendRequest('POST', '/trips', { ...buildTripRequest(), ...fields }),
      expectedCode,
    );
  });

  it('refuses a second active trip', async () => {
    const { rider } = await createSearchingTrip();

    await expectRefusal(rider.sendRequest('POST', '/trips', buildTripRequest()), 'ACTIVE_TRIP_EXISTS');
  });

  it.each([
    [[1, 2, 4], 2],
    [[4, 6], 1],
  ])('with drivers at %j km, hails %i', async (distancesKm, expectedCount) => {
    const pickup = createIsolatedPoint();
    for (const distanceKm of distancesKm) await createOnlineDriver(moveNorth(pickup, distanceKm));
    const rider = await createRider();

    const trip = await rider.createTrip(buildTripRequest(pickup));

    expect(trip.hailedDriverCount).toBe(expectedCount);
  });

  it('hails a driver who comes online during the search', async () => {
    const { trip } = await createSearchingTrip();
    const lateDriver = await createOnlineDriver(moveNorth(trip.pickup, 2));

    await server.clock.advanceTime(SEARCH_ROUND_INTERVAL_MS);

    const hails = await validateResponse(lateDriver.sendRequest('GET', '/hails'), hailSchema.array());
    expect(hails).toMatchObject([{ tripId: trip.id, pickupDistanceKm: 2, expiresInMs: 30_000 }]);
  });

  it('ends a search after 90 s', async () => {
    const { rider, trip } = await createSearchingTrip();

    await server.clock.advanceTime(SEARCH_TIMEOUT_MS);

    expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'no_driver', searchExpiresInMs: null });
  });

  it('answers an HTTP ping with the pending hails', async () => {
    const { driver, trip, hail } = await createSearchingTrip();

    const body = await validateResponse(
      driver.sendRequest('POST', '/drivers/me/ping', trip.pickup),
      pingResponseSchema,
    );

    expect(body).toEqual({ hails: [hail], tripVersion: null });
  });

  it('assigns the trip once to a driver who accepts twice', async () => {
    const { driver, hail } = await createSearchingTrip();

    const trip = await validateResponse(driver.sendRequest('POST', `/hails/${hail.id}/accept`), tripSchema);

    expect(trip).toMatchObject({ status: 'accepted', driverId: driver.id, riderFirstName: 'Test' });
    expect(await driver.acceptHail(hail.id)).toEqual(trip);
  });

  it('refuses the second driver who accepts', async () => {
    const pickup = createIsolatedPoint();
    const secondDriver = await createOnlineDriver(pickup);
    const { driver, hail } = await createSearchingTrip({ pickup });
    const [secondHail] = await secondDriver.listHails();
    await driver.acceptHail(hail.id);

    await expectRefusal(
      secondDriver.sendRequest('POST', `/hails/${secondHail.id}/accept`),
      'TRIP_ALREADY_ASSIGNED',
    );
  });

  it('refuses a hail after 30 s', async () => {
    const { driver, hail } = await createSearchingTrip();
    await server.clock.advanceTime(HAIL_TIMEOUT_MS);

    await expectRefusal(driver.sendRequest('POST', `/hails/${hail.id}/accept`), 'HAIL_EXPIRED');
  });

  it('sends no further hail to a driver who ignored the trip', async () => {
    const { driver, hail } = await createSearchingTrip();

    await expectNoContent(driver.sendRequest('POST', `/hails/${hail.id}/ignore`));
    await server.clock.advanceTime(SEARCH_ROUND_INTERVAL_MS);

    expect(await driver.listHails()).toEqual([]);
  });

  it.each(['accept', 'ignore'])("refuses to %s another driver's hail", async (command) => {
    const { hail } = await createSearchingTrip();
    const otherDriver = await createVerifiedDriver();

    await expectRefusal(otherDriver.sendRequest('POST', `/hails/${hail.id}/${command}`), 'NOT_FOUND');
  });
}
