import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { server } from './test-server.ts';

/** Returns the URL of an empty database, which is dropped when the test ends. */
export async function createDatabaseWithLocaleC(encoding) {
  const databaseName = `tipahiya_test_${randomBytes(6).toString('hex')}`;
  await server.runSql(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`);
  onTestFinished(() => server.runSql(`DROP DATABASE ${databaseName} WITH (FORCE)`));
  return Object.assign(new URL(server.databaseUrl), { pathname: databaseName }).href;
}
