import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { backgroundLocation, defineBackgroundLocationTask } from './background-location';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('starts a foreground service whose updates continue while the phone is parked', async () => {
  await backgroundLocation.start({ title: 'Online', body: 'Sharing location' });

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Online', notificationBody: 'Sharing location' },
  });
});

it('does not stop a task that is not registered', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await backgroundLocation.stop();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('is unavailable in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  expect(await backgroundLocation.isAvailable()).toBe(false);
});

it('keeps the task running until its fixes have been handled', async () => {
  const handledFixes = [];
  defineBackgroundLocationTask({
    async handleBackgroundFixes(fixes) {
      await new Promise((resolve) => setTimeout(resolve));
      handledFixes.push(...fixes);
    },
  });
  const runTask = jest.mocked(TaskManager.defineTask).mock.lastCall[1];

  await runTask({
    data: { locations: [{ timestamp: 1000, coords: { latitude: 12.9, longitude: 77.6, accuracy: 5 } }] },
  });

  expect(handledFixes).toEqual([{ timestampMs: 1000, lat: 12.9, lng: 77.6, accuracyM: 5 }]);
});
