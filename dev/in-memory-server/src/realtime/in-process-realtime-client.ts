import { EventEmitter } from 'node:events';
import type { RealtimeClient, RealtimeStatus } from '@tipahiya/mobile/src/lib/realtime-client.ts';
import type { Coordinates, ServerToClientEvents } from '@tipahiya/shared';
import type { EventName, Store } from '../store.ts';
import { openConnection, type Connection } from './connection.ts';

/** The app's realtime client with no socket. It reconnects as soon as it can, with no backoff. */
export class InProcessRealtimeClient implements RealtimeClient {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private readonly link = { isReachable: true, isServerRunning: true };
  private token: string | null = null;
  private connection: Connection | null = null;

  constructor(private readonly store: Store) {}

  connect(token: string): void {
    this.closeConnection();
    this.token = token;
    this.deferCallback(() => this.updateConnection());
  }

  disconnect(): void {
    this.closeConnection();
    this.token = null;
  }

  isConnected(): boolean {
    return this.connection !== null;
  }

  onStatusChange(listener: (status: RealtimeStatus) => void): () => void {
    this.listeners.on('status', listener);
    return () => this.listeners.off('status', listener);
  }

  on<Name extends EventName>(name: Name, listener: ServerToClientEvents[Name]): () => void {
    this.listeners.on(name, listener);
    return () => this.listeners.off(name, listener);
  }

  sendPing(location: Coordinates): Promise<boolean> {
    this.connection?.sendPing(location);
    return Promise.resolve(this.isConnected());
  }

  /** Cuts or restores this client's network. */
  setReachable(isReachable: boolean): void {
    this.link.isReachable = isReachable;
    this.updateConnection();
  }

  setServerRunning(isServerRunning: boolean): void {
    this.link.isServerRunning = isServerRunning;
    this.updateConnection();
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
  }

  private updateConnection(): void {
    if (this.token === null) return;
    if (!this.link.isReachable || !this.link.isServerRunning) {
      this.closeConnection();
      this.listeners.emit('status', 'disconnected');
    } else if (!this.store.usersByToken.has(this.token)) {
      this.disconnect();
      this.listeners.emit('status', 'unauthenticated');
    } else if (!this.connection) {
      this.connection = openConnection(this.store, this.token, {
        handleEvent: (name, payload) =>
          this.deferCallback(() => this.listeners.emit(name, payload, () => undefined)),
        handleRevocation: () => this.deferCallback(() => this.updateConnection()),
      });
      this.listeners.emit('status', 'connected');
    }
  }

  /** As with a socket, the app's listeners never run inside connect() or inside a route handler. */
  private deferCallback(callback: () => void): void {
    void Promise.resolve().then(callback);
  }
}
