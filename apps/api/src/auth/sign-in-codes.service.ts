import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Database, type Executor, type SignInCodeRow } from '@tipahiya/database';
import {
  ApiError,
  HOUR_MS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  MAX_SIGN_IN_FAILURES,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_LOCK_DURATION_MS,
  type RequestCodeResponse,
} from '@tipahiya/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { Clock } from '../common/clock.ts';
import { CONFIG, type Config } from '../common/config.ts';
import { createSignInSms } from '../sms/sms-messages.ts';
import { SmsService } from '../sms/sms.service.ts';
import {
  deleteCodeRequest,
  deleteSignInCode,
  findCodeRequestTime,
  insertCodeRequest,
  lockIpAddress,
  lockOrInsertSignInCode,
  lockSignInCode,
  saveCodeHash,
  updateSignInCode,
  type CodeRequester,
} from './sign-in-codes.repository.ts';

interface RequestLimit {
  requester: CodeRequester;
  maxCount: number;
  windowMs: number;
}

function countSecondsUntil(time: Date, now: Date): number {
  return Math.ceil((time.getTime() - now.getTime()) / SECOND_MS);
}

function assertNotLocked({ lockedUntil }: SignInCodeRow, now: Date): void {
  if (lockedUntil === null || lockedUntil <= now) return;
  const message = `the number is locked after ${MAX_SIGN_IN_FAILURES} wrong codes`;
  throw new ApiError('PHONE_LOCKED', message, countSecondsUntil(lockedUntil, now));
}

async function assertWithinLimit(executor: Executor, limit: RequestLimit, now: Date): Promise<void> {
  const windowStart = subMilliseconds(now, limit.windowMs);
  const oldestCountedAt = await findCodeRequestTime(executor, limit.requester, windowStart, limit.maxCount);
  if (oldestCountedAt === undefined) return;

  const message = `the limit of ${limit.maxCount} codes in ${limit.windowMs / SECOND_MS} s is reached`;
  throw new ApiError(
    'RATE_LIMITED',
    message,
    countSecondsUntil(addMilliseconds(oldestCountedAt, limit.windowMs), now),
  );
}

async function recordFailure(transaction: Executor, row: SignInCodeRow, now: Date): Promise<void> {
  const failureCount = row.failureCount + 1;
  if (failureCount < MAX_SIGN_IN_FAILURES) {
    await updateSignInCode(transaction, row.phone, { failureCount });
    return;
  }
  const lockedUntil = addMilliseconds(now, SIGN_IN_LOCK_DURATION_MS);
  await updateSignInCode(transaction, row.phone, { failureCount: 0, codeHash: null, lockedUntil });
}

@Injectable()
export class SignInCodesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly smsService: SmsService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** When the SMS is not sent, the request is not counted and the previous code stays valid. */
  async sendCode(phone: string, ipAddress: string): Promise<RequestCodeResponse> {
    const requestId = await this.reserveRequest(phone, this.hashWithSecret(ipAddress));
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    try {
      await this.smsService.sendMessage(createSignInSms(phone, code));
    } catch (error) {
      await deleteCodeRequest(this.database.executor, requestId);
      throw error;
    }

    const expiresAt = addMilliseconds(this.clock.getCurrentTime(), SIGN_IN_CODE_TTL_MS);
    await saveCodeHash(this.database.executor, phone, this.hashWithSecret(phone + code), expiresAt);
    return { retryAfterSeconds: SIGN_IN_CODE_RESEND_INTERVAL_MS / SECOND_MS };
  }

  /** Returns false for a wrong code instead of throwing, so that `transaction` commits the failure count. */
  async consumeCode(transaction: Executor, phone: string, code: string): Promise<boolean> {
    const now = this.clock.getCurrentTime();
    const row = await lockSignInCode(transaction, phone);
    if (!row) return false;
    assertNotLocked(row, now);

    if (row.codeHash !== this.hashWithSecret(phone + code) || row.expiresAt <= now) {
      await recordFailure(transaction, row, now);
      return false;
    }
    await deleteSignInCode(transaction, phone);
    return true;
  }

  /** Counts a request against the limits and returns its id. */
  private reserveRequest(phone: string, ipAddressHash: string): Promise<string> {
    const now = this.clock.getCurrentTime();
    const limits: RequestLimit[] = [
      { requester: { phone }, maxCount: MAX_SIGN_IN_CODES_PER_HOUR, windowMs: HOUR_MS },
      { requester: { phone }, maxCount: 1, windowMs: SIGN_IN_CODE_RESEND_INTERVAL_MS },
      { requester: { ipAddressHash }, maxCount: this.config.SMS_LIMIT_PER_IP_PER_HOUR, windowMs: HOUR_MS },
    ];
    return this.database.runTransaction(async (transaction) => {
      assertNotLocked(await lockOrInsertSignInCode(transaction, phone, now), now);
      await lockIpAddress(transaction, ipAddressHash);
      for (const limit of limits) await assertWithinLimit(transaction, limit, now);
      return insertCodeRequest(transaction, { phone, ipAddressHash, requestedAt: now });
    });
  }

  /** The hash is keyed because six digits, or an IPv4 address, can be enumerated. */
  private hashWithSecret(value: string): string {
    return createHmac('sha256', this.config.AUTH_SECRET).update(value).digest('base64url');
  }
}
