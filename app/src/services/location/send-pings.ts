import { isCurrentFix } from '@school-safety/core/alerts';
import { SECOND } from '@school-safety/core/common';
import type { Fix } from '@school-safety/core/geo';
import { serverNow } from '../time/server-clock';
import { followLocation, lastFix } from './follow-location';

/** Passes on the newest fix once an interval, until the result is called. None goes twice. */
export function sendPings(interval: number, send: (fix: Fix) => void): () => void {
  let sent: Fix | undefined;
  let sentAt = -Infinity;
  function sendIfDue() {
    const fix = lastFix.get();
    // The absolute value, in case the phone's clock is set back.
    const isDue = Math.abs(Date.now() - sentAt) >= interval;
    if (isDue && fix && fix !== sent && isCurrentFix(fix, serverNow())) {
      sent = fix;
      sentAt = Date.now();
      send(fix);
    }
  }
  const stopFollowing = followLocation();
  // Fixes drive it too, as a sleeping phone may deliver them while it holds back timers.
  const unsubscribe = lastFix.subscribe(sendIfDue);
  const timer = setInterval(sendIfDue, SECOND);
  return () => {
    clearInterval(timer);
    unsubscribe();
    stopFollowing();
  };
}
