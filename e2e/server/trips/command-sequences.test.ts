import { calculateTip, canTransition, isActiveStatus, TRIP_ACTORS } from '@tipahiya/shared';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { createIsolatedPoint, createTrack } from '../support/geography.ts';
import { getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest } from '../support/trips.ts';
import { createOnlineDriver, createRider } from '../support/users.ts';

const SEED = 20_270_108;
const USER_COUNT_PER_ROLE = 3;
const BATCH_COUNT = 500;

useSharedServer();

const pickup = createIsolatedPoint();

async function withActiveTrip(user, sendCommand) {
  const { trip } = await user.getActiveTrip();
  if (trip) await sendCommand(trip.id);
}

async function withFirstHail(driver, sendCommand) {
  const [hail] = await driver.listHails();
  if (hail) await sendCommand(hail.id);
}

const COMMANDS = {
  search: async ({ rider }) => {
    const [{ ratePerKm }] = await rider.listTipRates();
    await rider.createTrip(buildTripRequest(pickup, { tipRate: ratePerKm }));
  },
  cancelAsRider: ({ rider }) => withActiveTrip(rider, (tripId) => rider.cancelTrip(tripId)),
  cancelAsDriver: ({ driver }) => withActiveTrip(driver, (tripId) => driver.cancelTrip(tripId)),
  ping: ({ driver }) => driver.sendPing(pickup),
  accept: ({ driver }) => withFirstHail(driver, (hailId) => driver.acceptHail(hailId)),
  ignore: ({ driver }) => withFirstHail(driver, (hailId) => driver.ignoreHail(hailId)),
  arrive: ({ driver }) => withActiveTrip(driver, (tripId) => driver.markArrived(tripId)),
  start: ({ driver }) => withActiveTrip(driver, (tripId) => driver.startTrip(tripId)),
  complete: ({ driver, quantity }) => {
    const track = createTrack({ start: pickup, distanceKm: quantity / 7 });
    return withActiveTrip(driver, (tripId) => driver.completeTrip(tripId, { fare: '120', track }));
  },
  changeTipRate: ({ quantity }) => server.setTipRate('auto', String(quantity / 4)),
  advanceClock: ({ quantity }) => server.clock.advanceTime(quantity * 1000),
};

// Commands that advance a trip are more frequent, so that the sequences reach every status.
const FREQUENT_COMMANDS = ['search', 'accept', 'arrive', 'start', 'complete'];

const commandArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(COMMANDS)), fc.constantFrom(...FREQUENT_COMMANDS)),
  userIndex: fc.nat(USER_COUNT_PER_ROLE - 1),
  quantity: fc.integer({ min: 1, max: 60 }),
});

/** Copies every committed version of every trip to `trip_versions`. */
const AUDIT_TRIGGER_SQL = `
  CREATE TABLE trip_versions (LIKE trips, sequence_no serial);
  CREATE FUNCTION copy_trip_version() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN INSERT INTO trip_versions SELECT (NEW).*; RETURN NULL; END';
  CREATE TRIGGER copy_trip_version AFTER INSERT OR UPDATE ON trips FOR EACH ROW EXECUTE FUNCTION copy_trip_version()`;

const outcomes = new Set();
let tripVersions;

beforeAll(async () => {
  await server.runSql(AUDIT_TRIGGER_SQL);
  const riders = await Promise.all(Array.from({ length: USER_COUNT_PER_ROLE }, () => createRider()));
  const drivers = await Promise.all(
    Array.from({ length: USER_COUNT_PER_ROLE }, () => createOnlineDriver(pickup)),
  );

  // The commands of one batch run concurrently.
  const batches = fc.sample(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
    seed: SEED,
    numRuns: BATCH_COUNT,
  });
  for (const batch of batches) {
    const requests = batch.map(({ name, userIndex, quantity }) =>
      COMMANDS[name]({ rider: riders[userIndex], driver: drivers[userIndex], quantity }),
    );
    for (const outcome of await Promise.all(requests.map(getOutcome))) outcomes.add(outcome);
  }

  tripVersions = await server.runSql(`
    SELECT *, lag(status) OVER versions AS previous_status, first_value(tip_rate) OVER versions AS first_tip_rate
    FROM trip_versions WINDOW versions AS (PARTITION BY id ORDER BY sequence_no) ORDER BY sequence_no`);
}, 180_000);

it('reaches every status', () => {
  expect(new Set(tripVersions.map(({ status }) => status)).size).toBe(7);
});

it('never answers with an internal error', () => {
  expect(outcomes).not.toContain('INTERNAL_ERROR');
});

it('makes only legal transitions', () => {
  const illegalTransitions = tripVersions.filter(
    ({ previous_status: from, status: to }) =>
      from !== null && from !== to && !TRIP_ACTORS.some((actor) => canTransition(from, to, actor)),
  );

  expect(illegalTransitions).toEqual([]);
});

it('never gives a rider or a driver two active trips', () => {
  const latestVersionsById = new Map();
  for (const version of tripVersions) {
    latestVersionsById.set(version.id, version);
    const activeTrips = [...latestVersionsById.values()].filter((trip) => isActiveStatus(trip.status));
    const userIds = activeTrips.flatMap((trip) => [trip.rider_id, trip.driver_id]).filter(Boolean);

    expect(userIds).toEqual([...new Set(userIds)]);
  }
});

it('bills every completed trip at the rate of its search', () => {
  const completedTrips = tripVersions.filter(({ status }) => status === 'completed');

  expect(completedTrips.map((trip) => trip.tip)).toEqual(
    completedTrips.map((trip) => calculateTip(Number(trip.actual_distance_km), trip.first_tip_rate)),
  );
});
