import { Body, Controller, Ip, Post } from '@nestjs/common';
import {
  requestCodeRequestSchema,
  requestCodeResponseSchema,
  setRoleRequestSchema,
  userSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
  type RequestCodeRequest,
  type RequestCodeResponse,
  type SetRoleRequest,
  type User,
  type VerifyCodeRequest,
  type VerifyCodeResponse,
} from '@tipahiya/shared';
import { RespondWith, RespondWithNoContent } from '../common/response.decorators.ts';
import { AllowAnonymous, CurrentSession } from '../sessions/access.decorators.ts';
import type { Session } from '../sessions/sessions.repository.ts';
import { AuthService } from './auth.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  @Post('request-code')
  @AllowAnonymous()
  @RespondWith(requestCodeResponseSchema)
  requestCode(
    @Body({ schema: requestCodeRequestSchema }) body: RequestCodeRequest,
    // Express has no address for a client that has already disconnected.
    @Ip() ipAddress = '',
  ): Promise<RequestCodeResponse> {
    return this.signInCodesService.sendCode(body.phone, ipAddress);
  }

  @Post('verify')
  @AllowAnonymous()
  @RespondWith(verifyCodeResponseSchema)
  verifyCode(
    @Body({ schema: verifyCodeRequestSchema }) body: VerifyCodeRequest,
  ): Promise<VerifyCodeResponse> {
    return this.authService.signIn(body);
  }

  @Post('role')
  @RespondWith(userSchema)
  setRole(
    @CurrentSession() session: Session,
    @Body({ schema: setRoleRequestSchema }) body: SetRoleRequest,
  ): Promise<User> {
    return this.authService.setRole(session, body);
  }

  @Post('sign-out')
  @RespondWithNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.authService.signOut(session);
  }
}
