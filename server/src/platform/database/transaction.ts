import {
  CompiledQuery,
  DummyDriver,
  Transaction,
  type ConnectionProvider,
  type QueryExecutor,
} from 'kysely';
import type { Db } from '.';
import { camelCased } from './naming';

/**
 * Sends a statement whose answer nobody needs, and does not wait. Later statements see its effect,
 * and the transaction fails with its error.
 */
export type Send = (statement: { compile(db: Db): CompiledQuery }) => void;

const [BEGIN, COMMIT, ROLLBACK] = [
  CompiledQuery.raw('begin'),
  CompiledQuery.raw('commit'),
  CompiledQuery.raw('rollback'),
];

// Kysely asks for these, but a transaction runs its statements through the executor alone.
const config = camelCased({ connect: () => Promise.reject(), end: async () => undefined });
const unused = { config, dialect: config.dialect, driver: new DummyDriver() };

const through = (executor: QueryExecutor, provider: ConnectionProvider): Db =>
  new Transaction({ ...unused, executor: executor.withConnectionProvider(provider) });

/**
 * A transaction in which no statement waits for the answer to the one before, as in Kysely's own:
 * on a busy process each wait is a turn of the event loop. They run in the order of their calls.
 */
export function pipelined<Result>(
  pool: Db,
  job: (db: Db, send: Send) => Promise<Result>,
): Promise<Result> {
  const executor = pool.getExecutor();
  return executor.provideConnection(async connection => {
    let isOpen = true;
    const db = through(executor, {
      // A job that failed may have a branch still running, and the connection is no longer its own.
      provideConnection: use =>
        isOpen ? use(connection) : Promise.reject(new Error('The transaction has ended')),
    });
    let failure: unknown;
    const note = (error: unknown) => void (failure ??= error);

    connection.executeQuery(BEGIN).catch(note);
    try {
      const result = await job(db, statement => {
        db.executeQuery(statement.compile(db)).catch(note);
      });
      isOpen = false;
      const { rows } = await connection.executeQuery<{ command: string }>(COMMIT);
      if (rows[0]?.command !== 'COMMIT') {
        throw new Error('A statement failed, so the transaction was rolled back');
      }
      return result;
    } catch (error) {
      isOpen = false;
      // Only a lost connection refuses this, and the pool drops such a one.
      await connection.executeQuery(ROLLBACK).catch(() => undefined);
      throw failure ?? error;
    }
  });
}
