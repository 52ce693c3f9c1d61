import { randomUUID } from 'node:crypto';
import { activeTripResponseSchema, DRIVER_PHONE_TTL_MS, tripSchema } from '@tipahiya/shared';
import { expect, it, onTestFinished } from 'vitest';
import { createIsolatedPoint, createTrack } from '../../support/geography.ts';
import { server } from '../../support/test-server.ts';
import {
  createAcceptedTrip,
  createArrivedTrip,
  createCompletedTrip,
  createSearchingTrip,
  createTripInProgress,
} from '../../support/trips.ts';
import { createRider } from '../../support/users.ts';
import { expectRefusal, validateResponse } from '../assertions.ts';

function sendCommand(user, trip, command, body = { fare: '120', track: [] }) {
  return user.sendRequest('POST', `/trips/${trip.id}/${command}`, body);
}

export function defineTripTests() {
  it('has no active trip for a new rider', async () => {
    const rider = await createRider();

    expect(await rider.getActiveTrip()).toEqual({ trip: null });
  });

  it("shows the driver's details on the rider's active trip", async () => {
    const { rider, driver } = await createAcceptedTrip();

    const { trip } = await validateResponse(
      rider.sendRequest('GET', '/trips/active'),
      activeTripResponseSchema,
    );

    expect(trip.driver).toMatchObject({
      nameInitial: 'T',
      phone: driver.phone,
      vehicleNo: driver.profile.vehicleNo,
      location: { ageMs: 0 },
    });
  });

  it("refuses another user's trip", async () => {
    const { trip } = await createSearchingTrip();
    const otherRider = await createRider();

    await expectRefusal(otherRider.sendRequest('GET', `/trips/${trip.id}`), 'NOT_FOUND');
  });

  it.each([
    ['arrive', createAcceptedTrip, { status: 'arrived' }],
    ['start', createArrivedTrip, { status: 'in_progress' }],
    ['complete', createTripInProgress, { status: 'completed', distanceSource: 'route', tip: '12' }],
    ['cancel', createArrivedTrip, { status: 'cancelled', cancelledBy: 'driver' }],
  ])('applies a repeated %s once', async (command, createTrip, expectedFields) => {
    const { driver, trip } = await createTrip();
    await sendCommand(driver, trip, command);

    const changedTrip = await validateResponse(sendCommand(driver, trip, command), tripSchema);

    expect(changedTrip).toMatchObject({ ...expectedFields, version: trip.version + 1 });
  });

  it.each(['arrive', 'start', 'complete'])('refuses %s on a cancelled trip', async (command) => {
    const { rider, driver, trip } = await createAcceptedTrip();
    await rider.cancelTrip(trip.id);

    await expectRefusal(sendCommand(driver, trip, command), 'INVALID_TRIP_STATUS');
  });

  it('refuses to cancel a trip in progress', async () => {
    const { rider, trip } = await createTripInProgress();

    await expectRefusal(sendCommand(rider, trip, 'cancel'), 'INVALID_TRIP_STATUS');
  });

  it('bills the track at the locked tip rate', async () => {
    const { driver, trip } = await createTripInProgress();
    await server.setTipRate('auto', '4');
    onTestFinished(() => server.setTipRate('auto', '3'));
    const track = createTrack({ start: trip.pickup, distanceKm: 5.4 });

    const completedTrip = await driver.completeTrip(trip.id, { fare: '120', track });

    expect(completedTrip).toMatchObject({
      fare: '120.00',
      tipRate: '3.00',
      tip: '16',
      distanceSource: 'track',
    });
  });

  it('refuses a second completion with another fare', async () => {
    const { driver, trip } = await createCompletedTrip({ fare: '120' });

    await expectRefusal(
      sendCommand(driver, trip, 'complete', { fare: '150', track: [] }),
      'FARE_ALREADY_SET',
    );
  });

  it("omits the driver's phone number an hour after completion", async () => {
    const { rider, trip } = await createCompletedTrip();
    await server.clock.advanceTime(DRIVER_PHONE_TTL_MS);

    const { driver } = await validateResponse(rider.sendRequest('GET', `/trips/${trip.id}`), tripSchema);

    expect(driver).not.toHaveProperty('phone');
  });

  it('shows the pickup note to the driver only from acceptance to the end of the trip', async () => {
    const { driver, hail } = await createSearchingTrip({
      pickup: { ...createIsolatedPoint(), note: 'Gate 2' },
    });

    const responses = [hail, await driver.acceptHail(hail.id), await driver.cancelTrip(hail.tripId)];

    expect(responses.map(({ pickup }) => pickup.note)).toEqual([undefined, 'Gate 2', undefined]);
  });

  it('stores a repeated message once', async () => {
    const { rider, trip } = await createAcceptedTrip();
    const message = { id: randomUUID(), phrase: 'at_gate' };
    await rider.sendTripMessage(trip.id, message);

    const { messages } = await validateResponse(sendCommand(rider, trip, 'messages', message), tripSchema);

    expect(messages).toEqual([{ ...message, sender: 'rider' }]);
  });

  it.each([
    ["with a driver's phrase", createAcceptedTrip, 'on_my_way', 'INVALID_INPUT'],
    ['after the pickup', createTripInProgress, 'at_gate', 'INVALID_TRIP_STATUS'],
  ])("refuses a rider's message %s", async (_description, createTrip, phrase, expectedCode) => {
    const { rider, trip } = await createTrip();

    await expectRefusal(sendCommand(rider, trip, 'messages', { id: randomUUID(), phrase }), expectedCode);
  });
}
