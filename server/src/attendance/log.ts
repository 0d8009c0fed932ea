import type { attendanceApi } from '@school-safety/core/attendance';
import { day, dayOf, type QueryOf } from '@school-safety/core/common';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { readCursor, toPage } from '../platform/paging';
import { anyOf } from '../platform/sql';
import { classesTaughtBy } from '../schools/queries';
import { studentFor } from '../students/access';
import { dayViewer, pupilOf } from './day-views';
import { logFilters } from './log-filters';
import { classFor } from './roll';

const cursorKey = z.tuple([day, z.int()]);

/** Each page is a short walk down one index, so a year of history costs no more than a day. */
export async function readLog(
  reader: Reader,
  caller: StaffCaller,
  { fromDay, toDay, classId, studentId, show, cursor, limit }: QueryOf<typeof attendanceApi.log>,
) {
  const { db, now } = reader;
  const { schoolId, role, timeZone } = caller.staff;
  let query = db
    .selectFrom('attendanceDays')
    .innerJoin('students', 'students.id', 'attendanceDays.studentId')
    .innerJoin('classes', 'classes.id', 'attendanceDays.classId')
    .selectAll('attendanceDays')
    .select(['students.id', 'students.name', 'students.photoId', 'classes.name as className'])
    .where('attendanceDays.schoolId', '=', schoolId)
    .where('day', '<=', toDay ?? dayOf(now, timeZone))
    .where(show ? logFilters[show] : sql<boolean>`status not in ('expected', 'off')`);
  if (fromDay) {
    query = query.where('day', '>=', fromDay);
  }
  if (classId) {
    await classFor(db, caller, classId);
    query = query.where('attendanceDays.classId', '=', classId);
  }
  if (studentId) {
    await studentFor(reader, caller, studentId, ['admin', 'teacher']);
    query = query.where('studentId', '=', studentId);
  } else if (role === 'teacher' && !classId) {
    // Given as values, so that the planner can tell a class with no history from a busy one.
    const taught = (await classesTaughtBy(db, caller.userId).execute()).map(row => row.classId);
    query = query.where('attendanceDays.classId', '=', anyOf(taught));
  }
  const before = readCursor(cursor, cursorKey);
  if (before) {
    query = query.where(sql<boolean>`(day, position) < (${before[0]}::date, ${before[1]}::bigint)`);
  }

  const rows = await query
    .orderBy('day', 'desc')
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const view = await dayViewer(db, rows);
  return toPage(
    rows,
    limit,
    row => [row.day, row.position],
    row => ({ ...pupilOf(row), ...view(row, row) }),
  );
}
