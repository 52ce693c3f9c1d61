import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crash-reporter';
import { scrubBreadcrumb, scrubEvent } from './scrub-crash-report';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setTags: jest.fn() }));

const dsn = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

it('passes every event and breadcrumb through the scrubber', () => {
  createCrashReporter(dsn);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
    }),
  );
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('tags events with the id and the role only', () => {
  createCrashReporter(dsn).setUser({ id: 'user-1', role: 'rider', phone: '+919876543210' });

  expect(Sentry.setTags).toHaveBeenCalledWith({ userId: 'user-1', role: 'rider' });
});
