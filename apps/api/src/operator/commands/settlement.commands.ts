import { createReadStream } from 'node:fs';
import type { Database } from '@tipahiya/database';
import type { Command } from 'commander';
import { getTipBalance } from '../../balances/balances.repository.ts';
import { parseSettlementAmount, parseSettlementReference } from '../../balances/settlement-input.ts';
import { readSettlementsCsv } from '../../balances/settlements-csv.ts';
import { listLatestSettlements } from '../../balances/settlements.repository.ts';
import { SettlementsService, type SettlementEntry } from '../../balances/settlements.service.ts';
import { formatIndianTime } from '../../common/indian-date.ts';
import type { DriverKey } from '../../drivers/driver-key.ts';
import { getDriverByKey } from '../../drivers/driver-lookup.ts';
import { createArgumentParser, createDriverArgument } from '../arguments.ts';
import { formatRupees, formatRupeeTotal, printTable } from '../output.ts';
import { createAction } from '../run-with-database.ts';

async function recordEntries(database: Database, entries: SettlementEntry[]): Promise<void> {
  const outcomes = await new SettlementsService(database).recordSettlements(entries);
  printTable(outcomes, {
    Result: ({ isRepeat }) => (isRepeat ? 'repeat' : 'recorded'),
    Phone: ({ driver }) => driver.phone,
    Vehicle: ({ driver }) => driver.vehicleNo,
    Amount: ({ amount }) => formatRupees(amount),
    Reference: ({ reference }) => reference,
    Name: ({ driver }) => driver.name,
  });
  const amounts = outcomes.filter((outcome) => !outcome.isRepeat).map((outcome) => outcome.amount);
  const repeatCount = outcomes.length - amounts.length;
  console.log(
    `\nRecorded: ${amounts.length}, for ${formatRupeeTotal(amounts)}. Skipped as repeats: ${repeatCount}.`,
  );
}

async function printTipBalance({ executor }: Database, driverId: string): Promise<void> {
  console.log(`Tip balance: ${formatRupees(await getTipBalance(executor, driverId))}`);
}

async function recordSettlement(
  database: Database,
  driverKey: DriverKey,
  amount: string,
  reference: string,
): Promise<void> {
  const { userId } = await getDriverByKey(database.executor, driverKey);
  await recordEntries(database, [{ driverKey, amount, reference }]);
  await printTipBalance(database, userId);
}

async function importSettlements(database: Database, filePath: string): Promise<void> {
  await recordEntries(database, await readSettlementsCsv(() => createReadStream(filePath)));
}

async function printSettlements(database: Database, driverKey: DriverKey): Promise<void> {
  const { userId } = await getDriverByKey(database.executor, driverKey);
  printTable(
    await listLatestSettlements(database.executor, userId),
    {
      'Recorded (IST)': ({ settledAt }) => formatIndianTime(settledAt),
      Amount: ({ amount }) => formatRupees(amount),
      Reference: ({ reference }) => reference,
    },
    'The driver has no settlement.',
  );
  await printTipBalance(database, userId);
}

export function registerSettlementCommands(program: Command): void {
  program
    .command('record-settlement')
    .description('record that a driver has paid tips to the platform')
    .addArgument(createDriverArgument())
    .argument(
      '<amount>',
      'rupees; negative to correct a mistake',
      createArgumentParser(parseSettlementAmount),
    )
    .argument('<ref>', 'UPI reference or receipt number', createArgumentParser(parseSettlementReference))
    .action(createAction(recordSettlement));
  program
    .command('import-settlements')
    .description('record all settlements in a CSV file, or none')
    .argument('<file>', 'CSV file with the columns Phone or Vehicle, Amount and Reference')
    .action(createAction(importSettlements));
  program
    .command('list-settlements')
    .description("list a driver's latest settlements")
    .addArgument(createDriverArgument())
    .action(createAction(printSettlements));
}
