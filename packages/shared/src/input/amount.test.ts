import { describe, expect, it } from 'vitest';
import { parseAmount, parseFare } from './amount.ts';

describe('parseAmount', () => {
  it.each([
    ['140', '140.00'],
    ['140.', '140.00'],
    ['64.5', '64.50'],
    [' ₹ 2,350 ', '2350.00'],
    ['Rs. 75/-', '75.00'],
    ['INR 75', '75.00'],
    ['75 rupees', '75.00'],
    ['₹.75', '75.00'],
    ['Rs: 75', '75.00'],
    ['७५ रुपए', '75.00'],
    ['ರೂ. 75', '75.00'],
    ['75 ரூபாய்', '75.00'],
    ['రూ.75', '75.00'],
    ['१४०', '140.00'],
    ['1,00,000', '100000.00'],
    ['100,000', '100000.00'],
    ['-₹50', '-50.00'],
  ])('reads %j as %s', (input, value) => {
    expect(parseAmount(input)).toEqual({ success: true, value });
  });

  it.each([
    ['₹', 'empty'],
    ['2e3', 'not_an_amount'],
    ['12 50', 'not_an_amount'],
    ['12 rs 50', 'not_an_amount'],
    ['64,5', 'ambiguous_comma'],
    ['64,50', 'ambiguous_comma'],
    ['1.250', 'too_many_decimals'],
  ])('refuses %j as %s', (input, reason) => {
    expect(parseAmount(input)).toEqual({ success: false, reason });
  });
});

describe('parseFare', () => {
  it.each([
    ['10', { success: true, value: '10.00' }],
    ['10,000', { success: true, value: '10000.00' }],
    ['9.99', { success: false, reason: 'below_minimum' }],
    ['10000.01', { success: false, reason: 'above_maximum' }],
  ])('applies the range of 10 to 10,000 to %j', (input, expected) => {
    expect(parseFare(input)).toEqual(expected);
  });
});
