import type { Server as HttpServer } from 'node:http';
import type { ErrorResponse } from '@tipahiya/shared';
import { Server, type Socket } from 'socket.io';
import type { Store } from '../store.ts';
import { convertToApiError } from '../validation.ts';
import { openConnection } from './connection.ts';

function bridgeSocket(store: Store, socket: Socket): void {
  const connection = openConnection(store, String(socket.handshake.auth.token), {
    handleEvent(name, payload) {
      // A notification's listener receives an acknowledgement callback only when the sender passes one.
      if (name === 'notification') socket.emit(name, payload, () => undefined);
      else socket.emit(name, payload);
    },
    handleRevocation: () => socket.disconnect(true),
  });
  socket.on('disconnect', connection.close);
  socket.on('ping', (payload: unknown, acknowledge?: (error?: ErrorResponse) => void) => {
    const sendReply = typeof acknowledge === 'function' ? acknowledge : undefined;
    try {
      connection.sendPing(payload);
      sendReply?.();
    } catch (error) {
      sendReply?.(convertToApiError(error).toResponse());
    }
  });
}

/** Serves the store's events over Socket.IO. */
export function attachSocketBridge(store: Store, httpServer: HttpServer): Server {
  return new Server(httpServer, { transports: ['websocket'], serveClient: false }).use((socket, next) => {
    try {
      bridgeSocket(store, socket);
      next();
    } catch (error) {
      const data = convertToApiError(error).toResponse();
      next(Object.assign(new Error(data.message), { data }));
    }
  });
}
