import { expect, it, onTestFinished } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../support/geography.ts';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

useSharedServer();

async function raiseAutoTipRate() {
  await server.setTipRate('auto', '4');
  onTestFinished(() => server.setTipRate('auto', '3'));
}

it('starts a 90 s search with the route distance and the current tip rate', async () => {
  const rider = await createRider();

  const trip = await rider.createTrip(buildTripRequest(createIsolatedPoint(), { tipRate: '3' }));

  expect(trip).toMatchObject({
    status: 'searching',
    searchExpiresInMs: 90_000,
    routeDistanceKm: 4,
    tipRate: '3.00',
  });
});

it('refuses a tip rate that the operator has changed since', async () => {
  const rider = await createRider();
  await raiseAutoTipRate();

  expect(await getOutcome(rider.createTrip(buildTripRequest()))).toBe('TIP_RATE_CHANGED');
  expect(await rider.getActiveTrip()).toEqual({ trip: null });
});

it.each([
  [0.04, 'ROUTE_TOO_SHORT'],
  [201, 'ROUTE_TOO_LONG'],
])('refuses a route of %d km as %s', async (distanceKm, expectedCode) => {
  const rider = await createRider();
  const pickup = createIsolatedPoint();
  const drop = { ...moveNorth(pickup, distanceKm), text: 'Railway Station' };

  expect(await getOutcome(rider.createTrip(buildTripRequest(pickup, { drop })))).toBe(expectedCode);
});

it('creates one of five different trips that a rider requests at once', async () => {
  const rider = await createRider();

  const counts = await countOutcomes(Array.from({ length: 5 }, () => rider.createTrip(buildTripRequest())));

  expect(counts).toEqual({ OK: 1, ACTIVE_TRIP_EXISTS: 4 });
});

it('hails once for five copies of one request', async () => {
  const request = buildTripRequest();
  const driver = await createOnlineDriver(request.pickup);
  const rider = await createRider();

  await Promise.all(Array.from({ length: 5 }, () => rider.createTrip(request)));

  expect(await driver.listHails()).toHaveLength(1);
});

it('accepts a repeated request after the tip rate has changed', async () => {
  const rider = await createRider();
  const request = buildTripRequest();
  const trip = await rider.createTrip(request);
  await raiseAutoTipRate();

  expect(await rider.createTrip(request)).toEqual(trip);
});

it('does not restart a cancelled trip when its request is repeated', async () => {
  const rider = await createRider();
  const request = buildTripRequest();
  await rider.createTrip(request);
  await rider.cancelTrip(request.id);

  expect(await rider.createTrip(request)).toMatchObject({ status: 'cancelled' });
});

it('refuses an existing id with another route', async () => {
  const rider = await createRider();
  const { id } = await rider.createTrip(buildTripRequest());

  expect(await getOutcome(rider.createTrip({ ...buildTripRequest(), id }))).toBe('TRIP_ID_IN_USE');
});

it("does not return another rider's trip for its id", async () => {
  const [rider, otherRider] = [await createRider(), await createRider()];
  const request = buildTripRequest();
  await rider.createTrip(request);

  expect(await getOutcome(otherRider.createTrip(request))).toBe('NOT_FOUND');
});
