import { planOf, type ClassToday } from '@school-safety/core/attendance';
import { dayOf } from '@school-safety/core/common';
import { inClassOrder } from '@school-safety/core/roster';
import { sql, type RawBuilder } from 'kysely';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { StaffCaller } from '../platform/http/route';
import { classesTaughtBy } from '../schools/queries';
import { onRoll } from '../students/queries';
import { loadCalendar } from './calendar-queries';
import { logFilters } from './log-filters';

const countWhere = (condition: RawBuilder<boolean>) =>
  sql<number>`count(students.id) filter (where ${condition})`;

const isAwaited = sql<boolean>`students.live_since is not null
  and attendance_days.status is distinct from 'leave'`;

export const classCounts = (db: Db, schoolId: string, day: string) =>
  db
    .selectFrom('classes')
    .leftJoin('students', join => join.onRef('students.classId', '=', 'classes.id').on(onRoll(day)))
    .leftJoin('attendanceDays', join =>
      join.onRef('attendanceDays.studentId', '=', 'students.id').on('attendanceDays.day', '=', day),
    )
    .select([
      'classes.id as classId',
      'classes.name',
      sql<number>`count(students.id)`.as('students'),
      countWhere(logFilters.present).as('present'),
      countWhere(logFilters.absent).as('absent'),
      countWhere(logFilters.leave).as('leave'),
      countWhere(isAwaited).as('awaited'),
      countWhere(sql`${isAwaited} and ${logFilters.present}`).as('arrived'),
      countWhere(sql`attendance_days.notice_due_at is not null`).as('untold'),
    ])
    .where('classes.schoolId', '=', schoolId)
    .where('classes.closedAt', 'is', null)
    .groupBy('classes.id');

export async function classesToday(
  { db, now }: Reader,
  { userId, staff }: StaffCaller,
): Promise<ClassToday[]> {
  const today = dayOf(now, staff.timeZone);
  const calendar = await loadCalendar(db, staff.schoolId, today);
  const classes = await classCounts(db, staff.schoolId, today)
    .$if(staff.role === 'teacher', query =>
      query.where('classes.id', 'in', classesTaughtBy(db, userId)),
    )
    .execute();
  return classes
    .sort(inClassOrder)
    .map(row => ({ ...row, plan: planOf(calendar, today, row.classId) }));
}
