import { planOf } from '@school-safety/core/attendance';
import { movedReleaseTime, type PickupState } from '@school-safety/core/pickup';
import { sql, type RawBuilder } from 'kysely';
import { loadCalendar } from '../attendance/calendar-queries';
import { photoUrlOf } from '../photos/service';
import type { Db } from '../platform/database';
import { asAverage } from '../platform/sql';
import { onRoll } from '../students/queries';

// A child who entered again after a handover is waiting again, even before the row says so.
export const STATE: RawBuilder<PickupState> = sql`(case
  when sessions.state = 'handed_over' and attendance.handed_over is false then 'waiting'
  else coalesce(sessions.state, 'waiting') end)`;

export const IS_OUT: RawBuilder<boolean> = sql`coalesce(attendance.whereabouts = 'left', false)`;

export const BATCH_KEY: RawBuilder<string> = sql`
  coalesce(coalesce(students.batch_id, classes.batch_id)::text, 'none')`;

/** One school's pupils on one day, joined with their pickup and their attendance. */
export async function schoolDay(db: Db, schoolId: string, day: string) {
  const calendar = await loadCalendar(db, schoolId, day, day);
  const singledOut = calendar.entries.flatMap(entry => entry.classIds);
  const { open: isOpen, endTime } = planOf(calendar, day);
  const exceptions = singledOut.filter(classId => planOf(calendar, day, classId).open !== isOpen);
  const hasSchool = sql<boolean>`((students.class_id = any(${exceptions}::uuid[])) <> ${isOpen})`;

  // On a day off, only the children whom someone saw at school are there to be collected.
  const isAway = sql<boolean>`(coalesce(attendance.whereabouts, 'not_arrived') = 'not_arrived'
    and (not ${hasSchool} or coalesce(attendance.status in ('absent', 'leave', 'on_duty'), false)))`;

  const [school, date] = [asAverage(schoolId, 'uuid'), asAverage(day, 'date')];
  const pupils = db
    .selectFrom('students')
    .leftJoin('pickupSessions as sessions', join =>
      join
        .onRef('sessions.studentId', '=', 'students.id')
        .on('sessions.schoolId', '=', school)
        .on('sessions.day', '=', date),
    )
    .leftJoin('attendanceDays as attendance', join =>
      join
        .onRef('attendance.studentId', '=', 'students.id')
        .on('attendance.schoolId', '=', school)
        .on('attendance.day', '=', date),
    )
    .where('students.schoolId', '=', school);

  const everyone = pupils.innerJoin('classes', 'classes.id', 'students.classId');
  const withdrawnToo = everyone
    .select(['students.id as studentId', 'students.name', 'students.photoId', 'students.goesHome'])
    .select(['classes.name as className', BATCH_KEY.as('batchKey'), onRoll(day).as('isOnRoll')])
    .select([STATE.as('state'), isAway.as('away'), IS_OUT.as('out'), hasSchool.as('hasSchool')])
    .select(['sessions.state as storedState', 'sessions.round', 'sessions.checkId'])
    .select(['sessions.releasedAt', 'sessions.rejectedAt', 'sessions.remindAt', 'sessions.chaseAt'])
    .select(['sessions.handoverId', 'sessions.handedOverAt', 'students.classId'])
    .orderBy('students.name')
    .orderBy('students.id');

  /** Classes that leave together wait for the last. With no batch, they go when their day ends. */
  function releaseTimeOf(usual: string | null, members: { classId: string }[]): string {
    const ends = [...new Set(members.map(member => member.classId))]
      .map(classId => planOf(calendar, day, classId))
      .flatMap(plan => (plan.open ? plan.endTime : []));
    const end = ends.sort().at(-1) ?? endTime;
    return usual === null ? end : movedReleaseTime(usual, calendar.endTime, end);
  }

  return {
    schoolId,
    day,
    timeZone: calendar.timeZone,
    releaseTimeOf,
    isAway,
    classlessRoll: pupils.where(onRoll(day)),
    roll: everyone.where(onRoll(day)),
    children: withdrawnToo.where(onRoll(day)),
    withdrawnToo,
  };
}

export type SchoolDay = Awaited<ReturnType<typeof schoolDay>>;
export type Child = Awaited<ReturnType<SchoolDay['children']['executeTakeFirstOrThrow']>>;

export const idsOf = (children: { studentId: string }[]): string[] =>
  children.map(child => child.studentId);

type Named = Pick<Child, 'studentId' | 'name' | 'className' | 'photoId'>;

export const summaryOf = ({ studentId, name, className, photoId }: Named) => ({
  studentId,
  name,
  className,
  photoUrl: photoUrlOf(photoId),
});
