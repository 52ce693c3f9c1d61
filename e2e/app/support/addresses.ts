import { KM_PER_LATITUDE_DEGREE, type Address, type Coordinates } from '@tipahiya/shared';

export function getPointNorthOf(origin: Coordinates, distanceKm: number): Coordinates {
  return { lat: origin.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: origin.lng };
}

/** Also the initial position of every phone. */
export const PICKUP: Address = { lat: 12.9352, lng: 77.6245, text: 'Koramangala, Bengaluru' };
/** 4.00 km from `PICKUP`. The fixed geocoder knows both. */
export const DROP: Address = { lat: 12.9688, lng: 77.6377, text: 'Indiranagar, Bengaluru' };
