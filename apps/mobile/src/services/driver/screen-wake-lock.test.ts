import { createTrip, DriverSession } from '../../../test/sessions';

it('keeps the screen awake from the start of a trip to its end', async () => {
  const session = await new DriverSession().start();
  const { activate, deactivate } = session.device.keepAwake;
  expect(activate).not.toHaveBeenCalled();

  await session.emitEvent('trip_update', createTrip());
  expect(activate).toHaveBeenCalledTimes(1);

  await session.emitEvent('trip_update', createTrip({ version: 5, status: 'completed' }));
  expect(deactivate).toHaveBeenCalledTimes(1);
});

it('takes the lock again when the app returns to the foreground', async () => {
  const session = await new DriverSession(createTrip()).start();

  await session.setForeground(false);
  await session.setForeground(true);

  expect(session.device.keepAwake.activate).toHaveBeenCalledTimes(2);
});
