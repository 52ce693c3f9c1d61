import { SECOND_MS } from '@tipahiya/shared';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 15 * SECOND_MS;

export interface BackoffTimer {
  /** Schedules the next attempt, unless one is already scheduled. */
  schedule: () => void;
  /** Cancels the scheduled attempt and returns to the initial delay. */
  reset: () => void;
}

/** Doubles the delay with each attempt. Jitter spreads the phones that a server restart has disconnected. */
export function createBackoffTimer(runAttempt: () => void): BackoffTimer {
  let attemptCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** attemptCount);
      const jitterFactor = 0.5 + Math.random() / 2;
      timer ??= setTimeout(() => {
        timer = undefined;
        attemptCount += 1;
        runAttempt();
      }, delayMs * jitterFactor);
    },

    reset() {
      clearTimeout(timer);
      timer = undefined;
      attemptCount = 0;
    },
  };
}
