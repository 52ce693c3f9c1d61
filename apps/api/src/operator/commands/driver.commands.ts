import { writeFile } from 'node:fs/promises';
import type { Database } from '@tipahiya/database';
import { ApiError, parseRequiredLine } from '@tipahiya/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { getTipBalance } from '../../balances/balances.repository.ts';
import { formatIndianTime } from '../../common/indian-date.ts';
import type { DriverKey } from '../../drivers/driver-key.ts';
import { listPendingDrivers, type DriverRecord } from '../../drivers/driver-lookup.repository.ts';
import { getDriverByKey } from '../../drivers/driver-lookup.ts';
import { findPhoto } from '../../drivers/driver-photos.repository.ts';
import { DriverVerificationService } from '../../drivers/driver-verification.service.ts';
import { createDriverArgument, parseDriverArgument } from '../arguments.ts';
import { formatRupees, printFields, printTable, type Columns } from '../output.ts';
import { createAction } from '../run-with-database.ts';

const MAX_REJECTION_REASON_LENGTH = 300;

const DRIVER_COLUMNS: Columns<DriverRecord> = {
  Phone: (driver) => driver.phone,
  Vehicle: (driver) => driver.vehicleNo,
  Mode: (driver) => driver.mode,
  Licence: (driver) => driver.licenceNo,
  Badge: (driver) => driver.badgeNo,
  Photo: (driver) => (driver.photoId ? 'yes' : 'no'),
  Name: (driver) => driver.name,
};

function parseRejectionReason(input: string): string {
  const reason = parseRequiredLine(input, MAX_REJECTION_REASON_LENGTH);
  if (!reason.success)
    throw new InvalidArgumentError(`Expected 1 to ${MAX_REJECTION_REASON_LENGTH} characters.`);
  return reason.value;
}

function appendDriverKey(input: string, keys: DriverKey[] = []): DriverKey[] {
  return [...keys, parseDriverArgument(input)];
}

async function printPendingDrivers({ executor }: Database): Promise<void> {
  printTable(
    await listPendingDrivers(executor),
    { 'Updated (IST)': (driver) => formatIndianTime(driver.updatedAt), ...DRIVER_COLUMNS },
    'No driver is waiting for verification.',
  );
}

async function printDriver({ executor }: Database, key: DriverKey): Promise<void> {
  const driver = await getDriverByKey(executor, key);
  printFields({
    ...Object.fromEntries(Object.entries(DRIVER_COLUMNS).map(([label, getCell]) => [label, getCell(driver)])),
    Verification: driver.verification,
    'Rejection reason': driver.rejectionReason,
    Online: driver.online ? 'yes' : 'no',
    Rating: driver.ratingCount > 0 ? `${driver.ratingAvg} (${driver.ratingCount})` : null,
    'Tip balance': formatRupees(await getTipBalance(executor, driver.userId)),
    'Driver ID': driver.userId,
  });
}

async function saveDriverPhoto({ executor }: Database, key: DriverKey, filePath: string): Promise<void> {
  const { photoId } = await getDriverByKey(executor, key);
  const jpeg = photoId && (await findPhoto(executor, photoId));
  if (!jpeg) throw new ApiError('NOT_FOUND', 'the driver has not uploaded a photo');
  await writeFile(filePath, jpeg, { flag: 'wx' });
  console.log(`Saved the photo to ${filePath}.`);
}

async function verifyDrivers(database: Database, keys: DriverKey[]): Promise<void> {
  const drivers = await new DriverVerificationService(database).verifyDrivers(keys);
  printTable(drivers, { Verification: () => 'verified', ...DRIVER_COLUMNS });
}

async function rejectDriver(database: Database, key: DriverKey, reason: string): Promise<void> {
  const driver = await new DriverVerificationService(database).rejectDriver(key, reason);
  printTable([driver], { Verification: () => 'rejected', ...DRIVER_COLUMNS });
}

export function registerDriverCommands(program: Command): void {
  program
    .command('list-pending-drivers')
    .description('list the drivers who await verification, oldest first')
    .action(createAction(printPendingDrivers));
  program
    .command('show-driver')
    .description("show a driver's documents, rating and tip balance")
    .addArgument(createDriverArgument())
    .action(createAction(printDriver));
  program
    .command('save-driver-photo')
    .description("save a driver's photo")
    .addArgument(createDriverArgument())
    .argument('<file>', 'JPEG file to create')
    .action(createAction(saveDriverPhoto));
  program
    .command('verify-driver')
    .description('let drivers go online; verifies all of them or none')
    .argument('<driver...>', 'phone or vehicle numbers, each in quotes if it has spaces', appendDriverKey)
    .action(createAction(verifyDrivers));
  program
    .command('reject-driver')
    .description('reject a driver, or suspend a verified one after their current trip')
    .addArgument(createDriverArgument())
    .argument('<reason>', 'text that the driver sees, in quotes', parseRejectionReason)
    .action(createAction(rejectDriver));
}
