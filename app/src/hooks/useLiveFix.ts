import { isCurrentFix } from '@school-safety/core/alerts';
import type { Fix } from '@school-safety/core/geo';
import { useEffect } from 'react';
import { followLocation, lastFix } from '../services/location/follow-location';
import { useObservable } from '../utils/observable';
import { useInFront } from './useInFront';
import { useNow } from './useNow';

/** Where the phone is now, followed while the screen is in front. */
export function useLiveFix(): Fix | null {
  const isInFront = useInFront();
  useEffect(() => (isInFront ? followLocation() : undefined), [isInFront]);
  const fix = useObservable(lastFix);
  const now = useNow();
  return fix && isCurrentFix(fix, now) ? fix : null;
}
