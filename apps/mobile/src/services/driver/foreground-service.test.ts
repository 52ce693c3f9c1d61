import { MINUTE_MS } from '@tipahiya/shared';
import { advanceTime, DriverSession } from '../../../test/sessions';

function getHealth(session) {
  return session.services.foregroundService.healthStore.getState();
}

it('reports no interruption while the task runs', async () => {
  const session = await new DriverSession().start();
  await session.deliverFixes({ count: 120 });

  await session.restart();

  expect(getHealth(session)).toBe('normal');
});

it('restarts the service when the app opens after a reboot, and reports the interruption', async () => {
  const session = await new DriverSession().start();

  await session.restart(10 * MINUTE_MS);

  expect(session.device.backgroundLocation.start).toHaveBeenCalledTimes(2);
  expect(getHealth(session)).toBe('interrupted');
});

it('reports a recovery until the driver leaves the app', async () => {
  const session = await new DriverSession().start();
  await session.restart(10 * MINUTE_MS);

  await session.deliverFixes({ count: 1 });
  expect(getHealth(session)).toBe('recovered');

  await session.setForeground(false);
  expect(getHealth(session)).toBe('normal');
});

it('reports a service that delivers nothing while the app is open', async () => {
  const session = await new DriverSession().start();

  await advanceTime(3 * MINUTE_MS);

  expect(getHealth(session)).toBe('interrupted');
});

it('does not count the time with location switched off as an interruption', async () => {
  const session = await new DriverSession().start();
  session.device.location.hasServicesEnabled.mockResolvedValue(false);
  await advanceTime(10 * MINUTE_MS);

  session.device.location.hasServicesEnabled.mockResolvedValue(true);
  await advanceTime(MINUTE_MS);

  expect(getHealth(session)).toBe('normal');
});
