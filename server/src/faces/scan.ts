import type { GateScan } from '@school-safety/core/attendance';
import type { BodyOf } from '@school-safety/core/common';
import type { FaceSample } from '@school-safety/core/face';
import {
  decideMatch,
  toConfidence,
  type ScanAnswer,
  type gateApi,
} from '@school-safety/core/matching';
import { sql } from 'kysely';
import { recordSightings, type Sighting } from '../attendance';
import { batched } from '../platform/batched';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { touchGate } from './gates';
import { rankStudents } from './ranking';

interface Match {
  caller: StaffCaller;
  scan: Omit<GateScan, 'at'>;
}

/** Scans that arrive together, from any gates, are committed together. */
const recordMatch = batched(
  (ctx, matches: Match[]) =>
    transact(ctx, async work => {
      if (matches.length > 1) {
        // If one child is locked for long, this fails and each scan is recorded on its own.
        work.send(sql`set local lock_timeout = '50ms'`);
      }
      const at = work.now.toISOString();
      return recordSightings(
        work,
        matches.map(({ caller, scan }): Sighting => ({ caller, event: { at, ...scan } })),
      );
    }),
  { shared: 14, alone: 14 },
);

async function shortlistFor(ctx: Context, { staff }: StaffCaller, face: FaceSample) {
  const { ranking } = await rankStudents(ctx, staff, face);
  return ranking.flatMap(({ student, onRoll, score }) =>
    student && onRoll ? [{ student, confidence: toConfidence(score) }] : [],
  );
}

export async function scanFace(
  ctx: Context,
  caller: StaffCaller,
  { vector, modelId, clientId, gateId, type }: BodyOf<typeof gateApi.scan>,
): Promise<ScanAnswer> {
  const face = { vector, modelId };
  const { threshold, ranking } = await rankStudents(ctx, caller.staff, face, { named: 1 });
  // Those off the roll stay in the ranking, so that their face never falls to the next likeliest.
  const { match, doubt } = decideMatch(ranking, threshold);
  if (!match?.onRoll || !match.student) {
    await touchGate(ctx, caller.staff.schoolId, gateId);
    const reason = ranking[0]?.onRoll && doubt ? doubt : 'below_threshold';
    return { matched: false, doubt: reason, shortlist: await shortlistFor(ctx, caller, face) };
  }

  const { student } = match;
  const confidence = toConfidence(match.score);
  const result = await recordMatch(ctx, {
    caller,
    scan: {
      clientId,
      gateId,
      type,
      studentId: student.id,
      source: 'face',
      confidence,
      canAsk: true,
    },
  });
  if (result.outcome === 'rejected' && result.reason === 'unknown_gate') {
    throw notFound();
  }
  const others = ranking
    .slice(1)
    .map(({ ownerId, score }) => ({ studentId: ownerId, confidence: toConfidence(score) }));
  return { matched: true, student, confidence, result, others };
}
