import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSosCountdown } from './useSosCountdown';

beforeEach(() => void jest.useFakeTimers());

test('the countdown ends at five seconds and no sooner', () => {
  const onZero = jest.fn();
  const { result } = renderHook(() => useSosCountdown(onZero));
  act(() => jest.advanceTimersByTime(4999));
  expect([result.current, onZero.mock.calls.length]).toEqual([1, 0]);
  act(() => jest.advanceTimersByTime(1));
  expect(onZero).toHaveBeenCalledTimes(1);
});

test('locking the phone, which stops timers, sends at once', () => {
  const onZero = jest.fn();
  renderHook(() => useSosCountdown(onZero));
  AppState.addEventListener.mock.lastCall[1]('background');
  expect(onZero).toHaveBeenCalledTimes(1);
});
