import { sql } from 'kysely';
import { listTables, quoted } from '../backup/catalog';
import type { Db } from '../platform/database';

/** Every row of every table as sorted text, for comparing two databases. */
export async function tableContents(db: Db): Promise<Record<string, string[]>> {
  const contents: Record<string, string[]> = {};
  for (const { name } of await listTables(db)) {
    const query = sql<{ text: string }>`select whole::text as text from ${quoted(name)} whole`;
    contents[name] = (await query.execute(db)).rows.map(row => row.text).sort();
  }
  return contents;
}
