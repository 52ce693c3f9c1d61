import { beforeEach, describe, expect, it } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import { createRider } from '../support/users.ts';
import { runCommand, splitTable } from './run-command.ts';

useSharedServer();

describe('tip rates', () => {
  it('are listed by mode', async () => {
    const { stdout } = await runCommand('list-tip-rates');

    expect(splitTable(stdout)).toContainEqual(['taxi', '₹4.00', expect.any(String)]);
  });

  it('reach riders without a restart', async () => {
    await runCommand('set-tip-rate', 'AC cab', '₹7.5');

    const tipRates = await (await createRider()).listTipRates();
    expect(tipRates).toContainEqual(expect.objectContaining({ mode: 'ac_cab', ratePerKm: '7.50' }));
  });

  it.each(['-1', '100.01', '3,5'])('refuse a rate of %s', async (rate) => {
    const result = await runCommand('set-tip-rate', 'auto', rate);

    expect(result).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('from 0 to 100') });
  });
});

describe('meter tariffs', () => {
  beforeEach(async () => {
    await server.runSql(`DELETE FROM meter_tariffs; INSERT INTO meter_tariffs VALUES ('taxi', 100, 4, 24)`);
  });

  it('are replaced by set-meter-tariff', async () => {
    await runCommand(
      'set-meter-tariff',
      'taxi',
      '--minimum-fare=36',
      '--minimum-km=1.5',
      '--rate-per-km=18.5',
    );

    expect(await (await createRider()).listMeterTariffs()).toEqual([
      {
        mode: 'taxi',
        minimumFare: '36.00',
        minimumFareDistanceKm: 1.5,
        ratePerKm: '18.50',
        updatedAt: expect.any(String),
      },
    ]);
  });

  it('are listed by mode', async () => {
    const { stdout } = await runCommand('list-meter-tariffs');

    expect(splitTable(stdout)).toContainEqual(['taxi', '₹100.00', '4 km', '₹24.00', expect.any(String)]);
  });

  it('are removed by remove-meter-tariff', async () => {
    await runCommand('remove-meter-tariff', 'taxi');

    expect(await (await createRider()).listMeterTariffs()).toEqual([]);
  });
});
