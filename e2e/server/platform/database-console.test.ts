import { expect, it } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createPendingDriver, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

it.each([
  [`UPDATE tip_rates SET rate_per_km = -1`, 'tip_rates_rate_range'],
  [`UPDATE tip_rates SET rate_per_km = 'NaN'`, 'tip_rates_rate_range'],
  [`DELETE FROM tip_rates`, 'every mode needs a row'],
  [`UPDATE driver_profiles SET verification = 'Verified'`, 'invalid input value for enum'],
  [`UPDATE driver_profiles SET rating_count = 9`, 'driver_profiles_rating_range'],
  [`UPDATE trips SET fare = 5`, 'trips_fare_range'],
  [`UPDATE trips SET tip = tip + 1`, 'trips_tip_formula'],
  [`UPDATE trips SET status = 'in_progress'`, 'trips_amounts_match_status'],
  [`UPDATE trips SET driver_id = NULL`, 'trips_driver_matches_status'],
])('refuses %s', async (statement, expectedMessage) => {
  await createCompletedTrip();

  await expect(server.runSql(statement)).rejects.toThrow(expectedMessage);
});

it('refuses to set an unverified driver online', async () => {
  const driver = await createPendingDriver();

  const update = server.runSql('UPDATE driver_profiles SET online = true WHERE user_id = $1', [driver.id]);

  await expect(update).rejects.toThrow('driver_profiles_online_only_if_verified');
});

it('refuses to verify one licence for two drivers, with or without its slashes', async () => {
  await createVerifiedDriver({ licenceNo: 'KA05/2015/0004321' });
  const secondDriver = await createPendingDriver({ licenceNo: 'KA05 2015 0004321' });

  await expect(server.setVerification(secondDriver.id, 'verified')).rejects.toThrow(
    'one_verified_driver_per_licence',
  );
});

it('sets updated_at on a manual update', async () => {
  const rows = await server.runSql(
    `UPDATE tip_rates SET rate_per_km = 6 WHERE mode = 'taxi' RETURNING updated_at = now()::timestamptz(3) AS is_current`,
  );

  expect(rows).toEqual([{ is_current: true }]);
});
