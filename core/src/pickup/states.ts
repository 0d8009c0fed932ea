import { MINUTE } from '../common';

/** `incident` is a child given out offline whose handover failed the server's check. */
export const PICKUP_STATES = [
  'waiting',
  'released',
  'verified',
  'rejected',
  'handed_over',
  'incident',
] as const;
export type PickupState = (typeof PICKUP_STATES)[number];

/** The one state machine of a child's pickup. A trigger in the database holds the same pairs. */
export const PICKUP_MOVES = {
  release: { from: ['waiting'], to: 'released' },
  verify: { from: ['released'], to: 'verified' },
  lapse: { from: ['verified'], to: 'released' },
  approve: { from: ['verified'], to: 'handed_over' },
  reject: { from: ['released', 'verified'], to: 'rejected' },
  requeue: { from: ['rejected'], to: 'released' },
  report: { from: ['waiting', 'released', 'verified', 'rejected'], to: 'incident' },
  comeBack: { from: ['handed_over'], to: 'waiting' },
  undo: { from: ['handed_over', 'incident'], to: 'released' },
} as const satisfies Record<string, { from: readonly PickupState[]; to: PickupState }>;
export type PickupMove = keyof typeof PICKUP_MOVES;

/** The state that a move leads to, or null where the move is forbidden. */
export function stateAfter(state: PickupState, move: PickupMove): PickupState | null {
  const { from, to } = PICKUP_MOVES[move];
  return (from as readonly PickupState[]).includes(state) ? to : null;
}

export const isInQueue = (state: PickupState): boolean =>
  state === 'released' || state === 'verified';

export const isCollected = (state: PickupState): boolean =>
  state === 'handed_over' || state === 'incident';

/** What the board shows: the pickup state, joined with what the gate knows of the child. */
export const BOARD_STATUSES = [...PICKUP_STATES, 'absent', 'left', 'left_unverified'] as const;
export type BoardStatus = (typeof BOARD_STATUSES)[number];

export interface ChildFacts {
  state: PickupState;
  needsGuardian: boolean;
  /** Not at school: absent, on leave, or on a day off. */
  away: boolean;
  /** The last thing logged at a gate is an exit. */
  out: boolean;
}

export function boardStatusOf({ state, needsGuardian, away, out }: ChildFacts): BoardStatus {
  if (isCollected(state)) {
    return state;
  }
  if (out) {
    return needsGuardian ? 'left_unverified' : 'left';
  }
  return away && state === 'waiting' ? 'absent' : state;
}

/** Why a child cannot be handed over now. `stop` is a custody block, and is never explained. */
export const HOLDS = ['not_released', 'absent', 'rejected', 'collected', 'stop'] as const;
export type Hold = (typeof HOLDS)[number];

export function holdOf({ state, away }: Pick<ChildFacts, 'state' | 'away'>): Hold | null {
  if (state === 'waiting') {
    return away ? 'absent' : 'not_released';
  }
  if (state === 'rejected') {
    return 'rejected';
  }
  return isCollected(state) ? 'collected' : null;
}

/** How long the guard has to decide, before the person must be checked again. */
export const CHECK_LIFETIME = 10 * MINUTE;

/** How long after the guardians' reminder the admin hears of an uncollected child. */
export const ESCALATION_DELAY = 15 * MINUTE;
