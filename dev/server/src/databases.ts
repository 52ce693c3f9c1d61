import { randomBytes } from 'node:crypto';
import { Database } from '@tipahiya/database';
import { sql, type SQL } from 'drizzle-orm';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tipahiya_dev';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

/** Runs `statement` in the `postgres` database of the development database's server. */
export async function runMaintenanceStatement(statement: SQL): Promise<void> {
  const database = new Database(replaceDatabaseName(getDevelopmentDatabaseUrl(), 'postgres'));
  try {
    await database.assertReachable();
    await database.executor.execute(statement);
  } finally {
    await database.close();
  }
}

/** Names the encoding, because the default is SQL_ASCII on a server that was set up with no locale. */
export function createDatabase(databaseName: string): Promise<void> {
  return runMaintenanceStatement(
    sql`CREATE DATABASE ${sql.identifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates an empty database with a random name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `tipahiya_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    url: replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName),
    drop: () => runMaintenanceStatement(sql`DROP DATABASE ${sql.identifier(databaseName)} WITH (FORCE)`),
  };
}
