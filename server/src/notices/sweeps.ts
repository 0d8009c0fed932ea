import { HOUR, SECOND, after } from '@school-safety/core/common';
import { NOTICE_LIFE } from '@school-safety/core/privacy';
import type { Sweep } from '../platform/feature';
import { queueTexts } from '../platform/sms/outbox';
import { anyOf } from '../platform/sql';
import { transact, type Work } from '../platform/work';

const TEXTED_AT_ONCE = 500;

/** Resolves to whether more may be due. */
async function textUnfetched(work: Work): Promise<boolean> {
  const due = await work.db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .leftJoin('schools', 'schools.id', 'notices.schoolId')
    .select(['notices.id', 'notices.sms', 'notices.schoolId', 'users.phone', 'schools.routineSms'])
    .select(['notices.subject', 'notices.data', 'notices.createdAt'])
    .where('smsDueAt', '<=', work.now)
    .orderBy('smsDueAt')
    .limit(TEXTED_AT_ONCE)
    .forUpdate('notices')
    .skipLocked()
    .execute();
  if (due.length === 0) {
    return false;
  }
  const texts = due.flatMap(({ id, sms, data, routineSms, ...delivery }) =>
    sms && (sms.lane !== 'routine' || routineSms !== false)
      ? [{ ...sms, ...delivery, noticeId: id, studentId: data.studentId }]
      : [],
  );
  queueTexts(work, texts);
  await work.db
    .updateTable('notices')
    .set(row => ({
      sms: null,
      smsDueAt: null,
      texted: row('id', '=', anyOf(texts.map(text => text.noticeId))).$castTo<boolean>(),
    }))
    .where('id', '=', anyOf(due.map(notice => notice.id)))
    .execute();
  return due.length === TEXTED_AT_ONCE;
}

export const smsFallback: Sweep = {
  name: 'text unfetched notices',
  everyMs: 5 * SECOND,
  async run(ctx) {
    let hasMore = true;
    while (hasMore && !ctx.closing.aborted) {
      hasMore = await transact(ctx, textUnfetched);
    }
  },
};

export const noticeExpiry: Sweep = {
  name: 'expire notices',
  everyMs: 6 * HOUR,
  run: ({ db, clock }) =>
    db.deleteFrom('notices').where('createdAt', '<', after(clock.now(), -NOTICE_LIFE)).execute(),
};
