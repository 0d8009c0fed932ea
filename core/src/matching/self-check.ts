import type { Candidate, Gallery } from './gallery';
import { DEFAULT_MATCH_THRESHOLD, decideMatch } from './match-rule';

/** Two enrolled children at least this alike are treated as twins. */
export const TWIN_SIMILARITY = 0.88;
export const MAX_STRANGER_RATE = 0.005;

/** One enrolled face, tried as if it were a stranger's against everyone else's. */
export interface Trial {
  ownerId: string;
  /** The two people most like it, best first. */
  nearest: Candidate[];
}

export interface SelfCheck {
  faces: number;
  /** The share of trials that the default threshold would accept as someone else. */
  defaultStrangerRate: number;
  /** The lowest threshold, in hundredths, that keeps that share within the limit. */
  threshold: number;
  strangerRate: number;
  twins: { ownerId: string; lookalikeId: string }[];
}

/** Quadratic in all, so it yields one trial at a time and the caller sets the pace. */
export function* trialsOf(gallery: Gallery): Generator<Trial> {
  for (const [row, ownerId] of gallery.ownerIds.entries()) {
    yield { ownerId, nearest: gallery.nearest(gallery.vectorAt(row), 2, ownerId) };
  }
}

export function concludeSelfCheck(
  trials: readonly Trial[],
  flaggedTwinIds: Iterable<string>,
): SelfCheck {
  const twins = trials.flatMap(({ ownerId, nearest: [best] }) =>
    best && best.score >= TWIN_SIMILARITY ? [{ ownerId, lookalikeId: best.ownerId }] : [],
  );
  const twinIds = new Set([
    ...flaggedTwinIds,
    ...twins.flatMap(twin => [twin.ownerId, twin.lookalikeId]),
  ]);
  const rankings = trials.map(({ nearest }) =>
    nearest.map(({ ownerId, score }) => ({ score, twin: twinIds.has(ownerId) })),
  );
  const rateAt = (hundredths: number) =>
    rankings.filter(ranking => decideMatch(ranking, hundredths / 100).match).length /
    Math.max(1, trials.length);

  // This ends near TWIN_SIMILARITY at the latest: anyone more alike is a twin, never accepted.
  const lowest = Math.round(DEFAULT_MATCH_THRESHOLD * 100);
  let hundredths = lowest;
  while (rateAt(hundredths) > MAX_STRANGER_RATE) {
    hundredths++;
  }
  return {
    faces: trials.length,
    defaultStrangerRate: rateAt(lowest),
    threshold: hundredths / 100,
    strangerRate: rateAt(hundredths),
    twins,
  };
}
