import { expect, it } from 'vitest';
import { interruptAtTripLock } from '../support/locks.ts';
import { getOutcome } from '../support/outcomes.ts';
import { useSharedServer } from '../support/test-server.ts';
import { createArrivedTrip, createSearchingTrip } from '../support/trips.ts';

useSharedServer();

it('refuses a start when the trip is cancelled between its read and its write', async () => {
  const { driver, trip } = await createArrivedTrip();

  const outcome = await interruptAtTripLock(
    () => getOutcome(driver.startTrip(trip.id)),
    (transaction) =>
      transaction.execute(
        `UPDATE trips SET status = 'cancelled', cancelled_by = 'system' WHERE id = '${trip.id}'`,
      ),
  );

  expect(outcome).toBe('INVALID_TRIP_STATUS');
});

it('applies a start when only the version changes between its read and its write', async () => {
  const { driver, trip } = await createArrivedTrip();

  const startedTrip = await interruptAtTripLock(
    () => driver.startTrip(trip.id),
    (transaction) => transaction.execute(`UPDATE trips SET version = version + 1 WHERE id = '${trip.id}'`),
  );

  expect(startedTrip).toMatchObject({ status: 'in_progress', version: trip.version + 2 });
});

it('gives each of two drivers who ping at once only their own hail', async () => {
  const searches = [await createSearchingTrip(), await createSearchingTrip()];

  const replies = await Promise.all(searches.map(({ driver, trip }) => driver.sendPing(trip.pickup)));

  expect(replies).toMatchObject(searches.map(({ trip }) => ({ hails: [{ tripId: trip.id }] })));
});
