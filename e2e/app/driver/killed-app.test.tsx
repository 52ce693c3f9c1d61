import { waitFor } from '@testing-library/react-native';
import {
  completeTrip,
  createSearchingTrip,
  createTrack,
  launchDriverAtAcceptedTrip,
  launchDriverAtTripInProgress,
  launchOnlineDriver,
  setUpRealServer,
  waitForTripStatus,
  waitUntilSynchronised,
  type TestApp,
} from '../support';

const server = setUpRealServer();

/** Leaves the app as Android starts it for the location task, with a socket that does not reconnect. */
async function restartWithoutViewOrSocket(app: TestApp) {
  await app.kill();
  app.device.appState.setForeground(false);
  app.startProcess();
  await waitUntilSynchronised(app);
  app.services.dependencies.realtimeClient.disconnect();
}

function deliverFix(app: TestApp) {
  return app.device.backgroundLocation.deliverFixes([
    { ...app.device.location.position, timestampMs: Date.now() },
  ]);
}

function listNotificationTitles(app: TestApp) {
  return [...app.device.notifications.displayed.values()].map(({ title }) => title);
}

it('reopens at each step with no signal, and sends the steps when the signal returns', async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  app.device.network.setConnected(false);

  await app.restart();
  await app.press('Arrived');
  await app.restart();
  await app.press('Start trip');
  await app.restart();
  await completeTrip(app, '120');
  await app.restart();
  await app.screen.findByText(/^Collect fare ₹120 \+ tip/);
  await app.press('Done');
  await app.restart();
  await app.screen.findByText(/^Saved on this phone/);
  app.device.network.setConnected(true);

  const completedTrip = await waitForTripStatus(rider, trip.id, 'completed');
  expect(completedTrip).toMatchObject({ fare: '120.00', version: trip.version + 3 });
});

it('keeps the track across kills and while no view is mounted', async () => {
  const { app, rider, trip } = await launchDriverAtTripInProgress(server);
  const track = createTrack(5.4);

  await app.device.backgroundLocation.deliverFixes(track.slice(0, 40));
  await restartWithoutViewOrSocket(app);
  await app.device.backgroundLocation.deliverFixes(track.slice(40));
  await app.restart();
  await completeTrip(app, '120');

  const completedTrip = await waitForTripStatus(rider, trip.id, 'completed');
  expect(completedTrip).toMatchObject({ actualDistanceKm: 5.4, distanceSource: 'track' });
});

it('sends a Complete that a kill interrupted, with no view mounted', async () => {
  const { app, rider, trip } = await launchDriverAtTripInProgress(server);
  app.proxy.failNextRequest(/complete$/, 'stall');
  await completeTrip(app, '120');
  await waitFor(() => expect(app.proxy.requestLines).toContain(`POST /trips/${trip.id}/complete`));

  await restartWithoutViewOrSocket(app);

  expect(await waitForTripStatus(rider, trip.id, 'completed')).toMatchObject({ fare: '120.00' });
});

it('notifies of a hail from the reply to an HTTP ping', async () => {
  const { app, rider } = await launchOnlineDriver(server);
  await restartWithoutViewOrSocket(app);
  await createSearchingTrip(rider);

  await deliverFix(app);

  await waitFor(() => expect(listNotificationTitles(app)).toEqual(['1 new hail']));
});

it("notifies of the rider's cancellation from the reply to an HTTP ping", async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  await restartWithoutViewOrSocket(app);
  await rider.cancelTrip(trip.id);

  await deliverFix(app);

  await waitFor(() => expect(listNotificationTitles(app)).toEqual(['The rider cancelled the trip']));
});
