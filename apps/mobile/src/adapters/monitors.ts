import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { AppStateMonitor, NetworkMonitor } from '@/device/monitors';
import { combineUnsubscribes } from '@/lib/unsubscribe';

export const appState: AppStateMonitor = {
  isForeground: () => AppState.currentState === 'active',

  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` and then `background` for one transition.
      const isForeground = status === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL. The app checks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      combineUnsubscribes(
        // isConnected is null while the state is unknown.
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
        // iOS delivers no network change to a suspended app.
        appState.subscribe((isForeground) => {
          if (isForeground) void NetInfo.refresh();
        }),
      ),
  };
}
