import type { LogFilter } from '@school-safety/core/attendance';
import { MINUTE } from '@school-safety/core/common';
import { sql } from 'kysely';
import { logFilters } from '../attendance';
import type { Db } from '../platform/database';
import type { Sweep } from '../platform/feature';

export type DayCounts = Record<LogFilter, number>;

/** Each day's counts under the log's own filters, at a cost that the school's size does not touch. */
export async function countsOn(db: Db, schoolId: string, days: string[]) {
  const sums = Object.entries(logFilters).map(
    ([name, filter]) => sql`coalesce(sum(students) filter (where ${filter}), 0) as ${sql.id(name)}`,
  );
  const { rows } = await sql<Omit<DayCounts, 'picked_up'> & { day: string; pickedUp: number }>`
    select wanted.day, ${sql.join(sums)}
    from unnest(${days}::date[]) as wanted (day)
    left join attendance_totals as attendance_days
      on attendance_days.school_id = ${schoolId} and attendance_days.day = wanted.day
    group by wanted.day order by wanted.day`.execute(db);
  // The database layer turns every column's name into camel case.
  return rows.map(({ pickedUp, ...counts }) => ({ ...counts, picked_up: pickedUp }));
}

export const totalsFolding: Sweep = {
  name: 'fold attendance totals',
  everyMs: MINUTE,
  run: ({ db }) =>
    sql`
      with taken as (
        delete from attendance_totals where ctid = any(array(
          select ctid from attendance_totals
          where (school_id, day) in (select school_id, day from attendance_totals where not folded)
          for update skip locked))
        returning *)
      insert into attendance_totals
      select school_id, day, status, whereabouts, handed_over, sum(students), true from taken
      group by 1, 2, 3, 4, 5 having sum(students) <> 0`.execute(db),
};
