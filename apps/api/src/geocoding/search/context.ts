import { calculateDistanceKm } from '@tipahiya/shared';
import { AREA_KINDS, PLACE_KINDS } from '../place-kinds.ts';
import type { Place } from '../place.ts';
import type { ExpandedQuery } from './expand-query.ts';
import { mergeSimilarities, type PlaceMatch, type Similarities } from './match-place.ts';
import { CONTEXT_SIMILARITY } from './weights.ts';

// A context is a place that the query names to say where another one is: Rajajinagar in "Orion Mall Rajajinagar".

const MIN_NAMED_COVERAGE = 0.72;
/** Scales the similarity of a context's terms for a place at its edge. */
const EDGE_FACTOR = 0.75;

/** Tells whether the query has all of the place's name, whatever else it has. */
export function isNamedInFull(match: PlaceMatch): boolean {
  return match.nameCoverage >= MIN_NAMED_COVERAGE;
}

/** Returns 1 at the centre of `context`, falling to 0 at its edge and beyond. */
function calculateCloseness(place: Place, context: Place): number {
  return Math.max(0, 1 - calculateDistanceKm(place, context) / PLACE_KINDS[context.kind].radiusKm);
}

/** Sector 2 is in HSR Layout, but HSR Layout is not in Sector 2. */
function canContain(context: Place, place: Place): boolean {
  const radiusDifferenceKm = PLACE_KINDS[context.kind].radiusKm - PLACE_KINDS[place.kind].radiusKm;
  return radiusDifferenceKm === 0 ? context.importance >= place.importance : radiusDifferenceKm > 0;
}

/** Returns the similarities of the terms that the place has, and of those that a context around it has. */
export function addContextTerms(match: PlaceMatch, contexts: PlaceMatch[]): Similarities {
  const ownTermIndexes = [...match.termSimilarities.keys()];
  const hasOwnTerms = (context: PlaceMatch): boolean =>
    ownTermIndexes.every((index) => context.termSimilarities.has(index));
  // A stop named "HSR Layout" stands for that locality, so it is not in Sector 2 either.
  const namesakes = contexts.filter(
    (context) => hasOwnTerms(context) && calculateCloseness(match.place, context.place) > 0,
  );
  const contextSimilarities = contexts
    .filter((context) => !hasOwnTerms(context))
    .filter((context) => [match, ...namesakes].every(({ place }) => canContain(context.place, place)))
    .flatMap((context) => {
      const closeness = calculateCloseness(match.place, context.place);
      if (closeness === 0) return [];
      const factor = CONTEXT_SIMILARITY * (EDGE_FACTOR + (1 - EDGE_FACTOR) * closeness);
      return [...context.termSimilarities].map(([index, similarity]): [number, number] => [
        index,
        similarity * factor,
      ]);
    });
  return mergeSimilarities([...match.termSimilarities, ...contextSimilarities]);
}

/** Returns the localities and PIN codes that follow a comma or "near", and so cannot be a part of the name. */
export function selectAddressAreas({ terms }: ExpandedQuery, contexts: PlaceMatch[]): PlaceMatch[] {
  return contexts
    .filter(({ place }) => AREA_KINDS.includes(place.kind) && place.kind !== 'city')
    .filter((area) =>
      terms.every((term, index) => term.segmentIndex > 0 || !area.termSimilarities.has(index)),
    );
}

export function calculateAreaCloseness(place: Place, areas: PlaceMatch[]): number {
  return Math.max(0, ...areas.map((area) => area.nameCoverage * calculateCloseness(place, area.place)));
}
