import { ApiError, setRoleRequestSchema, updateUserRequestSchema } from '@tipahiya/shared';
import { setDriverOffline } from '../search.ts';
import type { DriverRecord, Store } from '../store.ts';
import { calculateTipBalance } from './earnings.ts';
import type { AddRoute } from './route-table.ts';

function eraseDriver(store: Store, driver: DriverRecord): void {
  const tipBalance = calculateTipBalance(store, driver.userId);
  if (Number(tipBalance) > 0) throw new ApiError('TIP_BALANCE_UNSETTLED', `tip balance is ${tipBalance}`);
  if (driver.photoUrl) store.photosByUrl.delete(driver.photoUrl);
  store.drivers.delete(driver.userId);
}

function eraseRider(store: Store, riderId: string): void {
  for (const trip of store.listTrips(riderId)) {
    for (const address of [trip.pickup, trip.drop])
      Object.assign(address, { lat: 0, lng: 0, text: '', note: '' });
  }
}

export function addAccountRoutes(addRoute: AddRoute, store: Store): void {
  addRoute('post', '/auth/role', 'any', ({ user, token, parseBody }) => {
    const body = parseBody(setRoleRequestSchema);
    if (user.role === null) Object.assign(user, body);
    if (user.role !== body.role) throw new ApiError('ROLE_ALREADY_SET', `cannot set role ${body.role}`);
    if (user.role === 'driver') store.revokeUserSessions(user.id, token);
    return user;
  });

  addRoute('post', '/auth/sign-out', 'any', ({ user, token }) => {
    const driver = store.drivers.get(user.id);
    if (driver) {
      store.assertNoActiveTrip(user.id);
      setDriverOffline(store, driver);
    }
    store.revokeSession(token);
  });

  addRoute('get', '/users/me', 'any', ({ user }) => user);

  addRoute('patch', '/users/me', 'rider', ({ user, parseBody }) =>
    Object.assign(user, parseBody(updateUserRequestSchema)),
  );

  addRoute('delete', '/users/me', 'any', ({ user }) => {
    store.assertNoActiveTrip(user.id);
    const driver = store.drivers.get(user.id);
    if (driver) eraseDriver(store, driver);
    else eraseRider(store, user.id);
    store.users.delete(user.id);
    store.revokeUserSessions(user.id);
  });
}
