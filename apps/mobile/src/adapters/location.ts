import { SECOND_MS, TRIP_PING_INTERVAL_MS, type GpsFix } from '@tipahiya/shared';
import * as Location from 'expo-location';
import type { ForegroundLocation } from '@/device/location';
import type { PermissionStatus } from '@/device/permission';
import { convertToPermissionStatus } from './permission';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's "Location accuracy" dialog pauses the app. The watcher restarts on resume, and would reopen it.
  mayShowUserSettingsDialog: false,
};

export const TRACKING_OPTIONS: Location.LocationOptions = {
  ...FIX_OPTIONS,
  // Android only: iOS reports about one fix a second.
  timeInterval: TRIP_PING_INTERVAL_MS,
  // Accuracy.High implies a 50 m filter, with which a parked driver would get no fixes.
  distanceInterval: 0,
};

const RECENT_FIX_OPTIONS: Location.LocationLastKnownOptions = {
  maxAge: 30 * SECOND_MS,
  requiredAccuracy: 50,
};

export function convertToGpsFix({ coords, timestamp }: Location.LocationObject): GpsFix {
  // iOS reports a negative accuracy when it has none.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : undefined;
  return { timestampMs: Math.round(timestamp), lat: coords.latitude, lng: coords.longitude, accuracyM };
}

/** An approximate position can be kilometres off, which suits neither a pickup nor a driver. */
function convertLocationPermission(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'blocked' : convertToPermissionStatus(response);
}

export const location: ForegroundLocation = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertLocationPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertLocationPermission),
  hasServicesEnabled: Location.hasServicesEnabledAsync,

  async getCurrentFix() {
    const position =
      (await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
      (await Location.getCurrentPositionAsync(FIX_OPTIONS));
    return convertToGpsFix(position);
  },

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(TRACKING_OPTIONS, (position) =>
      listener(convertToGpsFix(position)),
    );
    return () => subscription.remove();
  },
};
