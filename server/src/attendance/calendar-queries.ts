import type { calendarApi } from '@school-safety/core/attendance';
import type { ResponseOf } from '@school-safety/core/common';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/database';

export type Calendar = ResponseOf<typeof calendarApi.get>;

/** The calendar as one value, for a query that has `schools` in it. */
export const calendarColumn = (fromDay: string, toDay: string): RawBuilder<Calendar> => sql`
  json_build_object(
    'timeZone', schools.time_zone, 'startTime', schools.start_time, 'endTime', schools.end_time,
    'workingDays', schools.working_days, 'saturdaysOff', schools.saturdays_off,
    'entries', array(
      select json_build_object(
        'id', id, 'kind', kind, 'name', name, 'fromDay', from_day, 'toDay', to_day,
        'startTime', start_time, 'endTime', end_time, 'classIds', class_ids)
      from calendar_entries
      where school_id = schools.id and to_day >= ${fromDay} and from_day <= ${toDay}
      order by position))`;

/** The school's hours and the entries that touch a range of days, ready for `planOf`. */
export async function loadCalendar(
  db: Db,
  schoolId: string,
  fromDay: string,
  toDay = fromDay,
): Promise<Calendar> {
  const { calendar } = await db
    .selectFrom('schools')
    .select(calendarColumn(fromDay, toDay).as('calendar'))
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return calendar;
}
