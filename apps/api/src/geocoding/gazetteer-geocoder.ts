import type { Database } from '@tipahiya/database';
import {
  calculateRouteDistanceKm,
  type Address,
  type Coordinates,
  type GeocodeResult,
} from '@tipahiya/shared';
import { Geocoder } from './geocoder.ts';
import { labelPlaces, labelPoint } from './labels/labels.ts';
import { searchPlaces } from './search/search-places.ts';

/** Answers from the gazetteer in PostgreSQL. It keeps nothing in memory, so an import takes effect at once. */
export class GazetteerGeocoder extends Geocoder {
  constructor(private readonly database: Database) {
    super();
  }

  async searchAddresses(query: string, origin: Coordinates | null): Promise<GeocodeResult[]> {
    const { executor } = this.database;
    const places = await labelPlaces(executor, await searchPlaces(executor, query, origin));
    return places.map((place) => ({
      ...place,
      distanceKm: origin === null ? null : calculateRouteDistanceKm(origin, place),
    }));
  }

  async findAddress(point: Coordinates): Promise<Address> {
    return { ...point, text: await labelPoint(this.database.executor, point) };
  }
}
