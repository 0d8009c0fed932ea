import { planOf } from '@school-safety/core/attendance';
import { addDays, dayOf, daysBetween } from '@school-safety/core/common';
import type { Checklist, Dashboard } from '@school-safety/core/office';
import type { StudentGap } from '@school-safety/core/students';
import { sql } from 'kysely';
import { loadCalendar } from '../attendance';
import type { Reader } from '../platform/context';
import type { Employment } from '../platform/http/route';
import { unconfirmedClasses } from '../roster/confirming';
import { openGatesOf, staffOf } from '../schools/queries';
import { HAS_GAP, hasNotLeft, onRoll } from '../students/queries';
import { countsOn } from './totals';

/** As many bars as can each be a thumb wide on the narrowest phone. */
const CHART_DAYS = 6;
/** Reaches past a summer holiday. */
const CHART_REACH_DAYS = 90;

const count = sql<number>`count(*)`.as('count');

export async function readDashboard({ db, now }: Reader, staff: Employment): Promise<Dashboard> {
  const { schoolId, timeZone } = staff;
  const day = dayOf(now, timeZone);
  const earliest = addDays(day, -CHART_REACH_DAYS);
  const calendar = await loadCalendar(db, schoolId, earliest, day);
  const chartDays = daysBetween(earliest, day)
    .filter(each => planOf(calendar, each).open)
    .slice(-CHART_DAYS);
  const days = await countsOn(db, schoolId, [...new Set([...chartDays, day])]);
  const counts = days.reduce((_, latest) => latest);
  const figures = await db
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('students')
        .select(count)
        .where('schoolId', '=', schoolId)
        .where(onRoll(day))
        .as('onRoll'),
      selectFrom('alerts')
        .select(count)
        .where('schoolId', '=', schoolId)
        .where('resolvedAt', 'is', null)
        .as('openAlerts'),
      selectFrom('visitors')
        .select(count)
        .where('schoolId', '=', schoolId)
        .where('outAt', 'is', null)
        .as('visitorsInside'),
    ])
    .$castTo<Pick<Dashboard, 'onRoll' | 'openAlerts' | 'visitorsInside'>>()
    .executeTakeFirstOrThrow();
  const gates = await openGatesOf(db, schoolId);
  return {
    ...figures,
    day,
    asOf: now.toISOString(),
    open: chartDays.includes(day) || counts.present > 0,
    counts,
    gates: gates.map(gate => ({
      ...gate,
      lastContactAt: gate.lastContactAt?.toISOString() ?? null,
    })),
    chart: days.filter(each => chartDays.includes(each.day)),
  };
}

export async function readChecklist(reader: Reader, staff: Employment): Promise<Checklist> {
  const { db, now } = reader;
  const { students, ...missing } = await db
    .selectFrom('students')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .select([
      sql`count(*)`.as('students'),
      ...Object.entries(HAS_GAP).map(([gap, has]) => sql`count(*) filter (where ${has})`.as(gap)),
    ])
    .where('students.schoolId', '=', staff.schoolId)
    .where(hasNotLeft(dayOf(now, staff.timeZone)))
    .$castTo<Record<StudentGap | 'students', number>>()
    .executeTakeFirstOrThrow();
  return {
    students,
    missing,
    unconfirmedClasses: (await unconfirmedClasses(reader, staff)).length,
    hasGateStaff: (await staffOf(db, staff.schoolId, ['security'])).length > 0,
  };
}
