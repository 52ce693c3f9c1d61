import { DriverSession } from '../../../test/sessions';

it.each([
  ['driver-hails', false],
  ['driver-status', true],
])('with only the channel %s muted, has canNotify %s', async (mutedChannelId, canNotify) => {
  const session = new DriverSession();
  session.device.notifications.isChannelMuted.mockImplementation(async (id) => id === mutedChannelId);

  await session.start();

  expect(session.services.deviceAccess.store.getState()).toMatchObject({ canNotify });
});
