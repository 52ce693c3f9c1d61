import { waitFor } from '@testing-library/react-native';
import {
  createDriver,
  createOnlineDriver,
  launchApp,
  launchOnlineDriver,
  requestSignOut,
  setUpInMemoryServer,
  type TestApp,
} from '../support';

const server = setUpInMemoryServer();

async function goOnlineForFirstTime(app: TestApp) {
  await app.toggleSwitch('Go online');
  await app.press('Continue');
}

it('explains the use of location before the prompt and the service', async () => {
  const app = await launchApp(server, await createDriver(server));

  await app.toggleSwitch('Go online');
  await app.screen.findByText('Share your location?');
  expect(app.device.location.promptCount).toBe(0);

  await app.press('Continue');
  await waitFor(() =>
    expect(app.device.backgroundLocation.serviceNotification?.title).toBe('You are online'),
  );
});

it('is matchable as soon as the driver is online', async () => {
  const driver = await createDriver(server);
  const app = await launchApp(server, driver);

  await goOnlineForFirstTime(app);

  await waitFor(async () =>
    expect(await driver.getDriverProfile()).toMatchObject({ online: true, location: { lat: 12.9352 } }),
  );
});

it('enables the switch when the operator verifies the driver', async () => {
  const driver = await createDriver(server, { verification: 'pending' });
  const app = await launchApp(server, driver);
  expect(await app.screen.findByRole('switch')).toBeDisabled();

  await server.setVerification(driver.user.id, 'verified');
  await server.advanceTime(1000);

  await waitFor(() => expect(app.screen.getByRole('switch')).toBeEnabled());
});

it('sends a driver who denies location to the settings, and goes online on return', async () => {
  const app = await launchApp(server, await createDriver(server), (device) => {
    device.location.promptAnswer = 'blocked';
  });
  await goOnlineForFirstTime(app);
  await app.press('Open settings');
  expect(app.device.linking.openAppSettings).toHaveBeenCalled();
  expect(app.proxy.requestLines).not.toContain('PUT /drivers/me/online');

  app.device.location.permission = 'granted';
  await app.toggleSwitch('Go online');

  expect(await app.screen.findByText('Waiting for hails')).toBeOnTheScreen();
});

it('opens the location switch when location services are off', async () => {
  const app = await launchApp(server, await createDriver(server), (device) => {
    device.location.areServicesEnabled = false;
  });

  await goOnlineForFirstTime(app);
  await app.press('Open settings');

  expect(app.device.linking.openLocationSettings).toHaveBeenCalled();
});

it('warns an online driver who has lost the permission, until it is granted again', async () => {
  const app = await launchApp(server, await createOnlineDriver(server));
  await app.screen.findByText('Not receiving hails');

  await app.press('Allow');

  await app.waitUntilTextIsAbsent('Not receiving hails');
});

it('links to the settings when the service cannot start', async () => {
  const app = await launchApp(server, await createDriver(server), (device) => {
    device.backgroundLocation.start = () => Promise.reject(new Error('start is not allowed'));
  });

  await goOnlineForFirstTime(app);
  await app.screen.findByText('Not receiving hails');
  await app.press('Open settings');

  expect(app.device.linking.openAppSettings).toHaveBeenCalled();
});

it('says in Expo Go that the app must stay open', async () => {
  const app = await launchApp(server, await createDriver(server), (device) => {
    device.backgroundLocation.isExpoGo = true;
  });

  await goOnlineForFirstTime(app);

  expect(await app.screen.findByText(/In Expo Go, keep the app open/)).toBeOnTheScreen();
});

it('shows the true state when the reply to going offline is lost', async () => {
  const { app } = await launchOnlineDriver(server);
  app.proxy.failNextRequest(/online$/, 'drop_reply');

  await app.toggleSwitch('Online');

  expect(await app.screen.findByRole('switch', { name: 'Go online' })).not.toBeChecked();
  expect(app.screen.queryByText(/Could not connect/)).not.toBeOnTheScreen();
});

it('leaves no service and no scheduled alert after signing out', async () => {
  const { app } = await launchOnlineDriver(server);
  expect(app.device.notifications.scheduled.size).toBe(1);

  await requestSignOut(app);

  await waitFor(() => expect(app.device.backgroundLocation.serviceNotification).toBeNull());
  expect(app.device.notifications.scheduled.size).toBe(0);
});
