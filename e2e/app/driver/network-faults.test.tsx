import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tipahiya/shared';
import {
  completeTrip,
  createSearchingTrip,
  createTrack,
  DROP,
  launchDriverAtAcceptedTrip,
  launchOnlineDriver,
  setUpRealServer,
  startTrip,
  waitForTripStatus,
  waitUntilSynchronised,
} from '../support';

const server = setUpRealServer();

async function listStatusNotifications() {
  const kinds = (await server.listPushMessages()).map(({ kind }) => kind);
  return kinds.filter((kind) => kind !== 'within-500m');
}

it('shows the amount at once with no signal, and the server later records the same', async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  app.device.network.setConnected(false);

  await startTrip(app);
  await app.device.backgroundLocation.deliverFixes(createTrack(5.4));
  await completeTrip(app, '120');
  await app.screen.findByText('Collect fare ₹120 + tip ₹16');
  app.device.network.setConnected(true);

  const completedTrip = await waitForTripStatus(rider, trip.id, 'completed');
  expect(completedTrip).toMatchObject({ fare: '120.00', tip: '16', actualDistanceKm: 5.4 });
});

it.each(['drop_request', 'drop_reply'] as const)('applies each step once after a %s', async (fault) => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  for (const pattern of [/arrive$/, /start$/, /complete$/]) app.proxy.failNextRequest(pattern, fault);

  await startTrip(app);
  await completeTrip(app, '120');
  await waitFor(() => expect(app.proxy.listRequestLines(/complete$/)).toHaveLength(2));

  expect(await waitForTripStatus(rider, trip.id, 'completed')).toMatchObject({ version: trip.version + 3 });
  expect(await listStatusNotifications()).toEqual(['accepted', 'arrived', 'completed']);
});

it('keeps the order of the steps behind a stalled request', async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  app.proxy.failNextRequest(/arrive$/, 'stall');

  await startTrip(app);
  await completeTrip(app, '120');
  await waitFor(() => expect(app.proxy.listRequestLines(/arrive$/)).toHaveLength(2), { timeout: 20_000 });
  await waitForTripStatus(rider, trip.id, 'completed');

  const actions = app.proxy.requestLines.flatMap((line) => /^POST \/trips\/.*\/(\w+)$/.exec(line)?.[1] ?? []);
  expect(actions).toEqual(['arrive', 'arrive', 'start', 'complete']);
});

it('reports the position again, before the heartbeat would fail, when every connection is half-open', async () => {
  const { app, driver } = await launchOnlineDriver(server);
  await waitUntilSynchronised(app);
  app.proxy.stallOpenConnections();

  await waitFor(
    async () => {
      await app.device.backgroundLocation.deliverFixes([{ ...DROP, timestampMs: Date.now() + MINUTE_MS }]);
      expect((await driver.getDriverProfile()).location?.lat).toBe(DROP.lat);
    },
    { interval: 500 },
  );
});

it('opens the trip when the reply to Accept is lost', async () => {
  const { app, rider } = await launchOnlineDriver(server);
  await createSearchingTrip(rider);
  app.services.dependencies.realtimeClient.disconnect();
  await app.services.queryClient.invalidateQueries();
  app.proxy.failNextRequest(/accept$/, 'drop_reply');

  await app.press('Accept');

  expect(await app.screen.findByText('Go to the pickup')).toBeOnTheScreen();
});

it('tells the driver why a step taken with no signal was refused', async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  app.device.network.setConnected(false);
  await app.press('Arrived');
  await rider.cancelTrip(trip.id);

  app.device.network.setConnected(true);

  await app.screen.findByText('The rider cancelled the trip');
  expect(await app.screen.findByText('"Arrived" was not saved')).toBeOnTheScreen();
});
