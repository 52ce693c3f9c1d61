import { randomInt, randomUUID } from 'node:crypto';
import type { RecordingSmsSender } from '@tipahiya/dev-server/fakes/recording-sms-sender';
import * as Api from '@tipahiya/shared';
import type { Express } from 'express';
import type { SignInRecord, Store } from '../store.ts';
import { parseInput } from '../validation.ts';

function assertTimeReached(store: Store, timeMs: number, errorCode: Api.ErrorCode): void {
  const retryAfterSeconds = Math.ceil((timeMs - store.now.getTime()) / Api.SECOND_MS);
  if (retryAfterSeconds > 0)
    throw new Api.ApiError(errorCode, `retry in ${retryAfterSeconds} s`, retryAfterSeconds);
}

function getUnlockedSignIn(store: Store, phone: string): SignInRecord {
  const emptyRecord = { code: null, requestTimesMs: [], expiresAtMs: 0, failureCount: 0, lockedUntilMs: 0 };
  const signIn = store.signInsByPhone.get(phone) ?? emptyRecord;
  store.signInsByPhone.set(phone, signIn);
  assertTimeReached(store, signIn.lockedUntilMs, 'PHONE_LOCKED');
  return signIn;
}

function createCode(store: Store, phone: string): string {
  const signIn = getUnlockedSignIn(store, phone);
  const hourStartMs = signIn.requestTimesMs.at(-Api.MAX_SIGN_IN_CODES_PER_HOUR) ?? 0;
  const lastRequestMs = signIn.requestTimesMs.at(-1) ?? 0;
  assertTimeReached(store, hourStartMs + Api.HOUR_MS, 'RATE_LIMITED');
  assertTimeReached(store, lastRequestMs + Api.SIGN_IN_CODE_RESEND_INTERVAL_MS, 'RATE_LIMITED');

  signIn.requestTimesMs.push(store.now.getTime());
  signIn.expiresAtMs = store.now.getTime() + Api.SIGN_IN_CODE_TTL_MS;
  signIn.code = Array.from({ length: Api.SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join('');
  return signIn.code;
}

function consumeCode(store: Store, { phone, code }: Api.VerifyCodeRequest): void {
  const signIn = getUnlockedSignIn(store, phone);
  if (code === signIn.code && store.now.getTime() < signIn.expiresAtMs) {
    Object.assign(signIn, { code: null, failureCount: 0 });
    return;
  }
  signIn.failureCount += 1;
  if (signIn.failureCount >= Api.MAX_SIGN_IN_FAILURES) {
    const lockedUntilMs = store.now.getTime() + Api.SIGN_IN_LOCK_DURATION_MS;
    Object.assign(signIn, { code: null, failureCount: 0, lockedUntilMs });
  }
  throw new Api.ApiError('INVALID_CODE', 'the code is wrong, expired or already used');
}

function createSession(store: Store, phone: string): Api.VerifyCodeResponse {
  const createdAt = store.now.toISOString();
  const user = store.findUserByPhone(phone) ?? { id: randomUUID(), role: null, phone, name: '', createdAt };
  const token = randomUUID();
  if (user.role === 'driver') store.revokeUserSessions(user.id);
  store.users.set(user.id, user);
  store.usersByToken.set(token, user);
  return { token, user };
}

export function addSignInRoutes(app: Express, store: Store, smsSender: RecordingSmsSender): void {
  app.post('/auth/request-code', (request, response) => {
    const { phone } = parseInput(Api.requestCodeRequestSchema, request.body);
    const text = `${createCode(store, phone)} is your Tipahiya sign-in code.`;
    void smsSender.send({ phone, kind: 'sign_in', text });
    response.json({ retryAfterSeconds: Api.SIGN_IN_CODE_RESEND_INTERVAL_MS / Api.SECOND_MS });
  });

  app.post('/auth/verify', (request, response) => {
    const body = parseInput(Api.verifyCodeRequestSchema, request.body);
    consumeCode(store, body);
    response.json(createSession(store, body.phone));
  });
}
