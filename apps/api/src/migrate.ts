import { applyMigrations, Database, findPostgresError, getOnlyRow } from '@tipahiya/database';
import { sql } from 'drizzle-orm';
import { parseDatabaseUrl, StartupError } from './common/config.ts';
import { runEntryPoint } from './common/entry-point.ts';
import { loadBundledGazetteer } from './gazetteer/bundled/load-bundled-gazetteer.ts';

/** In any other encoding, text in an Indian script is refused, or its bytes are counted against the length limits. */
async function assertEncodingIsUtf8({ executor }: Database): Promise<void> {
  const { rows } = await executor.execute<{ encoding: string }>(
    sql`SELECT getdatabaseencoding() AS encoding`,
  );
  const { encoding } = getOnlyRow(rows);
  if (encoding === 'UTF8') return;
  throw new StartupError(
    `the database's encoding is ${encoding}, expected UTF8; create it with createdb --template template0 --encoding UTF8`,
  );
}

await runEntryPoint(async () => {
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    await database.assertReachable();
    await assertEncodingIsUtf8(database);
    await applyMigrations(database);
    console.log('The database schema is up to date.');
    const placeCount = await loadBundledGazetteer(database);
    if (placeCount > 0) console.log(`Loaded ${placeCount} bundled places.`);
  } catch (error) {
    const postgresError = findPostgresError(error);
    throw postgresError
      ? new StartupError(`cannot migrate the database at DATABASE_URL: ${postgresError.message}`)
      : error;
  } finally {
    await database.close();
  }
});
