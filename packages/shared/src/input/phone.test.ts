import { describe, expect, it } from 'vitest';
import { parsePhone, parseSignInCode } from './phone.ts';

describe('parsePhone', () => {
  it.each([
    '9845012345',
    '98450 12345',
    '98450\t12345',
    '098450-12345',
    '+91 98450 12345',
    '(+91) 984-501-2345',
    '0091 9845012345',
    '919845012345',
    '+91 09845012345',
    '९८४५०१२३४५',
    '೯೮೪೫೦೧೨೩೪೫',
    '\u202A+91\u00A098450\u00A012345\u202C',
  ])('reads %j as +919845012345', (input) => {
    expect(parsePhone(input)).toEqual({ success: true, value: '+919845012345' });
  });

  it('keeps a leading 91 that is part of a ten-digit number', () => {
    expect(parsePhone('9198450123')).toEqual({ success: true, value: '+919198450123' });
  });

  it.each([
    ['', 'wrong_length'],
    ['984501234', 'wrong_length'],
    ['98450123456', 'wrong_length'],
    ['022 2345 6789', 'not_mobile'],
    ['+44 7911 123456', 'not_indian'],
  ])('refuses %j as %s', (input, reason) => {
    expect(parsePhone(input)).toEqual({ success: false, reason });
  });
});

describe('parseSignInCode', () => {
  it.each(['012345', ' 012 345 ', '०१२३४५'])('reads %j as 012345', (input) => {
    expect(parseSignInCode(input)).toEqual({ success: true, value: '012345' });
  });

  it.each(['12345', '1234567', '12345a'])('refuses %j', (input) => {
    expect(parseSignInCode(input)).toEqual({ success: false, reason: 'not_six_digits' });
  });
});
