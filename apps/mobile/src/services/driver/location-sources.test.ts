import { MINUTE_MS } from '@tipahiya/shared';
import { advanceTime, DriverSession, PICKUP } from '../../../test/sessions';

it('starts the service only once the app is in the foreground', async () => {
  const session = new DriverSession();
  await session.setForeground(false);
  await session.start();
  expect(session.device.backgroundLocation.start).not.toHaveBeenCalled();

  await session.setForeground(true);

  expect(session.device.backgroundLocation.start).toHaveBeenCalledTimes(1);
});

it('pings from the foreground watcher in Expo Go', async () => {
  const session = new DriverSession();
  session.device.backgroundLocation.isAvailable.mockResolvedValue(false);
  await session.start();

  session.device.location.watchFixes.mock.lastCall[0]({ ...PICKUP, timestampMs: Date.now() });

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(1);
  expect(session.device.backgroundLocation.start).not.toHaveBeenCalled();
});

it('asks for fixes when a parked phone reports none', async () => {
  const session = await new DriverSession().start();
  session.device.location.getCurrentFix.mockImplementation(async () => ({
    ...PICKUP,
    timestampMs: Date.now(),
  }));

  await advanceTime(2 * MINUTE_MS);

  expect(session.device.realtimeClient.sendPing).toHaveBeenCalledTimes(4);
});

it('notices within 15 s that location was switched off', async () => {
  const session = await new DriverSession().start();
  session.device.location.hasServicesEnabled.mockResolvedValue(false);

  await advanceTime(15_000);

  expect(session.services.deviceAccess.store.getState().locationAccess).toBe('services_off');
});

it('stops the watcher in the background', async () => {
  const session = await new DriverSession().start();
  const stopWatcher = await session.device.location.watchFixes.mock.results[0].value;

  await session.setForeground(false);

  expect(stopWatcher).toHaveBeenCalledTimes(1);
});
