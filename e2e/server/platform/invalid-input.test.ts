import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@tipahiya/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import {
  buildTripRequest,
  createAcceptedTrip,
  createCompletedTrip,
  createTripInProgress,
} from '../support/trips.ts';
import { createRider, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 60 };
const EXTREME_VALUES = [
  '',
  '\u0000',
  'a\u0000b',
  '\uD800',
  "';--",
  '%',
  'x'.repeat(5000),
  '9'.repeat(12),
  90,
  -180,
  2 ** 31,
  1e308,
  -1,
  0.5,
];
const valueArbitrary = fc.oneof(
  fc.constantFrom(...EXTREME_VALUES),
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);

/** Returns an arbitrary of `validValue` with one part, at any depth, replaced. */
function corruptValue(validValue) {
  if (typeof validValue !== 'object') return valueArbitrary;
  const corruptParts = Object.keys(validValue).map((key) =>
    corruptValue(validValue[key]).map((part) => Object.assign(structuredClone(validValue), { [key]: part })),
  );
  return fc.oneof(valueArbitrary, ...corruptParts);
}

function encodeUrlPart(value) {
  return encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
}

/** A corrupted request can still be a valid one, so success is allowed too. */
function expectSuccessOrClientError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(errorResponseSchema.safeParse(body).success).toBe(true);
}

const POINT = { lat: 12.9, lng: 77.6 };
const ADDRESS = { ...POINT, text: 'Market Road', note: 'Flat 12' };
const PROFILE = {
  name: 'Test Driver',
  mode: 'auto',
  vehicleNo: 'KA01AB1234',
  licenceNo: 'KA0120190001',
  badgeNo: '7',
};
const TRACK = [
  { ...POINT, timestampMs: 0, accuracyM: 5 },
  { lat: 12.91, lng: 77.6, timestampMs: 90_000 },
];

it.each([
  ['POST', '/auth/request-code', 'rider', { phone: '9900011122' }],
  ['POST', '/auth/verify', 'rider', { phone: '9900011122', code: '000000' }],
  ['POST', '/auth/role', 'rider', { role: 'rider', name: 'Test Rider' }],
  ['PATCH', '/users/me', 'rider', { name: 'Test Rider' }],
  ['PUT', '/drivers/me', 'driver', PROFILE],
  ['PUT', '/drivers/me/photo', 'driver', { imageBase64: 'AAAA' }],
  ['PUT', '/drivers/me/online', 'driver', { online: true }],
  ['POST', '/drivers/me/ping', 'driver', POINT],
  ['POST', '/trips', 'rider', buildTripRequest(ADDRESS)],
  ['POST', '/favourites/addresses', 'rider', { label: 'Home', ...ADDRESS }],
  [
    'POST',
    '/favourites/routes',
    'rider',
    { label: 'Office', pickup: ADDRESS, drop: { ...ADDRESS, lat: 13 } },
  ],
  ['PATCH', '/favourites/addresses/:id', 'rider', { label: 'Home' }],
  ['PATCH', '/favourites/routes/:id', 'rider', { label: 'Home' }],
])('%s %s never fails on a corrupted body', async (method, path, role, validBody) => {
  const user = await (role === 'rider' ? createRider() : createVerifiedDriver());
  const property = fc.asyncProperty(corruptValue(validBody), async (body) => {
    expectSuccessOrClientError(await user.sendRequest(method, path.replace(':id', randomUUID()), body));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['/trips/:id/messages', 'rider', createAcceptedTrip, { id: randomUUID(), phrase: 'at_gate' }],
  ['/trips/:id/complete', 'driver', createTripInProgress, { fare: '120', track: TRACK, durationMs: 90_000 }],
  ['/ratings', 'rider', createCompletedTrip, { driverStars: 4, appStars: 5, comment: 'Good' }],
])('POST %s never fails on a corrupted body', async (path, role, createTrip, validBody) => {
  const { trip, [role]: user } = await createTrip();
  const property = fc.asyncProperty(corruptValue({ tripId: trip.id, ...validBody }), async (body) => {
    expectSuccessOrClientError(await user.sendRequest('POST', path.replace(':id', trip.id), body));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['GET', '/trips/{}', 'rider'],
  ['GET', '/trips?status={}', 'rider'],
  ['GET', '/trips?status=completed&cursor={}', 'rider'],
  ['POST', '/trips/{}/cancel', 'rider'],
  ['POST', '/trips/{}/arrive', 'driver'],
  ['POST', '/trips/{}/start', 'driver'],
  ['POST', '/hails/{}/accept', 'driver'],
  ['POST', '/hails/{}/ignore', 'driver'],
  ['GET', '/photos/{}', 'rider'],
  ['DELETE', '/favourites/addresses/{}', 'rider'],
  ['DELETE', '/favourites/routes/{}', 'rider'],
  ['GET', '/geocode/search?query={}&lat=12.9&lng=77.6', 'rider'],
  ['GET', '/geocode/reverse?lat={}&lng=77.6', 'rider'],
  ['GET', '/geocode/route?fromLat={}&fromLng=77.6&toLat=13&toLng=77.6', 'rider'],
])('%s %s never fails on a corrupted parameter', async (method, pathTemplate, role) => {
  const user = await (role === 'rider' ? createRider() : createVerifiedDriver());
  const property = fc.asyncProperty(valueArbitrary, async (value) => {
    expectSuccessOrClientError(
      await user.sendRequest(method, pathTemplate.replace('{}', encodeUrlPart(value))),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['truncated JSON', '{"name":', 'INVALID_INPUT'],
  ['an empty body', '', 'INVALID_INPUT'],
  ['30,000 nested arrays', `{"name":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 'INVALID_INPUT'],
  ['a body over 64 KB', JSON.stringify({ name: 'x'.repeat(70_000) }), 'PAYLOAD_TOO_LARGE'],
])('answers %s with an error code', async (_description, body, expectedCode) => {
  const { token } = await createRider();
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };

  const response = await fetch(`${server.url}/users/me`, { method: 'PATCH', headers, body });

  expect(await response.json()).toMatchObject({ code: expectedCode });
});

it('names the invalid field and the cause', async () => {
  const rider = await createRider();

  await expect(rider.requestCode('+44 7911 123456')).rejects.toThrow('phone: not_indian');
});

describe('the socket', () => {
  it('answers a corrupted ping with INVALID_INPUT or stores it', async () => {
    const { socket } = await recordEvents(await createVerifiedDriver());
    const smallPayloads = corruptValue(POINT).filter((payload) => JSON.stringify(payload).length < 1000);
    const property = fc.asyncProperty(smallPayloads, async (payload) => {
      const error = await socket.emitWithAck('ping', payload);

      expect(error?.code).toBeOneOf([undefined, 'INVALID_INPUT']);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('closes on a message over 4 KB', async () => {
    const { socket } = await recordEvents(await createVerifiedDriver());

    socket.emit('ping', { ...POINT, padding: 'x'.repeat(5000) });

    await expect.poll(() => socket.connected).toBe(false);
  });
});
