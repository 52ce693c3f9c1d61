import { ApiClient } from '@tipahiya/api-client';
import type { Coordinates, Mode, Role, User, Verification } from '@tipahiya/shared';
import { getPointNorthOf, PICKUP } from './addresses';
import { GREY_SQUARE_JPEG_BASE64 } from './fakes/fake-photo-picker';
import type { TestServer } from './servers/test-server';

/** A signed-in user, with a client for the API. */
export class TestAccount extends ApiClient {
  constructor(
    serverUrl: string,
    override token: string,
    readonly user: User,
  ) {
    super(serverUrl, token);
  }
}

interface DriverOptions {
  mode?: Mode;
  vehicleNo?: string;
  verification?: Verification;
}

let accountCount = 0;

export async function getSignInCode(server: TestServer, phone: string) {
  const code = await server.findLatestCode(phone);
  if (!code) throw new Error(`no sign-in code was sent to ${phone}`);
  return code;
}

/** A driver created here has no profile. */
export async function createAccount(server: TestServer, role: Role, name: string) {
  accountCount += 1;
  const phone = `+91${9_845_000_000 + accountCount}`;
  const client = new ApiClient(server.url);
  await client.requestCode(phone);
  const { token } = await client.verifyCode(phone, await getSignInCode(server, phone));
  client.token = token;
  return new TestAccount(server.url, token, await client.setRole(role, name));
}

export function createRider(server: TestServer) {
  return createAccount(server, 'rider', 'Asha Rao');
}

/** Returns an offline driver who has a profile and a photo. */
export async function createDriver(server: TestServer, options: DriverOptions = {}) {
  const { mode = 'auto', vehicleNo = 'KA01AB1234', verification = 'verified' } = options;
  const driver = await createAccount(server, 'driver', 'Ramesh Kumar');
  const licenceNo = `KA01${driver.user.phone.slice(-10)}`;
  await driver.saveDriverProfile({ name: driver.user.name, mode, vehicleNo, licenceNo, badgeNo: 'B4521' });
  await driver.saveDriverPhoto(GREY_SQUARE_JPEG_BASE64);
  if (verification !== 'pending') {
    await server.setVerification(
      driver.user.id,
      verification,
      verification === 'rejected' ? 'Licence expired' : undefined,
    );
  }
  return driver;
}

/** Returns a verified driver who is online, by default 1 km from `PICKUP`. */
export async function createOnlineDriver(
  server: TestServer,
  options: DriverOptions & { position?: Coordinates } = {},
) {
  const driver = await createDriver(server, options);
  await driver.setOnline(true);
  await driver.sendPing(options.position ?? getPointNorthOf(PICKUP, 1));
  return driver;
}
