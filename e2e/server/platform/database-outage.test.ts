import { runMaintenanceStatement } from '@tipahiya/dev-server';
import { HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createAcceptedTrip } from '../support/trips.ts';
import { createAnonymousClient } from '../support/users.ts';

useServerPerTest();

function getDatabaseName() {
  return new URL(server.databaseUrl).pathname.slice(1);
}

async function startOutage() {
  await runMaintenanceStatement(
    sql`ALTER DATABASE ${sql.identifier(getDatabaseName())} ALLOW_CONNECTIONS false`,
  );
  await runMaintenanceStatement(
    sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = ${getDatabaseName()}`,
  );
}

function endOutage() {
  return runMaintenanceStatement(
    sql`ALTER DATABASE ${sql.identifier(getDatabaseName())} ALLOW_CONNECTIONS true`,
  );
}

it('answers /health with 503 during an outage and 200 after it', async () => {
  await startOutage();
  expect(await createAnonymousClient().sendRequest('GET', '/health')).toMatchObject({ status: 503 });

  await endOutage();
  expect(await createAnonymousClient().sendRequest('GET', '/health')).toMatchObject({ status: 200 });
});

it('refuses a command during an outage and accepts its retry after it', async () => {
  const { driver, trip } = await createAcceptedTrip();

  await startOutage();
  expect(await getOutcome(driver.markArrived(trip.id))).toBe('DATABASE_UNAVAILABLE');

  await endOutage();
  expect(await driver.markArrived(trip.id)).toMatchObject({ status: 'arrived' });
});

it('does not time out a trip for the pings that an outage prevented', async () => {
  const { rider, trip } = await createAcceptedTrip();
  await startOutage();
  await server.clock.advanceTime(HOUR_MS);
  await endOutage();

  await server.clock.advanceTime(MINUTE_MS);

  expect(await rider.getTrip(trip.id)).toMatchObject({ status: 'accepted' });
});
