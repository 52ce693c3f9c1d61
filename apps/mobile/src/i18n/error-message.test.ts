import { ApiError } from '@tipahiya/shared';
import { NetworkError } from '@/lib/request-errors';
import { createI18n } from './create-i18n';
import { getErrorMessage } from './error-message';

const { t } = createI18n(['en']);

it.each([
  [new ApiError('TRIP_ALREADY_ASSIGNED', 'trip has a driver'), 'Trip taken'],
  [new NetworkError('GET /trips got no answer'), 'Could not connect. Check your internet and try again.'],
  [new TypeError('undefined is not a function'), 'Something went wrong. Please try again.'],
])('replaces %s with text for users', (error, expected) => {
  expect(getErrorMessage(t, error)).toBe(expected);
});

it.each([
  [undefined, 'Try again later.'],
  [1, 'Try again in 1 second.'],
  [30, 'Try again in 30 seconds.'],
  [541, 'Try again in 10 minutes.'],
])('adds the waiting time for retryAfterSeconds %p', (retryAfterSeconds, expected) => {
  const error = new ApiError('RATE_LIMITED', 'limit reached', retryAfterSeconds);

  expect(getErrorMessage(t, error)).toBe(`Too many tries. ${expected}`);
});
