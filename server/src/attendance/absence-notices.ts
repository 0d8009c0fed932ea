import type { AbsenceWatch } from '@school-safety/core/attendance';
import { SECOND, clockTimeOf, dayOf } from '@school-safety/core/common';
import { sql } from 'kysely';
import { audit } from '../audit/record';
import { guardiansByStudent } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import type { StaffCaller } from '../platform/http/route';
import { anyOf } from '../platform/sql';
import { transactEach, transact, type Work } from '../platform/work';
import { subjectOf } from './announce';
import { lockStudents } from './ledger-queries';
import { absent } from './notices';
import { readWatch } from './watch';

/** Tells each primary guardian once. A notice that outlived its day would only alarm: it is dropped. */
async function sendAbsenceNotices(work: Work, schoolId: string, timeZone: string): Promise<void> {
  const { db, now } = work;
  const today = dayOf(now, timeZone);
  const sendable = db
    .selectFrom('attendanceDays')
    .leftJoin('schoolDays', join =>
      join
        .onRef('schoolDays.schoolId', '=', 'attendanceDays.schoolId')
        .onRef('schoolDays.day', '=', 'attendanceDays.day'),
    )
    .select(['studentId', 'attendanceDays.day', 'noticeDueAt'])
    .$narrowType<{ noticeDueAt: Date }>()
    .where('attendanceDays.schoolId', '=', schoolId)
    .where('noticeDueAt', '<=', now)
    .where(row => row('noticesFrom', 'is', null).or('noticesFrom', '<=', now))
    .where(row => row.or([row('held', 'is not', true), row('attendanceDays.day', '<', today)]));
  const candidates = (await sendable.execute()).map(row => row.studentId);
  if (candidates.length === 0) {
    return;
  }

  // Read again under the locks: a scan, or another process, may have come first.
  const students = await lockStudents(db, schoolId, candidates);
  const due = await sendable.where('studentId', '=', anyOf(candidates)).execute();
  const dueToday = new Map(due.filter(row => row.day === today).map(row => [row.studentId, row]));
  await db
    .updateTable('attendanceDays')
    .set({ noticeDueAt: null, absenceTold: sql`day = ${today}` })
    .where('studentId', '=', anyOf(candidates))
    .where('noticeDueAt', '<=', now)
    .where(row =>
      row.or([row('day', '<', today), row('studentId', '=', anyOf([...dueToday.keys()]))]),
    )
    .execute();

  const guardians = await guardiansByStudent(db, [...dueToday.keys()], today);
  for (const { id: studentId, name } of students) {
    const row = dueToday.get(studentId);
    if (row) {
      absent(
        work,
        guardians.get(studentId)?.filter(guardian => guardian.isPrimary) ?? [],
        { child: name, time: clockTimeOf(row.noticeDueAt, timeZone) },
        { schoolId, studentId, subject: subjectOf('absence', studentId, today) },
      );
    }
  }
}

export const absenceNotices: Sweep = {
  name: 'send absence notices',
  everyMs: 5 * SECOND,
  async run(ctx) {
    const due = ctx.db
      .selectFrom('attendanceDays')
      .select('schoolId')
      .where('noticeDueAt', '<=', ctx.clock.now());
    const schools = await ctx.db
      .selectFrom('schools')
      .select(['id', 'timeZone'])
      .where('id', 'in', due)
      .execute();
    await transactEach(ctx, schools, (work, { id, timeZone }) =>
      sendAbsenceNotices(work, id, timeZone),
    );
  },
};

export const holdAbsenceNotices = (
  ctx: Context,
  { userId, staff: { schoolId, timeZone } }: StaffCaller,
  held: boolean,
): Promise<AbsenceWatch> =>
  transact(ctx, async work => {
    const day = dayOf(work.now, timeZone);
    await work.db
      .insertInto('schoolDays')
      .values({ schoolId, day, held, dueAt: work.now })
      .onConflict(conflict =>
        conflict.columns(['schoolId', 'day']).doUpdateSet({ held, noticesFrom: null }),
      )
      .execute();
    const action = held ? 'attendance.notices_held' : 'attendance.notices_released';
    await audit(work, { schoolId, actorId: userId, action, details: { day } });
    await sendAbsenceNotices(work, schoolId, timeZone);
    return readWatch(work, schoolId, day);
  });
