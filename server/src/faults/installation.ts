import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { readConfig } from '../hosting/config';
import { keysOf } from '../hosting/master-key';
import { openDatabase } from '../platform/database';
import { createThrowawayDatabase } from '../testing/database';
import { tempFolder } from '../testing/temp-folder';
import { createWorld, type World } from '../testing/world';

export type Installation = {
  DATA_DIR: string;
  DATABASE_URL?: string;
  MASTER_KEY: string;
};

/** The settings of a new installation, which lasts for the running test. */
export async function newInstallation(engine: 'embedded' | 'PostgreSQL'): Promise<Installation> {
  const embedded = { DATA_DIR: tempFolder(), MASTER_KEY: randomBytes(32).toString('hex') };
  if (engine === 'embedded') return embedded;
  const { url, drop } = await createThrowawayDatabase(process.env.TEST_DATABASE_URL ?? '');
  onTestFinished(drop);
  return { ...embedded, DATABASE_URL: url };
}

/** A world in this process on the installation's database, to fill it or to look into it. */
export async function worldOn(installation: Installation, now?: Date): Promise<World> {
  const database = await openDatabase(readConfig({ ...installation }).database);
  onTestFinished(database.close);
  return createWorld({ database, keys: keysOf(installation.MASTER_KEY), now });
}
