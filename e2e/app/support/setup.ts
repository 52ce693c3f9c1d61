import { configure } from '@testing-library/react-native';

// Longer than any timeout, backoff delay or polling interval of the app that a test waits for.
configure({ asyncUtilTimeout: 45_000 });

// Replies and events from a running server update the app at any time, so they cannot be wrapped in act().
// React schedules those updates as it does on a phone, and tests wait for the result.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// react-native-drawer-layout triggers this warning on import, in every test file.
const printWarning = console.warn;
console.warn = (...parameters) => {
  if (!String(parameters[0]).startsWith('InteractionManager has been deprecated'))
    printWarning(...parameters);
};
