import { basename } from 'node:path';
import type { Database } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { analyseGazetteer, deletePlaces, lockGazetteer } from './gazetteer.repository.ts';
import { readRecords } from './readers/read-records.ts';
import { selectPlaces } from './select-places.ts';
import { SkippedRecords } from './skipped-records.ts';
import { writePlaces } from './write-places.ts';

export interface ImportReport {
  /** The file name, without its directory. */
  source: string;
  placeCount: number;
  /** The number of places from an earlier import of the same file name. */
  replacedCount: number;
  /** One line for each reason to skip records. */
  skipSummaries: string[];
}

/**
 * Imports the places of a file in one transaction, in place of an earlier import of the same file name.
 * Throws INVALID_INPUT and changes nothing when the file is damaged or has no usable place.
 */
export async function importGazetteerFile(
  database: Database,
  filePath: string,
  onProgress?: (placeCount: number) => void,
): Promise<ImportReport> {
  const source = basename(filePath);
  const skippedRecords = new SkippedRecords();
  const places = selectPlaces(readRecords(filePath), skippedRecords);

  const report = await database.runTransaction(async (transaction) => {
    await lockGazetteer(transaction);
    const replacedCount = await deletePlaces(transaction, source);
    const placeCount = await writePlaces(transaction, source, places, onProgress);
    const skipSummaries = skippedRecords.listSummaries();
    if (placeCount > 0) return { source, placeCount, replacedCount, skipSummaries };
    throw new ApiError(
      'INVALID_INPUT',
      [`cannot import ${source}: it has no usable place`, ...skipSummaries].join('\n'),
    );
  });
  await analyseGazetteer(database.executor);
  return report;
}
