// Keeps Node's fetch, which jest-expo otherwise replaces with a stub that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  preset: 'jest-expo/android',
  testTimeout: 120_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@testing-library/react-native/dont-cleanup-after-each',
  ],
  setupFilesAfterEnv: ['@tipahiya/mobile/test/library-mocks.js', './support/setup.ts'],
};
