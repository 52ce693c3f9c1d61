import { randomUUID } from 'node:crypto';
import { driverProfileSchema, earningsSchema } from '@tipahiya/shared';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { server } from '../../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip } from '../../support/trips.ts';
import {
  createAnonymousClient,
  createPendingDriver,
  createRider,
  createVerifiedDriver,
  signIn,
} from '../../support/users.ts';
import { expectRefusal, validateResponse } from '../assertions.ts';

function requestProfile(driver, method, path, body) {
  return validateResponse(driver.sendRequest(method, path, body), driverProfileSchema);
}

export function defineDriverTests() {
  it('has no profile for a new driver', async () => {
    const driver = await signIn();
    await driver.setRole('driver', 'Test Driver');

    await expectRefusal(driver.sendRequest('GET', '/drivers/me'), 'NOT_FOUND');
  });

  it('returns a saved profile as pending', async () => {
    const driver = await createPendingDriver();

    const profile = await requestProfile(driver, 'GET', '/drivers/me');

    expect(profile).toMatchObject({
      ...driver.profile,
      verification: 'pending',
      online: false,
      ratingAvg: 0,
    });
  });

  it.each([
    [{}, 'verified'],
    [{ mode: 'taxi' }, 'pending'],
  ])('leaves a verified driver who saves the changes %j %s', async (changes, expectedVerification) => {
    const driver = await createVerifiedDriver();

    const profile = await requestProfile(driver, 'PUT', '/drivers/me', { ...driver.profile, ...changes });

    expect(profile.verification).toBe(expectedVerification);
  });

  it('refuses a profile change during a trip', async () => {
    const { driver } = await createAcceptedTrip();

    await expectRefusal(driver.sendRequest('PUT', '/drivers/me', driver.profile), 'ACTIVE_TRIP_EXISTS');
  });

  it('serves an uploaded photo without a session', async () => {
    const driver = await createPendingDriver();
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
      .jpeg()
      .toBuffer();

    const { photoUrl } = await requestProfile(driver, 'PUT', '/drivers/me/photo', {
      imageBase64: jpeg.toString('base64'),
    });

    const response = await fetch(server.url + photoUrl);
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg' });
  });

  it('refuses a photo that is not an image', async () => {
    const driver = await createPendingDriver();

    await expectRefusal(
      driver.sendRequest('PUT', '/drivers/me/photo', { imageBase64: btoa('text') }),
      'INVALID_PHOTO',
    );
  });

  it('refuses an unknown photo id', async () => {
    await expectRefusal(createAnonymousClient().sendRequest('GET', `/photos/${randomUUID()}`), 'NOT_FOUND');
  });

  it('sets a verified driver online', async () => {
    const driver = await createVerifiedDriver();

    const profile = await requestProfile(driver, 'PUT', '/drivers/me/online', { online: true });

    expect(profile.online).toBe(true);
  });

  it('refuses to set a pending driver online', async () => {
    const driver = await createPendingDriver();

    await expectRefusal(
      driver.sendRequest('PUT', '/drivers/me/online', { online: true }),
      'DRIVER_NOT_VERIFIED',
    );
  });

  it('counts a completed trip in the earnings of its Indian date', async () => {
    const { driver } = await createCompletedTrip({ fare: '120', distanceKm: 5.4 });

    const { days, ...balance } = await validateResponse(
      driver.sendRequest('GET', '/drivers/me/earnings'),
      earningsSchema,
    );

    expect(days.map((day) => day.tripCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
    expect(days.at(-1)).toMatchObject({
      date: '2030-03-02',
      fareTotal: '120.00',
      tipTotal: expect.stringMatching(/^16(\.00)?$/),
    });
    expect(balance).toEqual({
      tipBalance: '16.00',
      paymentInstructions: 'Pay at the office.',
      settlements: [],
    });
  });

  it.each([
    ['GET', '/drivers/me'],
    ['GET', '/drivers/me/earnings'],
    ['POST', '/drivers/me/ping'],
    ['GET', '/hails'],
  ])('refuses %s %s to a rider', async (method, path) => {
    const rider = await createRider();

    await expectRefusal(rider.sendRequest(method, path), 'WRONG_ROLE');
  });
}
