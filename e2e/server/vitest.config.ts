import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // These need programs that `npm test` does not ask for. Each has its own config and npm script.
    exclude: [...configDefaults.exclude, 'kannel/**', 'redis/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
    // Loads the compiled workspaces with Node itself, as production does.
    server: { deps: { external: [/\/dist\//] } },
  },
});
