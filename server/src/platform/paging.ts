import { commonProblems, id, instant } from '@school-safety/core/common';
import { sql } from 'kysely';
import { z } from 'zod';

/** Cuts rows, fetched with `limit + 1`, to a page whose cursor holds the last row's sort key. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): { items: Item[]; nextCursor: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  try {
    return cursor ? key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : undefined;
  } catch {
    throw commonProblems.invalid_request({ fields: [{ path: 'cursor', message: 'invalid' }] });
  }
}

const timeAndId = z.tuple([instant, id]);

/** For a list that runs newest first: the rows after a cursor made of `[time, id]`. */
export function olderThanCursor(cursor: string | undefined, timeColumn: string, idColumn: string) {
  const key = readCursor(cursor, timeAndId);
  return key
    ? sql<boolean>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${key[0]}, ${key[1]})`
    : sql<boolean>`true`;
}
