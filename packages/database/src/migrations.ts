import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createExecutor, type Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function applyMigrations(database: Database): Promise<void> {
  const client = await database.acquireClient();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('tipahiya migrations'))`);
    await migrate(createExecutor(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
