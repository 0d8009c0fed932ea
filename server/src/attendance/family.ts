import { planOf, type AttendanceDay, type ChildToday } from '@school-safety/core/attendance';
import { dayOf, daysBetween } from '@school-safety/core/common';
import { isOnRoll, type TimeAtSchool } from '@school-safety/core/students';
import { childrenOf } from '../guardians/queries';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { studentFor } from '../students/access';
import { ownStudentRecord } from '../students/queries';
import { loadCalendar } from './calendar-queries';
import { dayViewer, pupilOf } from './day-views';
import { leaveNotesOf } from './leave';

type Child = TimeAtSchool & { id: string; schoolId: string; classId: string };

/** Every day on the roll in a range, newest first, whether or not it has a record. */
async function daysOf(
  db: Db,
  child: Child,
  fromDay: string,
  toDay: string,
): Promise<AttendanceDay[]> {
  const calendar = await loadCalendar(db, child.schoolId, fromDay, toDay);
  const rows = await db
    .selectFrom('attendanceDays')
    .selectAll()
    .where('studentId', '=', child.id)
    .where('day', '>=', fromDay)
    .where('day', '<=', toDay)
    .execute();
  const view = await dayViewer(db, rows);
  return daysBetween(fromDay, toDay)
    .filter(day => isOnRoll(child, day))
    .reverse()
    .map(day => {
      const row = rows.find(stored => stored.day === day);
      const plan = planOf(calendar, day, row?.classId ?? child.classId);
      return view({ studentId: child.id, day }, row, plan);
    });
}

export const HISTORY_READERS = ['admin', 'teacher', 'guardian', 'student'] as const;

export async function readHistory(
  reader: Reader,
  caller: Caller,
  studentId: string,
  { fromDay, toDay }: { fromDay: string; toDay: string },
) {
  const student = await studentFor(reader, caller, studentId, HISTORY_READERS);
  const lastDay = toDay < student.today ? toDay : student.today;
  return {
    admittedOn: student.admittedOn,
    days: fromDay > lastDay ? [] : await daysOf(reader.db, student, fromDay, lastDay),
    leaveNotes: await leaveNotesOf(reader.db, student),
  };
}

async function ownRecord(reader: Reader, userId: string) {
  const own = await ownStudentRecord(reader, userId);
  if (!own) {
    return [];
  }
  const names = await reader.db
    .selectFrom('classes')
    .innerJoin('schools', 'schools.id', 'classes.schoolId')
    .select(['classes.name as className', 'schools.name as schoolName'])
    .where('classes.id', '=', own.classId)
    .executeTakeFirstOrThrow();
  return [{ ...own, ...names, kind: 'student' as const }];
}

export async function childrenToday(reader: Reader, userId: string): Promise<ChildToday[]> {
  const children = [...(await ownRecord(reader, userId)), ...(await childrenOf(reader, userId))];
  const cards: ChildToday[] = [];
  for (const child of children) {
    const { kind: link, schoolName, timeZone } = child;
    const day = dayOf(reader.now, timeZone);
    const [today = null] = link === 'collector' ? [] : await daysOf(reader.db, child, day, day);
    cards.push({ ...pupilOf(child), link, schoolName, timeZone, today });
  }
  return cards;
}
