import { ApiClient } from '@tipahiya/api-client';
import { MODES, type Role } from '@tipahiya/shared';
import { TEST_LOGINS } from '../test-logins.ts';
import type { DevelopmentBackend } from './backend.ts';
import { drawPortrait } from './portrait.ts';
import { SAMPLE_METER_TARIFFS, TEST_DRIVER, TEST_RIDER_PHONE, type SampleDriver } from './sample-data.ts';

/** Returns a new sign-in code for `phone`, whatever its resend limits. */
export async function createSignInCode(backend: DevelopmentBackend, phone: string): Promise<string> {
  await backend.deleteCodeRequests(phone);
  await new ApiClient(backend.url).requestCode(phone);
  const code = backend.smsSender.findLatestCode(phone);
  if (code === undefined) throw new Error(`smsSender recorded no sign-in code for ${phone}`);
  return code;
}

async function signIn(
  backend: DevelopmentBackend,
  phone: string,
  role: Role,
  name: string,
): Promise<ApiClient> {
  const { token } = await new ApiClient(backend.url).verifyCode(
    phone,
    await createSignInCode(backend, phone),
  );
  const client = new ApiClient(backend.url, token);
  await client.setRole(role, name);
  return client;
}

/** Signs in as `driver`, with a verified profile and a photo. */
export async function seedDriver(backend: DevelopmentBackend, driver: SampleDriver): Promise<ApiClient> {
  const client = await signIn(backend, driver.phone, 'driver', driver.profile.name);
  // A restart can interrupt a trip, during which the profile cannot be saved.
  const { trip } = await client.getActiveTrip();
  if (trip) return client;

  const { userId } = await client.saveDriverProfile(driver.profile);
  await client.saveDriverPhoto(await drawPortrait(driver.portraitIndex));
  await backend.setVerification(userId, 'verified');
  return client;
}

/** Does not sign in to an account that exists, because a driver's sign-in ends their session on the phone. */
export async function seedTestLogins(backend: DevelopmentBackend): Promise<void> {
  const riderId = await backend.findUserId(TEST_RIDER_PHONE);
  if (!riderId) await signIn(backend, TEST_RIDER_PHONE, 'rider', TEST_LOGINS.rider.name);

  const driverId = await backend.findUserId(TEST_DRIVER.phone);
  if (driverId) await backend.setVerification(driverId, 'verified');
  else await seedDriver(backend, TEST_DRIVER);
}

export async function seedMeterTariffs(backend: DevelopmentBackend): Promise<void> {
  if (await backend.hasMeterTariffs()) return;
  for (const mode of MODES) await backend.setMeterTariff({ mode, ...SAMPLE_METER_TARIFFS[mode] });
}
