import type { Database } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import type { Command } from 'commander';
import { SystemClock } from '../../common/clock.ts';
import type { DriverKey } from '../../drivers/driver-key.ts';
import { getDriverByKey } from '../../drivers/driver-lookup.ts';
import { SessionsService } from '../../sessions/sessions.service.ts';
import { findUserByPhone } from '../../users/users.repository.ts';
import { parseDriverArgument } from '../arguments.ts';
import { createAction } from '../run-with-database.ts';

async function getUserId({ executor }: Database, key: DriverKey): Promise<string> {
  if (key.phone === undefined) return (await getDriverByKey(executor, key)).userId;
  const user = await findUserByPhone(executor, key.phone);
  if (!user) throw new ApiError('NOT_FOUND', `no user has phone ${key.phone}`);
  return user.id;
}

async function revokeSessions(database: Database, key: DriverKey): Promise<void> {
  const userId = await getUserId(database, key);
  const sessionCount = await new SessionsService(database, new SystemClock()).revokeUserSessions(userId);
  console.log(`Sessions revoked: ${sessionCount}.`);
}

export function registerSessionCommands(program: Command): void {
  program
    .command('revoke-sessions')
    .description('sign a rider or a driver out on every phone')
    .argument('<user>', "phone number, or a driver's vehicle number", parseDriverArgument)
    .action(createAction(revokeSessions));
}
