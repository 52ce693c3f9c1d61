import { getCurrentPositionAsync, watchPositionAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ timestamp: 0, coords: {} })),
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
