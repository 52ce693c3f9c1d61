import { calculateDistanceKm } from '@tipahiya/shared';
import { AREA_KINDS, PLACE_KINDS } from '../place-kinds.ts';
import type { Place } from '../place.ts';
import { buildPhoneticKey } from '../text/spelling.ts';

const SAME_PLACE_KM = 0.4;
/** For two records of one road, locality or airport, whose points can lie anywhere in it. */
const SAME_EXTENT_KM = 3;
/** About one bundled post office in ten is over 5 km from where it should be. */
const MISPLACED_RECORD_KM = 12;

/** Returns a key that is equal for "Indira Nagar" and "Indiranagara Metro Station". */
function buildNameKey({ searchNames, kind }: Place): string {
  const words = (searchNames[0] ?? '')
    .split(' ')
    .filter((word) => !PLACE_KINDS[kind].impliedWords.includes(word));
  const text = words.join('');
  return buildPhoneticKey(text) + text.replace(/\D/g, '');
}

function isArea(place: Place): boolean {
  return AREA_KINDS.includes(place.kind) || place.kind === 'airport';
}

function getMergeDistanceKm(kept: Place, other: Place): number {
  if (isArea(kept) && isArea(other)) return other.isImported ? SAME_EXTENT_KM : MISPLACED_RECORD_KM;
  return kept.kind === 'road' && other.kind === 'road' ? SAME_EXTENT_KM : SAME_PLACE_KM;
}

function isDuplicate(kept: Place, other: Place): boolean {
  if (calculateDistanceKm(kept, other) > getMergeDistanceKm(kept, other)) return false;
  // Files disagree on the name of a renamed station, but two stations are never this close.
  const areStations = kept.kind === 'railway_station' && other.kind === 'railway_station';
  return areStations || buildNameKey(kept) === buildNameKey(other);
}

/** Returns the first `maxCount` of `places` that are not another record of an earlier one. */
export function removeDuplicates(places: Place[], maxCount: number): Place[] {
  const keptPlaces: Place[] = [];
  for (const place of places) {
    if (keptPlaces.length === maxCount) break;
    if (!keptPlaces.some((kept) => isDuplicate(kept, place))) keptPlaces.push(place);
  }
  return keptPlaces;
}
