import Table from 'cli-table3';
import { Decimal } from 'decimal.js';

type Cell = string | number | null;

/** Maps each heading to the cell of a row. Put users' text last: terminals differ on the width of Indian scripts. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

// The layout time of cli-table3 grows with the square of the row count, so a long table is printed in pages.
const PAGE_ROW_COUNT = 200;
const NUMBER_PATTERN = /^-?₹?[\d,.]+(%| s| km)?$/;
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

const BORDER_NAMES = [
  'top',
  'top-mid',
  'top-left',
  'top-right',
  'bottom',
  'bottom-mid',
  'bottom-left',
  'bottom-right',
  'left',
  'left-mid',
  'mid',
  'mid-mid',
  'right',
  'right-mid',
];
const TABLE_OPTIONS: Table.TableConstructorOptions = {
  chars: { ...Object.fromEntries(BORDER_NAMES.map((name) => [name, ''])), middle: '  ' },
  style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
};

const rupeeFormat = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });

export function formatRupees(amount: string): string {
  return rupeeFormat.format(amount as Intl.StringNumericLiteral);
}

export function formatRupeeTotal(amounts: string[]): string {
  return formatRupees(amounts.reduce((total, amount) => total.plus(amount), new Decimal(0)).toFixed(2));
}

/** Keeps text from a user or a file from moving the cursor, changing colours or reversing a line. */
export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, ' ');
}

function formatCell(cell: Cell): string {
  return cell === null || cell === '' ? '-' : removeControlCharacters(String(cell));
}

function printRows(rows: string[][], options?: Table.TableConstructorOptions): void {
  const table = new Table({ ...TABLE_OPTIONS, ...options });
  table.push(...rows);
  console.log(
    table
      .toString()
      .split('\n')
      .map((line) => line.trimEnd())
      .join('\n'),
  );
}

function chooseAlignment(rows: string[][], columnIndex: number): Table.HorizontalAlignment {
  const cells = rows.map((row) => row[columnIndex] ?? '-').filter((cell) => cell !== '-');
  return cells.length > 0 && cells.every((cell) => NUMBER_PATTERN.test(cell)) ? 'right' : 'left';
}

export function printTable<Row>(rows: Row[], columns: Columns<Row>, emptyMessage = 'None.'): void {
  if (rows.length === 0) console.log(emptyMessage);
  const head = Object.keys(columns);
  const cellRows = rows.map((row) => Object.values(columns).map((getCell) => formatCell(getCell(row))));

  for (let index = 0; index < rows.length; index += PAGE_ROW_COUNT) {
    const page = cellRows.slice(index, index + PAGE_ROW_COUNT);
    printRows(page, {
      head,
      colAligns: head.map((_heading, columnIndex) => chooseAlignment(page, columnIndex)),
    });
  }
}

/** Prints one label and value on each line. */
export function printFields(fields: Record<string, Cell>): void {
  printRows(Object.entries(fields).map(([label, value]) => [label, formatCell(value)]));
}
