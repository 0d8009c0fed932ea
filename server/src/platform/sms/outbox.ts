import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND, after } from '@school-safety/core/common';
import { sql, type Selectable } from 'kysely';
import { readerOf, type Context } from '../context';
import type { Tables } from '../database/tables';
import type { Sweep } from '../feature';
import { countUses } from '../rate-limit';
import { anyOf, chunksOf } from '../sql';
import type { Work } from '../work';
import { SmsRefused, type SmsContent, type SmsLane } from './sender';

export interface Text extends SmsContent {
  phone: string;
  lane: SmsLane;
  schoolId?: string | null;
  /** The child and the notice's subject, by which a removal or a correction stops the text. */
  studentId?: string;
  subject?: string | null;
  /** When it happened, if not now. Old news is dropped, as it would read like today's. */
  createdAt?: Date;
}

type Queued = Selectable<Tables['smsOutbox']>;

const WORTH_SENDING_FOR: Record<SmsLane, number> = {
  signIn: 5 * MINUTE,
  pickupCode: 2 * HOUR,
  safety: 12 * HOUR,
  routine: 6 * HOUR,
};
const DAILY_LIMIT_PER_NUMBER = { signIn: 30, pickupCode: 60, safety: 500 };
const SENT_AT_ONCE = 50;
// Longer than a sender may take, so that no other process picks up a text in flight.
const LEASE = MINUTE;

export function queueTexts(work: Omit<Work, 'push'>, texts: Text[]): void {
  const rows = texts.map(({ templateId, variables, text, createdAt = work.now, ...delivery }) => {
    const { phone, lane, schoolId, studentId, subject } = delivery;
    const id = randomUUID();
    const sealedMessage = work.keys.seal(JSON.stringify({ templateId, variables, text }), id);
    const expiresAt = after(createdAt, WORTH_SENDING_FOR[lane]);
    return {
      id,
      phone,
      lane,
      schoolId,
      studentId,
      subject,
      sealedMessage,
      dueAt: work.now,
      expiresAt,
    };
  });
  for (const chunk of chunksOf(rows)) {
    work.send(work.db.insertInto('smsOutbox').values(chunk));
  }
  for (const routine of new Set(rows.map(row => row.lane === 'routine'))) {
    work.afterCommit(ctx => startSending(ctx, routine));
  }
}

// Routine texts have a loop of their own, so that a slow gateway never holds a code behind them.
function startSending(ctx: Context, routine: boolean): void {
  ctx.background.run(`send ${routine ? 'routine' : 'urgent'} texts`, () => sendDue(ctx, routine));
}

export const smsRetries: Sweep = {
  name: 'retry texts',
  everyMs: 5 * SECOND,
  run: async ctx => [false, true].forEach(routine => startSending(ctx, routine)),
};

async function sendDue(ctx: Context, routine: boolean): Promise<void> {
  while (!ctx.closing.aborted) {
    const claimed = await claim(ctx, routine);
    if (claimed.length === 0) {
      return;
    }
    const overLimit = await countAgainstLimits(ctx, claimed);
    const settled = await Promise.all(
      claimed.map(text => trySending(ctx, text, overLimit.has(text))),
    );
    const ids = claimed.filter((_, index) => settled[index]).map(text => text.id);
    await ctx.db.deleteFrom('smsOutbox').where('id', '=', anyOf(ids)).execute();
  }
}

function claim({ db, clock }: Context, routine: boolean): Promise<Queued[]> {
  const now = clock.now();
  return db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('smsOutbox')
          .select('id')
          .where(sql`(lane = 'routine')`, '=', routine)
          .where('dueAt', '<=', now)
          .orderBy('dueAt')
          .limit(SENT_AT_ONCE)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('smsOutbox')
    .from('due')
    .whereRef('due.id', '=', 'smsOutbox.id')
    .set({ dueAt: after(now, LEASE), attempts: sql`attempts + 1` })
    .returningAll('smsOutbox')
    .execute();
}

const limitOf = (ctx: Context, { lane, phone, schoolId }: Queued) =>
  lane === 'routine'
    ? { lane, count: ctx.routineSmsDailyCap, subject: schoolId ?? phone }
    : { lane, count: DAILY_LIMIT_PER_NUMBER[lane], subject: phone };

/**
 * Counts the texts on their first try, and resolves to those past their daily limit. Each limit is
 * counted once and in turn: a school's texts would otherwise fill the pool, queueing for one row.
 */
async function countAgainstLimits(ctx: Context, claimed: Queued[]): Promise<Set<Queued>> {
  const reader = readerOf(ctx);
  const groups = new Map<string, ReturnType<typeof limitOf> & { texts: Queued[] }>();
  for (const text of claimed.filter(each => each.attempts === 1 && each.expiresAt > reader.now)) {
    const limit = limitOf(ctx, text);
    const key = `${limit.lane} ${limit.subject}`;
    groups.set(key, { ...limit, texts: [...(groups.get(key)?.texts ?? []), text] });
  }
  const overLimit = new Set<Queued>();
  for (const { lane, count, subject, texts } of groups.values()) {
    const limit = { name: `sms ${lane}`, count, windowMs: DAY };
    const usedBefore = (await countUses(reader, limit, subject, texts.length)).count - texts.length;
    texts.slice(Math.max(0, count - usedBefore)).forEach(text => overLimit.add(text));
  }
  return overLimit;
}

/** Resolves to whether the text is finished with, sent or not. */
async function trySending(ctx: Context, queued: Queued, isOverLimit: boolean): Promise<boolean> {
  const { id, phone, lane, attempts } = queued;
  const drop = (reason: string) => {
    ctx.log.warn({ id, lane, reason }, 'text dropped');
    return true;
  };
  if (queued.expiresAt <= ctx.clock.now()) {
    return drop('expired');
  }
  if (isOverLimit) {
    return drop('daily limit');
  }
  try {
    const content: SmsContent = JSON.parse(ctx.keys.open(queued.sealedMessage, id).toString());
    await ctx.smsSender.send({ id, phone, ...content });
    return true;
  } catch (error) {
    if (error instanceof SmsRefused) {
      return drop('refused');
    }
    ctx.log.warn({ id, lane, attempts }, 'text will be retried');
    const dueAt = after(ctx.clock.now(), Math.min(2 ** attempts * SECOND, 5 * MINUTE));
    await ctx.db.updateTable('smsOutbox').set({ dueAt }).where('id', '=', id).execute();
    return false;
  }
}
