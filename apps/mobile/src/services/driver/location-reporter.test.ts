import { HOUR_MS } from '@tipahiya/shared';
import { advanceTime, createHail, createTrip, DriverSession, resolveAfter } from '../../../test/sessions';

it.each([
  { state: 'idle', trip: null, intervalMs: 5000, expectedCount: 40 },
  { state: 'idle', trip: null, intervalMs: 1000, expectedCount: 41 },
  { state: 'on a trip', trip: createTrip(), intervalMs: 5000, expectedCount: 120 },
  { state: 'on a trip', trip: createTrip(), intervalMs: 1000, expectedCount: 121 },
])(
  'sends $expectedCount pings in ten minutes $state, with a fix every $intervalMs ms',
  async ({ trip, intervalMs, expectedCount }) => {
    const session = await new DriverSession(trip).start();

    await session.deliverFixes({ count: 600_000 / intervalMs, intervalMs });

    expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(expectedCount);
    expect(session.http.post).not.toHaveBeenCalled();
  },
);

it('pings for a fix that comes slightly early', async () => {
  const session = await new DriverSession(createTrip()).start();

  await session.deliverFixes({ count: 2, intervalMs: 4700 });

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(2);
});

it('pings over HTTP every 5 s while the socket is down, also when idle', async () => {
  const session = await new DriverSession().start();
  session.disconnectSocket();

  await session.deliverFixes({ count: 12 });

  expect(session.http.post).toHaveBeenCalledTimes(12);
});

it('takes hails from an HTTP ping when a connected socket does not acknowledge', async () => {
  const session = await new DriverSession().start();
  session.device.realtimeClient.sendPing.mockResolvedValue(false);
  session.http.post.mockResolvedValue({ data: { hails: [createHail()], tripVersion: null } });

  await session.deliverFixes({ count: 1 });

  expect(session.services.hailService.store.getState().hails).toMatchObject([{ id: 'hail-1' }]);
});

it.each([
  { tripVersion: 2, expectedCount: 0 },
  { tripVersion: 3, expectedCount: 1 },
  { tripVersion: null, expectedCount: 1 },
])('fetches a trip of version 2 $expectedCount times for tripVersion $tripVersion', async (testCase) => {
  const session = await new DriverSession(createTrip({ version: 2 })).start();
  session.disconnectSocket();
  session.http.post.mockResolvedValue({ data: { hails: [], tripVersion: testCase.tripVersion } });
  session.http.get.mockClear();

  await session.deliverFixes({ count: 1 });

  expect(session.http.get).toHaveBeenCalledTimes(testCase.expectedCount);
});

it('sends no ping for a driver who is offline', async () => {
  const session = await new DriverSession().start();
  await session.emitEvent('driver_profile_update', { verification: 'verified', online: false });

  await session.deliverFixes({ count: 3 });

  expect(session.device.realtimeClient.sendPing).not.toHaveBeenCalled();
});

it('keeps pinging on a trip after the operator suspends the driver', async () => {
  const session = await new DriverSession(createTrip()).start();
  await session.emitEvent('driver_profile_update', { verification: 'rejected', online: false });

  await session.deliverFixes({ count: 3 });

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(3);
});

it("keeps pinging after the phone's clock is set back", async () => {
  const session = await new DriverSession(createTrip()).start();
  await session.deliverFixes({ count: 1 });

  jest.setSystemTime(Date.now() - HOUR_MS);
  await session.deliverFixes({ count: 2 });

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(3);
});

it('sends coordinates with six decimals and nothing else', async () => {
  const session = await new DriverSession().start();

  await session.services.handleBackgroundFixes([
    { lat: 12.93521234567, lng: 77.62459876543, timestampMs: 0 },
  ]);

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledWith({ lat: 12.935212, lng: 77.624599 });
});

describe('with a ping that waits for its timeout', () => {
  async function startStalledPing() {
    const session = await new DriverSession().start();
    session.device.realtimeClient.sendPing.mockImplementation(() => resolveAfter(5000, false));
    const [reportWatchedFix] = session.device.location.watchFixes.mock.lastCall;
    reportWatchedFix({ lat: 12.9, lng: 77.6, timestampMs: Date.now() });
    return session;
  }

  it('keeps the location task running, without which Android would never fire the timeout', async () => {
    const session = await startStalledPing();
    const finishTask = jest.fn();

    void session.deliverFixes({ count: 1 }).then(finishTask);
    await advanceTime(4999);
    expect(finishTask).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(finishTask).toHaveBeenCalled();
  });

  it('sends no position over HTTP after a sign-out', async () => {
    const session = await startStalledPing();

    await session.signOut();
    await advanceTime(5000);

    expect(session.http.post).not.toHaveBeenCalled();
  });
});
