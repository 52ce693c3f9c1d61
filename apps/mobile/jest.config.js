// Keeps Node's fetch, which jest-expo otherwise replaces with a stub that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/library-mocks.js'],
  })),
};
