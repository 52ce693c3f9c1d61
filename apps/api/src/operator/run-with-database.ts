import { Database } from '@tipahiya/database';
import { parseDatabaseUrl } from '../common/config.ts';

/** Connects to DATABASE_URL for the duration of `runCommand`. */
export async function runWithDatabase<Result>(
  runCommand: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    await database.assertReachable();
    return await runCommand(database);
  } finally {
    await database.close();
  }
}

/** Returns a commander action that calls `runCommand` with a database, then the parsed arguments and options. */
export function createAction<Arguments extends unknown[]>(
  runCommand: (database: Database, ...commandArguments: Arguments) => Promise<void>,
): (...commandArguments: Arguments) => Promise<void> {
  return (...commandArguments) => runWithDatabase((database) => runCommand(database, ...commandArguments));
}
