import { execFileSync } from 'node:child_process';
import { schoolsApi } from '@school-safety/core/schools';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { isUnavailable, openDatabase } from '../platform/database';
import { startPostgres } from '../testing/postgres';
import { newInstallation, worldOn } from './installation';
import { ServerProcess } from './server-process';

const eventually = read => expect.poll(read, { timeout: 60_000 });

async function ownPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  return postgres;
}

test('while PostgreSQL is down the server answers 503, and then recovers by itself', async () => {
  const postgres = await ownPostgres();
  const installation = { ...(await newInstallation('embedded')), DATABASE_URL: postgres.url };
  const world = await worldOn(installation);
  const { admin } = await world.createSchool();
  await world.close();
  const server = new ServerProcess(installation);
  onTestFinished(() => server.kill());
  await server.start(world.now);

  const remote = server.as(admin);
  const addClass = name => remote.call(schoolsApi.addClass, { body: { name } });
  const health = async () => (await server.transport({ method: 'GET', url: '/health' })).status;
  const unavailable = { status: 503, code: 'unavailable' };

  const saved = [];
  let tries = 0;
  const writeUntilRefused = async () => {
    for (;;) {
      const name = `Class ${++tries}`;
      await addClass(name);
      saved.push(name);
    }
  };
  const writers = Promise.all([1, 2, 3, 4].map(() => writeUntilRefused().catch(error => error)));
  await expect.poll(() => saved.length, { interval: 1, timeout: 60_000 }).toBeGreaterThan(4);
  postgres.crash();

  expect(await writers).toMatchObject([unavailable, unavailable, unavailable, unavailable]);
  await expect(addClass('During')).rejects.toMatchObject(unavailable);
  expect(await health()).toBe(503);
  await expect(new ServerProcess(installation).start(world.now)).rejects.toThrow(
    'The database is unavailable',
  );

  postgres.start();
  await eventually(health).toBe(200);
  const names = (await addClass('After')).classes.map(added => added.name);
  expect(names).toEqual(expect.arrayContaining([...saved, 'After']));
  expect(names).not.toContain('During');
});

test('the bus crosses processes, and wakes every listener once an outage is over', async () => {
  const postgres = await ownPostgres();
  const [one, other] = await Promise.all([1, 2].map(() => openDatabase({ url: postgres.url })));
  onTestFinished(() => Promise.all([one.close(), other.close()]));

  // Far more than one NOTIFY can carry.
  const topics = Array.from({ length: 2000 }, (_, n) => `inbox:${n}`);
  const [heardHere, heardThere] = [[], []];
  for (const topic of topics) {
    one.bus.subscribe(topic, () => heardHere.push(topic));
    other.bus.subscribe(topic, () => heardThere.push(topic));
  }
  topics.forEach(topic => one.bus.publish(topic));
  await eventually(() => heardThere).toEqual(topics);
  expect(heardHere).toEqual(topics);

  const listener = vi.fn();
  other.bus.subscribe('quiet', listener);
  const cutShort = one.db
    .transaction()
    .execute(trx => sql`select pg_sleep(100)`.execute(trx))
    .catch(isUnavailable);
  const sleeping = sql`select 1 from pg_stat_activity where wait_event = 'PgSleep'`;
  await eventually(async () => (await sleeping.execute(other.db)).rows).toHaveLength(1);
  postgres.crash();
  expect(await cutShort).toBe(true);
  await eventually(() => listener.mock.calls.length).toBe(1);

  postgres.start();
  await eventually(() => listener.mock.calls.length).toBe(2);
  one.bus.publish('quiet');
  await eventually(() => listener.mock.calls.length).toBe(3);
});

test('when the disk takes no more, the embedded server stops rather than acknowledge', async () => {
  const installation = await newInstallation('embedded');
  const world = await worldOn(installation);
  const { admin } = await world.createSchool();
  await world.close();
  const server = new ServerProcess(installation);
  onTestFinished(() => server.kill());
  const addClass = name => server.as(admin).call(schoolsApi.addClass, { body: { name } });

  await server.start(world.now);
  await addClass('Before');
  execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=1']);
  await expect(addClass('During')).rejects.toThrow();
  await eventually(() => server.log).toContain('Is the disk full');
  await eventually(() => server.pid).toBeUndefined();

  await server.start(world.now);
  const { classes } = await addClass('After');
  expect(classes.map(added => added.name).sort()).toEqual(['6-B', 'After', 'Before']);
});
