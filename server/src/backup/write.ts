import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { lastMigration, listSequences, listTables, quoted, type Table } from './catalog';
import { FORMAT, type Entry, type Header } from './format';

/** Small enough for a page of photos to stay within a few megabytes. */
const PAGE_ROWS = 200;

/** Streams one snapshot of every table, with the key that their secrets are sealed under. */
export async function writeBackup(db: Db, masterKey: string, output: Writable): Promise<void> {
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(snapshot => pipeline(linesOf(snapshot, masterKey), createGzip({ level: 1 }), output));
}

const line = (value: Header | Entry) => `${JSON.stringify(value)}\n`;

async function* linesOf(snapshot: Db, masterKey: string) {
  yield line({ format: FORMAT, migration: await lastMigration(snapshot), masterKey });
  for (const table of await listTables(snapshot)) {
    yield line({ table: table.name, columns: table.columns.map(column => column.name) });
    for await (const rows of pagesOf(snapshot, table)) yield line({ rows });
  }
  for (const sequence of await listSequences(snapshot)) yield line(sequence);
  yield line({ end: true });
}

async function* pagesOf(snapshot: Db, table: Table) {
  const values = sql.join(table.columns.map(column => sql`${quoted(column.name)}::text`));
  await sql`declare page no scroll cursor for
    select json_build_array(${values}) as row from ${quoted(table.name)}`.execute(snapshot);
  const fetchPage = sql<{ row: (string | null)[] }>`fetch ${sql.lit(PAGE_ROWS)} from page`;
  for (;;) {
    const { rows } = await fetchPage.execute(snapshot);
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await sql`close page`.execute(snapshot);
}
