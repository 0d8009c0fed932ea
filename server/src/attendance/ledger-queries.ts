import { SECOND, after } from '@school-safety/core/common';
import type { Standing } from '@school-safety/core/guardians';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { compiledOnce } from '../platform/database/compiled-once';
import type { Recipient } from '../platform/push/define-notice';
import { anyId } from '../platform/sql';
import type { Work } from '../platform/work';
import { calendarColumn, type Calendar } from './calendar-queries';
import type { DayRow, StoredEvent } from './tables';

// Every scan runs these three statements, and a batch runs the same three. Rows travel as one JSON
// parameter, so that each statement is prepared once.

/** Scans at one gate would queue for its row if each of them wrote to it. */
const GATE_CONTACT_PRECISION = 30 * SECOND;

const lockedStudents = compiledOnce((db, schoolIds: string[], studentIds: string[]) =>
  db
    .selectFrom('students')
    .select(['id', 'schoolId', 'name', 'classId', 'admittedOn', 'withdrawnOn', 'liveSince'])
    .where('id', '=', anyId(studentIds))
    .where('schoolId', '=', anyId(schoolIds))
    .orderBy('id')
    .forNoKeyUpdate(),
);

/** Makes work on these children take turns. Take it before any other lock. */
export const lockStudents = (db: Db, schoolIds: string | string[], studentIds: string[]) =>
  lockedStudents(db, [schoolIds].flat(), studentIds);

export type Pupil = Awaited<ReturnType<typeof lockStudents>>[number];

export type KnownRow = Pick<DayRow, 'studentId' | 'day' | 'classId' | 'absenceTold'>;

export type ListedAdult = Recipient & Standing & { studentId: string; isPrimary: boolean };

interface Records {
  schools: { id: string; calendar: Calendar; gates: [id: string, name: string][] }[];
  rows: KnownRow[];
  adults: ListedAdult[];
  events: (Omit<StoredEvent, 'at'> & { at: string })[];
}

/** Reads from the first of `days` to the last, which are sorted. */
export async function readRecords(
  db: Db,
  schoolIds: string[],
  studentIds: string[],
  days: string[],
) {
  const [first = '', last = first] = [days[0], days.at(-1)];
  const wanted = sql`student_id = ${anyId(studentIds)} and day between ${first} and ${last}`;
  const { records } = await db
    .selectNoFrom(
      sql<Records>`json_build_object(
        'schools', array(
          select json_build_object(
            'id', id, 'calendar', ${calendarColumn(first, last)},
            'gates', array(select json_build_array(id, name) from gates where school_id = schools.id))
          from schools where id = ${anyId(schoolIds)}),
        'rows', array(
          select json_build_object(
            'studentId', student_id, 'day', day, 'classId', class_id, 'absenceTold', absence_told)
          from attendance_days where ${wanted}),
        'adults', array(
          select json_build_object(
            'studentId', student_id, 'userId', user_id, 'phone', phone, 'language', language,
            'isPrimary', is_primary, 'status', status, 'validFrom', valid_from, 'validUntil', valid_until)
          from guardianships join users on users.id = user_id
          where student_id = ${anyId(studentIds)} and status = 'active'),
        'events', array(
          select json_build_object(
            'schoolId', school_id, 'studentId', student_id, 'day', day, 'clientId', client_id,
            'type', type, 'source', source, 'at', at, 'confirmed', confirmed, 'undoes', undoes,
            'gateId', gate_id, 'confidence', confidence, 'recordedBy', recorded_by, 'reason', reason)
          from attendance_events where ${wanted} order by position))`.as('records'),
    )
    .executeTakeFirstOrThrow();
  return {
    ...records,
    events: records.events.map(event => ({ ...event, at: new Date(event.at) })),
  };
}

export function writeRecords(
  { send, now }: Work,
  events: StoredEvent[],
  rows: DayRow[],
  gatesHeardFrom: string[],
): void {
  send(sql`
    with events as (
      insert into attendance_events (school_id, student_id, day, client_id, type, source, at,
        confirmed, undoes, gate_id, confidence, recorded_by, reason)
      select * from json_to_recordset(${JSON.stringify(events)}::text::json) as event (
        "schoolId" uuid, "studentId" uuid, day date, "clientId" text, type text, source text,
        at timestamptz, confirmed boolean, undoes text, "gateId" uuid, confidence double precision,
        "recordedBy" uuid, reason text)
    ), contact as (
      update gates set last_contact_at = ${now} where id in (
        select id from gates where id = ${anyId(gatesHeardFrom)}
          and coalesce(last_contact_at < ${after(now, -GATE_CONTACT_PRECISION)}, true)
        for no key update skip locked)
    )
    insert into attendance_days (school_id, student_id, day, class_id, status, whereabouts,
      entry_at, exit_at, handed_over, notice_due_at, absence_told)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as derived (
      "schoolId" uuid, "studentId" uuid, day date, "classId" uuid, status text, whereabouts text,
      "entryAt" timestamptz, "exitAt" timestamptz, "handedOver" boolean,
      "noticeDueAt" timestamptz, "absenceTold" boolean)
    on conflict (student_id, day) do update set
      status = excluded.status, whereabouts = excluded.whereabouts, entry_at = excluded.entry_at,
      exit_at = excluded.exit_at, handed_over = excluded.handed_over,
      notice_due_at = excluded.notice_due_at, absence_told = excluded.absence_told`);
}
