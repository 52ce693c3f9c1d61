import { createOnlineDriver, createRider } from './accounts';
import { launchApp } from './launch-app';
import type { TestServer } from './servers/test-server';
import type { TestApp } from './test-app';
import { createAcceptedTrip, createTrack, createTripInProgress } from './trips';

export const OWN_PICKUP_TEXT = 'Near Koramangala, Bengaluru';

/** Chooses the drop that lies 4 km from the phone. */
export async function chooseDrop(app: TestApp) {
  await app.press('Where to?');
  await app.enterText('Drop', 'Indira');
  await app.press(/^Indiranagar/);
}

export async function launchRiderAtHome(server: TestServer) {
  const rider = await createRider(server);
  const app = await launchApp(server, rider);
  await app.screen.findByText(OWN_PICKUP_TEXT);
  return { app, rider };
}

export async function launchRiderAtModePicker(server: TestServer) {
  const { app, rider } = await launchRiderAtHome(server);
  await chooseDrop(app);
  await app.screen.findByText('AC cab');
  return { app, rider };
}

/** The rider has granted the notification permission, and the driver is 1 km from the pickup. */
export async function launchRiderAtAcceptedTrip(server: TestServer) {
  const rider = await createRider(server);
  const driver = await createOnlineDriver(server);
  const app = await launchApp(server, rider, (device) => {
    device.notifications.permission = 'granted';
  });
  const trip = await createAcceptedTrip(rider, driver);
  await app.screen.findByText('Driver is on the way');
  return { app, rider, driver, trip };
}

/** The fare is ₹120 and the tip is ₹16. */
export async function launchRiderAtPaymentSummary(server: TestServer) {
  const rider = await createRider(server);
  const driver = await createOnlineDriver(server);
  const trip = await createTripInProgress(rider, driver);
  const app = await launchApp(server, rider);
  await driver.completeTrip(trip.id, { fare: '120', track: createTrack(5.4) });
  await app.screen.findByText('Trip completed');
  return { app, rider, driver, trip };
}

/** Starts on the Rate screen. */
export async function submitRating(app: TestApp, stars: { driverStars: number; appStars: number }) {
  await app.press(`Driver: ${stars.driverStars} of 5 stars`);
  await app.press(`App: ${stars.appStars} of 5 stars`);
  await app.press('Submit');
}
