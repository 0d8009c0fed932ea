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
  const pool = new pg.Pool({ types, ...config });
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

  async function query(text: string, values: unknown[]) {
    try {
      return await client.query({ text, values, name: nameOf(text, values) });
    } catch (error) {
      lost ||= error instanceof pg.DatabaseError && CONNECTION_LOST.test(error.code ?? '');
      throw lost ? new DatabaseUnavailableError(error) : error;
    }
  }

  return {
    // Kysely's other overload takes a cursor, which nothing here uses.
    query: query as unknown as PostgresPoolClient['query'],
    // A full connection is replaced, so that one-off statements cannot crowd out the busy ones.
    release: (discard?: boolean) =>
      client.release(discard || lost || names.size >= MAX_PREPARED_PER_CONNECTION),
  };
}
