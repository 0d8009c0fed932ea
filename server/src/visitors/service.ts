import { DAY, HOUR, after, type BodyOf, type QueryOf } from '@school-safety/core/common';
import { visitorProblems, type Visitor, type visitorsApi } from '@school-safety/core/visitors';
import { sql, type Selectable } from 'kysely';
import { audit } from '../audit/record';
import { blockedStudentIds } from '../guardians/blocks';
import { photoUrlOf, preparePhoto, savePhoto } from '../photos/service';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Tables } from '../platform/database/tables';
import type { Sweep } from '../platform/feature';
import type { StaffCaller } from '../platform/http/route';
import { olderThanCursor, toPage } from '../platform/paging';
import { notFound, takeTurns } from '../platform/sql';
import { transact } from '../platform/work';

const PHOTO_LIFE = 30 * DAY;
const VISIT_LIFE = 365 * DAY;
const PASS_CODE_LENGTH = 6;

const toVisitor = (row: Selectable<Tables['visitors']>): Visitor => ({
  ...row,
  passCode: row.id.slice(0, PASS_CODE_LENGTH).toUpperCase(),
  photoUrl: photoUrlOf(row.photoId),
  inAt: row.inAt.toISOString(),
  outAt: row.outAt?.toISOString() ?? null,
});

export async function checkIn(
  ctx: Context,
  { userId, staff: { schoolId } }: StaffCaller,
  { photo, despiteBlock, ...details }: BodyOf<typeof visitorsApi.checkIn>,
): Promise<Visitor> {
  const jpeg = photo ? await preparePhoto(photo, 'large') : null;
  return transact(ctx, async work => {
    const { db, now } = work;
    takeTurns(work, `visitors ${schoolId}`);
    const retried = await db
      .selectFrom('visitors')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .where('clientId', '=', details.clientId ?? null)
      .executeTakeFirst();
    if (retried) {
      return toVisitor(retried);
    }
    const barredFrom = await blockedStudentIds(work, schoolId, details.phone);
    const flagged = barredFrom.length > 0;
    if (flagged && !despiteBlock) {
      throw visitorProblems.visitor_blocked();
    }
    const expiresAt = after(now, PHOTO_LIFE);
    const photoId = jpeg && (await savePhoto(work, jpeg, { schoolId, expiresAt }));
    const visitor = await db
      .insertInto('visitors')
      .values({ ...details, schoolId, photoId, flagged, recordedBy: userId, inAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const entry = { schoolId, actorId: userId, details: { visitorId: visitor.id } };
    await audit(
      work,
      barredFrom.map(studentId => ({
        ...entry,
        studentId,
        action: 'visitor.admitted_despite_block',
      })),
    );
    return toVisitor(visitor);
  });
}

export async function checkOut({ db, now }: Reader, schoolId: string, visitorId: string) {
  const visitor = await db
    .updateTable('visitors')
    .set({ outAt: sql`coalesce(out_at, ${now})` })
    .where('id', '=', visitorId)
    .where('schoolId', '=', schoolId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return toVisitor(visitor);
}

export async function listVisitors(
  db: Db,
  schoolId: string,
  { show, cursor, limit }: QueryOf<typeof visitorsApi.list>,
) {
  const rows = await db
    .selectFrom('visitors')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where('outAt', show === 'inside' ? 'is' : 'is not', null)
    .where(olderThanCursor(cursor, 'inAt', 'id'))
    .orderBy('inAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.inAt, row.id], toVisitor);
}

export const visitExpiry: Sweep = {
  name: 'expire visits',
  everyMs: 6 * HOUR,
  run: ({ db, clock }) =>
    db.deleteFrom('visitors').where('inAt', '<', after(clock.now(), -VISIT_LIFE)).execute(),
};
