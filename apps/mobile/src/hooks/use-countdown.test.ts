import { act, renderHook } from '@testing-library/react-native';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import { useCountdown } from './use-countdown';

beforeEach(() => jest.useFakeTimers());

function renderCountdown(receivedAtMs = getMonotonicTimeMs()) {
  return renderHook((timeMs) => useCountdown(30_000, timeMs), { initialProps: receivedAtMs });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it.each([
  [0, 30],
  [12_000, 18],
  [45_000, 0],
])('after %d ms of 30 s, returns %d', (elapsedMs, expected) => {
  const { result } = renderCountdown();

  advanceTime(elapsedMs);

  expect(result.current).toBe(expected);
});

it('counts from the time of receipt, not from the first render', () => {
  const { result } = renderCountdown(getMonotonicTimeMs() - 10_000);

  expect(result.current).toBe(20);
});

it("ignores a change of the phone's clock", () => {
  const { result } = renderCountdown();

  jest.setSystemTime(Date.now() + 600_000);
  advanceTime(1000);

  expect(result.current).toBe(29);
});

it('starts again for a new time of receipt', () => {
  const { result, rerender } = renderCountdown();
  advanceTime(31_000);
  advanceTime(60_000);

  rerender(getMonotonicTimeMs());
  advanceTime(2000);

  expect(result.current).toBe(28);
});
