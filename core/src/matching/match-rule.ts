import type { Candidate } from './gallery';

export const DEFAULT_MATCH_THRESHOLD = 0.8;
/** How far the best person must stand clear of the next. */
export const MATCH_GAP = 0.05;
export const SHORTLIST_SIZE = 5;

export const DOUBTS = ['below_threshold', 'too_close', 'twin'] as const;
/** Why a face goes to the manual pick. */
export type Doubt = (typeof DOUBTS)[number];

export type MatchDecision<C> = { match: C; doubt?: never } | { match?: never; doubt: Doubt };

// Templates are 32-bit floats, and 0.85 - 0.80 falls just short of 0.05 even in 64 bits.
const ROUNDING = 1e-6;

/** Applies the match rule to candidates ranked best first. */
export function decideMatch<C extends Pick<Candidate, 'score'> & { twin?: boolean }>(
  [best, second]: readonly C[],
  threshold: number,
): MatchDecision<C> {
  if (!best || !(best.score + ROUNDING >= threshold)) {
    return { doubt: 'below_threshold' };
  }
  if (best.twin) {
    return { doubt: 'twin' };
  }
  if (second && best.score - second.score + ROUNDING < MATCH_GAP) {
    return { doubt: 'too_close' };
  }
  return { match: best };
}

/** A score as it is shown and stored: from 0 to 1, in thousandths. */
export const toConfidence = (score: number): number =>
  Math.round(Math.min(1, Math.max(0, score)) * 1000) / 1000;
