import {
  attendanceProblems,
  planOf,
  type LeaveNote,
  type attendanceApi,
} from '@school-safety/core/attendance';
import { DONE, daysBetween, type BodyOf } from '@school-safety/core/common';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { lockStudent, studentFor, type AccessedStudent } from '../students/access';
import { loadCalendar } from './calendar-queries';
import { openLedger, type NewEvent } from './ledger';
import { shortRange } from './notices';
import { leaveNoted } from './school-notices';

type Range = Pick<LeaveNote, 'fromDay' | 'toDay'>;

/** The notes that cover today or a later day, soonest first. */
export async function leaveNotesOf(db: Db, student: AccessedStudent): Promise<LeaveNote[]> {
  const notes = await db
    .selectFrom('leaveNotes')
    .select(['id', 'fromDay', 'toDay', 'reason'])
    .where('studentId', '=', student.id)
    .where('toDay', '>=', student.today)
    .orderBy('fromDay')
    .execute();
  const [first, last] = [notes[0], notes.at(-1)];
  if (!first || !last) {
    return [];
  }
  const calendar = await loadCalendar(db, student.schoolId, first.fromDay, last.toDay);
  const isOpen = (day: string) => planOf(calendar, day, student.classId).open;
  return notes.map(note => ({
    ...note,
    workingDays: daysBetween(note.fromDay, note.toDay).filter(isOpen).length,
  }));
}

/** Days off get the event too, so that the note still holds if the calendar opens one. */
async function addToEachDay(work: Work, student: AccessedStudent, range: Range, event: NewEvent) {
  const keys = daysBetween(range.fromDay, range.toDay).map(day => ({ studentId: student.id, day }));
  const ledger = await openLedger(work, student.schoolId, keys);
  ledger.pages.forEach(page => page.add(event));
  ledger.save();
}

export const sendLeaveNote = (
  ctx: Context,
  caller: Caller,
  childId: string,
  note: BodyOf<typeof attendanceApi.sendLeaveNote>,
): Promise<LeaveNote> =>
  transact(ctx, async work => {
    const { db, now } = work;
    await lockStudent(db, childId);
    const student = await studentFor(work, caller, childId, ['guardian']);
    const { id: studentId, schoolId, today } = student;
    if (note.fromDay < today) {
      throw attendanceProblems.leave_in_past();
    }
    const earlier = await leaveNotesOf(db, student);
    const retried = earlier.find(
      ({ fromDay, toDay, reason }) =>
        fromDay === note.fromDay && toDay === note.toDay && reason === note.reason,
    );
    if (retried) {
      return retried;
    }
    if (earlier.some(other => other.fromDay <= note.toDay && note.fromDay <= other.toDay)) {
      throw attendanceProblems.leave_overlaps();
    }
    const { id } = await db
      .insertInto('leaveNotes')
      .values({ ...note, schoolId, studentId, sentBy: caller.userId })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addToEachDay(work, student, note, {
      clientId: `leave/${id}`,
      type: 'leave',
      source: 'leave_note',
      at: now,
      recordedBy: caller.userId,
      reason: note.reason,
    });

    const teachers = await db
      .selectFrom('classTeachers')
      .innerJoin('users', 'users.id', 'classTeachers.userId')
      .select(RECIPIENT_COLUMNS)
      .where('classId', '=', student.classId)
      .execute();
    const values = { child: student.name, dates: shortRange(note), reason: note.reason };
    leaveNoted(work, teachers, values, { schoolId, studentId });
    const saved = (await leaveNotesOf(db, student)).find(other => other.id === id);
    return saved ?? Promise.reject(notFound());
  });

/** The days already over stay as leave: their events keep the reason. */
export const cancelLeaveNote = (ctx: Context, caller: Caller, childId: string, noteId: string) =>
  transact(ctx, async work => {
    await lockStudent(work.db, childId);
    const student = await studentFor(work, caller, childId, ['guardian']);
    const { id, fromDay, toDay } = await work.db
      .deleteFrom('leaveNotes')
      .where('id', '=', noteId)
      .where('studentId', '=', student.id)
      .where('toDay', '>=', student.today)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    const remaining = { fromDay: fromDay > student.today ? fromDay : student.today, toDay };
    await addToEachDay(work, student, remaining, {
      clientId: `undo/${id}`,
      type: 'undo',
      source: 'leave_note',
      undoes: `leave/${id}`,
      at: work.now,
      recordedBy: caller.userId,
    });
    return DONE;
  });
