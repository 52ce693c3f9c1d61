import { createStore } from 'zustand';
import type { AppStateMonitor, NetworkMonitor } from '@/device/monitors';

/** Follows the browser's own offline state, unless `isForcedOffline` is set. */
export function createNetworkMonitor(isForcedOffline: boolean): NetworkMonitor {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine && !isForcedOffline);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      queueMicrotask(reportState);
      return () => controller.abort();
    },
  };
}

const APP_SWITCH_DURATION_MS = 800;

interface ScriptedAppState extends AppStateMonitor {
  /** Moves the app to the background for a moment. */
  simulateAppSwitch: () => void;
}

export function createAppStateMonitor(): ScriptedAppState {
  const foregroundStore = createStore<boolean>(() => true);
  return {
    isForeground: foregroundStore.getState,
    subscribe: foregroundStore.subscribe,
    simulateAppSwitch() {
      foregroundStore.setState(false);
      setTimeout(() => foregroundStore.setState(true), APP_SWITCH_DURATION_MS);
    },
  };
}
