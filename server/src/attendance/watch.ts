import {
  WARNING_LEAD,
  deadlinesOf,
  fewArrived,
  isSilent,
  planOf,
  type AbsenceWatch,
} from '@school-safety/core/attendance';
import { addDays, after } from '@school-safety/core/common';
import type { Reader } from '../platform/context';
import { openGatesOf } from '../schools/queries';
import { loadCalendar } from './calendar-queries';
import { classCounts } from './class-counts';

const USUAL_TURNOUT_DAYS = 14;

/** How a morning is going, measured against its next cut-off. */
export async function readWatch(
  { db, now }: Reader,
  schoolId: string,
  day: string,
): Promise<AbsenceWatch> {
  const calendar = await loadCalendar(db, schoolId, day);
  const { timeZone } = calendar;
  const classes = (await classCounts(db, schoolId, day).execute()).flatMap(counts => {
    const plan = planOf(calendar, day, counts.classId);
    return plan.open ? { ...counts, cutOff: deadlinesOf(plan, timeZone).absentAt } : [];
  });
  const cutOffs = classes.map(row => row.cutOff).sort((one, other) => +one - +other);
  const cutOff = cutOffs.find(time => time > now) ?? cutOffs.at(-1);
  const total = (count: 'awaited' | 'arrived' | 'untold', by = cutOff ?? now) =>
    classes.filter(row => row.cutOff <= by).reduce((sum, row) => sum + row[count], 0);

  const { usual, held } = await db
    .selectFrom('schoolDays')
    .select(({ fn }) => [
      fn.avg<number | null>('turnout').filterWhere('day', '<', day).as('usual'),
      fn.agg<boolean | null>('bool_or', ['held']).filterWhere('day', '=', day).as('held'),
    ])
    .where('schoolId', '=', schoolId)
    .where('day', '>=', addDays(day, -USUAL_TURNOUT_DAYS))
    .executeTakeFirstOrThrow();
  const silent = (await openGatesOf(db, schoolId)).filter(gate =>
    isSilent(gate.lastContactAt, now),
  );

  const [awaited, arrived, waiting] = [total('awaited'), total('arrived'), total('untold', now)];
  const few = fewArrived(arrived, awaited, usual);
  const imminent = cutOff !== undefined && now < cutOff && now >= after(cutOff, -WARNING_LEAD);
  return {
    cutOffAt: cutOff?.toISOString() ?? null,
    timeZone,
    awaited,
    arrived,
    warning: (imminent || waiting > 0) && arrived < awaited && (few || silent.length > 0),
    fewArrived: few,
    silentGates: silent.map(gate => gate.name),
    held: held ?? false,
    waiting,
  };
}
