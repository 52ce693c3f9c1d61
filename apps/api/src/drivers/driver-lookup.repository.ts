import {
  driverProfiles,
  users,
  type DriverProfileRow,
  type Executor,
  type UserRow,
} from '@tipahiya/database';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

export type DriverRecord = DriverProfileRow & Pick<UserRow, 'name' | 'phone'>;

function listDrivers(executor: Executor, condition: SQL): Promise<DriverRecord[]> {
  return executor
    .select({ ...getTableColumns(driverProfiles), name: users.name, phone: users.phone })
    .from(driverProfiles)
    .innerJoin(users, eq(users.id, driverProfiles.userId))
    .where(condition)
    .orderBy(driverProfiles.updatedAt);
}

export function listDriversByPhone(executor: Executor, phones: string[]): Promise<DriverRecord[]> {
  return listDrivers(executor, sql`${users.phone} = ANY(${sql.param(phones)})`);
}

export function listDriversByVehicleNo(executor: Executor, vehicleNos: string[]): Promise<DriverRecord[]> {
  return listDrivers(executor, sql`${driverProfiles.vehicleNo} = ANY(${sql.param(vehicleNos)})`);
}

/** Returns the driver who has waited longest first. */
export function listPendingDrivers(executor: Executor): Promise<DriverRecord[]> {
  return listDrivers(executor, eq(driverProfiles.verification, 'pending'));
}

/** Ignores slashes, as the index driver_profiles_one_verified_driver_per_licence does. */
export async function findVerifiedDriverByLicenceNo(
  executor: Executor,
  licenceNo: string,
): Promise<DriverRecord | undefined> {
  const [driver] = await listDrivers(
    executor,
    sql`${driverProfiles.verification} = 'verified'
      AND replace(${driverProfiles.licenceNo}, '/', '') = replace(${licenceNo}, '/', '')`,
  );
  return driver;
}
