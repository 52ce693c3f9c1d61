import { ApiError, parseAmount } from '@tipahiya/shared';
import { readCsvRows, type CsvRow, type OpenStream } from '../csv/csv-reader.ts';
import { removeNumberFormat } from '../csv/identifier-cell.ts';
import { mapRowsOrThrow } from '../csv/line-errors.ts';
import { parseDriverKey, type DriverKey } from '../drivers/driver-key.ts';
import { parseSettlementAmount, parseSettlementReference } from './settlement-input.ts';
import type { SettlementEntry } from './settlements.service.ts';

// One INSERT holds the whole file, and PostgreSQL allows it 65,535 parameters.
const MAX_SETTLEMENT_COUNT = 20_000;

const LAYOUT = {
  aliases: {
    phone: [
      'phone',
      'phone number',
      'phone no',
      'mobile',
      'mobile number',
      'mobile no',
      'driver phone',
      'driver mobile',
    ],
    vehicleNo: ['vehicle', 'vehicle number', 'vehicle no', 'registration number', 'reg no'],
    driver: ['driver'],
    amount: ['amount paid', 'paid amount', 'amount received', 'amount', 'amt'].flatMap((name) => [
      name,
      `${name} (Rs)`,
      `${name} (INR)`,
    ]),
    reference: [
      'reference',
      'reference number',
      'reference no',
      'ref',
      'ref no',
      'UPI reference',
      'UPI ref',
      'UPI ref no',
      'UTR',
      'UTR number',
      'UTR no',
      'transaction ID',
      'txn ID',
      'receipt',
      'receipt number',
      'receipt no',
    ],
  },
  requiredColumns: ['amount', 'reference'],
} as const;

const TOTAL_LABEL_PATTERN = /^((grand |sub[ -]?)?totals?|sum|कुल)(?!\p{L})\D*$/iu;

type SettlementCsvRow = CsvRow<keyof typeof LAYOUT.aliases>;

/** True for a note, and for a driver in a list of all drivers who has paid nothing. */
function hasNoPayment({ values }: SettlementCsvRow): boolean {
  const amount = parseAmount(values.amount);
  const hasNoAmount = amount.success ? amount.value === '0.00' : /^[₹\s-]*$/.test(values.amount);
  return hasNoAmount && /^-?$/.test(values.reference);
}

function isTotalsRow({ values, cells }: SettlementCsvRow): boolean {
  const namesDriver = /\p{Nd}/u.test(values.phone + values.vehicleNo + values.driver);
  return !namesDriver && cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
}

function parseDriverCells({ phone, vehicleNo, driver }: SettlementCsvRow['values']): DriverKey {
  // Beside a phone or a vehicle number, a column named Driver holds the driver's name.
  const cells = (phone || vehicleNo ? [phone, vehicleNo] : [driver]).filter(Boolean);
  if (cells.length === 0) {
    throw new ApiError(
      'INVALID_INPUT',
      'the row names no driver, expected a value in a column named Phone or Vehicle',
    );
  }
  const [firstKey, secondKey] = cells.map((cell) => parseDriverKey(removeNumberFormat(cell)));
  return { ...secondKey, ...firstKey };
}

function parseRow({ lineNumber, values, isWiderThanHeader }: SettlementCsvRow): SettlementEntry {
  if (isWiderThanHeader) {
    throw new ApiError(
      'INVALID_INPUT',
      'the row has more cells than the header; put quotes around a value such as "1,500"',
    );
  }
  return {
    lineNumber,
    driverKey: parseDriverCells(values),
    amount: parseSettlementAmount(values.amount),
    reference: parseSettlementReference(values.reference),
  };
}

/** Throws one INVALID_INPUT error that lists the refused lines. */
export async function readSettlementsCsv(openStream: OpenStream): Promise<SettlementEntry[]> {
  const rows: SettlementCsvRow[] = [];
  for await (const row of readCsvRows(openStream, LAYOUT)) {
    if (hasNoPayment(row) || isTotalsRow(row)) continue;
    if (rows.length === MAX_SETTLEMENT_COUNT) {
      throw new ApiError(
        'PAYLOAD_TOO_LARGE',
        `the file has more than ${MAX_SETTLEMENT_COUNT} settlements; split it`,
      );
    }
    rows.push(row);
  }
  if (rows.length === 0)
    throw new ApiError('INVALID_INPUT', 'the file has no row with an amount or a reference');
  return mapRowsOrThrow(rows, parseRow);
}
