import { sql } from 'kysely';
import type { Work } from '../platform/work';
import { rederive } from './ledger';

/** Files a student's days under their new class, from the day of the move on. */
export async function refileDays({ db }: Work, studentId: string, classId: string, on: string) {
  await db
    .updateTable('attendanceDays')
    .set({ classId })
    .where('studentId', '=', studentId)
    .where('day', '>=', on)
    .execute();
}

/** Derives again the days that a changed admission, withdrawal or class can affect. */
export async function followEnrolment(
  work: Work,
  { id: studentId, schoolId, today }: { id: string; schoolId: string; today: string },
): Promise<void> {
  const affected = await work.db
    .selectFrom('attendanceDays')
    .innerJoin('students', 'students.id', 'attendanceDays.studentId')
    .select(['studentId', 'day'])
    .where('studentId', '=', studentId)
    .where(sql<boolean>`(status = 'off' or day < admitted_on or day >= withdrawn_on)`)
    .execute();
  await rederive(work, schoolId, [...affected, { studentId, day: today }]);
}
