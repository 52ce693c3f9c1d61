import { IDLE_PING_INTERVAL_MS } from '@tipahiya/shared';
import type { Dependencies } from '@/dependencies';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { createSerialRunner, type SerialRunner } from '@/services/serial-runner';
import type { DeviceAccess } from './device-access';
import type { DutyStore } from './duty-state';
import type { ForegroundService } from './foreground-service';
import type { LocationReporter } from './location-reporter';

interface LocationSourcesOptions {
  dependencies: Dependencies;
  dutyStore: DutyStore;
  deviceAccess: DeviceAccess;
  foregroundService: ForegroundService;
  reporter: LocationReporter;
}

/** Runs the watcher while the app is open, and the foreground service while the driver is on duty. */
export class LocationSources {
  private readonly runSerially: SerialRunner;
  private stopWatcher: Unsubscribe | null = null;
  private hasStartedService = false;
  private hasRecentFix = false;
  private isStopped = false;

  constructor(private readonly options: LocationSourcesOptions) {
    this.runSerially = createSerialRunner(options.dependencies.crashReporter.reportError);
  }

  /** Stopping leaves the foreground service running, because it outlives the app's process. */
  start(): Unsubscribe {
    const { dependencies, dutyStore, deviceAccess, foregroundService, reporter } = this.options;
    const healthTimer = setInterval(this.checkHealth, IDLE_PING_INTERVAL_MS);
    this.refreshAccess();

    return combineUnsubscribes(
      dutyStore.subscribe(this.updateSources),
      deviceAccess.store.subscribe(({ locationAccess }) => {
        if (locationAccess !== 'granted') foregroundService.stopMonitoring();
        this.updateSources();
      }),
      dependencies.appState.subscribe((isForeground) => {
        if (isForeground) this.refreshAccess();
        else foregroundService.acknowledgeRecovery();
        this.updateSources();
      }),
      reporter.positionStore.subscribe(() => (this.hasRecentFix = true)),
      () => {
        clearInterval(healthTimer);
        this.isStopped = true;
        this.updateSources();
      },
    );
  }

  private refreshAccess(): void {
    void this.runSerially(async () => {
      await this.options.deviceAccess.refreshAccess();
    });
  }

  private hasAccess(): boolean {
    return !this.isStopped && this.options.deviceAccess.store.getState().locationAccess === 'granted';
  }

  private canStartSources(): boolean {
    return this.hasAccess() && this.options.dependencies.appState.isForeground();
  }

  private readonly updateSources = (): void => {
    void this.runSerially(() => this.updateService());
    void this.runSerially(() => this.updateWatcher());
  };

  private async updateService(): Promise<void> {
    const { dutyStore, foregroundService } = this.options;
    const isOnDuty = dutyStore.getState();
    if (isOnDuty === false) await foregroundService.stopService();

    // The system may have ended the service while the app was away, so each return starts it once more.
    const hadStartedService = this.hasStartedService;
    this.hasStartedService = isOnDuty === true && this.canStartSources();
    if (hadStartedService || !this.hasStartedService) return;
    this.requestFix();
    await foregroundService.startService();
  }

  private async updateWatcher(): Promise<void> {
    const { dependencies, reporter } = this.options;
    if (this.canStartSources()) {
      this.stopWatcher ??= await dependencies.location.watchFixes((fix) => void reporter.reportFixes([fix]));
    } else {
      this.stopWatcher?.();
      this.stopWatcher = null;
    }
  }

  /** Fixes stop when location is switched off, and on some phones when they do not move. */
  private readonly checkHealth = (): void => {
    if (!this.options.dutyStore.getState()) return;
    this.options.foregroundService.detectInterruption();
    if (!this.hasRecentFix || !this.hasAccess()) {
      this.refreshAccess();
      void this.runSerially(() => this.requestFix());
    }
    this.hasRecentFix = false;
  };

  /** Not awaited, because a phone with no view of the sky can take minutes. `checkHealth` repeats a failure. */
  private requestFix(): void {
    if (!this.hasAccess()) return;
    this.options.dependencies.location.getCurrentFix().then(
      (fix) => this.options.reporter.reportFixes([fix]),
      () => undefined,
    );
  }
}
