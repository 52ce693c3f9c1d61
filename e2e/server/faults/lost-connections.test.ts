import { ApiClient } from '@tipahiya/api-client';
import { Database } from '@tipahiya/database';
import { startTestServer } from '@tipahiya/dev-server';
import { TcpProxy } from '@tipahiya/dev-server/tcp-proxy';
import { SEARCH_TIMEOUT_MS } from '@tipahiya/shared';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { interruptAtTripLock } from '../support/locks.ts';
import { getOutcome } from '../support/outcomes.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createSearchingTrip } from '../support/trips.ts';

// These tests wait for PostgreSQL's timeouts, which the fake clock cannot advance.
const POLL_OPTIONS = { timeout: 40_000, interval: 500 };

let proxy;

useServerPerTest();
beforeEach(async () => {
  proxy = await TcpProxy.start(server.databaseUrl);
});
afterEach(() => proxy.close());

/** Stops the test's server, and starts one that reaches the same database through the proxy. */
async function switchToProxiedServer() {
  await server.stop();
  const proxiedServer = await startTestServer({ settings: { DATABASE_URL: proxy.url } });
  onTestFinished(proxiedServer.close);
  return proxiedServer;
}

it('ends a search whose trip is locked by a lost connection', async () => {
  const { driver, hail } = await createSearchingTrip();
  const { url, clock } = await switchToProxiedServer();

  const outcome = await interruptAtTripLock(
    () => getOutcome(new ApiClient(url, driver.token).acceptHail(hail.id)),
    () => proxy.freezeConnections(),
  );

  expect(outcome).toBe('DATABASE_UNAVAILABLE');
  const advanceAndListTrips = () =>
    clock.advanceTime(SEARCH_TIMEOUT_MS).then(() => server.runSql('SELECT status FROM trips'));
  await expect.poll(advanceAndListTrips, POLL_OPTIONS).toEqual([{ status: 'no_driver' }]);
});

it('starts after the previous server lost the connection that held its process lock', async () => {
  const proxiedServer = await switchToProxiedServer();
  proxy.freezeConnections();
  proxy.cutConnections();
  await proxiedServer.stop();

  await expect.poll(() => server.start().then(() => 'started'), POLL_OPTIONS).toBe('started');
});

it('does not wait for a rollback on a connection that has stopped answering', async () => {
  const database = new Database(proxy.url, { query_timeout: 2000 });
  onTestFinished(() => database.close());

  const result = database.runTransaction((transaction) => {
    proxy.freezeConnections();
    return transaction.execute('SELECT 1');
  });

  await expect(result).rejects.toMatchObject({ query: 'SELECT 1' });
  expect(database.pool.totalCount).toBe(0);
});
