import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'build-config'];

export const REPOSITORY_DIRECTORY = path.join(APP_DIRECTORY, '../..');

/**
 * Runs `expo prebuild` before the tests of the calling file, in a temporary copy, so that a developer's own native
 * project stays intact. Returns a function that resolves a path within the generated project.
 */
export function setUpNativeProject(platform, settings) {
  let projectRoot;

  beforeAll(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'tipahiya-prebuild-'));
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(APP_DIRECTORY, name), path.join(projectRoot, name), { recursive: true });
    }
    symlinkSync(
      path.join(REPOSITORY_DIRECTORY, 'node_modules'),
      path.join(projectRoot, 'node_modules'),
      'junction',
    );

    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
      {
        cwd: projectRoot,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
        stdio: 'pipe',
      },
    );
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  return (filePath) => path.join(projectRoot, platform, filePath);
}
