import { requestCodeRequestSchema, verifyCodeRequestSchema } from '@tipahiya/shared';
import type { Request } from 'express';
import { TEST_LOGINS } from '../test-logins.ts';
import type { DevelopmentBackend } from './backend.ts';
import { TEST_LOGIN_PHONES } from './sample-data.ts';
import { createSignInCode } from './seeding.ts';

/** For the test logins alone, resets the resend limits and replaces the fixed code with a real one. */
export async function prepareTestLoginRequest(backend: DevelopmentBackend, request: Request): Promise<void> {
  const phone = requestCodeRequestSchema.safeParse(request.body).data?.phone;
  if (phone === undefined || !TEST_LOGIN_PHONES.includes(phone)) return;

  if (request.path === '/auth/request-code') await backend.deleteCodeRequests(phone);
  const code = verifyCodeRequestSchema.safeParse(request.body).data?.code;
  if (request.path === '/auth/verify' && code === TEST_LOGINS.code) {
    request.body = { phone, code: await createSignInCode(backend, phone) };
  }
}
