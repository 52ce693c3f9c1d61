import {
  calculateBilledDistance,
  calculateTip,
  canTransition,
  isActiveStatus,
  limitTrackLength,
  type GpsFix,
  type Trip,
  type TripStatus,
} from '@tipahiya/shared';
import { createStore } from 'zustand';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import type { CurrentTripService } from '@/services/current-trip-service';
import type { CommandQueue } from './command-queue';
import { selectTripFixes, type TrackRecorder } from './track-recorder';
import { applyTripProgress, type TripProgressStore } from './trip-progress';

/** The driver's trip, whose steps take effect on the phone at once and on the server when it is reachable. */
export class DriverTripService {
  readonly store = createStore<{ trip: Trip | null }>(() => ({ trip: null }));

  constructor(
    private readonly currentTrip: CurrentTripService,
    readonly progressStore: TripProgressStore,
    readonly trackRecorder: TrackRecorder,
    private readonly commandQueue: CommandQueue,
  ) {}

  start(): Unsubscribe {
    this.updateTrip();
    return combineUnsubscribes(
      this.currentTrip.subscribe(this.updateTrip),
      this.progressStore.subscribe(this.updateTrip),
    );
  }

  isOnTrip(): boolean {
    const { trip } = this.store.getState();
    return trip !== null && isActiveStatus(trip.status);
  }

  /** True during a trip, and after it until the server has answered each of its commands. */
  hasUnfinishedTrip(): boolean {
    return this.isOnTrip() || this.progressStore.getState().commands.length > 0;
  }

  /** Does nothing unless the trip is in progress. */
  async recordFixes(fixes: GpsFix[]): Promise<void> {
    const { trip } = this.store.getState();
    if (trip?.status !== 'in_progress') return;
    await Promise.all(fixes.map((fix) => this.trackRecorder.recordFix(trip.id, fix)));
  }

  markArrived(): void {
    const tripId = this.findTripBefore('arrived')?.id;
    if (!tripId) return;
    this.commandQueue.enqueueCommand({ tripId, action: 'arrive' }, { tripId, status: 'arrived' });
  }

  startTrip(): void {
    const tripId = this.findTripBefore('in_progress')?.id;
    if (!tripId) return;
    this.commandQueue.enqueueCommand(
      { tripId, action: 'start' },
      { tripId, status: 'in_progress', startedAtMs: Date.now() },
    );
  }

  /** Calculates the tip from the same input as the server will, so that both arrive at the same amount. */
  completeTrip(fare: string): void {
    const trip = this.findTripBefore('completed');
    if (!trip) return;
    const { id: tripId, pickup, routeDistanceKm, tipRate } = trip;
    const track = limitTrackLength(selectTripFixes(this.trackRecorder.store.getState(), tripId));
    const body = { fare, track, durationMs: this.getDurationMs(tripId) };
    const { distanceKm, distanceSource } = calculateBilledDistance({ ...body, pickup, routeDistanceKm });
    const tip = calculateTip(distanceKm, tipRate);

    this.commandQueue.enqueueCommand(
      { tripId, action: 'complete', body },
      { tripId, status: 'completed', payment: { fare, tip, actualDistanceKm: distanceKm, distanceSource } },
    );
  }

  /** Closes the end screen of `tripId`. Its unsent commands stay in the queue. */
  dismissTrip(tripId: string): void {
    this.progressStore.setState({ progress: { tripId, status: 'dismissed' }, refusal: null });
    this.currentTrip.dismissTrip(tripId);
  }

  dismissRefusal(): void {
    this.progressStore.setState({ refusal: null });
  }

  /** Returns null if `nextStatus` is not the trip's next step, as after a double tap. */
  private findTripBefore(nextStatus: TripStatus): Trip | null {
    const { trip } = this.store.getState();
    return trip && canTransition(trip.status, nextStatus, 'driver') ? trip : null;
  }

  /** Undefined for a trip that was started on another phone. */
  private getDurationMs(tripId: string): number | undefined {
    const { progress } = this.progressStore.getState();
    if (progress?.tripId !== tripId || progress.startedAtMs === undefined) return undefined;
    return Math.max(0, Date.now() - progress.startedAtMs);
  }

  private readonly updateTrip = (): void => {
    const { progress } = this.progressStore.getState();
    this.store.setState({ trip: applyTripProgress(this.currentTrip.getTrip(), progress) });

    // The track outlives an unsent Complete, because a refusal can return the driver to the trip.
    const hasEnded = progress?.status === 'completed' || progress?.status === 'dismissed';
    if (hasEnded && !this.hasUnfinishedTrip()) this.trackRecorder.clearTrack();
  };
}
