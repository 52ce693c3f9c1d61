import type { Duplex } from 'node:stream';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { MAX_SOCKET_MESSAGE_BYTES } from '@tipahiya/shared';
import type { Server, ServerOptions } from 'socket.io';

const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;

export class SocketIoAdapter extends IoAdapter {
  private readonly connections = new Set<Duplex>();

  override createIOServer(port: number, options: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
      serveClient: false,
    });
    server.httpServer.on('upgrade', (_request: unknown, connection: Duplex) => {
      this.connections.add(connection);
      connection.once('close', () => this.connections.delete(connection));
    });
    return server;
  }

  /** A phone with no signal never answers the close handshake, for which the ws library would wait 30 s. */
  override async close(server: Server): Promise<void> {
    const timer = setTimeout(() => {
      for (const connection of this.connections) connection.destroy();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS);
    await super.close(server);
    clearTimeout(timer);
  }
}
