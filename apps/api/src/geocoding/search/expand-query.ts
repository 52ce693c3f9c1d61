import type { BoundingBox, Executor } from '@tipahiya/database';
import {
  buildPhoneticKey,
  calculatePrefixSimilarity,
  calculateSimilarity,
  listPhoneticKeyEdits,
  listWordEdits,
} from '../text/spelling.ts';
import { isCorrectableWord, isGenericWord, isPrefixOfGenericWord } from '../text/words.ts';
import { listDictionaryWords, type WordLookup } from './dictionary.repository.ts';
import type { QueryTerm } from './parse-query.ts';
import { listQueryForms, type QueryForm } from './query-forms.ts';
import {
  FIRST_TERM_WEIGHT,
  GENERIC_WORD_WEIGHT,
  LATER_SEGMENT_WEIGHT,
  SYNONYM_SIMILARITY,
  scoreCompletion,
} from './weights.ts';

// Shorter words and keys are one edit away from too many others.
const MIN_EDITED_WORD_LENGTH = 4;
const MIN_EDITED_KEY_LENGTH = 5;
const MIN_PREFIX_KEY_LENGTH = 4;

const MIN_SIMILARITY = 0.66;
const MIN_JOINED_SIMILARITY = 0.7;
/** For known words and short ones, which may only be respelt: "nagara", "sree". */
const MIN_STRICT_SIMILARITY = 0.88;
const MAX_SPELLING_COUNT = 24;

export interface ExpandedForm extends QueryForm {
  /** The indexed words that the form may stand for, each with its similarity of up to 1. */
  spellings: Map<string, number>;
  isGeneric: boolean;
}

export interface ExpandedQuery {
  terms: QueryTerm[];
  forms: ExpandedForm[];
  /** Each term's share of the query. They add up to 1. */
  termWeights: number[];
}

function buildLookup({ text, isPrefix, termIndexes }: QueryForm): WordLookup {
  const key = buildPhoneticKey(text);
  const isOneTerm = termIndexes.length === 1;
  return {
    text,
    words: text.length >= MIN_EDITED_WORD_LENGTH && (isOneTerm || isPrefix) ? listWordEdits(text) : [text],
    phoneticKeys: key.length >= MIN_EDITED_KEY_LENGTH && isOneTerm ? listPhoneticKeyEdits(key) : [key],
    phoneticKeyPrefix: key.length >= MIN_PREFIX_KEY_LENGTH && isPrefix ? key : null,
  };
}

function scoreSpelling({ text, isPrefix }: QueryForm, word: string): number {
  const similarity = calculateSimilarity(text, word);
  if (!isPrefix || word.length <= text.length) return similarity;
  return Math.max(similarity, calculatePrefixSimilarity(text, word) * scoreCompletion(text, word));
}

function getMinSimilarity(formTerms: QueryTerm[]): number {
  const isStrict = ({ word, synonyms, isGeneric }: QueryTerm): boolean =>
    isGeneric || synonyms.length > 0 || word.length < MIN_EDITED_WORD_LENGTH;
  if (formTerms.every(isStrict)) return MIN_STRICT_SIMILARITY;
  return formTerms.length > 1 ? MIN_JOINED_SIMILARITY : MIN_SIMILARITY;
}

/** Returns the words of `dictionaryWords` that `form` may be a spelling of, best first. */
function selectSpellings(
  form: QueryForm,
  formTerms: QueryTerm[],
  dictionaryWords: string[],
): [string, number][] {
  const minSimilarity = getMinSimilarity(formTerms);
  // "e city" must not match "city" as if the E were a misspelling.
  const isBetterWithoutJoin = (word: string, similarity: number): boolean =>
    formTerms.length > 1 && formTerms.some((term) => calculateSimilarity(term.word, word) >= similarity);
  return dictionaryWords
    .map((word): [string, number] => [word, scoreSpelling(form, word)])
    .filter(([word, similarity]) => similarity >= minSimilarity && !isBetterWithoutJoin(word, similarity))
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_SPELLING_COUNT);
}

function expandForm(form: QueryForm, terms: QueryTerm[], dictionaryWords: string[]): ExpandedForm {
  const formTerms = terms.filter((_, index) => form.termIndexes.includes(index));
  const selectedSpellings = selectSpellings(form, formTerms, dictionaryWords);
  const spellings = new Map(selectedSpellings);
  for (const synonym of form.synonyms) spellings.set(synonym, SYNONYM_SIMILARITY);
  spellings.set(form.text, 1);

  const bestSpelling = selectedSpellings[0]?.[0] ?? form.text;
  const isUnfinished =
    form.isPrefix && terms.length > 1 && (form.text.length <= 2 || isPrefixOfGenericWord(form.text));
  const isGeneric =
    formTerms.length === 1 &&
    (formTerms.some((term) => term.isGeneric) || isGenericWord(bestSpelling) || isUnfinished);
  return { ...form, spellings, isGeneric };
}

function calculateTermWeights(terms: QueryTerm[], forms: ExpandedForm[]): number[] {
  const weights = terms.map((term, index) => {
    const isGeneric = forms.some((form) => form.isGeneric && form.termIndexes.includes(index));
    return (
      (isGeneric ? GENERIC_WORD_WEIGHT : 1) *
      (index === 0 ? FIRST_TERM_WEIGHT : 1) *
      (term.segmentIndex > 0 ? LATER_SEGMENT_WEIGHT : 1)
    );
  });
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

/** Finds the words of the places in `box` that each term, and each join of terms, may stand for. */
export async function expandQuery(
  executor: Executor,
  terms: QueryTerm[],
  box: BoundingBox,
): Promise<ExpandedQuery> {
  const queryForms = listQueryForms(terms);
  const lookups = queryForms.filter((form) => isCorrectableWord(form.text)).map(buildLookup);
  const wordsByText = await listDictionaryWords(executor, lookups, box);
  const forms = queryForms.map((form) => expandForm(form, terms, wordsByText.get(form.text) ?? []));
  return { terms, forms, termWeights: calculateTermWeights(terms, forms) };
}
