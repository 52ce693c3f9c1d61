import {
  createAccount,
  createDriver,
  launchApp,
  launchDriverAtAcceptedTrip,
  launchOnlineDriver,
  setUpInMemoryServer,
  type TestApp,
} from '../support';

const server = setUpInMemoryServer();

async function openEmptyForm() {
  const driver = await createAccount(server, 'driver', 'Ramesh Kumar');
  const app = await launchApp(server, driver);
  await app.press('Add details');
  return { app, driver };
}

async function enterDocuments(app: TestApp) {
  await app.enterText('Vehicle number', 'ka-01 ab 1234');
  await app.enterText('Licence number', 'ka01 2019 0012345');
  await app.enterText('Badge number', 'b 4521');
}

it('registers a driver from numbers as people type them', async () => {
  const { app, driver } = await openEmptyForm();

  await app.press('Take photo');
  await app.press('Taxi');
  await enterDocuments(app);
  await app.press('Submit for verification');

  expect(await app.screen.findByText('Awaiting verification')).toBeOnTheScreen();
  expect(await driver.getDriverProfile()).toMatchObject({
    mode: 'taxi',
    vehicleNo: 'KA01AB1234',
    licenceNo: 'KA0120190012345',
    badgeNo: 'B4521',
    photoUrl: expect.any(String),
  });
});

it('sends nothing without a photo', async () => {
  const { app } = await openEmptyForm();

  await enterDocuments(app);
  await app.press('Submit for verification');

  expect(await app.screen.findByText('Add a photo of your face.')).toBeOnTheScreen();
  expect(app.proxy.requestLines).not.toContain('PUT /drivers/me');
});

it('names each field that is wrong', async () => {
  const { app } = await openEmptyForm();

  await app.enterText('Vehicle number', '1234');
  await app.press('Submit for verification');

  expect(await app.screen.findByText(/as on the number plate/)).toBeOnTheScreen();
  expect(app.screen.getByText('Enter your licence number.')).toBeOnTheScreen();
});

it('keeps typed text when the app is killed', async () => {
  const { app } = await openEmptyForm();
  await app.enterText('Licence number', 'KA01 2019');

  await app.restart();
  await app.press('Add details');

  expect(await app.screen.findByLabelText('Licence number')).toHaveDisplayValue('KA01 2019');
});

it('keeps the photo for another try after its upload fails', async () => {
  const { app, driver } = await openEmptyForm();
  await app.press('Choose photo');
  await enterDocuments(app);
  app.proxy.failNextRequest(/photo$/, 'drop_request');
  await app.press('Submit for verification');
  await app.screen.findByText(/Could not connect/);

  await app.press('Submit for verification');

  await app.screen.findByText('Awaiting verification');
  expect((await driver.getDriverProfile()).photoUrl).not.toBeNull();
});

it('asks a verified driver to confirm a change, and then awaits verification', async () => {
  const { app, driver } = await launchOnlineDriver(server);
  await app.openDrawerItem('Driver profile');
  await app.enterText('Vehicle number', 'KA05MN9999');

  await app.press('Submit for verification');
  await app.screen.findByText('Change your details?');
  expect(await driver.getDriverProfile()).toMatchObject({ verification: 'verified' });

  await app.press('Yes, submit');
  await app.screen.findByText('Awaiting verification');
  expect(await driver.getDriverProfile()).toMatchObject({ verification: 'pending', online: false });
});

it('shows a rejected driver the reason, and lets them submit again', async () => {
  const app = await launchApp(server, await createDriver(server, { verification: 'rejected' }));
  expect(await app.screen.findByText('Licence expired')).toBeOnTheScreen();

  await app.press('Edit details');
  await app.press('Submit for verification');

  expect(await app.screen.findByText('Awaiting verification')).toBeOnTheScreen();
});

it('locks the form during a trip', async () => {
  const { app } = await launchDriverAtAcceptedTrip(server);

  await app.openDrawerItem('Driver profile');

  expect(await app.screen.findByLabelText('Vehicle number')).toHaveProp('readOnly', true);
});
