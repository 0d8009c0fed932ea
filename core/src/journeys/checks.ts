import { DAY, MINUTE } from '../common';
import { type Fix, type Point, legsOf, metresBetween, metresFromLeg } from '../geo';

export const LATE_AFTER = 15 * MINUTE;
export const STOPPED_AFTER = 10 * MINUTE;
export const OFF_ROUTE_AFTER = MINUTE;
export const TIME_TO_CONFIRM = 2 * MINUTE;
export const MAX_JOURNEY = DAY;

const DETOUR_ALLOWED_FOR = 10 * MINUTE;
const STILL_WITHIN_METRES = 50;
const POOR_FIX_METRES = 150;
const CORRIDOR_METRES = { min: 250, max: 5000 };

export const CONCERNS = ['late', 'off_route', 'stopped'] as const;
export type Concern = (typeof CONCERNS)[number];

/** All that the checks remember of a journey's fixes. Times are in epoch milliseconds. */
export interface Progress {
  lastFixAt: number;
  restingPlace: Point;
  movedAt: number;
  /** The first and the latest of an unbroken run of good fixes off the route. */
  offRoute: { from: number; to: number } | null;
  detourAllowedUntil: number;
}

export interface Check {
  concern: Concern;
  confirmBy: Date;
}

export const isValidArrival = (arrival: Date, now: Date): boolean =>
  arrival > now && arrival.getTime() - now.getTime() <= MAX_JOURNEY;

export const startProgress = (start: Point, now: Date): Progress => ({
  lastFixAt: now.getTime() - 1,
  restingPlace: start,
  movedAt: now.getTime(),
  offRoute: null,
  detourAllowedUntil: 0,
});

/**
 * Legs are straight and roads are not: one that turns a single right angle strays up to half the
 * leg's length from it. Waypoints shorten the legs, and so narrow the corridor.
 */
export function isOffRoute(fix: Fix, route: Point[]): boolean {
  return legsOf(route).every(leg => {
    const { min, max } = CORRIDOR_METRES;
    const corridor = Math.min(max, min + metresBetween(...leg) / 2);
    return metresFromLeg(fix, leg) - fix.accuracy > corridor;
  });
}

export function afterFix(progress: Progress, fix: Fix, route: Point[]): Progress {
  const at = Date.parse(fix.at);
  if (at <= progress.lastFixAt) {
    return progress;
  }
  const next = { ...progress, lastFixAt: at };
  if (metresBetween(progress.restingPlace, fix) > STILL_WITHIN_METRES + fix.accuracy) {
    next.restingPlace = { lat: fix.lat, lng: fix.lng };
    next.movedAt = Math.max(progress.movedAt, at);
  }
  if (fix.accuracy <= POOR_FIX_METRES && at > progress.detourAllowedUntil) {
    next.offRoute = isOffRoute(fix, route) ? { from: progress.offRoute?.from ?? at, to: at } : null;
  }
  return next;
}

/** "I'm OK" restarts every check from now. */
export function afterConfirming(progress: Progress, expectedArrival: Date, now: Date) {
  const time = now.getTime();
  const detourAllowedUntil = progress.offRoute ? time + DETOUR_ALLOWED_FOR : 0;
  return {
    progress: { ...progress, movedAt: time, offRoute: null, detourAllowedUntil },
    expectedArrival: now > expectedArrival ? now : expectedArrival,
  };
}

/** When each concern arises unless something changes. A silent phone counts as stopped. */
function dueTimes({ movedAt, offRoute }: Progress, expectedArrival: Date): Record<Concern, number> {
  const strayed = offRoute && offRoute.to - offRoute.from >= OFF_ROUTE_AFTER;
  return {
    late: expectedArrival.getTime() + LATE_AFTER,
    off_route: strayed ? offRoute.to : Infinity,
    stopped: movedAt + STOPPED_AFTER,
  };
}

export const nextCheckAt = (progress: Progress, expectedArrival: Date): Date =>
  new Date(Math.min(...Object.values(dueTimes(progress, expectedArrival))));

/**
 * What the traveller must confirm now, if anything. Lateness has a fixed deadline. The others run
 * from the asking, since a silence may have been the server's own.
 */
export function checkDue(progress: Progress, expectedArrival: Date, now: Date): Check | null {
  const due = dueTimes(progress, expectedArrival);
  const concern = CONCERNS.find(candidate => due[candidate] <= now.getTime());
  if (!concern) {
    return null;
  }
  const askedAt = concern === 'late' ? due.late : now.getTime();
  return { concern, confirmBy: new Date(askedAt + TIME_TO_CONFIRM) };
}
