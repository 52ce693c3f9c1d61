import type { Readable } from 'node:stream';
import { ApiError } from '@tipahiya/shared';
import { CsvError, parse, type Info } from 'csv-parse';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE_NUMBER = 50;
const MAX_RECORD_BYTES = 1024 * 1024;

/** Called several times, because the file is read from its start with each delimiter until the header is found. */
export type OpenStream = () => Readable | Promise<Readable>;

export interface CsvLayout<Column extends string> {
  /** Header names of each column, most specific first. Case, spaces and punctuation are ignored. */
  aliases: Record<Column, readonly string[]>;
  /** The header is the first row that has all of these. An error names them, so each should be its own alias. */
  requiredColumns: readonly NoInfer<Column>[];
}

export interface CsvRow<Column extends string> {
  lineNumber: number;
  /** Trimmed. The value of a column that the file lacks is ''. */
  values: Record<Column, string>;
  /** Every cell of the row, also those of columns that the layout does not name. */
  cells: string[];
  /** True when the row has a value past the last header, as an unquoted delimiter causes. */
  isWiderThanHeader: boolean;
}

type CsvRecord = Pick<CsvRow<string>, 'lineNumber' | 'cells'>;

interface CsvHeader extends CsvRecord {
  delimiter: string;
}

async function* readRecords(openStream: OpenStream, delimiter: string): AsyncGenerator<CsvRecord> {
  const input = await openStream();
  const parser = parse({
    delimiter,
    bom: true,
    info: true,
    ltrim: true,
    max_record_size: MAX_RECORD_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  input.on('error', (error) => parser.destroy(error)).pipe(parser);
  try {
    for await (const { record, info } of parser as AsyncIterable<{ record: string[]; info: Info }>) {
      yield { lineNumber: info.lines, cells: record.map((cell) => cell.trim()) };
    }
  } catch (error) {
    throw error instanceof CsvError ? new ApiError('INVALID_INPUT', `invalid CSV: ${error.message}`) : error;
  } finally {
    input.destroy();
  }
}

function normaliseHeaderName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns the indexes of the cells that equal the first alias with a match. */
function findColumnIndexes(cells: string[], aliases: readonly string[]): number[] {
  const names = cells.map(normaliseHeaderName);
  const matchedName = aliases.map(normaliseHeaderName).find((alias) => names.includes(alias));
  return names.flatMap((name, index) => (name === matchedName ? [index] : []));
}

async function findHeader<Column extends string>(
  openStream: OpenStream,
  { aliases, requiredColumns }: CsvLayout<Column>,
): Promise<CsvHeader> {
  let fewestMissingColumns = requiredColumns;
  for (const delimiter of DELIMITERS) {
    for await (const record of readRecords(openStream, delimiter)) {
      if (record.lineNumber > MAX_HEADER_LINE_NUMBER) break;
      const missingColumns = requiredColumns.filter(
        (column) => findColumnIndexes(record.cells, aliases[column]).length === 0,
      );
      if (missingColumns.length === 0) return { ...record, delimiter };
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns;
    }
  }
  const descriptions = fewestMissingColumns.map((column) => `a column named ${column}`);
  throw new ApiError(
    'INVALID_INPUT',
    `no CSV header in the first ${MAX_HEADER_LINE_NUMBER} lines: expected ${descriptions.join(', and ')}`,
  );
}

function mapColumnsToIndexes(header: CsvHeader, { aliases }: CsvLayout<string>): [string, number][] {
  return Object.entries(aliases).map(([column, columnAliases]) => {
    const [index = -1, duplicateIndex] = findColumnIndexes(header.cells, columnAliases);
    if (duplicateIndex === undefined) return [column, index];
    throw new ApiError(
      'INVALID_INPUT',
      `line ${header.lineNumber}: columns ${index + 1} and ${duplicateIndex + 1} have the same name; rename one`,
    );
  });
}

/**
 * Streams the rows of a CSV file as a spreadsheet saves it. Skips title rows, empty rows and repeats of the header.
 * Throws INVALID_INPUT when the file is not CSV or has no header with `layout.requiredColumns`.
 */
export async function* readCsvRows<Column extends string>(
  openStream: OpenStream,
  layout: CsvLayout<Column>,
): AsyncGenerator<CsvRow<Column>> {
  const header = await findHeader(openStream, layout);
  const columnIndexes = mapColumnsToIndexes(header, layout);

  for await (const { lineNumber, cells } of readRecords(openStream, header.delimiter)) {
    if (lineNumber <= header.lineNumber || header.cells.every((name, index) => name === cells[index]))
      continue;
    const entries = columnIndexes.map(([column, index]) => [column, cells[index] ?? '']);
    yield {
      lineNumber,
      cells,
      values: Object.fromEntries(entries) as Record<Column, string>,
      isWiderThanHeader: cells.slice(header.cells.length).some((cell) => cell !== ''),
    };
  }
}
