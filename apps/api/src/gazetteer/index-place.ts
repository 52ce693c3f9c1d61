import type { PlaceKind } from '@tipahiya/database';
import type { Coordinates } from '@tipahiya/shared';
import { MIN_ABBREVIATED_IMPORTANCE, PLACE_KINDS } from '../geocoding/place-kinds.ts';
import { listAbbreviations, listWordForms } from '../geocoding/text/words.ts';
import { listSearchNames } from './names.ts';
import type { SourcePlace } from './source-place.ts';

export interface IndexedPlace extends Coordinates {
  name: string;
  kind: PlaceKind;
  importance: number;
  district: string | undefined;
  pinCode: string;
  searchNames: string[];
  wordCount: number;
  /** The words that a misspelt query can find too. */
  dictionaryWords: string[];
  /** The words that a query finds only as they are. */
  abbreviations: string[];
}

export function indexPlace(place: SourcePlace): IndexedPlace {
  const { name, kind, lat, lng, district, aliases = [], importance = PLACE_KINDS[kind].importance } = place;
  const searchNames = listSearchNames([name, ...aliases]);
  const wordLists = searchNames.map((searchName) => searchName.split(' '));
  const abbreviations = importance >= MIN_ABBREVIATED_IMPORTANCE ? wordLists.flatMap(listAbbreviations) : [];
  return {
    name,
    kind,
    importance,
    district,
    pinCode: place.pinCode?.replace(/\s/g, '') ?? '',
    lat,
    lng,
    searchNames,
    wordCount: Math.min(...wordLists.map((words) => words.length)),
    dictionaryWords: [
      ...wordLists.flatMap(listWordForms).map((form) => form.text),
      ...PLACE_KINDS[kind].impliedWords,
    ],
    abbreviations: abbreviations.map((form) => form.text),
  };
}
