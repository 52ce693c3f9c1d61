import { expect, it } from 'vitest';
import { calculateDistanceKm, findRouteErrorCode, KM_PER_LATITUDE_DEGREE } from './distance.ts';

it('measures 290 km from Bengaluru to Chennai', () => {
  expect(calculateDistanceKm({ lat: 12.9716, lng: 77.5946 }, { lat: 13.0827, lng: 80.2707 })).toBeCloseTo(
    290.2,
    1,
  );
});

it.each([
  [0.049, 'ROUTE_TOO_SHORT'],
  [0.051, null],
  [199.9, null],
  [200.1, 'ROUTE_TOO_LONG'],
])('gives a route of %d km the error code %s', (distanceKm, expectedCode) => {
  const drop = { lat: 12 + distanceKm / KM_PER_LATITUDE_DEGREE, lng: 77 };

  expect(findRouteErrorCode({ lat: 12, lng: 77 }, drop)).toBe(expectedCode);
});
