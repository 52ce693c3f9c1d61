import {
  addressSchema,
  geocodeResultSchema,
  meterTariffSchema,
  routeResponseSchema,
  supportContactSchema,
  tipRateSchema,
} from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { server } from '../../support/test-server.ts';
import { createAnonymousClient, createRider } from '../../support/users.ts';
import { expectRefusal, validateResponse } from '../assertions.ts';

const INITIAL_TIP_RATES = [
  { mode: 'auto', ratePerKm: '3.00' },
  { mode: 'taxi', ratePerKm: '4.00' },
  { mode: 'ac_cab', ratePerKm: '5.00' },
];

async function sendRiderRequest(path) {
  const rider = await createRider();
  return rider.sendRequest('GET', path);
}

export function defineReferenceDataTests() {
  it.each([
    ['/tip-rates', tipRateSchema.array(), INITIAL_TIP_RATES],
    ['/support', supportContactSchema, { phone: '0000000000' }],
    [
      '/geocode/search?query=indira&lat=12.9352&lng=77.6245',
      geocodeResultSchema.array(),
      [{ name: 'Indiranagar', distanceKm: 4 }],
    ],
    ['/geocode/reverse?lat=12.935&lng=77.624', addressSchema, { text: 'Near Koramangala, Bengaluru' }],
    [
      '/geocode/route?fromLat=12&fromLng=77&toLat=13&toLng=78',
      routeResponseSchema,
      {
        points: [
          { lat: 12, lng: 77 },
          { lat: 13, lng: 78 },
        ],
      },
    ],
  ])('answers GET %s', async (path, schema, expectedBody) => {
    expect(await validateResponse(sendRiderRequest(path), schema)).toMatchObject(expectedBody);
  });

  it('lists the meter tariffs that the operator has set', async () => {
    const tariff = { mode: 'auto', minimumFare: '36.00', minimumFareDistanceKm: 2, ratePerKm: '18.00' };
    await server.setMeterTariff(tariff);

    expect(
      await validateResponse(sendRiderRequest('/meter-tariffs'), meterTariffSchema.array()),
    ).toMatchObject([tariff]);
  });

  it.each([
    ['/geocode/search?query=', 'INVALID_INPUT'],
    ['/geocode/reverse?lat=91&lng=77', 'INVALID_INPUT'],
    ['/geocode/route?fromLat=12', 'INVALID_INPUT'],
    ['/unknown', 'NOT_FOUND'],
  ])('refuses GET %s with %s', async (path, expectedCode) => {
    await expectRefusal(sendRiderRequest(path), expectedCode);
  });

  it.each(['/tip-rates', '/meter-tariffs', '/support', '/trips/active'])(
    'refuses GET %s without a session',
    async (path) => {
      await expectRefusal(createAnonymousClient().sendRequest('GET', path), 'UNAUTHENTICATED');
    },
  );

  it('reports its health without a session', async () => {
    expect(await createAnonymousClient().requestBody('GET', '/health')).toEqual({ status: 'ok' });
  });
}
