import type { Executor } from '@tipahiya/database';
import { buildPhoneticKey } from '../geocoding/text/spelling.ts';
import { isCorrectableWord } from '../geocoding/text/words.ts';
import { insertBatch, type DictionaryEntry, type PlaceBatch } from './gazetteer.repository.ts';
import type { IndexedPlace } from './index-place.ts';

const BATCH_SIZE = 2000;

/** Returns the dictionary entries of `places` that are not in `writtenKeys`, and adds them to it. */
function collectDictionaryEntries(places: IndexedPlace[], writtenKeys: Set<string>): DictionaryEntry[] {
  const entries: DictionaryEntry[] = [];
  for (const { dictionaryWords, lat, lng } of places) {
    const latDegree = Math.floor(lat);
    const lngDegree = Math.floor(lng);
    for (const word of dictionaryWords.filter(isCorrectableWord)) {
      const key = [word, latDegree, lngDegree].join();
      if (writtenKeys.has(key)) continue;
      writtenKeys.add(key);
      entries.push({ word, phoneticKey: buildPhoneticKey(word), latDegree, lngDegree });
    }
  }
  return entries;
}

async function readBatch(places: AsyncIterator<IndexedPlace>): Promise<IndexedPlace[]> {
  const batch: IndexedPlace[] = [];
  while (batch.length < BATCH_SIZE) {
    const result = await places.next();
    if (result.done) break;
    batch.push(result.value);
  }
  return batch;
}

/** Inserts `places` and their dictionary words in batches, and returns the number of places. */
export async function writePlaces(
  transaction: Executor,
  source: string,
  places: AsyncIterator<IndexedPlace>,
  onProgress?: (placeCount: number) => void,
): Promise<number> {
  const writtenKeys = new Set<string>();
  const prepareBatch = async (): Promise<PlaceBatch> => {
    const batchPlaces = await readBatch(places);
    return { places: batchPlaces, dictionaryEntries: collectDictionaryEntries(batchPlaces, writtenKeys) };
  };

  let placeCount = 0;
  let batch = await prepareBatch();
  while (batch.places.length > 0) {
    placeCount += batch.places.length;
    // PostgreSQL inserts one batch while this process prepares the next.
    [, batch] = await Promise.all([insertBatch(transaction, source, batch), prepareBatch()]);
    onProgress?.(placeCount);
  }
  return placeCount;
}
