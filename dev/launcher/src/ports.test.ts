import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { assertPortsAreFree } from './ports.ts';

it('names the setting of a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsAreFree({ PORT: port, EXPO_PORT: 8081, PREVIEW_PORT: 8082 })).rejects.toThrow(
    `cannot listen on port ${port}: another program is using it\nFree that port, or set PORT to another one.`,
  );
});

it('refuses one port for two settings', async () => {
  await expect(assertPortsAreFree({ PORT: 8081, EXPO_PORT: 8081, PREVIEW_PORT: 8082 })).rejects.toThrow(
    'expected three different ports',
  );
});
