import { createRoadTrack, createSignInCode, drawPortrait } from '@tipahiya/dev-server/tools';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '@tipahiya/api-client';
import { createDatabaseBackend, type TestServer } from '@tipahiya/dev-server';
import type { Address, Role, Trip, User } from '@tipahiya/shared';

export type Account = ApiClient & { user: User & { role: Role } };

export const HOME: Address = {
  lat: 12.9352,
  lng: 77.6245,
  text: 'Koramangala, Bengaluru',
  note: 'Blue gate, opposite the bakery',
};
export const OFFICE: Address = { lat: 12.9116, lng: 77.6389, text: 'HSR Layout, Bengaluru' };
export const LONG_ADDRESS: Address = {
  lat: 12.9299,
  lng: 77.6187,
  text: "Near St. John's Medical College Hospital, Koramangala 2nd Block, Bengaluru",
};
export const DRIVER_START = { lat: 12.9405, lng: 77.617 };
export const DRIVER_DOCUMENTS = { vehicleNo: 'KA01AB1234', licenceNo: 'KA0120190012345', badgeNo: '4521' };

let accountCount = 0;

export async function createAccount(server: TestServer, role: Role, name: string): Promise<Account> {
  accountCount += 1;
  const phone = `+91${9_000_000_100 + accountCount}`;
  const code = await createSignInCode(createDatabaseBackend(server), phone);
  const { token } = await new ApiClient(server.url).verifyCode(phone, code);
  const client = new ApiClient(server.url, token);
  return Object.assign(client, { user: { ...(await client.setRole(role, name)), role } });
}

export function createRider(server: TestServer, name = 'Asha Rao'): Promise<Account> {
  return createAccount(server, 'rider', name);
}

export async function createVerifiedDriver(server: TestServer): Promise<Account> {
  const name = 'Ramesh Kumar';
  const driver = await createAccount(server, 'driver', name);
  await driver.saveDriverProfile({ name, mode: 'auto', ...DRIVER_DOCUMENTS });
  await driver.saveDriverPhoto(await drawPortrait(0));
  await server.setVerification(driver.user.id, 'verified');
  return driver;
}

export async function setDriverOnline(driver: Account): Promise<void> {
  await driver.setOnline(true);
  await driver.sendPing(DRIVER_START);
}

export function startSearch(rider: Account, pickup = HOME, drop = OFFICE): Promise<Trip> {
  return rider.createTrip({ id: randomUUID(), mode: 'auto', tipRate: '3.00', pickup, drop });
}

export async function acceptPendingHail(driver: Account): Promise<Trip> {
  const [hail] = await driver.listHails();
  if (!hail) throw new Error(`driver ${driver.user.id} has no pending hail`);
  return driver.acceptHail(hail.id);
}

export function completeTrip(driver: Account, { id, pickup, drop }: Trip, fare = '75'): Promise<Trip> {
  return driver.completeTrip(id, { fare, track: createRoadTrack(pickup, drop) });
}

export async function createCompletedTrip(
  rider: Account,
  driver: Account,
  { pickup, drop, fare }: { pickup?: Address; drop?: Address; fare?: string } = {},
): Promise<Trip> {
  await setDriverOnline(driver);
  await startSearch(rider, pickup, drop);
  const trip = await acceptPendingHail(driver);
  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);
  return completeTrip(driver, trip, fare);
}
