import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** These take precedence over the .env files, so every checkout exports the same bundles. */
const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SENTRY_DSN: '',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-key',
  GOOGLE_MAPS_IOS_API_KEY: 'example-key',
};

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export interface ExportedBundle {
  platform: string;
  bytecodeByteCount: number;
  assetByteCount: number;
  /** The source map's files. `/` is the repository's root. */
  sourcePaths: string[];
}

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function sumFileSizes(filePaths: string[]): number {
  const sizes = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0);
}

/** Compiles the production entry to Hermes bytecode for Android and iOS, in apps/mobile/dist. */
export function exportBundles(): ExportedBundle[] {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--source-maps', '--max-workers', '2'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...EXPORT_ENVIRONMENT },
    stdio: 'inherit',
  });

  const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecodeByteCount: sumFileSizes([bundle]),
    assetByteCount: sumFileSizes(assets.map((asset) => asset.path)),
    sourcePaths: (readOutputJson(`${bundle}.map`) as { sources: string[] }).sources,
  }));
}
