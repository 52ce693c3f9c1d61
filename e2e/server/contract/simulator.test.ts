import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import { beforeEach, describe, expect, it } from 'vitest';
import { createIsolatedPoint, moveNorth } from '../support/geography.ts';
import { server } from '../support/test-server.ts';
import { buildTripRequest } from '../support/trips.ts';
import { createRider } from '../support/users.ts';
import { DEVELOPMENT_SERVERS, signInWithFixedCode, useDevelopmentServer } from './development-servers.ts';

async function startSearch({ distanceKm = 4, ...fields } = {}) {
  const rider = await createRider();
  const pickup = createIsolatedPoint();
  const drop = { ...moveNorth(pickup, distanceKm), text: 'Railway Station' };
  const { id } = await rider.createTrip(buildTripRequest(pickup, { drop, ...fields }));
  return { rider, tripId: id, getTrip: () => rider.getTrip(id) };
}

describe.each(DEVELOPMENT_SERVERS)('simulated drivers on the $name', (serverKind) => {
  const { advanceSeconds, printedLines, startTools } = useDevelopmentServer(serverKind);
  beforeEach(() => void printedLines.splice(0));

  it('complete a ride with all four notifications within a minute', async () => {
    const { rider } = await startSearch();

    await advanceSeconds(60);

    const kinds = server.pushMessages.filter(({ userId }) => userId === rider.id).map(({ kind }) => kind);
    expect(kinds).toEqual(['accepted', 'within-500m', 'arrived', 'completed']);
    expect(printedLines).toEqual([]);
  });

  it('bill each mode by a track of about 1.3 times the route, at the meter fare', async () => {
    const searches = [
      await startSearch({ mode: 'auto', tipRate: '3', distanceKm: 4 }),
      await startSearch({ mode: 'taxi', tipRate: '4', distanceKm: 1 }),
      await startSearch({ mode: 'ac_cab', tipRate: '5', distanceKm: 199 }),
    ];

    await advanceSeconds(60);

    const trips = await Promise.all(searches.map(({ getTrip }) => getTrip()));
    expect(trips.map((trip) => trip.fare)).toEqual(['94.00', '100.00', '7247.00']);
    for (const trip of trips) expect(trip.actualDistanceKm / trip.routeDistanceKm).toBeCloseTo(1.3, 1);
  });

  it('continue a trip after a restart', async () => {
    const { getTrip } = await startSearch();
    await advanceSeconds(10);

    await startTools();
    await advanceSeconds(50);

    expect(await getTrip()).toMatchObject({ status: 'completed', distanceSource: 'track' });
  });

  it('answer the next search after a cancellation, with a message', async () => {
    const { rider, tripId } = await startSearch();
    await advanceSeconds(10);
    await rider.cancelTrip(tripId);

    const { getTrip } = await startSearch();
    await advanceSeconds(10);

    expect(await getTrip()).toMatchObject({
      status: 'accepted',
      hailedDriverCount: 2,
      messages: [{ phrase: 'on_my_way' }],
    });
  });

  it('accept only once the online test driver has stopped sending pings', async () => {
    const testDriver = await signInWithFixedCode(TEST_LOGINS.driver.phone);
    await testDriver.setOnline(true);
    await testDriver.sendPing(createIsolatedPoint());
    const { getTrip } = await startSearch();

    await advanceSeconds(40);
    expect(await getTrip()).toMatchObject({ status: 'searching' });

    await advanceSeconds(15);
    expect(await getTrip()).toMatchObject({ status: 'accepted' });
  });
});
