import { addDays, instantOf, type QueryOf, type ResponseOf } from '@school-safety/core/common';
import { subjectsOfTopic, type officeApi } from '@school-safety/core/office';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../platform/database';
import type { Employment } from '../platform/http/route';
import { readCursor, toPage } from '../platform/paging';
import { anyOf } from '../platform/sql';

type Api = typeof officeApi.audit;

const nameFrom = (table: string, detail: string) =>
  sql`(select name from ${sql.table(table)} where id = (details ->> ${sql.lit(detail)})::uuid)`;

export async function readAuditLog(
  db: Db,
  { schoolId, timeZone }: Employment,
  { topic, day, studentId, actorId, cursor, limit }: QueryOf<Api>,
): Promise<ResponseOf<Api>> {
  let entries = db.selectFrom('auditLog').selectAll().where('schoolId', '=', schoolId);
  const before = readCursor(cursor, z.int());
  if (before) {
    entries = entries.where('id', '<', before);
  }
  if (topic) {
    entries = entries.where(sql`split_part(action, '.', 1)`, '=', anyOf(subjectsOfTopic(topic)));
  }
  if (day) {
    entries = entries
      .where('at', '>=', instantOf(day, '00:00', timeZone))
      .where('at', '<', instantOf(addDays(day, 1), '00:00', timeZone));
  }
  if (studentId) {
    entries = entries.where('studentId', '=', studentId);
  }
  if (actorId) {
    entries = entries.where('actorId', '=', actorId);
  }
  const page = entries.orderBy('id', 'desc').limit(limit + 1);
  const rows = await db
    .selectFrom(page.as('entry'))
    .leftJoin('users', 'users.id', 'entry.actorId')
    .leftJoin('students', 'students.id', 'entry.studentId')
    .select(['entry.id', 'at', 'action', 'actorId', 'studentId'])
    .select(['users.name as actorName', 'students.name as studentName'])
    .select(
      sql<string | null>`coalesce(
        ${nameFrom('guardianships', 'guardianshipId')}, ${nameFrom('custodyBlocks', 'blockId')},
        ${nameFrom('users', 'userId')}, ${nameFrom('visitors', 'visitorId')},
        ${nameFrom('classes', 'classId')}, ${nameFrom('batches', 'batchId')})`.as('subjectName'),
    )
    .orderBy('entry.id', 'desc')
    .execute();
  return toPage(
    rows,
    limit,
    row => row.id,
    row => ({ ...row, id: String(row.id), at: row.at.toISOString() }),
  );
}
