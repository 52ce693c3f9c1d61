import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiExtension, ApiSecurity } from '@nestjs/swagger';
import type { Role } from '@tipahiya/shared';
import type { Request } from 'express';
import type { Session } from './sessions.repository.ts';

export interface AuthenticatedRequest extends Request {
  session: Session;
}

/** A route with no access metadata needs a session, with or without a role. */
export const AccessMetadata = Reflector.createDecorator<Role | 'anonymous'>();

export function RequireRole(role: Role): ClassDecorator & MethodDecorator {
  return applyDecorators(AccessMetadata(role), ApiExtension('x-required-role', role));
}

export function AllowAnonymous(): ClassDecorator & MethodDecorator {
  return applyDecorators(AccessMetadata('anonymous'), ApiSecurity({}));
}

function getSession(context: ExecutionContext): Session {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().session;
}

export const CurrentSession = createParamDecorator((_data: unknown, context) => getSession(context));
export const CurrentUserId = createParamDecorator((_data: unknown, context) => getSession(context).userId);
