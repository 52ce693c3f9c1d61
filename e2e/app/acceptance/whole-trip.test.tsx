import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS, type Role } from '@tipahiya/shared';
import {
  chooseDrop,
  completeTrip,
  createTrack,
  getPointNorthOf,
  launchApp,
  PICKUP,
  setUpRealServer,
  signIn,
  submitRating,
  waitUntilSynchronised,
  type TestApp,
} from '../support';
import { getPaymentRow, searchAndAccept } from './steps';

const ROLE_OPTION_PATTERNS = { rider: /^I need rides/, driver: /^I am a driver/ };

const server = setUpRealServer();

async function registerUser(role: Role, name: string, phone: string) {
  const app = await launchApp(server);
  await app.press('Continue');
  await signIn(server, app, phone);
  await app.enterText('Your name', name);
  await app.press(ROLE_OPTION_PATTERNS[role]);
  await app.press('Continue');
  await waitUntilSynchronised(app);
  return app;
}

async function submitDriverProfile(app: TestApp) {
  await app.press('Add details');
  await app.press('Take photo');
  await app.enterText('Vehicle number', 'KA 01 AB 1234');
  await app.enterText('Licence number', 'KA01 2019 0012345');
  await app.enterText('Badge number', 'B4521');
  await app.press('Submit for verification');
  await app.screen.findByRole('switch', { name: 'Go online' });
}

async function goOnlineAfterVerification(app: TestApp) {
  app.device.location.moveTo(getPointNorthOf(PICKUP, 1));
  await server.runSql("UPDATE driver_profiles SET verification = 'verified'");
  await server.advanceTime(MINUTE_MS);
  await app.waitUntilTextIsAbsent('Awaiting verification');
  const sendPing = jest.spyOn(app.services.dependencies.realtimeClient, 'sendPing');
  await app.toggleSwitch('Go online');
  await app.press('Continue');
  await waitFor(async () => expect(await sendPing.mock.results[0].value).toBe(true));
}

it('takes a new rider and a new driver from sign-up to a paid and rated trip', async () => {
  const driverApp = await registerUser('driver', 'Ramesh Kumar', '+919880000001');
  await submitDriverProfile(driverApp);
  await goOnlineAfterVerification(driverApp);
  const riderApp = await registerUser('rider', 'Asha Rao', '+919880000002');

  await chooseDrop(riderApp);
  await searchAndAccept(riderApp, driverApp);
  driverApp.device.location.moveTo(getPointNorthOf(PICKUP, 0.4), Date.now() + MINUTE_MS);
  await riderApp.screen.findByText(/^400 m away/);

  await driverApp.press('Arrived');
  await riderApp.screen.findByText('Driver has arrived');
  driverApp.device.location.hasSignal = false;
  await driverApp.press('Start trip');
  await riderApp.screen.findByText('On the way to your drop');
  await driverApp.device.backgroundLocation.deliverFixes(createTrack(5.4));
  await completeTrip(driverApp, '120');

  expect(await driverApp.screen.findByText('Collect fare ₹120 + tip ₹16')).toBeOnTheScreen();
  await riderApp.screen.findByText('Trip completed');
  expect(getPaymentRow(riderApp, 'Total in cash')).toEqual(['Total in cash', '₹136']);

  await riderApp.press('Rate trip');
  await submitRating(riderApp, { driverStars: 5, appStars: 5 });
  await driverApp.press('Done');

  expect(await riderApp.screen.findByText('Where to?')).toBeOnTheScreen();
  expect(await driverApp.screen.findByLabelText('Today ₹120, Trips 1, Tipahiya tips ₹16')).toBeOnTheScreen();
  expect(riderApp.device.notifications.history.map(({ title }) => title)).toEqual([
    'Driver accepted',
    'Driver is nearby',
    'Driver has arrived',
    'Trip completed',
  ]);
});
