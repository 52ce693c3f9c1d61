const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');
const { omitZodLocales } = require('./build-config/omit-zod-locales');
const { withReleaseSettings } = require('./build-config/release-settings');

const baseConfig = getSentryExpoConfig(__dirname, { includeWebReplay: false });
const config = withReleaseSettings(omitZodLocales(baseConfig));

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
