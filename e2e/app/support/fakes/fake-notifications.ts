import type { LocalNotification, LocalNotifications, NotificationChannel } from '@/device/notifications';
import { FakePermission } from './fake-permission';
import { ListenerSet } from './listener-set';

export class FakeNotifications extends FakePermission implements LocalNotifications {
  readonly channels = new Map<string, NotificationChannel>();
  readonly mutedChannelIds = new Set<string>();
  /** Every notification that was shown, oldest first. */
  readonly history: LocalNotification[] = [];
  readonly displayed = new Map<string, LocalNotification>();
  readonly scheduled = new Map<string, LocalNotification & { delayMs: number }>();
  private readonly tapListeners = new ListenerSet<string>();

  setChannel = async (channel: NotificationChannel) => void this.channels.set(channel.id, channel);
  isChannelMuted = async (channelId: string) => this.mutedChannelIds.has(channelId);

  show = async (notification: LocalNotification) => {
    if (this.permission !== 'granted') return;
    this.history.push(notification);
    this.displayed.set(notification.id, notification);
  };

  schedule = async (notification: LocalNotification, delayMs: number) => {
    this.scheduled.set(notification.id, { ...notification, delayMs });
  };

  dismiss = async (notificationId: string) => {
    this.displayed.delete(notificationId);
    this.scheduled.delete(notificationId);
  };

  onTap = this.tapListeners.add;

  tapNotification(notificationId: string) {
    this.displayed.delete(notificationId);
    this.tapListeners.emit(notificationId);
  }
}
