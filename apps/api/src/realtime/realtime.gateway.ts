import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { ExtendedError } from 'socket.io';
import { convertToApiError } from '../common/error-mapping.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import type { RealtimeServer, RealtimeSocket } from './socket-types.ts';

/** Socket.IO sends `message` and `data` of this error to the client's connect_error handler. */
function createHandshakeError(error: unknown): ExtendedError {
  const apiError = convertToApiError(error);
  return Object.assign(new Error(apiError.message), { data: apiError.toResponse() });
}

/** Authenticates sockets. Each joins two rooms, named by its user's id and by its session's token hash. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() private readonly server!: RealtimeServer;

  constructor(private readonly sessionsService: SessionsService) {}

  afterInit(): void {
    this.server.use((socket, next) => {
      this.sessionsService.authenticateToken(socket.handshake.auth.token).then(
        (session) => {
          socket.data = session;
          next();
        },
        (error: unknown) => next(createHandshakeError(error)),
      );
    });
  }

  async handleConnection(socket: RealtimeSocket): Promise<void> {
    await socket.join([socket.data.userId, socket.data.tokenHash]);
  }

  /** Returns an emitter for all of the user's sockets, on any server process. */
  getUserRoom(userId: string): ReturnType<RealtimeServer['to']> {
    return this.server.to(userId);
  }

  countLocalSockets(): number {
    return this.server.sockets.sockets.size;
  }

  disconnectSessions(tokenHashes: string[]): void {
    // One call per room, because an empty list of rooms would select every socket.
    for (const tokenHash of tokenHashes) this.server.in(tokenHash).disconnectSockets(true);
  }

  /** Closes this process's sockets whose session has expired or was revoked outside the server. */
  async disconnectEndedSessions(): Promise<void> {
    const tokenHashes = Array.from(this.server.sockets.sockets.values(), (socket) => socket.data.tokenHash);
    for (const tokenHash of await this.sessionsService.listEndedTokenHashes(tokenHashes)) {
      this.server.local.in(tokenHash).disconnectSockets(true);
    }
  }
}
