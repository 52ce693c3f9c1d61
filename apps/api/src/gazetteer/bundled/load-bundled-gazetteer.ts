import { BUNDLED_SOURCE, type Database } from '@tipahiya/database';
import { analyseGazetteer, hasPlaces, lockGazetteer } from '../gazetteer.repository.ts';
import { indexPlace, type IndexedPlace } from '../index-place.ts';
import { writePlaces } from '../write-places.ts';
import { readAirports } from './airports.ts';
import { listPinCodePlaces, readPostOffices } from './post-offices.ts';
import { readTowns } from './towns.ts';

async function* readBundledPlaces(): AsyncGenerator<IndexedPlace> {
  const offices = await readPostOffices();
  const towns = await readTowns(offices.map((office) => office.district));
  for (const place of [...towns, ...(await readAirports()), ...offices, ...listPinCodePlaces(offices)]) {
    const indexedPlace = indexPlace(place);
    if (indexedPlace.searchNames.length > 0) yield indexedPlace;
  }
}

/** Loads India's post offices, PIN codes, towns and airports, unless it has before. Returns the number added. */
export async function loadBundledGazetteer(database: Database): Promise<number> {
  const placeCount = await database.runTransaction(async (transaction) => {
    await lockGazetteer(transaction);
    if (await hasPlaces(transaction, BUNDLED_SOURCE)) return 0;
    return writePlaces(transaction, BUNDLED_SOURCE, readBundledPlaces());
  });
  if (placeCount > 0) await analyseGazetteer(database.executor);
  return placeCount;
}
