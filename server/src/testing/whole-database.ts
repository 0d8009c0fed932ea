import { sql } from 'kysely';
import { listTables, quoted } from '../backup/catalog';
import type { Db } from '../platform/database';

/** Every row of every table, as `table: (values)`. */
export async function rowsOf(db: Db): Promise<string[]> {
  const selects = (await listTables(db)).map(
    ({ name }) =>
      sql`select ${sql.lit(`${name}: `)} || whole::text as line from ${quoted(name)} whole`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map(row => row.line).sort();
}

/** Copies the database aside, and resolves to a function that puts that copy back. */
export async function keepSnapshot(db: Db): Promise<() => Promise<unknown>> {
  const names = (await listTables(db)).map(table => `"${table.name}"`);
  const run = (steps: string[]) => sql.raw(`do $$ begin ${steps.join('; ')}; end $$`).execute(db);
  await run([
    'create schema kept',
    ...names.map(name => `create table kept.${name} as table ${name}`),
  ]);
  return () =>
    run([
      // Turns off foreign keys and triggers for this transaction.
      'set local session_replication_role = replica',
      ...names.flatMap(name => [`delete from ${name}`, `insert into ${name} table kept.${name}`]),
    ]);
}
