import { dayOf } from '@school-safety/core/common';
import { hasLeft, type StudentGap } from '@school-safety/core/students';
import { sql, type RawBuilder } from 'kysely';
import type { Reader } from '../platform/context';

// Conditions for any query that has `students` in it; they mirror core's hasLeft and isOnRoll.
export const hasNotLeft = (day: string): RawBuilder<boolean> =>
  sql`(students.withdrawn_on is null or students.withdrawn_on > ${day})`;

export const onRoll = (day: string): RawBuilder<boolean> =>
  sql`(students.admitted_on <= ${day} and ${hasNotLeft(day)})`;

/** What each gap means, for a query that joins `students` and `classes`. */
export const HAS_GAP: Record<StudentGap, RawBuilder<boolean>> = {
  guardian: sql`not exists (
    select from guardianships where student_id = students.id and kind = 'guardian'
      and user_id is not null and status in ('active', 'unconfirmed'))`,
  consent: sql`students.face_status = 'none'`,
  face: sql`students.face_status = 'pending'`,
  batch: sql`coalesce(students.batch_id, classes.batch_id) is null`,
  photoApproval: sql`exists (
    select from guardianships where student_id = students.id and proposed_photo_id is not null)`,
};

/** The student whose own number this account is, while at a school. */
export async function ownStudentRecord({ db, now }: Reader, userId: string) {
  const records = await db
    .selectFrom('students')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .selectAll('students')
    .select('schools.timeZone')
    .where('students.userId', '=', userId)
    .orderBy('students.createdAt', 'desc')
    .execute();
  return records.find(record => !hasLeft(record, dayOf(now, record.timeZone)));
}
