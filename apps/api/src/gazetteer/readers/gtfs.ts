import { createReadStream } from 'node:fs';
import { posix } from 'node:path';
import { ApiError } from '@tipahiya/shared';
import yauzl from 'yauzl';
import { readCsvRows, type OpenStream } from '../../csv/csv-reader.ts';
import { addToGroup } from '../groups.ts';
import type { SourceRecord } from '../source-place.ts';
import { readPlaceRows } from './place-csv.ts';

const TRANSLATION_LAYOUT = {
  aliases: {
    field: ['field name'],
    recordId: ['record id'],
    fieldValue: ['field value'],
    translation: ['translation'],
  },
  requiredColumns: ['translation'],
} as const;

/** Returns the translated stop names. GTFS identifies the stop either by its id or by its name. */
async function readTranslations(openStream: OpenStream): Promise<Map<string, string[]>> {
  const translations = new Map<string, string[]>();
  for await (const { values } of readCsvRows(openStream, TRANSLATION_LAYOUT)) {
    if (values.field === 'stop_name')
      addToGroup(translations, values.recordId || values.fieldValue, values.translation);
  }
  return translations;
}

export async function* readGtfsZip(filePath: string): AsyncGenerator<SourceRecord> {
  const zipFile = await yauzl.openPromise(filePath, { autoClose: false });
  try {
    const openersByName = new Map<string, OpenStream>();
    for await (const entry of zipFile.eachEntry()) {
      openersByName.set(posix.basename(entry.fileName), () => zipFile.openReadStreamPromise(entry));
    }
    const openStops = openersByName.get('stops.txt');
    if (!openStops) throw new ApiError('INVALID_INPUT', 'the zip has no stops.txt, so it is not a GTFS feed');
    const openTranslations = openersByName.get('translations.txt');
    yield* readPlaceRows(
      openStops,
      'bus_stop',
      openTranslations && (await readTranslations(openTranslations)),
    );
  } finally {
    zipFile.close();
  }
}

export function readGtfsStops(filePath: string): AsyncIterable<SourceRecord> {
  return readPlaceRows(() => createReadStream(filePath), 'bus_stop');
}
