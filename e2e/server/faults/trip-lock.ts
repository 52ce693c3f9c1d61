import { expect } from 'vitest';
import { server } from '../support/test-server.ts';

function listLockWaiters() {
  return server.runSql(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

/** Locks the trips, calls `interrupt` when the request waits for that lock, and then lets the request continue. */
export async function interruptAtTripLock(sendRequest, interrupt) {
  let reply;
  await server.database.runTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM trips FOR UPDATE');
    reply = sendRequest();
    await expect.poll(listLockWaiters).toHaveLength(1);
    await interrupt(transaction);
  });
  return reply;
}
