import type { NotificationEvent, Trip, TripMessage } from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import { formatVehicleNo } from '@/components/ui';
import type { KeyValueStorage } from '@/device/storage';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { createSerialRunner, type SerialRunner } from '@/services/serial-runner';
import type { SessionServices } from '@/services/session-services';
import { loadPersistedStore } from '@/stores/persisted-store';
import { findNotificationKind, isNewNotification, type TripNotification } from './notification-kinds';

const CHANNEL_ID = 'trip-updates';
// With one id, each update replaces the previous one in the notification tray.
const NOTIFICATION_ID = 'trip-update';

interface NotifierState {
  hasRequestedPermission: boolean;
  lastNotification: TripNotification | null;
}

export function loadNotifierStore(storage: KeyValueStorage): Promise<StoreApi<NotifierState>> {
  return loadPersistedStore<NotifierState>({
    storage,
    key: 'trip-notifications',
    formatVersion: 1,
    initialState: { hasRequestedPermission: false, lastNotification: null },
  });
}

function findLastDriverMessage(trip: Trip | null): TripMessage | undefined {
  return trip?.messages.findLast((message) => message.sender === 'driver');
}

/** Shows each step of a trip as a local notification, once, whether an event or a refetch reports it. */
export class TripNotifier {
  private readonly runSerially: SerialRunner;
  private wasLastNotificationAudible = false;

  constructor(
    private readonly services: SessionServices,
    private readonly store: StoreApi<NotifierState>,
  ) {
    this.runSerially = createSerialRunner(services.dependencies.crashReporter.reportError);
  }

  start(): Unsubscribe {
    const { currentTrip, dependencies } = this.services;
    return combineUnsubscribes(
      currentTrip.subscribe((trip, previousTrip) => this.handleTripChange(trip, previousTrip)),
      dependencies.realtimeClient.on('notification', (event, acknowledge) =>
        this.handleEvent(event, acknowledge),
      ),
    );
  }

  /** Shows the system's prompt, unless this user has already been asked. */
  requestPermissionOnce(): void {
    if (this.store.getState().hasRequestedPermission) return;
    const { notifications, crashReporter } = this.services.dependencies;
    this.store.setState({ hasRequestedPermission: true });
    this.setChannel().then(notifications.requestPermission).catch(crashReporter.reportError);
  }

  dismissNotification(): void {
    void this.runSerially(() => this.services.dependencies.notifications.dismiss(NOTIFICATION_ID));
  }

  /** The server sends an SMS for an unacknowledged event, so one that the rider would not notice is left so. */
  private handleEvent({ kind, payload }: NotificationEvent, acknowledge: () => void): void {
    this.notifyOnce({ kind, tripId: payload.tripId }, payload.vehicleNo);
    void this.runSerially(() => {
      if (this.services.dependencies.appState.isForeground() || this.wasLastNotificationAudible)
        acknowledge();
    });
  }

  private handleTripChange(trip: Trip | null, previousTrip: Trip | null): void {
    const message = findLastDriverMessage(trip);
    if (message && message.id !== findLastDriverMessage(previousTrip)?.id) this.notifyOfMessage(message);

    const kind = trip && findNotificationKind(trip, previousTrip);
    if (kind) this.notifyOnce({ kind, tripId: trip.id }, trip.driver?.vehicleNo ?? null);
    else if (trip?.status !== previousTrip?.status) this.dismissNotification();
  }

  private notifyOnce(notification: TripNotification, vehicleNo: string | null): void {
    if (!isNewNotification(notification, this.store.getState().lastNotification)) return;
    const { i18n, dependencies } = this.services;
    const { kind } = notification;

    this.store.setState({ lastNotification: notification });
    dependencies.haptics.play(kind === 'cancelled' || kind === 'no_driver' ? 'warning' : 'success');
    this.showNotification(
      i18n.t(`rider.notifications.kinds.${kind}.title`),
      i18n.t(`rider.notifications.kinds.${kind}.body`, { vehicleNo: formatVehicleNo(vehicleNo ?? '') }),
    );
  }

  private notifyOfMessage({ phrase }: TripMessage): void {
    const { i18n, dependencies } = this.services;
    if (dependencies.appState.isForeground()) dependencies.haptics.play('selection');
    else this.showNotification(i18n.t('rider.notifications.message'), i18n.t(`common.phrases.${phrase}`));
  }

  private showNotification(title: string, body: string): void {
    const { notifications } = this.services.dependencies;
    void this.runSerially(async () => {
      this.wasLastNotificationAudible = false;
      await this.setChannel();
      if ((await notifications.getPermission()) !== 'granted') return;
      await notifications.show({ id: NOTIFICATION_ID, channelId: CHANNEL_ID, title, body });
      this.wasLastNotificationAudible = !(await notifications.isChannelMuted(CHANNEL_ID));
    });
  }

  private setChannel(): Promise<void> {
    const { i18n, dependencies } = this.services;
    const name = i18n.t('rider.notifications.channel');
    return dependencies.notifications.setChannel({ id: CHANNEL_ID, name, importance: 'high' });
  }
}
