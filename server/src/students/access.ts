import { dayOf, type Audience } from '@school-safety/core/common';
import { isActiveOn } from '@school-safety/core/guardians';
import { hasLeft } from '@school-safety/core/students';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { classesTaughtBy } from '../schools/queries';

export type Tie = Exclude<Audience, 'anyone' | 'signedIn' | 'participant'>;

/**
 * The student, if the caller has one of the given ties to them now; `seenAs` is the first that
 * holds. A teacher has a tie to their own classes only, and a family's ends at withdrawal.
 */
export async function studentFor<const Allowed extends Tie>(
  { db, now }: Reader,
  caller: Caller,
  studentId: string,
  allowed: readonly Allowed[],
) {
  const { kind, status, validFrom, validUntil, isTaught, ...student } = await db
    .selectFrom('students')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .leftJoin('guardianships as own', join =>
      join
        .onRef('own.studentId', '=', 'students.id')
        .on('own.userId', '=', caller.userId)
        .on('own.status', '=', 'active'),
    )
    .selectAll('students')
    .select(['schools.timeZone', 'own.id as guardianshipId'])
    .select(['own.kind', 'own.status', 'own.validFrom', 'own.validUntil'])
    .select(row => row('students.classId', 'in', classesTaughtBy(db, caller.userId)).as('isTaught'))
    .where('students.id', '=', studentId)
    .executeTakeFirstOrThrow(notFound);

  const today = dayOf(now, student.timeZone);
  const role = caller.staff?.schoolId === student.schoolId ? caller.staff.role : null;
  const isAtSchool = !hasLeft(student, today);
  const isListed =
    isAtSchool && status !== null && isActiveOn({ status, validFrom, validUntil }, today);
  const holds: Record<Tie, boolean> = {
    admin: role === 'admin',
    teacher: role === 'teacher' && Boolean(isTaught),
    security: role === 'security' && isAtSchool,
    guardian: isListed && kind === 'guardian',
    collector: isListed && kind === 'collector',
    student: isAtSchool && student.userId === caller.userId,
  };
  const seenAs = allowed.find(tie => holds[tie]);
  if (!seenAs) {
    throw notFound();
  }
  return { ...student, today, seenAs };
}

export type AccessedStudent = Awaited<ReturnType<typeof studentFor<Tie>>>;

/** Makes changes to one child's record and list take turns. Take it before checking access. */
export async function lockStudent(db: Db, studentId: string): Promise<void> {
  await db
    .selectFrom('students')
    .select('id')
    .where('id', '=', studentId)
    .forNoKeyUpdate()
    .execute();
}
