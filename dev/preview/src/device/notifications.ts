import type { LocalNotification, LocalNotifications } from '@/device/notifications';
import type { PermissionStatus } from '@/device/permission';
import { dismissToast, showToast } from './toasts';

export function createToastNotifications(permission: PermissionStatus): LocalNotifications {
  const tapListeners = new Set<(notificationId: string) => void>();
  const timersById = new Map<string, number>();

  function scheduleToast({ id, title, body }: LocalNotification, delayMs: number): Promise<void> {
    window.clearTimeout(timersById.get(id));
    if (permission === 'granted') {
      const onClick = (): void => tapListeners.forEach((listener) => listener(id));
      timersById.set(
        id,
        window.setTimeout(() => showToast({ id, icon: 'notifications', title, body, onClick }), delayMs),
      );
    }
    return Promise.resolve();
  }

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),
    setChannel: () => Promise.resolve(),
    isChannelMuted: () => Promise.resolve(false),
    show: (notification) => scheduleToast(notification, 0),
    schedule: scheduleToast,
    dismiss(notificationId) {
      window.clearTimeout(timersById.get(notificationId));
      dismissToast(notificationId);
      return Promise.resolve();
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
