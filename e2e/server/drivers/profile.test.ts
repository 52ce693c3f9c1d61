import { describe, expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createSearchingTrip, createTripInProgress } from '../support/trips.ts';
import { createOnlineDriver, createPendingDriver, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

describe('saving the profile', () => {
  it('stores typed document numbers in their normal form', async () => {
    const driver = await createPendingDriver({ vehicleNo: 'ka-05 cd 4321', licenceNo: 'ka05 20150004321' });

    expect(await driver.getDriverProfile()).toMatchObject({
      vehicleNo: 'KA05CD4321',
      licenceNo: 'KA0520150004321',
    });
  });

  it.each([
    { name: 'Other Name' },
    { mode: 'taxi' },
    { vehicleNo: 'KA02ZZ9999' },
    { licenceNo: '11/4321/1999' },
    { badgeNo: '77' },
  ])('sets a verified driver back to pending and offline on the change %j', async (change) => {
    const driver = await createOnlineDriver(createIsolatedPoint());

    const profile = await driver.saveDriverProfile({ ...driver.profile, ...change });

    expect(profile).toMatchObject({ ...change, verification: 'pending', online: false });
  });

  it('keeps the verification when nothing has changed', async () => {
    const driver = await createVerifiedDriver();

    expect(await driver.saveDriverProfile(driver.profile)).toMatchObject({ verification: 'verified' });
  });

  it('resubmits a rejected profile and clears the reason', async () => {
    const driver = await createPendingDriver();
    await server.runSql(
      `UPDATE driver_profiles SET verification = 'rejected', rejection_reason = 'Badge expired' WHERE user_id = $1`,
      [driver.id],
    );

    expect(await driver.saveDriverProfile(driver.profile)).toMatchObject({
      verification: 'pending',
      rejectionReason: null,
    });
  });
});

describe('going online and offline', () => {
  it.each(['pending', 'rejected'])('refuses a %s driver', async (verification) => {
    const driver = await createPendingDriver();
    await server.setVerification(driver.id, verification);

    expect(await getOutcome(driver.setOnline(true))).toBe('DRIVER_NOT_VERIFIED');
  });

  it('withdraws the hails of a driver who goes offline', async () => {
    const { driver } = await createSearchingTrip();

    await driver.setOnline(false);

    expect(await driver.listHails()).toEqual([]);
  });
});

it.each([
  ['go offline', (driver) => driver.setOnline(false)],
  ['sign out', (driver) => driver.signOut()],
  ['edit the profile', (driver) => driver.saveDriverProfile({ ...driver.profile, badgeNo: '77' })],
])('does not let a driver on a trip %s', async (_action, sendRequest) => {
  const { driver } = await createAcceptedTrip();

  expect(await getOutcome(sendRequest(driver))).toBe('ACTIVE_TRIP_EXISTS');
});

describe('a verification change in the database console', () => {
  it("reaches the driver's socket within a second", async () => {
    const driver = await createPendingDriver();
    const { events } = await recordEvents(driver);

    await server.setVerification(driver.id, 'verified');
    await server.clock.advanceTime(1000);

    await expect.poll(() => events.driver_profile_update).toMatchObject([{ verification: 'verified' }]);
  });

  it('sets a rejected driver offline', async () => {
    const driver = await createOnlineDriver(createIsolatedPoint());

    await server.setVerification(driver.id, 'rejected');

    expect(await driver.getDriverProfile()).toMatchObject({ online: false });
  });

  it('lets a rejected driver complete the current trip', async () => {
    const { driver, trip } = await createTripInProgress();
    await server.setVerification(driver.id, 'rejected');

    expect(await driver.completeTrip(trip.id, { fare: '120', track: [] })).toMatchObject({
      status: 'completed',
    });
  });
});
