import { KM_PER_LATITUDE_DEGREE } from '@tipahiya/shared';

const TRACK_STEP_KM = 0.05;
const TRACK_STEP_MS = 5000;

let pickupCount = 0;

export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}

/** Returns a point at least 25 km from every earlier one, so that tests on one server share no drivers. */
export function createIsolatedPoint() {
  pickupCount += 1;
  return { lat: 10 + 0.25 * Math.floor(pickupCount / 40), lng: 73 + 0.25 * (pickupCount % 40) };
}

/** Returns a straight drive north from `start`, at about 36 km/h. */
export function createTrack({ start, distanceKm }) {
  const stepCount = Math.ceil(distanceKm / TRACK_STEP_KM);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...moveNorth(start, (distanceKm * index) / stepCount),
    timestampMs: index * TRACK_STEP_MS,
    accuracyM: 5,
  }));
}
