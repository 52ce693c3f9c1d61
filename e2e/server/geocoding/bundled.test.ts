import { loadBundledGazetteer } from '@tipahiya/api';
import { calculateDistanceKm } from '@tipahiya/shared';
import { beforeAll, expect, it } from 'vitest';
import { server } from '../support/test-server.ts';
import { findFirstResult, importFixture, ORIGIN, rider, useGazetteerServer } from './gazetteer.ts';

useGazetteerServer();
beforeAll(async () => {
  await loadBundledGazetteer(server.database);
});

it.each([
  ['Koramangala', 'Koramangala, Bengaluru', { lat: 12.935, lng: 77.624 }],
  ['HSR Layout', 'HSR Layout, Bengaluru', { lat: 12.912, lng: 77.639 }],
  ['bangalore 560 034', /^560034, .*Bengaluru$/, { lat: 12.93, lng: 77.63 }],
  ['airport', /^Kempegowda International Airport/, { lat: 13.198, lng: 77.706 }],
])('finds "%s" in the bundled data', async (query, expectedText, expectedPoint) => {
  const result = await findFirstResult(query);

  expect(result.text).toMatch(expectedText);
  expect(calculateDistanceKm(result, expectedPoint)).toBeLessThan(1.5);
});

it.each([
  ['koramangala 6th block', 'Koramangala VI Block', ORIGIN],
  ['gondavale bk', 'Gondavale BK', { lat: 17.68, lng: 74.02 }],
])('expands "Bk" only after a numeral: "%s" finds %s', async (query, expectedName, origin) => {
  const [result] = await rider.searchAddresses(query, origin);

  expect(result.name).toBe(expectedName);
});

it('loads the bundled data only once', async () => {
  expect(await loadBundledGazetteer(server.database)).toBe(0);
});

it('shows an imported locality in place of the bundled one', async () => {
  await importFixture('localities.csv', 'name,lat,lng\nBanaswadi,13.04,77.68');

  const results = await rider.searchAddresses('banaswadi', ORIGIN);

  expect(results.filter(({ name }) => name === 'Banaswadi')).toMatchObject([{ lat: 13.04, lng: 77.68 }]);
});
