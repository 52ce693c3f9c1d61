import { applyReplacements } from './romanise.ts';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const PHONETIC_KEY_LETTERS = 'klnprst';
const VOWELS = 'aeiou';

/** Spellings of one sound that are all common in Indian names. */
const SPELLING_FOLDS: [RegExp, string][] = [
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/ght/g, 't'],
  [/zh/g, 'l'],
  [/z|d?ge$/g, 'j'],
  [/f/g, 'p'],
  [/(?<=[ao])w(?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  [/(?<=[^aeiou])h|(?<=.)h$/g, ''],
  [/ee|ai|y/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/(?<=...)[au]$/, ''],
];

/** Maps a consonant of a folded word to one that it is often confused with. */
const CONSONANT_CLASSES: Record<string, string> = { b: 'p', c: 's', d: 't', g: 'k', j: 's', m: 'n', v: 'p' };

const EDIT_COSTS = { inherentVowel: 0.25, vowel: 0.4, similarConsonant: 0.6, transposition: 0.7, other: 1 };
const FOLDED_MATCH_SIMILARITY = 0.96;
const SIMILARITY_LOSS_PER_EDIT = 0.6;

export function foldSpelling(word: string): string {
  return applyReplacements(word, SPELLING_FOLDS);
}

function getConsonantClass(letter: string): string {
  return CONSONANT_CLASSES[letter] ?? letter;
}

/** Returns the consonant classes of `word`, which most of its spellings share. */
export function buildPhoneticKey(word: string): string {
  return foldSpelling(word)
    .replace(/[aeiouh]/g, '')
    .replace(/[a-z]/g, getConsonantClass);
}

function listSingleEdits(text: string, alphabet: string): string[] {
  return Array.from({ length: text.length + 1 }).flatMap((_, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...Array.from(alphabet).flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });
}

/** Returns the strings that differ from `word` by one dropped, swapped, added or changed letter. */
export function listWordEdits(word: string): string[] {
  return listSingleEdits(word, LETTERS);
}

export function listPhoneticKeyEdits(phoneticKey: string): string[] {
  return listSingleEdits(phoneticKey, PHONETIC_KEY_LETTERS);
}

function getInsertionCost(letter: string): number {
  if (letter === 'a') return EDIT_COSTS.inherentVowel;
  return VOWELS.includes(letter) || letter === 'h' ? EDIT_COSTS.vowel : EDIT_COSTS.other;
}

function getSubstitutionCost(first: string, second: string): number {
  if (first === second) return 0;
  if (VOWELS.includes(first) && VOWELS.includes(second)) return EDIT_COSTS.vowel;
  return getConsonantClass(first) === getConsonantClass(second)
    ? EDIT_COSTS.similarConsonant
    : EDIT_COSTS.other;
}

/** Returns the weighted Damerau-Levenshtein distance from `typed` to each prefix of `word`, shortest first. */
function calculateEditCosts(typed: string, word: string): number[] {
  let secondLastRow: number[] = [];
  let lastRow: number[] = [];
  for (let typedLength = 0; typedLength <= typed.length; typedLength++) {
    const typedLetter = typed.charAt(typedLength - 1);
    const deletionCost = getInsertionCost(typedLetter);
    const row = [lastRow[0] === undefined ? 0 : lastRow[0] + deletionCost];
    for (let length = 1; length <= word.length; length++) {
      const letter = word.charAt(length - 1);
      const isTransposed =
        typedLetter === word.charAt(length - 2) && letter === typed.charAt(typedLength - 2);
      row.push(
        Math.min(
          (lastRow[length] ?? Infinity) + deletionCost,
          (row[length - 1] ?? Infinity) + getInsertionCost(letter),
          (lastRow[length - 1] ?? Infinity) + getSubstitutionCost(typedLetter, letter),
          isTransposed ? (secondLastRow[length - 2] ?? Infinity) + EDIT_COSTS.transposition : Infinity,
        ),
      );
    }
    [secondLastRow, lastRow] = [lastRow, row];
  }
  return lastRow;
}

/** An edit matters less in a long word, but not in proportion: "Gandhinagar" is not nearly "Nandinagar". */
function convertToSimilarity(editCost: number, typed: string): number {
  return FOLDED_MATCH_SIMILARITY - (SIMILARITY_LOSS_PER_EDIT * editCost) / Math.sqrt(typed.length);
}

/** Returns up to 1 for how well `typed` spells `word`. */
export function calculateSimilarity(typed: string, word: string): number {
  if (typed === word) return 1;
  // Folding hides a variant spelling, but can turn one wrong key into two edits.
  const foldedCost = calculateEditCosts(foldSpelling(typed), foldSpelling(word)).at(-1) ?? Infinity;
  const literalCost = calculateEditCosts(typed, word).at(-1) ?? Infinity;
  return convertToSimilarity(Math.min(foldedCost + 0.1 * literalCost, literalCost), typed);
}

/** Returns up to 1 for how well `typed` spells the start of `word`. */
export function calculatePrefixSimilarity(typed: string, word: string): number {
  if (word.startsWith(typed)) return 1;
  return convertToSimilarity(Math.min(...calculateEditCosts(foldSpelling(typed), foldSpelling(word))), typed);
}
