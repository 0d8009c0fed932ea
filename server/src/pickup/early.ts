import { dayOf, type BodyOf } from '@school-safety/core/common';
import { isCollected, pickupProblems, type pickupApi } from '@school-safety/core/pickup';
import { activeOn, guardiansOf } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { enforceLimit } from '../platform/rate-limit';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { staffOf } from '../schools/queries';
import { studentFor } from '../students/access';
import { onRoll } from '../students/queries';
import { summaryOf, type SchoolDay } from './children';
import { EARLY_REQUESTS } from './limits';
import { earlyPickupAsked, earlyPickupDeclined } from './notices';
import { lockChild, notInQueue, shiftOf } from './sessions';

/** A request lapses with the right of whoever made it. */
export async function pendingRequests(db: Db, { schoolId, day }: SchoolDay) {
  const rows = await db
    .selectFrom('earlyPickups')
    .innerJoin('students', 'students.id', 'earlyPickups.studentId')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .innerJoin('guardianships', 'guardianships.id', 'earlyPickups.guardianshipId')
    .selectAll('earlyPickups')
    .select(['students.name', 'students.photoId', 'classes.name as className'])
    .select('guardianships.name as askedBy')
    .where('earlyPickups.schoolId', '=', schoolId)
    .where('earlyPickups.day', '=', day)
    .where('earlyPickups.status', '=', 'pending')
    .where(onRoll(day))
    .where(activeOn(day))
    .orderBy('time')
    .execute();
  return rows.map(row => ({ ...row, child: summaryOf(row) }));
}

/** A new request replaces the one that is waiting. */
export const askEarly = (
  ctx: Context,
  caller: Caller,
  studentId: string,
  { time, reason }: BodyOf<typeof pickupApi.askEarly>,
) =>
  transact(ctx, async work => {
    const { db } = work;
    const student = await studentFor(work, caller, studentId, ['guardian']);
    const { schoolId, today: day, guardianshipId } = student;
    if (!guardianshipId) {
      throw notFound();
    }
    const child = await lockChild(await shiftOf(work, schoolId, day, null), studentId);
    if (isCollected(child.state)) {
      throw notInQueue(child);
    }
    if (child.state !== 'waiting') {
      throw pickupProblems.already_released();
    }
    if (child.away && !child.hasSchool) {
      throw pickupProblems.no_pickup_today();
    }
    await enforceLimit(work, EARLY_REQUESTS, guardianshipId);
    await db
      .updateTable('earlyPickups')
      .set({ status: 'cancelled' })
      .where('studentId', '=', studentId)
      .where('day', '=', day)
      .where('status', '=', 'pending')
      .execute();
    const admins = await staffOf(db, schoolId, ['admin']);
    earlyPickupAsked(work, admins, { child: child.name, time }, { schoolId, studentId });
    return db
      .insertInto('earlyPickups')
      .values({ schoolId, studentId, day, guardianshipId, time, reason, status: 'pending' })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

const ANSWERED_BY = { cancelled: 'guardian', declined: 'admin' } as const;

export const closeRequest = (
  ctx: Context,
  caller: Caller,
  requestId: string,
  status: keyof typeof ANSWERED_BY,
) =>
  transact(ctx, async work => {
    const { db, now } = work;
    const { studentId } = await db
      .selectFrom('earlyPickups')
      .select('studentId')
      .where('id', '=', requestId)
      .executeTakeFirstOrThrow(notFound);
    const { schoolId, name, timeZone } = await studentFor(work, caller, studentId, [
      ANSWERED_BY[status],
    ]);
    const { time } = await db
      .updateTable('earlyPickups')
      .set({ status })
      .where('id', '=', requestId)
      .where('status', '=', 'pending')
      .returning('time')
      .executeTakeFirstOrThrow(() => pickupProblems.request_closed());
    if (status === 'declined') {
      const listed = await guardiansOf(db, [studentId], dayOf(now, timeZone));
      const guardians = listed.filter(person => person.kind === 'guardian');
      earlyPickupDeclined(work, guardians, { child: name, time }, { schoolId, studentId });
    }
  });
