import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { GazetteerGeocoder, importGazetteerFile } from '@tipahiya/api';
import { applyMigrations, Database } from '@tipahiya/database';
import { expect, it, onTestFinished } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';

useSharedServer();

async function createDatabaseWithLocaleC() {
  const databaseName = `tipahiya_test_${randomBytes(6).toString('hex')}`;
  await server.runSql(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
  const database = new Database(Object.assign(new URL(server.databaseUrl), { pathname: databaseName }).href);
  onTestFinished(async () => {
    await database.close();
    await server.runSql(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  });
  await applyMigrations(database);
  return database;
}

it('finds a name in an Indian script in a database whose locale is C', async () => {
  const database = await createDatabaseWithLocaleC();
  await importGazetteerFile(database, join(import.meta.dirname, 'places.csv'));

  const [result] = await new GazetteerGeocoder(database).searchAddresses('ಅಲಸೂರು', null);

  expect(result.name).toBe('Halasuru');
});
