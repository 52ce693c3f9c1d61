import { DAY_MS, earningsSchema, MINUTE_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createRider, createVerifiedDriver } from '../support/users.ts';

useServerPerTest({
  startTime: new Date('2026-03-01T23:59:00+05:30'),
  settings: { PAYMENT_INSTRUCTIONS: 'Pay at the office' },
});

it("gives a new driver seven empty days and none of another driver's trips", async () => {
  await createCompletedTrip();
  const driver = await createVerifiedDriver();
  const dates = ['02-23', '02-24', '02-25', '02-26', '02-27', '02-28', '03-01'];

  expect(await driver.getEarnings()).toEqual({
    days: dates.map((date) => ({ date: `2026-${date}`, tripCount: 0, fareTotal: '0.00', tipTotal: '0' })),
    tipBalance: '0.00',
    paymentInstructions: 'Pay at the office',
    settlements: [],
  });
});

it('totals fares and tips by days that end at midnight in India', async () => {
  const { driver } = await createCompletedTrip({ fare: '120', distanceKm: 5.4 });
  await createCompletedTrip({ driver, fare: '80.50', distanceKm: 4 });
  await server.clock.advanceTime(MINUTE_MS);
  await createCompletedTrip({ driver, fare: '200', distanceKm: 10 });

  const { days } = earningsSchema.parse(await driver.getEarnings());

  expect(days.slice(-2)).toEqual([
    { date: '2026-03-01', tripCount: 2, fareTotal: '200.50', tipTotal: '28' },
    { date: '2026-03-02', tripCount: 1, fareTotal: '200.00', tipTotal: '30' },
  ]);
});

it('keeps the tip of a trip older than seven days in the balance', async () => {
  const { driver } = await createCompletedTrip({ distanceKm: 5.4 });
  await server.clock.advanceTime(6 * DAY_MS + MINUTE_MS);

  const { days, tipBalance } = await driver.getEarnings();

  expect(days.map((day) => day.tripCount)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  expect(tipBalance).toBe('16.00');
});

it('lists the latest 50 settlements, newest first', async () => {
  const driver = await createVerifiedDriver();
  await server.runSql(
    `INSERT INTO settlements (driver_id, amount, reference, settled_at)
     SELECT $1, 1, 'R' || serial_no, now() + serial_no * interval '1 minute' FROM generate_series(1, 51) serial_no`,
    [driver.id],
  );

  const { settlements } = earningsSchema.parse(await driver.getEarnings());

  expect([settlements.length, settlements[0].reference]).toEqual([50, 'R51']);
});

it('refuses a rider', async () => {
  expect(await getOutcome((await createRider()).getEarnings())).toBe('WRONG_ROLE');
});
