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
