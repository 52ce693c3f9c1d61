import type { Coordinates, ServerToClientEvents } from '@tipahiya/shared';
import type { Unsubscribe } from './unsubscribe';

/** `unauthenticated` means that the session is revoked. It is the only status that ends reconnection. */
export type RealtimeStatus = 'connected' | 'disconnected' | 'unauthenticated';

/** The event connection to the server. Listeners stay registered across connections. */
export interface RealtimeClient {
  /** Connects at once, replacing any earlier connection, and reconnects until `disconnect`. */
  connect: (token: string) => void;
  /** Reports no status change. */
  disconnect: () => void;
  isConnected: () => boolean;
  /** Reports `disconnected` for a lost connection and for each failed attempt. */
  onStatusChange: (listener: (status: RealtimeStatus) => void) => Unsubscribe;
  on: <Event extends keyof ServerToClientEvents>(
    event: Event,
    listener: ServerToClientEvents[Event],
  ) => Unsubscribe;
  /** Resolves to whether the server stored the ping. None is buffered: it would be stored as a current position. */
  sendPing: (location: Coordinates) => Promise<boolean>;
}
