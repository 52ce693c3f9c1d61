import { ApiError } from '@tipahiya/shared';
import { NetworkError } from '@/lib/request-errors';
import { advanceTime, createTrip, DriverSession } from '../../../test/sessions';

const COMPLETED_TRIP = createTrip({ status: 'completed', version: 5 });

async function completeTripWithFailure(error) {
  const session = await new DriverSession(createTrip({ status: 'in_progress', version: 4 })).start();
  await session.deliverFixes({ count: 3 });
  session.http.post.mockRejectedValueOnce(error).mockResolvedValue({ data: COMPLETED_TRIP });
  session.services.driverTrip.completeTrip('120.00');
  await advanceTime();
  return session;
}

it.each([
  new NetworkError('no answer'),
  new ApiError('DATABASE_UNAVAILABLE', 'database is down'),
  new ApiError('RATE_LIMITED', 'too many requests'),
  new ApiError('UNAUTHENTICATED', 'session is revoked'),
])('retries a command after %s', async (error) => {
  const session = await completeTripWithFailure(error);

  await advanceTime(1000);

  expect(session.http.post).toHaveBeenCalledTimes(2);
  expect(session.services.driverTrip.progressStore.getState()).toMatchObject({ commands: [], refusal: null });
});

it('retries after a stored ping while the timers are paused', async () => {
  const session = await completeTripWithFailure(new NetworkError('no answer'));

  await session.deliverFixes({ count: 3 });

  expect(session.services.driverTrip.hasUnfinishedTrip()).toBe(false);
});

it('drops a refused command and keeps the reason', async () => {
  const session = await completeTripWithFailure(new ApiError('FARE_ALREADY_SET', 'fare differs'));

  expect(session.services.driverTrip.progressStore.getState()).toMatchObject({
    commands: [],
    refusal: { action: 'complete', code: 'FARE_ALREADY_SET' },
  });
});

it('sends the whole track with a second Complete after a refused one', async () => {
  const session = await completeTripWithFailure(new ApiError('INVALID_INPUT', 'fare is invalid'));

  session.services.driverTrip.completeTrip('130.00');

  expect(session.http.post.mock.lastCall[1].track).toHaveLength(3);
});

it('leaves no fix on disk once the server has the track', async () => {
  const session = await completeTripWithFailure(new NetworkError('no answer'));
  expect(session.device.storage.readContents()).toContain('timestampMs');

  await advanceTime(1000);

  expect(session.device.storage.readContents()).not.toContain('timestampMs');
});

it('enqueues one command for a step that is taken twice', async () => {
  const session = await completeTripWithFailure(new NetworkError('no answer'));

  session.services.driverTrip.completeTrip('130.00');

  expect(session.services.driverTrip.progressStore.getState().commands).toMatchObject([
    { body: { fare: '120.00' } },
  ]);
});

it('measures durationMs from Start across a restart', async () => {
  const session = await new DriverSession(createTrip({ status: 'arrived' })).start();
  session.http.post.mockRejectedValue(new NetworkError('no answer'));
  session.services.driverTrip.startTrip();

  await session.restart(90_000);
  session.services.driverTrip.completeTrip('120.00');

  expect(session.services.driverTrip.progressStore.getState().commands[1].body.durationMs).toBe(90_000);
});
