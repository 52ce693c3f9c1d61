import { WebSocketGateway, type OnGatewayConnection } from '@nestjs/websockets';
import { ApiError, coordinatesSchema, type ErrorResponse } from '@tipahiya/shared';
import { convertToApiError, createValidationError } from '../common/error-mapping.ts';
import { UserRateLimiter } from '../common/user-rate-limiter.ts';
import type { RealtimeSocket } from '../realtime/socket-types.ts';
import type { Session } from '../sessions/sessions.repository.ts';
import { TrackingService } from './tracking.service.ts';

const PING_LIMIT_PER_MINUTE = 120;

type Acknowledgement = (error?: ErrorResponse) => void;

function isAcknowledgement(eventArgument: unknown): eventArgument is Acknowledgement {
  return typeof eventArgument === 'function';
}

@WebSocketGateway()
export class TrackingGateway implements OnGatewayConnection {
  private readonly rateLimiter = new UserRateLimiter(PING_LIMIT_PER_MINUTE);

  constructor(private readonly trackingService: TrackingService) {}

  /** Uses a plain listener, which costs less than half the CPU of @SubscribeMessage per ping. */
  handleConnection(socket: RealtimeSocket): void {
    socket.on('ping', (...eventArguments) => {
      const acknowledge = eventArguments.find(isAcknowledgement);
      this.handlePing(socket.data, eventArguments[0]).then(
        () => acknowledge?.(),
        (error: unknown) => acknowledge?.(convertToApiError(error).toResponse()),
      );
    });
  }

  private async handlePing(session: Session, payload: unknown): Promise<void> {
    await this.rateLimiter.countRequest(session.userId);
    // A socket that connected before its user chose the driver role still has a null role.
    if (session.role === 'rider') throw new ApiError('WRONG_ROLE', 'role is rider, expected driver');

    const result = coordinatesSchema.safeParse(payload);
    if (!result.success) throw createValidationError(result.error.issues);
    await this.trackingService.recordPing(session.userId, result.data);
  }
}
