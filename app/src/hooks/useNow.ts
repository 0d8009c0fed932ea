import { SECOND } from '@school-safety/core/common';
import { useEffect, useState } from 'react';
import { clockOffset, serverNow } from '../services/time/server-clock';
import { useTimeFormat } from './useTimeFormat';

/** The server's time, renewed at an interval. */
export function useNow(interval = 30 * SECOND): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, interval);
    const unsubscribe = clockOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [interval]);
  return now;
}

/** Today as YYYY-MM-DD, in the given zone or else that of the user's school. */
export const useToday = (timeZone?: string): string => useTimeFormat(timeZone).dayOf(useNow());
