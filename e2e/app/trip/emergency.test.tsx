import { ROLES, type Role } from '@tipahiya/shared';
import type { PermissionStatus } from '@/device/permission';
import {
  createOnlineDriver,
  createRider,
  createTripInProgress,
  DROP,
  getPointNorthOf,
  launchApp,
  setUpInMemoryServer,
} from '../support';

const server = setUpInMemoryServer();

async function launchNearDrop(role: Role, permission: PermissionStatus = 'granted') {
  const accounts = { rider: await createRider(server), driver: await createOnlineDriver(server) };
  await createTripInProgress(accounts.rider, accounts.driver);
  return launchApp(server, accounts[role], ({ location }) => {
    location.permission = permission;
    location.position = getPointNorthOf(DROP, 0.6);
  });
}

it.each(ROLES)('lets a %s dial 112 in two taps with no network', async (role) => {
  const app = await launchNearDrop(role);
  app.device.network.setConnected(false);

  await app.press('Emergency');
  await app.press('Call 112');

  expect(app.device.linking.openDialer).toHaveBeenCalledWith('112');
});

it('shows the vehicle number and the landmark nearest to the phone', async () => {
  const app = await launchNearDrop('driver');

  await app.press('Emergency');

  expect(await app.screen.findByText('Near Indiranagar, Bengaluru')).toBeOnTheScreen();
  expect(app.screen.getByLabelText('Vehicle number KA01AB1234')).toBeOnTheScreen();
});

it('describes the position by the nearer end of the route while offline', async () => {
  const app = await launchNearDrop('rider');
  app.device.network.setConnected(false);

  await app.press('Emergency');

  expect(await app.screen.findByText('About 600 m from Indiranagar, Bengaluru')).toBeOnTheScreen();
});

it("uses the vehicle's position for a rider who has denied location access", async () => {
  const app = await launchNearDrop('rider', 'blocked');

  await app.press('Emergency');

  expect(await app.screen.findByText('GPS: 12.9442, 77.6245')).toBeOnTheScreen();
});
