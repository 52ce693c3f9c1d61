import { ApiError, MINUTE_MS } from '@tipahiya/shared';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import { NetworkError } from '@/lib/request-errors';
import { advanceTime, createHail, createTrip, DriverSession } from '../../../test/sessions';

async function startHailedSession() {
  const session = await new DriverSession().start();
  await session.emitEvent('hail', createHail());
  return { session, hailService: session.services.hailService };
}

function listHailIds(hailService) {
  return hailService.store.getState().hails.map((hail) => hail.id);
}

it("ends a hail after expiresInMs, whatever the phone's clock does", async () => {
  const { hailService } = await startHailedSession();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);

  await advanceTime(29_999);
  expect(listHailIds(hailService)).toEqual(['hail-1']);

  await advanceTime(1);
  expect(listHailIds(hailService)).toEqual([]);
});

it('keeps a hail whose event overtook an older, empty list', async () => {
  const { hailService } = await startHailedSession();

  hailService.replaceHails([], getMonotonicTimeMs() - 1);

  expect(listHailIds(hailService)).toEqual(['hail-1']);
});

it('does not bring an ignored hail back', async () => {
  const { hailService } = await startHailedSession();
  hailService.ignoreHail('hail-1');

  hailService.replaceHails([createHail()], getMonotonicTimeMs());

  expect(listHailIds(hailService)).toEqual([]);
});

it('keeps the order of the cards when the server lists them differently', async () => {
  const { hailService } = await startHailedSession();

  hailService.replaceHails(
    [createHail({ id: 'hail-2', tripId: 'trip-2' }), createHail()],
    getMonotonicTimeMs(),
  );

  expect(listHailIds(hailService)).toEqual(['hail-1', 'hail-2']);
});

it('drops a hail that ended while the socket was down', async () => {
  const { session, hailService } = await startHailedSession();

  await session.emitEvent('status', 'connected');

  expect(listHailIds(hailService)).toEqual([]);
});

it('drops the hail of a trip that an event assigns to the driver', async () => {
  const { session, hailService } = await startHailedSession();

  await session.emitEvent('trip_update', createTrip());

  expect(listHailIds(hailService)).toEqual([]);
});

it.each([
  ['TRIP_ALREADY_ASSIGNED', 'taken'],
  ['HAIL_EXPIRED', 'expired'],
])('replaces the card with a notice when Accept gets %s', async (code, notice) => {
  const { session, hailService } = await startHailedSession();
  session.http.post.mockRejectedValue(new ApiError(code, 'hail has ended'));

  await hailService.acceptHail('hail-1');

  expect(hailService.store.getState()).toEqual({ hails: [], notice });
});

it('never repeats an Accept that got no answer', async () => {
  const { session, hailService } = await startHailedSession();
  session.http.post.mockRejectedValue(new NetworkError('no answer'));
  await expect(hailService.acceptHail('hail-1')).rejects.toThrow(NetworkError);

  await session.emitEvent('status', 'connected');
  await advanceTime(MINUTE_MS);

  expect(session.http.post).toHaveBeenCalledTimes(1);
});
