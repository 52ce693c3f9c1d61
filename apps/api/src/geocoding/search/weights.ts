/** The most that each ranking signal adds to a score. docs/address-search.md describes the signals. */
export const SIGNAL_WEIGHTS = {
  queryCoverage: 1,
  nameCoverage: 0.25,
  importance: 0.25,
  namedArea: 0.2,
  agreement: 0.08,
  trustedSource: 0.04,
  distance: -0.09,
  outOfTown: -0.1,
};

/** The distance signal is ln(1 + km / DISTANCE_SCALE_KM), so that it barely separates places within one city. */
export const DISTANCE_SCALE_KM = 10;

/** The weight of a generic word ("road", "nagar"), where any other word has 1. */
export const GENERIC_WORD_WEIGHT = 0.4;
/** The weight of the first term: riders start with the place, and go on to where it is. */
export const FIRST_TERM_WEIGHT = 1.25;
/** The weight of a term after the first comma, relative to one before it. */
export const LATER_SEGMENT_WEIGHT = 0.5;

// The similarity of each kind of match, where an identical word has 1.
export const SYNONYM_SIMILARITY = 0.98;
export const IMPLIED_WORD_SIMILARITY = 0.98;
export const ABBREVIATION_SIMILARITY = 0.9;
export const CONTEXT_SIMILARITY = 0.85;

/** Returns the similarity of `prefix` to a `word` that starts with it, which grows as the rider types on. */
export function scoreCompletion(prefix: string, word: string): number {
  return 0.8 + (0.12 * prefix.length) / word.length;
}
