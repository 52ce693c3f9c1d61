import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiClient } from '@tipahiya/api-client';
import { expect, it, onTestFinished } from 'vitest';
import { createSender, startServerWithGateway } from '../kannel/sender.ts';
import { getOutcome } from '../support/outcomes.ts';

const PHONE = '+919845012345';

/** Starts a server whose Kannel sender calls an HTTP server that runs `handleRequest`. */
async function startServerWithHandler(handleRequest) {
  const gateway = createServer(handleRequest);
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  return startServerWithGateway(`http://127.0.0.1:${gateway.address().port}/sendsms?password=gateway-secret`);
}

it.each([
  ['refuses the credentials', (_request, response) => response.writeHead(403).end()],
  ['drops the connection', (request) => request.socket.destroy()],
  ['never answers', () => undefined],
  [
    'redirects to a login page',
    (request, response) =>
      response.writeHead(request.url === '/login' ? 200 : 302, { Location: '/login' }).end(),
  ],
])('answers SMS_UNAVAILABLE, and logs no secret, when the gateway %s', async (_failure, handleRequest) => {
  const server = await startServerWithHandler(handleRequest);

  expect(await getOutcome(new ApiClient(server.url).requestCode(PHONE))).toBe('SMS_UNAVAILABLE');
  expect(server.logLines.join('')).not.toMatch(/9845012345|gateway-secret|is.your/);
});

it('refuses a gateway URL with credentials before the host', () => {
  expect(() => createSender('http://user:secret@sms-gateway.invalid')).toThrow('SMS_GATEWAY_URL is invalid');
});
