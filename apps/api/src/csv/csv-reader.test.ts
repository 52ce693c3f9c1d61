import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { readCsvRows } from './csv-reader.ts';

const LAYOUT = {
  aliases: { name: ['stop name', 'name'], lat: ['lat', 'latitude'], area: ['area'] },
  requiredColumns: ['name', 'lat'],
} as const;

async function readRows(content: string | Buffer) {
  const rows = [];
  for await (const row of readCsvRows(() => Readable.from([Buffer.from(content)]), LAYOUT)) rows.push(row);
  return rows;
}

it.each([
  ['commas', 'name,lat\n"ಮಾರುಕಟ್ಟೆ, East",12.9\n'],
  ['semicolons', 'name;lat\nಮಾರುಕಟ್ಟೆ, East;12.9\n'],
  ['quoted cells between tabs', '"name"\t"lat"\n"ಮಾರುಕಟ್ಟೆ, East"\t"12.9"\n'],
  ['an empty cell between tabs', 'area\tname\tlat\n\tಮಾರುಕಟ್ಟೆ, East\t12.9\n'],
  ['a byte order mark and CRLF', '\uFEFFname;lat\r\nಮಾರುಕಟ್ಟೆ, East;12.9\r\n'],
  ['UTF-16', Buffer.from('\uFEFFname\tlat\r\nಮಾರುಕಟ್ಟೆ, East\t12.9\r\n', 'utf16le')],
  ['title rows', 'Stops, 2026;\n;\nname;lat\nಮಾರುಕಟ್ಟೆ, East;12.9\n'],
  ['empty rows', 'name;lat\n\n;\nಮಾರುಕಟ್ಟೆ, East;12.9\n ; \n'],
  ['a repeated header', 'name;lat\nಮಾರುಕಟ್ಟೆ, East;12.9\nname;lat\n'],
  ['other header spellings', 'LATITUDE;Stop_Name\n12.9;ಮಾರುಕಟ್ಟೆ, East\n'],
  ['spaces around cells', 'name , lat\n "ಮಾರುಕಟ್ಟೆ, East", 12.9 \n'],
])('reads a file with %s', async (_form, content) => {
  const rows = await readRows(content);

  expect(rows.map((row) => row.values)).toEqual([{ name: 'ಮಾರುಕಟ್ಟೆ, East', lat: '12.9', area: '' }]);
});

it('counts skipped lines in the line number', async () => {
  expect(await readRows('Stops\n\nname,lat\n\nMarket,12.9\n')).toMatchObject([{ lineNumber: 5 }]);
});

it('prefers the earlier alias when the file has two', async () => {
  expect(await readRows('name,stop name,lat\nRoute 5,Market,12.9')).toMatchObject([
    { values: { name: 'Market' } },
  ]);
});

it('marks a row that has a value past the last header', async () => {
  const rows = await readRows('name,lat\nMarket,12,9\nFort,12.9,\n');

  expect(rows.map((row) => row.isWiderThanHeader)).toEqual([true, false]);
});

it('names the missing column', async () => {
  await expect(readRows('name;y\nMarket;12.9')).rejects.toThrow(/expected a column named lat$/);
});

it('refuses two columns with the same name', async () => {
  await expect(readRows('name,lat,Lat\nMarket,12.9,13')).rejects.toThrow(
    'columns 2 and 3 have the same name',
  );
});

it('refuses a quote that is never closed', async () => {
  await expect(readRows('name,lat\n"Market,12.9\nFort,13')).rejects.toThrow('invalid CSV: Quote Not Closed');
});
