import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 500;

/**
 * Returns true for half a second after mounting and after each change of `layoutKey`.
 * A tap in that time was aimed at whatever was on screen before.
 */
export function useTapGuard(layoutKey: string): boolean {
  const [guard, setGuard] = useState({ layoutKey, isActive: true });
  if (guard.layoutKey !== layoutKey) setGuard({ layoutKey, isActive: true });

  useEffect(() => {
    const timer = setTimeout(() => setGuard({ layoutKey, isActive: false }), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return guard.isActive;
}
