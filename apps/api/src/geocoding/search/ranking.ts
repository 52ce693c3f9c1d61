import { calculateDistanceKm, type Coordinates } from '@tipahiya/shared';
import { PLACE_KINDS } from '../place-kinds.ts';
import type { Place } from '../place.ts';
import type { ExpandedQuery } from './expand-query.ts';
import { calculateCoverage, mergeSimilarities, type PlaceMatch } from './match-place.ts';
import { CONTEXT_SIMILARITY, DISTANCE_SCALE_KM, SIGNAL_WEIGHTS } from './weights.ts';

const MIN_NAMED_COVERAGE = 0.72;
const MIN_QUERY_COVERAGE = 0.55;
/** A place that scores this much less than the best one is not worth showing. */
const MAX_SCORE_GAP = 0.35;
const AGREEMENT_RADIUS_KM = 1.5;

type Signals = Record<keyof typeof SIGNAL_WEIGHTS, number>;

/** Tells whether the query has all of the place's name, whatever else it has. */
export function isNamedInFull(match: PlaceMatch): boolean {
  return match.nameCoverage >= MIN_NAMED_COVERAGE;
}

/** Returns the terms that `context` explains by lying around `place`: "Rajajinagar" in "Orion Mall Rajajinagar". */
function listContextSimilarities(place: Place, context: PlaceMatch): [number, number][] {
  const { radiusKm } = PLACE_KINDS[context.place.kind];
  if (radiusKm < PLACE_KINDS[place.kind].radiusKm) return [];
  const relativeDistance = calculateDistanceKm(place, context.place) / radiusKm;
  if (relativeDistance > 1) return [];
  const factor = CONTEXT_SIMILARITY * (1 - 0.2 * relativeDistance);
  return [...context.termSimilarities].map(([index, similarity]) => [index, similarity * factor]);
}

function calculateQueryCoverage(query: ExpandedQuery, match: PlaceMatch, contexts: PlaceMatch[]): number {
  const contextSimilarities = contexts
    .filter((context) =>
      [...match.termSimilarities.keys()].some((index) => !context.termSimilarities.has(index)),
    )
    .flatMap((context) => listContextSimilarities(match.place, context));
  return calculateCoverage(
    query.termWeights,
    mergeSimilarities([...match.termSimilarities, ...contextSimilarities]),
  );
}

/** A well-known place lends its name to stops, shops and roads around it; a misplaced record stands alone. */
function calculateAgreement(match: PlaceMatch, matches: PlaceMatch[]): number {
  const neighbourCount = matches
    .filter((other) => other !== match)
    .reduce(
      (sum, other) =>
        sum + Math.max(0, 1 - calculateDistanceKm(match.place, other.place) / AGREEMENT_RADIUS_KM),
      0,
    );
  return neighbourCount / (neighbourCount + 3);
}

function calculateScore(signals: Signals): number {
  const names = Object.keys(SIGNAL_WEIGHTS) as (keyof Signals)[];
  return names.reduce((score, name) => score + SIGNAL_WEIGHTS[name] * signals[name], 0);
}

/** Returns the matches that are worth showing, best first. */
export function rankMatches(
  query: ExpandedQuery,
  matches: PlaceMatch[],
  origin: Coordinates | null,
): Place[] {
  const contexts = matches.filter(isNamedInFull);
  const scoredPlaces = matches.flatMap((match) => {
    const { place, nameCoverage } = match;
    const queryCoverage = calculateQueryCoverage(query, match, contexts);
    if (queryCoverage < MIN_QUERY_COVERAGE && !isNamedInFull(match)) return [];
    const score = calculateScore({
      queryCoverage,
      nameCoverage,
      importance: place.importance,
      agreement: calculateAgreement(match, matches),
      imported: Number(place.isImported),
      distance: origin === null ? 0 : Math.log1p(calculateDistanceKm(origin, place) / DISTANCE_SCALE_KM),
    });
    return [{ place, score }];
  });
  const minScore = Math.max(...scoredPlaces.map(({ score }) => score)) - MAX_SCORE_GAP;
  return scoredPlaces
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
