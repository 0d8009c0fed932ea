import {
  dayKeyOf,
  deriveDay,
  type AttendanceDay,
  type DayPlan,
  type TimelineEvent,
} from '@school-safety/core/attendance';
import { groupedBy } from '@school-safety/core/common';
import { sql } from 'kysely';
import { photoUrlOf } from '../photos/service';
import type { Db } from '../platform/database';
import type { PageKey } from './ledger';
import type { DayRow, StoredEvent } from './tables';

export type DayState = Pick<DayRow, 'status' | 'whereabouts' | 'entryAt' | 'exitAt' | 'handedOver'>;
type NamedEvent = StoredEvent & { gateName: string | null };

/** What counted, and what was taken back. Repeats are left out. */
function timelineOf(events: NamedEvent[]): TimelineEvent[] {
  const anyTime = new Date(0);
  const { passages, standing } = deriveDay(
    events,
    { open: true, lateAt: anyTime, absentAt: null },
    anyTime,
  );
  const undone = new Set(events.map(event => event.undoes));
  const isShown = (event: NamedEvent) =>
    event.type === 'entry' || event.type === 'exit'
      ? passages.includes(event) || event.source === 'handover' || undone.has(event.clientId)
      : standing.includes(event);
  return events
    .filter(isShown)
    .sort((one, other) => +one.at - +other.at)
    .map(({ clientId, at, ...event }) => ({
      ...event,
      id: clientId,
      at: at.toISOString(),
      undone: undone.has(clientId),
    }));
}

/** Reads the timelines of many days at once, and gives the function that shows any of them. */
export async function dayViewer(db: Db, keys: PageKey[]) {
  const [studentIds, days] = [keys.map(key => key.studentId), keys.map(key => key.day)];
  const events = await db
    .selectFrom('attendanceEvents')
    .leftJoin('gates', 'gates.id', 'attendanceEvents.gateId')
    .selectAll('attendanceEvents')
    .select('gates.name as gateName')
    .where(
      sql<boolean>`(student_id, day) in (select * from unnest(${studentIds}::uuid[], ${days}::date[]))`,
    )
    .orderBy('position')
    .execute();
  const eventsOn = groupedBy(events, dayKeyOf);

  return (key: PageKey, state: DayState | undefined, plan?: DayPlan): AttendanceDay => ({
    day: key.day,
    status: state?.status ?? (plan?.open ? 'expected' : 'off'),
    whereabouts: state?.whereabouts ?? 'not_arrived',
    entryAt: state?.entryAt?.toISOString() ?? null,
    exitAt: state?.exitAt?.toISOString() ?? null,
    handedOver: state?.handedOver ?? false,
    note: plan?.note ?? null,
    events: timelineOf(eventsOn.get(dayKeyOf(key)) ?? []),
  });
}

export const pupilOf = (row: {
  id: string;
  name: string;
  className: string;
  photoId: string | null;
}) => ({
  studentId: row.id,
  name: row.name,
  className: row.className,
  photoUrl: photoUrlOf(row.photoId),
});
