import type { Direction, EventResult, ExitVerdict, GateScan } from '@school-safety/core/attendance';
import type { GateStudent, RunnerUp } from '@school-safety/core/matching';

/** One child at this phone's gate: what was sent, and what came of it. */
export interface Passing {
  student: GateStudent;
  scan: GateScan & { type: Direction };
  result: EventResult | { outcome: 'queued'; verdict: ExitVerdict };
  /** The next likeliest, when a face was matched. */
  others?: RunnerUp[];
  /** When the result came, by the phone's own clock. */
  notedAt: number;
  /** The guard has read the stop or the refusal. */
  seen?: boolean;
}

export const passingKey = ({ scan }: Passing): string => `${scan.clientId} ${scan.studentId}`;

export const isSamePassing = (one: Passing, other: Passing): boolean =>
  passingKey(one) === passingKey(other);

export const isStop = ({ result }: Passing): boolean =>
  'verdict' in result && result.verdict === 'stop';

/** Such a passing holds the scanner until the guard deals with it. */
export const needsGuard = (passing: Passing): boolean =>
  !passing.seen && (['ask', 'rejected'].includes(passing.result.outcome) || isStop(passing));

export const canUndo = ({ result }: Passing): boolean =>
  result.outcome === 'logged' || result.outcome === 'queued';
