import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { selectIsOffline } from '@/stores/connectivity-store';
import type { CoreServices } from './core-services';

/** Holds the event connection open, and refetches the observed queries whenever events may have been missed. */
export function startServerSync(core: CoreServices, token: string, onRevoked: () => void): Unsubscribe {
  const { queryClient, connectivityStore } = core;
  const { realtimeClient, appState } = core.dependencies;

  function resynchronise(): void {
    if (!realtimeClient.isConnected()) realtimeClient.connect(token);
    void queryClient.invalidateQueries();
  }

  const unsubscribe = combineUnsubscribes(
    realtimeClient.onStatusChange((status) => {
      if (status === 'connected') void queryClient.invalidateQueries();
      if (status === 'unauthenticated') onRevoked();
    }),
    appState.subscribe((isForeground) => {
      if (isForeground) resynchronise();
    }),
    connectivityStore.subscribe((state, previousState) => {
      // A socket of a lost network counts as connected until its heartbeat times out, and drops pings meanwhile.
      if (previousState.hasNetwork && !state.hasNetwork) realtimeClient.connect(token);
      if (selectIsOffline(previousState) && !selectIsOffline(state)) resynchronise();
    }),
  );
  realtimeClient.connect(token);

  return () => {
    unsubscribe();
    realtimeClient.disconnect();
    connectivityStore.setState({ isRealtimeInterrupted: false });
  };
}
