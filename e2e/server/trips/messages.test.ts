import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createSearchingTrip, createTripInProgress } from '../support/trips.ts';

useSharedServer();

function buildMessage(phrase) {
  return { id: randomUUID(), phrase };
}

it("delivers the rider's message to the driver's socket", async () => {
  const { rider, driver, trip } = await createAcceptedTrip();
  const { events } = await recordEvents(driver);

  await rider.sendTripMessage(trip.id, buildMessage('at_gate'));

  await expect
    .poll(() => events.trip_update)
    .toMatchObject([{ messages: [{ sender: 'rider', phrase: 'at_gate' }] }]);
});

it('keeps a message for a rider who was not connected', async () => {
  const { rider, driver, trip } = await createAcceptedTrip();

  await driver.sendTripMessage(trip.id, buildMessage('stuck_in_traffic'));

  expect(await rider.getTrip(trip.id)).toMatchObject({
    messages: [{ sender: 'driver', phrase: 'stuck_in_traffic' }],
  });
});

it('stores a repeated message once', async () => {
  const { rider, trip } = await createAcceptedTrip();
  const message = buildMessage('please_wait');
  await rider.sendTripMessage(trip.id, message);

  const { messages } = await rider.sendTripMessage(trip.id, message);

  expect(messages).toHaveLength(1);
});

it('keeps the latest 20 messages', async () => {
  const { rider, trip } = await createAcceptedTrip();
  await Promise.all(
    Array.from({ length: 20 }, () => rider.sendTripMessage(trip.id, buildMessage('how_long'))),
  );

  const { messages } = await rider.sendTripMessage(trip.id, buildMessage('at_gate'));

  expect(messages.map(({ phrase }) => phrase)).toEqual([...Array(19).fill('how_long'), 'at_gate']);
});

it("refuses a driver's phrase from the rider", async () => {
  const { rider, trip } = await createAcceptedTrip();

  expect(await getOutcome(rider.sendTripMessage(trip.id, buildMessage('stuck_in_traffic')))).toBe(
    'INVALID_INPUT',
  );
});

it.each([
  ['before acceptance', createSearchingTrip],
  ['after pickup', createTripInProgress],
])('refuses a message %s', async (_stage, createTrip) => {
  const { rider, trip } = await createTrip();

  expect(await getOutcome(rider.sendTripMessage(trip.id, buildMessage('at_gate')))).toBe(
    'INVALID_TRIP_STATUS',
  );
});
