import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Bus } from './bus';
import { openEmbedded, type EmbeddedTarget } from './embedded';
import { migrate } from './migrate';
import { statementPool } from './pool';
import { openPostgres } from './postgres';
import type { Tables } from './tables';

export type { Bus } from './bus';
export { isUnavailable } from './errors';

export type Db = Kysely<Tables>;
export type DatabaseTarget = { url: string } | EmbeddedTarget;

export interface Database {
  db: Db;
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
  const engine = 'url' in target ? await openPostgres(target.url) : await openEmbedded(target);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: statementPool(engine.pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= engine.close());
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, bus: engine.bus, close };
}
