import {
  isActiveStatus,
  type CompleteTripRequest,
  type ErrorCode,
  type Trip,
  type TripStatus,
} from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import { loadPersistedStore } from '@/stores/persisted-store';

const STATUS_ORDER: TripStatus[] = ['accepted', 'arrived', 'in_progress', 'completed'];

export interface TripCommand {
  tripId: string;
  /** The last segment of the request's path. */
  action: 'arrive' | 'start' | 'complete';
  body?: CompleteTripRequest;
}

export interface CommandRefusal extends Pick<TripCommand, 'tripId' | 'action'> {
  code: ErrorCode;
}

/** What the driver has done on this phone, whether or not the server knows of it. */
export interface TripProgress {
  tripId: string;
  /** After `refused` the server's status applies. After `dismissed` the trip has no screen. */
  status: 'arrived' | 'in_progress' | 'completed' | 'refused' | 'dismissed';
  /** By the wall clock, because the monotonic clock does not survive a restart. */
  startedAtMs?: number;
  payment?: Pick<Trip, 'fare' | 'tip' | 'actualDistanceKm' | 'distanceSource'>;
}

/** One record, so that a step and its command reach the disk together or not at all. */
export interface TripProgressState {
  progress: TripProgress | null;
  /** Unsent commands, oldest first. */
  commands: TripCommand[];
  refusal: CommandRefusal | null;
}

export type TripProgressStore = StoreApi<TripProgressState>;

export function loadTripProgressStore(storage: KeyValueStorage): Promise<TripProgressStore> {
  return loadPersistedStore<TripProgressState>({
    storage,
    key: 'trip-progress',
    formatVersion: 1,
    initialState: { progress: null, commands: [], refusal: null },
  });
}

/** The server records the Complete of a trip that it timed out, and refuses it if the operator cancelled. */
function canCompleteCancelledTrip(trip: Trip): boolean {
  return trip.timedOut && trip.startedAt !== null;
}

/**
 * Returns the trip that the driver sees: `serverTrip`, advanced by the steps that the server has yet to confirm.
 * A cancelled trip that can still be completed is `in_progress`, and keeps its `cancelledBy`.
 */
export function applyTripProgress(serverTrip: Trip | null, progress: TripProgress | null): Trip | null {
  if (serverTrip === null) return null;
  const trip: Trip = canCompleteCancelledTrip(serverTrip)
    ? { ...serverTrip, status: 'in_progress' }
    : serverTrip;
  if (progress?.tripId !== trip.id) return trip;
  if (progress.status === 'refused') return serverTrip;
  if (progress.status === 'dismissed') return null;

  const isAheadOfServer =
    isActiveStatus(trip.status) && STATUS_ORDER.indexOf(progress.status) > STATUS_ORDER.indexOf(trip.status);
  return isAheadOfServer ? { ...trip, status: progress.status, ...progress.payment } : trip;
}
