import { expect, it } from 'vitest';
import { estimateArrivalMinutes, estimateMeterFareRange } from './estimates.ts';

const TARIFF = { minimumFare: '36.00', minimumFareDistanceKm: 2, ratePerKm: '18.00' };

it('prices a 4 km route as 4.6 to 5.8 km of road', () => {
  expect(estimateMeterFareRange(4, TARIFF)).toEqual({ minFare: '83', maxFare: '104' });
});

it('charges the minimum fare for a route within its distance', () => {
  expect(estimateMeterFareRange(1, TARIFF)).toEqual({ minFare: '36', maxFare: '36' });
});

it.each([
  [0, 1],
  [1, 4],
  [3, 13],
])('estimates the arrival from %d km as %d min', (distanceKm, expectedMinutes) => {
  expect(estimateArrivalMinutes(distanceKm)).toBe(expectedMinutes);
});
