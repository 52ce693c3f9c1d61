import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const PREVIEW_MANIFEST_PATH = createRequire(import.meta.url).resolve('@tipahiya/preview/package.json');
const PREVIEW_DIRECTORY = path.dirname(PREVIEW_MANIFEST_PATH);

export const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Writes the production web bundle of dev/preview to `PREVIEW_EXPORT_DIRECTORY`. */
export async function exportPreview(): Promise<void> {
  const expoCliPath = createRequire(PREVIEW_MANIFEST_PATH).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCliPath, 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    // Vitest sets NODE_ENV to "test", under which NativeWind applies no class names.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
