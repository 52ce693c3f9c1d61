import { ApiClient } from '@tipahiya/api-client';
import { TcpProxy } from '@tipahiya/dev-server/tcp-proxy';
import { expect, it, onTestFinished } from 'vitest';
import { recordEvents } from '../support/sockets.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createRider } from '../support/users.ts';

const PM2_KILL_TIMEOUT_MS = 15_000;

useServerPerTest();

it("stops before PM2's kill timeout while a phone's socket does not answer", async () => {
  const proxy = await TcpProxy.start(server.url);
  onTestFinished(() => proxy.close());
  await recordEvents(new ApiClient(proxy.url, (await createRider()).token));
  proxy.freezeConnections();

  let hasStopped = false;
  server.stop().then(() => (hasStopped = true));

  await expect.poll(() => hasStopped, { timeout: PM2_KILL_TIMEOUT_MS }).toBe(true);
});
