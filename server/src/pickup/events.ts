import { instant, type QueryOf } from '@school-safety/core/common';
import type { pickupApi } from '@school-safety/core/pickup';
import { sql, type Insertable } from 'kysely';
import { z } from 'zod';
import { audit } from '../audit/record';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { readCursor, toPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { studentFor } from '../students/access';
import { summaryOf } from './children';
import type { PickupTables } from './tables';

export type EventDetails = Omit<
  Insertable<PickupTables['pickupEvents']>,
  'schoolId' | 'day' | 'staffId' | 'at'
> & { at?: Date };

/** Adds to a child's pickup history and to the audit log, and resolves to the event's id. */
export async function recordEvent(
  work: Work & { schoolId: string; day: string; staffId: string | null },
  details: EventDetails,
): Promise<string> {
  const { db, now, schoolId, day, staffId } = work;
  const { id } = await db
    .insertInto('pickupEvents')
    .values({ at: now, ...details, schoolId, day, staffId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { kind, studentId, method, guardianshipId, gateId } = details;
  await audit(work, {
    schoolId,
    studentId,
    actorId: staffId,
    action: kind === 'handed_over' && method === 'list' ? 'pickup.overridden' : `pickup.${kind}`,
    details: { eventId: id, method, guardianshipId, gateId },
  });
  return id;
}

export async function readHistory(
  reader: Reader,
  caller: StaffCaller,
  { studentId, cursor, limit }: QueryOf<typeof pickupApi.history>,
) {
  let query = reader.db
    .selectFrom('pickupEvents as events')
    .innerJoin('students', 'students.id', 'events.studentId')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .leftJoin('gates', 'gates.id', 'events.gateId')
    .leftJoin('users as staff', 'staff.id', 'events.staffId')
    .leftJoin('users as admin', 'admin.id', 'events.adminId')
    .selectAll('events')
    .select(['students.name', 'students.photoId', 'classes.name as className'])
    .select(['gates.name as gateName', 'staff.name as staffName', 'admin.name as adminName'])
    .where('events.schoolId', '=', caller.staff.schoolId);
  if (studentId) {
    await studentFor(reader, caller, studentId, ['admin']);
    query = query.where('events.studentId', '=', studentId);
  } else {
    query = query.where('events.kind', 'in', ['incident', 'left_unverified']);
  }
  const before = readCursor(cursor, z.tuple([instant, z.int()]));
  if (before) {
    query = query.where(sql<boolean>`(events.at, events.position) < (${before[0]}, ${before[1]})`);
  }
  // By their own times, since what happened offline arrives late.
  const rows = await query
    .orderBy('events.at', 'desc')
    .orderBy('events.position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.at, row.position],
    row => ({
      ...row,
      at: row.at.toISOString(),
      child: summaryOf(row),
      undone: row.undoneAt !== null,
    }),
  );
}
