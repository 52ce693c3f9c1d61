import { beforeEach, describe, expect, it } from 'vitest';
import { server } from '../support/test-server.ts';
import { encodeOsmPbf, encodeZip } from './binary-formats.ts';
import { findFirstResult, importFixture, searchNames, useGazetteerServer } from './gazetteer.ts';

const OSM_PBF = encodeOsmPbf([
  { id: 1, lat: 12.9, lng: 77.5 },
  { id: 2, lat: 12.9, lng: 77.52 },
  { id: 3, lat: 12.92, lng: 77.52 },
  { id: 4, lat: 12.92, lng: 77.5 },
  {
    id: 5,
    lat: 13,
    lng: 77.6,
    tags: { name: 'Hebbal', railway: 'station', ref: 'XYZ', 'name:hi': 'उत्तर द्वार' },
  },
  { id: 10, nodeIds: [1, 2, 3, 4, 1], tags: { name: 'Peacock Park', leisure: 'park' } },
  { id: 11, nodeIds: [1, 2, 3], tags: { name: 'Tamarind Road', highway: 'primary' } },
  { id: 12, nodeIds: [3, 4, 1], tags: { name: 'Violet Line', railway: 'subway' } },
  { id: 20, wayIds: [11, 12], tags: { name: 'Heron Lake', type: 'multipolygon' } },
  { id: 21, wayIds: [11], tags: { name: 'Violet Express', type: 'route' } },
]);

const STOPS = 'stop_id,stop_name,stop_lat,stop_lon\nS1,Tin Factory,12.99,77.66\nS2,Silk Board,12.91,77.62\n';
const GTFS_ZIP = encodeZip({
  'feed/stops.txt': STOPS,
  'feed/translations.txt':
    'table_name,field_name,language,translation,record_id\nstops,stop_name,kn,ರೇಷ್ಮೆ ಮಂಡಳಿ,S2\n',
});

function encodeGeoJson(properties, type = 'Point', coordinates = [77.6, 12.9]) {
  const feature = { type: 'Feature', properties, geometry: { type, coordinates } };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

function matchPoint(lat, lng) {
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

useGazetteerServer();
beforeEach(async () => {
  await server.runSql('DELETE FROM gazetteer_places');
});

describe('OpenStreetMap PBF', () => {
  it.each([
    ['a node', 'hebbal station', 13, 77.6],
    ['a station by its code', 'xyz', 13, 77.6],
    ['a place by its name in another language', 'उत्तर द्वार', 13, 77.6],
    ['an outline at its centre', 'peacock park', 12.91, 77.51],
    ['a road at a point on it', 'tamarind road', 12.9, 77.52],
    ['a multipolygon between its ways', 'heron lake', 12.91, 77.51],
  ])('finds %s', async (_element, query, lat, lng) => {
    await importFixture('city.osm.pbf', OSM_PBF);

    expect(await findFirstResult(query)).toMatchObject(matchPoint(lat, lng));
  });

  it('leaves out railway lines and routes', async () => {
    await importFixture('city.osm.pbf', OSM_PBF);

    expect(await searchNames('violet')).toEqual([]);
  });
});

describe('GTFS', () => {
  it.each([
    ['feed.zip', GTFS_ZIP],
    ['stops.txt', STOPS],
  ])('reads the stops of %s', async (fileName, content) => {
    await importFixture(fileName, content);

    expect(await findFirstResult('tin factory bus stop')).toMatchObject({
      name: 'Tin Factory',
      lat: 12.99,
      lng: 77.66,
    });
  });

  it('reads the translated names', async () => {
    await importFixture('feed.zip', GTFS_ZIP);

    expect(await searchNames('ರೇಷ್ಮೆ ಮಂಡಳಿ')).toEqual(['Silk Board']);
  });

  it('refuses a zip that is not a feed', async () => {
    await expect(importFixture('feed.zip', encodeZip({ 'notes.txt': 'text' }))).rejects.toThrow(
      'has no stops.txt',
    );
  });
});

describe('GeoJSON', () => {
  it('finds a ward by its name alone, at its centre', async () => {
    const ring = JSON.parse('[[77.5, 12.9], [77.6, 12.9], [77.6, 13], [77.5, 12.9]]');
    await importFixture('areas.geojson', encodeGeoJson({ WARD_NAME: 'Ward 12 Hoodi' }, 'Polygon', [ring]));

    expect(await findFirstResult('hoodi')).toMatchObject({ name: 'Hoodi', ...matchPoint(12.95, 77.55) });
  });

  it.each([
    ['OpenStreetMap tags', 'places.geojson', { railway: 'station', station: 'subway', note: null }],
    ['a category', 'places.geojson', { Category: 'Metro' }],
    ['the file name', 'metro_stations.geojson', {}],
  ])('takes the kind from %s', async (_origin, fileName, properties) => {
    await importFixture(fileName, encodeGeoJson({ name: 'Hoodi', ...properties }));

    expect(await searchNames('hoodi')).toEqual(['Hoodi Metro Station']);
  });

  it('reads coordinates that are written as text', async () => {
    await importFixture('places.geojson', encodeGeoJson({ name: 'Hoodi' }, 'Point', ['77.6', '12.9']));

    expect(await findFirstResult('hoodi')).toMatchObject({ lat: 12.9, lng: 77.6 });
  });

  it('reads a file with a byte order mark', async () => {
    await importFixture('places.geojson', `\uFEFF${encodeGeoJson({ name: 'Hoodi' })}\r\n`);

    expect(await searchNames('hoodi')).toEqual(['Hoodi']);
  });
});

describe('CSV', () => {
  it.each([
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\r\nClock Tower;12,95;77,61\r\n'],
    ['a title and empty rows', '\uFEFFLandmarks,,\n,,\nPlace name,Long,Lat\nClock Tower,77.61,12.95\n,,\n'],
    ['degree signs', 'name,lat,lng\nClock Tower,12.95° N,77.61° E'],
    ['scientific notation', 'name,lat,lng\nClock Tower,1.295E+01,7.761E+01'],
    ['a name in capitals', 'name,lat,lng\nCLOCK  TOWER,12.95,77.61'],
  ])('reads %s', async (_form, content) => {
    await importFixture('landmarks.csv', content);

    expect(await findFirstResult('clock tower')).toMatchObject({
      name: 'Clock Tower',
      lat: 12.95,
      lng: 77.61,
    });
  });

  it('puts a PIN code in the middle of its addresses', async () => {
    const rows = [12.91, 12.92, 12.93, 12.94, 13.5].map((lat) => `Bakery,${lat},77.6,560 038`);
    await importFixture('shops.csv', ['name,lat,lng,pincode', ...rows].join('\n'));

    expect(await findFirstResult('560038')).toMatchObject({ name: '560038', lat: 12.93 });
    expect(await searchNames('560030')).toEqual([]);
  });
});

describe('a damaged file', () => {
  const geoJson = encodeGeoJson({ name: 'Hoodi' });

  it.each([
    ['truncated', 'city.osm.pbf', OSM_PBF, OSM_PBF.subarray(0, -10)],
    ['empty', 'city.osm.pbf', OSM_PBF, ''],
    ['overwritten', 'city.osm.pbf', OSM_PBF, Buffer.from(OSM_PBF).fill(0, 100, 150)],
    ['HTML', 'city.osm.pbf', OSM_PBF, '<html>Not found</html>'],
    ['truncated', 'feed.zip', GTFS_ZIP, GTFS_ZIP.subarray(0, -10)],
    ['truncated', 'stops.txt', STOPS, STOPS.slice(0, -10)],
    ['truncated', 'places.geojson', geoJson, geoJson.slice(0, -2)],
    ['HTML', 'places.geojson', geoJson, '<html>Not found</html>'],
  ])('changes nothing: %s %s', async (_damage, fileName, content, damagedContent) => {
    await importFixture(fileName, content);
    const places = await server.runSql('SELECT * FROM gazetteer_places ORDER BY id');

    await expect(importFixture(fileName, damagedContent)).rejects.toThrow(/^cannot import .*truncated/);

    expect(await server.runSql('SELECT * FROM gazetteer_places ORDER BY id')).toEqual(places);
  });
});
