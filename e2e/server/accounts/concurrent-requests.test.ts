import { describe, expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { overlapRequests } from '../support/locks.ts';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest, createCompletedTrip, settleTip } from '../support/trips.ts';
import { createOnlineDriver, createPendingDriver, createRider, signIn } from '../support/users.ts';

useSharedServer();

/** Sends the request while the deletion of `user` waits at its last statement. Returns the request's reply. */
async function sendDuringDeletion(user, sendRequest) {
  const [, reply] = await overlapRequests(
    'SELECT FROM sessions FOR UPDATE',
    () => user.deleteAccount(),
    sendRequest,
  );
  return reply;
}

function getOutcomeDuringDeletion(user, sendRequest) {
  return sendDuringDeletion(user, () => getOutcome(sendRequest(user)));
}

function rateTrip(rider, trip) {
  return rider.rateTrip({ tripId: trip.id, driverStars: 4, appStars: 5, comment: 'Dropped me at flat 12' });
}

describe('during the deletion of an account', () => {
  const favourite = { label: 'Home', lat: 12.9, lng: 77.6, text: 'Market Road' };

  it.each([
    ['role', signIn, (user) => user.setRole('rider', 'Asha')],
    ['name', createRider, (rider) => rider.renameUser('Asha')],
    ['favourite', createRider, (rider) => rider.createFavouriteAddress(favourite)],
    ['trip', createRider, (rider) => rider.createTrip(buildTripRequest())],
    ['driver profile', createPendingDriver, (driver) => driver.saveDriverProfile(driver.profile)],
  ])('refuses to store a %s for it', async (_record, createUser, sendRequest) => {
    const user = await createUser();

    expect(await getOutcomeDuringDeletion(user, sendRequest)).toBe('UNAUTHENTICATED');
  });

  it('refuses to store a rating for it', async () => {
    const { rider, trip } = await createCompletedTrip();

    expect(await getOutcomeDuringDeletion(rider, () => rateTrip(rider, trip))).toBe('UNAUTHENTICATED');
  });

  it('signs its number in to a new account', async () => {
    const rider = await createRider();
    await server.clock.advanceTime(30_000);

    const user = await sendDuringDeletion(rider, () => signIn(rider.phone));

    expect(user.id).not.toBe(rider.id);
  });

  it('does not fail the batch that holds its ping', async () => {
    const location = createIsolatedPoint();
    const driver = await createOnlineDriver(location);

    expect(await getOutcomeDuringDeletion(driver, () => driver.sendPing(location))).toBe('OK');
  });
});

it.each(['rider', 'driver'])('deletes a %s during a rating of their trip with no deadlock', async (role) => {
  const { trip, ...participants } = await createCompletedTrip();
  await settleTip(trip);

  const outcomes = await overlapRequests(
    'LOCK TABLE ratings IN SHARE MODE',
    () => getOutcome(rateTrip(participants.rider, trip)),
    () => getOutcome(participants[role].deleteAccount()),
  );

  expect(outcomes).toEqual(['OK', 'OK']);
});

it('keeps one session when two phones choose the driver role at once', async () => {
  const firstSession = await signIn();
  await server.clock.advanceTime(30_000);
  const secondSession = await signIn(firstSession.phone);

  await overlapRequests(
    'SELECT FROM users FOR UPDATE',
    () => firstSession.setRole('driver', 'Ravi'),
    () => secondSession.setRole('driver', 'Ravi'),
  );

  expect(await countOutcomes([firstSession.getUser(), secondSession.getUser()])).toEqual({
    OK: 1,
    UNAUTHENTICATED: 1,
  });
});
