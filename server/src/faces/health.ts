import { dayOf } from '@school-safety/core/common';
import { staleReason, type FaceHealth } from '@school-safety/core/matching';
import type { Reader } from '../platform/context';
import type { Employment } from '../platform/http/route';
import { byName } from '../schools/queries';
import { hasNotLeft } from '../students/queries';
import { gateStudentsOf, toGateStudent, twinsOf } from './queries';
import { describeTemplate } from './templates';

export async function readFaceHealth(
  { db, now }: Reader,
  { schoolId, timeZone }: Employment,
  currentModelId: string,
): Promise<FaceHealth> {
  const set = await db
    .selectFrom('schools')
    .leftJoin('faceSets', 'faceSets.schoolId', 'schools.id')
    .select('matchThreshold')
    .selectAll('faceSets')
    .where('schools.id', '=', schoolId)
    .executeTakeFirstOrThrow();
  const students = await gateStudentsOf(db, schoolId)
    .leftJoin('studentFaces', 'studentFaces.studentId', 'students.id')
    .select(['modelId', 'studentFaces.createdAt'])
    .where(hasNotLeft(dayOf(now, timeZone)))
    .execute();
  students.sort(byName);
  const twins = new Map(
    (await twinsOf(db, schoolId).execute()).map(({ studentId, ...twin }) => [studentId, twin]),
  );

  return {
    students: students.length,
    consented: students.filter(row => row.faceStatus !== 'none').length,
    enrolled: students.filter(row => row.faceStatus === 'enrolled').length,
    threshold: set.matchThreshold,
    check: set.checkedAt && {
      at: set.checkedAt.toISOString(),
      faces: set.checkedFaces ?? 0,
      defaultStrangerRate: set.defaultStrangerRate ?? 0,
      strangerRate: set.strangerRate ?? 0,
    },
    checkDue: set.checkedVersion !== set.version,
    twins: students.flatMap(row => {
      const twin = twins.get(row.id);
      return twin ? [{ ...twin, student: toGateStudent(row) }] : [];
    }),
    stale: students.flatMap(({ modelId, createdAt, ...row }) => {
      const template = modelId && createdAt && describeTemplate({ modelId, createdAt });
      return template && staleReason(template, currentModelId, now)
        ? [{ ...template, student: toGateStudent(row) }]
        : [];
    }),
  };
}
