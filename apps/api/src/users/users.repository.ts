import { defineStatement, getOnlyRow, users, type Executor, type UserRow } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { eq, sql } from 'drizzle-orm';

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await executor.select().from(users).where(eq(users.id, userId)));
}

const getLockUserStatement = defineStatement((executor) =>
  executor
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * A transaction that stores personal data calls this first, so that a request which was authenticated before the
 * account's deletion stores nothing after it.
 */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  const user = getOnlyRow(await getLockUserStatement(transaction).execute({ userId }));
  if (user.deletedAt) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);
  return user;
}

export async function findUserByPhone(executor: Executor, phone: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.phone, phone));
  return user;
}

export async function lockOrInsertUser(transaction: Executor, phone: string): Promise<UserRow> {
  const [user] = await transaction.select().from(users).where(eq(users.phone, phone)).for('no key update');
  return user ?? getOnlyRow(await transaction.insert(users).values({ phone }).returning());
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(await executor.update(users).set(changes).where(eq(users.id, userId)).returning());
}
