import { KannelSmsSender, parseConfig } from '@tipahiya/api';
import { DEFAULT_DATABASE_URL, DEVELOPMENT_SETTINGS, startTestServer } from '@tipahiya/dev-server';
import { onTestFinished } from 'vitest';

export function createSender(gatewayUrl, settings = {}) {
  return new KannelSmsSender(
    parseConfig({
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: DEFAULT_DATABASE_URL,
      SMS_GATEWAY_URL: gatewayUrl,
      ...settings,
    }),
  );
}

/** Runs a server with the production SMS sender until the test ends. */
export async function startServerWithGateway(gatewayUrl) {
  const server = await startTestServer({ adapters: { smsSender: createSender(gatewayUrl) } });
  onTestFinished(() => server.close());
  return server;
}
