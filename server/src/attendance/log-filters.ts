import { PRESENT_STATUSES, type LogFilter } from '@school-safety/core/attendance';
import { sql, type RawBuilder } from 'kysely';

/** Conditions for any query that has `attendanceDays` in it. Counts made with them match the log. */
export const logFilters: Record<LogFilter, RawBuilder<boolean>> = {
  present: sql`attendance_days.status in (${sql.join(PRESENT_STATUSES.map(sql.lit))})`,
  late: sql`attendance_days.status = 'late'`,
  absent: sql`attendance_days.status = 'absent'`,
  leave: sql`attendance_days.status = 'leave'`,
  inside: sql`attendance_days.whereabouts = 'inside'`,
  exited: sql`attendance_days.whereabouts = 'left'`,
  picked_up: sql`attendance_days.handed_over`,
};
