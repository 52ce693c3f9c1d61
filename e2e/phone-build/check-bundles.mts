import assert from 'node:assert/strict';
import { exportBundles } from './export-bundles.mts';

const ENTRY_PATH = '/apps/mobile/index.ts';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(dev|e2e|bench)\//,
  /^\/(apps|packages)\/(?!.*\/node_modules\/).*(\/test\/|\.test\.)/,
  /\/node_modules\/(react-native-web|react-dom)\//,
];

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath));
}

const bundles = exportBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ['android', 'ios']);

for (const { platform, sourcePaths } of bundles) {
  // If Expo changed the format of these paths, the patterns would match nothing.
  assert.ok(sourcePaths.includes(ENTRY_PATH), `the ${platform} source map does not list ${ENTRY_PATH}`);

  const developmentSources = sourcePaths.filter(isDevelopmentSource);
  assert.ok(
    developmentSources.length === 0,
    `the ${platform} bundle contains development code:\n${developmentSources.join('\n')}`,
  );
  console.log(`${platform}: no development code among ${sourcePaths.length} source files`);
}
