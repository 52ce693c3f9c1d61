import { waitFor } from '@testing-library/react-native';
import { createRider, launchApp, setUpRealServer, waitUntilSynchronised } from '../support';

const server = setUpRealServer();

it('shows the offline banner until the network returns', async () => {
  const app = await launchApp(server, await createRider(server));

  app.device.network.setConnected(false);
  expect(await app.screen.findByText('No internet')).toBeOnTheScreen();

  app.device.network.setConnected(true);
  await app.waitUntilTextIsAbsent('No internet');
});

it('counts a network that does not reach the server as offline, and recovers by itself', async () => {
  const app = await launchApp(server, await createRider(server));

  app.proxy.setServerReachable(false);
  expect(await app.screen.findByText('No internet')).toBeOnTheScreen();

  app.proxy.setServerReachable(true);
  await app.waitUntilTextIsAbsent('No internet');
});

it('reconnects the socket after a restart of the server', async () => {
  const app = await launchApp(server, await createRider(server));
  const { realtimeClient } = app.services.dependencies;

  await server.stop();
  await waitFor(() => expect(realtimeClient.isConnected()).toBe(false));
  await server.start();

  await waitFor(() => expect(realtimeClient.isConnected()).toBe(true));
});

it('refetches what changed while the phone was offline', async () => {
  const rider = await createRider(server);
  const app = await launchApp(server, rider);
  await app.openDrawerItem('Profile');

  app.device.network.setConnected(false);
  await rider.renameUser('Asha Kulkarni');
  app.device.network.setConnected(true);

  expect(await app.screen.findByText('Asha Kulkarni')).toBeOnTheScreen();
});

it('stays online when only the socket handshake fails', async () => {
  const app = await launchApp(server, await createRider(server));
  await app.kill();
  app.proxy.failNextRequest(/^GET \/socket\.io/, 'drop_request');
  const reachabilityResults = new Set<boolean>();

  app.startProcess();
  app.services.connectivityStore.subscribe((state) => reachabilityResults.add(state.isServerReachable));
  await waitUntilSynchronised(app);

  expect(app.proxy.requestLines).toContain('GET /health');
  expect(reachabilityResults).toEqual(new Set([true]));
});
