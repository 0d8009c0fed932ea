import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { keysOf, loadMasterKey } from '../hosting/master-key';
import { connectDatabase } from '../platform/database';
import { IN_MEMORY } from '../testing/database';
import { expectSampleDayKept } from '../testing/expect-sample-day';
import { createWorld } from '../testing/world';
import { readBackup } from './read';
import { restoreBackup } from './restore';

const folder = join(import.meta.dirname, '../../fixtures');

test.each(readdirSync(folder))('%s restores, upgrades and serves', async name => {
  const backup = await readBackup(join(folder, name));
  const { masterKey } = backup;
  const database = await connectDatabase(IN_MEMORY);
  onTestFinished(database.close);
  await restoreBackup(database.db, backup);
  expect(await loadMasterKey({ dataDir: '', masterKey }, database.db)).toBe(masterKey);

  const world = await createWorld({ database, keys: keysOf(masterKey) });
  onTestFinished(() => world.close());
  await expectSampleDayKept(world);
});
