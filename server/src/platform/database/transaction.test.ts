import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/database';
import type { Database } from '.';

let database: Database;
const insert = id => sql`insert into samples values (${id})`;
const idsIn = async db =>
  (await sql`select id from samples where id > ${0} order by id`.execute(db)).rows.map(
    row => row.id,
  );

beforeAll(async () => {
  database = await openTestDatabase();
  await sql`create table samples (id int constraint one_sample unique)`.execute(database.db);
});
beforeEach(() => sql`delete from samples`.execute(database.db));
afterAll(() => database.close());

test('statements run in the order of their calls, however each was built', async () => {
  const seen = await database.pipelined((db, send) => {
    const reads = [idsIn(db)];
    send(insert(1));
    reads.push(idsIn(db));
    const built = db.insertInto('samples').values({ id: 2 }).execute();
    reads.push(idsIn(db));
    send(db.insertInto('samples').values({ id: 3 }));
    return built.then(() => Promise.all(reads));
  });
  expect(seen).toEqual([[], [1], [1, 2]]);
  expect(await idsIn(database.db)).toEqual([1, 2, 3]);
});

test.each([
  ['the commit', async () => undefined],
  ['a read', idsIn],
])('a sent statement that fails before %s undoes all, with its own error', async (_, next) => {
  const failing = database.pipelined((db, send) => {
    [1, 1, 2].map(insert).forEach(send);
    return next(db);
  });
  await expect(failing).rejects.toMatchObject({ constraint: 'one_sample' });
  expect(await idsIn(database.db)).toEqual([]);
});

test('nothing is committed without a statement that could not be sent', async () => {
  const failing = database.pipelined(async (db, send) => {
    await insert(1).execute(db);
    send(insert({ unwritable: 1n }));
  });
  await expect(failing).rejects.toThrow('BigInt');
  expect(await idsIn(database.db)).toEqual([]);
});

test('a job that swallows a failure is not reported as committed', async () => {
  const failing = database.pipelined(async (db, send) => {
    send(insert(1));
    await insert(1).execute(db).catch(String);
  });
  await expect(failing).rejects.toThrow('rolled back');
});

test('a branch that outlives its transaction runs nothing more', async () => {
  let leaked;
  const failing = database.pipelined(async db => {
    leaked = db;
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await expect(insert(1).execute(leaked)).rejects.toThrow('has ended');
  expect(await idsIn(database.db)).toEqual([]);
});
