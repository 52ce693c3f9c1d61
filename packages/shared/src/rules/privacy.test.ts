import { expect, it } from 'vitest';
import { getFirstName, getNameInitial } from './privacy.ts';

it.each([
  ['ramesh kumar', 'R'],
  ['सुरेश', 'सु'],
  ['प्रकाश', 'प'],
  ['"Babu"', 'B'],
])('abbreviates %s to %s', (name, expectedInitial) => {
  expect(getNameInitial(name)).toBe(expectedInitial);
});

it.each([
  ['Priya Sharma', 'Priya'],
  ['K. S. Priya', 'Priya'],
  ['K', 'K'],
])('takes the first name of %s as %s', (name, expectedFirstName) => {
  expect(getFirstName(name)).toBe(expectedFirstName);
});
