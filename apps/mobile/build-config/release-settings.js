const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { z } = require('zod');

/** `expo prebuild` writes `marker` into `nativeFile` only if `variableName` is set. */
const MAPS_KEY_BY_PLATFORM = {
  android: {
    variableName: 'GOOGLE_MAPS_ANDROID_API_KEY',
    nativeFile: 'android/app/src/main/AndroidManifest.xml',
    marker: 'com.google.android.geo.API_KEY',
  },
  ios: {
    variableName: 'GOOGLE_MAPS_IOS_API_KEY',
    nativeFile: 'ios/Podfile',
    marker: 'react-native-maps/Google',
  },
};

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: ({ input }) => `expected an https URL, received ${JSON.stringify(input)}`,
});
const mapsKeySchema = z.string('expected a Google Maps API key').trim().min(1);

/**
 * @param {'android' | 'ios'} platform
 * @param {string} projectRoot
 */
function assertReleaseSettings(platform, projectRoot) {
  const { variableName, nativeFile, marker } = MAPS_KEY_BY_PLATFORM[platform];
  const environmentSchema = z.object({
    EXPO_PUBLIC_API_URL: httpsUrlSchema,
    EXPO_PUBLIC_SENTRY_DSN: httpsUrlSchema.or(z.literal('')).optional(),
    [variableName]: mapsKeySchema,
  });
  const { error } = environmentSchema.safeParse(process.env);
  if (error) {
    throw new Error(
      `invalid ${platform} release settings (see docs/phone-builds.md):\n${z.prettifyError(error)}`,
    );
  }

  const nativeFilePath = path.join(projectRoot, nativeFile);
  if (existsSync(nativeFilePath) && !readFileSync(nativeFilePath, 'utf8').includes(marker)) {
    throw new Error(`${nativeFile} was generated without ${variableName}: run "npx expo prebuild --clean"`);
  }
}

/**
 * Makes Metro refuse a release bundle that has a missing or invalid setting. app.config.ts cannot do this, because
 * `expo prebuild` generates one native project for both debug and release builds.
 *
 * @param {import('expo/metro-config').MetroConfig} config
 * @returns {import('expo/metro-config').MetroConfig}
 */
function withReleaseSettings(config) {
  const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN } = process.env;
  return {
    ...config,
    // These values are inlined into transformed modules, and Metro's own cache key omits them.
    cacheVersion: JSON.stringify(
      process.env.NODE_ENV === 'production' ? [EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN] : [],
    ),
    transformer: {
      ...config.transformer,
      async getTransformOptions(entryFiles, options, getDependencies) {
        if (!options.dev) assertReleaseSettings(options.platform, config.projectRoot);
        return config.transformer.getTransformOptions(entryFiles, options, getDependencies);
      },
    },
  };
}

module.exports = { withReleaseSettings };
