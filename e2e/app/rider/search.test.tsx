import { fireEvent } from '@testing-library/react-native';
import { SEARCH_TIMEOUT_MS } from '@tipahiya/shared';
import { randomUUID } from 'node:crypto';
import {
  createOnlineDriver,
  createSearchingTrip,
  DROP,
  launchRiderAtAcceptedTrip,
  launchRiderAtModePicker,
  PICKUP,
  pressAndroidBack,
  setUpInMemoryServer,
  waitUntilSynchronised,
} from '../support';

const server = setUpInMemoryServer();
const CREATE_TRIP_PATTERN = /^POST \/trips$/;

async function launchRiderAtSearching() {
  const { app, rider } = await launchRiderAtModePicker(server);
  await app.press('Search');
  await app.screen.findByText('Finding a driver');
  return { app, rider };
}

async function launchRiderAtNoDriverFound() {
  const { app, rider } = await launchRiderAtSearching();
  await server.advanceTime(SEARCH_TIMEOUT_MS);
  await app.screen.findByText('No driver found');
  return { app, rider };
}

it('searches with the selected mode and its rate', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);

  await app.press(/^AC cab/);
  await app.press('Search');

  await app.screen.findByText('Finding a driver');
  expect((await rider.getActiveTrip()).trip).toMatchObject({ mode: 'ac_cab', tipRate: '5.00', drop: DROP });
});

it('shows the number of drivers hailed', async () => {
  await createOnlineDriver(server);
  await createOnlineDriver(server, { vehicleNo: 'KA02CD5678' });

  const { app } = await launchRiderAtSearching();

  expect(await app.screen.findByText('2 drivers hailed')).toBeOnTheScreen();
});

it('returns to the same route after the rider cancels the search', async () => {
  const { app, rider } = await launchRiderAtSearching();

  await app.press('Cancel search');
  await app.press('Yes, cancel');

  await app.screen.findByText('AC cab');
  expect(app.getMapProps().drop).toEqual(DROP);
  expect((await rider.getActiveTrip()).trip).toBeNull();
});

it("keeps searching after Android's back button", async () => {
  const { app } = await launchRiderAtSearching();
  await waitUntilSynchronised(app);

  expect(pressAndroidBack().wasHandled).toBe(false);
  expect(app.screen.getByText('Finding a driver')).toBeOnTheScreen();
});

it('does not repeat a failed search when the network returns', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);
  app.proxy.failNextRequest(CREATE_TRIP_PATTERN, 'drop_request');

  await app.press('Search');
  await app.screen.findByText(/^Could not connect/);
  await waitUntilSynchronised(app);

  expect(app.proxy.listRequestLines(CREATE_TRIP_PATTERN)).toHaveLength(1);
  expect((await rider.getActiveTrip()).trip).toBeNull();
});

it('reuses the trip id when the rider retries a search that got no reply', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);
  const createUuid = jest.spyOn(app.services.dependencies, 'createUuid');
  app.proxy.failNextRequest(CREATE_TRIP_PATTERN, 'drop_request');
  await app.press('Search');
  await app.screen.findByText(/^Could not connect/);

  await app.press('Search');

  await app.screen.findByText('Finding a driver');
  expect((await rider.getActiveTrip()).trip?.id).toBe(createUuid.mock.results[0].value);
});

it('starts a new search when the one whose reply was lost has ended meanwhile', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);
  const tripId = randomUUID();
  jest.spyOn(app.services.dependencies, 'createUuid').mockReturnValueOnce(tripId);
  app.proxy.failNextRequest(CREATE_TRIP_PATTERN, 'drop_request');
  await app.press('Search');
  await app.screen.findByText(/^Could not connect/);
  app.device.network.setConnected(false);
  await createSearchingTrip(rider, { id: tripId });
  await server.advanceTime(SEARCH_TIMEOUT_MS);
  app.device.network.setConnected(true);

  await app.press('Search');

  expect(await app.screen.findByText('Finding a driver')).toBeOnTheScreen();
});

it('shows the search whose reply and event were both lost', async () => {
  const { app } = await launchRiderAtModePicker(server);
  app.services.dependencies.realtimeClient.disconnect();
  app.proxy.failNextRequest(CREATE_TRIP_PATTERN, 'drop_reply');

  await app.press('Search');

  expect(await app.screen.findByText('Finding a driver')).toBeOnTheScreen();
});

it('shows a rate that has just changed instead of searching', async () => {
  const { app, rider } = await launchRiderAtModePicker(server);
  const searchButton = await app.screen.findByRole('button', { name: 'Search' });

  // The request is still on its way, so that no poll can report the new rate first.
  fireEvent.press(searchButton);
  await server.setTipRate('auto', '3.50');

  await app.screen.findByText(/^The tip rate has changed/);
  expect(app.screen.getByText('₹3.50/km')).toBeOnTheScreen();
  expect((await rider.getActiveTrip()).trip).toBeNull();
});

it('starts a new search with Retry after no driver was found', async () => {
  const { app, rider } = await launchRiderAtNoDriverFound();

  await app.press('Retry');

  await app.screen.findByText('Finding a driver');
  expect((await rider.getActiveTrip()).trip).toMatchObject({ status: 'searching', drop: DROP });
});

it('reopens the route with Change mode, also after a restart', async () => {
  const { app } = await launchRiderAtNoDriverFound();
  await app.restart();

  await app.press('Change mode');

  await app.screen.findByText('AC cab');
  expect(app.getMapProps().drop).toEqual(DROP);
});

it('searches again with one tap after the driver cancels', async () => {
  const { app, rider, driver, trip } = await launchRiderAtAcceptedTrip(server);
  await driver.cancelTrip(trip.id);
  await app.screen.findByText('Your driver cancelled');

  await app.press('Search again');

  await app.screen.findByText('Finding a driver');
  expect((await rider.getActiveTrip()).trip).toMatchObject({ pickup: PICKUP, drop: DROP });
});
