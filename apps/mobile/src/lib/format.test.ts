import { createI18n } from '@/i18n/create-i18n';
import {
  formatBilledDistance,
  formatCountdown,
  formatDistance,
  formatPhone,
  formatRatePerKm,
  formatRupees,
} from './format';

const { t } = createI18n(['en']);

it.each([
  ['0.00', '₹0'],
  ['120.00', '₹120'],
  ['7.5', '₹7.50'],
  ['1000', '₹1,000'],
  ['123456.78', '₹1,23,456.78'],
  ['999999999999.99', '₹9,99,99,99,99,999.99'],
  ['-1500', '−₹1,500'],
])('formats %s rupees as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

it.each([
  [0, '0 m'],
  [0.847, '850 m'],
  [0.996, '1 km'],
  [5.44, '5.4 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(t, distanceKm)).toBe(expected);
});

it('keeps both decimals of a billed distance', () => {
  expect(formatBilledDistance(t, 5.44)).toBe('5.44 km');
});

it('formats a rate per km', () => {
  expect(formatRatePerKm(t, '3.00')).toBe('₹3/km');
});

it('keeps the ten digits of a mobile number on one line', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765\u00A043210');
});

it('leaves a toll-free number as the operator wrote it', () => {
  expect(formatPhone('1800 123 4567')).toBe('1800 123 4567');
});

it('formats a countdown as minutes and seconds', () => {
  expect(formatCountdown(545)).toBe('9:05');
});
