import { waitFor } from '@testing-library/react-native';
import type { RealtimeClient, RealtimeStatus } from '@/lib/realtime-client';
import { createOnlineDriver, createRider, PICKUP, setUpRealServer } from '../support';
import type { LoopbackProxy } from '../support/loopback-proxy';
import { installApp } from '../support/test-app';

const server = setUpRealServer();

let proxy: LoopbackProxy;
let client: RealtimeClient;
let statuses: RealtimeStatus[];

beforeEach(async () => {
  proxy = (await installApp(server)).proxy;
  client = server.createRealtimeClient(proxy);
  statuses = [];
  client.onStatusChange((status) => statuses.push(status));
});

afterEach(() => client.disconnect());

function waitForStatus(status: RealtimeStatus) {
  return waitFor(() => expect(statuses.at(-1)).toBe(status));
}

async function connectAs(account: { token: string }) {
  client.connect(account.token);
  await waitForStatus('connected');
}

it('reports an unknown token as unauthenticated', async () => {
  client.connect('unknown-token');

  await waitFor(() => expect(statuses).toEqual(['unauthenticated']));
});

it('retries a handshake that the server refused because of a database error', async () => {
  const { token } = await createRider(server);
  await server.runSql('ALTER TABLE sessions RENAME TO unavailable_sessions');
  client.connect(token);
  await waitForStatus('disconnected');

  await server.runSql('ALTER TABLE unavailable_sessions RENAME TO sessions');

  await waitFor(() => expect(client.isConnected()).toBe(true));
});

it('connects once when an attempt is replaced before it has finished', async () => {
  const rider = await createRider(server);
  client.connect('unknown-token');

  await connectAs(rider);

  expect(statuses).toEqual(['connected']);
});

it('confirms a ping that the server stored', async () => {
  await connectAs(await createOnlineDriver(server));

  expect(await client.sendPing(PICKUP)).toBe(true);
});

it('keeps the connection after a refused ping', async () => {
  await connectAs(await createOnlineDriver(server));

  expect(await client.sendPing({ lat: 91, lng: 0 })).toBe(false);
  expect(client.isConnected()).toBe(true);
});

it('replaces a connection on which a ping gets no answer', async () => {
  await connectAs(await createOnlineDriver(server));
  proxy.stallOpenConnections();

  expect(await client.sendPing(PICKUP)).toBe(false);

  await waitFor(() => expect(statuses).toEqual(['connected', 'disconnected', 'connected']));
});
