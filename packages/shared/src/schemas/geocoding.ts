import { z } from 'zod';
import { parseGeocodeQuery } from '../input/text.ts';
import { coordinatesSchema, createParsedStringSchema, latitudeSchema, longitudeSchema } from './common.ts';

// z.coerce.number() would read an empty query parameter as 0.
const numericParameterSchema = z.string().trim().min(1).transform(Number);
const latitudeParameterSchema = numericParameterSchema.pipe(latitudeSchema);
const longitudeParameterSchema = numericParameterSchema.pipe(longitudeSchema);

export const reverseGeocodeQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lng: longitudeParameterSchema,
});

export const geocodeSearchQuerySchema = reverseGeocodeQuerySchema
  .partial()
  .extend({ query: createParsedStringSchema(parseGeocodeQuery) })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'expected both lat and lng, or neither',
  );
export type GeocodeSearchQuery = z.infer<typeof geocodeSearchQuerySchema>;

export const geocodeResultSchema = coordinatesSchema
  .extend({
    text: z.string().describe('The name and the locality, for Address.text'),
    name: z.string(),
    locality: z.string().describe('Empty when unknown'),
    distanceKm: z.number().nullable().describe('From lat and lng of the request; null without them'),
  })
  .meta({ id: 'GeocodeResult' });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const routeQuerySchema = z.object({
  fromLat: latitudeParameterSchema,
  fromLng: longitudeParameterSchema,
  toLat: latitudeParameterSchema,
  toLng: longitudeParameterSchema,
});
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const routeResponseSchema = z.object({ points: z.array(coordinatesSchema) });
export type RouteResponse = z.infer<typeof routeResponseSchema>;
