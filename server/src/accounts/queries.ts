import { sql } from 'kysely';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Recipient } from '../platform/push/define-notice';
import { anyOf, notFound } from '../platform/sql';

/** The columns of a `Recipient`, for any query that joins `users`. */
export const RECIPIENT_COLUMNS = ['users.id as userId', 'users.phone', 'users.language'] as const;

/** The user id of each E.164 number, making a row for any that has none. */
export async function userIdsOf(
  { db, now }: Reader,
  phones: string[],
): Promise<Map<string, string>> {
  await db
    .insertInto('users')
    .columns(['phone', 'createdAt'])
    // Sorted, so that two imports that share numbers cannot deadlock.
    .expression(sql`select distinct unnest(${phones}::text[]), ${now}::timestamptz order by 1`)
    .onConflict(conflict => conflict.column('phone').doNothing())
    .execute();
  const users = await db
    .selectFrom('users')
    .select(['id', 'phone'])
    .where('phone', '=', anyOf(phones))
    .execute();
  return new Map(users.map(user => [user.phone, user.id]));
}

/** It locks no known account: that would hold up, or deadlock with, every notice to the person. */
export async function userIdOf(reader: Reader, phone: string): Promise<string> {
  const userId = (await userIdsOf(reader, [phone])).get(phone);
  if (!userId) {
    throw notFound();
  }
  return userId;
}

export const recipientsById = (db: Db, userIds: string[]): Promise<Recipient[]> =>
  db.selectFrom('users').select(RECIPIENT_COLUMNS).where('id', '=', anyOf(userIds)).execute();
