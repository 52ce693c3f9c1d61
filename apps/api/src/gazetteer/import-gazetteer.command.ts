import type { Command } from 'commander';
import { runWithDatabase } from '../operator/run-with-database.ts';

const PROGRESS_STEP = 10_000;

function formatPlaceCount(placeCount: number): string {
  return placeCount === 1 ? '1 place' : `${placeCount} places`;
}

function printProgress(placeCount: number): void {
  if (placeCount > 0 && placeCount % PROGRESS_STEP === 0) console.error(`Read ${placeCount} places…`);
}

async function importFile(filePath: string): Promise<void> {
  // Loaded here, so that the other commands start without the parsers.
  const { importGazetteerFile } = await import('./import-gazetteer-file.ts');
  await runWithDatabase(async (database) => {
    const report = await importGazetteerFile(database, filePath, printProgress);
    console.log(`Imported ${formatPlaceCount(report.placeCount)} from ${report.source}.`);
    if (report.replacedCount > 0)
      console.log(`Replaced ${formatPlaceCount(report.replacedCount)} of its earlier import.`);
    for (const summary of report.skipSummaries) console.log(summary);
  });
}

export function registerImportGazetteerCommand(program: Command): void {
  program
    .command('import-gazetteer')
    .description('add places to the address search, in place of an earlier import of the same file name')
    .argument('<FILE>', 'OpenStreetMap PBF, GTFS (zip or stops.txt), GeoJSON or CSV')
    .action(importFile);
}
