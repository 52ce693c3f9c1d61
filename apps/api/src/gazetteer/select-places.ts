import { MAX_ADDRESS_TEXT_LENGTH, parseAddressText, type Coordinates } from '@tipahiya/shared';
import { isPinCode } from '../geocoding/text/words.ts';
import { calculateMedianPoint, isInIndia } from './geometry.ts';
import { addToGroup } from './groups.ts';
import { indexPlace, type IndexedPlace } from './index-place.ts';
import { correctCase } from './names.ts';
import type { SkippedRecords } from './skipped-records.ts';
import type { SourcePlace, SourceRecord } from './source-place.ts';

/** Records with the same names and kind in one square of this size, about 220 m, are one place. */
const DUPLICATE_CELL_DEGREES = 0.002;
/** Fewer addresses than this may all have a mistyped PIN code. */
const MIN_PIN_CODE_ADDRESS_COUNT = 5;

/** Returns `place` ready to insert, or the reason to skip it. */
function validatePlace(place: SourcePlace): IndexedPlace | string {
  const name = parseAddressText(place.name);
  if (!name.success)
    return name.reason === 'empty' ? 'no name' : `name over ${MAX_ADDRESS_TEXT_LENGTH} characters`;
  if (name.value.includes('\uFFFD')) return 'name is not valid UTF-8; save the file as UTF-8';
  if (Number.isNaN(place.lat + place.lng)) return 'coordinates are missing or not in decimal degrees';
  if (isInIndia({ lat: place.lng, lng: place.lat })) return 'latitude and longitude are swapped';
  if (!isInIndia(place)) return 'coordinates are outside India';

  const indexedPlace = indexPlace({ ...place, name: correctCase(name.value) });
  return indexedPlace.searchNames.length > 0 ? indexedPlace : 'name has no word to search by';
}

function buildDuplicateKey({ searchNames, kind, lat, lng }: IndexedPlace): string {
  return [
    searchNames,
    kind,
    Math.round(lat / DUPLICATE_CELL_DEGREES),
    Math.round(lng / DUPLICATE_CELL_DEGREES),
  ].join();
}

/** Yields the valid, distinct places of `records`, then a place for each PIN code that several of them have. */
export async function* selectPlaces(
  records: AsyncIterable<SourceRecord>,
  skippedRecords: SkippedRecords,
): AsyncGenerator<IndexedPlace> {
  const duplicateKeys = new Set<string>();
  const pointsByPinCode = new Map<string, Coordinates[]>();

  for await (const record of records) {
    const place = 'place' in record ? validatePlace(record.place) : record.skipReason;
    if (typeof place === 'string') {
      skippedRecords.addRecord(place, record.position);
    } else if (duplicateKeys.has(buildDuplicateKey(place))) {
      skippedRecords.addRecord('same name as a place next to it', record.position);
    } else {
      duplicateKeys.add(buildDuplicateKey(place));
      if (isPinCode(place.pinCode))
        addToGroup(pointsByPinCode, place.pinCode, { lat: place.lat, lng: place.lng });
      yield place;
    }
  }

  for (const [name, points] of pointsByPinCode) {
    if (points.length < MIN_PIN_CODE_ADDRESS_COUNT) continue;
    yield indexPlace({ name, kind: 'pin_code', ...calculateMedianPoint(points) });
  }
}
