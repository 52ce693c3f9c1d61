import { calculateDistanceKm, type Coordinates } from '@tipahiya/shared';
import type { Place } from '../place.ts';
import { addContextTerms, calculateAreaCloseness, isNamedInFull, selectAddressAreas } from './context.ts';
import type { ExpandedQuery } from './expand-query.ts';
import { calculateCoverage, type PlaceMatch } from './match-place.ts';
import { DISTANCE_SCALE_KM, SIGNAL_WEIGHTS } from './weights.ts';

const MIN_QUERY_COVERAGE = 0.45;
/** Among all the villages beyond this distance, some resemble any query. */
const OUT_OF_TOWN_KM = 50;
const MIN_OUT_OF_TOWN_QUERY_COVERAGE = 0.8;
/** A place that scores this much less than the best one is not worth showing. */
const MAX_SCORE_GAP = 0.35;

const AGREEMENT_RADIUS_KM = 1.5;
/** The number of neighbours at which the agreement is one half. */
const HALF_AGREEMENT_COUNT = 3;

/** A rider who types the whole name of a city knows that it is far. */
const NAMED_CITY_DISTANCE_FACTOR = 0.1;
const MIN_NAMED_CITY_COVERAGE = 0.9;

type Signals = Record<keyof typeof SIGNAL_WEIGHTS, number>;

/** A well-known place lends its name to stops, shops and roads around it; a misplaced record stands alone. */
function calculateAgreement(match: PlaceMatch, matches: PlaceMatch[]): number {
  const neighbourCount = matches
    .filter((other) => other !== match)
    .map((other) => Math.max(0, 1 - calculateDistanceKm(match.place, other.place) / AGREEMENT_RADIUS_KM))
    .reduce((sum, closeness) => sum + closeness, 0);
  return neighbourCount / (neighbourCount + HALF_AGREEMENT_COUNT);
}

/** Returns the distance that counts against a place. */
function calculateRankedDistanceKm({ place, nameCoverage }: PlaceMatch, origin: Coordinates | null): number {
  const isNamedCity = place.kind === 'city' && nameCoverage >= MIN_NAMED_CITY_COVERAGE;
  return origin === null
    ? 0
    : calculateDistanceKm(origin, place) * (isNamedCity ? NAMED_CITY_DISTANCE_FACTOR : 1);
}

/** An area stays plausible when the rest of the address is unknown, so that the rider can move the pin from there. */
function isPlausible(match: PlaceMatch, queryCoverage: number, distanceKm: number): boolean {
  if (distanceKm > OUT_OF_TOWN_KM) return queryCoverage >= MIN_OUT_OF_TOWN_QUERY_COVERAGE;
  return queryCoverage >= MIN_QUERY_COVERAGE || isNamedInFull(match);
}

function calculateScore(signals: Signals): number {
  const names = Object.keys(SIGNAL_WEIGHTS) as (keyof Signals)[];
  return names.reduce((score, name) => score + SIGNAL_WEIGHTS[name] * signals[name], 0);
}

/** Returns the places that are worth showing, best first. */
export function rankMatches(
  query: ExpandedQuery,
  matches: PlaceMatch[],
  origin: Coordinates | null,
): Place[] {
  const contexts = matches.filter(isNamedInFull);
  const addressAreas = selectAddressAreas(query, contexts);
  const scoredPlaces = matches.flatMap((match) => {
    const { place, nameCoverage } = match;
    const distanceKm = calculateRankedDistanceKm(match, origin);
    const queryCoverage = calculateCoverage(query.termWeights, addContextTerms(match, contexts));
    if (!isPlausible(match, queryCoverage, distanceKm)) return [];
    const score = calculateScore({
      queryCoverage,
      nameCoverage,
      // Scaled, or a city would come first for every address that ends with its name.
      importance: place.importance * queryCoverage,
      namedArea: calculateAreaCloseness(place, addressAreas),
      agreement: calculateAgreement(match, matches),
      trustedSource: Number(place.isImported || place.kind === 'airport' || place.kind === 'city'),
      distance: Math.log1p(distanceKm / DISTANCE_SCALE_KM),
      outOfTown: Number(distanceKm > OUT_OF_TOWN_KM),
    });
    return [{ place, score }];
  });
  const minScore = Math.max(...scoredPlaces.map(({ score }) => score)) - MAX_SCORE_GAP;
  return scoredPlaces
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
