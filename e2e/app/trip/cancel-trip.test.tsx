import { ROLES, type Role } from '@tipahiya/shared';
import {
  createAcceptedTrip,
  createOnlineDriver,
  createRider,
  launchApp,
  setUpInMemoryServer,
  waitUntilSynchronised,
} from '../support';

const server = setUpInMemoryServer();

async function openCancelDialog(role: Role) {
  const accounts = { rider: await createRider(server), driver: await createOnlineDriver(server) };
  const trip = await createAcceptedTrip(accounts.rider, accounts.driver);
  const app = await launchApp(server, accounts[role]);
  await app.press('Cancel trip');
  return { app, trip, ...accounts };
}

it.each(ROLES)('cancels when a %s confirms', async (role) => {
  const { app, rider, trip } = await openCancelDialog(role);

  await app.press('Yes, cancel');
  await app.waitUntilTextIsAbsent('Cancel this trip?');

  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'cancelled', cancelledBy: role });
});

it('keeps the trip when the user declines', async () => {
  const { app, rider, trip } = await openCancelDialog('rider');

  await app.press('Keep trip');

  expect(app.screen.queryByText('Cancel this trip?')).not.toBeOnTheScreen();
  expect((await rider.getTrip(trip.id)).status).toBe('accepted');
});

it('does not send a cancellation later that was confirmed while offline', async () => {
  const { app, rider, trip } = await openCancelDialog('rider');
  app.device.network.setConnected(false);
  await app.press('Yes, cancel');
  await app.screen.findByText(/Could not connect/);

  app.device.network.setConnected(true);
  await waitUntilSynchronised(app);

  expect((await rider.getTrip(trip.id)).status).toBe('accepted');
});

it('closes the confirmation when the trip starts', async () => {
  const { app, driver, trip } = await openCancelDialog('rider');

  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);

  await app.waitUntilTextIsAbsent('Cancel this trip?');
});
