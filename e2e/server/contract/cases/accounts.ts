import {
  requestCodeResponseSchema,
  SIGN_IN_CODE_TTL_MS,
  userSchema,
  verifyCodeResponseSchema,
} from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { server } from '../../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip } from '../../support/trips.ts';
import { createAnonymousClient, createPhone, createRider, requestCode, signIn } from '../../support/users.ts';
import { expectNoContent, expectRefusal, validateResponse } from '../assertions.ts';

function sendCodeRequest(phone) {
  return createAnonymousClient().sendRequest('POST', '/auth/request-code', { phone });
}

function sendCode(phone, code) {
  return createAnonymousClient().sendRequest('POST', '/auth/verify', { phone, code });
}

export function defineAccountTests() {
  it('answers a code request with the resend interval', async () => {
    expect(await validateResponse(sendCodeRequest(createPhone()), requestCodeResponseSchema)).toEqual({
      retryAfterSeconds: 30,
    });
  });

  it('refuses a code for an invalid number', async () => {
    await expectRefusal(sendCodeRequest('12345'), 'INVALID_INPUT');
  });

  it('refuses a second code within 30 s', async () => {
    const phone = createPhone();
    await requestCode(phone);

    expect(await expectRefusal(sendCodeRequest(phone), 'RATE_LIMITED')).toMatchObject({
      retryAfterSeconds: 30,
    });
  });

  it('signs in a new user with no role', async () => {
    const phone = createPhone();

    const { user } = await validateResponse(
      sendCode(phone, await requestCode(phone)),
      verifyCodeResponseSchema,
    );

    expect(user).toMatchObject({ phone, role: null, name: '' });
  });

  it('locks a number after five refused codes', async () => {
    const phone = createPhone();
    const expiredCode = await requestCode(phone);
    await server.clock.advanceTime(SIGN_IN_CODE_TTL_MS);

    for (let attempt = 0; attempt < 5; attempt += 1)
      await expectRefusal(sendCode(phone, expiredCode), 'INVALID_CODE');

    expect(await expectRefusal(sendCodeRequest(phone), 'PHONE_LOCKED')).toMatchObject({
      retryAfterSeconds: 600,
    });
  });

  it('sets the role and the name', async () => {
    const user = await signIn();
    const fields = { role: 'driver', name: 'Test Driver' };

    expect(await validateResponse(user.sendRequest('POST', '/auth/role', fields), userSchema)).toMatchObject(
      fields,
    );
  });

  it('refuses a change of role', async () => {
    const rider = await createRider();

    await expectRefusal(
      rider.sendRequest('POST', '/auth/role', { role: 'driver', name: 'A' }),
      'ROLE_ALREADY_SET',
    );
  });

  it('renames a rider', async () => {
    const rider = await createRider();

    await validateResponse(rider.sendRequest('PATCH', '/users/me', { name: ' New  Name ' }), userSchema);

    expect(await validateResponse(rider.sendRequest('GET', '/users/me'), userSchema)).toMatchObject({
      name: 'New Name',
    });
  });

  it.each([
    ['POST', '/auth/sign-out'],
    ['DELETE', '/users/me'],
  ])('revokes the session on %s %s', async (method, path) => {
    const rider = await createRider();

    await expectNoContent(rider.sendRequest(method, path));

    await expectRefusal(rider.sendRequest('GET', '/users/me'), 'UNAUTHENTICATED');
  });

  it.each([
    ['POST', '/auth/sign-out', 'ACTIVE_TRIP_EXISTS'],
    ['DELETE', '/users/me', 'ACTIVE_TRIP_EXISTS'],
    ['PATCH', '/users/me', 'WRONG_ROLE'],
  ])('refuses %s %s by a driver on a trip with %s', async (method, path, expectedCode) => {
    const { driver } = await createAcceptedTrip();

    await expectRefusal(driver.sendRequest(method, path), expectedCode);
  });

  it('refuses to delete a driver who holds tips', async () => {
    const { driver } = await createCompletedTrip();

    await expectRefusal(driver.sendRequest('DELETE', '/users/me'), 'TIP_BALANCE_UNSETTLED');
  });

  it("erases a deleted rider's addresses and keeps the amounts", async () => {
    const { rider, driver, trip } = await createCompletedTrip({ fare: '120' });

    await rider.deleteAccount();

    expect(await driver.getTrip(trip.id)).toMatchObject({
      pickup: { lat: 0, lng: 0, text: '' },
      fare: '120.00',
    });
  });
}
