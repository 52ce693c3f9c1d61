import type { Database } from '@tipahiya/database';
import { idSchema } from '@tipahiya/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { SystemClock } from '../../common/clock.ts';
import { formatIndianTime, type DateRange } from '../../common/indian-date.ts';
import { writeCsvFile } from '../../csv/csv-writer.ts';
import { SystemCancellationService } from '../../trips/system-cancellation.service.ts';
import {
  listActiveTrips,
  streamTripExportRows,
  TRIP_EXPORT_COLUMNS,
} from '../../trips/trip-listings.repository.ts';
import { parseDateArgument, resolveDateRange } from '../arguments.ts';
import { printTable } from '../output.ts';
import { createAction } from '../run-with-database.ts';

function parseTripId(input: string): string {
  const tripId = idSchema.safeParse(input.trim());
  if (!tripId.success) throw new InvalidArgumentError('Expected a trip ID as list-active-trips prints it.');
  return tripId.data;
}

async function printActiveTrips({ executor }: Database): Promise<void> {
  printTable(
    await listActiveTrips(executor),
    {
      'Trip ID': ({ trip }) => trip.id,
      Status: ({ trip }) => trip.status,
      'Searched (IST)': ({ trip }) => formatIndianTime(trip.createdAt),
      Rider: ({ riderPhone }) => riderPhone,
      Driver: ({ driverPhone }) => driverPhone,
      Vehicle: ({ trip }) => trip.vehicleNo,
      Route: ({ trip }) => `${trip.pickupText} → ${trip.dropText}`,
    },
    'No trip is active.',
  );
}

async function cancelTrip(database: Database, tripId: string): Promise<void> {
  await new SystemCancellationService(database, new SystemClock()).cancelTrip(tripId);
  console.log(`Cancelled trip ${tripId}.`);
}

async function exportTrips(database: Database, filePath: string, options: Partial<DateRange>): Promise<void> {
  const rows = streamTripExportRows(database.executor, resolveDateRange(options));
  const tripCount = await writeCsvFile(filePath, TRIP_EXPORT_COLUMNS, rows);
  console.log(`Trips written to ${filePath}: ${tripCount}.`);
}

export function registerTripCommands(program: Command): void {
  program
    .command('list-active-trips')
    .description('list the searches and trips that have not ended')
    .action(createAction(printActiveTrips));
  program
    .command('cancel-trip')
    .description('cancel an active trip, and tell its rider and driver')
    .argument('<trip-id>', 'from list-active-trips', parseTripId)
    .action(createAction(cancelTrip));
  program
    .command('export-trips')
    .description('write trips of every status to a CSV file')
    .argument('<file>', 'CSV file to create')
    .option('--from <date>', 'first day of searches, in Indian time (default: no limit)', parseDateArgument)
    .option('--to <date>', 'last day (default: today)', parseDateArgument)
    .action(createAction(exportTrips));
}
