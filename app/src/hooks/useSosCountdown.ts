import { SOS_COUNTDOWN } from '@school-safety/core/alerts';
import { SECOND } from '@school-safety/core/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** The seconds left. Unmounting cancels it. */
export function useSosCountdown(onZero: () => void): number {
  const [left, setLeft] = useState(SOS_COUNTDOWN / SECOND);
  const finish = useEffectEvent(onZero);
  useEffect(() => {
    const ticks = setInterval(() => setLeft(seconds => Math.max(1, seconds - 1)), SECOND);
    const end = setTimeout(() => finish(), SOS_COUNTDOWN);
    // Timers stop with the screen locked, and nobody can cancel from there anyway.
    const listener = AppState.addEventListener(
      'change',
      state => state === 'background' && finish(),
    );
    return () => {
      clearInterval(ticks);
      clearTimeout(end);
      listener.remove();
    };
  }, []);
  return left;
}
