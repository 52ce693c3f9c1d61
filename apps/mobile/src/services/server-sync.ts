import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { selectIsOffline } from '@/stores/connectivity-store';
import type { CoreServices } from './core-services';

/** Holds the event connection open, and refetches the observed queries whenever events may have been missed. */
export function startServerSync(core: CoreServices, token: string, onRevoked: () => void): Unsubscribe {
  const { queryClient, connectivityStore } = core;
  const { realtimeClient, appState } = core.dependencies;

  async function refetchQueries(): Promise<void> {
    // Invalidation restarts a refetch but not a first fetch, whose reply may predate a missed event.
    await queryClient.cancelQueries({
      type: 'active',
      predicate: (query) => query.state.data === undefined,
    });
    await queryClient.invalidateQueries();
  }

  function resynchroniseState(): void {
    if (!realtimeClient.isConnected()) realtimeClient.connect(token);
    void refetchQueries();
  }

  const unsubscribe = combineUnsubscribes(
    realtimeClient.onStatusChange((status) => {
      if (status === 'connected') void refetchQueries();
      if (status === 'unauthenticated') onRevoked();
    }),
    appState.subscribe((isForeground) => {
      if (isForeground) resynchroniseState();
    }),
    connectivityStore.subscribe((state, previousState) => {
      // A socket of a lost network counts as connected until its heartbeat times out, and drops pings meanwhile.
      if (previousState.hasNetwork && !state.hasNetwork) realtimeClient.connect(token);
      if (selectIsOffline(previousState) && !selectIsOffline(state)) resynchroniseState();
    }),
  );
  realtimeClient.connect(token);

  return () => {
    unsubscribe();
    realtimeClient.disconnect();
    connectivityStore.setState({ isRealtimeInterrupted: false });
  };
}
