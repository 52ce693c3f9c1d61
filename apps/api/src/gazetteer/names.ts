import { isGenericWord, splitWords } from '../geocoding/text/words.ts';

const MAX_SEARCH_NAME_COUNT = 30;
const MAX_SEARCH_NAME_WORD_COUNT = 20;
const MAX_CAPITALISED_LENGTH = 5;
const BRACKETS_PATTERN = /\(.*?\)/g;
/** Stops are often named after two places: "Maharashtra Nagar Or Yadav Nagar". */
const ALTERNATIVES_PATTERN = / or |\//i;

export function convertToTitleCase(text: string): string {
  return text.toLowerCase().replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Some files have every name in capitals. A short name in capitals is more likely an acronym. */
export function correctCase(name: string): string {
  if (name.length <= MAX_CAPITALISED_LENGTH || name !== name.toUpperCase()) return name;
  return name.replace(/[A-Z]{4,}/g, (word) => (/.[AEIOU]/.test(word) ? convertToTitleCase(word) : word));
}

/** Returns the shorter names within `name`: it without its brackets, and each of its alternatives. */
function listPartialNames(name: string): string[][] {
  return name
    .replace(BRACKETS_PATTERN, ' ')
    .split(ALTERNATIVES_PATTERN)
    .filter((part) => part !== name)
    .map(splitWords)
    .filter((words) => !words.every(isGenericWord));
}

/** Returns the distinct names to search by, normalised, in the order of `names`. */
export function listSearchNames(names: string[]): string[] {
  const searchNames = [...new Set(names)]
    .flatMap((name) => [splitWords(name), ...listPartialNames(name)])
    .filter((words) => words.length > 0)
    .map((words) => words.slice(0, MAX_SEARCH_NAME_WORD_COUNT).join(' '));
  return [...new Set(searchNames)].slice(0, MAX_SEARCH_NAME_COUNT);
}
