import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createDatabaseWithLocaleC } from '../support/databases.ts';
import { useSharedServer } from '../support/test-server.ts';

const ENTRY_PATH = fileURLToPath(new URL('../../../apps/api/dist/migrate.js', import.meta.url));

useSharedServer();

function runMigrations(databaseUrl) {
  return promisify(execFile)(process.execPath, [ENTRY_PATH], { env: { DATABASE_URL: databaseUrl } });
}

it('refuses a database whose encoding is not UTF8', async () => {
  const databaseUrl = await createDatabaseWithLocaleC('SQL_ASCII');

  await expect(runMigrations(databaseUrl)).rejects.toThrow('encoding is SQL_ASCII, expected UTF8');
});

it("prints PostgreSQL's refusal without a stack trace", async () => {
  const databaseUrl = new URL(await createDatabaseWithLocaleC('UTF8'));
  databaseUrl.searchParams.set('options', '-c default_transaction_read_only=on');

  await expect(runMigrations(databaseUrl.href)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^cannot migrate the database at DATABASE_URL: .*CREATE SCHEMA.*\n$/),
  });
});
