import { romaniseText } from './romanise.ts';

const MAX_WORD_LENGTH = 40;
const MAX_ACRONYM_LENGTH = 7;

/** The endings of English, Kannada, Hindi, Telugu and Tamil ordinals, after romanisation. */
const ORDINAL_PATTERN = /(?<=\d)(st|nd|rd|th| ?ne|van?| ?vadu)\b/g;
const STOP_WORDS = new Set(['and', 'at', 'for', 'in', 'near', 'no', 'number', 'of', 'opp', 'the']);

/** Words that so many names share that they cannot identify a place by themselves. */
const GENERIC_WORDS = new Set(
  `road street marg salai lane avenue highway cross main circle chowk junction signal flyover bridge gate
   nagar nagara layout colony block sector phase stage pocket extension enclave village city town area estate
   east west north south new old sri shri shree dr nr
   station railway metro bus stop stand terminal terminus depot line platform international
   hospital clinic school college university temple park mall market hotel restaurant bank office
   apartment apartments residency society building complex tower towers centre center
   mainroad crossroad busstand busstop`.split(/\s+/),
);

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isPinCode(word: string): boolean {
  return /^[1-9]\d{5}$/.test(word);
}

/** Tells whether misspellings of `word` are looked for. 560038 is not a misspelling of 560030. */
export function isCorrectableWord(word: string): boolean {
  return /^[a-z]{3,30}$/.test(word);
}

export function isGenericWord(word: string): boolean {
  return word.length === 1 || GENERIC_WORDS.has(word) || (isNumber(word) && !isPinCode(word));
}

export function isPrefixOfGenericWord(prefix: string): boolean {
  return [...GENERIC_WORDS].some((word) => word.startsWith(prefix));
}

/** Returns the normalised words of a name or a query: "J. P. Nagar, 5th Phase" gives jp, nagar, 5 and phase. */
export function splitWords(text: string): string[] {
  const words = romaniseText(text)
    .replace(/['’]/g, '')
    .replace(ORDINAL_PATTERN, '')
    .replace(/(?<=\b[a-z])[. ]+(?=[a-z]\b)/g, '')
    .match(/\p{L}+|\d+/gu);
  // A stop word at the end may be the start of "Andheri" or "Noida".
  return (words ?? [])
    .filter((word, index, { length }) => index === length - 1 || !STOP_WORDS.has(word))
    .filter((word) => word.length <= MAX_WORD_LENGTH);
}

/** Consecutive words of a name, written as one word. */
export interface NameForm {
  text: string;
  startIndex: number;
  wordCount: number;
  isAbbreviation: boolean;
}

/** Returns each word, and each two adjacent words joined: riders type both "Indira Nagar" and "Indiranagar". */
export function listWordForms(words: string[]): NameForm[] {
  return words.flatMap((word, startIndex) => {
    const form = { text: word, startIndex, wordCount: 1, isAbbreviation: false };
    const nextWord = words[startIndex + 1];
    if (nextWord === undefined || isNumber(word + nextWord)) return [form];
    return [form, { ...form, text: word + nextWord, wordCount: 2 }];
  });
}

/** Returns the initials of the leading words ("IGI" Airport), also joined to the next word ("MG Road", "E City"). */
export function listAbbreviations(words: string[]): NameForm[] {
  const forms: NameForm[] = [];
  let initials = '';
  for (const word of words.slice(0, MAX_ACRONYM_LENGTH)) {
    if (!/^[a-z]+$/.test(word)) break;
    const form = { startIndex: 0, wordCount: initials.length + 1, isAbbreviation: true };
    if (initials !== '') forms.push({ ...form, text: initials + word });
    // Connaught Place is "CP", but nobody calls Rajaji Nagar "RN".
    if (initials.length >= (isGenericWord(word) ? 2 : 1))
      forms.push({ ...form, text: initials + word.charAt(0) });
    initials += word.charAt(0);
  }
  return forms;
}
