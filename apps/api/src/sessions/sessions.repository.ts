import { defineStatement, sessions, users, type Executor } from '@tipahiya/database';
import type { Role } from '@tipahiya/shared';
import { and, eq, gt, ne, sql } from 'drizzle-orm';

export interface Session {
  tokenHash: string;
  userId: string;
  role: Role | null;
  expiresAt: Date;
}

const getSessionStatement = defineStatement((executor) =>
  executor
    .select({
      tokenHash: sessions.tokenHash,
      userId: users.id,
      role: users.role,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSession(executor: Executor, tokenHash: string): Promise<Session | undefined> {
  const [session] = await getSessionStatement(executor).execute({ tokenHash });
  return session;
}

export async function listValidTokenHashes(
  executor: Executor,
  tokenHashes: string[],
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(sql`${sessions.tokenHash} = ANY(${sql.param(tokenHashes)})`, gt(sessions.expiresAt, now)));
  return rows.map((row) => row.tokenHash);
}

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function updateSessionExpiry(
  executor: Executor,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await executor.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Returns the token hashes of the deleted sessions. */
export async function deleteUserSessions(
  executor: Executor,
  userId: string,
  keptTokenHash?: string,
): Promise<string[]> {
  const rows = await executor
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptTokenHash ? ne(sessions.tokenHash, keptTokenHash) : undefined),
    )
    .returning({ tokenHash: sessions.tokenHash });
  return rows.map((row) => row.tokenHash);
}
