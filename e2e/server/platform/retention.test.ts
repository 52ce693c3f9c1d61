import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createPhone, requestCode } from '../support/users.ts';

useServerPerTest();

it.each([
  ['sign_in_code_requests', HOUR_MS],
  ['sign_in_codes', DAY_MS + 5 * MINUTE_MS],
  ['hails', DAY_MS],
  ['driver_locations', DAY_MS],
  ['sessions', 90 * DAY_MS],
])('keeps a row of %s for %d ms', async (tableName, retentionMs) => {
  await createCompletedTrip();
  await requestCode(createPhone());

  await server.clock.advanceTime(retentionMs - MINUTE_MS);
  expect(await server.runSql(`SELECT FROM ${tableName}`)).not.toHaveLength(0);

  await server.clock.advanceTime(MINUTE_MS);
  expect(await server.runSql(`SELECT FROM ${tableName}`)).toHaveLength(0);
});
