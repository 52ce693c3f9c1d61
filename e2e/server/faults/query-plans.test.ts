import { MINUTE_MS, SEARCH_ROUND_INTERVAL_MS } from '@tipahiya/shared';
import { beforeEach, expect, it } from 'vitest';
import { server, useServerPerTest } from '../support/test-server.ts';
import { buildTripRequest, createAcceptedTrip, createTripInProgress } from '../support/trips.ts';

const COPY_COUNT = 5000;
// PostgreSQL may cache a statement's plan from its sixth execution on a connection.
const WARM_UP_TRIP_COUNT = 6;
const HISTORY_TABLES = ['trips', 'hails', 'ratings'];

useServerPerTest();

beforeEach(async ({ skip }) => {
  const rows = await server.runSql(
    `SELECT WHERE current_setting('is_superuser')::boolean AND current_setting('server_version_num')::int >= 150000`,
  );
  skip(
    rows.length === 0,
    'resetting and flushing the statistics needs a superuser on PostgreSQL 15 or later',
  );
});

// Autovacuum would refresh the statistics, and with them the plans, at a random moment.
beforeEach(async () => {
  for (const tableName of HISTORY_TABLES) {
    await server.runSql(`ALTER TABLE ${tableName} SET (autovacuum_enabled = false)`);
  }
});

/** Runs each statement of a trip. */
async function takeTrip(users = {}) {
  const { rider, driver, trip } = await createAcceptedTrip(users);
  await driver.sendPing(trip.pickup);
  await rider.getActiveTrip();
  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);
  await driver.completeTrip(trip.id, { fare: '120', track: [] });
  await rider.rateTrip({ tripId: trip.id, driverStars: 5, appStars: 5 });
  await rider.listCompletedTrips();
  await driver.getEarnings();
  return { rider, driver };
}

async function runScheduledJobs({ rider }) {
  await rider.createTrip(buildTripRequest());
  await server.clock.advanceTime(SEARCH_ROUND_INTERVAL_MS);
  await server.clock.advanceTime(3 * MINUTE_MS);
}

/** Copies the rider's trip, each copy with a hail and a rating. */
function insertHistory(rider) {
  return server.runSql(`
    WITH past_trips AS (
      INSERT INTO trips SELECT past_trip.* FROM trips, generate_series(1, ${COPY_COUNT}) n,
        jsonb_populate_record(trips, jsonb_build_object('id', md5(n::text))) past_trip
      WHERE trips.rider_id = '${rider.id}' RETURNING *
    ), past_hails AS (
      INSERT INTO hails (trip_id, driver_id, pickup_distance_km, sent_at, expires_at, response)
      SELECT id, driver_id, 1, created_at, accepted_at, 'accepted' FROM past_trips
    )
    INSERT INTO ratings (trip_id, rider_id, driver_stars, app_stars, created_at)
    SELECT id, rider_id, 5, 5, completed_at FROM past_trips;
    SELECT pg_stat_force_next_flush()`);
}

/** Copies the trip, each copy with a user of its own. */
function insertActiveTrips(trip) {
  return server.runSql(`
    WITH new_users AS (
      INSERT INTO users (phone) SELECT '+91' || 7000000000 + n FROM generate_series(1, ${COPY_COUNT}) n RETURNING id
    )
    INSERT INTO trips SELECT active_trip.* FROM trips, new_users, jsonb_populate_record(
      trips, jsonb_build_object('id', new_users.id, 'rider_id', new_users.id, 'driver_id', new_users.id)
    ) active_trip WHERE trips.id = '${trip.id}';
    SELECT pg_stat_force_next_flush()`);
}

/** Stops the server first, because a connection reports its last statistics when it closes. */
async function listScannedTables() {
  await server.stop();
  const listServerConnections = () =>
    server.runSql(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'tipahiya'`,
    );
  await expect.poll(listServerConnections).toEqual([]);

  return server.runSql(
    `SELECT relname, seq_tup_read, sum(idx_tup_read) AS idx_tup_read
    FROM pg_stat_user_tables JOIN pg_stat_user_indexes USING (relname)
    WHERE relname = ANY($1) GROUP BY relname, seq_tup_read HAVING seq_tup_read + sum(idx_tup_read) >= $2`,
    [HISTORY_TABLES, COPY_COUNT],
  );
}

it('scans no history with the plans that it cached while the tables were nearly empty', async () => {
  await server.runSql('VACUUM ANALYZE');
  const { rider: otherRider } = await takeTrip();
  const users = await takeTrip();
  for (let tripCount = 0; tripCount < WARM_UP_TRIP_COUNT; tripCount += 1) await takeTrip(users);
  await insertHistory(otherRider);
  await server.runSql('SELECT pg_stat_reset()');

  await takeTrip(users);
  await runScheduledJobs(users);

  expect(await listScannedTables()).toEqual([]);
});

it("scans no other user's active trip with statistics from a quiet hour", async () => {
  await insertHistory((await takeTrip()).rider);
  await server.runSql('VACUUM ANALYZE');
  await insertActiveTrips((await createTripInProgress()).trip);
  await server.runSql('SELECT pg_stat_reset()');

  await takeTrip();

  expect(await listScannedTables()).toEqual([]);
});
