import { expect, it } from 'vitest';
import { parseBadgeNo, parseLicenceNo, parseVehicleNo } from './driver-documents.ts';

it.each([
  ['KA 05 CD 4321', 'KA05CD4321'],
  ['tn-09-az-0007', 'TN09AZ0007'],
  ['DL 1R W 4321', 'DL1RW4321'],
  ['23 BH 4321 C', '23BH4321C'],
  ['KA05, CD_4321', 'KA05CD4321'],
  ['KL.11.321', 'KL11321'],
  ['MH ०२ AB १२३४', 'MH02AB1234'],
])('reads the vehicle number %j as %s', (input, value) => {
  expect(parseVehicleNo(input)).toEqual({ success: true, value });
});

it.each(['TAXI', '1234', 'KA 05 CD 43210'])('refuses the vehicle number %j', (input) => {
  expect(parseVehicleNo(input)).toEqual({ success: false, reason: 'wrong_format' });
});

it.each([
  ['MH14 20150004321', 'MH1420150004321'],
  ['tn-0920120004321', 'TN0920120004321'],
  ['11 / 4321 / 1999', '11/4321/1999'],
])('reads the licence number %j as %s', (input, value) => {
  expect(parseLicenceNo(input)).toEqual({ success: true, value });
});

it('refuses a badge number with no digit', () => {
  expect(parseBadgeNo('none')).toEqual({ success: false, reason: 'wrong_format' });
});

it('reports a badge number of separators as empty', () => {
  expect(parseBadgeNo(' - ')).toEqual({ success: false, reason: 'empty' });
});
