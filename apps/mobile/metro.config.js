const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');
const { withReleaseSettings } = require('./build-config/release-settings');

const config = withReleaseSettings(getSentryExpoConfig(__dirname, { includeWebReplay: false }));

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
