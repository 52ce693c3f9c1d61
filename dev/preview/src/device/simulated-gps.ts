import { calculateDistanceKm, type Coordinates, type GpsFix, HOUR_MS, type Trip } from '@tipahiya/shared';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { interpolateCoordinates } from '@/components/map/map-geometry';
import type { Unsubscribe } from '@/lib/unsubscribe';

const RIDER_START: Coordinates = { lat: 12.9352, lng: 77.6245 }; // Koramangala, Bengaluru
const DRIVER_START: Coordinates = { lat: 12.9405, lng: 77.617 };
const FIX_INTERVAL_MS = 1250;
const STEP_COUNT_PER_LEG = 12;
const REPORTED_SPEED_KM_PER_HOUR = 25;

interface GpsState {
  position: Coordinates;
  destination: Coordinates;
  remainingStepCount: number;
  /** How far the fixes' timestamps run ahead of real time, which keeps the reported speed plausible. */
  clockOffsetMs: number;
}

export interface SimulatedGps {
  getFix: () => GpsFix;
  subscribe: (listener: (fix: GpsFix) => void) => Unsubscribe;
  /** Drives to the pickup, then to the drop, then back to the start, in 15 s each. */
  followTrip: (trip: Trip) => void;
}

function advanceState(state: GpsState): GpsState {
  if (state.remainingStepCount === 0) return { ...state };
  const position = interpolateCoordinates(state.position, state.destination, 1 / state.remainingStepCount);
  const stepDurationMs =
    (calculateDistanceKm(state.position, position) / REPORTED_SPEED_KM_PER_HOUR) * HOUR_MS;
  return {
    ...state,
    position,
    remainingStepCount: state.remainingStepCount - 1,
    clockOffsetMs: state.clockOffsetMs + Math.max(0, Math.round(stepDurationMs) - FIX_INTERVAL_MS),
  };
}

function getTripDestination({ status, pickup, drop }: Trip): Coordinates | null {
  if (status === 'accepted' || status === 'arrived') return pickup;
  return status === 'in_progress' ? drop : null;
}

export function startSimulatedGps(phoneName: string): SimulatedGps {
  const start = phoneName.startsWith('driver') ? DRIVER_START : RIDER_START;
  const initialState: GpsState = {
    position: start,
    destination: start,
    remainingStepCount: 0,
    clockOffsetMs: 0,
  };
  const store = createStore(persist(() => initialState, { name: `${phoneName}/gps` }));
  const getFix = (): GpsFix => {
    const { position, clockOffsetMs } = store.getState();
    return { ...position, timestampMs: Date.now() + clockOffsetMs, accuracyM: 5 };
  };

  // A new destination takes effect after one more fix in place, so that a trip's track starts at the pickup.
  let nextDestination = store.getState().destination;
  setInterval(() => {
    const isNewLeg = calculateDistanceKm(store.getState().destination, nextDestination) > 0;
    store.setState(
      isNewLeg ? { destination: nextDestination, remainingStepCount: STEP_COUNT_PER_LEG } : advanceState,
    );
  }, FIX_INTERVAL_MS);

  return {
    getFix,
    subscribe: (listener) => store.subscribe(() => listener(getFix())),
    followTrip(trip) {
      // Only the driver's copy of an active trip has the rider's name.
      const destination = trip.riderFirstName === undefined ? null : getTripDestination(trip);
      nextDestination = destination ?? start;
    },
  };
}
