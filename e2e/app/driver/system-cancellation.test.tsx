import { HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import {
  completeTrip,
  createTrack,
  launchDriverAtTripInProgress,
  requestSignOut,
  setUpRealServer,
  signIn,
  waitForTripStatus,
} from '../support';

const server = setUpRealServer();

/** The server no longer counts the driver as being on a trip, but would still record its Complete. */
async function launchTimedOutTrip() {
  const context = await launchDriverAtTripInProgress(server);
  await server.advanceTime(HOUR_MS);
  await server.advanceTime(MINUTE_MS);
  await context.app.screen.findByText('Tipahiya cancelled the trip');
  return context;
}

it('completes a trip that the server timed out, with the distance driven since', async () => {
  const { app, rider, trip } = await launchTimedOutTrip();

  await app.device.backgroundLocation.deliverFixes(createTrack(5.4));
  await completeTrip(app, '120');

  expect(await waitForTripStatus(rider, trip.id, 'completed')).toMatchObject({ actualDistanceKm: 5.4 });
});

it('reports that a trip which the operator cancelled was not completed', async () => {
  const { app } = await launchDriverAtTripInProgress(server);
  await server.runSql("UPDATE trips SET status = 'cancelled', cancelled_by = 'system'");

  await completeTrip(app, '120');

  await app.screen.findByText('Tipahiya cancelled the trip');
  expect(await app.screen.findByText('"Complete" was not saved')).toBeOnTheScreen();
});

it('does not offer Complete after the operator cancels a trip in progress', async () => {
  const { app } = await launchDriverAtTripInProgress(server);
  await server.runSql("UPDATE trips SET status = 'cancelled', cancelled_by = 'system'");

  await server.advanceTime(MINUTE_MS);

  await app.screen.findByText('Tipahiya cancelled the trip');
  expect(app.screen.queryByRole('button', { name: 'Complete' })).not.toBeOnTheScreen();
});

it('closes a timed-out trip without a fare', async () => {
  const { app } = await launchTimedOutTrip();

  await app.press('Close without a fare');
  await app.press('Yes, close');

  expect(await app.screen.findByText('Waiting for hails')).toBeOnTheScreen();
});

it('sends the Complete of a timed-out trip at the next sign-in after a revocation', async () => {
  const { app, rider, driver, trip } = await launchTimedOutTrip();
  app.device.network.setConnected(false);
  await app.device.backgroundLocation.deliverFixes(createTrack(5.4));
  await completeTrip(app, '120');
  await server.runSql('DELETE FROM sessions WHERE user_id = $1', [driver.user.id]);
  app.device.network.setConnected(true);

  await signIn(server, app, driver.user.phone);

  expect(await waitForTripStatus(rider, trip.id, 'completed')).toMatchObject({ fare: '120.00', tip: '16' });
});

it('refuses a sign-out that would delete the track of a timed-out trip', async () => {
  const { app } = await launchTimedOutTrip();

  await requestSignOut(app);

  expect(await app.screen.findByText('You are on a trip. Finish it first.')).toBeOnTheScreen();
});
