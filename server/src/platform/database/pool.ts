import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Bus } from './bus';
import { DatabaseUnavailableError } from './errors';

/** A running database, embedded or not. Both are reached through `pg`, so they behave alike. */
export interface Engine {
  pool: pg.Pool;
  bus: Bus;
  close(): Promise<void>;
}

const MAX_PREPARED_PER_CONNECTION = 1000;
const MAX_PREPARED_PARAMETERS = 48;
/** SQLSTATE classes: connection exception, and the server shutting down or starting. */
const CONNECTION_LOST = /^(08|57P0)/;

const TEXT_ARRAY: number = 1009;
const INT8_ARRAY: number = 1016;
const DATE_ARRAY: number = 1182;
const parseTextArray: (text: string) => (string | null)[] = pg.types.getTypeParser(TEXT_ARRAY);

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(INT8_ARRAY, text => parseTextArray(text).map(n => (n === null ? n : +n)));
// As a Date, a day would shift with the time zone of the process.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, parseTextArray);

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ types, pipeline: true, ...config });
  // The pool has already dropped the idle connection that failed; the next query opens another.
  pool.on('error', () => undefined);
  return pool;
}

/** Gives Kysely connections that prepare each statement once and name a lost connection as such. */
export function statementPool(pool: pg.Pool): PostgresPool {
  const connections = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      const connection = connections.get(client) ?? preparing(client);
      connections.set(client, connection);
      return connection;
    },
    end: () => pool.end(),
  };
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  const { stream } = client.connection;
  let lost = false;
  client.on('error', () => (lost = true));

  function nameOf(text: string, values: unknown[]): string | undefined {
    // Text without parameters may hold several statements; a long list of rows rarely repeats.
    if (values.length === 0 || values.length > MAX_PREPARED_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MAX_PREPARED_PER_CONNECTION) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  function explain(error: Error): Error {
    const isFromDatabase = error instanceof pg.DatabaseError;
    lost ||= isFromDatabase && CONNECTION_LOST.test(error.code ?? '');
    const explained = lost ? new DatabaseUnavailableError(error) : error;
    // The database never heard of this statement, and would run a commit that is sent after it.
    if (!isFromDatabase) {
      lost = true;
      stream.destroy();
    }
    return explained;
  }

  const query = (text: string, values: unknown[]) =>
    new Promise((resolve, reject) => {
      // Statements that are sent together leave in one write.
      stream.cork();
      process.nextTick(() => stream.uncork());
      // Given an object in place of the text, `pg` makes a slow copy of it.
      const statement = new pg.Query(text, values, (error, result) =>
        error ? reject(explain(error)) : resolve(result),
      );
      client.query(Object.assign(statement, { name: nameOf(text, values) }));
    });

  return {
    // Kysely's other overload takes a cursor, which nothing here uses.
    query: query as unknown as PostgresPoolClient['query'],
    // A full connection is replaced, so that one-off statements cannot crowd out the busy ones.
    release: (discard?: boolean) =>
      client.release(discard || lost || names.size >= MAX_PREPARED_PER_CONNECTION),
  };
}
