import { bigint, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

export const outboxEventKindEnum = pgEnum('outbox_event_kind', [
  'verification_changed',
  'trip_cancelled_by_system',
]);

/**
 * Changes that a server process has yet to publish. Triggers insert the rows, so that a change made in the database
 * console or by an operator command reaches open apps too.
 */
export const outboxEvents = pgTable('outbox_events', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  kind: outboxEventKindEnum().notNull(),
  /** The id of the driver or the trip. */
  subjectId: uuid().notNull(),
});
export type OutboxEventRow = typeof outboxEvents.$inferSelect;
