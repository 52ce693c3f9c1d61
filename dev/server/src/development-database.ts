import { loadBundledGazetteer, StartupError } from '@tipahiya/api';
import { applyMigrations, Database, DatabaseConnectionError, findPostgresError } from '@tipahiya/database';
import { createDatabase, DEFAULT_DATABASE_URL, getDevelopmentDatabaseUrl } from './databases.ts';

const MISSING_DATABASE_SQLSTATE = '3D000';

function createDatabaseError(cause: string, remedy: string): StartupError {
  return new StartupError(
    [
      cause,
      `${remedy} For example:`,
      `  DATABASE_URL=${DEFAULT_DATABASE_URL.replace('postgres:postgres@', 'USER:PASSWORD@')}`,
      'To run without PostgreSQL: npm run dev:in-memory',
    ].join('\n'),
  );
}

function getDatabaseName(databaseUrl: string): string {
  const isPostgresUrl = databaseUrl.startsWith('postgres') && URL.canParse(databaseUrl);
  const databaseName = isPostgresUrl ? new URL(databaseUrl).pathname.slice(1) : '';
  if (databaseName) return decodeURI(databaseName);
  throw createDatabaseError(
    'DATABASE_URL is not a postgres:// URL that ends in a database name',
    "Correct it, and percent-encode the password's special characters.",
  );
}

async function createDatabaseIfAbsent(database: Database, databaseName: string): Promise<void> {
  try {
    await database.assertReachable();
  } catch (error) {
    if (findPostgresError(error)?.code !== MISSING_DATABASE_SQLSTATE) throw error;
    console.log(`Creating the database ${databaseName} and loading the gazetteer...`);
    await createDatabase(databaseName);
  }
}

function convertToStartupError(error: unknown, databaseName: string): unknown {
  if (error instanceof DatabaseConnectionError) {
    return createDatabaseError(
      error.message,
      'Start PostgreSQL, and set DATABASE_URL to its address and your login.',
    );
  }
  const postgresError = findPostgresError(error);
  if (!postgresError) return error;
  return createDatabaseError(
    `cannot prepare the database ${databaseName}: ${postgresError.message}`,
    'Set DATABASE_URL to an unused database name and a user with the CREATEDB privilege.',
  );
}

/** Creates the database if it is absent, migrates it and loads the gazetteer. The caller closes the result. */
export async function openDevelopmentDatabase(): Promise<Database> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const database = new Database(databaseUrl);
  try {
    await createDatabaseIfAbsent(database, databaseName);
    await applyMigrations(database);
    await loadBundledGazetteer(database);
    return database;
  } catch (error) {
    await database.close();
    throw convertToStartupError(error, databaseName);
  }
}
