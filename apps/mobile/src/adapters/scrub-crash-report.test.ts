import { scrubBreadcrumb, scrubEvent } from './scrub-crash-report';

it.each([
  ['could not open tel:+919876543210', 'could not open tel:[redacted]'],
  ['call +91 98765 43210 or 098765-43210', 'call [redacted] or [redacted]'],
  ['call +91\u00A098765\u00A043210', 'call [redacted]'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [redacted]'],
  ['token q3Zk-7Yb_0PnV1sXw9LmT4cRj8HdE2uAoG6fKi5NxQy failed', 'token [redacted] failed'],
  ['{"lat":12.9352,"lng":-77.62451}', '{"lat":[redacted],"lng":[redacted]}'],
  ['GET /geocode/search?query=my+home&lat=12.9', 'GET /geocode/search?[redacted]'],
])('scrubs %s', (message, expected) => {
  expect(scrubBreadcrumb({ message }).message).toBe(expected);
});

it.each([
  'GET /trips/98765432-1012-4345-8678-919876543210',
  'at 2027-01-08T05:10:45.123Z',
  'version 57.0.1234',
])('keeps %s', (message) => {
  expect(scrubBreadcrumb({ message }).message).toBe(message);
});

it('scrubs nested values by their key', () => {
  const data = { status_code: 200, arguments: [{ pickup: { lat: 12.9, lng: 77.6 }, token: 'abc' }] };

  expect(scrubBreadcrumb({ data }).data).toEqual({
    status_code: 200,
    arguments: [{ pickup: { lat: '[redacted]', lng: '[redacted]' }, token: '[redacted]' }],
  });
});

it('scrubs coordinates that were logged as bare arguments', () => {
  const breadcrumb = scrubBreadcrumb({ data: { arguments: ['fix', 12.9352, 77.6245] } });

  expect(breadcrumb.data.arguments).toEqual(['fix', '[redacted]', '[redacted]']);
});

it('ends on a cyclic object', () => {
  const data = {};
  data.self = data;

  expect(JSON.stringify(scrubBreadcrumb({ data }))).toContain('[redacted]');
});

it('scrubs every part of an event that can hold text from the app', () => {
  const text = 'driver +919876543210';
  const event = scrubEvent({
    message: text,
    exception: { values: [{ value: text }] },
    breadcrumbs: [{ message: text }],
    extra: { detail: text },
    contexts: { trip: { detail: text } },
    request: { data: text },
  });

  expect(JSON.stringify(event).match(/driver [^"]+/g)).toEqual(Array(6).fill('driver [redacted]'));
});

it('keeps the stack trace and the user tags', () => {
  const event = {
    tags: { userId: '7d444840-9dc0-11d1-b245-5ffdce74fad2', role: 'driver', platform: 'android' },
    exception: {
      values: [{ stacktrace: { frames: [{ filename: 'app:///index.bundle?platform=android' }] } }],
    },
  };

  expect(scrubEvent(event)).toEqual(event);
});
