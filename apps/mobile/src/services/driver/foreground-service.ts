import { MAX_LOCATION_AGE_MS, SECOND_MS } from '@tipahiya/shared';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import type { CoreServices } from '@/services/core-services';
import { loadPersistedStore } from '@/stores/persisted-store';

const MIN_HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** `recovered` follows `interrupted` when fixes arrive again. `unavailable` is Expo Go. */
export type ServiceHealth = 'normal' | 'interrupted' | 'recovered' | 'unavailable';

/** `heartbeatAtMs` is the wall-clock time at which the service last ran, or null while no fixes are expected. */
type HeartbeatStore = StoreApi<{ heartbeatAtMs: number | null }>;

export function loadHeartbeatStore(storage: KeyValueStorage): Promise<HeartbeatStore> {
  return loadPersistedStore<{ heartbeatAtMs: number | null }>({
    storage,
    key: 'service-heartbeat',
    formatVersion: 1,
    initialState: { heartbeatAtMs: null },
  });
}

/**
 * The system service that delivers fixes with the screen off. Its task stays registered when a battery manager
 * or a reboot ends the service, so only a gap between runs of the task reveals an interruption.
 */
export class ForegroundService {
  readonly healthStore = createStore<ServiceHealth>(() => 'normal');

  constructor(
    private readonly services: Pick<CoreServices, 'dependencies' | 'i18n'>,
    private readonly heartbeatStore: HeartbeatStore,
  ) {}

  /** Also restarts a service that has ended. The app must be in the foreground. */
  async startService(): Promise<void> {
    const { backgroundLocation, crashReporter } = this.services.dependencies;
    const { t } = this.services.i18n;
    if (!(await backgroundLocation.isAvailable())) {
      this.healthStore.setState('unavailable');
      return;
    }
    this.detectInterruption();
    this.heartbeatStore.setState({ heartbeatAtMs: Date.now() });
    try {
      await backgroundLocation.start({ title: t('driver.service.title'), body: t('driver.service.body') });
    } catch (error) {
      this.healthStore.setState('interrupted');
      crashReporter.reportError(error);
    }
  }

  async stopService(): Promise<void> {
    this.stopMonitoring();
    await this.services.dependencies.backgroundLocation.stop();
  }

  /** A gap does not count as an interruption until the next `startService`. */
  stopMonitoring(): void {
    this.healthStore.setState('normal');
    this.heartbeatStore.setState({ heartbeatAtMs: null });
  }

  recordHeartbeat(): void {
    this.detectInterruption();
    if (this.healthStore.getState() === 'interrupted') this.healthStore.setState('recovered');
    if (Math.abs(this.getHeartbeatAgeMs()) >= MIN_HEARTBEAT_INTERVAL_MS) {
      this.heartbeatStore.setState({ heartbeatAtMs: Date.now() });
    }
  }

  detectInterruption(): void {
    if (this.getHeartbeatAgeMs() > MAX_LOCATION_AGE_MS) this.healthStore.setState('interrupted');
  }

  acknowledgeRecovery(): void {
    if (this.healthStore.getState() === 'recovered') this.healthStore.setState('normal');
  }

  private getHeartbeatAgeMs(): number {
    const { heartbeatAtMs } = this.heartbeatStore.getState();
    return heartbeatAtMs === null ? 0 : Date.now() - heartbeatAtMs;
  }
}
