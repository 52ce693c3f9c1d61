// Keeps Node's fetch, which jest-expo otherwise replaces with a stub that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  preset: 'jest-expo/android',
  testTimeout: 180_000,
  // Tests mostly wait, so this also suits two cores. Each worker's server can hold about 20 PostgreSQL connections.
  maxWorkers: 3,
  // Each test file loads the whole app, so a worker's heap would otherwise grow to about 1 GB.
  workerIdleMemoryLimit: '400MB',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@testing-library/react-native/dont-cleanup-after-each',
  ],
  setupFilesAfterEnv: ['@tipahiya/mobile/test/library-mocks.js', './support/setup.ts'],
};
