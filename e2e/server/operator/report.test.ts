import { SEARCH_TIMEOUT_MS, SECOND_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import { buildTripRequest, createCompletedTrip, createSearchingTrip } from '../support/trips.ts';
import { createRider } from '../support/users.ts';
import { runCommand, splitTable } from './run-command.ts';

useSharedServer({ startTime: new Date('2026-03-01T00:00:00+05:30') });

function advanceTimeTo(indianTime) {
  return server.clock.advanceTime(new Date(`${indianTime}+05:30`) - server.clock.getCurrentTime());
}

async function createTripAcceptedAfter(delaySeconds) {
  const search = await createSearchingTrip();
  await server.clock.advanceTime(delaySeconds * SECOND_MS);
  await search.driver.acceptHail(search.hail.id);
  return search;
}

async function createRating(rating) {
  const { rider, trip } = await createCompletedTrip({ distanceKm: 5.4 });
  await rider.rateTrip({ tripId: trip.id, driverStars: 5, appStars: 4, ...rating });
}

it("reports a day's figures", async () => {
  await advanceTimeTo('2026-03-02T10:00:00');
  await createRating({ appStars: 4 });
  const riderCancelled = await createTripAcceptedAfter(4);
  await riderCancelled.rider.cancelTrip(riderCancelled.trip.id);
  const driverCancelled = await createTripAcceptedAfter(20);
  await driverCancelled.driver.cancelTrip(driverCancelled.trip.id);
  await (await createRider()).createTrip(buildTripRequest());
  await server.clock.advanceTime(SEARCH_TIMEOUT_MS);

  const { stdout } = await runCommand('show-report', '--to', '2 Mar 2026');

  expect(splitTable(stdout)).toContainEqual([
    '2026-03-02',
    '4',
    '75%',
    '4.0 s',
    '1',
    '1',
    '1',
    '0',
    '1',
    '₹16.00',
    '4.00',
    '1',
  ]);
});

it('starts a day at midnight in India', async () => {
  await advanceTimeTo('2026-03-10T23:59:59.999');
  await createCompletedTrip();
  await advanceTimeTo('2026-03-11T00:00:00');
  await createCompletedTrip();
  await createCompletedTrip();

  const { stdout } = await runCommand('show-report', '--from', '2026-03-10', '--to', '2026/3/12');

  const dayRows = splitTable(stdout).filter(([day]) => day.startsWith('2026'));
  expect(dayRows.map(([, searchCount]) => searchCount)).toEqual(['1', '2', '0']);
});

it('shows the latest comments, each on one line, and says when there are more', async () => {
  await advanceTimeTo('2026-03-20T10:00:00');
  await createRating({ comment: 'Slow map' });
  await advanceTimeTo('2026-03-20T11:00:00');
  await createRating({ comment: 'நல்ல\nசெயலி' });

  const { stdout } = await runCommand('show-report', '--to', '2026-03-20', '--comments', '1');

  expect(stdout).toContain('நல்ல செயலி\nOlder comments are not shown');
});

it.each([
  [['--from', '01/02/2026'], 'Expected a date such as'],
  [['--from', '2026-02-30'], 'Expected a date such as'],
  [['--from', '2026-03-02', '--to', '2026-03-01'], '--from 2026-03-02 is after --to 2026-03-01'],
  [['--from', '2025-01-01', '--to', '2026-01-01'], 'more than 92 days'],
])('refuses the range %j', async (options, expectedMessage) => {
  const { stderr } = await runCommand('show-report', ...options);

  expect(stderr).toContain(expectedMessage);
});
