import type { GpsFix } from '@tipahiya/shared';
import type { BackgroundLocation } from '@/device/background-location';
import type { ForegroundLocation } from '@/device/location';
import type { PermissionStatus } from '@/device/permission';
import type { Unsubscribe } from '@/lib/unsubscribe';
import type { PreviewSettings } from '../preview-settings';
import type { SimulatedGps } from './simulated-gps';

type LocationState = PreviewSettings['location'];

const PERMISSIONS: Record<LocationState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'denied',
  blocked: 'blocked',
  off: 'granted',
};

interface ScriptedLocation extends ForegroundLocation {
  grantAccess: () => void;
}

export function createForegroundLocation(gps: SimulatedGps, initialState: LocationState): ScriptedLocation {
  let state = initialState;

  function runWithAccess<Result>(operation: () => Result): Promise<Result> {
    if (state === 'granted') return Promise.resolve(operation());
    return Promise.reject(new Error(`location is unavailable: state is ${state}, expected granted`));
  }

  return {
    getPermission: () => Promise.resolve(PERMISSIONS[state]),
    requestPermission() {
      if (state === 'prompt') state = 'granted';
      return Promise.resolve(PERMISSIONS[state]);
    },
    hasServicesEnabled: () => Promise.resolve(state !== 'off'),
    getCurrentFix: () => runWithAccess(gps.getFix),
    watchFixes: (listener) => runWithAccess(() => gps.subscribe(listener)),
    grantAccess() {
      state = 'granted';
    },
  };
}

export function createBackgroundLocation(
  gps: SimulatedGps,
  state: PreviewSettings['background'],
  onFix: (fix: GpsFix) => void,
): BackgroundLocation {
  let unsubscribe: Unsubscribe | undefined;
  return {
    isAvailable: () => Promise.resolve(state !== 'unavailable'),
    start() {
      if (state === 'available') unsubscribe ??= gps.subscribe(onFix);
      return Promise.resolve();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      return Promise.resolve();
    },
  };
}
