import { MAX_FAVOURITE_COUNT } from '@tipahiya/shared';
import {
  createRider,
  DROP,
  launchApp,
  launchRiderAtHome,
  launchRiderAtModePicker,
  OWN_PICKUP_TEXT,
  PICKUP,
  setUpInMemoryServer,
  type TestApp,
} from '../support';

const server = setUpInMemoryServer();

async function launchWithFavourites() {
  const rider = await createRider(server);
  await rider.createFavouriteRoute({ label: 'Office', pickup: DROP, drop: PICKUP });
  await rider.createFavouriteAddress({ label: 'Gym', ...DROP });
  const app = await launchApp(server, rider);
  await app.screen.findByText('Office');
  return { app, rider };
}

async function saveLabel(app: TestApp, label: string) {
  await app.enterText('Name', label);
  await app.press('Save');
}

it('books a saved route in two taps from launch', async () => {
  const { app, rider } = await launchWithFavourites();

  await app.press('Office');
  await app.press('Search');

  await app.screen.findByText('Finding a driver');
  expect((await rider.getActiveTrip()).trip).toMatchObject({ pickup: DROP, drop: PICKUP });
});

it('uses a saved address as the drop', async () => {
  const { app } = await launchWithFavourites();
  await app.openDrawerItem('Favourites');

  await app.press('Book Gym');

  await app.screen.findByText('AC cab');
  expect(app.getMapProps()).toMatchObject({ pickup: { lat: PICKUP.lat }, drop: DROP });
});

it('saves the drop alone', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);

  await app.press('Save as favourite');
  await app.press('Drop');
  await saveLabel(app, 'Gym');

  await app.screen.findByText('Saved to Favourites');
  expect(await rider.listFavouriteAddresses()).toMatchObject([{ label: 'Gym', ...DROP }]);
});

it("adds the map's pickup from the empty Favourites screen", async () => {
  const { app } = await launchRiderAtHome(server);
  await app.openDrawerItem('Favourites');
  await app.screen.findByText('Save a place from the map');

  await app.press('Add from map');
  await saveLabel(app, 'Home');

  expect(await app.screen.findByRole('button', { name: 'Book Home' })).toHaveTextContent(OWN_PICKUP_TEXT, {
    exact: false,
  });
});

it('renames a favourite', async () => {
  const { app } = await launchWithFavourites();
  await app.openDrawerItem('Favourites');

  await app.press('Rename Office');
  await saveLabel(app, 'Work');

  expect(await app.screen.findByRole('button', { name: 'Book Work' })).toBeOnTheScreen();
});

it('deletes a favourite after a confirmation', async () => {
  const { app, rider } = await launchWithFavourites();
  await app.openDrawerItem('Favourites');

  await app.press('Delete Gym');
  await app.press('Delete');

  await app.waitUntilTextIsAbsent('Gym');
  expect(await rider.listFavouriteAddresses()).toEqual([]);
});

it.each([
  ['a duplicate label in another case', 'GYM', 'You already have a favourite with this name.'],
  ['an empty label', '  ', 'Enter a name, like Home or Office.'],
  ['a label of 41 characters', 'a'.repeat(41), 'Use at most 40 characters.'],
])('refuses %s', async (_description, label, message) => {
  const { app } = await launchWithFavourites();

  await app.press('Save as favourite');
  await saveLabel(app, label);

  expect(await app.screen.findByText(message)).toBeOnTheScreen();
});

it('refuses an address beyond the limit', async () => {
  const { app, rider } = await launchRiderAtHome(server);
  for (let index = 0; index < MAX_FAVOURITE_COUNT; index++) {
    await rider.createFavouriteAddress({ label: `Address ${index}`, ...DROP });
  }

  await app.press('Save as favourite');
  await saveLabel(app, 'Home');

  expect(await app.screen.findByText('You can save up to 20. Delete one to add another.')).toBeOnTheScreen();
});

it('opens a saved route with its rates on a cold start with no network, with Search disabled', async () => {
  const { app } = await launchWithFavourites();
  app.device.network.setConnected(false);
  await app.restart();

  await app.press('Office');

  expect(await app.screen.findByText('₹3/km')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});
