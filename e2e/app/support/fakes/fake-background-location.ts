import type { GpsFix } from '@tipahiya/shared';
import type { BackgroundLocation, ServiceNotification } from '@/device/background-location';

export class FakeBackgroundLocation implements BackgroundLocation {
  isExpoGo = false;
  /** Null while the service is stopped. */
  serviceNotification: ServiceNotification | null = null;
  /** Set while the app's process runs. */
  task: ((fixes: GpsFix[]) => Promise<void>) | null = null;

  isAvailable = async () => !this.isExpoGo;

  start = async (notification: ServiceNotification) => {
    this.serviceNotification = notification;
  };

  stop = async () => {
    this.serviceNotification = null;
  };

  /** Runs the location task, if the service is started, and resolves when the task has finished. */
  async deliverFixes(fixes: GpsFix[]) {
    if (this.serviceNotification) await this.task?.(fixes);
  }
}
