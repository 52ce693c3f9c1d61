/** @jest-environment node */
import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, setUpNativeProject } from './native-project';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

const resolvePath = setUpNativeProject('android', { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });

function readManifest() {
  return readAndroidManifestAsync(resolvePath(MANIFEST_PATH));
}

function listLibraryManifestPaths() {
  const { packages } = JSON.parse(readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((packagePath) =>
      path.join(REPOSITORY_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

/** Merges as Gradle does, but without the manifests of Maven dependencies. */
async function listMergedPermissions() {
  const manifestPaths = [resolvePath(MANIFEST_PATH), ...listLibraryManifestPaths()];
  const documents = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const names = new Set(elements.map((element) => element.$['android:name']));
  for (const element of elements) {
    if (element.$['tools:node'] === 'remove') names.delete(element.$['android:name']);
  }
  return [...names].sort();
}

it('requests only the permissions that the app uses, including those of its libraries', async () => {
  expect(await listMergedPermissions()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('gets a foreground service of type location from a library', () => {
  const libraryManifests = listLibraryManifestPaths().map((filePath) => readFileSync(filePath, 'utf8'));

  expect(libraryManifests.join('\n')).toContain('android:foregroundServiceType="location"');
});

it('holds the Maps key', async () => {
  expect(getMainApplicationMetaDataValue(await readManifest(), 'com.google.android.geo.API_KEY')).toBe(
    'android-key',
  );
});

it('keeps the session out of backups and device transfers', async () => {
  expect(getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('does not enable cleartext traffic', async () => {
  expect(getMainApplicationOrThrow(await readManifest()).$).not.toHaveProperty(
    'android:usesCleartextTraffic',
  );
});

it('sets the application id', () => {
  expect(readFileSync(resolvePath('app/build.gradle'), 'utf8')).toContain("applicationId 'org.tipahiya.app'");
});

it.each([
  'mipmap-xxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxhdpi/splashscreen_logo.png',
  'drawable-xxhdpi/notification_icon.png',
  'drawable-xxhdpi/location_foreground_service_icon.png',
])('has the image %s', (imagePath) => {
  expect(existsSync(resolvePath(`app/src/main/res/${imagePath}`))).toBe(true);
});
