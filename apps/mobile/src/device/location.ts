import type { GpsFix } from '@tipahiya/shared';
import type { Unsubscribe } from '@/lib/unsubscribe';
import type { PermissionStatus } from './permission';

export interface ForegroundLocation {
  /** Access to the approximate position alone counts as `blocked`. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  hasServicesEnabled: () => Promise<boolean>;
  /** Rejects without the permission, with location services off, or when there is no fix. */
  getCurrentFix: () => Promise<GpsFix>;
  /** Reports fixes while the app is in the foreground, also when the phone is not moving. */
  watchFixes: (listener: (fix: GpsFix) => void) => Promise<Unsubscribe>;
}
