const ZOD_LOCALES_PATTERN = /[\\/]zod[\\/]v4[\\/]locales[\\/]index\.js$/;

/**
 * Leaves `z.locales`, zod's error messages in some sixty languages, empty. zod imports its English messages separately,
 * and relies on tree shaking to drop the others. Expo's tree shaking is experimental, and crashes Reanimated.
 *
 * @param {import('expo/metro-config').MetroConfig} config
 * @returns {import('expo/metro-config').MetroConfig}
 */
function omitZodLocales(config) {
  function resolveRequest(context, moduleName, platform) {
    const resolveModule = config.resolver.resolveRequest ?? context.resolveRequest;
    const resolution = resolveModule(context, moduleName, platform);
    const isZodLocales = resolution.type === 'sourceFile' && ZOD_LOCALES_PATTERN.test(resolution.filePath);
    return isZodLocales ? { type: 'empty' } : resolution;
  }

  return { ...config, resolver: { ...config.resolver, resolveRequest } };
}

module.exports = { omitZodLocales };
