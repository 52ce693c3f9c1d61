import { fireEvent, waitFor } from '@testing-library/react-native';
import type { TripStatus } from '@tipahiya/shared';
import {
  createAcceptedTrip,
  createOnlineDriver,
  createRider,
  getPointNorthOf,
  launchApp,
  PICKUP,
  type TestAccount,
  type TestApp,
  type TestServer,
} from '../support';

/** Returns the app of an online driver 1 km from `PICKUP` who has granted every permission, and a rider. */
export async function launchOnlineDriver(server: TestServer) {
  const rider = await createRider(server);
  const driver = await createOnlineDriver(server);
  const app = await launchApp(server, driver, (device) => {
    device.location.permission = 'granted';
    device.location.position = getPointNorthOf(PICKUP, 1);
    device.notifications.permission = 'granted';
  });
  await waitFor(() => expect(app.device.backgroundLocation.serviceNotification).not.toBeNull());
  return { app, driver, rider };
}

export async function launchAcceptedTrip(server: TestServer) {
  const { app, driver, rider } = await launchOnlineDriver(server);
  const trip = await createAcceptedTrip(rider, driver, { pickup: { ...PICKUP, note: 'Blue gate' } });
  await app.screen.findByText('Go to the pickup');
  return { app, driver, rider, trip };
}

export async function launchTripInProgress(server: TestServer) {
  const context = await launchAcceptedTrip(server);
  await startTrip(context.app);
  await waitForTripStatus(context.rider, context.trip.id, 'in_progress');
  return context;
}

export async function startTrip(app: TestApp) {
  app.device.location.position = PICKUP;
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

export async function flipSwitch(app: TestApp, name: string) {
  fireEvent.press(await app.screen.findByRole('switch', { name, busy: false }));
}

export function waitForTripStatus(
  account: TestAccount,
  tripId: string,
  status: TripStatus,
  timeout?: number,
) {
  return waitFor(
    async () => {
      const trip = await account.getTrip(tripId);
      expect(trip.status).toBe(status);
      return trip;
    },
    { interval: 200, ...(timeout && { timeout }) },
  );
}
