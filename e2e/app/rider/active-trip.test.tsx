import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@tipahiya/shared';
import {
  getPointNorthOf,
  launchRiderAtAcceptedTrip,
  PICKUP,
  setUpInMemoryServer,
  waitUntilSynchronised,
} from '../support';

const server = setUpInMemoryServer();

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

it("shows the driver's photo, initial, number plate and badge, and not the full name", async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);

  expect(app.screen.getByLabelText('Photo of your driver')).toBeOnTheScreen();
  expect(app.screen.getByText('Driver R')).toBeOnTheScreen();
  expect(app.screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
  expect(app.screen.getByText('Badge B4521')).toBeOnTheScreen();
  expect(app.screen.queryByText(/Ramesh/)).not.toBeOnTheScreen();
});

it('moves the marker, the distance and the arrival time with a ping', async () => {
  const { app, driver } = await launchRiderAtAcceptedTrip(server);
  const position = getPointNorthOf(PICKUP, 0.7);
  expect(app.screen.getByText('1 km away · about 4 min')).toBeOnTheScreen();

  await driver.sendPing(position);

  expect(await app.screen.findByText('700 m away · about 3 min')).toBeOnTheScreen();
  expect(app.getMapProps().driver?.positionSource.getSnapshot()).toMatchObject(position);
});

it('re-renders nothing outside the marker but the distance line for a ping', async () => {
  const { app, driver } = await launchRiderAtAcceptedTrip(server);
  await driver.sendPing(getPointNorthOf(PICKUP, 0.9));
  await app.screen.findByText(/^900 m away/);
  // An element gets a new props object whenever its parent renders.
  const previousProps = new Set(listHostElements().map((element) => element.props));

  await driver.sendPing(getPointNorthOf(PICKUP, 0.7));
  await app.screen.findByText(/^700 m away/);

  const renderedElements = listHostElements().filter((element) => !previousProps.has(element.props));
  expect(renderedElements.map((element) => String(element.props.children))).toEqual([
    '700 m away · about 3 min',
  ]);
});

it('shows the age of an old position until the next ping', async () => {
  const { app, driver } = await launchRiderAtAcceptedTrip(server);
  await server.advanceTime(2 * MINUTE_MS);

  await app.restart();
  expect(await app.screen.findByText('Location from 2 min ago')).toBeOnTheScreen();

  await waitUntilSynchronised(app);
  await driver.sendPing(PICKUP);
  await app.waitUntilTextIsAbsent(/^Location from/);
});

it('shows the last known trip as reconnecting on a cold start with no network', async () => {
  const { app } = await launchRiderAtAcceptedTrip(server);

  app.device.network.setConnected(false);
  await app.restart();

  expect(await app.screen.findByText('Reconnecting…')).toBeOnTheScreen();
  expect(app.screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
});

it('shares the vehicle, the route and the latest position, with no phone number', async () => {
  const { app, driver } = await launchRiderAtAcceptedTrip(server);
  await driver.sendPing({ lat: 12.9415, lng: 77.6245 });
  await app.screen.findByText(/^700 m away/);

  await app.press('Share my trip');

  expect(app.device.shareSheet.shareText.mock.calls[0][0].split('\n')).toEqual([
    'My Tipahiya trip',
    'Auto: KA 01 AB 1234',
    'Driver R, Badge B4521',
    'Pickup: Koramangala, Bengaluru',
    'Drop: Indiranagar, Bengaluru',
    'Vehicle location: https://www.google.com/maps/search/?api=1&query=12.94150%2C77.62450',
  ]);
});

it('returns from another screen to the trip when the driver arrives', async () => {
  const { app, driver, trip } = await launchRiderAtAcceptedTrip(server);
  await app.openDrawerItem('Help');
  await app.screen.findByText('The fare');

  await driver.markArrived(trip.id);

  expect(await app.screen.findByText('Driver has arrived')).toBeOnTheScreen();
});
