import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';

/** Pass an amount that can be negative as a number: a string that starts with "-" is escaped as text. */
export type CsvCell = string | number | null;

const SPREADSHEET_OPTIONS: Options = {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  bom: true,
  escape_formulas: true,
  // In some locales a spreadsheet also splits at these, and would evaluate a formula that follows one.
  quoted_match: /[;\t\r\n]/,
  record_delimiter: 'windows',
  header: true,
};

/** Streams `rows` to a new file and returns their count. Rejects with EEXIST rather than replace a file. */
export async function writeCsvFile(
  filePath: string,
  columns: string[],
  rows: Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>,
): Promise<number> {
  const file = await open(filePath, 'wx');
  let rowCount = 0;
  const stringifier = stringify({ ...SPREADSHEET_OPTIONS, columns }).on('record', () => (rowCount += 1));
  try {
    await pipeline(rows, stringifier, file.createWriteStream());
  } catch (error) {
    // A truncated export would look complete.
    await rm(filePath);
    throw error;
  }
  return rowCount;
}
