import { expect } from 'vitest';
import { server } from './test-server.ts';

async function countLockWaiters() {
  const rows = await server.runSql(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Runs `lockStatement`, calls `interrupt` when the request waits for that lock, and then lets the request continue. */
async function interruptAtLock(lockStatement, sendRequest, interrupt) {
  let reply;
  await server.database.runTransaction(async (transaction) => {
    await transaction.execute(lockStatement);
    reply = sendRequest();
    await expect.poll(countLockWaiters).toBe(1);
    await interrupt(transaction);
  });
  return reply;
}

export function interruptAtTripLock(sendRequest, interrupt) {
  return interruptAtLock('SELECT FROM trips FOR UPDATE', sendRequest, interrupt);
}

/** Blocks the first request at `lockStatement` until the second has ended or waits too. Returns both replies. */
export async function overlapRequests(lockStatement, sendFirstRequest, sendSecondRequest) {
  let secondReply;
  const firstReply = await interruptAtLock(lockStatement, sendFirstRequest, async () => {
    let isSettled = false;
    secondReply = sendSecondRequest().finally(() => (isSettled = true));
    await expect.poll(async () => isSettled || (await countLockWaiters()) === 2).toBe(true);
  });
  return [firstReply, await secondReply];
}
