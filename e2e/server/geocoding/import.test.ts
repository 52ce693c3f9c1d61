import { importGazetteerFile } from '@tipahiya/api';
import { beforeEach, expect, it } from 'vitest';
import { runCommand } from '../operator/run-command.ts';
import { server } from '../support/test-server.ts';
import { importFixture, searchNames, useGazetteerServer, writeFixture } from './gazetteer.ts';

useGazetteerServer();
beforeEach(async () => {
  await server.runSql('TRUNCATE gazetteer_places, gazetteer_words');
});

it('reports each skipped row with its reason', async () => {
  const rows = [
    'Fort,12.9,77.6',
    'Fort,12.9001,77.6',
    ',12.9,77.6',
    'Lake,,77.6',
    'Hill,77.6,12.9',
    'Port,0,0',
    'Mill, Old,12.9,77.6',
  ];
  const filePath = writeFixture('places.csv', ['name,lat,lng', ...rows].join('\n'));

  const { stdout } = await runCommand('import-gazetteer', filePath);

  expect(stdout.trim().split('\n')).toEqual([
    'Imported 1 place from places.csv.',
    'Skipped 1: same name as a place next to it (line 3)',
    'Skipped 1: no name (line 4)',
    'Skipped 1: coordinates are missing or not in decimal degrees (line 5)',
    'Skipped 1: latitude and longitude are swapped (line 6)',
    'Skipped 1: coordinates are outside India (line 7)',
    'Skipped 1: more cells than the header; quote a value that has the delimiter (line 8)',
  ]);
});

it.each([
  ['places.xlsx', 'PK', 'expected a name that ends in .pbf, .zip'],
  ['places.csv', 'name,lat\nFort,12.9', 'expected a column named lng'],
  ['places.csv', 'name,lat,lng\nFort,77.6,12.9', 'Skipped 1: latitude and longitude are swapped'],
  ['places.json', '{"elements":[]}', 'expected a GeoJSON FeatureCollection'],
])('refuses %s with the content %j', async (fileName, content, expectedCause) => {
  const { exitCode, stderr } = await runCommand('import-gazetteer', writeFixture(fileName, content));

  expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringContaining(expectedCause) });
});

it.each(['missing.osm.pbf', 'missing.zip', 'missing.geojson', 'missing.csv'])(
  'says that %s does not exist',
  async (fileName) => {
    await expect(importGazetteerFile(server.database, fileName)).rejects.toThrow(
      `cannot import ${fileName}: ENOENT`,
    );
  },
);

it('replaces the earlier import of the same file name, and no other', async () => {
  await importFixture('north.csv', 'name,lat,lng\nBanyan Court,13.0,77.6');
  await importFixture('south.csv', 'name,lat,lng\nBanyan Villa,12.8,77.6');

  const report = await importFixture('north.csv', 'name,lat,lng\nBanyan Plaza,13.0,77.6');

  expect(report).toMatchObject({ placeCount: 1, replacedCount: 1 });
  expect(await searchNames('banyan')).toEqual(['Banyan Plaza', 'Banyan Villa']);
});

it('answers from the earlier import until the new one is complete', async () => {
  await importFixture('city.csv', 'name,lat,lng\nBanyan Court,13.0,77.6');
  // An uncommitted row for one of its words makes the import wait after it has deleted the earlier places.
  const blocker = await server.database.acquireClient();
  await blocker.query(`BEGIN; INSERT INTO gazetteer_words VALUES ('plaza', 'pls', 13, 77)`);
  const pendingImport = importFixture('city.csv', 'name,lat,lng\nBanyan Plaza,13.0,77.6');
  await expect
    .poll(() =>
      server.runSql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`,
      ),
    )
    .toHaveLength(1);

  const namesDuringImport = await searchNames('banyan');
  blocker.release(true);
  await pendingImport;

  expect(namesDuringImport).toEqual(['Banyan Court']);
  expect(await searchNames('banyan')).toEqual(['Banyan Plaza']);
});

it('keeps one copy when a file is imported twice at once', async () => {
  const filePath = writeFixture('city.csv', 'name,lat,lng\nBanyan Court,13.0,77.6');

  await Promise.all([runCommand('import-gazetteer', filePath), runCommand('import-gazetteer', filePath)]);

  expect(await server.runSql('SELECT name FROM gazetteer_places')).toEqual([{ name: 'Banyan Court' }]);
});

it('reports its progress through a large file', async () => {
  const rows = Array.from({ length: 4500 }, (_, index) => `Pillar ${index},13.0,77.6`);
  const placeCounts = [];

  await importFixture('pillars.csv', ['name,lat,lng', ...rows].join('\n'), (placeCount) =>
    placeCounts.push(placeCount),
  );

  expect(placeCounts).toEqual([2000, 4000, 4500]);
});
