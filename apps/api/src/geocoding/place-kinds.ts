import type { PlaceKind } from '@tipahiya/database';

interface PlaceKindRules {
  /** The default for a place whose source says nothing more. */
  importance: number;
  /** Words that a rider may add to the name, as in "Bandra station". */
  impliedWords: string[];
  /** How far away another place can be, and still have this one in its address. */
  radiusKm: number;
}

export const PLACE_KINDS: Record<PlaceKind, PlaceKindRules> = {
  city: { importance: 1, impliedWords: ['city'], radiusKm: 35 },
  locality: { importance: 0.75, impliedWords: ['area', 'village'], radiusKm: 3 },
  post_office: { importance: 0.4, impliedWords: ['post', 'office'], radiusKm: 2.5 },
  pin_code: { importance: 0.7, impliedWords: [], radiusKm: 4 },
  airport: { importance: 0.45, impliedWords: ['airport', 'international', 'terminal'], radiusKm: 3 },
  railway_station: { importance: 0.7, impliedWords: ['railway', 'station', 'junction'], radiusKm: 0.7 },
  metro_station: { importance: 0.68, impliedWords: ['metro', 'station'], radiusKm: 0.7 },
  bus_station: {
    importance: 0.6,
    impliedWords: ['bus', 'station', 'stand', 'stop', 'terminal', 'busstand', 'busstop'],
    radiusKm: 0.7,
  },
  bus_stop: { importance: 0.4, impliedWords: ['bus', 'stand', 'stop', 'busstand', 'busstop'], radiusKm: 0.7 },
  road: { importance: 0.3, impliedWords: ['road'], radiusKm: 0.7 },
  hospital: { importance: 0.5, impliedWords: ['hospital'], radiusKm: 0.5 },
  mall: { importance: 0.55, impliedWords: ['mall'], radiusKm: 0.5 },
  other: { importance: 0.2, impliedWords: [], radiusKm: 0.3 },
};

/** The kinds that an address names after the landmark. */
export const AREA_KINDS: PlaceKind[] = ['city', 'locality', 'post_office', 'pin_code'];

/** Riders know only the more important places by their initials. */
export const MIN_ABBREVIATED_IMPORTANCE = 0.45;
