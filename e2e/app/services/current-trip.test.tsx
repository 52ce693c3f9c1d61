import { waitFor } from '@testing-library/react-native';
import type { TripStatus } from '@tipahiya/shared';
import {
  createAcceptedTrip,
  createCompletedTrip,
  createOnlineDriver,
  createRider,
  createSearchingTrip,
  createTrack,
  createTripInProgress,
  launchApp,
  setUpInMemoryServer,
  waitUntilSynchronised,
  type TestAccount,
  type TestApp,
} from '../support';

const server = setUpInMemoryServer();

let rider: TestAccount;
let driver: TestAccount;
let app: TestApp;
let setIntervalSpy: jest.SpyInstance;

beforeEach(async () => {
  setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  rider = await createRider(server);
  driver = await createOnlineDriver(server);
  app = await launchApp(server, rider);
});

afterEach(() => setIntervalSpy.mockRestore());

function getService() {
  const session = app.services.sessionManager.getRoleSession();
  if (!session) throw new Error('the app has no session');
  return session.services.currentTrip;
}

function waitForStatus(status: TripStatus) {
  return waitFor(() => expect(getService().getTrip()?.status).toBe(status));
}

function findPollCallback() {
  return setIntervalSpy.mock.calls.findLast(([, intervalMs]) => intervalMs === 15_000)?.[0];
}

it('drops an update that is older than the one it holds', async () => {
  const trip = await createAcceptedTrip(rider, driver);
  await driver.markArrived(trip.id);
  await waitForStatus('arrived');

  getService().applyUpdate(trip);

  expect(getService().getTrip()?.status).toBe('arrived');
});

it('drops a late update of an earlier trip', async () => {
  const firstTrip = await createSearchingTrip(rider);
  await rider.cancelTrip(firstTrip.id);
  await server.advanceTime(1000);
  const secondTrip = await createAcceptedTrip(rider, driver);
  await waitForStatus('accepted');

  getService().applyUpdate(firstTrip);

  expect(getService().getTrip()?.id).toBe(secondTrip.id);
});

it('fetches a change that it missed while offline', async () => {
  app.device.network.setConnected(false);
  const trip = await createTripInProgress(rider, driver);

  app.device.network.setConnected(true);

  await waitFor(() => expect(getService().getTrip()).toMatchObject({ id: trip.id, status: 'in_progress' }));
});

it("holds the driver's phone number in memory only", async () => {
  await createAcceptedTrip(rider, driver);
  await waitFor(() => expect(app.device.storage.readContents()).toContain('KA01AB1234'));

  expect(getService().getTrip()?.driver?.phone).toBe(driver.user.phone);
  expect(app.device.storage.readContents()).not.toContain(driver.user.phone);
});

it('shows a trip that ended while the app was closed', async () => {
  const trip = await createTripInProgress(rider, driver);
  await waitForStatus('in_progress');
  await app.kill();
  await driver.completeTrip(trip.id, { fare: '120', track: createTrack(5.4) });

  await app.launch();

  await waitFor(() => expect(getService().getTrip()).toMatchObject({ id: trip.id, status: 'completed' }));
});

describe('a dismissed trip', () => {
  async function createDismissedTrip() {
    const trip = await createCompletedTrip(rider, driver);
    await waitForStatus('completed');
    getService().dismissTrip(trip.id);
    return trip;
  }

  it('stays dismissed after a restart', async () => {
    await createDismissedTrip();

    await app.restart();
    await waitUntilSynchronised(app);

    expect(getService().getTrip()).toBeNull();
  });

  it('stays dismissed after a later update', async () => {
    const trip = await createDismissedTrip();

    getService().applyUpdate({ ...trip, version: trip.version + 1 });

    expect(getService().getTrip()).toBeNull();
  });
});

describe('polling', () => {
  it('does not run without an active trip', () => {
    expect(findPollCallback()).toBeUndefined();
  });

  it('finds a change of the active trip whose event was lost', async () => {
    const trip = await createAcceptedTrip(rider, driver);
    await waitForStatus('accepted');
    app.services.dependencies.realtimeClient.disconnect();
    await driver.markArrived(trip.id);

    findPollCallback()();

    await waitFor(() => expect(getService().getTrip()).toMatchObject({ id: trip.id, status: 'arrived' }));
  });
});
