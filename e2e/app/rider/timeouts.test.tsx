import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tipahiya/shared';
import { DROP, getPointNorthOf, launchAtAcceptedTrip, PICKUP, setUpRealServer } from '../support';

const server = setUpRealServer();

async function countSmsMessages(pattern: RegExp) {
  return (await server.listSmsMessages()).filter(({ text }) => pattern.test(text)).length;
}

it.each([
  { permission: 'granted', isForeground: false, expectedSmsCount: 0 },
  { permission: 'blocked', isForeground: true, expectedSmsCount: 0 },
  { permission: 'blocked', isForeground: false, expectedSmsCount: 1 },
] as const)(
  'gets $expectedSmsCount SMS for an arrival with notifications $permission and isForeground $isForeground',
  async ({ permission, isForeground, expectedSmsCount }) => {
    const { app, driver, trip } = await launchAtAcceptedTrip(server);
    const eventKinds: string[] = [];
    app.services.dependencies.realtimeClient.on('notification', ({ kind }) => eventKinds.push(kind));
    app.device.notifications.permission = permission;
    app.device.appState.setForeground(isForeground);

    await driver.markArrived(trip.id);
    await waitFor(() => expect(eventKinds).toContain('arrived'));

    // The SMS for a later, unacknowledged event shows that the timeout for the arrival has passed.
    app.device.notifications.permission = 'blocked';
    app.device.appState.setForeground(false);
    await driver.cancelTrip(trip.id);
    await waitFor(async () => expect(await countSmsMessages(/cancelled/)).toBe(1));
    expect(await countSmsMessages(/arrived/)).toBe(expectedSmsCount);
  },
);

it('offers the same search after the system cancels for a driver who stopped pinging', async () => {
  const { app } = await launchAtAcceptedTrip(server);

  await server.advanceTime(16 * MINUTE_MS);

  expect(await app.screen.findByText('We lost contact with your driver.')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Search again' })).toBeEnabled();
});

it("books again from the phone's position after the system cancels a trip in progress", async () => {
  const { app, driver, trip } = await launchAtAcceptedTrip(server);
  const position = getPointNorthOf(PICKUP, 2);
  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);
  app.device.location.moveTo(position);
  await server.advanceTime(61 * MINUTE_MS);

  await app.press('Book again');

  await waitFor(() => expect(app.getMapProps()).toMatchObject({ pickup: position, drop: DROP }));
});
