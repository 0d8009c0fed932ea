import { isOnRoll, type TimeAtSchool } from '@school-safety/core/students';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { onRoll } from '../students/queries';
import { rederive } from './ledger';

/** Files students' days under the class that they are now in, from the day of the move on. */
export async function refileDays(db: Db, studentIds: string[], fromDay: string): Promise<void> {
  await db
    .updateTable('attendanceDays')
    .from('students')
    .set(row => ({ classId: row.ref('students.classId') }))
    .whereRef('students.id', '=', 'attendanceDays.studentId')
    .where('studentId', '=', anyOf(studentIds))
    .where('day', '>=', fromDay)
    .execute();
}

/** Derives again the days that a changed admission, withdrawal or class can affect. */
export async function followEnrolment(
  work: Work,
  before: TimeAtSchool & { id: string; schoolId: string; today: string },
): Promise<void> {
  const { id: studentId, schoolId, today } = before;
  const affected = await work.db
    .selectFrom('attendanceDays')
    .innerJoin('students', 'students.id', 'attendanceDays.studentId')
    .select(['studentId', 'day'])
    .where('studentId', '=', studentId)
    .where(sql<boolean>`(status = 'off' or day < admitted_on or day >= withdrawn_on)`)
    .execute();
  await rederive(
    work,
    schoolId,
    affected.filter(({ day }) => day !== today),
  );
  // No gate could log a child who was off the roll until now, so they count as newly added.
  if (!isOnRoll(before, today)) {
    await work.db
      .updateTable('students')
      .set({ liveSince: work.now })
      .where('id', '=', studentId)
      .where('liveSince', 'is not', null)
      .where(onRoll(today))
      .execute();
  }
  await rederive(work, schoolId, [{ studentId, day: today }]);
}
