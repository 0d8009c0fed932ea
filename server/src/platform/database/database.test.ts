import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openTestDatabase } from '../../testing/database';
import { isUnavailable, type Database } from '.';
import { migrate } from './migrate';

let database: Database;
const rows = async query => (await query.execute(database.db)).rows;

beforeAll(async () => {
  database = await openTestDatabase();
  await rows(sql`create table samples (id int constraint one_sample unique)`);
});
afterAll(() => database.close());

test('values come back as they went in, whatever the zone of the process', async () => {
  const at = new Date('2027-01-05T19:00:00.123Z');
  const bytes = Buffer.from([0, 255, 92]);
  const words = ['a,b', '"q"', 'नाम', null];
  expect(
    await rows(sql`select ${2 ** 40}::int8 as big_count, ${'2027-01-06'}::date as day,
      ${['2027-01-06']}::date[] as days, ${[1, null]}::int8[] as counts, ${at}::timestamptz as at,
      ${bytes}::bytea as bytes, ${words}::text[] as words,
      ${JSON.stringify([{ kept_key: 1 }])}::jsonb as data, current_setting('timezone') as zone`),
  ).toEqual([
    {
      bigCount: 2 ** 40,
      day: '2027-01-06',
      days: ['2027-01-06'],
      counts: [1, null],
      at,
      bytes,
      words,
      data: [{ kept_key: 1 }],
      zone: 'UTC',
    },
  ]);
});

test('a broken constraint is named, rolls back, and leaves the connection in step', async () => {
  const insert = db => sql`insert into samples values (${1})`.execute(db);
  for (let round = 0; round < 3; round++) {
    const [failed, next] = await Promise.all([
      database.db
        .transaction()
        .execute(trx => insert(trx).then(() => insert(trx)))
        .catch(error => error),
      rows(sql`select ${round}::int as round`),
    ]);
    expect(failed).toMatchObject({ code: '23505', constraint: 'one_sample' });
    expect(isUnavailable(failed)).toBe(false);
    expect(next).toEqual([{ round }]);
    await expect(rows(sql`select nonsense ${round}`)).rejects.toMatchObject({ code: '42601' });
    await expect(rows(sql`select ${'x'}::uuid`)).rejects.toMatchObject({ code: '22P02' });
    expect(await rows(sql`select * from samples where id > ${0}`)).toEqual([]);
  }
});

test('large values pass both ways', async () => {
  const bytes = Buffer.alloc(3_000_000, 7);
  const [row] = await rows(sql`select ${bytes}::bytea as bytes`);
  expect(row.bytes.equals(bytes)).toBe(true);
});

test('statements are prepared, up to a bound', async () => {
  for (let n = 0; n < 1100; n++) {
    expect(await rows(sql`select ${1} + ${sql.lit(n)} as sum`)).toEqual([{ sum: n + 1 }]);
  }
  const [{ count }] = await rows(sql`select count(*) from pg_prepared_statements`);
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThan(1000);
});

test('the bus wakes the listeners of a topic until they leave', () => {
  const [mine, other] = [vi.fn(), vi.fn()];
  const leave = database.bus.subscribe('inbox:1', mine);
  database.bus.subscribe('inbox:2', other);
  database.bus.publish('inbox:1');
  leave();
  database.bus.publish('inbox:1');
  expect(mine).toHaveBeenCalledOnce();
  expect(other).not.toHaveBeenCalled();
});

test('a database from a newer release is refused', async () => {
  await rows(sql`insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00.000Z')`);
  await expect(migrate(database.db)).rejects.toThrow('newer release');
});
