import type { PlaceKind } from '@tipahiya/database';
import { PLACE_KINDS } from '../../geocoding/place-kinds.ts';
import type { SourcePlace } from '../source-place.ts';

export type Tags = Record<string, string | undefined>;
export type PlaceDescription = Omit<SourcePlace, 'lat' | 'lng'>;

const ALIAS_KEY_PATTERN =
  /^((alt|old|short|loc|official)_)?name(:(en|as|bn|gu|hi|kn|ml|mr|or|pa|ta|te|ur))?$|^iata$/;
const STATION_CODE_KEYS = ['ref', 'railway:ref', 'code'];
/** A place with a Wikidata or Wikipedia entry is better known than others of its kind. */
const NOTABILITY_BONUS = 0.12;

/** The first rule that matches applies. A rule without an importance takes the default of its kind. */
const TAG_RULES: [key: string, values: RegExp, kind: PlaceKind, importance?: number][] = [
  ['place', /^city$/, 'city'],
  ['place', /^(town|suburb|borough)$/, 'locality', 0.85],
  ['place', /^quarter$/, 'locality'],
  ['place', /^(neighbourhood|village)$/, 'locality', 0.6],
  ['place', /^(hamlet|locality)$/, 'locality', 0.45],
  ['boundary', /^administrative$/, 'locality', 0.55],
  ['aeroway', /^(aerodrome|terminal)$/, 'airport'],
  ['station', /^(subway|light_rail|monorail)$/, 'metro_station'],
  ['railway', /^(station|halt)$/, 'railway_station'],
  ['amenity', /^bus_station$/, 'bus_station'],
  ['highway', /^bus_stop$/, 'bus_stop'],
  ['amenity', /^hospital$/, 'hospital'],
  ['shop', /^mall$/, 'mall'],
  ['amenity', /^(university|college|marketplace|courthouse)$/, 'other', 0.5],
  ['tourism', /^(attraction|museum|zoo|theme_park)$/, 'other', 0.55],
  ['leisure', /^stadium$/, 'other', 0.55],
  ['natural', /^beach$/, 'other', 0.55],
  ['historic', /./, 'other', 0.4],
  ['junction', /^yes$/, 'other', 0.45],
  ['highway', /^(motorway|trunk|primary|secondary)$/, 'road', 0.45],
  ['highway', /./, 'road'],
  ['amenity', /^(place_of_worship|school|cinema|theatre|police)$/, 'other', 0.3],
  ['tourism', /^hotel$/, 'other', 0.3],
  ['leisure', /^(park|garden)$/, 'other', 0.35],
  ['landuse', /^(residential|commercial|retail|industrial|education)$/, 'other', 0.35],
];

/** Tells whether the tags describe a railway line, a drain or a power line, whose middle is no destination. */
export function isInfrastructureLine(tags: Tags): boolean {
  return (
    /^(rail|subway|light_rail|monorail|construction|proposed|abandoned)$/.test(tags.railway ?? '') ||
    /^(river|stream|canal|drain|ditch)$/.test(tags.waterway ?? '') ||
    tags.power === 'line' ||
    tags.highway === 'proposed'
  );
}

/** Reads OpenStreetMap tags. `defaultKind` applies when they match no rule. */
export function describeTags(tags: Tags, defaultKind: PlaceKind = 'other'): PlaceDescription {
  const rule = TAG_RULES.find(([key, values]) => values.test(tags[key] ?? ''));
  const [, , ruleKind, ruleImportance] = rule ?? [];
  const kind = ruleKind ?? defaultKind;
  const importance = ruleImportance ?? PLACE_KINDS[kind].importance;
  const isNotable = tags.wikidata !== undefined || tags.wikipedia !== undefined;
  const aliasKeys = Object.keys(tags).filter((key) => ALIAS_KEY_PATTERN.test(key));
  const codeKeys = kind === 'railway_station' ? STATION_CODE_KEYS : [];
  return {
    // Nobody asks for Gachibowli as "Ward 105 Gachibowli".
    name: (tags['name:en'] ?? tags.name ?? '').replace(/^ward (no\.? ?)?\d+\W+(?=\p{L})/iu, ''),
    kind,
    importance: Math.min(1, importance + (isNotable ? NOTABILITY_BONUS : 0)),
    aliases: [...codeKeys, ...aliasKeys].flatMap((key) => tags[key]?.split(';') ?? []),
    pinCode: tags['addr:postcode'],
  };
}
