import { useEffect, useState } from 'react';

/** Returns the latest `value` that stayed unchanged for `delayMs`, or null before the first. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | null {
  const [debouncedValue, setDebouncedValue] = useState<Value | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
