import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  createOnlineDriver,
  createRider,
  createSearchingTrip,
  launchOnlineDriver,
  setUpInMemoryServer,
} from '../support';

const server = setUpInMemoryServer();

async function launchHailedDriver() {
  const context = await launchOnlineDriver(server);
  const trip = await createSearchingTrip(context.rider);
  await context.app.screen.findByRole('button', { name: 'Accept', disabled: false });
  return { ...context, trip };
}

it('shows the route and both distances', async () => {
  const { app } = await launchHailedDriver();

  for (const text of ['Koramangala, Bengaluru', 'Indiranagar, Bengaluru', '1 km to pickup', '4 km trip']) {
    expect(app.screen.getByText(text)).toBeOnTheScreen();
  }
});

it('removes an ignored hail here and on the server', async () => {
  const { app, driver } = await launchHailedDriver();

  await app.press('Ignore');

  await app.screen.findByText('Waiting for hails');
  await waitFor(async () => expect(await driver.listHails()).toEqual([]));
});

it('says "Trip taken" when another driver accepts first', async () => {
  const otherDriver = await createOnlineDriver(server, { vehicleNo: 'KA02CD5678' });
  const { app } = await launchHailedDriver();

  await otherDriver.acceptHail((await otherDriver.listHails())[0].id);

  expect(await app.screen.findByText('Trip taken')).toBeOnTheScreen();
  expect(app.screen.queryByText('Accept')).not.toBeOnTheScreen();
});

it('ignores a tap on a card that another hail has just moved', async () => {
  const { app } = await launchHailedDriver();

  await createSearchingTrip(await createRider(server));
  // The taps share the tick in which the card is first seen, so that the guard cannot end before them.
  await waitFor(() => {
    app.screen.getByText('2 new hails');
    app.screen.getAllByRole('button', { name: 'Accept' }).forEach((button) => fireEvent.press(button));
  });

  expect(await app.screen.findAllByRole('button', { name: 'Accept', disabled: false })).toHaveLength(2);
  expect(app.proxy.requestLines).not.toContainEqual(expect.stringContaining('/accept'));
});

it('disables Accept while offline', async () => {
  const { app } = await launchHailedDriver();

  app.device.network.setConnected(false);
  await app.screen.findByText('No internet');
  await app.screen.findByRole('button', { name: 'Ignore', disabled: false });

  expect(app.screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('fetches a hail that was sent while the phone had no signal', async () => {
  const { app, rider } = await launchOnlineDriver(server);
  app.device.network.setConnected(false);
  await createSearchingTrip(rider);

  app.device.network.setConnected(true);

  expect(await app.screen.findByText('1 km to pickup')).toBeOnTheScreen();
});

it('opens the card from its notification', async () => {
  const { app } = await launchHailedDriver();
  await app.openDrawerItem('Help');
  await app.screen.findByText('The fare');

  app.device.notifications.tapNotification('driver-hails');

  expect(await app.screen.findByText('1 km to pickup')).toBeOnTheScreen();
});

it('speaks no hail after speech is turned off in Profile', async () => {
  const { app, rider } = await launchOnlineDriver(server);
  await app.openDrawerItem('Profile');
  await app.toggleSwitch('Speak aloud');

  await createSearchingTrip(rider);
  await app.screen.findByText('1 km to pickup');

  expect(app.device.speech.utterances).toEqual([]);
});
