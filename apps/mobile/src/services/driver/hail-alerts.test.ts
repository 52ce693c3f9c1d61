import { advanceTime, createHail, createTrip, DriverSession } from '../../../test/sessions';

const SECOND_HAIL = createHail({ id: 'hail-2', tripId: 'trip-2' });

async function startHailedSession() {
  const session = await new DriverSession().start();
  await session.emitEvent('hail', createHail());
  return session;
}

function countSounds(session) {
  return session.device.notifications.show.mock.calls.filter(([{ isSilent }]) => !isSilent).length;
}

it.each([
  [0.43, 'New hail. Koramangala, 400 metres away'],
  [1.24, 'New hail. Koramangala, 1.2 kilometres away'],
])('speaks a pickup at %s km as "%s"', async (pickupDistanceKm, expectedText) => {
  const session = await new DriverSession().start();

  await session.emitEvent('hail', createHail({ pickupDistanceKm }));

  expect(session.device.speech.speak.mock.calls).toEqual([[expectedText, 'en-IN']]);
});

it('notifies on a channel of the highest importance', async () => {
  const { notifications } = (await startHailedSession()).device;

  const { channelId } = notifications.show.mock.lastCall[0];

  expect(notifications.setChannel).toHaveBeenCalledWith({
    id: channelId,
    name: 'New hails',
    importance: 'max',
  });
});

it('shares one notification between pending hails', async () => {
  const session = await startHailedSession();

  await session.emitEvent('hail', SECOND_HAIL);

  expect([...session.device.notifications.displayed.values()]).toMatchObject([{ title: '2 new hails' }]);
});

it('updates the notification silently when one of two hails ends', async () => {
  const session = await startHailedSession();
  await session.emitEvent('hail', SECOND_HAIL);

  await session.emitEvent('hail_expired', { hailId: 'hail-2', reason: 'taken' });

  expect(session.device.notifications.show.mock.lastCall).toMatchObject([
    { title: '1 new hail', isSilent: true },
  ]);
});

it('withdraws the notification when the last hail ends', async () => {
  const session = await startHailedSession();

  await session.emitEvent('hail_expired', { hailId: 'hail-1', reason: 'cancelled' });

  expect(session.device.notifications.displayed.size).toBe(0);
});

it('does not sound for a second hail of the same trip', async () => {
  const session = await startHailedSession();
  await session.emitEvent('hail_expired', { hailId: 'hail-1', reason: 'timeout' });

  await session.emitEvent('hail', createHail({ id: 'hail-3' }));

  expect(countSounds(session)).toBe(1);
});

it('does not sound again after a restart', async () => {
  const session = await startHailedSession();
  session.replies['/hails'] = [createHail()];

  await session.restart();

  expect(session.device.notifications.displayed.size).toBe(1);
  expect(countSounds(session)).toBe(1);
});

it('announces a hail that came during a timed-out trip once the driver closes that trip', async () => {
  const session = await new DriverSession(createTrip({ status: 'in_progress' })).start();
  const timeout = {
    version: 5,
    status: 'cancelled',
    cancelledBy: 'system',
    timedOut: true,
    startedAt: '2026-01-01T10:00:00Z',
  };
  await session.emitEvent('trip_update', createTrip(timeout));
  await session.emitEvent('hail', createHail({ tripId: 'trip-2' }));
  expect(session.device.notifications.displayed.has('driver-hails')).toBe(false);

  session.services.driverTrip.dismissTrip('trip-1');
  await advanceTime();

  expect(session.device.notifications.displayed.has('driver-hails')).toBe(true);
});
