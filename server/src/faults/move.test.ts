import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { userIdOf } from '../accounts/queries';
import { readerOf } from '../platform/context';
import { runCommand } from '../testing/command';
import { expectSampleDayKept } from '../testing/expect-sample-day';
import { playSampleDay } from '../testing/sample-day';
import { rowsOf } from '../testing/whole-database';
import { tempFolder } from '../testing/temp-folder';
import { newInstallation, worldOn } from './installation';

const succeeds = { status: 0, stderr: '' };

test('a school moves from the embedded database to PostgreSQL, keys included', async () => {
  const embedded = await newInstallation('embedded');
  expect(await runCommand(embedded, 'invite')).toMatchObject(succeeds);
  const before = await worldOn(embedded);
  await playSampleDay(before);
  const contents = await rowsOf(before.db);
  await before.close();

  const file = join(tempFolder(), 'school.gz');
  const { DATA_DIR, DATABASE_URL } = await newInstallation('PostgreSQL');
  expect(await runCommand(embedded, 'backup', file)).toMatchObject(succeeds);
  expect(await runCommand({ DATA_DIR, DATABASE_URL }, 'restore', file)).toMatchObject(succeeds);

  const MASTER_KEY = readFileSync(join(DATA_DIR, 'master.key'), 'utf8').trim();
  const after = await worldOn({ DATA_DIR, DATABASE_URL, MASTER_KEY });
  expect(await rowsOf(after.db)).toEqual(contents);
  await expectSampleDayKept(after);
  await after.close();
});

test('a backup leaves out whatever commits while it runs', async () => {
  const installation = await newInstallation('PostgreSQL');
  const world = await worldOn(installation);
  const early = await world.signIn();
  const latePhone = world.newPhone();
  const file = join(tempFolder(), 'school.gz');

  // Tables are read in the order of their names, so this stops the backup just before `users`.
  const writer = await world.db.startTransaction().execute();
  await sql`lock table students`.execute(writer);
  const backingUp = runCommand(installation, 'backup', file);
  const waiting = sql`select 1 from pg_locks where not granted and relation = 'students'::regclass`;
  await expect
    .poll(async () => (await waiting.execute(world.db)).rows, { timeout: 100_000 })
    .toHaveLength(1);
  await userIdOf(readerOf(world.app.ctx), latePhone);
  await writer.rollback().execute();

  expect(await backingUp).toMatchObject(succeeds);
  const saved = gunzipSync(readFileSync(file)).toString();
  expect(saved).toContain(early.phone);
  expect(saved).not.toContain(latePhone);
  await world.close();
});
