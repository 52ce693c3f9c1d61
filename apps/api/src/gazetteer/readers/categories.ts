import type { PlaceKind } from '@tipahiya/database';

/** Names of the column or property that holds each value, most specific first. */
export const FIELD_NAMES = {
  name: [
    'stop name',
    'name',
    'place name',
    'station name',
    'ward name',
    'place',
    'landmark',
    'title',
    'locality',
  ],
  category: ['category', 'kind', 'type', 'fclass'],
  aliases: ['aliases', 'alias', 'alt name', 'other names', 'local name'],
  pinCode: ['pin code', 'pin', 'postcode', 'postal code'],
} as const;

/** The first pattern that matches applies. */
const KIND_PATTERNS: [RegExp, PlaceKind][] = [
  [/\b(metro|subway|monorail)\b/, 'metro_station'],
  [/\b(rail|railway|train)s?\b/, 'railway_station'],
  [/\bstops?\b/, 'bus_stop'],
  [/\bbus\b/, 'bus_station'],
  [/\b(airport|aerodrome)s?\b/, 'airport'],
  [/\bhospitals?\b/, 'hospital'],
  [/\bmalls?\b/, 'mall'],
  [/\b(road|street)s?\b/, 'road'],
  [/\b(locality|localities|(area|suburb|neighbou?rhood|ward|village|town)s?)\b/, 'locality'],
  [/^city$/, 'city'],
];

/** Returns the kind that a category ("Metro") or a file name ("railway-stations.geojson") names. */
export function findKind(text: string): PlaceKind | undefined {
  const words = text.toLowerCase().replaceAll('_', ' ');
  return KIND_PATTERNS.find(([pattern]) => pattern.test(words))?.[1];
}
