import { createTrip, DriverSession } from '../../../test/sessions';

const RIDER_MESSAGE = { id: 'message-1', sender: 'rider', phrase: 'at_gate' };
const DRIVER_MESSAGE = { id: 'message-2', sender: 'driver', phrase: 'on_my_way' };

it("speaks each of the rider's messages once, and none of the driver's", async () => {
  const session = await new DriverSession(createTrip()).start();

  await session.emitEvent('trip_update', createTrip({ version: 3, messages: [RIDER_MESSAGE] }));
  await session.emitEvent(
    'trip_update',
    createTrip({ version: 4, messages: [RIDER_MESSAGE, DRIVER_MESSAGE] }),
  );

  expect(session.device.speech.speak.mock.calls).toEqual([["Rider: I'm at the gate", 'en-IN']]);
});

it("speaks in the driver's language", async () => {
  const session = await new DriverSession(createTrip()).start();
  await session.i18n.changeLanguage('kn');

  await session.emitEvent('trip_update', createTrip({ version: 3, messages: [RIDER_MESSAGE] }));

  const phrase = session.i18n.t('common.phrases.at_gate', { lng: 'kn' });
  expect(session.device.speech.speak).toHaveBeenCalledWith(expect.stringContaining(phrase), 'kn-IN');
});

it.each([
  ['rider', ['The rider cancelled the trip']],
  ['system', ['Tipahiya cancelled the trip']],
  ['driver', []],
])('for a cancellation by the %s with the screen off, shows %j', async (cancelledBy, expectedTitles) => {
  const session = await new DriverSession(createTrip()).start();
  await session.setForeground(false);

  await session.emitEvent('trip_update', createTrip({ version: 3, status: 'cancelled', cancelledBy }));

  expect([...session.device.notifications.displayed.values()].map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
