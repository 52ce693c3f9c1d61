import { getOnlyRow, users, type Executor, type UserRow } from '@tipahiya/database';
import { eq } from 'drizzle-orm';

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await executor.select().from(users).where(eq(users.id, userId)));
}

/** The lock also delays inserts of rows that reference the user, such as a new trip. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await transaction.select().from(users).where(eq(users.id, userId)).for('update'));
}

export async function findUserByPhone(executor: Executor, phone: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.phone, phone));
  return user;
}

export async function insertUser(executor: Executor, phone: string): Promise<UserRow> {
  return getOnlyRow(await executor.insert(users).values({ phone }).returning());
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(await executor.update(users).set(changes).where(eq(users.id, userId)).returning());
}
