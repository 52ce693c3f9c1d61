import { gazetteerPlaces, gazetteerWords, type Executor } from '@tipahiya/database';
import { eq, sql } from 'drizzle-orm';
import type { IndexedPlace } from './index-place.ts';

export type DictionaryEntry = typeof gazetteerWords.$inferInsert;

export interface PlaceBatch {
  places: IndexedPlace[];
  dictionaryEntries: DictionaryEntry[];
}

/** Makes other loads wait until `transaction` ends. Searches do not wait. */
export async function lockGazetteer(transaction: Executor): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('tipahiya gazetteer'))`);
}

export async function hasPlaces(executor: Executor, source: string): Promise<boolean> {
  const rows = await executor
    .select({ id: gazetteerPlaces.id })
    .from(gazetteerPlaces)
    .where(eq(gazetteerPlaces.source, source))
    .limit(1);
  return rows.length > 0;
}

/** Returns the number of places deleted. */
export async function deletePlaces(executor: Executor, source: string): Promise<number> {
  const { rowCount } = await executor.delete(gazetteerPlaces).where(eq(gazetteerPlaces.source, source));
  return rowCount ?? 0;
}

/** Sends the rows of each table as one JSON parameter, so that the statement is short whatever their number. */
export async function insertBatch(executor: Executor, source: string, batch: PlaceBatch): Promise<void> {
  await executor.execute(sql`
    WITH inserted_words AS (
      INSERT INTO ${gazetteerWords} (word, phonetic_key, lat_degree, lng_degree)
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(batch.dictionaryEntries)})
        AS entry(word text, "phoneticKey" text, "latDegree" smallint, "lngDegree" smallint)
      ON CONFLICT DO NOTHING
    )
    INSERT INTO ${gazetteerPlaces}
      (source, name, kind, importance, district, lat, lng, search_names, word_count, search_words)
    SELECT ${source}, name, kind, importance, district, lat, lng, "searchNames", "wordCount",
      array_to_tsvector("dictionaryWords" || abbreviations)
    FROM jsonb_to_recordset(${JSON.stringify(batch.places)}) AS place(
      name text, kind place_kind, importance real, district text, lat float8, lng float8,
      "searchNames" text[], "wordCount" smallint, "dictionaryWords" text[], abbreviations text[])`);
}

/** Updates the planner's statistics, frees replaced rows, and merges the GIN index's pending list. */
export async function analyseGazetteer(executor: Executor): Promise<void> {
  await executor.execute(sql`VACUUM (ANALYZE) ${gazetteerPlaces}, ${gazetteerWords}`);
}
