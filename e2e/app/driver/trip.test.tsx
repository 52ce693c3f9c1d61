import { fireEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  completeTrip,
  createSearchingTrip,
  createTrack,
  DROP,
  launchDriverAtAcceptedTrip,
  launchDriverAtTripInProgress,
  PICKUP,
  pressAndroidBack,
  setUpInMemoryServer,
  startTrip,
  waitForTripStatus,
} from '../support';

const server = setUpInMemoryServer();

it("shows the rider's first name, the door note and the line to the pickup", async () => {
  const { app } = await launchDriverAtAcceptedTrip(server);

  expect(app.screen.getByText('Asha')).toBeOnTheScreen();
  expect(app.screen.getByText('Blue gate')).toBeOnTheScreen();
  expect(app.getMapProps().driver?.destination).toMatchObject({ lat: PICKUP.lat, lng: PICKUP.lng });
});

it('navigates to the pickup, and to the drop after the start', async () => {
  const { app } = await launchDriverAtAcceptedTrip(server);

  await app.press('Navigate');
  await startTrip(app);
  await app.press('Navigate');

  expect(app.device.linking.openNavigation.mock.calls).toMatchObject([[PICKUP], [DROP]]);
});

it('does not start the trip on a double tap of Arrived', async () => {
  const { app } = await launchDriverAtAcceptedTrip(server);

  await app.press('Arrived');
  fireEvent.press(app.screen.getByRole('button', { name: 'Start trip' }));

  expect(app.screen.getByText('Wait for the rider')).toBeOnTheScreen();
});

it('shows the running distance and tip', async () => {
  const { app } = await launchDriverAtTripInProgress(server);

  await app.device.backgroundLocation.deliverFixes(createTrack(2));

  expect(await app.screen.findByLabelText('Distance 2 km')).toBeOnTheScreen();
  expect(app.screen.getByLabelText('Tip so far ₹6')).toBeOnTheScreen();
});

it('refuses a fare under the minimum', async () => {
  const { app } = await launchDriverAtTripInProgress(server);

  await app.press('Complete');
  await app.enterText('Fare in rupees', '9');
  await app.press('Continue');

  expect(await app.screen.findByText('The fare must be at least ₹10.')).toBeOnTheScreen();
});

it("adds a completed trip to today's totals", async () => {
  const { app } = await launchDriverAtTripInProgress(server);
  await app.device.backgroundLocation.deliverFixes(createTrack(5.4));

  await completeTrip(app, '₹ 120/-');
  await app.screen.findByText('Collect fare ₹120 + tip ₹16');
  await app.press('Done');

  expect(await app.screen.findByLabelText('Today ₹120, Trips 1, Tipahiya tips ₹16')).toBeOnTheScreen();
});

it('leads from the amount to collect to a new hail', async () => {
  const { app, rider, trip } = await launchDriverAtTripInProgress(server);
  await completeTrip(app, '120');
  await waitForTripStatus(rider, trip.id, 'completed');

  await createSearchingTrip(rider);
  await app.press('View');

  expect(await app.screen.findByText('4 km trip')).toBeOnTheScreen();
});

it('returns home after the driver confirms a cancellation', async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);

  await app.press('Cancel trip');
  await app.press('Yes, cancel');

  await app.screen.findByText('Waiting for hails');
  expect(await rider.getTrip(trip.id)).toMatchObject({ cancelledBy: 'driver' });
});

it("shows the rider's cancellation over any other screen", async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);
  await app.openDrawerItem('Help');

  await rider.cancelTrip(trip.id);

  expect(await app.screen.findByText('The rider cancelled the trip')).toBeOnTheScreen();
});

it("shows and speaks the rider's message", async () => {
  const { app, rider, trip } = await launchDriverAtAcceptedTrip(server);

  await rider.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'at_gate' });

  await app.screen.findByText("Rider: I'm at the gate");
  await waitFor(() =>
    expect(app.device.speech.utterances).toContainEqual({
      text: "Rider: I'm at the gate",
      languageTag: 'en-IN',
    }),
  );
});

it("returns to the trip with Android's back button, which never leaves it", async () => {
  const { app } = await launchDriverAtAcceptedTrip(server);
  await app.openDrawerItem('Help');
  await app.screen.findByText('The fare');

  pressAndroidBack();
  await app.screen.findByText('Go to the pickup');

  expect(pressAndroidBack()).toEqual({ wasHandled: false });
  expect(app.screen.getByText('Go to the pickup')).toBeOnTheScreen();
});
