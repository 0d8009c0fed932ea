import { attendanceApi, withinRepeatWindow, type Direction } from '@school-safety/core/attendance';
import { HOUR } from '@school-safety/core/common';
import type { FaceSample } from '@school-safety/core/face';
import { gateApi, type Doubt, type GateStudent, type Likeness } from '@school-safety/core/matching';
import { passingsNoted } from '../../redux/gate-slice';
import type { AppThunk } from '../../redux/store';
import { selectPending, type Queued } from '../../redux/sync-slice';
import { newClientId } from '../../utils/client-id';
import { callApi } from '../api';
import { enqueue } from '../sync';
import { serverNow } from '../time/server-clock';
import { signalDoubt, signalPassings } from './gate-signals';
import { tryAtOnce } from './link-quality';
import type { Passing } from './passing';

/** Where the guard stands, and which way children are going. */
export interface Post {
  gateId: string;
  type: Direction;
}

/** Why the manual pick is open. */
export interface PickRequest {
  reason: Doubt | 'no_answer' | 'wrong_match' | 'by_hand';
  shortlist: Likeness[];
  /**
   * The scan that the pick stands in for. The server may have logged one that timed out, and
   * under the same clientId it takes the pick for a retry.
   */
  scan?: { clientId: string; at: string };
}

type Unsent = Pick<Passing, 'student' | 'scan' | 'others'>;

/** Long enough to walk out; yesterday's handover, still unsent, must clear nobody. */
const HANDOVER_COVERS = HOUR;

const stamp = () => ({ clientId: newClientId(), at: serverNow().toISOString() });

const announce =
  (results: Omit<Passing, 'notedAt'>[]): AppThunk =>
  dispatch => {
    const passings = results.map(passing => ({ ...passing, notedAt: Date.now() }));
    dispatch(passingsNoted(passings));
    signalPassings(passings);
  };

/** Matches and logs a face. Answers with the manual pick to open, if one is needed. */
export const scanFace =
  (post: Post, sample: FaceSample): AppThunk<Promise<PickRequest | null>> =>
  async dispatch => {
    const scan = stamp();
    const body = { ...post, ...sample, clientId: scan.clientId };
    const answer = await tryAtOnce(options => callApi(gateApi.scan, { body }, options));
    if (!answer?.matched) {
      signalDoubt();
      return { reason: answer?.doubt ?? 'no_answer', shortlist: answer?.shortlist ?? [], scan };
    }
    const { student, confidence, result, others } = answer;
    const sent = { ...post, ...scan, studentId: student.id, source: 'face' as const, confidence };
    dispatch(announce([{ student, scan: sent, result, others }]));
    return null;
  };

/** Without the server, the only handovers known are those that wait on this phone. */
function resultOffline({ student, scan }: Unsent, pending: Queued[]): Passing['result'] {
  const isHandedOver = pending.some(
    ({ kind, body }) =>
      kind === 'handover' &&
      body.studentId === student.id &&
      Date.parse(scan.at) - Date.parse(body.at) < HANDOVER_COVERS,
  );
  const mustStay = scan.type === 'exit' && student.needsGuardian && !isHandedOver;
  return { outcome: 'queued', verdict: mustStay ? 'stop' : 'clear' };
}

const record =
  (unsent: Unsent[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // Read first: a session that ends during the call must not cost the school these scans.
    const schoolId = getState().session.user?.schoolId;
    const body = { events: unsent.map(({ scan }) => ({ ...scan, canAsk: true })) };
    const answer = await tryAtOnce(options => callApi(attendanceApi.record, { body }, options));
    if (!answer) {
      const work = unsent.map(({ student, scan }) => ({
        kind: 'gateEvent' as const,
        label: student.name,
        body: scan,
      }));
      dispatch(enqueue(work, schoolId));
    }
    if (getState().session.user?.schoolId === schoolId) {
      const pending = selectPending(getState());
      const passings = unsent.map((passing, index) => ({
        ...passing,
        result: answer?.results[index] ?? resultOffline(passing, pending),
      }));
      dispatch(announce(passings));
    }
  };

export function logByHand(post: Post, students: GateStudent[], standsFor?: PickRequest['scan']) {
  const recent = standsFor && withinRepeatWindow(new Date(standsFor.at), serverNow());
  return record(
    students.map(student => ({
      student,
      scan: { ...post, ...(recent ? standsFor : stamp()), studentId: student.id, source: 'manual' },
    })),
  );
}

export const answerQuestion = ({ student, scan, others }: Passing, type: Direction) =>
  record([{ student, others, scan: { ...scan, type, confirmed: true } }]);

/** Always through the queue, where it follows a scan that is still waiting. */
export const undoPassing =
  (passing: Passing): AppThunk =>
  dispatch => {
    const { studentId, gateId, clientId: undoes } = passing.scan;
    const body = { ...stamp(), studentId, gateId, type: 'undo' as const, undoes };
    dispatch(enqueue([{ kind: 'gateEvent', label: passing.student.name, body }]));
    dispatch(announce([{ ...passing, result: { outcome: 'undone', clientId: undoes } }]));
  };
