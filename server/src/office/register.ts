import { planOf, type Status } from '@school-safety/core/attendance';
import { dayOf } from '@school-safety/core/common';
import { daysOfMonth, tallyMonth, type Register } from '@school-safety/core/office';
import { loadCalendar } from '../attendance';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { anyOf, notFound } from '../platform/sql';
import { byName, classesTaughtBy } from '../schools/queries';

/** Lists whoever was in the class that month, with the days they spent in it. */
export async function readRegister(
  { db, now }: Reader,
  caller: StaffCaller,
  { classId, month }: { classId: string; month: string },
): Promise<Register> {
  const { schoolId, timeZone, role } = caller.staff;
  const { name: className } = await db
    .selectFrom('classes')
    .select('name')
    .where('id', '=', classId)
    .where('schoolId', '=', schoolId)
    .$if(role === 'teacher', query => query.where('id', 'in', classesTaughtBy(db, caller.userId)))
    .executeTakeFirstOrThrow(notFound);

  const dates = daysOfMonth(month);
  const [first, last] = [`${month}-01`, `${month}-${dates.length}`];
  const calendar = await loadCalendar(db, schoolId, first, last);
  const days = dates.map(day => ({ day, open: planOf(calendar, day, classId).open }));
  const inMonth = db
    .selectFrom('attendanceDays')
    .where('day', '>=', first)
    .where('day', '<=', last);
  const members = await db
    .selectFrom('students')
    .select(['id', 'name', 'admissionNo', 'admittedOn', 'withdrawnOn'])
    .where(
      'id',
      'in',
      inMonth
        .select('studentId')
        .where('classId', '=', classId)
        .union(db.selectFrom('students').select('id as studentId').where('classId', '=', classId)),
    )
    .execute();
  const rows = await inMonth
    .select(['studentId', 'day', 'classId', 'status'])
    .where('studentId', '=', anyOf(members.map(member => member.id)))
    .execute();
  const recorded = new Map(members.map(({ id }) => [id, new Map<string, Status | null>()]));
  for (const row of rows) {
    recorded.get(row.studentId)?.set(row.day, row.classId === classId ? row.status : null);
  }

  const students = members.sort(byName).flatMap(member => {
    const own = recorded.get(member.id) ?? new Map();
    const tally = tallyMonth(days, member, own, dayOf(now, timeZone));
    const wasElsewhere = own.size > 0 && [...own.values()].every(status => status === null);
    const isListed = !wasElsewhere && tally.marks.some(Boolean);
    return isListed ? { ...member, studentId: member.id, ...tally } : [];
  });
  return { className, month, days, students };
}
