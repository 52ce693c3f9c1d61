import { HISTORY_PAGE_SIZE, ratingSchema, SECOND_MS, tripPageSchema } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { server } from '../../support/test-server.ts';
import { createCompletedTrip, createTripInProgress } from '../../support/trips.ts';
import { createRider } from '../../support/users.ts';
import { expectRefusal, validateResponse } from '../assertions.ts';

function sendRating({ rider, trip }, driverStars) {
  return rider.sendRequest('POST', '/ratings', { tripId: trip.id, driverStars, appStars: 5 });
}

export function defineHistoryTests() {
  it('lists completed trips in pages, newest first', async () => {
    const rider = await createRider();
    const expectedIds = [];
    while (expectedIds.length <= HISTORY_PAGE_SIZE) {
      expectedIds.unshift((await createCompletedTrip({ rider })).trip.id);
      await server.clock.advanceTime(SECOND_MS);
    }

    const firstPage = await validateResponse(
      rider.sendRequest('GET', '/trips?status=completed'),
      tripPageSchema,
    );
    const lastPage = await rider.listCompletedTrips(firstPage.nextCursor);

    expect(firstPage.items.map((trip) => trip.id)).toEqual(expectedIds.slice(0, -1));
    expect(lastPage).toMatchObject({ items: [{ id: expectedIds.at(-1) }], nextCursor: null });
  });

  it("omits the driver's phone number from a list", async () => {
    const { rider } = await createCompletedTrip();

    const { items } = await rider.listCompletedTrips();

    expect(items[0].driver).not.toHaveProperty('phone');
  });

  it('refuses a malformed cursor', async () => {
    const rider = await createRider();

    await expectRefusal(rider.sendRequest('GET', '/trips?cursor=2'), 'INVALID_INPUT');
  });

  it("shows a rating on the rider's trip", async () => {
    const { rider, trip } = await createCompletedTrip();

    const rating = await validateResponse(sendRating({ rider, trip }, 4), ratingSchema, 201);

    expect(rating).toMatchObject({ driverStars: 4, appStars: 5, comment: '' });
    expect(await rider.getTrip(trip.id)).toMatchObject({ rating });
  });

  it("counts a repeated rating once in the driver's average", async () => {
    const firstRide = await createCompletedTrip();
    const secondRide = await createCompletedTrip({ driver: firstRide.driver });
    await sendRating(firstRide, 4);
    await sendRating(secondRide, 5);

    await validateResponse(sendRating(secondRide, 5), ratingSchema, 201);

    expect(await firstRide.driver.getDriverProfile()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  });

  it('refuses a second rating with other stars', async () => {
    const ride = await createCompletedTrip();
    await sendRating(ride, 4);

    await expectRefusal(sendRating(ride, 1), 'TRIP_ALREADY_RATED');
  });

  it('refuses a rating before completion', async () => {
    await expectRefusal(sendRating(await createTripInProgress(), 4), 'INVALID_TRIP_STATUS');
  });
}
