import { Platform, Vibration } from 'react-native';
import { isStop, needsGuard, type Passing } from './passing';

const PAUSE = 200;
const IOS_BUZZ = 400;

function buzz(times: number, length: number) {
  const afterFirst = (step: number[]) => Array.from({ length: times - 1 }, () => step).flat();
  Vibration.vibrate(
    Platform.select({
      android: [0, length, ...afterFirst([PAUSE, length])],
      // iOS fixes the length of a buzz, and takes the waits from one start to the next.
      ios: [0, ...afterFirst([IOS_BUZZ + PAUSE])],
      default: [length, ...afterFirst([PAUSE, length])],
    }),
  );
}

export const signalDoubt = (): void => buzz(2, 200);

/** One buzz: done. Two: look at the screen. Three long ones: stop the child. */
export function signalPassings(passings: Passing[]): void {
  if (passings.some(isStop)) {
    buzz(3, 500);
  } else if (passings.some(needsGuard)) {
    signalDoubt();
  } else {
    buzz(1, 100);
  }
}
