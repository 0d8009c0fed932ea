import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

// A screen that opens takes its hold before the one behind it lets go.
let holders = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (holders === 0) {
      deactivateKeepAwake();
    }
  };
}
