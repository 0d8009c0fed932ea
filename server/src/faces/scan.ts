import type { BodyOf } from '@school-safety/core/common';
import {
  decideMatch,
  toConfidence,
  type ScanAnswer,
  type gateApi,
} from '@school-safety/core/matching';
import { recordGateEvents } from '../attendance';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { touchGate } from './gates';
import { rankStudents } from './ranking';

export async function scanFace(
  ctx: Context,
  caller: StaffCaller,
  { vector, modelId, ...scan }: BodyOf<typeof gateApi.scan>,
): Promise<ScanAnswer> {
  const { threshold, ranking } = await rankStudents(ctx, caller.staff, { vector, modelId });
  // Those off the roll stay in the ranking, so that their face never falls to the next likeliest.
  const { match, doubt } = decideMatch(ranking, threshold);
  const shortlist = ranking.flatMap(({ student, onRoll, score }) =>
    student && onRoll ? [{ student, confidence: toConfidence(score) }] : [],
  );
  const [best, ...others] = shortlist;
  if (!match?.onRoll || !best) {
    await touchGate(ctx, caller.staff.schoolId, scan.gateId);
    const reason = ranking[0]?.onRoll && doubt ? doubt : 'below_threshold';
    return { matched: false, doubt: reason, shortlist };
  }

  const [result] = await transact(ctx, work =>
    recordGateEvents(work, caller, [
      {
        ...scan,
        studentId: best.student.id,
        at: work.now.toISOString(),
        source: 'face',
        confidence: best.confidence,
        canAsk: true,
      },
    ]),
  );
  if (!result || (result.outcome === 'rejected' && result.reason === 'unknown_gate')) {
    throw notFound();
  }
  return { matched: true, ...best, result, others };
}
