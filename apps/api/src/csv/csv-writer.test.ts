import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { writeCsvFile } from './csv-writer.ts';

let filePath: string;

beforeEach(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'csv-'));
  filePath = join(directory, 'export.csv');
  return () => rm(directory, { recursive: true });
});

it.each([
  ['=1+1', "'=1+1"],
  ['+91 Road', "'+91 Road"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Gate;=1+1', '"Gate;=1+1"'],
  ['Gate\n=1+1', '"Gate\n=1+1"'],
  ['சென்னை', 'சென்னை'],
  [-20.5, '-20.5'],
])('writes %j as %j', async (cell, expectedText) => {
  await writeCsvFile(filePath, ['Value'], [[cell]]);

  expect(await readFile(filePath, 'utf8')).toBe(`\uFEFFValue\r\n${expectedText}\r\n`);
});

it('writes the header when there are no rows', async () => {
  expect(await writeCsvFile(filePath, ['Fare (₹)'], [])).toBe(0);
  expect(await readFile(filePath, 'utf8')).toBe('\uFEFFFare (₹)\r\n');
});

it('leaves no file when the rows fail midway', async () => {
  function* generateRows() {
    yield ['first'];
    throw new Error('connection lost');
  }

  await expect(writeCsvFile(filePath, ['Value'], generateRows())).rejects.toThrow('connection lost');
  expect(existsSync(filePath)).toBe(false);
});
