import { expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest, createAcceptedTrip, createSearchingTrip } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

useSharedServer();

/** Returns `tripCount` searches from one pickup, each of which has hailed all of `driverCount` drivers. */
async function createCompetingSearches({ tripCount, driverCount }) {
  const pickup = createIsolatedPoint();
  const drivers = await Promise.all(Array.from({ length: driverCount }, () => createOnlineDriver(pickup)));
  const riders = await Promise.all(Array.from({ length: tripCount }, () => createRider()));
  await Promise.all(riders.map((rider) => rider.createTrip(buildTripRequest(pickup))));
  const hailsByDriver = await Promise.all(drivers.map((driver) => driver.listHails()));
  return { riders, drivers, hailsByDriver };
}

function acceptAllHails({ drivers, hailsByDriver }) {
  return drivers.flatMap((driver, index) => hailsByDriver[index].map((hail) => driver.acceptHail(hail.id)));
}

it('assigns the trip to the driver who accepts', async () => {
  const { rider, driver, trip, hail } = await createSearchingTrip();

  await driver.acceptHail(hail.id);

  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'accepted', driverId: driver.id });
});

it('gives 50 simultaneous accepts one winner and 49 TRIP_ALREADY_ASSIGNED', async () => {
  const searches = await createCompetingSearches({ tripCount: 1, driverCount: 50 });

  expect(await countOutcomes(acceptAllHails(searches))).toEqual({ OK: 1, TRIP_ALREADY_ASSIGNED: 49 });
});

it('gives one trip to a driver who accepts two hails at once', async () => {
  const searches = await createCompetingSearches({ tripCount: 2, driverCount: 1 });

  expect(await countOutcomes(acceptAllHails(searches))).toEqual({ OK: 1, ACTIVE_TRIP_EXISTS: 1 });
});

it('keeps the other trip searching when a driver accepts two hails at once', async () => {
  const searches = await createCompetingSearches({ tripCount: 2, driverCount: 1 });

  await Promise.allSettled(acceptAllHails(searches));

  const responses = await Promise.all(searches.riders.map((rider) => rider.getActiveTrip()));
  expect(responses.map(({ trip }) => trip.status).sort()).toEqual(['accepted', 'searching']);
});

it('does not deadlock when 10 drivers accept the hails of 5 trips at once', async () => {
  const searches = await createCompetingSearches({ tripCount: 5, driverCount: 10 });

  const counts = await countOutcomes(acceptAllHails(searches));

  expect(counts.OK).toBe(5);
  expect(counts.INTERNAL_ERROR).toBeUndefined();
});

it('tells the other drivers that the trip is taken', async () => {
  const { drivers, hailsByDriver } = await createCompetingSearches({ tripCount: 1, driverCount: 2 });
  const [[winningHail], [losingHail]] = hailsByDriver;
  const { events } = await recordEvents(drivers[1]);

  await drivers[0].acceptHail(winningHail.id);

  await expect
    .poll(() => events.hail_expired)
    .toEqual([{ hailId: losingHail.id, tripId: losingHail.tripId, reason: 'taken' }]);
});

it("expires the winner's hails for other trips", async () => {
  const { drivers, hailsByDriver } = await createCompetingSearches({ tripCount: 2, driverCount: 1 });

  await drivers[0].acceptHail(hailsByDriver[0][0].id);

  expect(await drivers[0].listHails()).toEqual([]);
});

it('changes nothing when the winner repeats the accept', async () => {
  const { driver, trip, hail } = await createAcceptedTrip();

  expect(await driver.acceptHail(hail.id)).toEqual(trip);
});

it('refuses a hail that is 30 s old', async () => {
  const { driver, hail } = await createSearchingTrip();
  await server.clock.advanceTime(30_000);

  expect(await getOutcome(driver.acceptHail(hail.id))).toBe('HAIL_EXPIRED');
});

it('refuses the hail of a cancelled search', async () => {
  const { rider, driver, trip, hail } = await createSearchingTrip();
  await rider.cancelTrip(trip.id);

  expect(await getOutcome(driver.acceptHail(hail.id))).toBe('HAIL_EXPIRED');
});

it('refuses a driver who was rejected after the hail was sent', async () => {
  const { driver, hail } = await createSearchingTrip();
  await server.setVerification(driver.id, 'rejected');

  expect(await getOutcome(driver.acceptHail(hail.id))).toBe('DRIVER_NOT_VERIFIED');
});

it("answers NOT_FOUND for another driver's hail", async () => {
  const { drivers, hailsByDriver } = await createCompetingSearches({ tripCount: 1, driverCount: 2 });

  expect(await getOutcome(drivers[0].acceptHail(hailsByDriver[1][0].id))).toBe('NOT_FOUND');
});
