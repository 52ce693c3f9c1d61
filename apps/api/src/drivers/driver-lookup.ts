import type { Executor } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { describeDriverKey, type DriverKey } from './driver-key.ts';
import { listDriversByPhone, listDriversByVehicleNo, type DriverRecord } from './driver-lookup.repository.ts';

/** Throws unless exactly one driver matches `key`. */
export type DriverLookup = (key: DriverKey) => DriverRecord;

function groupDrivers(drivers: DriverRecord[], field: keyof DriverKey): Map<unknown, DriverRecord[]> {
  const groups = new Map<unknown, DriverRecord[]>();
  for (const driver of drivers) groups.set(driver[field], [...(groups.get(driver[field]) ?? []), driver]);
  return groups;
}

function getOnlyMatch(key: DriverKey, candidates: DriverRecord[] = []): DriverRecord {
  const matches = candidates.filter(
    ({ vehicleNo }) => key.vehicleNo === undefined || key.vehicleNo === vehicleNo,
  );
  const [driver] = matches;
  if (!driver) throw new ApiError('NOT_FOUND', `no driver has ${describeDriverKey(key)}`);
  if (matches.length === 1) return driver;

  // Drivers on different shifts share a vehicle.
  const phones = matches.map((match) => match.phone).join(', ');
  throw new ApiError(
    'INVALID_INPUT',
    `${matches.length} drivers have ${describeDriverKey(key)}; use one of their phone numbers: ${phones}`,
  );
}

/** Loads the drivers of all `keys` in two queries. The returned function accepts only those keys. */
export async function createDriverLookup(executor: Executor, keys: DriverKey[]): Promise<DriverLookup> {
  const phones = keys.flatMap((key) => key.phone ?? []);
  const vehicleNos = keys.flatMap((key) => key.vehicleNo ?? []);
  const driversByPhone = groupDrivers(await listDriversByPhone(executor, phones), 'phone');
  const driversByVehicleNo = groupDrivers(await listDriversByVehicleNo(executor, vehicleNos), 'vehicleNo');
  return (key) =>
    getOnlyMatch(key, key.phone ? driversByPhone.get(key.phone) : driversByVehicleNo.get(key.vehicleNo));
}

export async function getDriverByKey(executor: Executor, key: DriverKey): Promise<DriverRecord> {
  const getDriver = await createDriverLookup(executor, [key]);
  return getDriver(key);
}
