import {
  createAcceptedTrip,
  createOnlineDriver,
  createRider,
  createSearchingTrip,
  createTrack,
  launchApp,
  requestSignOut,
  setUpRealServer,
  signIn,
  type TestApp,
} from '../support';

const REVOCATION_NOTICE = 'You were signed out. Please sign in again.';

const server = setUpRealServer();

async function revokeSessions(app: TestApp) {
  app.device.appState.setForeground(false);
  await server.runSql('DELETE FROM sessions');
  app.device.appState.setForeground(true);
}

function getSessionServices(app: TestApp) {
  return app.services.sessionManager.getRoleSession()?.services;
}

it('opens signed in on a cold start with no network', async () => {
  const app = await launchApp(server, await createRider(server), (device) =>
    device.network.setConnected(false),
  );

  expect(await app.screen.findByText('No internet')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('tags crash reports with the id and the role of the user', async () => {
  const rider = await createRider(server);

  const app = await launchApp(server, rider);

  expect(app.device.crashReporter.setUser).toHaveBeenLastCalledWith({ id: rider.user.id, role: 'rider' });
});

it('stops a location service that outlives its session', async () => {
  const { device } = await launchApp(server);
  await device.backgroundLocation.start({ title: 'Online', body: '' });

  await device.backgroundLocation.deliverFixes(createTrack(0.05));

  expect(device.backgroundLocation.serviceNotification).toBeNull();
});

describe('sign-out', () => {
  it("revokes the token and leaves none of the user's data on the phone", async () => {
    const rider = await createRider(server);
    await createAcceptedTrip(rider, await createOnlineDriver(server));
    const app = await launchApp(server, rider);

    await requestSignOut(app);
    await app.screen.findByText('Choose your language');
    await app.kill();

    await expect(rider.getUser()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(app.device.secureStorage.readContents()).toBe('');
    expect(app.device.storage.readContents()).toBe('');
  });

  it("shows the next user nothing of the previous user's trip", async () => {
    const [firstRider, secondRider] = [await createRider(server), await createRider(server)];
    await createSearchingTrip(firstRider);
    const app = await launchApp(server, firstRider);
    await requestSignOut(app);
    await app.press('Continue');
    app.proxy.failNextRequest(/trips\/active/, 'stall');

    await signIn(server, app, secondRider.user.phone);

    expect(getSessionServices(app)?.currentTrip.getTrip()).toBeNull();
  });

  it('keeps the session when the request gets no answer', async () => {
    const app = await launchApp(server, await createRider(server));
    app.proxy.failNextRequest(/sign-out/, 'drop_request');

    await requestSignOut(app);

    expect(await app.screen.findByText(/Could not connect/)).toBeOnTheScreen();
    expect(app.services.sessionManager.store.getState().status).toBe('signed_in');
  });

  it('is refused for a driver on a trip', async () => {
    const driver = await createOnlineDriver(server);
    await createAcceptedTrip(await createRider(server), driver);
    const app = await launchApp(server, driver);

    await requestSignOut(app);

    expect(await app.screen.findByText('You are on a trip. Finish it first.')).toBeOnTheScreen();
  });
});

describe('revocation', () => {
  it('returns to sign-in when a request is refused', async () => {
    const app = await launchApp(server, await createRider(server));

    await revokeSessions(app);

    expect(await app.screen.findByText(REVOCATION_NOTICE)).toBeOnTheScreen();
  });

  it('returns to sign-in when the server closes the socket and refuses the next handshake', async () => {
    const rider = await createRider(server);
    const app = await launchApp(server, rider);

    await rider.signOut();

    expect(await app.screen.findByText(REVOCATION_NOTICE)).toBeOnTheScreen();
  });

  describe('of a driver on a trip', () => {
    async function revokeDuringTrip() {
      const [rider, driver] = [await createRider(server), await createOnlineDriver(server)];
      await createAcceptedTrip(rider, driver);
      const app = await launchApp(server, driver);
      await getSessionServices(app)?.userStorage.setItem('example', 'unsent data');
      await revokeSessions(app);
      return { app, rider, driver };
    }

    it("keeps the stored data for that driver's next sign-in", async () => {
      const { app, driver } = await revokeDuringTrip();

      await signIn(server, app, driver.user.phone);

      expect(await getSessionServices(app)?.userStorage.getItem('example')).toBe('unsent data');
    });

    it('deletes the stored data when another user signs in', async () => {
      const { app, rider } = await revokeDuringTrip();

      await signIn(server, app, rider.user.phone);

      expect(app.device.storage.readContents()).not.toContain('unsent data');
    });
  });
});
