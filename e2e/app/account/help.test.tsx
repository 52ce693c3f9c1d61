import { createRider, launchApp, setUpInMemoryServer } from '../support';

const server = setUpInMemoryServer();

async function openHelp() {
  const app = await launchApp(server, await createRider(server));
  await app.openDrawerItem('Help');
  return app;
}

it("dials the operator's support number", async () => {
  const app = await openHelp();

  await app.press(/Call support/);

  expect(app.device.linking.openDialer).toHaveBeenCalledWith('+919000000000');
});

it('shows the number to dial when the device has no phone app', async () => {
  const app = await openHelp();
  app.device.linking.openDialer.mockRejectedValue(new Error('no activity handles tel:'));

  await app.press(/Call support/);

  expect(await app.screen.findByText(/Please dial \+91 90000 00000 yourself/)).toBeOnTheScreen();
});

it('keeps the support number for a cold start with no network', async () => {
  const app = await openHelp();
  await app.screen.findByText('Call support');

  app.device.network.setConnected(false);
  await app.restart();
  await app.openDrawerItem('Help');

  expect(await app.screen.findByText('+91 90000 00000')).toBeOnTheScreen();
});

it('says where the tip goes', async () => {
  const app = await openHelp();

  expect(
    await app.screen.findByText(/The tip goes to Tipahiya and is collected by the driver/),
  ).toBeOnTheScreen();
});

it('credits the sources whose licences require it', async () => {
  const app = await openHelp();

  expect(await app.screen.findByText('© OpenStreetMap contributors (ODbL)')).toBeOnTheScreen();
  expect(app.screen.getByText('GeoNames (CC BY 4.0)')).toBeOnTheScreen();
});
