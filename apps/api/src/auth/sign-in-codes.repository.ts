import {
  getOnlyRow,
  signInCodeRequests,
  signInCodes,
  type Executor,
  type SignInCodeRow,
} from '@tipahiya/database';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

export async function lockSignInCode(
  transaction: Executor,
  phone: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.phone, phone))
    .for('update');
  return row;
}

export async function lockOrInsertSignInCode(
  transaction: Executor,
  phone: string,
  now: Date,
): Promise<SignInCodeRow> {
  const rows = await transaction
    .insert(signInCodes)
    .values({ phone, expiresAt: now })
    .onConflictDoUpdate({ target: signInCodes.phone, set: { phone } })
    .returning();
  return getOnlyRow(rows);
}

/** Replaces the number's code, and keeps its failure count and its lock. */
export async function saveCodeHash(
  executor: Executor,
  phone: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await executor
    .insert(signInCodes)
    .values({ phone, codeHash, expiresAt })
    .onConflictDoUpdate({ target: signInCodes.phone, set: { codeHash, expiresAt } });
}

export async function updateSignInCode(
  executor: Executor,
  phone: string,
  changes: Partial<SignInCodeRow>,
): Promise<void> {
  await executor.update(signInCodes).set(changes).where(eq(signInCodes.phone, phone));
}

export async function deleteSignInCode(executor: Executor, phone: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.phone, phone));
}

/** Makes other code requests from the same address wait until `transaction` ends. */
export async function lockIpAddress(transaction: Executor, ipAddressHash: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${ipAddressHash}, 0))`);
}

export type CodeRequester = { phone: string } | { ipAddressHash: string };

function matchRequester(requester: CodeRequester): SQL {
  return 'phone' in requester
    ? eq(signInCodeRequests.phone, requester.phone)
    : eq(signInCodeRequests.ipAddressHash, requester.ipAddressHash);
}

/** Returns the time of the requester's `position`-th latest request after `since`; position 1 is the latest. */
export async function findCodeRequestTime(
  executor: Executor,
  requester: CodeRequester,
  since: Date,
  position: number,
): Promise<Date | undefined> {
  const [row] = await executor
    .select({ requestedAt: signInCodeRequests.requestedAt })
    .from(signInCodeRequests)
    .where(and(matchRequester(requester), gt(signInCodeRequests.requestedAt, since)))
    .orderBy(desc(signInCodeRequests.requestedAt))
    .offset(position - 1)
    .limit(1);
  return row?.requestedAt;
}

/** Returns the id of the request. */
export async function insertCodeRequest(
  executor: Executor,
  request: typeof signInCodeRequests.$inferInsert,
): Promise<string> {
  return getOnlyRow(await executor.insert(signInCodeRequests).values(request).returning()).id;
}

export async function deleteCodeRequest(executor: Executor, requestId: string): Promise<void> {
  await executor.delete(signInCodeRequests).where(eq(signInCodeRequests.id, requestId));
}
