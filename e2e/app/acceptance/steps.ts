import { getDefaultNormalizer, within } from '@testing-library/react-native';
import {
  completeTrip,
  createOnlineDriver,
  createTrack,
  launchDriverApp,
  launchRiderAtModePicker,
  startTrip,
  type TestApp,
  type TestServer,
} from '../support';

/** The rider has set both pins of a 4 km route. A verified auto driver is online 1 km from the pickup. */
export async function launchBothApps(server: TestServer) {
  const driver = await createOnlineDriver(server);
  const driverApp = await launchDriverApp(server, driver);
  const { app: riderApp, rider } = await launchRiderAtModePicker(server);
  return { riderApp, driverApp, rider, driver };
}

export async function searchAndAccept(riderApp: TestApp, driverApp: TestApp) {
  await riderApp.press('Search');
  await driverApp.press('Accept');
  await riderApp.screen.findByText('Driver is on the way');
}

/** Takes an accepted trip to the rider's payment summary. */
export async function driveTrip(
  riderApp: TestApp,
  driverApp: TestApp,
  { distanceKm, fare }: { distanceKm: number; fare: string },
) {
  await startTrip(driverApp);
  await driverApp.device.backgroundLocation.deliverFixes(createTrack(distanceKm));
  await completeTrip(driverApp, fare);
  await riderApp.screen.findByText('Trip completed');
}

export function listTexts(element: Parameters<typeof within>[0]) {
  const normaliseText = getDefaultNormalizer();
  return within(element)
    .getAllByText(/./)
    .map((text) => normaliseText(String(text.props.children)));
}

/** Returns the label, the value and the detail of a row of the payment summary. */
export function getPaymentRow(app: TestApp, label: string) {
  let row = app.screen.getByText(label).parent;
  while (row && !(String(row.type) === 'View' && row.props.accessible)) row = row.parent;
  return row && listTexts(row);
}
