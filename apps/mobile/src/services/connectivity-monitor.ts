import { createBackoffTimer } from '@/lib/backoff';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import type { CoreServices } from './core-services';

/** Keeps `connectivityStore` current. It polls the server only while the server is unreachable. */
export function startConnectivityMonitor({
  dependencies,
  http,
  connectivityStore,
}: CoreServices): Unsubscribe {
  const { network, appState, realtimeClient } = dependencies;
  const abortController = new AbortController();
  const probeTimer = createBackoffTimer(probeServer);

  function updateProbeTimer(): void {
    const { hasNetwork, isServerReachable } = connectivityStore.getState();
    if (hasNetwork && !isServerReachable && !abortController.signal.aborted) probeTimer.schedule();
    else probeTimer.reset();
  }

  /** The HTTP client writes the outcome to `connectivityStore`, as it does for every request. */
  function probeServer(): void {
    http.get('/health', { signal: abortController.signal }).catch(updateProbeTimer);
  }

  function probeServerIfUnreachable(): void {
    if (!connectivityStore.getState().isServerReachable) probeServer();
  }

  return combineUnsubscribes(
    connectivityStore.subscribe(updateProbeTimer),
    network.subscribe((hasNetwork) => {
      connectivityStore.setState({ hasNetwork });
      if (hasNetwork) probeServerIfUnreachable();
    }),
    appState.subscribe((isForeground) => {
      if (isForeground) probeServerIfUnreachable();
    }),
    realtimeClient.onStatusChange((status) => {
      if (status !== 'disconnected') {
        connectivityStore.setState({ isServerReachable: true, isRealtimeInterrupted: false });
        return;
      }
      connectivityStore.setState({ isRealtimeInterrupted: true });
      // Some networks block WebSockets and pass HTTP, so a lost socket alone does not mean offline.
      if (connectivityStore.getState().isServerReachable) probeServer();
    }),
    () => abortController.abort(),
    probeTimer.reset,
  );
}
