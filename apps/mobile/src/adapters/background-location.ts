import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundLocation } from '@/device/background-location';
import type { Services } from '@/services/create-services';
import { convertToGpsFix, TRACKING_OPTIONS } from './location';

const TASK_NAME = 'driver-location';

async function isStarted(): Promise<boolean> {
  return !isRunningInExpoGo() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME));
}

export const backgroundLocation: BackgroundLocation = {
  isAvailable: () => Promise.resolve(!isRunningInExpoGo()),

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TRACKING_OPTIONS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // The native default is true, which ends the updates of a parked iPhone.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stop() {
    // stopLocationUpdatesAsync rejects for a task that is not registered.
    if (await isStarted()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

/** Must be called at module scope of the entry point. */
export function defineBackgroundLocationTask(services: Services): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      services.dependencies.crashReporter.reportError(
        new Error(`task ${TASK_NAME} failed: ${error.message}`),
      );
      return;
    }
    await services.handleBackgroundFixes(data.locations.map(convertToGpsFix));
  });
}
