import { formatDate } from './format-date';

it.each([
  ['en', '8 Mar 2027'],
  ['hi', '8 मार्च 2027'],
  ['kn', '8 ಮಾರ್ಚ್ 2027'],
  ['mr', '8 मार्च 2027'],
  ['ta', '8 மார். 2027'],
  ['te', '8 మార్చి 2027'],
])('formats a date in %s', (language, expected) => {
  expect(formatDate('2027-03-08', 'date', language)).toBe(expected);
});

it('uses Marathi names, not Hindi ones, for Marathi', () => {
  expect(formatDate('2027-12-07', 'date', 'mr')).toBe('7 डिसें 2027');
  expect(formatDate('2027-12-07', 'weekday', 'mr')).toBe('मंगळ');
});

it("formats a timestamp in the phone's time zone", () => {
  const timestamp = new Date(2027, 0, 8, 17, 5).toISOString();

  expect(formatDate(timestamp, 'dateTime', 'en')).toBe('8 Jan 2027, 5:05 PM');
});

it.each(['hi', 'kn', 'mr', 'ta', 'te'])('writes an afternoon time with PM in %s', (language) => {
  const timestamp = new Date(2027, 0, 8, 17, 5).toISOString();

  expect(formatDate(timestamp, 'time', language)).toBe('5:05 PM');
});
