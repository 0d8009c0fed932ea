import { MINUTE, after } from '../common';
import type { Standing } from '../guardians';
import { BARS, type Bar, barOf } from './collectors';
import { PICKUP_STATES, type PickupState, isCollected, isInQueue } from './states';

export const INCIDENT_REASONS = [...BARS, 'not_released', 'already_collected'] as const;
export type IncidentReason = (typeof INCIDENT_REASONS)[number];

/** How far a phone's corrected clock may be from the server's. */
export const CLOCK_TOLERANCE = 2 * MINUTE;

/** A gate asks for every child's state each minute, over a poor link, so each is one digit. */
export const packStates = (states: PickupState[]): string =>
  states.map(state => PICKUP_STATES.indexOf(state)).join('');

export const stateAt = (packed: string, index: number): PickupState =>
  PICKUP_STATES[Number(packed[index])] ?? 'waiting';

/**
 * What barred a person when they took the child. One who was removed clearly later was still
 * allowed; a custody block counts whenever it was set.
 */
export function barAt(person: Standing & { endedAt: Date | null }, at: Date, day: string) {
  const endedLater = person.endedAt !== null && person.endedAt > after(at, CLOCK_TOLERANCE);
  const wasActive = endedLater && (person.status === 'removed' || person.status === 'suspended');
  return barOf(wasActive ? { ...person, status: 'active' } : person, day);
}

export interface OfflineFacts {
  /** When the child was given out. */
  at: Date;
  bar: Bar | null;
  state: PickupState;
  releasedAt: Date | null;
  /** When someone was last turned away today. */
  rejectedAt: Date | null;
}

/** The server's second look at an offline handover: why it is an incident, or null if it holds. */
export function incidentOf(facts: OfflineFacts): IncidentReason | null {
  const { at, bar, state, releasedAt, rejectedAt } = facts;
  if (bar) {
    return bar;
  }
  if (isCollected(state)) {
    return 'already_collected';
  }
  const latest = after(at, CLOCK_TOLERANCE);
  const wasReleased = releasedAt !== null && releasedAt <= latest;
  // Another gate, not knowing that the child had gone, may have turned someone away since.
  const wasQueued = isInQueue(state) || (rejectedAt !== null && rejectedAt > latest);
  return wasReleased && wasQueued ? null : 'not_released';
}
