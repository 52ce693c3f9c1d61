import { QueryObserver } from '@tanstack/react-query';
import { ApiError, isActiveStatus, SECOND_MS, type ActiveTripResponse, type Trip } from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import { convertNotFoundToNull } from '@/lib/request-errors';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { COMPLETED_TRIPS_QUERY_KEY } from '@/queries/completed-trips';
import { loadPersistedStore } from '@/stores/persisted-store';
import type { CoreServices } from './core-services';

const QUERY_KEY = ['trips', 'current'];
const ACTIVE_TRIP_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export interface CurrentTrip extends Trip {
  /** The monotonic time from which `searchExpiresInMs` and `driver.location.ageMs` count. */
  receivedAtMs: number;
}

/** `lastTripId` is the trip whose end screen the user has yet to dismiss. */
type LastTripStore = StoreApi<{ lastTripId: string | null }>;

export function loadLastTripStore(storage: KeyValueStorage): Promise<LastTripStore> {
  return loadPersistedStore<{ lastTripId: string | null }>({
    storage,
    key: 'last-trip',
    formatVersion: 1,
    initialState: { lastTripId: null },
  });
}

/** Replies and events can arrive in any order. Two trips are ordered by when they became this user's. */
function isOlderTrip(trip: Trip, cachedTrip: Trip): boolean {
  if (trip.id === cachedTrip.id) return trip.version < cachedTrip.version;
  return (trip.acceptedAt ?? trip.createdAt) < (cachedTrip.acceptedAt ?? cachedTrip.createdAt);
}

/** Keeps the query for the user's active trip, or for the ended trip that the user has not dismissed. */
export class CurrentTripService {
  private readonly observer: QueryObserver<CurrentTrip | null>;

  constructor(
    private readonly core: CoreServices,
    private readonly lastTripStore: LastTripStore,
  ) {
    this.rebaseRestoredTrip();
    this.observer = new QueryObserver<CurrentTrip | null>(core.queryClient, {
      queryKey: QUERY_KEY,
      queryFn: ({ signal }) => this.fetchTrip(signal),
      // After a failed fetch, an active trip may exist that the app does not know of.
      refetchInterval: ({ state: { data: trip, error } }) =>
        error instanceof ApiError || (trip && isActiveStatus(trip.status))
          ? ACTIVE_TRIP_REFETCH_INTERVAL_MS
          : false,
      refetchOnMount: 'always',
      meta: { persist: true },
    });
  }

  start(): Unsubscribe {
    return combineUnsubscribes(
      this.core.dependencies.realtimeClient.on('trip_update', this.applyUpdate),
      // An observer fetches and polls only while it has a subscriber.
      this.observer.subscribe(() => undefined),
    );
  }

  readonly getTrip = (): CurrentTrip | null => {
    const trip = this.getCachedTrip();
    return trip && this.isVisible(trip) ? trip : null;
  };

  /** Calls `listener` when the result of `getTrip` changes. It uses no timer, so it works in the background. */
  readonly subscribe = (
    listener: (trip: CurrentTrip | null, previousTrip: CurrentTrip | null) => void,
  ): Unsubscribe => {
    let trip = this.getTrip();
    const notifyIfChanged = (): void => {
      const previousTrip = trip;
      trip = this.getTrip();
      if (trip !== previousTrip) listener(trip, previousTrip);
    };
    return combineUnsubscribes(
      this.core.queryClient.getQueryCache().subscribe(notifyIfChanged),
      this.lastTripStore.subscribe(notifyIfChanged),
    );
  };

  /** Applies an event or a reply, unless it is older than the cached trip or is about another, ended trip. */
  readonly applyUpdate = (trip: Trip): void => {
    if (this.shouldAccept(trip)) this.core.queryClient.setQueryData(QUERY_KEY, this.receiveTrip(trip));
  };

  /** Applies the reply to a search or an accept, which is shown even if that trip has already ended. */
  readonly applyNewTrip = (trip: Trip): void => {
    if (trip.id === this.getCachedTrip()?.id) this.applyUpdate(trip);
    else this.core.queryClient.setQueryData(QUERY_KEY, this.receiveTrip(trip));
  };

  /** Closes the end screen of `tripId`. If that trip is still active, it will show none. */
  readonly dismissTrip = (tripId: string): void => {
    if (this.lastTripStore.getState().lastTripId === tripId)
      this.lastTripStore.setState({ lastTripId: null });
  };

  /** Never rejects: after a failure the last known state stays. */
  readonly refetch = (): Promise<void> => this.core.queryClient.refetchQueries({ queryKey: QUERY_KEY });

  private getCachedTrip(): CurrentTrip | null {
    return this.core.queryClient.getQueryData<CurrentTrip | null>(QUERY_KEY) ?? null;
  }

  private isVisible(trip: Trip): boolean {
    return isActiveStatus(trip.status) || trip.id === this.lastTripStore.getState().lastTripId;
  }

  private shouldAccept(trip: Trip): boolean {
    const cachedTrip = this.getCachedTrip();
    if (cachedTrip && isOlderTrip(trip, cachedTrip)) return false;
    return trip.id === cachedTrip?.id || this.isVisible(trip);
  }

  /** Records the consequences of an accepted `trip`, and returns the value to cache. */
  private receiveTrip(trip: Trip): CurrentTrip {
    const cachedTrip = this.getCachedTrip();
    const isNewTrip = trip.id !== cachedTrip?.id;
    if (isNewTrip) this.lastTripStore.setState({ lastTripId: trip.id });
    if (trip.status === 'completed' && (isNewTrip || trip.version !== cachedTrip.version)) {
      void this.core.queryClient.invalidateQueries({ queryKey: COMPLETED_TRIPS_QUERY_KEY });
    }
    return { ...trip, receivedAtMs: getMonotonicTimeMs() };
  }

  private async fetchTrip(signal: AbortSignal): Promise<CurrentTrip | null> {
    const { data } = await this.core.http.get<ActiveTripResponse>('/trips/active', { signal });
    const trip = data.trip ?? (await this.fetchLastTrip(signal));
    if (trip === null) return null;
    return this.shouldAccept(trip) ? this.receiveTrip(trip) : this.getCachedTrip();
  }

  /** Also finds a trip that began while the request for the active trip was in flight. */
  private async fetchLastTrip(signal: AbortSignal): Promise<Trip | null> {
    const { lastTripId } = this.lastTripStore.getState();
    if (lastTripId === null) return null;
    return this.core.http
      .get<Trip>(`/trips/${lastTripId}`, { signal })
      .then(({ data }) => data, convertNotFoundToNull);
  }

  /** A `receivedAtMs` from disk belongs to the monotonic clock of an earlier process. */
  private rebaseRestoredTrip(): void {
    const state = this.core.queryClient.getQueryState<CurrentTrip | null>(QUERY_KEY);
    if (!state?.data) return;
    const receivedAtMs = getMonotonicTimeMs() - Math.max(0, Date.now() - state.dataUpdatedAt);
    this.core.queryClient.setQueryData(
      QUERY_KEY,
      { ...state.data, receivedAtMs },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}
