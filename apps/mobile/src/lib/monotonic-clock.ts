/** Ignores changes of the phone's clock. Values are comparable only within one run of the app. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
