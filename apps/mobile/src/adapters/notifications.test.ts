import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5 },
  getNotificationChannelAsync: jest.fn(),
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const NOTIFICATION = { id: 'hail', channelId: 'hails', title: 'New hail', body: 'Koramangala' };

function getLastRequest() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0];
}

it.each([
  [undefined, true],
  [true, false],
])('with isSilent %s, shows a notification with sound %s', async (isSilent, sound) => {
  await createLocalNotifications().show({ ...NOTIFICATION, isSilent });

  expect(getLastRequest()).toMatchObject({
    identifier: 'hail',
    content: { sound },
    trigger: { channelId: 'hails' },
  });
});

it('leaves the delay of a scheduled notification to the system', async () => {
  await createLocalNotifications().schedule(NOTIFICATION, 120_000);

  expect(getLastRequest().trigger).toEqual({ type: 'timeInterval', channelId: 'hails', seconds: 120 });
});

it('dismisses both the scheduled and the shown notification', async () => {
  await createLocalNotifications().dismiss('hail');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('hail');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('hail');
});

it.each([
  ['turned off', { importance: Notifications.AndroidImportance.NONE }, true],
  ['silent', { importance: Notifications.AndroidImportance.LOW }, true],
  ['audible', { importance: Notifications.AndroidImportance.DEFAULT }, false],
  ['not created yet', null, false],
])('reports whether a channel that is %s is muted', async (_description, channel, isMutedOnAndroid) => {
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue(channel);

  const isMuted = await createLocalNotifications().isChannelMuted('hails');

  expect(isMuted).toBe(Platform.OS === 'android' && isMutedOnAndroid);
});
