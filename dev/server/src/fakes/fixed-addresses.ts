import {
  calculateRouteDistanceKm,
  type Address,
  type Coordinates,
  type GeocodeResult,
} from '@tipahiya/shared';

const LOCALITY = 'Bengaluru';
const MAX_LABEL_DISTANCE_KM = 1;

const FIXED_POINTS = [
  { name: 'Koramangala', lat: 12.9352, lng: 77.6245 },
  // 4.00 km from Koramangala.
  { name: 'Indiranagar', lat: 12.9688, lng: 77.6377 },
  { name: 'HSR Layout', lat: 12.9116, lng: 77.6389 },
  { name: 'Jayanagar', lat: 12.9293, lng: 77.5824 },
  { name: 'MG Road', lat: 12.9755, lng: 77.6068 },
  { name: 'Majestic Bus Station', lat: 12.9776, lng: 77.5727 },
  { name: 'Whitefield', lat: 12.9698, lng: 77.75 },
  { name: 'Kempegowda International Airport', lat: 13.1986, lng: 77.7066 },
];

export function searchFixedAddresses(query: string, origin: Coordinates | null): GeocodeResult[] {
  return FIXED_POINTS.filter((point) => point.name.toLowerCase().includes(query.toLowerCase())).map(
    (point) => ({
      ...point,
      locality: LOCALITY,
      text: `${point.name}, ${LOCALITY}`,
      distanceKm: origin && calculateRouteDistanceKm(origin, point),
    }),
  );
}

export function findFixedAddress({ lat, lng }: Coordinates): Address {
  const nearbyPoint = FIXED_POINTS.find(
    (point) => calculateRouteDistanceKm({ lat, lng }, point) <= MAX_LABEL_DISTANCE_KM,
  );
  return { lat, lng, text: nearbyPoint ? `Near ${nearbyPoint.name}, ${LOCALITY}` : LOCALITY };
}
