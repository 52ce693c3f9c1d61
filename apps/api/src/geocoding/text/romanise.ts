import sanscriptModule from '@indic-transliteration/sanscript';
import { normaliseDigits } from '@tipahiya/shared';

// The package is CommonJS, but its type declarations describe an ES module with a default export.
const sanscript = sanscriptModule as unknown as typeof sanscriptModule.default;

type Replacements = [RegExp, string][];

// Tamil writes k and g, t and d, p and b with one letter each, which Sanscript gives as gh, dh and bh.
// The sound is voiceless at the start or the end of a word, and when the letter is doubled.
const TAMIL_REPLACEMENTS: Replacements = [
  [/ḥbh/g, 'f'],
  [/^gh|ghgh|gh$/g, 'k'],
  [/^[dḍ]h|[dḍ]h[dḍ]h|[dḍ]h$/g, 't'],
  [/^bh|bhbh|bh$/g, 'p'],
  [/^jh|jhjh/g, 'c'],
  [/(?<!ñ)jh/g, 's'],
];

/** From ISO 15919 to the way that Indian names are spelt in English. */
const ISO_REPLACEMENTS: Replacements = [
  [/ch?/g, 'ch'],
  [/[śṣ]/g, 'sh'],
  // Sanscript leaves the nukta of ड़ and ঢ় in place, after an inherent vowel.
  [/ḍ(h?)a[\u093c\u09bc]/g, 'r$1'],
  [/a[\u093c\u09bc](?=[āiīuūēō])/g, ''],
  [/r\u0325/g, 'ri'],
  [/m\u0310|ṁ(?![pbm]|$)/g, 'n'],
];

const MALAYALAM_FINAL_CONSONANTS: Replacements = [
  [/[ൺൻ]/g, 'n'],
  [/ർ/g, 'r'],
  [/[ൽൾ]/g, 'l'],
];

const SCRIPTS: { scheme: string; pattern: RegExp; replacements?: Replacements }[] = [
  { scheme: 'devanagari', pattern: /\p{Script=Devanagari}+/gu },
  { scheme: 'bengali', pattern: /\p{Script=Bengali}+/gu, replacements: [[/v/g, 'b']] },
  { scheme: 'gurmukhi', pattern: /\p{Script=Gurmukhi}+/gu },
  { scheme: 'gujarati', pattern: /\p{Script=Gujarati}+/gu },
  { scheme: 'oriya', pattern: /\p{Script=Oriya}+/gu },
  { scheme: 'tamil', pattern: /\p{Script=Tamil}+/gu, replacements: TAMIL_REPLACEMENTS },
  { scheme: 'telugu', pattern: /\p{Script=Telugu}+/gu },
  { scheme: 'kannada', pattern: /\p{Script=Kannada}+/gu },
  {
    scheme: 'malayalam',
    pattern: /\p{Script=Malayalam}+/gu,
    replacements: [[/ṟṟ/g, 'tt'], ...MALAYALAM_FINAL_CONSONANTS],
  },
];

export function applyReplacements(text: string, replacements: Replacements): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function isAscii(text: string): boolean {
  return /^\p{ASCII}*$/u.test(text);
}

/** Returns `text` in lower case and without diacritics, with Indian scripts converted to Latin letters. */
export function romaniseText(text: string): string {
  if (isAscii(text)) return text.toLowerCase();

  let result = normaliseDigits(text);
  for (const { scheme, pattern, replacements = [] } of SCRIPTS) {
    result = result.replace(pattern, (word) =>
      applyReplacements(sanscript.t(word, scheme, 'iso'), [...replacements, ...ISO_REPLACEMENTS]),
    );
  }
  return result.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
}
