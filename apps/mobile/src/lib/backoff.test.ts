import { createBackoffTimer } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function measureDelaysMs(attemptCount) {
  const timer = createBackoffTimer(jest.fn());
  return Array.from({ length: attemptCount }, () => {
    const startTimeMs = Date.now();
    timer.schedule();
    jest.advanceTimersToNextTimer();
    return Date.now() - startTimeMs;
  });
}

it('doubles the delay up to 15 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(measureDelaysMs(6)).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('shortens a delay by up to half at random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(measureDelaysMs(2)).toEqual([500, 1000]);
});

it('still schedules an attempt after 2,000 failures', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(measureDelaysMs(2001).at(-1)).toBe(15_000);
});

it('runs one attempt when scheduled twice', () => {
  const runAttempt = jest.fn();
  const timer = createBackoffTimer(runAttempt);

  timer.schedule();
  timer.schedule();
  jest.runAllTimers();

  expect(runAttempt).toHaveBeenCalledTimes(1);
});
