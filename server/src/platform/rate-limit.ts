import { MINUTE, after, commonProblems } from '@school-safety/core/common';
import { sql } from 'kysely';
import type { Reader } from './context';
import type { Sweep } from './feature';

export interface RateLimit {
  name: string;
  count: number;
  windowMs: number;
}

/**
 * Counts uses in the database, so that a limit holds across processes, and returns the count so
 * far. A count made inside a transaction is undone if that transaction fails.
 */
export async function countUses(
  { db, keys, now }: Reader,
  limit: RateLimit,
  subject: string,
  uses = 1,
): Promise<{ count: number; resetsAt: Date }> {
  const resetsAt = after(now, limit.windowMs);
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  return db
    .insertInto('rateLimits')
    .values({ key: keys.digest(limit.name, subject), count: uses, resetsAt })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 0 else rate_limits.count end + excluded.count`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function enforceLimit(
  reader: Reader,
  limit: RateLimit,
  subject: string,
  problem = commonProblems.rate_limited,
): Promise<void> {
  const { count, resetsAt } = await countUses(reader, limit, subject);
  if (count > limit.count) {
    const minutes = Math.ceil((resetsAt.getTime() - reader.now.getTime()) / MINUTE);
    throw problem({ values: { minutes } });
  }
}

export async function resetLimit({ db, keys }: Reader, limit: RateLimit, subject: string) {
  await db.deleteFrom('rateLimits').where('key', '=', keys.digest(limit.name, subject)).execute();
}

export const rateLimitExpiry: Sweep = {
  name: 'expire rate limits',
  everyMs: 10 * MINUTE,
  run: ({ db, clock }) =>
    db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute(),
};
