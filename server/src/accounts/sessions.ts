import type { Tokens } from '@school-safety/core/accounts';
import { DAY, HOUR, MINUTE, after, commonProblems } from '@school-safety/core/common';
import { batched } from '../platform/batched';
import { readerOf, type Context, type Reader } from '../platform/context';
import { compiledOnce } from '../platform/database/compiled-once';
import type { Sweep } from '../platform/feature';
import type { Caller } from '../platform/http/route';
import { anyId } from '../platform/sql';
import { transact } from '../platform/work';
import { readToken, signToken, type Claims } from './tokens';

const ACCESS_LIFE = 15 * MINUTE;
// Long, since someone who keeps the app only for an SOS must not meet a sign-in on that day.
const IDLE_LIFE = 365 * DAY;
const LONGEST_LIFE = 3 * IDLE_LIFE;

const issueTokens = (reader: Reader, claims: Claims): Tokens => ({
  accessToken: signToken(reader, claims, 'access', ACCESS_LIFE),
  refreshToken: signToken(reader, claims, 'refresh', IDLE_LIFE),
});

export async function startSession(reader: Reader, userId: string): Promise<Tokens> {
  const { db, now } = reader;
  const session = await db
    .insertInto('sessions')
    .values({ userId, createdAt: now, expiresAt: after(now, IDLE_LIFE) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(reader, { sid: session.id, gen: 0 });
}

/**
 * An old refresh token ends its session, since two parties must hold it. The exception is the one
 * before the newest while the newest pair is unused: that is a reply lost on a bad network.
 */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const { sid, gen } = readToken(readerOf(ctx), refreshToken, 'refresh');
  const isRenewed = await transact(ctx, async ({ db, now }) => {
    const session = await db
      .updateTable('sessions')
      .set({ generation: gen + 1, usedGeneration: gen, expiresAt: after(now, IDLE_LIFE) })
      .where('id', '=', sid)
      .where('usedGeneration', '<=', gen)
      .where('createdAt', '>', after(now, -LONGEST_LIFE))
      .returning('userId')
      .executeTakeFirst();
    if (session) {
      await db
        .updateTable('users')
        .set({ lastSeenAt: now })
        .where('id', '=', session.userId)
        .execute();
    } else {
      await db.deleteFrom('sessions').where('id', '=', sid).execute();
    }
    return session !== undefined;
  });
  if (!isRenewed) {
    ctx.log.warn({ sessionId: sid }, 'stale refresh token ended its session');
    throw commonProblems.unauthenticated();
  }
  return issueTokens(readerOf(ctx), { sid, gen: gen + 1 });
}

const sessionsById = compiledOnce((db, ids: string[]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('staff', 'staff.userId', 'users.id')
    .leftJoin('schools', 'schools.id', 'staff.schoolId')
    .select(['sessions.id', 'sessions.usedGeneration', 'sessions.userId', 'users.phone'])
    .select(['users.name', 'users.language', 'staff.schoolId', 'staff.role', 'schools.timeZone'])
    .where('sessions.id', '=', anyId(ids)),
);

const readSession = batched(async ({ db }, ids: string[]) => {
  const rows = await sessionsById(db, ids);
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => byId.get(id));
});

export async function authenticate(ctx: Context, accessToken: string): Promise<Caller> {
  const { sid, gen } = readToken(readerOf(ctx), accessToken, 'access');
  const row = await readSession(ctx, sid);
  if (!row) {
    throw commonProblems.unauthenticated();
  }
  if (row.usedGeneration < gen) {
    await ctx.db
      .updateTable('sessions')
      .set({ usedGeneration: gen })
      .where('id', '=', sid)
      .where('usedGeneration', '<', gen)
      .execute();
  }
  const { userId, phone, name, language, schoolId, role, timeZone } = row;
  const staff = schoolId && role && timeZone ? { schoolId, role, timeZone } : null;
  return { userId, sessionId: sid, phone, name, language, staff };
}

export async function endSessions(ctx: Context, caller: Caller, everywhere: boolean) {
  await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', caller.userId)
    .$if(!everywhere, query => query.where('id', '=', caller.sessionId))
    .execute();
}

export const sessionExpiry: Sweep = {
  name: 'expire sessions and sign-in codes',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
  },
};
