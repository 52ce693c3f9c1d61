import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase, DEVELOPMENT_SETTINGS } from '@tipahiya/dev-server';
import { expect, it, onTestFinished } from 'vitest';
import { server, useServerPerTest } from '../support/test-server.ts';

const ENTRY_PATH = fileURLToPath(new URL('../../../apps/api/dist/main.js', import.meta.url));

useServerPerTest();

function spawnProductionServer(settings = {}) {
  const env = { ...DEVELOPMENT_SETTINGS, DATABASE_URL: server.databaseUrl, PORT: '0', ...settings };
  const serverProcess = spawn(process.execPath, [ENTRY_PATH], { env });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  return serverProcess;
}

async function waitForExit(serverProcess) {
  const [stderr, [exitCode]] = await Promise.all([text(serverProcess.stderr), once(serverProcess, 'exit')]);
  return { exitCode, stderr };
}

it('refuses to start without a required setting, and names it', async () => {
  const result = await waitForExit(spawnProductionServer({ AUTH_SECRET: '' }));

  expect(result).toEqual({ exitCode: 1, stderr: 'setting AUTH_SECRET is required\n' });
});

it('refuses to start on a database that is not migrated', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const result = await waitForExit(spawnProductionServer({ DATABASE_URL: emptyDatabase.url }));

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('run npm run db:migrate') });
});

it('refuses to start beside another server without REDIS_URL', async () => {
  const result = await waitForExit(spawnProductionServer());

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('set REDIS_URL') });
});

it('refuses to start on a port that is in use, and names the setting', async () => {
  await server.stop();
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { port } = listener.address();

  const result = await waitForExit(spawnProductionServer({ PORT: String(port) }));

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining(`and PORT ${port}`) });
});

// Windows has no signals: kill() ends a process at once.
it.skipIf(process.platform === 'win32')('exits with status 0 on SIGTERM', async () => {
  await server.stop();
  const serverProcess = spawnProductionServer();
  await once(serverProcess.stdout, 'data');

  serverProcess.kill('SIGTERM');

  expect(await waitForExit(serverProcess)).toEqual({ exitCode: 0, stderr: '' });
});
