import { SECOND_MS } from '@tipahiya/shared';
import { useState } from 'react';
import { useCountdown } from '@/hooks/use-countdown';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';

interface RetryCountdown {
  remainingSeconds: number;
  restart: (retryAfterSeconds: number) => void;
}

/** Counts down a `retryAfterSeconds` of the server. */
export function useRetryCountdown(initialSeconds: number): RetryCountdown {
  const [period, setPeriod] = useState(() => ({
    seconds: initialSeconds,
    startedAtMs: getMonotonicTimeMs(),
  }));
  return {
    remainingSeconds: useCountdown(period.seconds * SECOND_MS, period.startedAtMs),
    restart: (seconds) => setPeriod({ seconds, startedAtMs: getMonotonicTimeMs() }),
  };
}
