import { readFile, writeFile } from 'node:fs/promises';
import { DAY_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createVerifiedDriver } from '../support/users.ts';
import { createTemporaryPath, runCommand } from './run-command.ts';

useServerPerTest({ startTime: new Date('2026-03-01T00:30:00+05:30') });

/** Returns the lines of the exported file. */
async function runExport(commandName, ...options) {
  const filePath = createTemporaryPath('export.csv');
  await runCommand(commandName, filePath, ...options);
  return (await readFile(filePath, 'utf8')).trimEnd().split('\r\n');
}

it('exports a trip with its times in India', async () => {
  const pickup = { ...createIsolatedPoint(), text: 'ಮಾರುಕಟ್ಟೆ, East', note: 'Flat 4' };
  const { driver, trip } = await createCompletedTrip({ pickup, fare: '120', distanceKm: 5.4 });

  const [, line] = await runExport('export-trips');

  expect(line).toBe(
    `${trip.id},2026-03-01 00:30:00,2026-03-01 00:30:00,2026-03-01 00:30:00,completed,,auto,` +
      `${driver.id},${driver.profile.vehicleNo},"ಮಾರುಕಟ್ಟೆ, East",Railway Station,4,5.4,track,3.00,120.00,16`,
  );
});

it('exports only the trips of the date range', async () => {
  const tripIds = [];
  for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
    tripIds.push((await createCompletedTrip()).trip.id);
    await server.clock.advanceTime(DAY_MS);
  }

  const [, ...lines] = await runExport('export-trips', '--from', '2026-03-02', '--to', '2026-03-02');

  expect(lines).toEqual([expect.stringContaining(tripIds[1])]);
});

it('exports each of 2,500 trips that have the same search time once', async () => {
  await createCompletedTrip();
  await server.runSql(
    `INSERT INTO trips SELECT copy.* FROM trips, generate_series(2, 2500) serial_no,
       jsonb_populate_record(trips, jsonb_build_object('id', md5(serial_no::text))) copy`,
  );

  const [, ...lines] = await runExport('export-trips');

  expect([lines.length, new Set(lines).size]).toEqual([2500, 2500]);
});

it('exports a negative balance as a number, and a name and a phone number as text', async () => {
  const driver = await createVerifiedDriver({ name: '=1+1', vehicleNo: 'KA05MN42' });
  await server.runSql(`UPDATE users SET phone = '+919876543210'`);
  await server.runSql(`INSERT INTO settlements (driver_id, amount, reference) VALUES ($1, 20.5, 'R1')`, [
    driver.id,
  ]);

  expect(await runExport('export-balances')).toEqual([
    '\uFEFFDriver ID,Name,Phone,Vehicle number,Tips (₹),Settled (₹),Balance (₹)',
    `${driver.id},'=1+1,98765 43210,KA05MN42,0,20.5,-20.5`,
  ]);
});

it('leaves an existing file as it is', async () => {
  const filePath = createTemporaryPath('balances.csv');
  await writeFile(filePath, 'notes');

  const result = await runCommand('export-balances', filePath);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  expect(await readFile(filePath, 'utf8')).toBe('notes');
});
