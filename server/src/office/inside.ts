import { dayOf } from '@school-safety/core/common';
import type { InsideNow } from '@school-safety/core/office';
import { inClassOrder } from '@school-safety/core/roster';
import { sql } from 'kysely';
import { logFilters } from '../attendance';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { anyOf } from '../platform/sql';
import { classesTaughtBy } from '../schools/queries';
import { onRoll } from '../students/queries';

export async function readInside({ db, now }: Reader, caller: StaffCaller): Promise<InsideNow> {
  const { schoolId, timeZone, role } = caller.staff;
  const day = dayOf(now, timeZone);
  const classes = await db
    .selectFrom('classes')
    .select(['id', 'name'])
    .select(
      sql<number>`(select count(*) from students where class_id = classes.id and ${onRoll(day)})`.as(
        'onRoll',
      ),
    )
    .where('schoolId', '=', schoolId)
    .where('closedAt', 'is', null)
    .$if(role === 'teacher', query => query.where('id', 'in', classesTaughtBy(db, caller.userId)))
    .execute();
  const lists = new Map(classes.map(({ id }) => [id, [] as InsideNow['classes'][0]['inside']]));
  const students = await db
    .selectFrom('attendanceDays')
    .innerJoin('students', 'students.id', 'attendanceDays.studentId')
    .select(['students.name', 'students.classId', 'entryAt'])
    .where('attendanceDays.schoolId', '=', schoolId)
    .where('day', '=', day)
    .where(logFilters.inside)
    .where('students.classId', '=', anyOf([...lists.keys()]))
    .orderBy('students.name')
    .execute();
  for (const { name, classId, entryAt } of students) {
    lists.get(classId)?.push({ name, entryAt: entryAt?.toISOString() ?? null });
  }
  const visitors = await db
    .selectFrom('visitors')
    .select(['name', 'hostName'])
    .where('schoolId', '=', schoolId)
    .where('outAt', 'is', null)
    .orderBy('inAt')
    .execute();
  return {
    day,
    asOf: now.toISOString(),
    classes: classes
      .sort(inClassOrder)
      .map(({ id, ...rest }) => ({ ...rest, classId: id, inside: lists.get(id) ?? [] })),
    visitors: role === 'teacher' ? null : visitors,
  };
}
