import { basename, extname } from 'node:path';
import { ApiError } from '@tipahiya/shared';
import type { SourceRecord } from '../source-place.ts';
import { readGeoJson } from './geojson.ts';
import { readGtfsStops, readGtfsZip } from './gtfs.ts';
import { readOsmPbf } from './osm-pbf.ts';
import { readPlaceCsv } from './place-csv.ts';

const READERS_BY_EXTENSION = new Map<string, (filePath: string) => AsyncIterable<SourceRecord>>([
  ['.pbf', readOsmPbf],
  ['.zip', readGtfsZip],
  ['.txt', readGtfsStops],
  ['.geojson', readGeoJson],
  ['.json', readGeoJson],
  ['.csv', readPlaceCsv],
  ['.tsv', readPlaceCsv],
]);

/** Streams the records of a file in the format of its extension. Throws INVALID_INPUT when it cannot be read. */
export async function* readRecords(filePath: string): AsyncGenerator<SourceRecord> {
  const createError = (cause: string): ApiError =>
    new ApiError('INVALID_INPUT', `cannot import ${basename(filePath)}: ${cause}`);

  const readFile = READERS_BY_EXTENSION.get(extname(filePath).toLowerCase());
  if (!readFile)
    throw createError(`expected a name that ends in ${[...READERS_BY_EXTENSION.keys()].join(', ')}`);
  try {
    yield* readFile(filePath);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    // Our own errors and the file system's name the cause; the parsers' errors do not.
    if (error instanceof ApiError || 'syscall' in error) throw createError(error.message);
    throw createError(`the file is truncated, damaged or in another format (${error.message})`);
  }
}
