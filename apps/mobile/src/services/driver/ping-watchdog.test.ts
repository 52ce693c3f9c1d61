import { MINUTE_MS } from '@tipahiya/shared';
import { NetworkError } from '@/lib/request-errors';
import { DriverSession } from '../../../test/sessions';

function listScheduledAlerts(session) {
  return [...session.device.notifications.scheduled.values()];
}

it('keeps the alert over a minute away while pings are stored', async () => {
  const session = await new DriverSession().start();

  await session.deliverFixes({ count: 100 });

  expect(listScheduledAlerts(session)[0].dueAtMs).toBeGreaterThan(Date.now() + MINUTE_MS);
});

it('lets the alert fire two minutes after the pings began to fail', async () => {
  const session = await new DriverSession().start();
  const dueAtMs = Date.now() + 2 * MINUTE_MS;
  session.disconnectSocket();
  session.http.post.mockRejectedValue(new NetworkError('no answer'));

  await session.deliverFixes({ count: 20 });

  expect(listScheduledAlerts(session)).toEqual([{ title: 'Not receiving hails', dueAtMs }]);
});

it('cancels the alert when the driver goes offline', async () => {
  const session = await new DriverSession().start();

  await session.emitEvent('driver_profile_update', { verification: 'verified', online: false });

  expect(listScheduledAlerts(session)).toEqual([]);
});
