import { normaliseDigits } from '@tipahiya/shared';
import { isAscii, romaniseText } from '../text/romanise.ts';
import { listSynonyms } from '../text/synonyms.ts';
import { isGenericWord, splitWords } from '../text/words.ts';

// Of a very long address, the start has the building and the end has the area.
const MAX_LEADING_TERM_COUNT = 6;
const MAX_TRAILING_TERM_COUNT = 10;

/** Parts of an address that no gazetteer has: a flat, a house number, a floor, and the label of a PIN code. */
const DOOR_DETAILS_PATTERN =
  /(#|\b(flat|door|house|plot|shop|room)\b\.? ?(no\b\.?)?|^no\b\.?) ?[a-z]?-?\d[\w/-]*|^\d{1,4}([/-]\w+)*[a-z]?(?= ?,.)|\w+ floor\b|\bpin ?(code)?\b(?=\W*\d)/gi;
/** The state and the country, at the end of an address copied from a map. */
const STATE_PATTERN =
  /, ?(india|\w+ pradesh|assam|bihar|chhattisgarh|gujarat|haryana|jharkhand|karnataka|kerala|maharashtra|odisha|punjab|rajasthan|tamil ?nadu|telangana|uttarakhand|west bengal)(?=[ -]*(,|\d|$))/gi;
const SPACED_PIN_CODE_PATTERN = /(?<=\b[1-9]\d\d) (?=\d{3}\b)/g;
/** What separates a landmark from its street, area and city. */
const SEGMENT_SEPARATOR_PATTERN =
  /[,;]|\b(?:near|opp|opposite|behind|beside|next to|in front of|in|at)\b(?=.)|\bke paas\b|के पास/i;

/** The names of Latin letters as Indian scripts spell them, romanised: "ಎಂ ಜಿ" and "एम जी" are M G. */
const LETTERS_BY_NAME = new Map(
  `bi:b si:c di:d eph:f ech:h hech:h ji:g ai:i je:j ke:k el:l em:m en:n pi:p ar:r es:s ti:t yu:u vi:v e:a`
    .split(' ')
    .map((entry) => [entry.slice(0, -2), entry.slice(-1)]),
);

const LETTER_NAME_PATTERN = new RegExp(`(${[...LETTERS_BY_NAME.keys()].join('|')})(a(?![ir]))?`, 'gy');

export interface QueryTerm {
  word: string;
  synonyms: string[];
  isGeneric: boolean;
  /** 0 in the part before the first comma. */
  segmentIndex: number;
}

/** Returns "jp" for "jepi", and undefined for a word that is not all names of letters. */
function decodeInitials(word: string): string | undefined {
  const matches = [...word.matchAll(LETTER_NAME_PATTERN)];
  if (matches.map(([text]) => text).join('') !== word) return undefined;
  return matches.map(([, name = '']) => LETTERS_BY_NAME.get(name)).join('');
}

function convertLetterName(word: string): string {
  const initials = isAscii(word) ? undefined : decodeInitials(romaniseText(word));
  return initials?.length === 1 ? initials : word;
}

/** Several names of letters in one word may be a name too: "आरती" is Arti or R T. */
function addInitials(term: QueryTerm): QueryTerm {
  return { ...term, synonyms: term.synonyms.concat(decodeInitials(term.word) ?? []) };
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
    .replace(STATE_PATTERN, ',')
    .replace(SPACED_PIN_CODE_PATTERN, '')
    .replace(DOOR_DETAILS_PATTERN, ',')
    .replace(/[\p{L}\p{M}]+/gu, convertLetterName)
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(splitWords)
    .filter((words) => words.length > 0)
    .flatMap(buildTerms)
    .map((term) => (isAscii(query) ? term : addInitials(term)))
    .filter(
      (_, index, terms) => index < MAX_LEADING_TERM_COUNT || index >= terms.length - MAX_TRAILING_TERM_COUNT,
    );
}
