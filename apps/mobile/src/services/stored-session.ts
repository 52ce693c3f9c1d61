import { verifyCodeResponseSchema, type VerifyCodeResponse } from '@tipahiya/shared';
import { z } from 'zod';
import type { KeyValueStorage } from '@/device/storage';

const STORAGE_KEY = 'session';
// Later releases must read this one's record. A new shape needs a new version and a migration in `readStoredSession`.
const FORMAT_VERSION = 1;

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  session: verifyCodeResponseSchema,
});

/** The user is stored with the token, so that the app can open the right screens with no network. */
export type StoredSession = VerifyCodeResponse;

export async function readStoredSession(secureStorage: KeyValueStorage): Promise<StoredSession | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  if (json === null) return null;
  return recordSchema.safeParse(JSON.parse(json)).data?.session ?? null;
}

export function writeStoredSession(secureStorage: KeyValueStorage, session: StoredSession): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, session }));
}

export function deleteStoredSession(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
