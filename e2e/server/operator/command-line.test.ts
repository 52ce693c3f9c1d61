import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { createTemporaryDatabase } from '@tipahiya/dev-server';
import { expect, it, onTestFinished } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import {
  createTemporaryPath,
  ROOT_DIRECTORY,
  runCommand,
  runCommandWithSettings,
  runProgram,
} from './run-command.ts';

useSharedServer();

it('prints the help without a database', async () => {
  const result = await runCommandWithSettings({}, '--help');

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('verify-driver') });
});

it('exits with 2 for an unknown command', async () => {
  const result = await runCommand('list-balance');

  expect(result).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('Did you mean list-balances?'),
  });
});

it('names DATABASE_URL when it is not set', async () => {
  const result = await runCommandWithSettings({}, 'list-balances');

  expect(result).toMatchObject({ exitCode: 1, stderr: 'error: setting DATABASE_URL is required\n' });
});

it('asks for the migrations when the database is empty', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(() => emptyDatabase.drop());

  const result = await runCommandWithSettings({ DATABASE_URL: emptyDatabase.url }, 'list-balances');

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^error: .*npm run db:migrate\n$/),
  });
});

it('reports a missing file without a stack trace', async () => {
  const result = await runCommand('import-settlements', 'missing.csv');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^error: .*missing\.csv'\n$/) });
});

it('resolves a file name against the directory in which npm was called', async () => {
  const filePath = createTemporaryPath('balances.csv');
  const npmArguments = [
    '--prefix',
    ROOT_DIRECTORY,
    'run',
    'operator',
    '--',
    'export-balances',
    'balances.csv',
  ];

  await runProgram('npm', npmArguments, {
    cwd: dirname(filePath),
    env: { ...process.env, DATABASE_URL: server.databaseUrl, npm_config_update_notifier: 'false' },
  });

  expect(existsSync(filePath)).toBe(true);
});
