import type { DriverLocation } from '@tipahiya/shared';
import { createStore } from 'zustand';
import type { PositionSource } from '@/components/map';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import type { CurrentTrip } from '@/services/current-trip-service';
import type { SessionServices } from '@/services/session-services';

export interface DriverPosition extends DriverLocation {
  /** The monotonic time from which `ageMs` counts. */
  receivedAtMs: number;
}

/** Holds the driver's latest position outside the trip, so that a ping re-renders only its subscribers. */
export class DriverPositionService implements PositionSource {
  private readonly store = createStore<DriverPosition | null>(() => null);
  readonly subscribe = this.store.subscribe;
  readonly getSnapshot = this.store.getState;

  constructor(private readonly services: SessionServices) {}

  start(): Unsubscribe {
    const { currentTrip, dependencies } = this.services;
    this.applyTrip(currentTrip.getTrip(), null);
    return combineUnsubscribes(
      currentTrip.subscribe((trip, previousTrip) => this.applyTrip(trip, previousTrip)),
      dependencies.realtimeClient.on('driver_ping', ({ tripId, lat, lng, at }) => {
        if (tripId !== currentTrip.getTrip()?.id) return;
        this.applyPosition({ lat, lng, updatedAt: at, ageMs: 0, receivedAtMs: getMonotonicTimeMs() });
      }),
    );
  }

  private applyTrip(trip: CurrentTrip | null, previousTrip: CurrentTrip | null): void {
    if (trip?.id !== previousTrip?.id) this.store.setState(null);
    if (trip?.driver?.location)
      this.applyPosition({ ...trip.driver.location, receivedAtMs: trip.receivedAtMs });
  }

  /** A slow reply can carry an older position than the latest ping. */
  private applyPosition(position: DriverPosition): void {
    const latestPosition = this.store.getState();
    if (!latestPosition || position.updatedAt >= latestPosition.updatedAt) this.store.setState(position);
  }
}
