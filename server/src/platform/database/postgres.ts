import { DatabaseUnavailableError } from './errors';
import { createPool, type Engine } from './pool';
import { PostgresBus } from './postgres-bus';

const POOL_SIZE = 16;

export async function openPostgres(url: string): Promise<Engine> {
  const config = {
    connectionString: url,
    application_name: 'school-safety',
    // The default page cost is a spinning disk's, and has small tables scanned in place of an index.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    // Below the app's 10 s, so that a phone hears "unavailable" and not silence.
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const bus = new PostgresBus(config);
  await bus.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  const pool = createPool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  return {
    pool,
    bus,
    async close() {
      await pool.end();
      await bus.close();
    },
  };
}
