import type { Db } from '../platform/database';

/** Locks every child whose list this account is or was on, and its own student record. */
export const lockStudentsOf = (db: Db, userId: string) =>
  db
    .selectFrom('students')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .selectAll('students')
    .select('schools.timeZone')
    .where(
      'students.id',
      'in',
      db
        .selectFrom('guardianships')
        .select('studentId')
        .where('userId', '=', userId)
        .union(db.selectFrom('students').select('id as studentId').where('userId', '=', userId)),
    )
    .orderBy('students.id')
    .forNoKeyUpdate('students')
    .execute();
