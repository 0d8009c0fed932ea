import { randomUUID } from 'node:crypto';
import {
  attendanceProblems,
  countsAsPresent,
  planOf,
  type Roll,
  type attendanceApi,
} from '@school-safety/core/attendance';
import { DONE, dayOf, type BodyOf } from '@school-safety/core/common';
import { isOnRoll } from '@school-safety/core/students';
import { sql } from 'kysely';
import { audit } from '../audit/record';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { StaffCaller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { byName, classesTaughtBy } from '../schools/queries';
import { studentFor } from '../students/access';
import { onRoll } from '../students/queries';
import { loadCalendar } from './calendar-queries';
import { dayViewer, pupilOf } from './day-views';
import { openLedger } from './ledger';

/** Any class of the admin's school, or one that the teacher teaches. */
export const classFor = (db: Db, { userId, staff }: StaffCaller, classId: string) =>
  db
    .selectFrom('classes')
    .select(['id', 'name'])
    .where('id', '=', classId)
    .where('schoolId', '=', staff.schoolId)
    .$if(staff.role === 'teacher', query => query.where('id', 'in', classesTaughtBy(db, userId)))
    .executeTakeFirstOrThrow(notFound);

export async function readRoll(
  { db, now }: Reader,
  caller: StaffCaller,
  classId: string,
  day = dayOf(now, caller.staff.timeZone),
): Promise<Roll> {
  const { schoolId, timeZone } = caller.staff;
  const { id, name: className } = await classFor(db, caller, classId);
  const plan = planOf(await loadCalendar(db, schoolId, day), day, id);
  const rows = await db
    .selectFrom('attendanceDays')
    .selectAll()
    .where('classId', '=', id)
    .where('day', '=', day)
    .execute();
  const states = new Map(rows.map(row => [row.studentId, row]));
  // Those filed under this class on that day, and its present members who are filed nowhere.
  const students = await db
    .selectFrom('students')
    .select(['id', 'name', 'photoId'])
    .where(
      sql<boolean>`(id = any(${[...states.keys()]}) or (class_id = ${id} and not exists (
        select from attendance_days where student_id = students.id and day = ${day})))`,
    )
    .where(onRoll(day))
    .execute();
  const view = await dayViewer(db, rows);
  return {
    className,
    timeZone,
    plan,
    students: students.sort(byName).map(student => ({
      ...pupilOf({ ...student, className }),
      ...view({ studentId: student.id, day }, states.get(student.id), plan),
    })),
  };
}

export const takeRoll = (
  ctx: Context,
  caller: StaffCaller,
  classId: string,
  { day, marks }: BodyOf<typeof attendanceApi.takeRoll>,
): Promise<Roll> =>
  transact(ctx, async work => {
    const { schoolId, timeZone } = caller.staff;
    const { plan, students } = await readRoll(work, caller, classId, day);
    const members = new Set(students.map(student => student.studentId));
    if (!marks.every(mark => members.has(mark.studentId))) {
      throw notFound();
    }
    if (day > dayOf(work.now, timeZone)) {
      throw attendanceProblems.day_not_begun();
    }
    if (!plan.open) {
      throw attendanceProblems.day_off();
    }

    const answers = new Map(marks.map(mark => [mark.studentId, mark.present]));
    const ledger = await openLedger(
      work,
      schoolId,
      marks.map(({ studentId }) => ({ studentId, day })),
    );
    for (const page of ledger.pages) {
      const { status, entryAt, exitAt } = page.derive();
      const present = answers.get(page.student.id);
      const isNews = present ? !countsAsPresent(status) : status !== 'absent';
      if (isNews && !entryAt && !exitAt) {
        page.add({
          clientId: `roll/${randomUUID()}`,
          type: present ? 'present' : 'absent',
          source: 'roll_call',
          at: work.now,
          recordedBy: caller.userId,
        });
      }
    }
    ledger.save();
    const details = { classId, day, marked: marks.length };
    await audit(work, {
      schoolId,
      actorId: caller.userId,
      action: 'attendance.roll_call',
      details,
    });
    return readRoll(work, caller, classId, day);
  });

export const markException = (
  ctx: Context,
  caller: StaffCaller,
  { day, mark, reason, ...body }: BodyOf<typeof attendanceApi.markException>,
) =>
  transact(ctx, async work => {
    const student = await studentFor(work, caller, body.studentId, ['admin', 'teacher']);
    const { id: studentId, schoolId, today } = student;
    const ledger = await openLedger(work, schoolId, [{ studentId, day }]);
    const [page] = ledger.pages;
    if (!page || !isOnRoll(page.student, day)) {
      throw attendanceProblems.not_on_roll();
    }
    if (day > today && mark !== 'leave' && mark !== 'on_duty') {
      throw attendanceProblems.day_not_begun();
    }
    // A wrong scan on a day off can still be overruled.
    if (!page.plan.open && !countsAsPresent(page.derive().status)) {
      throw attendanceProblems.day_off();
    }
    const recordedBy = caller.userId;
    const clientId = `exception/${randomUUID()}`;
    page.add({ clientId, type: mark, source: 'exception', at: work.now, recordedBy, reason });
    ledger.save();
    const action = 'attendance.exception';
    await audit(work, { schoolId, actorId: recordedBy, action, studentId, details: { day, mark } });
    return DONE;
  });
