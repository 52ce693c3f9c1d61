import { calculateDistanceKm } from '@tipahiya/shared';
import { formatName } from '../labels/format-name.ts';
import { AREA_KINDS } from '../place-kinds.ts';
import type { Place } from '../place.ts';
import { foldSpelling } from '../text/spelling.ts';
import { splitWords } from '../text/words.ts';

const SAME_PLACE_KM = 0.7;
/** Files disagree on the name of a renamed station, so two this close are one whatever their names. */
const SAME_STATION_KM = 0.2;
/** For two records of one road, locality or airport, whose points can lie anywhere in it. */
const SAME_EXTENT_KM = 3;
/** About one bundled post office in ten is over 5 km from where it should be. */
const MISPLACED_RECORD_KM = 12;

/** Returns a key that is equal for "Indira Nagar" and "Indiranagara". */
function buildNameKey(place: Place): string {
  return foldSpelling(splitWords(formatName(place)).join('')).replace(/\B[aeiou]\B/g, '');
}

function isArea(place: Place): boolean {
  return AREA_KINDS.includes(place.kind) || place.kind === 'airport';
}

function getMergeDistanceKm(kept: Place, other: Place): number {
  if (isArea(kept) && isArea(other)) return other.isImported ? SAME_EXTENT_KM : MISPLACED_RECORD_KM;
  return kept.kind === 'road' && other.kind === 'road' ? SAME_EXTENT_KM : SAME_PLACE_KM;
}

function isDuplicate(kept: Place, other: Place): boolean {
  const distanceKm = calculateDistanceKm(kept, other);
  if (kept.kind === 'railway_station' && other.kind === kept.kind && distanceKm <= SAME_STATION_KM)
    return true;
  return distanceKm <= getMergeDistanceKm(kept, other) && buildNameKey(kept) === buildNameKey(other);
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
