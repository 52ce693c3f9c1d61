import { normaliseDigits } from '@tipahiya/shared';
import { isAscii, romaniseText } from '../text/romanise.ts';
import { listSynonyms } from '../text/synonyms.ts';
import { isGenericWord, splitWords } from '../text/words.ts';

const MAX_TERM_COUNT = 16;

/** Parts of an address that no gazetteer has: a flat, a house number, a floor, and the label of a PIN code. */
const DOOR_DETAILS_PATTERN =
  /(#|\b(flat|door|house|plot|shop|room)\b\.? ?(no\b\.?)?|^no\b\.?) ?[a-z]?-?\d[\w/-]*|^\d{1,4}([/-]\w+)*[a-z]?(?= ?,.)|\w+ floor\b|\bpin ?(code)?\b(?=\W*\d)/gi;
const SPACED_PIN_CODE_PATTERN = /(?<=\b[1-9]\d\d) (?=\d{3}\b)/g;
/** What separates a landmark from its street, area and city. */
const SEGMENT_SEPARATOR_PATTERN =
  /[,;]|\b(?:near|nr|opp|opposite|behind|beside|next to|in front of|in|at)\b(?=.)|\bke paas\b|के पास/i;

/** The names of Latin letters as Indian scripts spell them, romanised: "ಎಂ ಜಿ" and "एम जी" are M G. */
const LETTERS_BY_NAME = new Map(
  `e:a bi:b si:c di:d eph:f ech:h hech:h ji:g ai:i je:j ke:k el:l em:m en:n pi:p ar:r es:s ti:t yu:u vi:v`
    .split(' ')
    .map((entry) => [entry.slice(0, -2), entry.slice(-1)]),
);

export interface QueryTerm {
  word: string;
  synonyms: string[];
  isGeneric: boolean;
  /** 0 in the part before the first comma. */
  segmentIndex: number;
}

function convertLetterName(word: string): string {
  if (isAscii(word)) return word;
  return LETTERS_BY_NAME.get(romaniseText(word).replace(/a$/, '')) ?? word;
}

/** Makes one term of each word, or of two words that have a synonym together. */
function buildTerms(words: string[], segmentIndex: number): QueryTerm[] {
  if (words.length === 0) return [];
  const wordCount = listSynonyms(words.slice(0, 2).join(' ')).length > 0 ? 2 : 1;
  const phraseWords = words.slice(0, wordCount);
  const word = phraseWords.join('');
  const synonyms = listSynonyms(phraseWords.join(' '));
  const term = { word, synonyms, isGeneric: [word, ...synonyms].some(isGenericWord), segmentIndex };
  return [term, ...buildTerms(words.slice(wordCount), segmentIndex)];
}

export function parseQuery(query: string): QueryTerm[] {
  return normaliseDigits(query)
    .replace(SPACED_PIN_CODE_PATTERN, '')
    .replace(DOOR_DETAILS_PATTERN, ',')
    .replace(/[\p{L}\p{M}]+/gu, convertLetterName)
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(splitWords)
    .filter((words) => words.length > 0)
    .flatMap(buildTerms)
    .slice(0, MAX_TERM_COUNT);
}
