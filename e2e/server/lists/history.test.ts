import { expect, it } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip } from '../support/trips.ts';

useSharedServer();

it.each(['rider', 'driver'])("lists the %s's completed trips, newest first", async (role) => {
  const { trip: olderTrip, ...participants } = await createCompletedTrip();
  await server.clock.advanceTime(1000);
  const { trip: newerTrip } = await createCompletedTrip(participants);

  const page = await participants[role].listCompletedTrips();

  expect(page).toMatchObject({ items: [{ id: newerTrip.id }, { id: olderTrip.id }], nextCursor: null });
});

it('omits cancelled and active trips', async () => {
  const { rider, trip } = await createAcceptedTrip();
  await rider.cancelTrip(trip.id);
  await createAcceptedTrip({ rider });

  expect(await rider.listCompletedTrips()).toEqual({ items: [], nextCursor: null });
});

it('returns each of 23 trips with the same completion time once, over two pages', async () => {
  const { rider, driver, trip } = await createCompletedTrip();
  const tripIds = [trip.id];
  while (tripIds.length < 23) tripIds.push((await createCompletedTrip({ rider, driver })).trip.id);

  const firstPage = await rider.listCompletedTrips();
  const secondPage = await rider.listCompletedTrips(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(tripIds.sort());
  expect(secondPage.nextCursor).toBeNull();
});
