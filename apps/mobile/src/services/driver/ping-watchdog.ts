import { MAX_LOCATION_AGE_MS, SECOND_MS } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import type { Unsubscribe } from '@/lib/unsubscribe';
import type { DriverNotifier } from './driver-notifier';
import type { DriverTripService } from './driver-trip-service';
import type { DutyStore } from './duty-state';

const MIN_RESCHEDULE_INTERVAL_MS = 25 * SECOND_MS;

interface PingWatchdogOptions {
  t: TFunction;
  notifier: DriverNotifier;
  dutyStore: DutyStore;
  driverTrip: DriverTripService;
}

/** A scheduled notification that each stored ping postpones. The system shows it also after a kill or a reboot. */
export class PingWatchdog {
  private scheduledAtMs = -Infinity;

  constructor(private readonly options: PingWatchdogOptions) {}

  start(): Unsubscribe {
    return this.options.dutyStore.subscribe((isOnDuty) => {
      this.scheduledAtMs = -Infinity;
      if (isOnDuty) this.postponeAlert();
      else this.options.notifier.dismissNotification('status');
    });
  }

  postponeAlert(): void {
    const { t, notifier, dutyStore, driverTrip } = this.options;
    if (!dutyStore.getState() || Math.abs(Date.now() - this.scheduledAtMs) < MIN_RESCHEDULE_INTERVAL_MS)
      return;
    this.scheduledAtMs = Date.now();

    const title = t(driverTrip.isOnTrip() ? 'driver.problems.tripTitle' : 'driver.problems.idleTitle');
    const body = t('driver.problems.pingsStopped');
    // Scheduling alone would leave an alert that has already been shown.
    notifier.dismissNotification('status');
    notifier.scheduleNotification('status', { title, body }, MAX_LOCATION_AGE_MS);
  }
}
