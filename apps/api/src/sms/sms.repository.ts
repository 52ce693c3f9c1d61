import { getOnlyRow, smsDailyCounts, type Executor, type SmsCategory } from '@tipahiya/database';
import { sql } from 'drizzle-orm';

export interface DailyCountKey {
  day: string;
  category: SmsCategory;
}

/** Adds `increment`, which may be negative, and returns the new count. */
export async function addToDailyCount(
  executor: Executor,
  key: DailyCountKey,
  increment: number,
): Promise<number> {
  const rows = await executor
    .insert(smsDailyCounts)
    .values({ ...key, messageCount: increment })
    .onConflictDoUpdate({
      target: [smsDailyCounts.day, smsDailyCounts.category],
      set: { messageCount: sql`${smsDailyCounts.messageCount} + ${increment}` },
    })
    .returning();
  return getOnlyRow(rows).messageCount;
}
