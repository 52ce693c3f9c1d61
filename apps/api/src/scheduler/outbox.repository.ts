import { outboxEvents, type Executor, type OutboxEventRow } from '@tipahiya/database';
import { eq } from 'drizzle-orm';

/** Deletes and returns the oldest event that no other transaction holds. A rollback restores it. */
export async function dequeueOutboxEvent(transaction: Executor): Promise<OutboxEventRow | undefined> {
  const oldestEventId = transaction
    .select({ id: outboxEvents.id })
    .from(outboxEvents)
    .orderBy(outboxEvents.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [event] = await transaction
    .delete(outboxEvents)
    .where(eq(outboxEvents.id, oldestEventId))
    .returning();
  return event;
}
