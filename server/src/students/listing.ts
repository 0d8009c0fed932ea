import { dayOf, id, text, type QueryOf } from '@school-safety/core/common';
import type { Student, studentsApi } from '@school-safety/core/students';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';
import { photoUrlOf } from '../photos/service';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { StaffCaller } from '../platform/http/route';
import { readCursor, toPage } from '../platform/paging';
import { containing } from '../platform/sql';
import { classesTaughtBy } from '../schools/queries';
import { HAS_GAP, hasNotLeft } from './queries';

const studentRows = (db: Db) =>
  db
    .selectFrom('students')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .leftJoin('batches', join =>
      join.on('batches.id', '=', sql`coalesce(students.batch_id, classes.batch_id)`),
    )
    .leftJoin('users', 'users.id', 'students.userId')
    .selectAll('students')
    .select(['classes.name as className', 'batches.name as batchName', 'users.phone']);

const toStudent = (row: InferResult<ReturnType<typeof studentRows>>[number]): Student => ({
  ...row,
  photoUrl: photoUrlOf(row.photoId),
  nextClass:
    row.nextClassId && row.nextClassOn ? { classId: row.nextClassId, on: row.nextClassOn } : null,
  live: row.liveSince !== null,
});

export const readStudent = async (db: Db, studentId: string): Promise<Student> =>
  toStudent(await studentRows(db).where('students.id', '=', studentId).executeTakeFirstOrThrow());

export async function listStudents(
  { db, now }: Reader,
  { userId, staff }: StaffCaller,
  { search, classId, missing, roll, cursor, limit }: QueryOf<typeof studentsApi.list>,
) {
  let query = studentRows(db)
    .where('students.schoolId', '=', staff.schoolId)
    .where(hasNotLeft(dayOf(now, staff.timeZone)), '=', roll === 'current');
  if (staff.role === 'teacher') {
    query = query.where('students.classId', 'in', classesTaughtBy(db, userId));
  }
  if (classId) {
    query = query.where('students.classId', '=', classId);
  }
  if (missing) {
    query = query.where(HAS_GAP[missing]);
  }
  for (const word of search?.normalize('NFC').split(/\s+/) ?? []) {
    const searched = sql`concat_ws(' ', students.name, students.admission_no, classes.name)`;
    query = query.where(searched, 'ilike', containing(word));
  }
  const last = readCursor(cursor, z.tuple([text(200), id]));
  if (last) {
    query = query.where(sql<boolean>`(students.name, students.id) > (${last[0]}, ${last[1]})`);
  }
  const rows = await query
    .orderBy('students.name')
    .orderBy('students.id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.name, row.id], toStudent);
}
