import { SECOND } from '@school-safety/core/common';
import type { FaceSample } from '@school-safety/core/face';
import type { GateStudent } from '@school-safety/core/matching';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  logByHand,
  scanFace,
  undoPassing,
  type PickRequest,
  type Post,
} from '../services/gate/gate-actions';
import { isLinkPoor } from '../services/gate/link-quality';
import { needsGuard, type Passing } from '../services/gate/passing';
import { useToday } from './useNow';
import { useTimeFormat } from './useTimeFormat';

/** A result left up would pass for the next child's, whom the camera may have missed. */
const RESULT_SHOWN_FOR = 8 * SECOND;
const BY_HAND: PickRequest = { reason: 'by_hand', shortlist: [] };

export function useScanner(post: Post, roster: GateStudent[]) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { dayOf } = useTimeFormat();
  const passings = useAppSelector(state => state.gate.passings).filter(
    passing => dayOf(passing.scan.at) === today,
  );
  const [pick, setPick] = useState<PickRequest | null>(null);
  const [matching, setMatching] = useState(0);
  const [clearedAt, setClearedAt] = useState(Date.now);

  const [latest] = passings;
  const shown = latest && latest.notedAt > clearedAt && !latest.seen ? latest : undefined;
  useEffect(() => {
    const timer = shown && setTimeout(() => setClearedAt(shown.notedAt), RESULT_SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  const clearResult = () => setClearedAt(Date.now() - 1);

  async function scan(sample: FaceSample) {
    clearResult();
    setMatching(count => count + 1);
    const request = await dispatch(scanFace(post, sample));
    setMatching(count => count - 1);
    setPick(open => open ?? request);
  }

  async function logPicked(students: GateStudent[]) {
    clearResult();
    await dispatch(logByHand(post, students, pick?.scan));
    // Without a link every child is picked by hand, so the list stays up.
    setPick(isLinkPoor() ? BY_HAND : null);
  }

  function undo(passing: Passing) {
    dispatch(undoPassing(passing));
    if (passing.others) {
      const shortlist = passing.others.flatMap(({ studentId, confidence }) =>
        roster.filter(({ id }) => id === studentId).map(student => ({ student, confidence })),
      );
      setPick({ reason: 'wrong_match', shortlist });
    }
  }

  return {
    passings,
    /** The result on the screen. */
    shown,
    /** The oldest passing that waits for the guard. */
    held: passings.filter(needsGuard).at(-1),
    isMatching: matching > 0,
    pick,
    openPick: () => setPick(BY_HAND),
    closePick: () => setPick(null),
    scan,
    logPicked,
    undo,
  };
}
