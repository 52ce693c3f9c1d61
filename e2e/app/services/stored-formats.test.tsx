// The records in this file are what installed apps have written. Never edit one: add a migration to the app.
import type { Role } from '@tipahiya/shared';
import {
  completeTrip,
  createAcceptedTrip,
  createCompletedTrip,
  createOnlineDriver,
  createRider,
  launchApp,
  setUpInMemoryServer,
  waitForTripStatus,
  type TestAccount,
} from '../support';

const CREATED_AT = '2026-01-05T04:30:00.000Z';
const STORED_AT_MS = 1767587400000;
const PICKUP = { lat: 12.9352, lng: 77.6245, text: 'Koramangala, Bengaluru' };
const DROP = { lat: 12.9688, lng: 77.6377, text: 'Indiranagar, Bengaluru', note: 'Gate 2' };

const server = setUpInMemoryServer();

function createQueryCache(...entries: [queryKey: string[], data: unknown][]) {
  const queries = entries.map(([queryKey, data]) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    meta: { persist: true },
    state: {
      data,
      dataUpdatedAt: STORED_AT_MS,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      isInvalidated: true,
    },
  }));
  return { buster: '1', timestamp: STORED_AT_MS, clientState: { queries, mutations: [] } };
}

/** Opens the app with no network, on a phone that holds `account`'s session and `recordsByKey`. */
function launchWithRecords({ token, user }: TestAccount, role: Role, recordsByKey: Record<string, unknown>) {
  const storedUser = {
    id: user.id,
    role,
    phone: '+919845012345',
    name: 'Stored Name',
    createdAt: CREATED_AT,
  };
  return launchApp(server, undefined, ({ network, secureStorage, storage }) => {
    network.setConnected(false);
    secureStorage.items.set(
      'session',
      JSON.stringify({ formatVersion: 1, session: { token, user: storedUser } }),
    );
    for (const [key, record] of Object.entries(recordsByKey)) {
      storage.items.set(`user.${user.id}.${key}`, JSON.stringify(record));
    }
  });
}

it('reads the language', async () => {
  const app = await launchApp(server, undefined, ({ storage }) =>
    storage.items.set('language', '{"state":{"language":"kn"},"version":1}'),
  );

  expect(app.screen.getByRole('radio', { name: 'ಕನ್ನಡ' })).toBeChecked();
});

it('reads the session', async () => {
  const app = await launchWithRecords(await createRider(server), 'rider', {});

  await app.openDrawerItem('Profile');

  expect(await app.screen.findByText('Stored Name')).toBeOnTheScreen();
});

it("reads a rider's recent destinations, mode, favourites and rates", async () => {
  const route = { id: 'route-1', riderId: 'rider-1', label: 'Office', pickup: PICKUP, drop: DROP };
  const app = await launchWithRecords(await createRider(server), 'rider', {
    'booking-preferences': { version: 1, state: { mode: 'taxi', recentDestinations: [DROP] } },
    queries: createQueryCache(
      [['favourites'], { routes: [route], addresses: [] }],
      [['tip-rates'], [{ mode: 'taxi', ratePerKm: '4.50', updatedAt: CREATED_AT }]],
    ),
  });
  expect(app.screen.getByText('Office')).toBeOnTheScreen();

  await app.press(/^Indiranagar/);

  expect(app.screen.getByRole('radio', { name: /^Taxi.*₹4\.50\/km/ })).toBeChecked();
  expect(app.getMapProps().drop).toEqual(DROP);
});

it('reads the last trip and its notification', async () => {
  const rider = await createRider(server);
  const { id: tripId } = await createCompletedTrip(rider, await createOnlineDriver(server));
  const lastNotification = { tripId, kind: 'completed' };
  const app = await launchWithRecords(rider, 'rider', {
    'last-trip': { version: 1, state: { lastTripId: tripId } },
    'trip-notifications': { version: 1, state: { hasRequestedPermission: true, lastNotification } },
  });
  app.device.notifications.permission = 'granted';

  app.device.network.setConnected(true);

  expect(await app.screen.findByText('Trip completed')).toBeOnTheScreen();
  expect(app.device.notifications.history).toEqual([]);
});

it("reads a driver's preferences", async () => {
  const state = { isSpeechEnabled: false, hasAcceptedLocationUse: true, profileDraft: { badgeNo: 'B45' } };
  const app = await launchWithRecords(await createOnlineDriver(server), 'driver', {
    'driver-preferences': { version: 1, state },
  });

  expect(
    app.services.sessionManager.getRoleSession()?.roleServices.preferencesStore.getState(),
  ).toMatchObject(state);
});

describe("a driver's trip", () => {
  const fixes = [
    { timestampMs: 1767587400000, lat: 12.9352, lng: 77.6245, accuracyM: 5 },
    { timestampMs: 1767587500000, lat: 12.94869, lng: 77.6245, accuracyM: 5 },
    { timestampMs: 1767587600000, lat: 12.96218, lng: 77.6245 },
  ];

  async function launchWithUnsentSteps(progress: object, lastCommands: object[]) {
    const [rider, driver] = [await createRider(server), await createOnlineDriver(server)];
    const { id: tripId } = await createAcceptedTrip(rider, driver);
    const commands = [{ action: 'arrive' }, { action: 'start' }, ...lastCommands].map((command) => ({
      tripId,
      ...command,
    }));
    const app = await launchWithRecords(driver, 'driver', {
      'trip-progress': { version: 1, state: { progress: { tripId, ...progress }, commands, refusal: null } },
      'track.0': { formatVersion: 1, tripId, clockOffsetMs: 0, fixes: fixes.slice(0, 2) },
      'track.1': { formatVersion: 1, tripId, clockOffsetMs: 0, fixes: fixes.slice(2) },
    });
    app.device.network.setConnected(true);
    return { app, waitForCompletion: () => waitForTripStatus(rider, tripId, 'completed') };
  }

  it('continues with the stored track', async () => {
    const progress = { status: 'in_progress', startedAtMs: STORED_AT_MS };
    const { app, waitForCompletion } = await launchWithUnsentSteps(progress, []);

    await completeTrip(app, '60');

    expect(await waitForCompletion()).toMatchObject({ actualDistanceKm: 3, distanceSource: 'track' });
  });

  it('sends the queued commands', async () => {
    const payment = { fare: '60.00', tip: '9', actualDistanceKm: 3, distanceSource: 'track' };

    const { waitForCompletion } = await launchWithUnsentSteps({ status: 'completed', payment }, [
      { action: 'complete', body: { fare: '60.00', track: fixes, durationMs: 200000 } },
    ]);

    expect(await waitForCompletion()).toMatchObject(payment);
  });
});
