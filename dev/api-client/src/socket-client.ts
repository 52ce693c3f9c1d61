import type { ClientToServerEvents, ServerToClientEvents } from '@tipahiya/shared';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';
import type { HttpClient } from './http-client.ts';

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Resolves when the server has accepted the client's token, and rejects with the first connect_error. */
export function connectSocket(
  client: HttpClient,
  options: Partial<ManagerOptions> = {},
): Promise<ClientSocket> {
  const socket: ClientSocket = io(client.serverUrl, {
    auth: { token: client.token },
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
