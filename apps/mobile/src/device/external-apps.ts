import type { Coordinates } from '@tipahiya/shared';

/** Each call rejects when the phone has no app for it. */
export interface ExternalLinks {
  openDialer: (phone: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Opens the switch for location services on Android, and the app's settings on iOS. */
  openLocationSettings: () => Promise<void>;
  openNavigation: (destination: Coordinates) => Promise<void>;
}

export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' } | { status: 'permission_denied' };

export interface PhotoPicker {
  /** Returns a JPEG that is small enough to upload on a slow connection. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}
