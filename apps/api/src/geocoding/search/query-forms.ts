import { isNumber } from '../text/words.ts';
import type { QueryTerm } from './parse-query.ts';

const MAX_JOINED_TERM_COUNT = 3;

/** One term, or consecutive terms joined: riders type "white field" for Whitefield. */
export interface QueryForm {
  text: string;
  synonyms: string[];
  termIndexes: number[];
  /** True at the end of the query, where the rider may still be typing. */
  isPrefix: boolean;
}

/** Returns the other ways to join two terms: "sec 18" is also "sector18" and "18sector". */
function listJoinedSynonyms(first: QueryTerm, second: QueryTerm): string[] {
  return [first.word, ...first.synonyms].flatMap((firstWord) =>
    [second.word, ...second.synonyms].flatMap((secondWord) =>
      isNumber(firstWord) || isNumber(secondWord)
        ? [firstWord + secondWord, secondWord + firstWord]
        : [firstWord + secondWord],
    ),
  );
}

function listFormSynonyms([first, second, third]: QueryTerm[]): string[] {
  if (first === undefined || third !== undefined) return [];
  if (second === undefined) return first.synonyms;
  return listJoinedSynonyms(first, second).filter((synonym) => !isNumber(synonym));
}

function canJoinTerms(terms: QueryTerm[]): boolean {
  const isOneSegment = terms.at(0)?.segmentIndex === terms.at(-1)?.segmentIndex;
  return isOneSegment && terms.filter((term) => isNumber(term.word)).length <= 1;
}

export function listQueryForms(terms: QueryTerm[]): QueryForm[] {
  const forms: QueryForm[] = [];
  for (let start = 0; start < terms.length; start++) {
    for (let end = start + 1; end <= Math.min(start + MAX_JOINED_TERM_COUNT, terms.length); end++) {
      const formTerms = terms.slice(start, end);
      if (!canJoinTerms(formTerms)) break;
      const text = formTerms.map((term) => term.word).join('');
      forms.push({
        text,
        synonyms: listFormSynonyms(formTerms),
        termIndexes: formTerms.map((_, offset) => start + offset),
        // "Sector 2" is not the start of "Sector 21", and one letter alone is the start of too much.
        isPrefix: end === terms.length && !/\d$/.test(text) && (terms.length > 1 || text.length > 1),
      });
    }
  }
  return forms;
}
