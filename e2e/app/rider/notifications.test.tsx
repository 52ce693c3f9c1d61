import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  getPointNorthOf,
  launchRiderAtAcceptedTrip,
  launchRiderAtModePicker,
  PICKUP,
  setUpInMemoryServer,
  waitUntilSynchronised,
  type TestApp,
} from '../support';

const server = setUpInMemoryServer();

async function expectNotificationTitles(app: TestApp, expectedTitles: string[]) {
  await waitUntilSynchronised(app);
  await waitFor(() =>
    expect(app.device.notifications.history.map(({ title }) => title)).toEqual(expectedTitles),
  );
}

it('asks for the permission at the first search, and not again after a refusal', async () => {
  const { app } = await launchRiderAtModePicker(server);
  app.device.notifications.promptAnswer = 'denied';
  expect(app.device.notifications.promptCount).toBe(0);

  await app.press('Search');
  await app.press('Cancel search');
  await app.press('Yes, cancel');
  await app.press('Search');

  await app.screen.findByText('Finding a driver');
  expect(app.device.notifications.promptCount).toBe(1);
});

it('does not repeat a notification after a restart', async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);

  await app.restart();

  await expectNotificationTitles(app, ['Driver accepted']);
});

it('notifies of a change that only a refetch reports', async () => {
  const { app, driver } = await launchRiderAtAcceptedTrip(server);

  app.device.network.setConnected(false);
  await driver.sendPing(getPointNorthOf(PICKUP, 0.4));
  app.device.network.setConnected(true);

  await expectNotificationTitles(app, ['Driver accepted', 'Driver is nearby']);
});

it("withdraws the notification after the rider's own cancellation, and shows no other", async () => {
  const { app, rider, trip } = await launchRiderAtAcceptedTrip(server);

  await rider.cancelTrip(trip.id);

  await waitFor(() => expect(app.device.notifications.displayed.size).toBe(0));
  await expectNotificationTitles(app, ['Driver accepted']);
});

it("notifies of the driver's message while the app is in the background", async () => {
  const { app, driver, trip } = await launchRiderAtAcceptedTrip(server);
  app.device.appState.setForeground(false);

  await driver.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'cannot_find_you' });

  await waitFor(() => expect(app.device.notifications.history.at(-1)?.body).toBe("I can't find you"));
});

it('opens the trip when its notification is tapped', async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);
  await app.openDrawerItem('Help');
  await app.screen.findByText('The fare');

  app.device.notifications.tapNotification(app.device.notifications.history[0].id);

  expect(await app.screen.findByText('Driver is on the way')).toBeOnTheScreen();
});
