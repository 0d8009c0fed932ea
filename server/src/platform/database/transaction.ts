import { CompiledQuery, Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Db } from '.';
import { camelCased } from './naming';
import type { Tables } from './tables';

/**
 * Sends a statement whose answer nobody needs, and does not wait. Later statements see its effect,
 * and the transaction fails with its error.
 */
export type Send = (statement: { compile(db: Db): CompiledQuery }) => void;

export type Pipelined = <Result>(job: (db: Db, send: Send) => Promise<Result>) => Promise<Result>;

const [BEGIN, COMMIT, ROLLBACK] = [
  CompiledQuery.raw('begin'),
  CompiledQuery.raw('commit'),
  CompiledQuery.raw('rollback'),
];

/** A Kysely that runs every statement on one connection, until a statement ends the transaction. */
async function borrow(connection: PostgresPoolClient): Promise<Db> {
  let isOpen = true;
  function query(text: string, values: unknown[]) {
    // A job that failed may have a branch still running, and the connection is no longer its own.
    if (!isOpen) return Promise.reject(new Error('The transaction has ended'));
    isOpen = text !== COMMIT.sql && text !== ROLLBACK.sql;
    return connection.query(text, values);
  }
  const lent = { query: query as PostgresPoolClient['query'], release: () => undefined };
  const db = new Kysely<Tables>(camelCased({ connect: async () => lent, end: async () => {} }));
  // Kysely starts at its first use, which would let a later statement overtake the first.
  await db.connection().execute(async () => undefined);
  return db;
}

/**
 * Transactions in which no statement waits for the answer to the one before, as in Kysely's own:
 * on a busy process each wait is a turn of the event loop. They run in the order of their calls.
 */
export const pipelinedOn =
  (pool: PostgresPool): Pipelined =>
  async job => {
    const connection = await pool.connect();
    const db = await borrow(connection);
    let failure: unknown;
    const note = (error: unknown) => void (failure ??= error);

    db.executeQuery(BEGIN).catch(note);
    try {
      const result = await job(db, statement => {
        db.executeQuery(statement.compile(db)).catch(note);
      });
      const { rows } = await db.executeQuery<{ command: string }>(COMMIT);
      if (rows[0]?.command !== 'COMMIT') {
        throw new Error('A statement failed, so the transaction was rolled back');
      }
      return result;
    } catch (error) {
      // Refused only after a commit or on a lost connection, and either has ended the transaction.
      await db.executeQuery(ROLLBACK).catch(() => undefined);
      throw failure ?? error;
    } finally {
      connection.release();
    }
  };
