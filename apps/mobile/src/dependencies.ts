import type { ComponentType } from 'react';
import type { MapViewProps } from '@/components/map/map-view-props';
import type { BackgroundLocation } from '@/device/background-location';
import type { CrashReporter } from '@/device/crash-reporter';
import type { ExternalLinks, PhotoPicker, ShareSheet } from '@/device/external-apps';
import type { Haptics } from '@/device/haptics';
import type { KeepAwake } from '@/device/keep-awake';
import type { ForegroundLocation } from '@/device/location';
import type { AppStateMonitor, NetworkMonitor } from '@/device/monitors';
import type { LocalNotifications } from '@/device/notifications';
import type { Speech } from '@/device/speech';
import type { EnumerableStorage, KeyValueStorage } from '@/device/storage';
import type { RealtimeClient } from '@/lib/realtime-client';

/** Everything outside the app's own code. An entry point passes these to `createServices`. */
export interface Dependencies {
  /** Origin of the API server, such as `https://api.example.com`. */
  apiUrl: string;
  realtimeClient: RealtimeClient;
  MapView: ComponentType<MapViewProps>;
  storage: EnumerableStorage;
  secureStorage: KeyValueStorage;
  location: ForegroundLocation;
  backgroundLocation: BackgroundLocation;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  notifications: LocalNotifications;
  speech: Speech;
  haptics: Haptics;
  keepAwake: KeepAwake;
  linking: ExternalLinks;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  crashReporter: CrashReporter;
  createUuid: () => string;
  /** Returns ISO 639 codes, most preferred first. */
  getDeviceLanguageCodes: () => string[];
  hideSplashScreen: () => void;
}
