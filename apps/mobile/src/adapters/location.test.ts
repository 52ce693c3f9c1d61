import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ timestamp: 0, coords: {} })),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const OPTIONS_WITHOUT_DIALOG = expect.objectContaining({ mayShowUserSettingsDialog: false });

it("requests a fix without Android's location accuracy dialog", async () => {
  await location.getCurrentFix();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(OPTIONS_WITHOUT_DIALOG);
});

it("watches fixes without Android's location accuracy dialog", async () => {
  await location.watchFixes(jest.fn());

  expect(watchPositionAsync).toHaveBeenCalledWith(OPTIONS_WITHOUT_DIALOG, expect.any(Function));
});

it.each([
  [{ android: { accuracy: 'fine' } }, 'granted'],
  [{ android: { accuracy: 'coarse' } }, 'blocked'],
  [{ ios: { accuracy: 'full' } }, 'granted'],
  [{ ios: { accuracy: 'reduced' } }, 'blocked'],
])('reports a permission granted with %j as %s', async (details, expectedStatus) => {
  const response = { granted: true, canAskAgain: true, ...details };
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedStatus);
  expect(await location.requestPermission()).toBe(expectedStatus);
});
