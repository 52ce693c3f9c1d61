import { readFile, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { useSharedServer } from '../support/test-server.ts';
import { createCompletedTrip } from '../support/trips.ts';
import { createTemporaryPath, runCommand, splitTable } from './run-command.ts';

useSharedServer();

async function createDriverOwing30() {
  return (await createCompletedTrip({ distanceKm: 10 })).driver;
}

async function getTipBalance(driver) {
  return (await driver.getEarnings()).tipBalance;
}

async function importLines(lines, header = 'Phone,Amount,Reference') {
  const filePath = createTemporaryPath('settlements.csv');
  await writeFile(filePath, [header, ...lines].join('\r\n'));
  return runCommand('import-settlements', filePath);
}

describe('record-settlement', () => {
  it('lowers the listed balance', async () => {
    const driver = await createDriverOwing30();

    await runCommand('record-settlement', driver.phone, 'Rs. 12.50/-', 'R-1');

    const { stdout } = await runCommand('list-balances');
    expect(splitTable(stdout)).toContainEqual([
      driver.phone,
      driver.profile.vehicleNo,
      '₹30.00',
      '₹12.50',
      '₹17.50',
      'Test Driver',
    ]);
  });

  it('corrects a mistake with a negative amount', async () => {
    const driver = await createDriverOwing30();
    await runCommand('record-settlement', driver.phone, '300', 'R-2');

    await runCommand('record-settlement', driver.phone, '-270', 'R-2-FIX');

    const { stdout } = await runCommand('list-settlements', driver.phone);
    expect(stdout).toMatch(/-₹270\.00 +R-2-FIX\n.*₹300\.00 +R-2\nTip balance: ₹0\.00/);
  });

  it('refuses a recorded reference with another amount', async () => {
    const driver = await createDriverOwing30();
    await runCommand('record-settlement', driver.phone, '10', 'R-3');

    const { stderr } = await runCommand('record-settlement', driver.phone, '20', 'r-3');

    expect(stderr).toContain('reference R-3 is already recorded with amount 10.00, not 20.00');
  });
});

describe('import-settlements', () => {
  it('counts a row once when it is repeated in the file', async () => {
    const driver = await createDriverOwing30();

    const { stdout } = await importLines([`${driver.phone},10,U1`, `${driver.phone},10.00,u1`]);

    expect(stdout).toContain('Recorded: 1, for ₹10.00. Skipped as repeats: 1.');
    expect(await getTipBalance(driver)).toBe('20.00');
  });

  it('counts a file once when it is imported twice at the same time', async () => {
    const driver = await createDriverOwing30();
    const lines = [`${driver.phone},10,U2`, `${driver.phone},5,U3`];

    const results = await Promise.all([importLines(lines), importLines(lines)]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(await getTipBalance(driver)).toBe('15.00');
  });

  it('records nothing when one row names an unknown driver', async () => {
    const driver = await createDriverOwing30();

    const result = await importLines([`${driver.phone},10,U4`, '9999999999,10,U5']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('line 3: no driver has phone +919999999999'),
    });
    expect(await getTipBalance(driver)).toBe('30.00');
  });

  it('refuses one reference for two drivers', async () => {
    const drivers = [await createDriverOwing30(), await createDriverOwing30()];

    const { stderr } = await importLines(drivers.map((driver) => `${driver.phone},10,U6`));

    expect(stderr).toContain('line 3: reference U6 is also on line 2 for another driver');
  });

  it("refuses a row with one driver's phone and another's vehicle", async () => {
    const [first, second] = [await createDriverOwing30(), await createDriverOwing30()];

    const { stderr } = await importLines(
      [`${first.phone},${second.profile.vehicleNo},10,U7`],
      'Phone,Vehicle,Amount,Ref',
    );

    expect(stderr).toContain(
      `no driver has phone ${first.phone} and vehicle number ${second.profile.vehicleNo}`,
    );
  });

  it('reads the balances export with two columns added', async () => {
    const driver = await createDriverOwing30();
    await createDriverOwing30();
    const exportPath = createTemporaryPath('balances.csv');
    await runCommand('export-balances', exportPath);
    const [header, ...lines] = (await readFile(exportPath, 'utf8')).split('\r\n');
    const editedLines = lines.map((line) => (line.startsWith(driver.id) ? `${line},30,U8` : `${line},,`));

    await importLines(editedLines, `${header},Amount,Reference`);

    expect(await getTipBalance(driver)).toBe('0.00');
  });
});
