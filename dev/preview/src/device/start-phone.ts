import { createSocketRealtimeClient } from '@/lib/socket-realtime-client';
import { createServices, type Services } from '@/services/create-services';
import { PreviewMapView } from '../map/preview-map-view';
import type { PreviewSettings } from '../preview-settings';
import { createExternalLinks, shareSheet, speech } from './external-apps';
import { createBackgroundLocation, createForegroundLocation } from './location';
import { createAppStateMonitor, createNetworkMonitor } from './monitors';
import { createToastNotifications } from './notifications';
import { createPhotoPicker } from './photo-picker';
import { startSimulatedGps } from './simulated-gps';
import { createNamespacedStorage } from './storage';

/** Starts the app's services with a browser stand-in for each device adapter. */
export function startPhone(settings: PreviewSettings): Services {
  const realtimeClient = createSocketRealtimeClient(settings.apiUrl);
  const gps = startSimulatedGps(settings.phone);
  const location = createForegroundLocation(gps, settings.location);
  const appState = createAppStateMonitor();
  if (settings.driving === 'on') realtimeClient.on('trip_update', gps.followTrip);

  const services: Services = createServices({
    apiUrl: settings.apiUrl,
    realtimeClient,
    MapView: PreviewMapView,
    storage: createNamespacedStorage(`${settings.phone}/storage`),
    secureStorage: createNamespacedStorage(`${settings.phone}/secure`),
    location,
    backgroundLocation: createBackgroundLocation(
      gps,
      settings.background,
      (fix) => void services.handleBackgroundFixes([fix]),
    ),
    network: createNetworkMonitor(settings.network === 'offline'),
    appState,
    notifications: createToastNotifications(settings.notifications),
    speech,
    haptics: { play: () => undefined },
    keepAwake: { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() },
    linking: createExternalLinks(() => {
      location.grantAccess();
      appState.simulateAppSwitch();
    }),
    shareSheet,
    photoPicker: createPhotoPicker(settings.photo),
    crashReporter: { setUser: () => undefined, reportError: console.error },
    createUuid: () => crypto.randomUUID(),
    getDeviceLanguageCodes: () => [settings.language],
    hideSplashScreen: () => undefined,
  });
  return services;
}
