import type { Problem } from '@school-safety/core/common';
import { commonProblems } from '@school-safety/core/common';
import { sql, type RawBuilder } from 'kysely';
import type { Work } from './work';

/** For `.where(column, '=', anyOf(ids))`: one parameter however long, or empty, the list is. */
export const anyOf = <Value extends string>(values: readonly Value[]): RawBuilder<Value> =>
  sql`any(${values})`;

/**
 * A list of ids for a statement that runs all the time. Shown the list, PostgreSQL would plan the
 * statement anew at each run, which costs more than running it.
 */
export const idList = (ids: readonly string[]): RawBuilder<string[]> =>
  sql`(select ${ids}::uuid[])::uuid[]`;

export const anyId = (ids: readonly string[]): RawBuilder<string> => sql`any(${idList(ids)})`;

/**
 * A value that the planner takes for an average one. Shown today or a new school, which its
 * statistics have not met, it expects one row, and compares every student with every other.
 */
export const asAverage = (value: string, type: 'uuid' | 'date'): RawBuilder<string> =>
  sql`(select ${value}::${sql.raw(type)})`;

/** Splits rows so that one insert stays under PostgreSQL's limit on parameters. */
export const chunksOf = <Row>(rows: readonly Row[], size = 1000): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );

/** A LIKE pattern in which the user's text stays text. */
export const containing = (typed: string): string => `%${typed.replace(/[\\%_]/g, '\\$&')}%`;

/** For `.executeTakeFirstOrThrow(notFound)`. */
export const notFound = (): Problem => commonProblems.not_found();

/** For `.catch(...)`: turns the violation of a named constraint into the user's error. */
export const onViolation =
  (problems: Record<string, () => Problem>) =>
  (error: { constraint?: string }): never => {
    throw problems[error.constraint ?? '']?.() ?? error;
  };

/** Makes transactions that name the same subject take turns, without locking any row. */
export function takeTurns({ send }: Work, subject: string): void {
  send(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
}
