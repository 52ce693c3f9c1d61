import { join } from 'node:path';
import { GazetteerGeocoder, importGazetteerFile } from '@tipahiya/api';
import { applyMigrations, Database } from '@tipahiya/database';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseWithLocaleC } from '../support/databases.ts';
import { useSharedServer } from '../support/test-server.ts';

useSharedServer();

it('finds a name in an Indian script in a database whose locale is C', async () => {
  const database = new Database(await createDatabaseWithLocaleC('UTF8'));
  onTestFinished(() => database.close());
  await applyMigrations(database);
  await importGazetteerFile(database, join(import.meta.dirname, 'places.csv'));

  const [result] = await new GazetteerGeocoder(database).searchAddresses('ಅಲಸೂರು', null);

  expect(result.name).toBe('Halasuru');
});
