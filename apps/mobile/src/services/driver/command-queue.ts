import { ApiError, SECOND_MS, type Trip } from '@tipahiya/shared';
import { createBackoffTimer } from '@/lib/backoff';
import { hasErrorCode } from '@/lib/request-errors';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { EARNINGS_QUERY_KEY } from '@/queries/earnings';
import type { SessionServices } from '@/services/session-services';
import type { TripCommand, TripProgress, TripProgressStore } from './trip-progress';

const BASE_TIMEOUT_MS = 10 * SECOND_MS;
// A fix is about 80 bytes, so this allows for an upload at 4 KB/s.
const TIMEOUT_PER_FIX_MS = 20;

/** A command outlives a revoked session, and is sent after the next sign-in. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.httpStatus < 500 &&
    !hasErrorCode(error, 'RATE_LIMITED', 'UNAUTHENTICATED')
  );
}

/** Sends the stored commands in order, each until the server answers. The server ignores a repeated command. */
export class CommandQueue {
  private readonly abortController = new AbortController();
  private readonly retryTimer = createBackoffTimer(() => void this.flushCommands());
  private activeFlush: Promise<void> | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly store: TripProgressStore,
  ) {}

  start(): Unsubscribe {
    void this.flushCommands();
    return combineUnsubscribes(
      this.services.dependencies.realtimeClient.onStatusChange((status) => {
        if (status === 'connected') void this.flushCommands();
      }),
      () => this.abortController.abort(),
      this.retryTimer.reset,
    );
  }

  /** `progress` is the state of the trip once `command` has taken effect. */
  enqueueCommand(command: TripCommand, progress: TripProgress): void {
    this.store.setState(({ commands }) => ({ commands: [...commands, command], progress, refusal: null }));
    void this.flushCommands();
  }

  /** Resolves when the queue is empty or a command has to be retried. */
  flushCommands(): Promise<void> {
    if (this.store.getState().commands.length === 0) return Promise.resolve();
    this.activeFlush ??= this.sendCommands();
    return this.activeFlush;
  }

  private async sendCommands(): Promise<void> {
    try {
      for (let command = this.getNextCommand(); command; command = this.getNextCommand()) {
        await this.sendCommand(command);
      }
      this.retryTimer.reset();
    } catch {
      if (!this.abortController.signal.aborted) this.retryTimer.schedule();
    }
    this.activeFlush = null;
  }

  private getNextCommand(): TripCommand | undefined {
    return this.store.getState().commands[0];
  }

  /** Rejects if the command stays in the queue. */
  private async sendCommand({ tripId, action, body }: TripCommand): Promise<void> {
    const { http, currentTrip, queryClient } = this.services;
    try {
      const { data: trip } = await http.post<Trip>(`/trips/${tripId}/${action}`, body, {
        signal: this.abortController.signal,
        timeout: BASE_TIMEOUT_MS + (body?.track.length ?? 0) * TIMEOUT_PER_FIX_MS,
      });
      currentTrip.applyUpdate(trip);
      if (action === 'complete') void queryClient.invalidateQueries({ queryKey: EARNINGS_QUERY_KEY });
      this.store.setState(({ commands }) => ({ commands: commands.slice(1) }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      this.store.setState(({ commands, progress }) => ({
        commands: commands.slice(1),
        progress: progress?.tripId === tripId ? { tripId, status: 'refused' } : progress,
        refusal: { tripId, action, code: error.code },
      }));
      void currentTrip.refetch();
    }
  }
}
