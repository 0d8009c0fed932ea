import { dayOf, groupedBy } from '@school-safety/core/common';
import { LISTED_STATUSES, isActiveOn } from '@school-safety/core/guardians';
import { hasLeft } from '@school-safety/core/students';
import { sql, type RawBuilder } from 'kysely';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import { compiledOnce } from '../platform/database/compiled-once';
import { anyId, anyOf } from '../platform/sql';

/** A condition for any query that has `guardianships` in it; it mirrors core's isActiveOn. */
export const activeOn = (day: string): RawBuilder<boolean> => sql`(
  guardianships.status = 'active'
  and coalesce(guardianships.valid_from <= ${day}, true)
  and coalesce(guardianships.valid_until >= ${day}, true))`;

/** The guardians and collectors who hear of these children on a day, each a `Recipient`. */
export const guardiansOf = compiledOnce((db, studentIds: string[], day: string) =>
  db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(RECIPIENT_COLUMNS)
    .select(['guardianships.id as guardianshipId', 'studentId', 'kind', 'isPrimary'])
    .where('studentId', '=', anyId(studentIds))
    .where(activeOn(day)),
);

export async function guardiansByStudent(db: Db, studentIds: string[], day: string) {
  const guardians = await guardiansOf(db, studentIds, day);
  return groupedBy(guardians, guardian => guardian.studentId);
}

/** The children, in any school, whom this person may collect today. */
export async function childrenOf({ db, now }: Reader, userId: string) {
  const rows = await db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .selectAll('students')
    .select(['guardianships.id as guardianshipId', 'kind', 'status', 'validFrom', 'validUntil'])
    .select(['classes.name as className', 'schools.name as schoolName', 'schools.timeZone'])
    .where('guardianships.userId', '=', userId)
    .orderBy('students.name')
    .execute();
  return rows
    .map(row => ({ ...row, today: dayOf(now, row.timeZone) }))
    .filter(row => isActiveOn(row, row.today) && !hasLeft(row, row.today));
}

/** Everyone on a child's list, oldest first. */
export const listedFor = (db: Db, studentId: string) =>
  db
    .selectFrom('guardianships')
    .leftJoin('users', 'users.id', 'guardianships.userId')
    .selectAll('guardianships')
    .select('users.phone')
    .where('studentId', '=', studentId)
    .where('status', '=', anyOf(LISTED_STATUSES))
    .orderBy('position')
    .execute();

export type Listed = Awaited<ReturnType<typeof listedFor>>[number];
