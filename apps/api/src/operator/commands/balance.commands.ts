import type { Database } from '@tipahiya/database';
import type { Command } from 'commander';
import { listDriverBalances, type DriverBalance } from '../../balances/balances.repository.ts';
import { writeCsvFile } from '../../csv/csv-writer.ts';
import { formatRupees, formatRupeeTotal, printTable, type Columns } from '../output.ts';
import { createAction } from '../run-with-database.ts';

function describeDriver({ phone, name, driverId }: DriverBalance): string {
  return phone === null ? `(deleted account ${driverId})` : name;
}

const TABLE_COLUMNS: Columns<DriverBalance> = {
  Phone: (row) => row.phone,
  Vehicle: (row) => row.vehicleNo,
  Tips: (row) => formatRupees(row.tipTotal),
  Settled: (row) => formatRupees(row.settlementTotal),
  Balance: (row) => formatRupees(row.balance),
  Name: describeDriver,
};

const EXPORT_COLUMNS: Columns<DriverBalance> = {
  'Driver ID': (row) => row.driverId,
  Name: describeDriver,
  // A spreadsheet keeps "98450 12345" as text, but would turn +919845012345 into 9.19845E+11.
  Phone: (row) => row.phone?.replace(/^\+91(\d{5})/, '$1 ') ?? null,
  'Vehicle number': (row) => row.vehicleNo,
  'Tips (₹)': (row) => Number(row.tipTotal),
  'Settled (₹)': (row) => Number(row.settlementTotal),
  'Balance (₹)': (row) => Number(row.balance),
};

async function printBalances({ executor }: Database): Promise<void> {
  const balances = await listDriverBalances(executor);
  printTable(balances, TABLE_COLUMNS, 'No driver has collected a tip.');
  console.log(`\nTotal balance: ${formatRupeeTotal(balances.map((row) => row.balance))}`);
}

async function exportBalances({ executor }: Database, filePath: string): Promise<void> {
  const balances = await listDriverBalances(executor);
  const rows = balances.map((row) => Object.values(EXPORT_COLUMNS).map((getCell) => getCell(row)));
  const balanceCount = await writeCsvFile(filePath, Object.keys(EXPORT_COLUMNS), rows);
  console.log(`Balances written to ${filePath}: ${balanceCount}.`);
}

export function registerBalanceCommands(program: Command): void {
  program
    .command('list-balances')
    .description('list the tips that each driver owes, largest first')
    .action(createAction(printBalances));
  program
    .command('export-balances')
    .description('write the balances to a CSV file')
    .argument('<file>', 'CSV file to create')
    .action(createAction(exportBalances));
}
