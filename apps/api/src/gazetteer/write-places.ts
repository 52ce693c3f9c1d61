import type { Executor } from '@tipahiya/database';
import { buildPhoneticKey } from '../geocoding/text/spelling.ts';
import { isCorrectableWord } from '../geocoding/text/words.ts';
import { insertDictionaryEntries, insertPlaces, type DictionaryEntry } from './gazetteer.repository.ts';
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

/** Inserts `places` and their dictionary words in batches, and returns the number of places. */
export async function writePlaces(
  transaction: Executor,
  source: string,
  places: Iterable<IndexedPlace> | AsyncIterable<IndexedPlace>,
  onProgress?: (placeCount: number) => void,
): Promise<number> {
  const writtenKeys = new Set<string>();
  let placeCount = 0;
  const writeBatch = async (batch: IndexedPlace[]): Promise<void> => {
    await insertPlaces(transaction, source, batch);
    await insertDictionaryEntries(transaction, collectDictionaryEntries(batch, writtenKeys));
    placeCount += batch.length;
    onProgress?.(placeCount);
  };

  const pendingPlaces: IndexedPlace[] = [];
  for await (const place of places) {
    pendingPlaces.push(place);
    if (pendingPlaces.length === BATCH_SIZE) await writeBatch(pendingPlaces.splice(0));
  }
  await writeBatch(pendingPlaces);
  return placeCount;
}
