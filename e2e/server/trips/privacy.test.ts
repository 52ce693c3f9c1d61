import { HOUR_MS } from '@tipahiya/shared';
import { describe, expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip, createSearchingTrip } from '../support/trips.ts';
import { createRider, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

describe('the rider', () => {
  it("sees the driver's initial, vehicle, badge, phone and location, and nothing else", async () => {
    const { rider, driver, trip } = await createAcceptedTrip();

    expect((await rider.getTrip(trip.id)).driver).toEqual({
      nameInitial: 'T',
      photoUrl: null,
      vehicleNo: driver.profile.vehicleNo,
      badgeNo: driver.profile.badgeNo,
      ratingAvg: 0,
      phone: driver.phone,
      location: expect.any(Object),
    });
  });

  it("sees the driver's phone number for one hour after completion", async () => {
    const { rider, driver, trip } = await createCompletedTrip();

    await server.clock.advanceTime(HOUR_MS - 1);
    expect(await rider.getTrip(trip.id)).toHaveProperty('driver.phone', driver.phone);

    await server.clock.advanceTime(1);
    expect(await rider.getTrip(trip.id)).not.toHaveProperty('driver.phone');
  });

  it("loses the driver's phone number at once on a cancellation", async () => {
    const { rider, trip } = await createAcceptedTrip();

    expect(await rider.cancelTrip(trip.id)).not.toHaveProperty('driver.phone');
  });

  it("never gets the driver's phone number in the history list", async () => {
    const { rider } = await createCompletedTrip();

    const { items } = await rider.listCompletedTrips();

    expect(items[0].driver).not.toHaveProperty('phone');
  });

  it("does not see the driver's location after the trip", async () => {
    const { rider, trip } = await createCompletedTrip();

    expect(await rider.getTrip(trip.id)).not.toHaveProperty('driver.location');
  });
});

describe('the assigned driver', () => {
  it("sees the rider's first name, and neither their surname nor their number", async () => {
    const rider = await createRider({ name: 'Firstname Surname' });

    const { trip } = await createAcceptedTrip({ rider });

    expect(trip.riderFirstName).toBe('Firstname');
    expect(JSON.stringify(trip)).not.toContain('Surname');
    expect(JSON.stringify(trip)).not.toContain(rider.phone);
  });

  it('sees the door note only until the trip ends', async () => {
    const { driver, trip } = await createAcceptedTrip({
      pickup: { ...createIsolatedPoint(), note: 'Flat 12' },
    });

    expect(trip.pickup.note).toBe('Flat 12');
    expect(await driver.cancelTrip(trip.id)).not.toHaveProperty('pickup.note');
  });

  it("does not see the rider's rating", async () => {
    const { rider, driver, trip } = await createCompletedTrip();
    await rider.rateTrip({ tripId: trip.id, driverStars: 1, appStars: 5 });

    expect(await driver.getTrip(trip.id)).toMatchObject({ rating: null });
  });
});

describe("another user's trip", () => {
  it('is not found by a driver who was only hailed', async () => {
    const { driver, trip } = await createSearchingTrip();

    expect(await getOutcome(driver.getTrip(trip.id))).toBe('NOT_FOUND');
  });

  it.each([
    ['getTrip', createRider],
    ['cancelTrip', createRider],
    ['listCompletedTrips', createRider],
    ['markArrived', createVerifiedDriver],
    ['startTrip', createVerifiedDriver],
  ])('is not found by %s', async (methodName, createOtherUser) => {
    const { trip } = await createAcceptedTrip();
    const otherUser = await createOtherUser();

    expect(await getOutcome(otherUser[methodName](trip.id))).toBe('NOT_FOUND');
  });
});
