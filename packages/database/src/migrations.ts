import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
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

export async function countPendingMigrations({ executor }: Database): Promise<number> {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const { rowCount: journalTableCount } = await executor.execute(
    sql`SELECT FROM pg_tables WHERE tablename = '__drizzle_migrations'`,
  );
  if (journalTableCount === 0) return migrationCount;
  return migrationCount - (await executor.$count(sql`drizzle.__drizzle_migrations`));
}
