import { createWriteStream, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '../platform/database/migrations';
import { statements } from '../platform/database/migrations/statements';
import { openTestDatabase } from '../testing/database';
import { rowsOf } from '../testing/whole-database';
import { tempFolder } from '../testing/temp-folder';
import { readBackup } from './read';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

const KEY = 'ab'.repeat(32);

const awkwardTables = statements(`
  create table hens (
    id bigint generated always as identity primary key,
    egg_id int,
    "order" jsonb,
    doubled bigint generated always as (id * 2) stored,
    words text[], bytes bytea, weight float8, at timestamptz, day date, note text
  );
  create table eggs (id int primary key, hen_id bigint not null references hens);
  alter table hens add foreign key (egg_id) references eggs;
`);

async function emptyDatabase() {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await awkwardTables.up(db);
  return db;
}

async function filledDatabase() {
  const db = await emptyDatabase();
  await sql`
    insert into hens ("order", words, bytes, weight, at, day, note) values
      ('null', ${['a,"b', null]}, ${Buffer.from([0, 92, 255])}, 0.1::float8 + 0.2,
        '2027-01-07 02:00:00.123456Z', '2027-01-07', ${"नाम\n\u2028\\ '😀"}),
      (null, '{}', '', 'NaN', null, null, '')`.execute(db);
  await sql`insert into eggs select generate_series(1, 450), 1`.execute(db);
  await sql`update hens set egg_id = 450`.execute(db);
  return db;
}

async function backUp(db) {
  const file = join(tempFolder(), 'backup.gz');
  await writeBackup(db, KEY, createWriteStream(file));
  return file;
}

const restore = async (db, file) => restoreBackup(db, await readBackup(file));

test('any table comes back exactly, with its counters and links', async () => {
  const [source, target] = await Promise.all([filledDatabase(), emptyDatabase()]);
  const file = await backUp(source);

  expect((await readBackup(file)).masterKey).toBe(KEY);
  expect(await restore(target, file)).toBe(452);
  expect(await rowsOf(target)).toEqual(await rowsOf(source));
  const { rows } = await sql`insert into hens default values returning id`.execute(target);
  expect(rows).toEqual([{ id: 3 }]);
  await expect(sql`insert into eggs values (999, 999)`.execute(target)).rejects.toMatchObject({
    code: '23503',
  });
  await expect(restore(target, file)).rejects.toThrow('never overwrites');
});

test('a damaged backup restores nothing, and a sound one can follow', async () => {
  const [source, target] = await Promise.all([filledDatabase(), emptyDatabase()]);
  const file = await backUp(source);
  const sound = readFileSync(file);
  const text = gunzipSync(sound).toString();
  const empty = await rowsOf(target);

  for (const [bytes, message] of [
    [sound.subarray(0, -100), 'damaged'],
    [Buffer.concat([sound.subarray(0, -8), Buffer.alloc(8)]), 'damaged'],
    [gzipSync(text.replace('{"end":true}\n', '')), 'damaged'],
    [Buffer.from('name,class\n'), 'not a backup'],
    [Buffer.alloc(0), 'not a backup'],
    [gzipSync(text.replace(/"migration":"[^"]*"/, '"migration":"999-future"')), 'newer release'],
    [gzipSync(text.replace('"egg_id"', '"unknown"')), 'hens.unknown'],
  ]) {
    writeFileSync(file, bytes);
    await expect(restore(target, file)).rejects.toThrow(message);
    expect(await rowsOf(target)).toEqual(empty);
  }
  await expect(restore(target, `${file}.missing`)).rejects.toThrow('Cannot read');
  writeFileSync(file, sound);
  expect(await restore(target, file)).toBe(452);
});

test('an older backup is loaded into the schema of its day, then upgraded', async () => {
  const [source, target] = await Promise.all([filledDatabase(), emptyDatabase()]);
  const file = await backUp(source);
  migrations['999-later'] = statements('alter table hens rename note to remark;');
  onTestFinished(() => delete migrations['999-later']);

  await restore(target, file);
  const { rows } = await sql`select remark from hens where id = 2`.execute(target);
  expect(rows).toEqual([{ remark: '' }]);
});
