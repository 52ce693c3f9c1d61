import { MIN_ABBREVIATED_IMPORTANCE, PLACE_KINDS } from '../place-kinds.ts';
import type { Place } from '../place.ts';
import { isGenericWord, listAbbreviations, listWordForms, type NameForm } from '../text/words.ts';
import type { ExpandedForm, ExpandedQuery } from './expand-query.ts';
import {
  ABBREVIATION_SIMILARITY,
  GENERIC_WORD_WEIGHT,
  IMPLIED_WORD_SIMILARITY,
  scoreCompletion,
  SIGNAL_WEIGHTS,
} from './weights.ts';

/** Scales the name coverage of an alias, so that a place with the query as its own name comes first. */
const ALIAS_FACTOR = 0.93;
/** Scales the name coverage for each gap between the matched terms: a long address has the words of many names. */
const GAP_FACTOR = 0.7;

/** The similarity of each matched term or word, by its index. */
export type Similarities = Map<number, number>;

export interface PlaceMatch {
  place: Place;
  termSimilarities: Similarities;
  /** 0 to 1: how much of the name the query has. */
  nameCoverage: number;
}

interface FormPair {
  queryForm: ExpandedForm;
  nameForm: NameForm;
  similarity: number;
}

function scoreWord(form: ExpandedForm, word: string): number {
  const completionSimilarity =
    form.isPrefix && word.startsWith(form.text) ? scoreCompletion(form.text, word) : 0;
  return Math.max(form.spellings.get(word) ?? 0, completionSimilarity);
}

function scorePair(queryForm: ExpandedForm, nameForm: NameForm): number {
  const isJoined = queryForm.termIndexes.length > 1;
  const isExact =
    queryForm.text === nameForm.text || (isJoined && queryForm.synonyms.includes(nameForm.text));
  if (nameForm.isAbbreviation) return isExact ? ABBREVIATION_SIMILARITY : 0;
  // Two joins would look alike through a shared word: "JP Nagar" and "JC Nagar".
  if (isJoined && nameForm.wordCount > 1 && !isExact) return 0;
  return scoreWord(queryForm, nameForm.text);
}

/** Returns the query forms and name forms that match, those that explain most of the query first. */
function listFormPairs(queryForms: ExpandedForm[], nameForms: NameForm[]): FormPair[] {
  const pairs: FormPair[] = [];
  for (const queryForm of queryForms) {
    for (const nameForm of nameForms) {
      const similarity = scorePair(queryForm, nameForm);
      if (similarity > 0) pairs.push({ queryForm, nameForm, similarity });
    }
  }
  const getPriority = (pair: FormPair): number => pair.similarity * pair.queryForm.termIndexes.length;
  return pairs.sort((first, second) => getPriority(second) - getPriority(first));
}

/** Assigns each term and each word of the name to at most one of `pairs`. */
function alignForms(pairs: FormPair[]): { termSimilarities: Similarities; wordSimilarities: Similarities } {
  const termSimilarities: Similarities = new Map();
  const wordSimilarities: Similarities = new Map();
  for (const { queryForm, nameForm, similarity } of pairs) {
    const wordIndexes = Array.from(
      { length: nameForm.wordCount },
      (_, offset) => nameForm.startIndex + offset,
    );
    if (queryForm.termIndexes.some((index) => termSimilarities.has(index))) continue;
    if (wordIndexes.some((index) => wordSimilarities.has(index))) continue;
    for (const index of queryForm.termIndexes) termSimilarities.set(index, similarity);
    for (const index of wordIndexes) wordSimilarities.set(index, similarity);
  }
  return { termSimilarities, wordSimilarities };
}

/** Returns the weighted mean of `similarities`, in which a missing index counts as 0. */
export function calculateCoverage(weights: number[], similarities: Similarities): number {
  const matchedWeight = weights.reduce(
    (sum, weight, index) => sum + weight * (similarities.get(index) ?? 0),
    0,
  );
  return matchedWeight / weights.reduce((sum, weight) => sum + weight, 0);
}

function countGaps(termSimilarities: Similarities): number {
  const runCount = [...termSimilarities.keys()].filter((index) => !termSimilarities.has(index - 1)).length;
  return Math.max(0, runCount - 1);
}

function matchName(query: ExpandedQuery, place: Place, searchName: string, isAlias: boolean): PlaceMatch {
  const words = searchName.split(' ');
  const abbreviations = place.importance >= MIN_ABBREVIATED_IMPORTANCE ? listAbbreviations(words) : [];
  const pairs = listFormPairs(query.forms, [...listWordForms(words), ...abbreviations]);
  const { termSimilarities, wordSimilarities } = alignForms(pairs);
  const wordWeights = words.map((word) => (isGenericWord(word) ? GENERIC_WORD_WEIGHT : 1));
  const factor = (isAlias ? ALIAS_FACTOR : 1) * GAP_FACTOR ** countGaps(termSimilarities);
  return { place, termSimilarities, nameCoverage: factor * calculateCoverage(wordWeights, wordSimilarities) };
}

function matchImpliedWords(query: ExpandedQuery, place: Place): [number, number][] {
  return query.forms.flatMap((form) => {
    const similarity = Math.max(
      0,
      ...PLACE_KINDS[place.kind].impliedWords.map((word) => scoreWord(form, word)),
    );
    if (similarity === 0) return [];
    return form.termIndexes.map((index): [number, number] => [index, similarity * IMPLIED_WORD_SIMILARITY]);
  });
}

/** Returns the highest of the `entries` for each index. */
export function mergeSimilarities(entries: [number, number][]): Similarities {
  return new Map(entries.toSorted((first, second) => first[1] - second[1]));
}

/** Compares `query` with each name of `place`, and returns the best match. */
export function matchPlace(query: ExpandedQuery, place: Place): PlaceMatch {
  const impliedSimilarities = matchImpliedWords(query, place);
  const scoreMatch = (match: PlaceMatch): number =>
    SIGNAL_WEIGHTS.queryCoverage * calculateCoverage(query.termWeights, match.termSimilarities) +
    SIGNAL_WEIGHTS.nameCoverage * match.nameCoverage;
  return place.searchNames
    .map((searchName, index) => matchName(query, place, searchName, index > 0))
    .map((match) => ({
      ...match,
      termSimilarities: mergeSimilarities([...match.termSimilarities, ...impliedSimilarities]),
    }))
    .reduce((best, match) => (scoreMatch(match) > scoreMatch(best) ? match : best));
}
