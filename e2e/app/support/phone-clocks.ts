// These clocks are shared by all phones of a test.
const getRealTimeMs = Date.now;

beforeEach(() => {
  Date.now = getRealTimeMs;
  // The preset's mock would record each of React's many calls.
  performance.now = getRealTimeMs;
});

export function shiftWallClock(offsetMs: number) {
  Date.now = () => getRealTimeMs() + offsetMs;
}

/** Holds every countdown at its current value. */
export function stopMonotonicClock() {
  advanceMonotonicClock(0);
}

/** The clock then stays at the new time. */
export function advanceMonotonicClock(durationMs: number) {
  const timeMs = performance.now() + durationMs;
  performance.now = () => timeMs;
}
