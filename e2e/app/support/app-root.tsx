import { render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// Testing Library sends events only to the tree that was rendered last, so all apps of a test file share one.
const mountedApps = new Map<string, ReactNode>();

function createRoot() {
  return (
    <View>
      {[...mountedApps].map(([appId, element]) => (
        <View key={appId} testID={appId}>
          {element}
        </View>
      ))}
    </View>
  );
}

beforeAll(() => {
  render(createRoot());
});

/** Adds `element` to the tree, and returns queries that are limited to it. */
export function mountApp(appId: string, element: ReactNode) {
  mountedApps.set(appId, element);
  screen.rerender(createRoot());
  return within(screen.getByTestId(appId));
}

export function unmountApp(appId: string) {
  mountedApps.delete(appId);
  screen.rerender(createRoot());
}
