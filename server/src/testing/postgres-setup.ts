import { startPostgres } from './postgres';

/** Vitest's global set-up for the runs on real PostgreSQL. */
export default async function setUp() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
