import { startTestServer, type TestServer, type TestServerOptions } from '@tipahiya/dev-server';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

/** The running server, which the factories in this directory use. */
export let server: TestServer;

/** Starts one server for all tests of the file or describe block. */
export function useSharedServer(options?: TestServerOptions, startServer = startTestServer) {
  beforeAll(async () => {
    server = await startServer(options);
  });
  afterAll(() => server.close());
}

/** Starts a server with an empty database for each test. */
export function useServerPerTest(options?: TestServerOptions) {
  beforeEach(async () => {
    server = await startTestServer(options);
  });
  afterEach(() => server.close());
}
