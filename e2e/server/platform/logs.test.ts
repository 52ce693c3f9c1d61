import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createAnonymousClient, requestCode } from '../support/users.ts';

useServerPerTest();

it('logs a request with its id, route pattern and status', async () => {
  const { headers } = await createAnonymousClient().sendRequest('GET', '/trips/9900011122');

  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toMatchObject([
      { requestId: headers.get('X-Request-Id'), method: 'GET', route: '/trips/:id', status: 401 },
    ]);
});

it('logs nothing personal during a whole trip', async () => {
  const { rider, driver } = await createCompletedTrip({ pickup: { lat: 12.93521, lng: 77.62451 } });
  await rider.searchAddresses('Koramangala', { lat: 12.93521, lng: 77.62451 });

  const personalValues = [rider.phone, rider.token, driver.phone, '12.93521', 'Koramangala', 'Market Road'];
  expect(personalValues.filter((value) => server.logLines.join().includes(value))).toEqual([]);
});

it("logs a failed query's constraint and not its parameters", async () => {
  await server.runSql('ALTER TABLE sign_in_codes ADD CONSTRAINT always_fails CHECK (false)');

  expect(await getOutcome(requestCode('+919900011122'))).toBe('INTERNAL_ERROR');

  expect(server.logLines.join()).toContain('always_fails');
  expect(server.logLines.join()).not.toContain('9900011122');
});
