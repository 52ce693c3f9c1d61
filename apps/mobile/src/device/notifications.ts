import type { Unsubscribe } from '@/lib/unsubscribe';
import type { PermissionStatus } from './permission';

export interface NotificationChannel {
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
  importance: 'high' | 'max';
}

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one that has the same id. */
  id: string;
  channelId: string;
  title: string;
  body: string;
  /** Shows or updates the notification without sound or vibration. */
  isSilent?: boolean;
}

export interface LocalNotifications {
  getPermission: () => Promise<PermissionStatus>;
  /** Android shows its prompt only after a channel has been set. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Creates or renames an Android channel. Does nothing on iOS. */
  setChannel: (channel: NotificationChannel) => Promise<void>;
  /** Whether the user has turned off or silenced an Android channel. Always false on iOS. */
  isChannelMuted: (channelId: string) => Promise<boolean>;
  show: (notification: LocalNotification) => Promise<void>;
  /** The system shows it after `delayMs`, also when the app's process has ended. */
  schedule: (notification: LocalNotification, delayMs: number) => Promise<void>;
  /** Removes a shown notification and cancels a scheduled one. */
  dismiss: (notificationId: string) => Promise<void>;
  onTap: (listener: (notificationId: string) => void) => Unsubscribe;
}
