import { calculateBoundingBox, type BoundingBox, type Executor } from '@tipahiya/database';
import { calculateDistanceKm, MAX_ROUTE_DISTANCE_KM, type Coordinates } from '@tipahiya/shared';
import type { Place } from '../place.ts';
import { listAreaCandidates, listCandidates, type SearchScope } from './candidates.repository.ts';
import { isNamedInFull } from './context.ts';
import { removeDuplicates } from './duplicates.ts';
import { expandQuery, type ExpandedQuery } from './expand-query.ts';
import { matchPlace, type PlaceMatch } from './match-place.ts';
import { parseQuery } from './parse-query.ts';
import { rankMatches } from './ranking.ts';

const MAX_RESULT_COUNT = 8;
const MAX_NAMED_AREA_COUNT = 12;
const WORLD_BOX: BoundingBox = { minLat: -90, maxLat: 90, minLng: -180, maxLng: 180 };

/** Returns the areas that a part of `query` names, such as Indiranagar in "1st Cross Road, Indiranagar". */
async function findNamedAreas(
  executor: Executor,
  query: ExpandedQuery,
  scope: SearchScope,
): Promise<PlaceMatch[]> {
  if (query.terms.length === 1) return [];
  const areas = await listAreaCandidates(executor, query, scope);
  return areas
    .map((area) => matchPlace(query, area))
    .filter(isNamedInFull)
    .slice(0, MAX_NAMED_AREA_COUNT);
}

/** Returns the places that `text` may mean, best first, and none too far from `origin` for a trip. */
export async function searchPlaces(
  executor: Executor,
  text: string,
  origin: Coordinates | null,
): Promise<Place[]> {
  const terms = parseQuery(text);
  if (terms.length === 0) return [];

  const scope = {
    origin,
    box: origin === null ? WORLD_BOX : calculateBoundingBox(origin, MAX_ROUTE_DISTANCE_KM),
  };
  const query = await expandQuery(executor, terms, scope.box);
  const areas = await findNamedAreas(executor, query, scope);
  const candidates = await listCandidates(executor, query, scope, areas);

  const matches = candidates
    .filter((place) => !areas.some((area) => area.place.id === place.id))
    .map((place) => matchPlace(query, place))
    .concat(areas)
    .filter(({ place }) => origin === null || calculateDistanceKm(origin, place) <= MAX_ROUTE_DISTANCE_KM);
  return removeDuplicates(rankMatches(query, matches, origin), MAX_RESULT_COUNT);
}
