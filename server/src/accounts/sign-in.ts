import { SIGN_IN_CODE_LENGTH, accountProblems } from '@school-safety/core/accounts';
import { DAY, HOUR, MINUTE, SECOND, after, type Language } from '@school-safety/core/common';
import { readerOf, type Context } from '../platform/context';
import { randomDigits } from '../platform/random-codes';
import { enforceLimit, resetLimit } from '../platform/rate-limit';
import { queueTexts } from '../platform/sms/outbox';
import { defineSms } from '../platform/sms/template';
import { transact, type Work } from '../platform/work';
import { holdIfDormant } from '../privacy/dormancy';
import { readMe } from './profile';
import { startSession } from './sessions';

const CODE_LIFE = 5 * MINUTE;
const REQUESTS_PER_NUMBER = { name: 'code requests', count: 10, windowMs: HOUR };
// A whole school may sign in from behind one address on its first morning.
const REQUESTS_PER_ADDRESS = { name: 'code requests by address', count: 10_000, windowMs: HOUR };
// Texts abroad are dear, and are how a fraudster would earn from asking for them.
const REQUESTS_ABROAD = { name: 'code requests abroad', count: 500, windowMs: DAY };
// Counted for the number, not the code, so that asking for a new code buys no more guesses.
const GUESS_LIMITS = [
  { name: 'code guesses', count: 5, windowMs: 15 * MINUTE },
  { name: 'code guesses in a day', count: 20, windowMs: DAY },
];

const signInText = defineSms('sign_in_code', {
  en: '{{code}} is your School Safety sign-in code. Do not share it with anyone.',
  hi: '{{code}} आपका School Safety साइन-इन कोड है। इसे किसी को न बताएँ।',
  bn: '{{code}} আপনার School Safety সাইন-ইন কোড। এটি কাউকে জানাবেন না।',
});

export async function requestCode(
  ctx: Context,
  { phone, language }: { phone: string; language?: Language },
  address: string,
) {
  await enforceLimit(readerOf(ctx), REQUESTS_PER_ADDRESS, address);
  await enforceLimit(readerOf(ctx), REQUESTS_PER_NUMBER, phone);
  if (!phone.startsWith('+91')) {
    await enforceLimit(readerOf(ctx), REQUESTS_ABROAD, 'all');
  }
  const code = randomDigits(SIGN_IN_CODE_LENGTH);
  await transact(ctx, async work => {
    const pending = {
      codeHash: work.keys.digest(phone, code),
      language: language ?? null,
      expiresAt: after(work.now, CODE_LIFE),
    };
    await work.db
      .insertInto('signInCodes')
      .values({ phoneHash: work.keys.digest('sign-in', phone), ...pending })
      .onConflict(conflict => conflict.column('phoneHash').doUpdateSet(pending))
      .execute();
    queueTexts(work, [{ phone, lane: 'signIn', ...signInText(language ?? 'en', { code }) }]);
  });
  return { phone, expiresInSeconds: CODE_LIFE / SECOND };
}

export async function verifyCode(ctx: Context, { phone, code }: { phone: string; code: string }) {
  for (const limit of GUESS_LIMITS) {
    await enforceLimit(readerOf(ctx), limit, phone, accountProblems.sign_in_locked);
  }
  return transact(ctx, async work => {
    const pending = await work.db
      .deleteFrom('signInCodes')
      .where('phoneHash', '=', work.keys.digest('sign-in', phone))
      .where('expiresAt', '>', work.now)
      .returningAll()
      .executeTakeFirstOrThrow(() => accountProblems.sign_in_code_expired());
    if (pending.codeHash !== work.keys.digest(phone, code)) {
      // Throwing rolls back the deletion, so the right code still works.
      ctx.log.warn({ number: pending.phoneHash }, 'wrong sign-in code');
      throw accountProblems.sign_in_code_wrong();
    }
    for (const limit of GUESS_LIMITS) {
      await resetLimit(work, limit, phone);
    }
    const userId = await welcome(work, phone, pending.language);
    ctx.log.info({ userId }, 'signed in');
    return { ...(await startSession(work, userId)), user: await readMe(work, userId) };
  });
}

async function welcome(work: Work, phone: string, language: Language | null): Promise<string> {
  const { db, now } = work;
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (known) {
    await holdIfDormant(work, known);
  }
  const arrival = known?.registeredAt
    ? { lastSeenAt: now }
    : { lastSeenAt: now, registeredAt: now, language: language ?? 'en' };
  const user = await db
    .insertInto('users')
    .values({ phone, createdAt: now, ...arrival })
    .onConflict(conflict => conflict.column('phone').doUpdateSet(arrival))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
