import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from './use-debounced-value';

jest.useFakeTimers();

it('skips a value that is replaced within the delay', () => {
  const { result, rerender } = renderHook((value: string) => useDebouncedValue(value, 250), {
    initialProps: 'Ko',
  });

  act(() => jest.advanceTimersByTime(200));
  rerender('Kora');
  act(() => jest.advanceTimersByTime(200));
  expect(result.current).toBeNull();

  act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe('Kora');
});
