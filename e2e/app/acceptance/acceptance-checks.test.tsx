import { fireEvent, waitFor } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@tipahiya/shared';
import {
  createCompletedTrip,
  createDriver,
  createOnlineDriver,
  DROP,
  getPointNorthOf,
  launchApp,
  launchDriverApp,
  launchRiderAtModePicker,
  PICKUP,
  setUpRealServer,
  startTrip,
  stopMonotonicClock,
  submitRating,
  waitUntilSynchronised,
} from '../support';
import { driveTrip, getPaymentRow, launchBothApps, listTexts, searchAndAccept } from './steps';

const server = setUpRealServer();

test('Mode change updates the tip estimate', async () => {
  const { app } = await launchRiderAtModePicker(server);
  const getSelectedMode = () => app.screen.getByRole('radio', { checked: true });
  expect(listTexts(getSelectedMode())).toEqual(expect.arrayContaining(['Auto', '₹3/km', 'Tip ≈ ₹12']));

  await app.press(/^AC cab/);

  expect(listTexts(getSelectedMode())).toEqual(expect.arrayContaining(['AC cab', '₹5/km', 'Tip ≈ ₹20']));
});

test('Search reaches a nearby driver', async () => {
  const { riderApp, driverApp } = await launchBothApps(server);
  // No time passes on the server or for the countdown, so the hail is that of the first search round.
  stopMonotonicClock();

  await riderApp.press('Search');

  expect(await driverApp.screen.findByRole('timer')).toHaveAccessibleName('30 seconds left');
  expect(driverApp.screen.getByText('1 km to pickup')).toBeOnTheScreen();
});

test('Accepted driver details appear', async () => {
  const { riderApp, driverApp, driver } = await launchBothApps(server);
  const photoUri = `${riderApp.device.apiUrl}${(await driver.getDriverProfile()).photoUrl}`;

  await searchAndAccept(riderApp, driverApp);

  const photo = riderApp.screen.getByRole('img', { name: 'Photo of your driver' });
  expect(photo.find((element) => element.props.source).props.source).toEqual({ uri: photoUri });
  expect(riderApp.screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
  await riderApp.press('Call driver');
  expect(riderApp.device.linking.openDialer).toHaveBeenCalledWith(driver.user.phone);
  await waitFor(() =>
    expect(riderApp.device.notifications.history).toMatchObject([{ title: 'Driver accepted' }]),
  );
});

test('Only the first acceptance counts', async () => {
  const { riderApp, driverApp, rider, driver } = await launchBothApps(server);
  const otherDriver = await createOnlineDriver(server, { vehicleNo: 'KA02CD5678' });
  const apps = [driverApp, await launchDriverApp(server, otherDriver)];
  await riderApp.press('Search');
  const acceptButtons = await waitFor(() =>
    apps.map((app) => app.screen.getByRole('button', { name: 'Accept', disabled: false })),
  );

  acceptButtons.forEach((button) => fireEvent.press(button));

  const refusedApp = await waitFor(() => {
    const refusedApps = apps.filter((app) => app.screen.queryByText('Trip taken'));
    expect(refusedApps.length).toBe(1);
    return refusedApps[0];
  });
  const { trip } = await rider.getActiveTrip();
  const assignedApp = apps[trip?.driverId === driver.user.id ? 0 : 1];
  expect(await assignedApp.screen.findByText('Go to the pickup')).toBeOnTheScreen();
  expect(refusedApp.screen.queryByText('Go to the pickup')).not.toBeOnTheScreen();
});

test('No driver found', async () => {
  const { app } = await launchRiderAtModePicker(server);
  await app.press('Search');
  await app.screen.findByText('Finding a driver');

  await server.advanceTime(89 * SECOND_MS);
  expect(await server.runSql('SELECT status FROM trips')).toEqual([{ status: 'searching' }]);
  await server.advanceTime(SECOND_MS);

  expect(await server.runSql('SELECT status FROM trips')).toEqual([{ status: 'no_driver' }]);
  expect(await app.screen.findByText('No driver found')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('Tip calculation', async () => {
  const { riderApp, driverApp } = await launchBothApps(server);
  await searchAndAccept(riderApp, driverApp);

  await driveTrip(riderApp, driverApp, { distanceKm: 5.4, fare: '120' });

  expect(getPaymentRow(riderApp, 'Fare')).toEqual(['Fare', '₹120']);
  expect(getPaymentRow(riderApp, 'Tip')).toEqual(['Tip', '₹16', '5.4 km × ₹3/km']);
});

test('Locked rate on active trips', async () => {
  const { riderApp, driverApp } = await launchBothApps(server);
  await searchAndAccept(riderApp, driverApp);

  await server.runSql("UPDATE tip_rates SET rate_per_km = 4 WHERE mode = 'auto'");
  await driveTrip(riderApp, driverApp, { distanceKm: 5, fare: '120' });

  expect(getPaymentRow(riderApp, 'Tip')).toEqual(['Tip', '₹15', '5 km × ₹3/km']);
  expect(getPaymentRow(driverApp, 'Tip')).toEqual(['Tip', '₹15', '5 km × ₹3/km']);
});

test('Favourite route reuse', async () => {
  const { app } = await launchRiderAtModePicker(server);
  await app.press('Save as favourite');
  await app.enterText('Name', 'Office');
  await app.press('Save');
  await app.waitUntilTextIsAbsent('Save as favourite');
  // The pickup would otherwise be right by default.
  app.device.location.moveTo(getPointNorthOf(PICKUP, 10));

  await app.restart();
  await app.press('Office');

  expect(app.getMapProps()).toMatchObject({ pickup: { lat: PICKUP.lat, lng: PICKUP.lng }, drop: DROP });
});

test('Rating and history', async () => {
  const { riderApp, driverApp, rider, driver } = await launchBothApps(server);
  const earlierTrip = await createCompletedTrip(rider, driver);
  await rider.rateTrip({ tripId: earlierTrip.id, driverStars: 5, appStars: 5, comment: '' });
  await server.advanceTime(MINUTE_MS);
  await driverApp.press('Done');
  await riderApp.press('Done');
  await riderApp.press(/^Indiranagar/);
  await searchAndAccept(riderApp, driverApp);
  await driveTrip(riderApp, driverApp, { distanceKm: 4, fare: '90' });

  await riderApp.press('Rate trip');
  await submitRating(riderApp, { driverStars: 4, appStars: 5 });
  await riderApp.screen.findByText('Where to?');
  await waitUntilSynchronised(riderApp);
  await riderApp.openDrawerItem('History');

  expect(await driver.getDriverProfile()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  const [firstCard] = await riderApp.screen.findAllByRole('button', { name: /Fare ₹/ });
  expect(firstCard).toHaveAccessibleName(/Fare ₹90 \+ tip ₹12, Rated 4 out of 5$/);
  fireEvent.press(firstCard);
  expect(await riderApp.screen.findByText('App rating')).toBeOnTheScreen();
  expect(riderApp.screen.queryByText('Rate trip')).not.toBeOnTheScreen();
});

test('Cancellation cut-off', async () => {
  const { riderApp, driverApp } = await launchBothApps(server);
  await searchAndAccept(riderApp, driverApp);
  expect(riderApp.screen.getByText(/Cancel/)).toBeOnTheScreen();

  await startTrip(driverApp);

  await riderApp.screen.findByText('On the way to your drop');
  expect(riderApp.screen.queryByText(/Cancel/)).not.toBeOnTheScreen();
});

test('Offline search', async () => {
  const { app } = await launchRiderAtModePicker(server);
  app.device.network.setConnected(false);
  expect(await app.screen.findByText('No internet')).toBeOnTheScreen();

  fireEvent.press(app.screen.getByRole('button', { name: 'Search' }));

  expect(app.screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  app.device.network.setConnected(true);
  await waitUntilSynchronised(app);
  expect(await server.runSql('SELECT id FROM trips')).toEqual([]);
});

test('Unverified driver', async () => {
  const driver = await createDriver(server, { verification: 'pending' });
  const app = await launchApp(server, driver);

  await app.toggleSwitch('Go online');

  expect(app.screen.getByRole('switch', { checked: false })).toBeDisabled();
  expect(app.screen.getByText('Awaiting verification')).toBeOnTheScreen();
  expect(await driver.getDriverProfile()).toMatchObject({ online: false });
});
