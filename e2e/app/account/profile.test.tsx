import {
  createAcceptedTrip,
  createCompletedTrip,
  createDriver,
  createOnlineDriver,
  createRider,
  launchApp,
  setUpInMemoryServer,
  type TestAccount,
} from '../support';

const server = setUpInMemoryServer();

async function openProfile(account: TestAccount) {
  const app = await launchApp(server, account);
  await app.openDrawerItem('Profile');
  return app;
}

it('says that the app only introduces riders to drivers', async () => {
  const app = await openProfile(await createRider(server));

  expect(app.screen.getByText(/only introduces riders to independent drivers/)).toBeOnTheScreen();
});

it("changes a rider's name, and still has it on a cold start with no network", async () => {
  const app = await openProfile(await createRider(server));

  await app.press('Asha Rao, Name');
  await app.enterText('Your name', 'Asha Kulkarni');
  await app.press('Save');
  await app.screen.findByText('Asha Kulkarni');
  app.device.network.setConnected(false);
  await app.restart();
  await app.openDrawerItem('Profile');

  expect(app.screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  const app = await openProfile(await createRider(server));
  app.proxy.failNextRequest(/^PATCH/, 'drop_request');

  await app.press('Asha Rao, Name');
  await app.enterText('Your name', 'Asha Kulkarni');
  await app.press('Save');

  expect(await app.screen.findByText(/Could not connect/)).toBeOnTheScreen();
  expect(app.screen.getByLabelText('Your name')).toHaveDisplayValue('Asha Kulkarni');
});

it("shows a driver's name read-only", async () => {
  const app = await openProfile(await createDriver(server));

  expect(app.screen.getByText('Ramesh Kumar')).toBeOnTheScreen();
  expect(app.screen.queryByRole('button', { name: /Ramesh Kumar/ })).not.toBeOnTheScreen();
});

it('changes the language', async () => {
  const app = await openProfile(await createRider(server));

  await app.press('English, Language');
  await app.press('मराठी');

  expect(app.services.i18n.language).toBe('mr');
});

describe('account deletion', () => {
  async function requestDeletion(account: TestAccount) {
    const app = await openProfile(account);
    await app.press('Delete account');
    await app.press('Delete for good');
    return app;
  }

  it('deletes the account and returns to the welcome screen', async () => {
    const rider = await createRider(server);

    const app = await requestDeletion(rider);

    expect(await app.screen.findByText('Choose your language')).toBeOnTheScreen();
    await expect(rider.getUser()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  it('is refused during a trip', async () => {
    const rider = await createRider(server);
    await createAcceptedTrip(rider, await createOnlineDriver(server));

    const app = await requestDeletion(rider);

    expect(await app.screen.findByText('You are on a trip. Finish it first.')).toBeOnTheScreen();
  });

  it('is refused for a driver who owes tips', async () => {
    const driver = await createOnlineDriver(server);
    await createCompletedTrip(await createRider(server), driver);

    const app = await requestDeletion(driver);

    expect(await app.screen.findByText(/Pay the tips that you owe/)).toBeOnTheScreen();
  });
});
