import { expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { getOutcome } from '../support/outcomes.ts';
import { useSharedServer } from '../support/test-server.ts';
import { createCompletedTrip, createTripInProgress } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

useSharedServer();

function rateTrip({ rider, trip }, fields = {}) {
  return rider.rateTrip({ tripId: trip.id, driverStars: 4, appStars: 5, ...fields });
}

it('shows the rating on the trip', async () => {
  const { rider, trip } = await createCompletedTrip();

  await rateTrip({ rider, trip }, { comment: 'ಚೆನ್ನಾಗಿತ್ತು' });

  expect(await rider.getTrip(trip.id)).toMatchObject({
    rating: { driverStars: 4, appStars: 5, comment: 'ಚೆನ್ನಾಗಿತ್ತು' },
  });
});

it("keeps the driver's average exact under parallel ratings", async () => {
  const driver = await createOnlineDriver(createIsolatedPoint());
  const starCounts = [5, 4, 4, 1, 5, 3];
  const completedTrips = [];
  while (completedTrips.length < starCounts.length)
    completedTrips.push(await createCompletedTrip({ driver }));

  await Promise.all(starCounts.map((driverStars, index) => rateTrip(completedTrips[index], { driverStars })));

  expect(await driver.getDriverProfile()).toMatchObject({ ratingAvg: 3.67, ratingCount: 6 });
});

it('counts parallel copies of one rating once', async () => {
  const completedTrip = await createCompletedTrip();

  await Promise.all(Array.from({ length: 5 }, () => rateTrip(completedTrip)));

  expect(await completedTrip.driver.getDriverProfile()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

it('refuses a second rating with other stars', async () => {
  const completedTrip = await createCompletedTrip();
  await rateTrip(completedTrip, { driverStars: 4 });

  expect(await getOutcome(rateTrip(completedTrip, { driverStars: 1 }))).toBe('TRIP_ALREADY_RATED');
});

it('refuses a rating of a trip in progress', async () => {
  expect(await getOutcome(rateTrip(await createTripInProgress()))).toBe('INVALID_TRIP_STATUS');
});

it("refuses a rating of another rider's trip", async () => {
  const { trip } = await createCompletedTrip();

  expect(await getOutcome(rateTrip({ rider: await createRider(), trip }))).toBe('NOT_FOUND');
});

it.each([
  [300, 'OK'],
  [301, 'INVALID_INPUT'],
])('answers a comment of %d emoji with %s', async (length, expectedOutcome) => {
  const rating = rateTrip(await createCompletedTrip(), { comment: '👍'.repeat(length) });

  expect(await getOutcome(rating)).toBe(expectedOutcome);
});
