import { SECOND_MS } from '@tipahiya/shared';
import { useMonotonicTimeMs } from './use-monotonic-time';

/** Returns the whole seconds left of `expiresInMs`, which the app received at the monotonic time `receivedAtMs`. */
export function useCountdown(expiresInMs: number, receivedAtMs: number): number {
  const elapsedMs = Math.max(0, useMonotonicTimeMs(receivedAtMs + expiresInMs) - receivedAtMs);
  return Math.max(0, Math.ceil((expiresInMs - elapsedMs) / SECOND_MS));
}
