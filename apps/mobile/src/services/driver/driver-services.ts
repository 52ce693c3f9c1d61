import type { GpsFix } from '@tipahiya/shared';
import { createStore } from 'zustand';
import type { PositionSource } from '@/components/map/map-view-props';
import { combineUnsubscribes } from '@/lib/unsubscribe';
import type { RoleServices, SessionServices } from '@/services/session-services';
import { loadDriverPreferencesStore, type DriverPreferencesStore } from '@/stores/driver-preferences-store';
import { CommandQueue } from './command-queue';
import { DeviceAccess } from './device-access';
import { DriverNotifier } from './driver-notifier';
import { DriverTripService } from './driver-trip-service';
import { startDutyTracking, type DutyStore } from './duty-state';
import { ForegroundService, loadHeartbeatStore } from './foreground-service';
import { startHailAlerts } from './hail-alerts';
import { HailService } from './hail-service';
import { LocationReporter } from './location-reporter';
import { LocationSources } from './location-sources';
import { PingWatchdog } from './ping-watchdog';
import { startScreenWakeLock } from './screen-wake-lock';
import { TrackRecorder } from './track-recorder';
import { startTripAlerts } from './trip-alerts';
import { loadTripProgressStore } from './trip-progress';

export interface DriverServices extends RoleServices {
  driverTrip: DriverTripService;
  hailService: HailService;
  deviceAccess: DeviceAccess;
  foregroundService: ForegroundService;
  preferencesStore: DriverPreferencesStore;
  positionSource: PositionSource;
  /** Called by the location task, possibly with no view mounted. */
  handleBackgroundFixes: (fixes: GpsFix[]) => Promise<void>;
}

/** Creates the stores and listeners of a driver's session. It may wait for storage, but not for a request. */
export async function startDriverServices(services: SessionServices): Promise<DriverServices> {
  const { dependencies, userStorage, currentTrip } = services;
  const trackRecorder = new TrackRecorder(userStorage, dependencies.crashReporter.reportError);
  const [preferencesStore, progressStore, heartbeatStore] = await Promise.all([
    loadDriverPreferencesStore(userStorage),
    loadTripProgressStore(userStorage),
    loadHeartbeatStore(userStorage),
    trackRecorder.loadTrack(),
  ]);

  const dutyStore: DutyStore = createStore<boolean | null>(() => null);
  const commandQueue = new CommandQueue(services, progressStore);
  const driverTrip = new DriverTripService(currentTrip, progressStore, trackRecorder, commandQueue);
  const hailService = new HailService(services);
  const notifier = new DriverNotifier(services, preferencesStore);
  const pingWatchdog = new PingWatchdog({ t: services.i18n.t, notifier, dutyStore, driverTrip });
  const deviceAccess = new DeviceAccess(dependencies);
  const foregroundService = new ForegroundService(services, heartbeatStore);
  const reporter = new LocationReporter({
    services,
    driverTrip,
    hailService,
    dutyStore,
    onPingStored() {
      pingWatchdog.postponeAlert();
      // The queue's retry timer does not run while the screen is off.
      return commandQueue.flushCommands();
    },
  });

  const stopServices = combineUnsubscribes(
    notifier.start(),
    await startHailAlerts(services, { hailStore: hailService.store, notifier, driverTrip }),
    driverTrip.start(),
    commandQueue.start(),
    hailService.start(),
    pingWatchdog.start(),
    new LocationSources({ dependencies, dutyStore, deviceAccess, foregroundService, reporter }).start(),
    startDutyTracking(services, driverTrip, dutyStore),
    startTripAlerts(services, driverTrip.store, notifier),
    startScreenWakeLock(dependencies, driverTrip),
  );

  return {
    driverTrip,
    hailService,
    deviceAccess,
    foregroundService,
    preferencesStore,
    positionSource: {
      subscribe: reporter.positionStore.subscribe,
      getSnapshot: reporter.positionStore.getState,
    },
    handleBackgroundFixes(fixes) {
      foregroundService.recordHeartbeat();
      return reporter.reportFixes(fixes);
    },
    stop(reason) {
      stopServices();
      // A fix or a reply that is still on its way must cause no ping and no alert.
      dutyStore.setState(null);
      if (reason === 'session_ended') notifier.dismissAll();
    },
  };
}
