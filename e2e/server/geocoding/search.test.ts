import { join } from 'node:path';
import { importGazetteerFile } from '@tipahiya/api';
import { MAX_ADDRESS_TEXT_LENGTH } from '@tipahiya/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { server } from '../support/test-server.ts';
import {
  findFirstResult,
  importFixture,
  ORIGIN,
  rider,
  searchNames,
  serverDatabase,
  useGazetteerServer,
} from './gazetteer.ts';

useGazetteerServer();
beforeAll(async () => {
  await importGazetteerFile(server.database, join(import.meta.dirname, 'places.csv'));
});

describe('spelling', () => {
  it.each([
    ['a prefix', 'koram', 'Koramangala'],
    ['a misspelt prefix', 'koramng', 'Koramangala'],
    ['a missing vowel', 'koramangla 5th block', 'Koramangala 5th Block'],
    ['another spelling of a sound', 'yeshwanthpura', 'Yesvantpur'],
    ['a wrong first letter', 'loramangala', 'Koramangala'],
    ['swapped letters', 'whitefeild', 'Whitefield'],
    ['a split word', 'indra nagar', 'Indiranagar'],
    ['joined words', 'janakpuri', 'Janak Puri'],
    ['another word order', '5th block koramangala', 'Koramangala 5th Block'],
    ['a number in words', 'koramangala fifth block', 'Koramangala 5th Block'],
    ['initials without dots', 'jp nagar', 'J. P. Nagar'],
    ['the initials of a long name', 'mg rd', 'Mahatma Gandhi Road Metro Station'],
    ['an acronym', 'kia', 'Kempegowda International Airport'],
    ['an abbreviation', 'church st', 'Church Street'],
    ['an alias', 'ulsoor', 'Halasuru'],
    ['the old name of a city', 'bangalore', 'Bengaluru'],
    ['Kannada', 'ಕೋರಮಂಗಲ 5ನೇ ಬ್ಲಾಕ್', 'Koramangala 5th Block'],
    ['Hindi', 'यशवंतपुर रेलवे स्टेशन', 'Yesvantpur Railway Station'],
    ['initials in Hindi', 'जे पी नगर', 'J. P. Nagar'],
    ['Tamil', 'இந்திரா நகர்', 'Indiranagar'],
    ['Telugu', 'కోరమంగల', 'Koramangala'],
    ['Bengali', 'জনকপুরী', 'Janak Puri'],
  ])('finds a place by %s', async (_kind, query, expectedName) => {
    expect(await findFirstResult(query)).toMatchObject({ name: expectedName });
  });

  it('completes a prefix that is also a stop word', async () => {
    await importFixture('forts.csv', 'name,lat,lng\nFort Gardens,13.1,77.4');

    expect(await searchNames('for')).toEqual(['Fort Gardens']);
  });
});

describe('ranking', () => {
  it.each([
    ['yesvantpur rly stn', 'Yesvantpur Railway Station'],
    ['yesvantpur metro', 'Yesvantpur Metro Station'],
  ])('takes the kind of place from "%s"', async (query, expectedName) => {
    expect(await findFirstResult(query)).toMatchObject({ name: expectedName });
  });

  it('prefers the nearer of two places with one name', async () => {
    expect(await findFirstResult('1st cross road', { lat: 12.97, lng: 77.76 })).toMatchObject({
      lng: 77.752,
    });
  });

  it.each([
    'lakeview hospital whitefield',
    'Whitefield Lakeview Hospital',
    'opp. Lakeview Hospital, Whitefield, Bangalore',
    'Flat 302, 3rd floor, near Lakeview Hospital, Whitefield, Bengaluru, Karnataka, India',
  ])('prefers the place in the area that "%s" names', async (query) => {
    expect(await findFirstResult(query)).toMatchObject({ text: 'Lakeview Hospital, Whitefield' });
  });

  it('prefers a locality to the city that follows it', async () => {
    expect(await findFirstResult('indiranagar, bengaluru')).toMatchObject({ name: 'Indiranagar' });
  });

  it('falls back to the locality of an unknown building', async () => {
    expect(await findFirstResult('#12, Zenith Heights, HSR Layout, Bangalore')).toMatchObject({
      name: 'HSR Layout',
    });
  });

  it('prefers a distant city to a near road that is named after it', async () => {
    expect(await searchNames('mysore')).toEqual(['Mysuru', 'Mysore Road']);
  });
});

describe('results', () => {
  it('has the locality and the distance', async () => {
    expect(await findFirstResult('gokul sweets')).toEqual({
      name: 'Gokul Sweets',
      locality: 'Koramangala',
      text: 'Gokul Sweets, Koramangala',
      lat: 12.9365,
      lng: 77.6265,
      distanceKm: 5.43,
    });
  });

  it('merges the records of one place', async () => {
    expect(await searchNames('lakeview hospital')).toEqual(['Lakeview Hospital', 'Lakeview Hospital']);
  });

  it('leaves out a place over 200 km away', async () => {
    expect(await searchNames('kudremukh')).toEqual([]);
  });

  it('searches everywhere when the request has no position', async () => {
    const results = await rider.requestBody('GET', '/geocode/search?query=kudremukh');

    expect(results).toMatchObject([{ name: 'Kudremukh', distanceKm: null }]);
  });

  it('cuts the text to the length of an address', async () => {
    await importFixture('long.csv', `name,lat,lng\n${'Vivekananda '.repeat(16)},12.93,77.63`);

    expect((await findFirstResult('vivekananda')).text).toHaveLength(MAX_ADDRESS_TEXT_LENGTH);
  });

  it.each([
    'z',
    '...',
    '🛺',
    "') | !(z:* & \\",
    '100%_',
    '北京',
    'xqzwv',
    'z'.repeat(200),
    'zq, '.repeat(50),
  ])('has none for %j', async (query) => {
    expect(await rider.searchAddresses(query, ORIGIN)).toEqual([]);
  });

  it('has places of the kind for a generic word alone', async () => {
    expect(await findFirstResult('hospital')).toMatchObject({ name: 'Lakeview Hospital' });
  });

  it('come from connections that cannot choose a sequential scan', async () => {
    expect((await serverDatabase.pool.query('SHOW enable_seqscan')).rows).toEqual([
      { enable_seqscan: 'off' },
    ]);
  });
});

describe('pin labels', () => {
  it.each([
    ['beside a shop', { lat: 12.9366, lng: 77.6265 }, 'Near Gokul Sweets, Koramangala'],
    ['beside a station', { lat: 13.0241, lng: 77.55 }, 'Near Yesvantpur Railway Station'],
    ['outside a village', { lat: 14.45, lng: 79 }, 'Near Kudremukh'],
    ['far from every place', { lat: 27.123456, lng: 70.5 }, 'Pin at 27.1235, 70.5000'],
    ['at a pole', { lat: 90, lng: 180 }, 'Pin at 90.0000, 180.0000'],
  ])('labels a pin %s, and does not move it', async (_location, point, expectedText) => {
    expect(await rider.findAddress(point)).toEqual({ ...point, text: expectedText });
  });
});
