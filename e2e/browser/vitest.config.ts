import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    // The setup exports the preview, which takes minutes with an empty Metro cache on a slow machine.
    hookTimeout: 600_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    server: { deps: { external: [/\/dist\//] } },
  },
});
