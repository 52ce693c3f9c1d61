import { expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { buildTripRequest } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

useServerPerTest();

/** Returns at second 8 of a search, when the round that was due at second 5 has run and hailed `driver`. */
async function runLateRound() {
  const pickup = createIsolatedPoint();
  const rider = await createRider();
  await rider.createTrip(buildTripRequest(pickup));
  const driver = await createOnlineDriver(pickup);
  await server.stop();
  await server.clock.advanceTime(7000);
  await server.start();
  await server.clock.advanceTime(1000);
  return { pickup, driver };
}

it('does not delay the round after a late one', async () => {
  const { pickup } = await runLateRound();
  const newDriver = await createOnlineDriver(pickup);

  await server.clock.advanceTime(2000);

  expect(await newDriver.listHails()).toMatchObject([{ expiresInMs: 30_000 }]);
});

it('hails the driver of a late round again as soon as that hail times out', async () => {
  const { driver } = await runLateRound();

  await server.clock.advanceTime(30_000);

  expect(await driver.listHails()).toMatchObject([{ expiresInMs: 30_000 }]);
});
