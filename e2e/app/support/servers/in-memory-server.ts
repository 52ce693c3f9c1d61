import { startInMemoryServer, type InMemoryServer } from '@tipahiya/in-memory-server';
import { uninstallApps } from '../test-app';
import { SERVER_SETTINGS, type TestServer } from './test-server';

/** Gives each test of the calling file an empty in-memory server, whose events arrive without a socket. */
export function setUpInMemoryServer(): TestServer {
  let server: InMemoryServer;

  beforeEach(async () => {
    server = await startInMemoryServer({ settings: SERVER_SETTINGS });
  });

  afterEach(async () => {
    await uninstallApps();
    await server.close();
  });

  return {
    get url() {
      return server.url;
    },
    createRealtimeClient(proxy) {
      const client = server.createRealtimeClient();
      client.setReachable(proxy.isServerReachable);
      proxy.reachabilityListeners.add((isReachable) => client.setReachable(isReachable));
      return client;
    },
    advanceTime: (durationMs) => server.clock.advanceTime(durationMs),
    findLatestCode: async (phone) => server.smsSender.findLatestCode(phone),
    setVerification: (...parameters) => server.setVerification(...parameters),
    setTipRate: (...parameters) => server.setTipRate(...parameters),
    setMeterTariff: (tariff) => server.setMeterTariff(tariff),
  };
}
