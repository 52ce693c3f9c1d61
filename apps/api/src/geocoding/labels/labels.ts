import type { Executor } from '@tipahiya/database';
import { calculateDistanceKm, MAX_ADDRESS_TEXT_LENGTH, type Coordinates } from '@tipahiya/shared';
import { isAscii } from '../text/romanise.ts';
import { foldSpelling } from '../text/spelling.ts';
import { splitWords } from '../text/words.ts';
import { formatName, isStationName } from './format-name.ts';
import { listNearbyAreas, listNearestPlaces, type NearbyPlace } from './nearby-places.repository.ts';

const LOCALITY_RADIUS_KM = 3;
/** The small radius comes first, because a city has thousands of places within the large one. */
const LANDMARK_RADII_KM = [0.5, 10];
const DISTRICT_VOTER_COUNT = 5;

type NamedPlace = Pick<NearbyPlace, 'name' | 'kind' | 'lat' | 'lng'>;

export interface LabelledPlace extends Coordinates {
  name: string;
  locality: string;
  text: string;
}

/** Returns the `places` within `radiusKm` of `point`, nearest first. An important place counts as nearer. */
function sortByProminence(places: NearbyPlace[], point: Coordinates, radiusKm: number): NearbyPlace[] {
  return places
    .map((place) => ({ place, distanceKm: calculateDistanceKm(point, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort(
      (first, second) =>
        first.distanceKm / first.place.importance ** 2 - second.distanceKm / second.place.importance ** 2,
    )
    .map(({ place }) => place);
}

/** Takes the majority of the nearest post offices, because a single one may be misplaced. */
function findDistrict(sortedAreas: NearbyPlace[]): string | undefined {
  const districts = sortedAreas.flatMap((area) => area.district ?? []).slice(0, DISTRICT_VOTER_COUNT);
  const countVotes = (district: string): number => districts.filter((other) => other === district).length;
  return districts.toSorted((first, second) => countVotes(second) - countVotes(first))[0];
}

function includesName(text: string, name: string): boolean {
  const foldText = (value: string): string => foldSpelling(splitWords(value).join(''));
  return foldText(text).includes(foldText(name));
}

/** Returns "locality, district", without a part that is unknown or that the name already has. */
function formatLocality(place: NamedPlace, areas: NearbyPlace[]): string {
  const sortedAreas = sortByProminence(areas, place, LOCALITY_RADIUS_KM);
  const readableAreas = sortedAreas.filter(({ name }) => isAscii(name) && !isStationName(name));
  const area = readableAreas.find(({ kind }) => kind === 'locality') ?? readableAreas[0];
  const district = findDistrict(sortedAreas);
  const isAreaShown = area !== undefined && place.kind !== 'city' && !includesName(place.name, area.name);
  return [...new Set([isAreaShown ? area.name : undefined, district])].filter(Boolean).join(', ');
}

export async function labelPlaces(executor: Executor, places: NamedPlace[]): Promise<LabelledPlace[]> {
  const areas = await listNearbyAreas(executor, places, LOCALITY_RADIUS_KM);
  return places.map((place) => {
    const name = formatName(place);
    const locality = formatLocality(place, areas);
    const fullText = locality === '' || locality === name ? name : `${name}, ${locality}`;
    const text = Array.from(fullText).slice(0, MAX_ADDRESS_TEXT_LENGTH).join('');
    return { lat: place.lat, lng: place.lng, name, locality, text };
  });
}

async function findLandmark(executor: Executor, point: Coordinates): Promise<NearbyPlace | undefined> {
  for (const radiusKm of LANDMARK_RADII_KM) {
    const [landmark] = sortByProminence(await listNearestPlaces(executor, point, radiusKm), point, radiusKm);
    if (landmark !== undefined) return landmark;
  }
  return undefined;
}

/** Returns "Near landmark, locality", or the coordinates where no place is near. */
export async function labelPoint(executor: Executor, point: Coordinates): Promise<string> {
  const landmark = await findLandmark(executor, point);
  const pins = landmark ? [{ ...point, name: `Near ${formatName(landmark)}`, kind: 'other' as const }] : [];
  const [label] = await labelPlaces(executor, pins);
  return label?.text ?? `Pin at ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
}
