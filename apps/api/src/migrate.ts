import { applyMigrations, Database } from '@tipahiya/database';
import { parseDatabaseUrl } from './common/config.ts';
import { runEntryPoint } from './common/entry-point.ts';
import { loadBundledGazetteer } from './gazetteer/bundled/load-bundled-gazetteer.ts';

await runEntryPoint(async () => {
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    await applyMigrations(database);
    console.log('The database schema is up to date.');
    const placeCount = await loadBundledGazetteer(database);
    if (placeCount > 0) console.log(`Loaded ${placeCount} bundled places.`);
  } finally {
    await database.close();
  }
});
