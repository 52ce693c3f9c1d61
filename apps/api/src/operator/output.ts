import { Decimal } from 'decimal.js';

type Cell = string | number | null;

/** Maps each heading to the cell of a row. Put users' text last: terminals differ on the width of Indian scripts. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

const NUMBER_PATTERN = /^-?₹?[\d,.]+(%| s| km)?$/;
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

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

/** Pads the lines of one column to the same length. A column of numbers is aligned to the right. */
function padColumn(headingLines: string[], cells: string[]): string[] {
  const lines = [...headingLines, ...cells];
  const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
  const values = cells.filter((cell) => cell !== '-');
  const isNumeric = values.length > 0 && values.every((cell) => NUMBER_PATTERN.test(cell));
  return lines.map((line) => (isNumeric ? line.padStart(width) : line.padEnd(width)));
}

/** Plain padding, because the layout of cli-table3 takes over ten seconds for a row per driver of a large city. */
function printColumns(columns: string[][]): void {
  const [firstColumn = []] = columns;
  const lines = firstColumn.map((_cell, lineIndex) => columns.map((column) => column[lineIndex]).join('  '));
  console.log(lines.map((line) => line.trimEnd()).join('\n'));
}

export function printTable<Row>(rows: Row[], columns: Columns<Row>, emptyMessage = 'None.'): void {
  if (rows.length === 0) {
    console.log(emptyMessage);
    return;
  }

  const headingLineCount = Math.max(...Object.keys(columns).map((heading) => heading.split('\n').length));
  const paddedColumns = Object.entries(columns).map(([heading, getCell]) => {
    const headingLines = Array.from(
      { length: headingLineCount },
      (_, index) => heading.split('\n')[index] ?? '',
    );
    return padColumn(headingLines, rows.map(getCell).map(formatCell));
  });
  printColumns(paddedColumns);
}

/** Prints one label and value on each line. */
export function printFields(fields: Record<string, Cell>): void {
  printColumns([padColumn([], Object.keys(fields)), Object.values(fields).map(formatCell)]);
}
