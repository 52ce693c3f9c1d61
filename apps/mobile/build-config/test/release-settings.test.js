import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { withReleaseSettings } from '../release-settings';

const VALID_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};
const TRANSFORM_OPTIONS = { transform: {} };

let projectRoot;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'tipahiya-project-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(projectRoot, { recursive: true });
});

function createMetroConfig(settings) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...settings });
  return withReleaseSettings({ projectRoot, transformer: { getTransformOptions: () => TRANSFORM_OPTIONS } });
}

function getTransformOptions(settings, platform, dev = false) {
  return createMetroConfig(settings).transformer.getTransformOptions([], { platform, dev });
}

it('needs no setting for a development bundle', async () => {
  await expect(getTransformOptions({}, 'android', true)).resolves.toBe(TRANSFORM_OPTIONS);
});

it('needs no iOS key for an Android release', async () => {
  const settings = { ...VALID_SETTINGS, GOOGLE_MAPS_IOS_API_KEY: '' };

  await expect(getTransformOptions(settings, 'android')).resolves.toBe(TRANSFORM_OPTIONS);
});

it.each([
  ['android', 'EXPO_PUBLIC_API_URL', undefined],
  ['android', 'EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['ios', 'EXPO_PUBLIC_API_URL', 'api.example.com'],
  ['android', 'EXPO_PUBLIC_SENTRY_DSN', 'sentry'],
  ['android', 'GOOGLE_MAPS_ANDROID_API_KEY', undefined],
  ['android', 'GOOGLE_MAPS_ANDROID_API_KEY', ' '],
  ['ios', 'GOOGLE_MAPS_IOS_API_KEY', ''],
])('refuses an %s release in which %s is %j', async (platform, variableName, value) => {
  const settings = { ...VALID_SETTINGS, [variableName]: value };

  await expect(getTransformOptions(settings, platform)).rejects.toThrow(variableName);
});

it.each([
  ['android', 'android/app/src/main/AndroidManifest.xml', 'GOOGLE_MAPS_ANDROID_API_KEY'],
  ['ios', 'ios/Podfile', 'GOOGLE_MAPS_IOS_API_KEY'],
])('refuses an %s release whose %s was generated before %s was set', async (platform, file, variableName) => {
  const filePath = path.join(projectRoot, file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');

  await expect(getTransformOptions(VALID_SETTINGS, platform)).rejects.toThrow(
    `${file} was generated without ${variableName}`,
  );
});

it('does not reuse cached modules after the API URL changes', () => {
  const firstConfig = createMetroConfig({ EXPO_PUBLIC_API_URL: 'https://first.example.com' });
  const secondConfig = createMetroConfig({ EXPO_PUBLIC_API_URL: 'https://second.example.com' });

  expect(secondConfig.cacheVersion).not.toBe(firstConfig.cacheVersion);
});
