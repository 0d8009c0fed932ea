import native from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { keepAwake } from './keep-awake';

test('the screen is held on until it is released', () => {
  const release = keepAwake();
  expect([native.activate.mock.calls.length, native.deactivate.mock.calls.length]).toEqual([1, 0]);
  release();
  expect(native.deactivate).toHaveBeenCalledTimes(1);
});

test('a screen that lets go does not release the hold of the next one', () => {
  native.deactivate.mockClear();
  const [releaseFirst, releaseSecond] = [keepAwake(), keepAwake()];
  releaseFirst();
  expect(native.deactivate).not.toHaveBeenCalled();
  releaseSecond();
  expect(native.deactivate).toHaveBeenCalledTimes(1);
});
