import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateTip, calculateTotalAmount } from './money.ts';

it.each([
  [5.4, '3.00', '16'],
  [5.5, '3.00', '17'],
  [8.2, '7.50', '62'],
])('rounds the tip for %d km at %s half up to %s', (distanceKm, ratePerKm, expectedTip) => {
  expect(calculateTip(distanceKm, ratePerKm)).toBe(expectedTip);
});

it('agrees with integer arithmetic for any distance and rate', () => {
  const property = fc.property(fc.nat(50_000), fc.nat(10_000), (distanceCentiKm, ratePaise) => {
    const expectedTip = Math.floor((distanceCentiKm * ratePaise + 5000) / 10_000);

    expect(calculateTip(distanceCentiKm / 100, (ratePaise / 100).toFixed(2))).toBe(String(expectedTip));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('adds the fare and the tip', () => {
  expect(calculateTotalAmount('92.50', '16')).toBe('108.50');
});
