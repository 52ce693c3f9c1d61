import { SECOND_MS } from '@tipahiya/shared';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotifications } from '@/device/notifications';
import { convertToPermissionStatus } from './permission';

const ANDROID_IMPORTANCE = {
  high: Notifications.AndroidImportance.HIGH,
  max: Notifications.AndroidImportance.MAX,
};

const FOREGROUND_BEHAVIOUR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function postNotification(
  { id, title, body, isSilent = false }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !isSilent },
    trigger,
  });
}

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, a notification posted while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOUR) });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertToPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(convertToPermissionStatus),

    async setChannel({ id, name, importance }) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: ANDROID_IMPORTANCE[importance],
        enableVibrate: true,
      });
    },

    async isChannelMuted(channelId) {
      if (Platform.OS !== 'android') return false;
      const channel = await Notifications.getNotificationChannelAsync(channelId);
      return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
    },

    show: (notification) => postNotification(notification, { channelId: notification.channelId }),

    schedule: (notification, delayMs) =>
      postNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        channelId: notification.channelId,
        seconds: Math.ceil(delayMs / SECOND_MS),
      }),

    async dismiss(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(response.notification.request.identifier),
      );
      return () => subscription.remove();
    },
  };
}
