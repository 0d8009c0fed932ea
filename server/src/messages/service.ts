import type { BodyOf, QueryOf } from '@school-safety/core/common';
import { messageProblems, type Message, type messagesApi } from '@school-safety/core/messages';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import { RECIPIENT_COLUMNS, recipientsById } from '../accounts/queries';
import { childrenOf } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Tables } from '../platform/database/tables';
import type { Caller } from '../platform/http/route';
import { readCursor, toPage } from '../platform/paging';
import type { Recipient } from '../platform/push/define-notice';
import { takeTurns } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { newMessage } from './notices';
import { partyOf, threadFor, toThread, type Party, type ThreadRow } from './threads';

type MessageRow = Selectable<Tables['messages']> & { senderName: string | null };

const toMessage = (row: MessageRow, readerId: string): Message => ({
  ...row,
  mine: row.senderId === readerId,
  at: row.at.toISOString(),
});

export async function readMessages(
  db: Db,
  party: Party,
  threadId: string,
  { cursor, limit }: QueryOf<typeof messagesApi.read>,
) {
  const thread = await threadFor(db, party, threadId);
  const rows = await db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.name as senderName')
    .where('threadId', '=', threadId)
    .where('position', '<', readCursor(cursor, z.int32()) ?? thread.lastPosition + 1)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(
    rows,
    limit,
    row => row.position,
    row => toMessage(row, party.userId),
  );
  return { ...page, thread: toThread(thread) };
}

async function recordRead(db: Db, threadId: string, userId: string, position: number) {
  await db
    .insertInto('threadReads')
    .values({ threadId, userId, position })
    .onConflict(conflict =>
      conflict
        .columns(['threadId', 'userId'])
        .doUpdateSet({ position: sql`greatest(thread_reads.position, excluded.position)` }),
    )
    .execute();
}

export async function markRead(db: Db, party: Party, threadId: string, position: number) {
  const { lastPosition } = await threadFor(db, party, threadId);
  await recordRead(db, threadId, party.userId, Math.min(position, lastPosition));
}

async function otherSideOf(work: Work, thread: ThreadRow): Promise<Recipient[]> {
  const { db } = work;
  if (thread.side === 'school') {
    const children = await childrenOf(work, thread.parentId);
    if (!children.some(({ id, kind }) => id === thread.studentId && kind === 'guardian')) {
      throw messageProblems.thread_closed();
    }
    return recipientsById(db, [thread.parentId]);
  }
  return thread.desk === 'admin'
    ? staffOf(db, thread.schoolId, ['admin'])
    : db
        .selectFrom('classTeachers')
        .innerJoin('users', 'users.id', 'classTeachers.userId')
        .select(RECIPIENT_COLUMNS)
        .where('classId', '=', thread.classId)
        .execute();
}

export function sendMessage(
  ctx: Context,
  caller: Caller,
  threadId: string,
  body: BodyOf<typeof messagesApi.send>,
): Promise<Message> {
  const { userId: senderId, name: senderName } = caller;
  return transact(ctx, async work => {
    const { db, now } = work;
    takeTurns(work, `thread ${threadId}`);
    const thread = await threadFor(db, await partyOf(work, caller), threadId);
    const retried = await db
      .selectFrom('messages')
      .selectAll()
      .where(row => row.and({ senderId, threadId, clientId: body.clientId }))
      .executeTakeFirst();
    if (retried) {
      return toMessage({ ...retried, senderName }, senderId);
    }
    const readers = await otherSideOf(work, thread);
    const position = thread.lastPosition + 1;
    const message = await db
      .insertInto('messages')
      .values({ ...body, threadId, senderId, position, at: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .updateTable('threads')
      .set({ lastPosition: position, lastAt: now })
      .where('id', '=', threadId)
      .execute();
    await recordRead(db, threadId, senderId, position);
    const { schoolId, studentId, studentName: child } = thread;
    newMessage(
      work,
      readers.filter(reader => reader.userId !== senderId),
      { sender: senderName ?? caller.phone, child },
      { schoolId, studentId, threadId },
    );
    return toMessage({ ...message, senderName }, senderId);
  });
}
