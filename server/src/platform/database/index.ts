import { Kysely } from 'kysely';
import type { Bus } from './bus';
import { openEmbedded, type EmbeddedTarget } from './embedded';
import { migrate } from './migrate';
import { camelCased } from './naming';
import { statementPool, type Engine } from './pool';
import { openPostgres } from './postgres';
import type { Tables } from './tables';
import { pipelinedOn, type Pipelined } from './transaction';

export type { Bus } from './bus';
export { isUnavailable } from './errors';

export type Db = Kysely<Tables>;
export type DatabaseTarget = { url: string } | EmbeddedTarget;

export interface Database {
  db: Db;
  pipelined: Pipelined;
  bus: Bus;
  close(): Promise<void>;
}

/**
 * Opens the database and brings it up to date.
 *
 * The embedded one has a single connection: inside a transaction, a query on `db` in place of the
 * transaction waits for itself until it times out.
 */
export async function openDatabase(target: DatabaseTarget): Promise<Database> {
  const database = await connectDatabase(target);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

export const openEngine = (target: DatabaseTarget): Promise<Engine> =>
  'url' in target ? openPostgres(target.url) : openEmbedded(target);

/** Opens the database as it is, for backing up and restoring. */
export async function connectDatabase(target: DatabaseTarget): Promise<Database> {
  const engine = await openEngine(target);
  const pool = statementPool(engine.pool);
  let closing: Promise<void> | undefined;
  return {
    db: new Kysely<Tables>(camelCased(pool)),
    pipelined: pipelinedOn(pool),
    bus: engine.bus,
    close: () => (closing ??= engine.close()),
  };
}
