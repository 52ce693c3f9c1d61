import { waitFor } from '@testing-library/react-native';
import {
  DROP,
  getPointNorthOf,
  launchRiderAtHome,
  launchRiderAtModePicker,
  PICKUP,
  pressAndroidBack,
  setUpInMemoryServer,
} from '../support';

const server = setUpInMemoryServer();
const SEARCH_REQUEST_PATTERN = /^GET \/geocode\/search/;

async function launchRiderAtAddressSearch() {
  const { app } = await launchRiderAtHome(server);
  await app.press('Where to?');
  return app;
}

async function launchWithPickupNote(note: string) {
  const { app, rider } = await launchRiderAtModePicker(server);
  await app.press('Adjust pickup pin and note');
  await app.press('Add door or landmark');
  await app.enterText('Door or landmark', note);
  await app.screen.findByDisplayValue(note);
  await app.press('Save');
  return { app, rider };
}

describe('address search', () => {
  it('shows the distance and the locality of a result', async () => {
    const app = await launchRiderAtAddressSearch();

    await app.enterText('Drop', '  indira ');

    expect(await app.screen.findByText('4 km · Bengaluru')).toBeOnTheScreen();
  });

  it('aborts a stalled request when the text changes', async () => {
    const app = await launchRiderAtAddressSearch();
    app.proxy.failNextRequest(SEARCH_REQUEST_PATTERN, 'stall');
    await app.enterText('Drop', 'Indira');
    await waitFor(() => expect(app.proxy.listRequestLines(SEARCH_REQUEST_PATTERN)).toHaveLength(1));

    await app.enterText('Drop', 'HSR');
    await app.screen.findByText('HSR Layout');

    expect(app.services.queryClient.isFetching({ queryKey: ['geocode'] })).toBe(0);
  });

  it('says when nothing matches', async () => {
    const app = await launchRiderAtAddressSearch();

    await app.enterText('Drop', 'Atlantis');

    expect(await app.screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('reports a failed search, and still offers the map', async () => {
    const app = await launchRiderAtAddressSearch();
    app.device.network.setConnected(false);

    await app.enterText('Drop', 'Indira');

    expect(await app.screen.findByText(/^Could not connect/)).toBeOnTheScreen();
    expect(app.screen.getByRole('button', { name: 'Choose on map' })).toBeEnabled();
  });

  it('refuses a query of over 200 characters', async () => {
    const app = await launchRiderAtAddressSearch();

    await app.enterText('Drop', 'a'.repeat(201));

    expect(await app.screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
  });

  it('swaps the pickup and the drop', async () => {
    const { app } = await launchRiderAtModePicker(server);
    await app.press(/^Drop, /);

    await app.press('Swap pickup and drop');
    await app.press('Done');

    await app.screen.findByText('AC cab');
    expect(app.getMapProps()).toMatchObject({ pickup: DROP, drop: { lat: PICKUP.lat, lng: PICKUP.lng } });
  });
});

describe('pin screen', () => {
  it.each([
    [0.04, 'Indiranagar, Bengaluru'],
    [0.6, 'Near Indiranagar, Bengaluru'],
  ])('labels a result whose pin moved by %d km as "%s"', async (distanceKm, text) => {
    const app = await launchRiderAtAddressSearch();
    const position = getPointNorthOf(DROP, distanceKm);
    await app.enterText('Drop', 'Indira');
    await app.press('Show Indiranagar on map');
    await app.screen.findByText('Confirm drop');

    app.getMapProps().centerPin?.onMoveStart?.();
    await app.screen.findByRole('button', { name: 'Confirm drop', disabled: true });
    app.getMapProps().centerPin?.onMoveEnd(position);
    await app.press('Confirm drop');

    await waitFor(() => expect(app.getMapProps().drop).toEqual({ ...position, text }));
  });

  it('adds a note, which the trip carries', async () => {
    const { app, rider } = await launchWithPickupNote('Gate 2');
    await app.screen.findByText('Gate 2');

    await app.press('Confirm pickup');
    await app.press('Search');

    await app.screen.findByText('Finding a driver');
    expect((await rider.getActiveTrip()).trip?.pickup.note).toBe('Gate 2');
  });

  it('refuses a note of over 100 characters', async () => {
    const { app } = await launchWithPickupNote('a'.repeat(101));

    expect(await app.screen.findByText('Use at most 100 characters.')).toBeOnTheScreen();
  });

  it('discards a typed note on going back only after a confirmation', async () => {
    const { app } = await launchWithPickupNote('Gate 2');
    await app.screen.findByText('Gate 2');

    pressAndroidBack();
    await app.press('Discard');

    await app.screen.findByText('AC cab');
    expect(app.screen.queryByText('Gate 2')).not.toBeOnTheScreen();
  });
});
