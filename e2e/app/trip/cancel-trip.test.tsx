import { launchRiderAtAcceptedTrip, setUpInMemoryServer, waitUntilSynchronised } from '../support';

const server = setUpInMemoryServer();

async function openCancelDialog() {
  const context = await launchRiderAtAcceptedTrip(server);
  await context.app.press('Cancel trip');
  return context;
}

it('returns home when the rider confirms', async () => {
  const { app, rider, trip } = await openCancelDialog();

  await app.press('Yes, cancel');

  await app.screen.findByText('Where to?');
  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'cancelled', cancelledBy: 'rider' });
});

it('keeps the trip when the user declines', async () => {
  const { app, rider, trip } = await openCancelDialog();

  await app.press('Keep trip');

  expect(app.screen.queryByText('Cancel this trip?')).not.toBeOnTheScreen();
  expect((await rider.getTrip(trip.id)).status).toBe('accepted');
});

it('does not send a cancellation later that was confirmed while offline', async () => {
  const { app, rider, trip } = await openCancelDialog();
  app.device.network.setConnected(false);
  await app.press('Yes, cancel');
  await app.screen.findByText(/Could not connect/);

  app.device.network.setConnected(true);
  await waitUntilSynchronised(app);

  expect((await rider.getTrip(trip.id)).status).toBe('accepted');
});

it('closes the confirmation when the trip starts', async () => {
  const { app, driver, trip } = await openCancelDialog();

  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);

  await app.waitUntilTextIsAbsent('Cancel this trip?');
});
