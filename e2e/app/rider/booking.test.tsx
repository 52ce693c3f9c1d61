import { waitFor } from '@testing-library/react-native';
import {
  chooseDrop,
  createRider,
  DROP,
  getPointNorthOf,
  launchApp,
  launchRiderAtHome,
  launchRiderAtModePicker,
  OWN_PICKUP_TEXT,
  PICKUP,
  pressAndroidBack,
  setUpInMemoryServer,
} from '../support';

const server = setUpInMemoryServer();

async function launchWithLocationBlocked() {
  return launchApp(server, await createRider(server), (device) => {
    device.location.promptAnswer = 'blocked';
  });
}

describe('pickup', () => {
  it('starts at the position of the phone, where the map is centred', async () => {
    const { app } = await launchRiderAtHome(server);

    const position = { lat: PICKUP.lat, lng: PICKUP.lng };
    expect(app.getMapProps()).toMatchObject({ pickup: position, focusPoints: [position] });
  });

  it('is labelled with its coordinates when reverse geocoding fails', async () => {
    const { app } = await launchRiderAtHome(server);
    app.device.network.setConnected(false);

    app.getMapProps().onMarkerDragEnd?.('pickup', { lat: 12.95, lng: 77.6 });

    expect(await app.screen.findByText('Pin at 12.9500, 77.6000')).toBeOnTheScreen();
  });

  it('follows the phone when the rider returns to the app elsewhere', async () => {
    const { app } = await launchRiderAtHome(server);

    app.device.appState.setForeground(false);
    app.device.location.moveTo(DROP);
    app.device.appState.setForeground(true);

    expect(await app.screen.findByText('Near Indiranagar, Bengaluru')).toBeOnTheScreen();
  });

  it('returns from a dragged position to the phone with the locate button', async () => {
    const { app } = await launchRiderAtHome(server);
    app.getMapProps().onMarkerDragEnd?.('pickup', DROP);
    await app.screen.findByText('Near Indiranagar, Bengaluru');

    await app.press('My location');

    expect(await app.screen.findByText(OWN_PICKUP_TEXT)).toBeOnTheScreen();
  });

  it('is set on the map by a rider who denies location, which enables Search', async () => {
    const app = await launchWithLocationBlocked();
    await chooseDrop(app);
    await app.press('Back');
    expect(await app.screen.findByRole('button', { name: 'Search' })).toBeDisabled();

    await app.press('Set pickup on map');
    await app.screen.findByText('Confirm pickup');
    app.getMapProps().centerPin?.onMoveEnd(PICKUP);
    await app.screen.findByText(OWN_PICKUP_TEXT);
    await app.press('Confirm pickup');

    expect(await app.screen.findByRole('button', { name: 'Search' })).toBeEnabled();
  });

  it('appears after the rider grants a blocked permission in the settings', async () => {
    const app = await launchWithLocationBlocked();
    app.device.linking.openAppSettings.mockImplementation(async () => {
      app.device.appState.setForeground(false);
      app.device.location.permission = 'granted';
      app.device.appState.setForeground(true);
    });

    await app.press('Turn on');

    expect(await app.screen.findByText(OWN_PICKUP_TEXT)).toBeOnTheScreen();
  });
});

describe('mode picker', () => {
  it('shows the tip and the rate of each mode, and a meter range only where a tariff is set', async () => {
    await server.setMeterTariff({
      mode: 'auto',
      minimumFare: '36',
      minimumFareDistanceKm: 2,
      ratePerKm: '18',
    });

    const { app } = await launchRiderAtModePicker(server);

    expect(app.screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel)).toEqual([
      'Auto, Meter ₹83–₹104, Tip ≈ ₹12, ₹3/km',
      'Taxi, Fare is extra, Tip ≈ ₹16, ₹4/km',
      'AC cab, Fare is extra, Tip ≈ ₹20, ₹5/km',
    ]);
  });

  it('shows a changed tip rate while it is open', async () => {
    const { app } = await launchRiderAtModePicker(server);

    await server.setTipRate('auto', '3.50');

    expect(await app.screen.findByText('₹3.50/km')).toBeOnTheScreen();
  });

  it.each([
    [0.03, 'Pickup and drop are too close. Move one of them.'],
    [201, 'Pickup and drop must be within 200 km of each other.'],
  ])('disables Search for a route of %d km and names the cause', async (distanceKm, message) => {
    const { app } = await launchRiderAtModePicker(server);

    app.getMapProps().onMarkerDragEnd?.('drop', getPointNorthOf(PICKUP, distanceKm));

    expect(await app.screen.findByText(message)).toBeOnTheScreen();
    expect(app.screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  });

  it('remembers the mode across a restart', async () => {
    const { app } = await launchRiderAtModePicker(server);
    await app.press(/^Taxi/);

    await app.restart();
    await app.press('Indiranagar, Bengaluru');

    expect(await app.screen.findByRole('radio', { name: /^Taxi/ })).toBeChecked();
  });

  it("closes with Android's back button", async () => {
    const { app } = await launchRiderAtModePicker(server);

    await waitFor(() => expect(pressAndroidBack().wasHandled).toBe(true));

    expect(await app.screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
