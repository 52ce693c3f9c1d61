import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { PlaceKind } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { readCsvRows, type CsvRow, type OpenStream } from '../../csv/csv-reader.ts';
import { parseDegrees } from '../geometry.ts';
import type { SourceRecord } from '../source-place.ts';
import { FIELD_NAMES, findKind } from './categories.ts';

const PLACE_LAYOUT = {
  aliases: {
    ...FIELD_NAMES,
    lat: ['stop lat', 'lat', 'latitude', 'y'],
    lng: ['stop lon', 'lng', 'lon', 'long', 'longitude', 'x'],
    id: ['stop id'],
  },
  requiredColumns: ['name', 'lat', 'lng'],
} as const;

type PlaceRow = CsvRow<keyof typeof PLACE_LAYOUT.aliases>;

/** CSV has no end marker. A last row with fewer cells than every other is the only sign of a truncated file. */
async function* readCompleteRows(openStream: OpenStream): AsyncGenerator<PlaceRow> {
  let minCellCount: number | undefined;
  let lastRow: PlaceRow | undefined;
  for await (const row of readCsvRows(openStream, PLACE_LAYOUT)) {
    if (lastRow) minCellCount = Math.min(minCellCount ?? Infinity, lastRow.cells.length);
    lastRow = row;
    yield row;
  }
  if (lastRow && lastRow.cells.length < (minCellCount ?? 0)) {
    throw new ApiError(
      'INVALID_INPUT',
      `the file looks truncated: its last row, line ${lastRow.lineNumber}, has fewer cells than every other`,
    );
  }
}

/** `translations` holds more names for the rows, by stop id or by name. */
export async function* readPlaceRows(
  openStream: OpenStream,
  defaultKind: PlaceKind,
  translations = new Map<string, string[]>(),
): AsyncGenerator<SourceRecord> {
  for await (const { lineNumber, values, isWiderThanHeader } of readCompleteRows(openStream)) {
    const position = `line ${lineNumber}`;
    if (isWiderThanHeader) {
      yield { position, skipReason: 'more cells than the header; quote a value that has the delimiter' };
      continue;
    }
    const place = {
      name: values.name,
      kind: findKind(values.category) ?? defaultKind,
      aliases: [
        ...values.aliases.split(/[;|]/),
        ...(translations.get(values.id) ?? translations.get(values.name) ?? []),
      ],
      pinCode: values.pinCode,
      lat: parseDegrees(values.lat),
      lng: parseDegrees(values.lng),
    };
    yield { position, place };
  }
}

export function readPlaceCsv(filePath: string): AsyncIterable<SourceRecord> {
  return readPlaceRows(() => createReadStream(filePath), findKind(basename(filePath)) ?? 'other');
}
