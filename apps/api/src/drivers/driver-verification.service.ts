import type { Database, Executor } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import type { DriverKey } from './driver-key.ts';
import { findVerifiedDriverByLicenceNo, type DriverRecord } from './driver-lookup.repository.ts';
import { createDriverLookup, getDriverByKey } from './driver-lookup.ts';
import { updateDriverProfile } from './drivers.repository.ts';

async function assertLicenceIsAvailable(transaction: Executor, driver: DriverRecord): Promise<void> {
  const holder = await findVerifiedDriverByLicenceNo(transaction, driver.licenceNo);
  if (!holder || holder.userId === driver.userId) return;
  throw new ApiError(
    'INVALID_INPUT',
    `cannot verify ${driver.phone ?? ''}: licence ${driver.licenceNo} is also that of ${holder.phone ?? ''}, ` +
      'and only one of them can be verified',
  );
}

/** Only writes to the database. A trigger sets a rejected driver offline, and the outbox tells the driver's app. */
export class DriverVerificationService {
  constructor(private readonly database: Database) {}

  /** Verifies all of the drivers or none. */
  verifyDrivers(keys: DriverKey[]): Promise<DriverRecord[]> {
    return this.database.runTransaction(async (transaction) => {
      const drivers = keys.map(await createDriverLookup(transaction, keys));
      for (const driver of drivers) {
        await assertLicenceIsAvailable(transaction, driver);
        await updateDriverProfile(transaction, driver.userId, { verification: 'verified' });
      }
      return drivers;
    });
  }

  /** A driver who is on a trip can still complete it. */
  async rejectDriver(key: DriverKey, rejectionReason: string): Promise<DriverRecord> {
    const driver = await getDriverByKey(this.database.executor, key);
    await updateDriverProfile(this.database.executor, driver.userId, {
      verification: 'rejected',
      rejectionReason,
    });
    return driver;
  }
}
