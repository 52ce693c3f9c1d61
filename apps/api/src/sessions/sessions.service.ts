import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Executor } from '@tipahiya/database';
import { ApiError, DAY_MS } from '@tipahiya/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Clock } from '../common/clock.ts';
import {
  deleteUserSessions,
  findSession,
  insertSession,
  listValidTokenHashes,
  updateSessionExpiry,
  type Session,
} from './sessions.repository.ts';

/** A session expires this long after its last use. */
const SESSION_TTL_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(transaction: Executor, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addMilliseconds(this.clock.getCurrentTime(), SESSION_TTL_MS);
    await insertSession(transaction, { tokenHash: hashSessionToken(token), userId, expiresAt });
    return token;
  }

  async authenticateToken(token: unknown): Promise<Session> {
    if (typeof token !== 'string') throw new ApiError('UNAUTHENTICATED', 'the session token is missing');

    const now = this.clock.getCurrentTime();
    const session = await findSession(this.database.executor, hashSessionToken(token));
    if (!session || session.expiresAt <= now) {
      throw new ApiError('UNAUTHENTICATED', 'the session token is unknown, expired or revoked');
    }

    const renewedExpiry = addMilliseconds(now, SESSION_TTL_MS);
    if (renewedExpiry > addMilliseconds(session.expiresAt, RENEWAL_INTERVAL_MS)) {
      await updateSessionExpiry(this.database.executor, session.tokenHash, renewedExpiry);
    }
    return session;
  }

  /** Returns those of `tokenHashes` whose session has been revoked or has expired. */
  async listEndedTokenHashes(tokenHashes: string[]): Promise<string[]> {
    const now = this.clock.getCurrentTime();
    const validHashes = new Set(await listValidTokenHashes(this.database.executor, tokenHashes, now));
    return tokenHashes.filter((tokenHash) => !validHashes.has(tokenHash));
  }

  /** Returns the number of revoked sessions. Their sockets close at the next periodic session check. */
  async revokeUserSessions(userId: string): Promise<number> {
    const tokenHashes = await deleteUserSessions(this.database.executor, userId);
    return tokenHashes.length;
  }
}
