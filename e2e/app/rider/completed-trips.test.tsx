import { waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import {
  createCompletedTrip,
  createOnlineDriver,
  createRider,
  DROP,
  launchApp,
  launchRiderAtHome,
  launchRiderAtPaymentSummary,
  PICKUP,
  setUpInMemoryServer,
  shiftWallClock,
  submitRating,
} from '../support';

const server = setUpInMemoryServer();
const TRIP_CARD_PATTERN = /Fare ₹120 \+ tip ₹16/;

async function launchWithHistory() {
  const rider = await createRider(server);
  const driver = await createOnlineDriver(server);
  await createCompletedTrip(rider, driver);
  return { app: await launchApp(server, rider), driver };
}

async function launchRiderAtTripDetail() {
  const { app, driver } = await launchWithHistory();
  await app.openDrawerItem('History');
  await app.press(TRIP_CARD_PATTERN);
  return { app, driver };
}

describe('payment summary', () => {
  it('shows the distance, the fare, the tip and the total', async () => {
    const { app } = await launchRiderAtPaymentSummary(server);

    const amounts = app.screen.getAllByText(/^(₹\d+|[\d.]+ km)$/).map((element) => element.props.children);
    expect(amounts).toEqual(['₹136', '5.4 km', '₹120', '₹16', '₹136']);
  });

  it('loses its call button an hour after the trip', async () => {
    const { app } = await launchRiderAtPaymentSummary(server);
    expect(app.screen.getByText('Call driver')).toBeOnTheScreen();

    app.device.appState.setForeground(false);
    await server.advanceTime(HOUR_MS);
    app.device.appState.setForeground(true);

    await app.waitUntilTextIsAbsent('Call driver');
  });

  it.each([
    { elapsedMinutes: 50, expectedButtonCount: 1 },
    { elapsedMinutes: 60, expectedButtonCount: 0 },
  ])('has $expectedButtonCount call buttons after $elapsedMinutes minutes offline', async (testCase) => {
    const { app } = await launchRiderAtPaymentSummary(server);
    app.device.network.setConnected(false);

    app.device.appState.setForeground(false);
    shiftWallClock(testCase.elapsedMinutes * MINUTE_MS);
    app.device.appState.setForeground(true);

    await waitFor(() => {
      expect(app.services.queryClient.isFetching()).toBe(0);
      expect(app.screen.queryAllByText('Call driver').length).toBe(testCase.expectedButtonCount);
    });
  });
});

describe('rating', () => {
  it('sends the stars and the comment, and returns home', async () => {
    const { app, rider, trip } = await launchRiderAtPaymentSummary(server);
    await app.press('Rate trip');

    await app.enterText('Comment (optional)', 'Careful driver');
    await submitRating(app, { driverStars: 4, appStars: 5 });

    await app.screen.findByText('Thank you for rating');
    expect((await rider.getTrip(trip.id)).rating).toMatchObject({
      driverStars: 4,
      appStars: 5,
      comment: 'Careful driver',
    });
  });

  it('refuses a comment of 301 code points', async () => {
    const { app } = await launchRiderAtPaymentSummary(server);
    await app.press('Rate trip');

    await app.enterText('Comment (optional)', '🛺'.repeat(301));
    await submitRating(app, { driverStars: 1, appStars: 1 });

    expect(await app.screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
    expect(app.screen.getByText('301/300')).toBeOnTheScreen();
  });

  it('can be skipped, and then given once from History', async () => {
    const { app } = await launchRiderAtPaymentSummary(server);
    await app.press('Rate trip');
    await app.press('Skip');
    await app.openDrawerItem('History');
    await app.press(TRIP_CARD_PATTERN);

    await app.press('Rate trip');
    await app.enterText('Comment (optional)', 'Smooth ride');
    await submitRating(app, { driverStars: 3, appStars: 4 });

    expect(await app.screen.findByLabelText('Rated 3 out of 5')).toBeOnTheScreen();
    expect(app.screen.queryByText('Rate trip')).not.toBeOnTheScreen();
  });
});

describe('history', () => {
  it('has an empty state', async () => {
    const { app } = await launchRiderAtHome(server);

    await app.openDrawerItem('History');

    expect(await app.screen.findByText('Your completed trips appear here')).toBeOnTheScreen();
  });

  it('is read from disk on a cold start with no network, even if it was never opened', async () => {
    const { app } = await launchWithHistory();
    await app.screen.findByText('Indiranagar');
    app.device.network.setConnected(false);
    await app.restart();

    await app.openDrawerItem('History');

    expect(await app.screen.findByText(TRIP_CARD_PATTERN)).toBeOnTheScreen();
  });

  it("dials the driver from a trip's detail within the hour", async () => {
    const { app, driver } = await launchRiderAtTripDetail();

    await app.press('Call driver');

    expect(app.device.linking.openDialer).toHaveBeenCalledWith(driver.user.phone);
  });

  it.each([
    ['Book again', { pickup: PICKUP, drop: DROP }],
    ['Book the return', { pickup: DROP, drop: PICKUP }],
  ])('opens the mode picker with "%s"', async (buttonName, expectedRoute) => {
    const { app } = await launchRiderAtTripDetail();

    await app.press(buttonName);

    await app.screen.findByText('AC cab');
    expect(app.getMapProps()).toMatchObject(expectedRoute);
  });
});
