import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { readSettlementsCsv } from './settlements-csv.ts';

const HEADER = 'Phone,Amount,Reference';
const CLEAN_LINE = '9845012345,1500,412345678901';
const EXPECTED_ENTRY = {
  driverKey: { phone: '+919845012345' },
  amount: '1500.00',
  reference: '412345678901',
};

function readLines(...lines: string[]) {
  return readSettlementsCsv(() => Readable.from([Buffer.from(lines.join('\n'))]));
}

it.each([
  CLEAN_LINE,
  '+91 98450 12345,"₹1,500.00",4123 4567 8901',
  '919845012345,Rs. 1500/-,00412345678901',
  '9845012345.0,1500.0,412345678901.00',
  '"9,84,50,12,345",1500,"412,345,678,901"',
  `'09845012345,1500,'412345678901`,
  '="9845012345",1500,="412345678901"',
  '९८४५०१२३४५,१५००,४१२३४५६७८९०१',
])('reads %s', async (line) => {
  expect(await readLines(HEADER, line)).toMatchObject([EXPECTED_ENTRY]);
});

it('reads other column names, and ignores the columns that it does not know', async () => {
  const entries = await readLines(
    'S.No,Driver,Mobile No.,UTR,Amount (Rs.)',
    '1,Test Driver,9845012345,412345678901,1500',
  );

  expect(entries).toMatchObject([EXPECTED_ENTRY]);
});

it('reads a phone or a vehicle number in a column named Driver', async () => {
  const entries = await readLines('Driver,Amount,Reference', CLEAN_LINE, 'ka 01 ab 1234,20,R2');

  expect(entries.map((entry) => entry.driverKey)).toEqual([
    { phone: '+919845012345' },
    { vehicleNo: 'KA01AB1234' },
  ]);
});

it.each(['-50', '-₹50.00', '(50.00)', '₹ (50.00)'])('reads %s as a negative amount', async (amount) => {
  expect(await readLines(HEADER, `9845012345,${amount},R1`)).toMatchObject([{ amount: '-50.00' }]);
});

it.each([
  'Total,1500,',
  'Total,1500,412345678901',
  ',1500,Grand Total:',
  'Checked on Monday',
  '9845054321,,',
  '9845054321,0,',
  '9845054321,₹ -,-',
])('skips the row %s', async (line) => {
  expect(await readLines(HEADER, CLEAN_LINE, line)).toMatchObject([EXPECTED_ENTRY]);
});

it.each([
  ['9.19845E+11,1500,R1', '"9.19845E+11" is in scientific notation'],
  ['9845012345,1500,4.12346E+11', '"4.12346E+11" is in scientific notation'],
  ['9845012345,1,500,R1', 'the row has more cells than the header'],
  ['9845012345,"12,50",R1', 'amount "12,50" has a comma'],
  ['9845012345,1.500,R1', 'amount "1.500" has more than two decimals'],
  ['9845012345,,R1', 'amount "" is empty'],
  ['9845012345,0,R1', 'amount "0" is out of range'],
  ['9845012345,412345678901,1500', 'amount "412345678901" is out of range'],
  ['9845012345,1500,cash', 'reference "cash" has no digit'],
  ['9845012345,1500,Total', 'reference "Total" has no digit'],
  ['98450,1500,R1', '"98450" is neither'],
  [',1500,', 'the row names no driver'],
])('refuses the row %s', async (line, expectedMessage) => {
  await expect(readLines(HEADER, line)).rejects.toThrow(`line 2: ${expectedMessage}`);
});

it('lists the first 20 refused lines and counts the rest', async () => {
  const lines = Array.from({ length: 25 }, () => '98450,1500,R1');

  await expect(readLines(HEADER, ...lines)).rejects.toThrow(/line 21: .*\nand 5 more/);
});

it('refuses a file with more than 20,000 settlements', async () => {
  await expect(readLines(HEADER, `${CLEAN_LINE}\n`.repeat(20_001))).rejects.toThrow('more than 20000');
});

it('refuses a file with no payment', async () => {
  await expect(readLines(HEADER, '9845012345,,')).rejects.toThrow('no row with an amount');
});
