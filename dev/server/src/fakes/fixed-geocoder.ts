import { Geocoder } from '@tipahiya/api';
import type { Address, Coordinates, GeocodeResult } from '@tipahiya/shared';
import { findFixedAddress, searchFixedAddresses } from './fixed-addresses.ts';

export class FixedGeocoder extends Geocoder {
  searchAddresses(query: string, origin: Coordinates | null): Promise<GeocodeResult[]> {
    return Promise.resolve(searchFixedAddresses(query, origin));
  }

  findAddress(point: Coordinates): Promise<Address> {
    return Promise.resolve(findFixedAddress(point));
  }
}
