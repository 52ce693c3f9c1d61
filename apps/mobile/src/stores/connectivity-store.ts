import { createStore, type StoreApi } from 'zustand';

export interface ConnectivityState {
  hasNetwork: boolean;
  /** Whether the latest request got an answer from the API. */
  isServerReachable: boolean;
  /** True from a lost or failed event connection until the next successful one. */
  isRealtimeInterrupted: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

/** Starts as online, so that the offline banner does not flash at each launch. */
export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isServerReachable: true,
    isRealtimeInterrupted: false,
  }));
}

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function selectIsReconnecting(state: ConnectivityState): boolean {
  return selectIsOffline(state) || state.isRealtimeInterrupted;
}
