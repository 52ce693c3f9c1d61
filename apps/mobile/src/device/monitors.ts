import type { Unsubscribe } from '@/lib/unsubscribe';

export interface NetworkMonitor {
  /** Reports the current state soon after the call, then each change. A network may not reach the server. */
  subscribe: (listener: (hasNetwork: boolean) => void) => Unsubscribe;
}

export interface AppStateMonitor {
  isForeground: () => boolean;
  /** Reports changes only. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
