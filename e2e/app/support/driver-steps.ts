import { waitFor } from '@testing-library/react-native';
import { createOnlineDriver, createRider, type TestAccount } from './accounts';
import { getPointNorthOf, PICKUP } from './addresses';
import { launchApp } from './launch-app';
import type { TestServer } from './servers/test-server';
import type { TestApp } from './test-app';
import { createAcceptedTrip, waitForTripStatus } from './trips';

/** Opens the app of an online `driver` 1 km from `PICKUP`, on a phone that has granted every permission. */
export async function launchDriverApp(server: TestServer, driver: TestAccount) {
  const app = await launchApp(server, driver, (device) => {
    device.location.permission = 'granted';
    device.location.position = getPointNorthOf(PICKUP, 1);
    device.notifications.permission = 'granted';
  });
  await waitFor(() => expect(app.device.backgroundLocation.serviceNotification).not.toBeNull());
  return app;
}

export async function launchOnlineDriver(server: TestServer) {
  const rider = await createRider(server);
  const driver = await createOnlineDriver(server);
  return { app: await launchDriverApp(server, driver), driver, rider };
}

export async function launchDriverAtAcceptedTrip(server: TestServer) {
  const { app, driver, rider } = await launchOnlineDriver(server);
  const trip = await createAcceptedTrip(rider, driver, { pickup: { ...PICKUP, note: 'Blue gate' } });
  await app.screen.findByText('Go to the pickup');
  return { app, driver, rider, trip };
}

export async function launchDriverAtTripInProgress(server: TestServer) {
  const context = await launchDriverAtAcceptedTrip(server);
  await startTrip(context.app);
  await waitForTripStatus(context.rider, context.trip.id, 'in_progress');
  return context;
}

export async function startTrip(app: TestApp) {
  app.device.location.hasSignal = false;
  await app.press('Arrived');
  await app.press('Start trip');
  await app.screen.findByText('Drive to the drop');
}

export async function completeTrip(app: TestApp, fare: string) {
  await app.press('Complete');
  await app.enterText('Fare in rupees', fare);
  await app.press('Continue');
  await app.press('Confirm fare');
}
