import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { server } from '../support/test-server.ts';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
const ENTRY_POINT_PATH = join(ROOT_DIRECTORY, 'apps/api/dist/operator/main.js');

export function runProgram(program, programArguments, options) {
  return new Promise((resolve) => {
    execFile(program, programArguments, options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export function runCommandWithSettings(settings, ...commandArguments) {
  return runProgram(process.execPath, [ENTRY_POINT_PATH, ...commandArguments], { env: settings });
}

/** Runs an operator command on the test server's database, in a time zone far from India's. */
export function runCommand(...commandArguments) {
  return runCommandWithSettings(
    { DATABASE_URL: server.databaseUrl, TZ: 'America/Los_Angeles' },
    ...commandArguments,
  );
}

/** Returns the cells of each printed line. */
export function splitTable(stdout) {
  return stdout
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/ {2,}/));
}

/** Returns a path in a directory that is deleted when the test ends. */
export function createTemporaryPath(fileName) {
  const directory = mkdtempSync(join(tmpdir(), 'operator-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, fileName);
}
