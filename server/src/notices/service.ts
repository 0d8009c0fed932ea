import { SECOND, type QueryOf } from '@school-safety/core/common';
import type { Notice, noticesApi } from '@school-safety/core/notices';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { batched } from '../platform/batched';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { compiledOnce } from '../platform/database/compiled-once';
import { readCursor, toPage } from '../platform/paging';
import { inboxTopic } from '../platform/push/inbox-gateway';
import { idList } from '../platform/sql';

const NOTICES_PER_POLL = 100;

const noticesOf = (db: Db, userId: string | RawBuilder<string>) =>
  db
    .selectFrom('notices')
    .select(['id', 'position', 'title', 'body', 'data', 'createdAt'])
    .where('userId', '=', userId);

const toNotice = ({
  id,
  title,
  body,
  data,
  createdAt,
}: Omit<Notice, 'at'> & { createdAt: Date }) => ({
  id,
  title,
  body,
  data,
  at: createdAt.toISOString(),
});

const unfetchedOf = compiledOnce((db, userIds: string[]) =>
  db
    .selectFrom(
      sql<{ reader: string; turn: number }>`(
        select * from unnest(${idList(userIds)}) with ordinality as readers (reader, turn))`.as(
        'readers',
      ),
    )
    .crossJoinLateral(
      noticesOf(db, sql`reader`)
        .where('fetchedAt', 'is', null)
        .orderBy('position')
        .limit(sql.lit(NOTICES_PER_POLL))
        .as('notice'),
    )
    .select('turn')
    .selectAll('notice')
    .orderBy('position'),
);

const waitingFor = batched(
  async ({ db }, userIds: string[]) => {
    const rows = await unfetchedOf(db, userIds);
    const inboxes = userIds.map((): Notice[] => []);
    rows.forEach(row => inboxes[row.turn - 1]?.push(toNotice(row)));
    return inboxes;
  },
  { shared: 5 },
);

export async function pollInbox(
  ctx: Context,
  userId: string,
  waitSeconds: number,
): Promise<Notice[]> {
  const readWaiting = () => waitingFor(ctx, userId);
  if (waitSeconds === 0 || ctx.closing.aborted) {
    return readWaiting();
  }
  let settle: (hasNews: boolean) => void;
  const woken = new Promise<boolean>(resolve => (settle = resolve));
  const giveUp = () => settle(false);
  // Listening starts before the first read, so that a notice between the two is not missed.
  const stops = [
    ctx.bus.subscribe(inboxTopic(userId), () => settle(true)),
    ctx.closing.onAbort(giveUp),
  ];
  const timer = setTimeout(giveUp, waitSeconds * SECOND);
  try {
    const waiting = await readWaiting();
    return waiting.length === 0 && (await woken) ? await readWaiting() : waiting;
  } finally {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  }
}

/** A notice that is being changed is left as it is: the next poll brings it again. */
export const acknowledge = batched(
  async ({ db, clock }, receipts: { userId: string; ids: string[] }[]) => {
    const userIds = receipts.flatMap(({ userId, ids }) => ids.map(() => userId));
    const noticeIds = receipts.flatMap(({ ids }) => ids);
    await sql`
      update notices set fetched_at = ${clock.now()}, sms = null, sms_due_at = null
      where id = any(array(
        select notice.id from unnest(${idList(userIds)}, ${idList(noticeIds)}) as given (reader, id),
          lateral (
            select id from notices where id = given.id and user_id = reader and fetched_at is null
            for no key update skip locked) as notice))`.execute(db);
    return receipts.map(() => undefined);
  },
  { shared: 20 },
);

export async function listHistory(
  db: Db,
  userId: string,
  { cursor, limit }: QueryOf<typeof noticesApi.history>,
) {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await noticesOf(db, userId)
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => row.position, toNotice);
}

const textsWaitingFor = (db: Db, userId: string) =>
  db
    .deleteFrom('smsOutbox')
    .where('phone', 'in', db.selectFrom('users').select('phone').where('id', '=', userId));

/** Takes back all that a person was told of a child, with any text still waiting. */
export async function withdrawNotices(db: Db, userId: string, studentId: string): Promise<void> {
  await db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where(sql`data ->> 'studentId'`, '=', studentId)
    .execute();
  await textsWaitingFor(db, userId).where('studentId', '=', studentId).execute();
}

/** Takes back what a school told someone who has left its staff, except as a family there. */
export async function withdrawStaffNotices(db: Db, userId: string, schoolId: string) {
  const ownChildren = sql`(
    select student_id::text from guardianships
    where user_id = ${userId} and school_id = ${schoolId} and status = 'active')`;
  const isOfAnotherChild = (studentId: string) =>
    sql<boolean>`${sql.raw(studentId)} not in ${ownChildren}`;
  await db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where('schoolId', '=', schoolId)
    .where(isOfAnotherChild(`data ->> 'studentId'`))
    .execute();
  await textsWaitingFor(db, userId)
    .where('schoolId', '=', schoolId)
    .where(isOfAnotherChild('student_id::text'))
    .execute();
}
