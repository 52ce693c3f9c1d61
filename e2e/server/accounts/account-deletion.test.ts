import { describe, expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip, settleTip } from '../support/trips.ts';
import { createRider, signIn } from '../support/users.ts';

useSharedServer();

it.each(['rider', 'driver'])('refuses to delete a %s who is on a trip', async (role) => {
  const participants = await createAcceptedTrip();

  expect(await getOutcome(participants[role].deleteAccount())).toBe('ACTIVE_TRIP_EXISTS');
});

it('erases the name and the phone number', async () => {
  const rider = await createRider();

  await rider.deleteAccount();

  expect(await server.runSql('SELECT name, phone FROM users WHERE id = $1', [rider.id])).toEqual([
    { name: '', phone: null },
  ]);
});

it('revokes the session', async () => {
  const rider = await createRider();

  await rider.deleteAccount();

  expect(await getOutcome(rider.getUser())).toBe('UNAUTHENTICATED');
});

it('gives the number a new account at its next sign-in', async () => {
  const rider = await createRider();
  await rider.deleteAccount();
  await server.clock.advanceTime(30_000);

  const user = await signIn(rider.phone);

  expect(user.id).not.toBe(rider.id);
});

describe("a rider's deletion", () => {
  it('erases the addresses of their trips and keeps the amounts', async () => {
    const { rider, driver, trip } = await createCompletedTrip({ fare: '120', distanceKm: 5.4 });

    await rider.deleteAccount();

    const erasedAddress = { lat: 0, lng: 0, text: '' };
    expect(await driver.getTrip(trip.id)).toMatchObject({
      pickup: erasedAddress,
      drop: erasedAddress,
      fare: '120.00',
      tip: '16',
    });
  });

  it('erases the addresses of a history that takes several statements', async () => {
    const { rider, trip } = await createCompletedTrip();
    await server.runSql(
      `INSERT INTO trips SELECT past_trip.* FROM trips, generate_series(1, 2000) n,
        jsonb_populate_record(trips, jsonb_build_object('id', md5(n::text))) past_trip WHERE trips.id = $1`,
      [trip.id],
    );

    await rider.deleteAccount();

    const rows = await server.runSql(
      'SELECT pickup_text, count(*) FROM trips WHERE rider_id = $1 GROUP BY 1',
      [rider.id],
    );
    expect(rows).toEqual([{ pickup_text: '', count: '2001' }]);
  });

  it('erases their comments and keeps the stars', async () => {
    const { rider, trip } = await createCompletedTrip();
    await rider.rateTrip({ tripId: trip.id, driverStars: 4, appStars: 5, comment: 'Dropped me at flat 12' });

    await rider.deleteAccount();

    const rows = await server.runSql('SELECT driver_stars, comment FROM ratings WHERE trip_id = $1', [
      trip.id,
    ]);
    expect(rows).toEqual([{ driver_stars: 4, comment: '' }]);
  });

  it('deletes their favourites', async () => {
    const rider = await createRider();
    await rider.createFavouriteAddress({ label: 'Home', lat: 12.9, lng: 77.6, text: 'Market Road' });

    await rider.deleteAccount();

    expect(await server.runSql('SELECT * FROM favourite_addresses WHERE rider_id = $1', [rider.id])).toEqual(
      [],
    );
  });
});

describe("a driver's deletion", () => {
  it('is refused while tips are owed', async () => {
    const { driver } = await createCompletedTrip();

    expect(await getOutcome(driver.deleteAccount())).toBe('TIP_BALANCE_UNSETTLED');
  });

  it("removes the driver from the rider's trip and keeps the amounts", async () => {
    const { rider, driver, trip } = await createCompletedTrip({ fare: '120', distanceKm: 5.4 });
    await settleTip(trip);

    await driver.deleteAccount();

    expect(await rider.getTrip(trip.id)).toMatchObject({ driver: null, fare: '120.00', tip: '16' });
  });
});
