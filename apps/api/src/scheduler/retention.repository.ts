import {
  driverLocations,
  hails,
  sessions,
  signInCodeRequests,
  signInCodes,
  type Executor,
} from '@tipahiya/database';
import { DAY_MS, HOUR_MS } from '@tipahiya/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

// Keeps one statement well within its timeout. A larger backlog is deleted over several runs.
const MAX_DELETED_ROW_COUNT = 50_000;

/** A row is deleted `retentionMs` after the time in `column`. */
const RETENTION_RULES: { column: PgColumn; retentionMs: number }[] = [
  { column: sessions.expiresAt, retentionMs: 0 },
  { column: signInCodes.expiresAt, retentionMs: DAY_MS },
  { column: signInCodeRequests.requestedAt, retentionMs: HOUR_MS },
  { column: hails.sentAt, retentionMs: DAY_MS },
  { column: driverLocations.updatedAt, retentionMs: DAY_MS },
];

export async function deleteExpiredRows(executor: Executor, now: Date): Promise<void> {
  for (const { column, retentionMs } of RETENTION_RULES) {
    // DELETE has no LIMIT clause, so the rows are selected by ctid, their physical address.
    await executor.execute(sql`
      DELETE FROM ${column.table} WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM ${column.table} WHERE ${lte(column, subMilliseconds(now, retentionMs))}
        LIMIT ${MAX_DELETED_ROW_COUNT} FOR UPDATE SKIP LOCKED
      ))`);
  }
}
