import { createRider, launchApp, setUpInMemoryServer } from '../support';
import { FakeMapView } from '../support/fakes/fake-map-view';

const server = setUpInMemoryServer();
const renderError = new Error('the map failed to render');

let isMapFailing: boolean;

beforeEach(() => {
  isMapFailing = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

async function launchWithFailingMap() {
  return launchApp(server, await createRider(server), (device) => {
    device.MapView = (props) => {
      if (isMapFailing) throw renderError;
      return <FakeMapView {...props} />;
    };
  });
}

it('reports a render error', async () => {
  const app = await launchWithFailingMap();

  expect(app.device.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('offers a way back into the app', async () => {
  const app = await launchWithFailingMap();
  isMapFailing = false;

  await app.press('Back to the app');

  expect(await app.screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
