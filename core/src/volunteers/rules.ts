import { MINUTE } from '../common';
import { type Fix, type Point, metresBetween } from '../geo';

export const VOLUNTEER_RANGE_METRES = 3000;
export const MAX_VOLUNTEERS_CALLED = 5;
export const VOLUNTEER_PING_INTERVAL = MINUTE;
export const VOLUNTEER_SEEN_WITHIN = 15 * MINUTE;

const DISTANCE_STEP_METRES = 100;

/** Those to call, nearest first. Distances are rounded up so as not to give the place away. */
export function nearestVolunteers<Candidate extends Point>(place: Point, candidates: Candidate[]) {
  return candidates
    .map(candidate => ({ candidate, metres: metresBetween(place, candidate) }))
    .filter(({ metres }) => metres <= VOLUNTEER_RANGE_METRES)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MAX_VOLUNTEERS_CALLED)
    .map(({ candidate, metres }) => ({
      ...candidate,
      distanceMetres: Math.max(1, Math.ceil(metres / DISTANCE_STEP_METRES)) * DISTANCE_STEP_METRES,
    }));
}

/** Recent enough to send people to. It covers the last fix of a journey whose phone went dead. */
export const isWorthSearching = ({ at }: Fix, now: Date): boolean =>
  now.getTime() - Date.parse(at) <= 15 * MINUTE;
