import { randomUUID } from 'node:crypto';
import { createIsolatedPoint, createTrack, moveNorth } from './geography.ts';
import { server } from './test-server.ts';
import { createOnlineDriver, createRider } from './users.ts';

/** Returns the request for a 4 km auto trip from `pickup`, at the initial tip rate. */
export function buildTripRequest(pickup = createIsolatedPoint(), fields = {}) {
  return {
    id: randomUUID(),
    mode: 'auto',
    pickup: { text: 'Market Road', ...pickup },
    drop: { text: 'Railway Station', ...moveNorth(pickup, 4) },
    tipRate: '3.00',
    ...fields,
  };
}

/**
 * Returns a search that has hailed one driver, 1 km from the pickup. `options` may hold an existing `rider`, an
 * existing online `driver`, a `pickup`, and `request` fields.
 */
export async function createSearchingTrip(options = {}) {
  const pickup = options.pickup ?? createIsolatedPoint();
  const rider = options.rider ?? (await createRider());
  await options.driver?.sendPing(moveNorth(pickup, 1));
  const driver = options.driver ?? (await createOnlineDriver(moveNorth(pickup, 1)));

  const trip = await rider.createTrip(buildTripRequest(pickup, options.request));
  const [hail] = await driver.listHails();
  return { rider, driver, trip, hail };
}

export async function createAcceptedTrip(options = {}) {
  const { rider, driver, hail } = await createSearchingTrip(options);
  return { rider, driver, hail, trip: await driver.acceptHail(hail.id) };
}

export async function createArrivedTrip(options = {}) {
  const { rider, driver, trip } = await createAcceptedTrip(options);
  return { rider, driver, trip: await driver.markArrived(trip.id) };
}

export async function createTripInProgress(options = {}) {
  const { rider, driver, trip } = await createArrivedTrip(options);
  return { rider, driver, trip: await driver.startTrip(trip.id) };
}

export async function createCompletedTrip({ fare = '120', distanceKm = 5.4, ...options } = {}) {
  const { rider, driver, trip } = await createTripInProgress(options);
  const track = createTrack({ start: trip.pickup, distanceKm });
  return { rider, driver, trip: await driver.completeTrip(trip.id, { fare, track }) };
}

export function settleTip(trip) {
  const statement = 'INSERT INTO settlements (driver_id, amount, reference) VALUES ($1, $2, upper($3))';
  return server.runSql(statement, [trip.driverId, trip.tip, trip.id]);
}
