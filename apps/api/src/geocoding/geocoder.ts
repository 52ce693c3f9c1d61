import type { Address, Coordinates, GeocodeResult } from '@tipahiya/shared';

export abstract class Geocoder {
  /** Returns the matches for `query`, best first. `origin` is the rider's position, when known. */
  abstract searchAddresses(query: string, origin: Coordinates | null): Promise<GeocodeResult[]>;

  /** Returns `point` with a label for it. */
  abstract findAddress(point: Coordinates): Promise<Address>;

  /** Returns the polyline to draw: a straight line, because there is no road graph. */
  getRoute(from: Coordinates, to: Coordinates): Coordinates[] {
    return [from, to];
  }
}
