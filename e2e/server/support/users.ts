import { ApiClient } from '@tipahiya/api-client';
import { server } from './test-server.ts';

let phoneCount = 0;

export function createPhone() {
  phoneCount += 1;
  return `+9198450${String(phoneCount).padStart(5, '0')}`;
}

export function createAnonymousClient() {
  return new ApiClient(server.url);
}

/** Requests a code and returns it. */
export async function requestCode(phone) {
  await createAnonymousClient().requestCode(phone);
  return server.smsSender.findLatestCode(phone);
}

/** Returns an API client with the user's `id` and `phone`. */
export async function signIn(phone = createPhone()) {
  const { token, user } = await createAnonymousClient().verifyCode(phone, await requestCode(phone));
  return Object.assign(new ApiClient(server.url, token), { id: user.id, phone });
}

export async function createRider({ name = 'Test Rider' } = {}) {
  const rider = await signIn();
  await rider.setRole('rider', name);
  return rider;
}

/** Returns a driver whose verification is pending, with the saved fields in `profile`. */
export async function createPendingDriver(profileFields = {}) {
  const driver = await signIn();
  const serialNo = driver.phone.slice(-4);
  const profile = {
    name: 'Test Driver',
    mode: 'auto',
    vehicleNo: `KA01AB${serialNo}`,
    licenceNo: `KA012019000${serialNo}`,
    badgeNo: `B${serialNo}`,
    ...profileFields,
  };
  await driver.setRole('driver', profile.name);
  await driver.saveDriverProfile(profile);
  return Object.assign(driver, { profile });
}

export async function createVerifiedDriver(profileFields = {}) {
  const driver = await createPendingDriver(profileFields);
  await server.setVerification(driver.id, 'verified');
  return driver;
}

export async function createOnlineDriver(location, profileFields = {}) {
  const driver = await createVerifiedDriver(profileFields);
  await driver.setOnline(true);
  await driver.sendPing(location);
  return driver;
}
