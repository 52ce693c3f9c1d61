import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ApiClient } from '@tipahiya/api-client';
import { startTestServer } from '@tipahiya/dev-server';
import getPort from 'get-port';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { recordEvents } from '../support/sockets.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { buildTripRequest, createAcceptedTrip } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

const redisPort = await getPort({ host: '127.0.0.1' });
const REDIS_URL = `redis://127.0.0.1:${redisPort}`;

let redisProcess;
let secondServer;

async function startRedis() {
  redisProcess = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', '']);
  let output = '';
  redisProcess.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output).toContain('Ready to accept connections');
}

async function stopRedis() {
  if (redisProcess.kill('SIGKILL')) await once(redisProcess, 'exit');
}

function switchToSecondServer(user) {
  return new ApiClient(secondServer.url, user.token);
}

beforeEach(startRedis);
afterEach(stopRedis);
useServerPerTest({ settings: { REDIS_URL } });
beforeEach(async () => {
  secondServer = await startTestServer({ settings: { REDIS_URL, DATABASE_URL: server.databaseUrl } });
});
afterEach(() => secondServer.close());

it('completes a trip between a rider and a driver on different servers', async () => {
  const request = buildTripRequest();
  const rider = await createRider();
  const driver = switchToSecondServer(await createOnlineDriver(request.pickup));
  const { events: riderEvents } = await recordEvents(rider);
  const { events: driverEvents } = await recordEvents(driver);

  await rider.createTrip(request);
  await expect.poll(() => driverEvents.hail).toHaveLength(1);
  await driver.acceptHail(driverEvents.hail[0].id);
  await driver.markArrived(request.id);
  await driver.startTrip(request.id);
  await driver.completeTrip(request.id, { fare: '120', track: [] });

  await expect.poll(() => riderEvents.trip_update.at(-1)).toEqual(await rider.getTrip(request.id));
});

it('closes a socket on one server after a sign-out on the other', async () => {
  const rider = await createRider();
  const { socket } = await recordEvents(rider);

  await switchToSecondServer(rider).signOut();

  await expect.poll(() => socket.connected).toBe(false);
});

it('completes a trip while Redis is down', async () => {
  const { rider, driver, trip } = await createAcceptedTrip();
  await stopRedis();

  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);
  await driver.completeTrip(trip.id, { fare: '120', track: [] });

  expect(await switchToSecondServer(rider).getTrip(trip.id)).toMatchObject({
    status: 'completed',
    tip: '12',
  });
});

it('relays events again after Redis restarts', async () => {
  const { rider, driver, trip } = await createAcceptedTrip();
  const { events } = await recordEvents(switchToSecondServer(rider));

  await stopRedis();
  await startRedis();

  await expect.poll(() => driver.sendPing(trip.pickup).then(() => events.driver_ping)).not.toHaveLength(0);
});
