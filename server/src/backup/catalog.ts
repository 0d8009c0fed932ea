import { sql } from 'kysely';
import type { Db } from '../platform/database';

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Quotes a name from the catalog. `sql.id` would pass it through the camel-case plugin. */
export const quoted = (name: string) => sql.raw(`"${name.replaceAll('"', '""')}"`);

/** Every table of the product with its stored columns, so that a new feature needs no code here. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name, json_agg(
      json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
    ) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not like 'kysely_migration%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export async function listForeignKeys(db: Db) {
  const { rows } = await sql<{ tableName: string; name: string; definition: string }>`
    select relname as table_name, conname as name,
      pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  return rows;
}

export async function listSequences(db: Db) {
  const { rows } = await sql<{ sequence: string; value: string }>`
    select sequencename as sequence, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null order by 1`.execute(db);
  return rows;
}

export async function lastMigration(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by timestamp desc, name desc limit 1`.execute(db);
  return rows[0]?.name ?? '';
}
