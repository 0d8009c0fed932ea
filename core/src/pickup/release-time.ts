import { clockTimeOf, instantOf } from '../common';

const timeOf = (clockTime: string) => instantOf('1970-01-01', clockTime, 'UTC').getTime();

/**
 * A batch's time on a day that ends at another hour. It moves as far as the end does, so batches
 * stay apart, but a shorter day sends nobody home sooner than it must.
 */
export function movedReleaseTime(usual: string, usualEnd: string, end: string): string {
  const moved = timeOf(usual) + timeOf(end) - timeOf(usualEnd);
  const soonest = Math.min(timeOf(usual), timeOf(end));
  return clockTimeOf(Math.min(Math.max(moved, soonest), timeOf('23:59')), 'UTC');
}
