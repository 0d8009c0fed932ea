import { isDeepStrictEqual } from 'node:util';
import { setsHours, type CalendarEntry, type calendarApi } from '@school-safety/core/attendance';
import { DONE, dayOf, type BodyOf } from '@school-safety/core/common';
import { audit } from '../audit/record';
import { guardiansByStudent } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { takeTurns, anyOf, notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { hasNotLeft } from '../students/queries';
import { shortRange } from './notices';
import { replanDays, settleDay } from './school-days';
import { closureLifted, schoolClosed } from './school-notices';

type Action = 'calendar.added' | 'calendar.removed';

/** One notice for each guardian, naming all of their children whom it concerns. */
async function announceClosure(
  work: Work,
  caller: StaffCaller,
  entry: CalendarEntry,
  action: Action,
) {
  const { schoolId, timeZone } = caller.staff;
  const today = dayOf(work.now, timeZone);
  const students = await work.db
    .selectFrom('students')
    .select(['id', 'name'])
    .where('schoolId', '=', schoolId)
    .where(hasNotLeft(today))
    .$if(entry.classIds.length > 0, query => query.where('classId', '=', anyOf(entry.classIds)))
    .orderBy('name')
    .execute();
  const guardians = await guardiansByStudent(
    work.db,
    students.map(student => student.id),
    today,
  );
  const childrenOf = new Map<string, string[]>();
  for (const { id, name } of students) {
    guardians
      .get(id)
      ?.forEach(({ userId }) => childrenOf.set(userId, [...(childrenOf.get(userId) ?? []), name]));
  }

  const subject = `closure:${entry.id}`;
  const readers = new Map([...guardians.values()].flat().map(reader => [reader.userId, reader]));
  for (const reader of readers.values()) {
    const values = {
      child: childrenOf.get(reader.userId)?.join(', ') ?? '',
      dates: shortRange(entry),
    };
    if (action === 'calendar.added') {
      schoolClosed(work, [reader], { ...values, reason: entry.name }, { schoolId, subject });
    } else {
      closureLifted(work, [reader], values, { schoolId, corrects: subject });
    }
  }
}

/** Today is derived again at once, so that no absence notice slips out; the sweep does past days. */
async function follow(work: Work, caller: StaffCaller, entry: CalendarEntry, action: Action) {
  const { schoolId, timeZone } = caller.staff;
  const today = dayOf(work.now, timeZone);
  const { id: entryId, kind, fromDay, toDay } = entry;
  await replanDays(work, caller.staff, entry);
  await settleDay(work, { schoolId, day: today });
  const details = { entryId, kind, fromDay, toDay };
  await audit(work, { schoolId, actorId: caller.userId, action, details });
  if (kind === 'closure' && toDay >= today) {
    await announceClosure(work, caller, entry, action);
  }
}

export const addCalendarEntry = (
  ctx: Context,
  caller: StaffCaller,
  body: BodyOf<typeof calendarApi.add>,
): Promise<CalendarEntry> =>
  transact(ctx, async work => {
    const { schoolId } = caller.staff;
    const classes = await work.db
      .selectFrom('classes')
      .select('id')
      .where('schoolId', '=', schoolId)
      .where('id', '=', anyOf(body.classIds))
      .execute();
    if (classes.length !== new Set(body.classIds).size) {
      throw notFound();
    }
    const hours = setsHours(body.kind) ? {} : { startTime: null, endTime: null };
    const values = { ...body, ...hours, schoolId, classIds: classes.map(row => row.id).sort() };
    takeTurns(work, `calendar ${schoolId}`);
    const newest = await work.db
      .selectFrom('calendarEntries')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst();
    // A retry would text every family of a closure again.
    if (newest && isDeepStrictEqual({ ...newest, ...values }, { ...newest })) {
      return newest;
    }
    const entry = await work.db
      .insertInto('calendarEntries')
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow();
    await follow(work, caller, entry, 'calendar.added');
    return entry;
  });

export const removeCalendarEntry = (ctx: Context, caller: StaffCaller, entryId: string) =>
  transact(ctx, async work => {
    const entry = await work.db
      .deleteFrom('calendarEntries')
      .where('id', '=', entryId)
      .where('schoolId', '=', caller.staff.schoolId)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    await follow(work, caller, entry, 'calendar.removed');
    return DONE;
  });
