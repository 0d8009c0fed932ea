import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openDatabase, type Database } from '../platform/database';

const template = fileURLToPath(
  new URL('../../../node_modules/.cache/school-safety/empty-database.tar', import.meta.url),
);

export const IN_MEMORY = { memory: true, template } as const;

/** An empty, migrated database: in memory, or on the PostgreSQL that TEST_DATABASE_URL names. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openDatabase(IN_MEMORY);

  const { url, drop } = await createThrowawayDatabase(serverUrl);
  const database = await openDatabase({ url });
  return { ...database, close: () => database.close().then(drop) };
}

export async function createThrowawayDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function run(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database if exists ${name} with (force)`) };
}
