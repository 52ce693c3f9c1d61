import { gazetteerWords, type BoundingBox, type Executor } from '@tipahiya/database';
import { and, between, like, or, sql, type SQL } from 'drizzle-orm';

export interface WordLookup {
  /** Identifies the lookup in the result. */
  text: string;
  words: string[];
  phoneticKeys: string[];
  phoneticKeyPrefix: string | null;
}

/** The sub-select keeps the planner from estimating each of several hundred elements. */
function buildArray(values: string[]): SQL {
  return sql`(SELECT string_to_array(${values.join(' ')}, ' '))::text[]`;
}

function buildLookupQuery(lookup: WordLookup, box: BoundingBox): SQL {
  const { word, phoneticKey, latDegree, lngDegree } = gazetteerWords;
  const condition = and(
    or(
      sql`${word} = ANY(${buildArray(lookup.words)})`,
      sql`${phoneticKey} = ANY(${buildArray(lookup.phoneticKeys)})`,
      lookup.phoneticKeyPrefix === null ? undefined : like(phoneticKey, `${lookup.phoneticKeyPrefix}%`),
    ),
    between(latDegree, Math.floor(box.minLat), Math.floor(box.maxLat)),
    between(lngDegree, Math.floor(box.minLng), Math.floor(box.maxLng)),
  );
  return sql`
    SELECT ${lookup.text}::text AS text, string_agg(DISTINCT ${word}, ' ') AS words
    FROM ${gazetteerWords} WHERE ${condition}`;
}

/** Returns the dictionary words in `box` that each lookup finds, by the lookup's `text`. */
export async function listDictionaryWords(
  executor: Executor,
  lookups: WordLookup[],
  box: BoundingBox,
): Promise<Map<string, string[]>> {
  if (lookups.length === 0) return new Map();
  const queries = lookups.map((lookup) => buildLookupQuery(lookup, box));
  const { rows } = await executor.execute<{ text: string; words: string | null }>(
    sql.join(queries, sql` UNION ALL `),
  );
  return new Map(rows.map((row) => [row.text, row.words?.split(' ') ?? []]));
}
