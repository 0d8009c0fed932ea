import { dayOf } from '@school-safety/core/common';
import {
  DEFAULT_MATCH_THRESHOLD,
  SHORTLIST_SIZE,
  type Candidate,
  type GateStudent,
} from '@school-safety/core/matching';
import { hasLeft, isOnRoll } from '@school-safety/core/students';
import { batched } from '../platform/batched';
import type { Context } from '../platform/context';
import { compiledOnce } from '../platform/database/compiled-once';
import type { Employment } from '../platform/http/route';
import { anyId } from '../platform/sql';
import { nearestIn } from './face-index';
import { gateStudents, toGateStudent } from './queries';
import { facesVersion, studentIndex } from './student-index';

export interface RankedStudent extends Candidate {
  twin: boolean;
  /** Null if not looked up. Whoever has left, or has no consent, is never named. */
  student: GateStudent | null;
  onRoll: boolean;
}

interface RankOptions {
  exceptStudentId?: string;
  /** How many of the likeliest are looked up. The rest have only their scores. */
  named?: number;
}

const candidatesById = compiledOnce((db, ids: string[]) =>
  gateStudents(db)
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .innerJoin('faceSets', 'faceSets.schoolId', 'students.schoolId')
    .leftJoin('faceTwins', 'faceTwins.studentId', 'students.id')
    .select(['admittedOn', 'withdrawnOn', 'faceTwins.source as twinSource'])
    .select(['students.schoolId', 'matchThreshold', 'version'])
    .where('students.id', '=', anyId(ids)),
);

const readCandidates = batched(
  async ({ db }, shortlists: { schoolId: string; ids: string[] }[]) => {
    const rows = await candidatesById(
      db,
      shortlists.flatMap(({ ids }) => ids),
    );
    const byId = new Map(rows.map(row => [row.id, row]));
    return shortlists.map(({ schoolId, ids }) =>
      ids
        .map(id => byId.get(id))
        .filter(row => row !== undefined)
        .filter(row => row.schoolId === schoolId),
    );
  },
);

/**
 * The school's students most like a face, best first. The one query that names them also shows
 * whether the index was current, and the match is made again if it was not.
 */
export async function rankStudents(
  ctx: Context,
  { schoolId, timeZone }: Employment,
  face: Parameters<typeof nearestIn>[1],
  { exceptStudentId, named = SHORTLIST_SIZE }: RankOptions = {},
): Promise<{ threshold: number; ranking: RankedStudent[] }> {
  async function attempt(version?: number) {
    const index = await studentIndex(ctx, schoolId, version);
    const candidates = nearestIn(index, face, SHORTLIST_SIZE, exceptStudentId);
    const ids = candidates.slice(0, named).map(({ ownerId }) => ownerId);
    return { index, candidates, rows: await readCandidates(ctx, { schoolId, ids }) };
  }
  const first = await attempt();
  const version = first.rows[0]?.version ?? (await facesVersion(ctx.db, schoolId));
  const { candidates, rows } = first.index.version < version ? await attempt(version) : first;

  const today = dayOf(ctx.clock.now(), timeZone);
  const ranking = candidates.map(({ ownerId, score }) => {
    const row = rows.find(({ id }) => id === ownerId);
    const isNamed = row?.faceStatus === 'enrolled' && !hasLeft(row, today);
    return {
      ownerId,
      score,
      twin: Boolean(row?.twinSource),
      student: isNamed ? toGateStudent(row) : null,
      onRoll: isNamed && isOnRoll(row, today),
    };
  });
  return { threshold: rows[0]?.matchThreshold ?? DEFAULT_MATCH_THRESHOLD, ranking };
}
