import { WARNING_LEAD, type AbsenceWatch } from '@school-safety/core/attendance';
import {
  MINUTE,
  SECOND,
  addDays,
  after,
  clockTimeOf,
  dayOf,
  daysBetween,
  instantOf,
} from '@school-safety/core/common';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import { chunksOf } from '../platform/sql';
import { transactEach, type Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { onRoll } from '../students/queries';
import { rederive } from './ledger';
import { absenceWarning } from './school-notices';
import { readWatch } from './watch';

// Each school day has a row that says when it next needs attention, so the sweep finds its work
// by one index however many schools there are. Settling a day adds the row for the next.

/** After a longer outage, the days before are left with no record, not with everyone absent. */
const CATCH_UP_DAYS = 3;

interface SchoolDay {
  schoolId: string;
  day: string;
}

function startOfDay(schoolId: string, earliest: string, timeZone: string, now: Date) {
  const oldest = addDays(dayOf(now, timeZone), -CATCH_UP_DAYS);
  const day = earliest > oldest ? earliest : oldest;
  return { schoolId, day, dueAt: instantOf(day, '00:00', timeZone) };
}

async function markAbsences(work: Work, { schoolId, day }: SchoolDay, replanned: boolean) {
  const students = await work.db
    .selectFrom('students')
    .leftJoin('attendanceDays', join =>
      join.onRef('attendanceDays.studentId', '=', 'students.id').on('attendanceDays.day', '=', day),
    )
    .select('students.id as studentId')
    .where('students.schoolId', '=', schoolId)
    .where(onRoll(day))
    .$if(!replanned, query =>
      query.where(sql<boolean>`coalesce(whereabouts = 'not_arrived', true)`),
    )
    // The log lists the newest row first.
    .orderBy('students.name', 'desc')
    .execute();
  await rederive(
    work,
    schoolId,
    students.map(student => ({ ...student, day })),
  );
}

async function warnAdmins(work: Work, schoolId: string, watch: AbsenceWatch, cutOff: Date) {
  const values = {
    arrived: String(watch.arrived),
    awaited: String(watch.awaited),
    gates: watch.silentGates.join(', ') || '0',
    time: clockTimeOf(cutOff, watch.timeZone),
  };
  absenceWarning(work, await staffOf(work.db, schoolId, ['admin']), values, { schoolId });
}

function nextLook(now: Date, cutOff: Date, warned: boolean): Date {
  const watchFrom = Math.max(+after(cutOff, -WARNING_LEAD), +after(now, MINUTE));
  return warned ? cutOff : new Date(Math.min(watchFrom, +cutOff));
}

/** Does what is due on a school's day: the warning before a cut-off, and the absences after it. */
export async function settleDay(work: Work, key: SchoolDay): Promise<void> {
  const { db, now } = work;
  const { schoolId, day } = key;
  const state = await db
    .selectFrom('schoolDays')
    .selectAll()
    .where(row => row.and(key))
    .where('dueAt', '<=', now)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!state) {
    return;
  }
  // The minute-by-minute looks before a cut-off must not lock the children who are still arriving.
  const isOnlyWatching = !state.replanned && state.nextCutOff !== null && now < state.nextCutOff;
  if (!isOnlyWatching) {
    await markAbsences(work, key, state.replanned);
  }

  const watch = await readWatch(work, schoolId, day);
  const cutOff = watch.cutOffAt === null ? null : new Date(watch.cutOffAt);
  const nextCutOff = cutOff && cutOff > now ? cutOff : null;
  const warned = state.warned || (nextCutOff !== null && watch.warning);
  if (nextCutOff && warned && !state.warned) {
    await warnAdmins(work, schoolId, watch, nextCutOff);
  }
  // Downtime or a changed calendar can skip the warning. Gates then get its time to sync.
  const isToday = day === dayOf(now, watch.timeZone);
  const isSudden = isToday && !nextCutOff && (!state.warned || state.replanned) && !watch.held;
  const mustWait = isSudden && watch.waiting > 0 && watch.fewArrived;
  const noticesFrom = mustWait ? after(now, WARNING_LEAD) : undefined;
  if (noticesFrom) {
    await warnAdmins(work, schoolId, watch, noticesFrom);
  }
  await db
    .updateTable('schoolDays')
    .set({
      dueAt: nextCutOff && nextLook(now, nextCutOff, warned),
      nextCutOff,
      replanned: false,
      warned,
      noticesFrom,
      turnout: !nextCutOff && watch.awaited > 0 ? watch.arrived / watch.awaited : null,
    })
    .where(row => row.and(key))
    .execute();
  if (!nextCutOff) {
    await db
      .insertInto('schoolDays')
      .values(startOfDay(schoolId, addDays(day, 1), watch.timeZone, now))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Has the sweep derive these days again, up to today, because their hours or calendar changed. */
export async function replanDays(
  { db, now }: Work,
  { schoolId, timeZone }: { schoolId: string; timeZone: string },
  { fromDay, toDay }: { fromDay: string; toDay: string },
): Promise<void> {
  const today = dayOf(now, timeZone);
  const change = { dueAt: now, replanned: true };
  if (fromDay <= today) {
    const days = daysBetween(fromDay, toDay < today ? toDay : today);
    await db
      .insertInto('schoolDays')
      .values(days.map(day => ({ schoolId, day, ...change })))
      .onConflict(conflict => conflict.columns(['schoolId', 'day']).doUpdateSet(change))
      .execute();
  }
}

/** New hours apply to today only while it lasts. */
export async function followNewHours(
  work: Work,
  schoolId: string,
  { timeZone, endTime }: { timeZone: string; endTime: string },
): Promise<void> {
  const today = dayOf(work.now, timeZone);
  if (work.now < instantOf(today, endTime, timeZone)) {
    await replanDays(work, { schoolId, timeZone }, { fromDay: today, toDay: today });
  }
}

async function startNewSchools({ db, clock }: Context): Promise<void> {
  const schools = await db
    .selectFrom('schools')
    .select(['id', 'timeZone', 'createdAt'])
    .where(sql<boolean>`not exists (select from school_days where school_id = schools.id)`)
    .execute();
  const firstDays = schools.map(({ id, timeZone, createdAt }) =>
    startOfDay(id, dayOf(createdAt, timeZone), timeZone, clock.now()),
  );
  for (const chunk of chunksOf(firstDays)) {
    await db
      .insertInto('schoolDays')
      .values(chunk)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export const schoolDays: Sweep = {
  name: 'keep absence cut-offs',
  everyMs: 15 * SECOND,
  async run(ctx) {
    await startNewSchools(ctx);
    // A missed day, once settled, makes the next one due.
    for (let round = 0; round <= CATCH_UP_DAYS + 1; round++) {
      const due = await ctx.db
        .selectFrom('schoolDays')
        .select(['schoolId', 'day'])
        .where('dueAt', '<=', ctx.clock.now())
        .orderBy('day', 'desc')
        .execute();
      if (due.length === 0) {
        return;
      }
      await transactEach(ctx, due, settleDay);
    }
  },
};
