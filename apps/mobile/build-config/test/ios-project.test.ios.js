/** @jest-environment node */
import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import { setUpNativeProject } from './native-project';

const resolvePath = setUpNativeProject('ios', { GOOGLE_MAPS_IOS_API_KEY: 'ios-key' });

function readPlist(fileName) {
  return plist.parse(readFileSync(resolvePath(`Tipahiya/${fileName}`), 'utf8'));
}

it("describes each permission in the app's own words", () => {
  const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('pickup'),
    NSCameraUsageDescription: expect.stringContaining('driver photo'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('driver photo'),
    NSMotionUsageDescription: expect.stringContaining('does not read'),
    // A build phase of expo-dev-launcher deletes this key from a release.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

it('runs in the background for location only', () => {
  expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['location']);
});

it('has no entitlement', () => {
  expect(Object.keys(readPlist('Tipahiya.entitlements'))).toEqual([]);
});

it('holds the Maps key', () => {
  expect(readPlist('Info.plist').GMSApiKey).toBe('ios-key');
});

it('links Google Maps', () => {
  expect(readFileSync(resolvePath('Podfile'), 'utf8')).toContain("pod 'react-native-maps/Google'");
});

it('does not enable cleartext traffic', () => {
  expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('sets the bundle identifier', () => {
  expect(readFileSync(resolvePath('Tipahiya.xcodeproj/project.pbxproj'), 'utf8')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.tipahiya\.app/,
  );
});
