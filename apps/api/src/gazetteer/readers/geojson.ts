import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { JSONParser } from '@streamparser/json-node';
import type { PlaceKind } from '@tipahiya/database';
import { ApiError, type Coordinates } from '@tipahiya/shared';
import { z } from 'zod';
import { calculateCentre, getMiddleItem, MISSING_POINT, parseDegrees } from '../geometry.ts';
import type { SourcePlace, SourceRecord } from '../source-place.ts';
import { FIELD_NAMES, findKind } from './categories.ts';
import { describeTags, type Tags } from './osm-tags.ts';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

/** Returns the positions in the `coordinates` of any geometry type, however deeply it nests them. */
function listPoints(coordinates: unknown): Coordinates[] {
  if (!Array.isArray(coordinates)) return [];
  const [lng, lat] = coordinates as unknown[];
  if (Array.isArray(lng)) return coordinates.flatMap(listPoints);
  return [{ lat: parseDegrees(String(lat)), lng: parseDegrees(String(lng)) }];
}

function locateFeature({ geometry }: Feature): Coordinates {
  const points = listPoints(geometry?.coordinates);
  return geometry?.type.endsWith('Polygon')
    ? calculateCentre(points)
    : (getMiddleItem(points) ?? MISSING_POINT);
}

function convertToTags({ properties }: Feature): Tags {
  const entries = Object.entries(properties ?? {}).flatMap(([key, value]): [string, string][] =>
    (typeof value === 'string' && value !== '') || typeof value === 'number'
      ? [[key.toLowerCase(), String(value)]]
      : [],
  );
  return Object.fromEntries(entries);
}

function findField(tags: Tags, field: keyof typeof FIELD_NAMES): string | undefined {
  return FIELD_NAMES[field]
    .flatMap((name) => [name, name.replace(' ', '_'), name.replace(' ', '')])
    .map((key) => tags[key])
    .find((value) => value !== undefined);
}

/** Reads the properties as OpenStreetMap tags, which many files have, or else like the columns of a CSV file. */
function convertFeature(feature: Feature, fileKind: PlaceKind | undefined): SourcePlace {
  const tags = convertToTags(feature);
  const fieldTags = {
    name: findField(tags, 'name'),
    alt_name: findField(tags, 'aliases'),
    'addr:postcode': findField(tags, 'pinCode'),
  };
  const defaultKind = findKind(findField(tags, 'category') ?? '') ?? fileKind;
  return { ...describeTags({ ...fieldTags, ...tags }, defaultKind), ...locateFeature(feature) };
}

export async function* readGeoJson(filePath: string): AsyncGenerator<SourceRecord> {
  const fileKind = findKind(basename(filePath));
  const parser = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  const input = createReadStream(filePath);
  input.on('error', (error) => parser.destroy(error)).pipe(parser);

  let featureCount = 0;
  try {
    for await (const { value } of parser as AsyncIterable<{ value: unknown }>) {
      featureCount += 1;
      const position = `feature ${featureCount}`;
      const feature = featureSchema.safeParse(value);
      yield feature.success
        ? { position, place: convertFeature(feature.data, fileKind) }
        : { position, skipReason: 'not a GeoJSON feature' };
    }
  } finally {
    input.destroy();
  }
  if (featureCount === 0)
    throw new ApiError('INVALID_INPUT', 'expected a GeoJSON FeatureCollection with features');
}
