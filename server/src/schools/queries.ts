import { dayOf, type StaffRole } from '@school-safety/core/common';
import { inClassOrder } from '@school-safety/core/roster';
import type { School } from '@school-safety/core/schools';
import { sql } from 'kysely';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Recipient } from '../platform/push/define-notice';
import { anyOf, notFound } from '../platform/sql';
import { hasNotLeft } from '../students/queries';

/** Orders Gate 2 before Gate 10. */
export const byName = (a: { name: string }, b: { name: string }): number =>
  naturalOrder.compare(a.name, b.name);
const naturalOrder = new Intl.Collator('en', { numeric: true });

export async function readSchool({ db, now }: Reader, schoolId: string): Promise<School> {
  const school = await db
    .selectFrom('schools')
    .selectAll()
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  const gates = await openGatesOf(db, schoolId);
  const classes = await db
    .selectFrom('classes')
    .select(row => [
      'id',
      'name',
      'batchId',
      sql<string[]>`array(select user_id::text from class_teachers where class_id = classes.id)`.as(
        'teacherIds',
      ),
      row
        .selectFrom('students')
        .select(sql<number>`count(*)`.as('count'))
        .whereRef('students.classId', '=', 'classes.id')
        .where(hasNotLeft(dayOf(now, school.timeZone)))
        .$asScalar()
        .$notNull()
        .as('studentCount'),
    ])
    .where('schoolId', '=', schoolId)
    .where('closedAt', 'is', null)
    .execute();
  const batches = await db
    .selectFrom('batches')
    .select(['id', 'name', 'releaseTime'])
    .where('schoolId', '=', schoolId)
    .orderBy('releaseTime')
    .orderBy('name')
    .execute();
  classes.sort(inClassOrder);
  return {
    ...school,
    gates: gates.map(({ id, name, lastContactAt }) => ({
      id,
      name,
      lastContactAt: lastContactAt?.toISOString() ?? null,
    })),
    classes,
    batches: batches.map(batch => ({
      ...batch,
      classIds: classes.filter(row => row.batchId === batch.id).map(row => row.id),
    })),
  };
}

export async function openGatesOf(db: Db, schoolId: string) {
  const query = db.selectFrom('gates').selectAll().where('schoolId', '=', schoolId);
  return (await query.where('closedAt', 'is', null).execute()).sort(byName);
}

/** The school's own open class. Inside a transaction it cannot be closed until that ends. */
export const classIn = (db: Db, schoolId: string, classId: string) =>
  db
    .selectFrom('classes')
    .selectAll()
    .where('id', '=', classId)
    .where('schoolId', '=', schoolId)
    .where('closedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(notFound);

export const batchIn = (db: Db, schoolId: string, batchId: string) =>
  db
    .selectFrom('batches')
    .selectAll()
    .where('id', '=', batchId)
    .where('schoolId', '=', schoolId)
    .executeTakeFirstOrThrow(notFound);

/** A subquery: `.where('classId', 'in', classesTaughtBy(db, userId))`. */
export const classesTaughtBy = (db: Db, userId: string) =>
  db
    .selectFrom('classTeachers')
    .select('classTeachers.classId')
    .where('classTeachers.userId', '=', userId);

export const staffOf = (
  db: Db,
  schoolId: string,
  roles: readonly StaffRole[],
): Promise<Recipient[]> =>
  db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select(RECIPIENT_COLUMNS)
    .where('schoolId', '=', schoolId)
    .where('role', '=', anyOf(roles))
    .execute();

/** Makes changes that span a school's rows, such as keeping one admin, take turns. */
export async function lockSchool(db: Db, schoolId: string): Promise<void> {
  await db.selectFrom('schools').select('id').where('id', '=', schoolId).forNoKeyUpdate().execute();
}
