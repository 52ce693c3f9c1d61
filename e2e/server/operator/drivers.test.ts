import { readFile } from 'node:fs/promises';
import { MINUTE_MS, SECOND_MS } from '@tipahiya/shared';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createTripInProgress } from '../support/trips.ts';
import { createPendingDriver, createRider, createVerifiedDriver } from '../support/users.ts';
import { createTemporaryPath, runCommand, splitTable } from './run-command.ts';

useSharedServer();

async function getVerification(driver) {
  return (await driver.getDriverProfile()).verification;
}

it('lists pending drivers and no others', async () => {
  const [pendingDriver, verifiedDriver] = [await createPendingDriver(), await createVerifiedDriver()];

  const { stdout } = await runCommand('list-pending-drivers');

  expect(stdout).toContain(pendingDriver.phone);
  expect(stdout).not.toContain(verifiedDriver.phone);
});

it('shows the driver of a vehicle number as it is painted on the plate', async () => {
  const driver = await createPendingDriver({ vehicleNo: 'MH12XY9876', name: 'सुरेश पाटील' });

  const { stdout } = await runCommand('show-driver', 'mh-12 xy 9876');

  expect(Object.fromEntries(splitTable(stdout))).toMatchObject({
    Name: 'सुरेश पाटील',
    Phone: driver.phone,
    Licence: driver.profile.licenceNo,
    Verification: 'pending',
  });
});

it('prints no control character of a name', async () => {
  const driver = await createPendingDriver();
  await server.runSql('UPDATE users SET name = $1 WHERE id = $2', [
    'A\u001B[2J\u009B1m\u202EB\rC',
    driver.id,
  ]);

  const { stdout } = await runCommand('show-driver', driver.phone);

  expect(stdout).toContain('A [2J 1m B C');
});

it("saves a driver's photo", async () => {
  const driver = await createPendingDriver();
  const image = await sharp({ create: { width: 600, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await driver.saveDriverPhoto(image.toString('base64'));
  const filePath = createTemporaryPath('photo.jpg');

  await runCommand('save-driver-photo', driver.phone, filePath);

  expect(await sharp(await readFile(filePath)).metadata()).toMatchObject({ format: 'jpeg', width: 480 });
});

describe('verify-driver', () => {
  it('verifies several drivers, by phone or vehicle number', async () => {
    const drivers = [await createPendingDriver(), await createPendingDriver()];

    await runCommand('verify-driver', drivers[0].phone.replace('+91', '0'), drivers[1].profile.vehicleNo);

    expect(await Promise.all(drivers.map(getVerification))).toEqual(['verified', 'verified']);
  });

  it("reaches the driver's open app", async () => {
    const driver = await createPendingDriver();
    const { events } = await recordEvents(driver);

    await runCommand('verify-driver', driver.phone);
    await server.clock.advanceTime(SECOND_MS);

    await expect.poll(() => events.driver_profile_update).toMatchObject([{ verification: 'verified' }]);
  });

  it('succeeds for a driver who is already verified', async () => {
    const driver = await createVerifiedDriver();

    expect(await runCommand('verify-driver', driver.phone)).toMatchObject({ exitCode: 0 });
  });

  it('verifies nobody when one number is unknown', async () => {
    const driver = await createPendingDriver();

    const result = await runCommand('verify-driver', driver.phone, '9999999999');

    expect(result).toMatchObject({ exitCode: 1, stderr: 'error: no driver has phone +919999999999\n' });
    expect(await getVerification(driver)).toBe('pending');
  });

  it('verifies neither of two drivers with one licence', async () => {
    const first = await createPendingDriver({ licenceNo: 'TN09/2011/55' });
    const second = await createPendingDriver({ licenceNo: 'TN09201155' });

    const { stderr } = await runCommand('verify-driver', first.phone, second.phone);

    expect(stderr).toContain(`licence TN09201155 is also that of ${first.phone}`);
    expect(await Promise.all([first, second].map(getVerification))).toEqual(['pending', 'pending']);
  });

  it('asks for a phone number when two drivers share the vehicle', async () => {
    const dayDriver = await createPendingDriver({ vehicleNo: 'DL1RA5555' });
    const nightDriver = await createPendingDriver({ vehicleNo: 'DL1RA5555' });

    const { stderr } = await runCommand('verify-driver', 'DL1RA5555');

    expect(stderr).toContain(`use one of their phone numbers: ${dayDriver.phone}, ${nightDriver.phone}`);
  });
});

describe('reject-driver', () => {
  it('shows the reason to the driver', async () => {
    const driver = await createPendingDriver();

    await runCommand('reject-driver', driver.phone, 'ಬ್ಯಾಡ್ಜ್ expired');

    expect(await driver.getDriverProfile()).toMatchObject({
      verification: 'rejected',
      rejectionReason: 'ಬ್ಯಾಡ್ಜ್ expired',
    });
  });

  it('lets a driver complete the current trip, and then keeps them offline', async () => {
    const { driver, trip } = await createTripInProgress();

    await runCommand('reject-driver', driver.phone, 'Complaints');

    expect(await getOutcome(driver.completeTrip(trip.id, { fare: '120', track: [] }))).toBe('OK');
    expect(await getOutcome(driver.setOnline(true))).toBe('DRIVER_NOT_VERIFIED');
  });
});

it('ends the sessions of a user, and closes their socket within a minute', async () => {
  const rider = await createRider();
  const { socket } = await recordEvents(rider);

  await runCommand('revoke-sessions', rider.phone);
  await server.clock.advanceTime(MINUTE_MS);

  expect(await getOutcome(rider.getUser())).toBe('UNAUTHENTICATED');
  await expect.poll(() => socket.connected).toBe(false);
});
