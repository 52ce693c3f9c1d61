import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import * as Api from '@tipahiya/shared';
import { mapDriverProfile } from '../mappers.ts';
import { setDriverOffline } from '../search.ts';
import type { DriverRecord, Store } from '../store.ts';
import type { AddRoute } from './route-table.ts';

const NEW_DRIVER_FIELDS = {
  photoUrl: null,
  verification: 'pending',
  rejectionReason: null,
  online: false,
} as const;
// The first bytes of a JPEG, a PNG and a WebP file, in Base64.
const IMAGE_SIGNATURE_PATTERN = /^(\/9j\/|iVBORw0KGg|UklGR)/;

export function setVerification(
  store: Store,
  driver: DriverRecord,
  verification: Api.Verification,
  rejectionReason: string | null = null,
): void {
  if (driver.verification === verification && driver.rejectionReason === rejectionReason) return;
  Object.assign(driver, { verification, rejectionReason });
  if (verification !== 'verified') setDriverOffline(store, driver);
  store.emitEvent(driver.userId, 'driver_profile_update', mapDriverProfile(store, driver));
}

export function addDriverRoutes(addRoute: AddRoute, store: Store): void {
  addRoute('get', '/drivers/me', 'driver', ({ user }) => mapDriverProfile(store, store.getDriver(user.id)));

  addRoute('put', '/drivers/me', 'driver', ({ user, parseBody }) => {
    const body = parseBody(Api.saveDriverProfileRequestSchema);
    store.assertNoActiveTrip(user.id);
    const storedDriver = store.drivers.get(user.id);
    const driver = { userId: user.id, phone: user.phone, ...NEW_DRIVER_FIELDS, ...storedDriver, ...body };
    const staysVerified = driver.verification === 'verified' && isDeepStrictEqual(driver, storedDriver);
    store.drivers.set(user.id, driver);
    user.name = body.name;
    if (!staysVerified) setVerification(store, driver, 'pending');
    return mapDriverProfile(store, driver);
  });

  addRoute('put', '/drivers/me/photo', 'driver', ({ user, parseBody }) => {
    const { imageBase64 } = parseBody(Api.saveDriverPhotoRequestSchema);
    if (!IMAGE_SIGNATURE_PATTERN.test(imageBase64)) {
      throw new Api.ApiError('INVALID_PHOTO', 'imageBase64 is not a JPEG, PNG or WebP image');
    }
    const driver = store.getDriver(user.id);
    store.assertNoActiveTrip(user.id);
    const photo = Buffer.from(imageBase64, 'base64');
    const storedUrl = driver.photoUrl ?? '';
    if (!store.photosByUrl.get(storedUrl)?.equals(photo)) {
      store.photosByUrl.delete(storedUrl);
      driver.photoUrl = `/photos/${randomUUID()}`;
      store.photosByUrl.set(driver.photoUrl, photo);
      setVerification(store, driver, 'pending');
    }
    return mapDriverProfile(store, driver);
  });

  addRoute('put', '/drivers/me/online', 'driver', ({ user, parseBody }) => {
    if (parseBody(Api.setOnlineRequestSchema).online) {
      store.getVerifiedDriver(user.id).online = true;
    } else {
      store.assertNoActiveTrip(user.id);
      setDriverOffline(store, store.getDriver(user.id));
    }
    return mapDriverProfile(store, store.getDriver(user.id));
  });
}
