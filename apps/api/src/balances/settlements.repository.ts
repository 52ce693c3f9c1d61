import { settlements, type Executor, type SettlementRow } from '@tipahiya/database';
import { desc, eq, sql } from 'drizzle-orm';

const LATEST_SETTLEMENT_COUNT = 50;

export type NewSettlement = Pick<SettlementRow, 'driverId' | 'amount' | 'reference'>;

export function listLatestSettlements(executor: Executor, driverId: string): Promise<SettlementRow[]> {
  return executor
    .select()
    .from(settlements)
    .where(eq(settlements.driverId, driverId))
    .orderBy(desc(settlements.settledAt), desc(settlements.reference))
    .limit(LATEST_SETTLEMENT_COUNT);
}

/** Delays other writers of `settlements`, the console included, until `transaction` ends. Readers do not wait. */
export async function lockSettlements(transaction: Executor): Promise<void> {
  await transaction.execute(sql`LOCK TABLE ${settlements} IN SHARE ROW EXCLUSIVE MODE`);
}

export function listSettlementsByReference(
  executor: Executor,
  references: string[],
): Promise<SettlementRow[]> {
  return executor
    .select()
    .from(settlements)
    .where(sql`${settlements.reference} = ANY(${sql.param(references)})`);
}

export async function insertSettlements(executor: Executor, rows: NewSettlement[]): Promise<void> {
  if (rows.length > 0) await executor.insert(settlements).values(rows);
}
