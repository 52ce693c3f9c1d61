import { useStore } from 'zustand';
import { selectIsOffline, selectIsReconnecting } from '@/stores/connectivity-store';
import { useServices } from './use-services';

/** True with no network, and with a network that does not reach the server. */
export function useIsOffline(): boolean {
  return useStore(useServices().connectivityStore, selectIsOffline);
}

/** True while live updates are not arriving, so that a trip on screen may be out of date. */
export function useIsReconnecting(): boolean {
  return useStore(useServices().connectivityStore, selectIsReconnecting);
}
