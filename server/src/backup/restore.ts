import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { isKnownMigration, migrate } from '../platform/database/migrate';
import { OperatorError } from '../platform/operator-error';
import { lastMigration, listForeignKeys, listTables, quoted, type Table } from './catalog';
import type { Backup } from './read';

/**
 * Loads a backup into an empty database, whole or not at all, then upgrades it.
 * `beforeCommit` runs once every row has been read and checked. Returns the number of rows.
 */
export async function restoreBackup(
  db: Db,
  backup: Backup,
  beforeCommit?: () => Promise<unknown>,
): Promise<number> {
  if (!isKnownMigration(backup.migration)) {
    throw new OperatorError('This backup was made by a newer release. Upgrade, then restore it.');
  }
  const existing = await listTables(db);
  if (await holdsRows(db, existing)) throw notEmpty();
  if (existing.length > 0 && (await lastMigration(db)) > backup.migration) throw notEmpty();

  await migrate(db, backup.migration);
  const count = await db.transaction().execute(async trx => {
    const tables = await listTables(trx);
    const loaded = await withoutLinksOrTriggers(trx, tables, () => load(trx, tables, backup));
    await beforeCommit?.();
    return loaded;
  });
  await migrate(db);
  await sql`analyze`.execute(db);
  return count;
}

const notEmpty = () =>
  new OperatorError(
    'This database is already in use, and restore never overwrites. ' +
      'Point DATA_DIR at a new folder, or DATABASE_URL at a new database.',
  );

async function holdsRows(db: Db, tables: Table[]): Promise<boolean> {
  for (const { name } of tables) {
    const { rows } = await sql`select 1 from ${quoted(name)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Tables refer to each other in circles. Adding the keys back checks every row against them. */
async function withoutLinksOrTriggers<T>(trx: Db, tables: Table[], work: () => Promise<T>) {
  const links = await listForeignKeys(trx);
  const alter = (table: string, change: unknown) =>
    sql`alter table ${quoted(table)} ${change}`.execute(trx);

  for (const link of links) await alter(link.tableName, sql`drop constraint ${quoted(link.name)}`);
  for (const { name } of tables) await alter(name, sql`disable trigger user`);
  const result = await work();
  // A table cannot be altered while it has deferred checks pending.
  await sql`set constraints all immediate`.execute(trx);
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const { tableName, name, definition } of links) {
    await alter(tableName, sql`add constraint ${quoted(name)} ${sql.raw(definition)}`);
  }
  return result;
}

async function load(trx: Db, tables: Table[], backup: Backup): Promise<number> {
  let table: Table | undefined;
  let count = 0;
  for await (const entry of backup.entries) {
    if ('table' in entry) {
      table = matchTable(tables, entry.table, entry.columns);
    } else if ('rows' in entry) {
      if (!table) throw new OperatorError('The backup has rows that belong to no table.');
      await insert(trx, table, entry.rows);
      count += entry.rows.length;
    } else if ('sequence' in entry) {
      await sql`select setval(quote_ident(${entry.sequence}), ${entry.value})`.execute(trx);
    }
  }
  return count;
}

/** Names and types come from this database's catalog, so nothing in the file becomes SQL. */
function matchTable(tables: Table[], name: string, columnNames: string[]): Table {
  const known = tables.find(table => table.name === name)?.columns ?? [];
  const columns = columnNames.map(columnName => {
    const column = known.find(candidate => candidate.name === columnName);
    if (column) return column;
    throw new OperatorError(`The backup has ${name}.${columnName}, which this release lacks.`);
  });
  return { name, columns };
}

async function insert(trx: Db, { name, columns }: Table, rows: (string | null)[][]) {
  const values = columns.map(({ type }, i) => sql`(value ->> ${sql.lit(i)})::${sql.raw(type)}`);
  await sql`
    insert into ${quoted(name)} (${sql.join(columns.map(column => quoted(column.name)))})
    overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${JSON.stringify(rows)})`.execute(trx);
}
