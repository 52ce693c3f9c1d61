import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tipahiya/shared';
import { DROP, getPointNorthOf, launchRiderAtAcceptedTrip, PICKUP, setUpRealServer } from '../support';

const server = setUpRealServer();

it('gets an SMS for an arrival while in the background with the channel muted', async () => {
  const { app, driver, trip } = await launchRiderAtAcceptedTrip(server);
  app.device.notifications.mutedChannelIds.add('trip-updates');
  app.device.appState.setForeground(false);

  await driver.markArrived(trip.id);

  await waitFor(async () => expect((await server.listSmsMessages()).at(-1)?.text).toMatch(/arrived/));
});

it('offers the same search after the system cancels for a driver who stopped pinging', async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);

  await server.advanceTime(16 * MINUTE_MS);

  expect(await app.screen.findByText('We lost contact with your driver.')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Search again' })).toBeEnabled();
});

it('does not report a lost driver after the operator cancels', async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);
  await server.runSql("UPDATE trips SET status = 'cancelled', cancelled_by = 'system'");

  await server.advanceTime(MINUTE_MS);

  expect(await app.screen.findByText('You have nothing to pay.')).toBeOnTheScreen();
});

it("books again from the phone's position after the system cancels a trip in progress", async () => {
  const { app, driver, trip } = await launchRiderAtAcceptedTrip(server);
  const position = getPointNorthOf(PICKUP, 2);
  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);
  app.device.location.moveTo(position);
  await server.advanceTime(61 * MINUTE_MS);

  await app.press('Book again');

  await waitFor(() => expect(app.getMapProps()).toMatchObject({ pickup: position, drop: DROP }));
});
