import { HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import { NetworkError } from '@/lib/request-errors';
import { advanceTime, createTrip, DriverSession } from '../../../test/sessions';

const SUSPENDED_PROFILE = { verification: 'rejected', online: false };

it("stops a suspended driver's service when the trip ends, and not before", async () => {
  const session = await new DriverSession(createTrip()).start();

  await session.emitEvent('driver_profile_update', SUSPENDED_PROFILE);
  expect(session.device.backgroundLocation.stop).not.toHaveBeenCalled();

  await session.emitEvent(
    'trip_update',
    createTrip({ version: 3, status: 'cancelled', cancelledBy: 'rider' }),
  );
  expect(session.device.backgroundLocation.stop).toHaveBeenCalled();
});

it('leaves the service running while the profile is unknown', async () => {
  const session = new DriverSession();
  session.http.get.mockRejectedValue(new NetworkError('no answer'));

  await session.start();

  expect(session.device.backgroundLocation.stop).not.toHaveBeenCalled();
});

it('refetches a pending profile every 15 s', async () => {
  const session = new DriverSession();
  session.replies['/drivers/me'] = { verification: 'pending', online: false };
  await session.start();
  session.http.get.mockClear();

  await advanceTime(MINUTE_MS);

  expect(session.http.get).toHaveBeenCalledTimes(4);
});

it('sends no request in an idle hour', async () => {
  const session = await new DriverSession().start();
  session.http.get.mockClear();

  await advanceTime(HOUR_MS);

  expect(session.http.get).not.toHaveBeenCalled();
});
