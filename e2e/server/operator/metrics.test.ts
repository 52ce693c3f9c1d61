import { runMaintenanceStatement } from '@tipahiya/dev-server';
import { sql } from 'drizzle-orm';
import getPort from 'get-port';
import { expect, it } from 'vitest';
import { recordEvents } from '../support/sockets.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createAcceptedTrip } from '../support/trips.ts';
import { createPendingDriver } from '../support/users.ts';

const metricsPort = await getPort({ host: '127.0.0.1' });
useServerPerTest({ settings: { METRICS_PORT: String(metricsPort) } });

async function fetchMetricLines() {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  return (await response.text()).split('\n');
}

it('counts trips, drivers, sockets and SMS', async () => {
  const { rider } = await createAcceptedTrip();
  await recordEvents(rider);
  await createPendingDriver();

  expect(await fetchMetricLines()).toEqual(
    expect.arrayContaining([
      'tipahiya_database_up 1',
      'tipahiya_active_trips{status="searching"} 0',
      'tipahiya_active_trips{status="accepted"} 1',
      'tipahiya_online_drivers 1',
      'tipahiya_pending_drivers 1',
      'tipahiya_connected_sockets 1',
      'tipahiya_sms_today{category="sign_in"} 3',
    ]),
  );
});

it('labels a request with its route pattern, not its URL', async () => {
  await createAcceptedTrip();

  expect(await fetchMetricLines()).toContain(
    'tipahiya_http_request_duration_seconds_count{method="POST",route="/hails/:id/accept",status="200"} 1',
  );
});

it('still serves the process metrics when the database is unavailable', async () => {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await runMaintenanceStatement(sql`ALTER DATABASE ${sql.identifier(databaseName)} ALLOW_CONNECTIONS false`);
  await runMaintenanceStatement(
    sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = ${databaseName}`,
  );

  expect(await fetchMetricLines()).toEqual(
    expect.arrayContaining(['tipahiya_database_up 0', 'tipahiya_connected_sockets 0']),
  );
});

it('serves no metrics on the public port', async () => {
  const response = await fetch(`${server.url}/metrics`);

  expect(response.status).toBe(404);
});
