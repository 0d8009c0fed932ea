import type { StudentFace } from '@school-safety/core/matching';
import { listedFor } from '../guardians/queries';
import type { Db } from '../platform/database';
import type { AccessedStudent } from '../students/access';
import { gateStudentsOf, toGateStudent, twinsOf } from './queries';
import { describeTemplate } from './templates';

/** Those who can consent for a child, the primary guardian first. A collector cannot. */
export const consentingGuardians = async (db: Db, studentId: string) =>
  (await listedFor(db, studentId))
    .filter(person => person.kind === 'guardian')
    .sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary));

export async function readStudentFace(
  db: Db,
  { id, schoolId, seenAs }: Pick<AccessedStudent, 'id' | 'schoolId' | 'seenAs'>,
): Promise<StudentFace> {
  const student = await gateStudentsOf(db, schoolId)
    .where('students.id', '=', id)
    .executeTakeFirstOrThrow();
  const consent = await db
    .selectFrom('faceConsents')
    .leftJoin('guardianships', 'guardianships.id', 'faceConsents.guardianshipId')
    .select(['guardianships.name as givenBy', 'givenAt', 'method', 'noticeVersion', 'withdrawnAt'])
    .where('faceConsents.studentId', '=', id)
    .executeTakeFirst();
  const template = await db
    .selectFrom('studentFaces')
    .select(['modelId', 'createdAt'])
    .where('studentId', '=', id)
    .executeTakeFirst();
  const isAdmin = seenAs === 'admin';
  const [twin] = isAdmin
    ? await twinsOf(db, schoolId).where('faceTwins.studentId', '=', id).execute()
    : [];
  const guardians = isAdmin ? await consentingGuardians(db, id) : [];

  return {
    student: toGateStudent(student),
    faceStatus: student.faceStatus,
    consent: consent
      ? {
          ...consent,
          givenAt: consent.givenAt.toISOString(),
          withdrawnAt: consent.withdrawnAt?.toISOString() ?? null,
        }
      : null,
    template: template ? describeTemplate(template) : null,
    twin: twin ? { source: twin.source, lookalikeName: twin.lookalikeName } : null,
    guardians: guardians.map(({ id: guardianshipId, name }) => ({ guardianshipId, name })),
  };
}
