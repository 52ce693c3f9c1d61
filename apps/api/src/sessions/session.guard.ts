import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError, type Role } from '@tipahiya/shared';
import { UserRateLimiter } from '../common/user-rate-limiter.ts';
import { AccessMetadata, type AuthenticatedRequest } from './access.decorators.ts';
import { SessionsService } from './sessions.service.ts';

const REQUEST_LIMIT_PER_MINUTE = 1200;

/** Authenticates, rate-limits and authorises every HTTP route that does not allow anonymous access. */
@Injectable()
export class SessionGuard implements CanActivate {
  private readonly rateLimiter = new UserRateLimiter(REQUEST_LIMIT_PER_MINUTE);

  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.getAccess(context);
    if (access === 'anonymous') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = await this.sessionsService.authenticateToken(token);
    await this.rateLimiter.countRequest(request.session.userId);

    if (access !== undefined && access !== request.session.role) {
      throw new ApiError('WRONG_ROLE', `role is ${request.session.role ?? 'not set'}, expected ${access}`);
    }
    return true;
  }

  private getAccess(context: ExecutionContext): Role | 'anonymous' | undefined {
    return this.reflector.getAllAndOverride(AccessMetadata, [context.getHandler(), context.getClass()]);
  }
}
