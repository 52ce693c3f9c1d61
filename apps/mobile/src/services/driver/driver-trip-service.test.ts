import { KM_PER_LATITUDE_DEGREE, MINUTE_MS } from '@tipahiya/shared';
import { NetworkError } from '@/lib/request-errors';
import { createTrip, DriverSession, PICKUP } from '../../../test/sessions';

function startTripInProgress() {
  return new DriverSession(createTrip({ status: 'in_progress', version: 4 })).start();
}

function createFix(distanceM) {
  const lat = PICKUP.lat + distanceM / 1000 / KM_PER_LATITUDE_DEGREE;
  return { lat, lng: PICKUP.lng, accuracyM: 5, timestampMs: Date.now() };
}

/** Drives north at 36 km/h, between two distances from the pickup. */
async function driveSection(session, startM, endM) {
  for (let distanceM = startM; distanceM <= endM; distanceM += 50) {
    jest.setSystemTime(Date.now() + 5000);
    await session.services.handleBackgroundFixes([createFix(distanceM)]);
  }
}

function completeTrip(session) {
  session.http.post.mockRejectedValue(new NetworkError('no answer'));
  session.services.driverTrip.completeTrip('120.00');
  return session.services.driverTrip.store.getState().trip;
}

it.each([-330, -10, -3, -1, 10])(
  'bills the distance driven when the clock jumps by %d minutes',
  async (minutes) => {
    const session = await startTripInProgress();
    await driveSection(session, 0, 2700);

    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await driveSection(session, 2750, 4000);
    await session.restart();
    await driveSection(session, 4050, 5400);

    expect(completeTrip(session)).toMatchObject({ actualDistanceKm: 5.4, tip: '16' });
  },
);

it('does not mistake a fix that is delivered late for a change of the clock', async () => {
  const session = await startTripInProgress();
  await driveSection(session, 0, 1000);
  const lateFix = createFix(1000);
  await driveSection(session, 1050, 2700);

  await session.services.handleBackgroundFixes([lateFix]);

  const { fixes } = session.services.driverTrip.trackRecorder.store.getState();
  expect(fixes.at(-1).timestampMs).toBe(lateFix.timestampMs);
});
