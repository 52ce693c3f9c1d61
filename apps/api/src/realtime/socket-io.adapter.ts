import { IoAdapter } from '@nestjs/platform-socket.io';
import { MAX_SOCKET_MESSAGE_BYTES } from '@tipahiya/shared';
import type { Server, ServerOptions } from 'socket.io';

export class SocketIoAdapter extends IoAdapter {
  override createIOServer(port: number, options: ServerOptions): Server {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
      serveClient: false,
    });
  }
}
