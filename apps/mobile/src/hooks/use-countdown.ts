import { SECOND_MS } from '@tipahiya/shared';
import { useEffect, useState } from 'react';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';

/** Returns the whole seconds left of `expiresInMs`, which the app received at the monotonic time `receivedAtMs`. */
export function useCountdown(expiresInMs: number, receivedAtMs: number): number {
  const [lastTickMs, setLastTickMs] = useState(getMonotonicTimeMs);
  const elapsedMs = Math.max(0, lastTickMs - receivedAtMs);
  const remainingSeconds = Math.max(0, Math.ceil((expiresInMs - elapsedMs) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setLastTickMs(getMonotonicTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
