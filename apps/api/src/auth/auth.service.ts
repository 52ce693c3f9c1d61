import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import {
  ApiError,
  type SetRoleRequest,
  type User,
  type VerifyCodeRequest,
  type VerifyCodeResponse,
} from '@tipahiya/shared';
import { DriverAvailabilityService } from '../drivers/driver-availability.service.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { deleteSession, deleteUserSessions, type Session } from '../sessions/sessions.repository.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { mapUser } from '../users/user.mapper.ts';
import { lockOrInsertUser, lockUser, updateUser } from '../users/users.repository.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

/** A driver has one session at a time, so that two phones never report two positions. */
@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly signInCodesService: SignInCodesService,
    private readonly sessionsService: SessionsService,
    private readonly driverAvailabilityService: DriverAvailabilityService,
    private readonly realtimeGateway: RealtimeGateway,
  ) {}

  async signIn({ phone, code }: VerifyCodeRequest): Promise<VerifyCodeResponse> {
    const result = await this.database.runTransaction(async (transaction) => {
      const isCodeValid = await this.signInCodesService.consumeCode(transaction, phone, code);
      if (!isCodeValid) return null;

      const user = await lockOrInsertUser(transaction, phone);
      const revokedTokenHashes = user.role === 'driver' ? await deleteUserSessions(transaction, user.id) : [];
      const token = await this.sessionsService.createSession(transaction, user.id);
      return { user, token, revokedTokenHashes };
    });
    if (!result) throw new ApiError('INVALID_CODE', 'the code is wrong, expired or already used');

    this.realtimeGateway.disconnectSessions(result.revokedTokenHashes);
    return { token: result.token, user: mapUser(result.user) };
  }

  async setRole({ userId, tokenHash }: Session, { role, name }: SetRoleRequest): Promise<User> {
    const result = await this.database.runTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (user.role === role) return { user, revokedTokenHashes: [] };
      if (user.role !== null) {
        throw new ApiError('ROLE_ALREADY_SET', `cannot set role ${role}: the role is already ${user.role}`);
      }

      const revokedTokenHashes =
        role === 'driver' ? await deleteUserSessions(transaction, userId, tokenHash) : [];
      return { user: await updateUser(transaction, userId, { role, name }), revokedTokenHashes };
    });

    this.realtimeGateway.disconnectSessions(result.revokedTokenHashes);
    return mapUser(result.user);
  }

  async signOut(session: Session): Promise<void> {
    if (session.role === 'driver') await this.driverAvailabilityService.setOffline(session.userId);
    await deleteSession(this.database.executor, session.tokenHash);
    this.realtimeGateway.disconnectSessions([session.tokenHash]);
  }
}
