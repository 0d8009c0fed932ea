import { addDays, dayOf } from '@school-safety/core/common';
import type { GateRoster } from '@school-safety/core/matching';
import { loadCalendar } from '../attendance';
import type { Context } from '../platform/context';
import type { Employment } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { byName } from '../schools/queries';
import { onRoll } from '../students/queries';
import { gateStudentsOf, toGateStudent } from './queries';

/** As long as a phone keeps a roster. */
const CALENDAR_DAYS_AHEAD = 14;

export async function readRoster(
  { db, clock }: Context,
  { schoolId, timeZone }: Employment,
  classId?: string,
): Promise<GateRoster> {
  const now = clock.now();
  const today = dayOf(now, timeZone);
  const all = gateStudentsOf(db, schoolId).where(onRoll(today));
  const rows = await (classId ? all.where('students.classId', '=', classId) : all).execute();
  return {
    fetchedAt: now.toISOString(),
    students: rows.sort(byName).map(toGateStudent),
    calendar: await loadCalendar(db, schoolId, today, addDays(today, CALENDAR_DAYS_AHEAD)),
  };
}

export async function touchGate({ db, clock }: Context, schoolId: string, gateId: string) {
  await db
    .updateTable('gates')
    .set({ lastContactAt: clock.now() })
    .where('id', '=', gateId)
    .where('schoolId', '=', schoolId)
    .where('closedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
