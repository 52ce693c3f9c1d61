import { SECOND_MS } from '@tipahiya/shared';
import { useEffect, useState } from 'react';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';

/** Returns the monotonic time, and re-renders the caller each second until that time reaches `endTimeMs`. */
export function useMonotonicTimeMs(endTimeMs = Infinity): number {
  const [timeMs, setTimeMs] = useState(getMonotonicTimeMs);
  const isRunning = timeMs < endTimeMs;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTimeMs(getMonotonicTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return timeMs;
}
