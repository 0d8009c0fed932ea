import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tempFolder } from '../../../testing/temp-folder';
import { connectDatabase } from '..';
import { openFolder } from './pglite.js';

test('the log is synced by the time a commit returns, and a checkpoint syncs folders', async () => {
  const folder = join(tempFolder(), 'database');
  const pglite = await openFolder(folder);
  onTestFinished(() => pglite.close());
  await pglite.exec('create table notes (id int)');

  const synced = new Set();
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation(file => {
    synced.add(fs.fstatSync(file).ino);
    fsyncSync(file);
  });
  onTestFinished(() => spy.mockRestore());
  const wasSynced = path => synced.has(fs.statSync(join(folder, path)).ino);

  await pglite.exec('begin; insert into notes values (1)');
  synced.clear();
  await pglite.exec('commit');
  const { rows } = await pglite.query(
    `select pg_walfile_name(pg_current_wal_lsn()) as log, pg_relation_filepath('notes') as heap`,
  );
  expect(wasSynced(`pg_wal/${rows[0].log}`)).toBe(true);

  await pglite.exec('checkpoint');
  expect(wasSynced(rows[0].heap)).toBe(true);
  expect(wasSynced('pg_xact')).toBe(true);

  // A PGlite on another major version cannot open existing folders: operators would have to back
  // up and restore, which its release must say.
  expect(fs.readFileSync(join(folder, 'PG_VERSION'), 'utf8').trim()).toBe('19');
});

test('a folder has one holder, is vacuumed, runs off the main thread and keeps its rows', async () => {
  const dataDir = tempFolder();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const first = await connectDatabase({ dataDir });
  await expect(connectDatabase({ dataDir })).rejects.toThrow('Another process is using');

  let turns = 0;
  let running = true;
  const turn = () => running && setImmediate(() => (turns++, turn()));
  turn();
  await sql`create table notes as select generate_series(1, 200000) as id`.execute(first.db);
  running = false;
  expect(turns).toBeGreaterThan(10);

  vi.advanceTimersToNextTimer();
  const estimate = sql`select reltuples from pg_class where relname = 'notes'`;
  await expect
    .poll(async () => (await estimate.execute(first.db)).rows, { timeout: 60_000 })
    .toEqual([{ reltuples: 200000 }]);
  await first.close();

  const second = await connectDatabase({ dataDir });
  onTestFinished(() => second.close());
  const { rows } = await sql`select count(*) from notes`.execute(second.db);
  expect(rows).toEqual([{ count: 200000 }]);
});
