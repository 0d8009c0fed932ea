import { randomUUID } from 'node:crypto';
import { gateApi } from '@school-safety/core/matching';
import { madeUpFace } from '@school-safety/core/matching/testing';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { lockStudents } from '../attendance';
import { transact } from '../platform/work';
import { openMorning } from '../testing/attendance';
import { enrolTestFace, sampleOf } from '../testing/faces';
import { createWorld, type World } from '../testing/world';

let world: World;
beforeAll(async () => void (world = await createWorld()));
afterAll(() => world.close());

function signal() {
  let give;
  const given = new Promise(resolve => (give = resolve));
  return { give, given };
}

test('a child who is locked for long holds up no scan that arrived with theirs', async () => {
  const { school, guard } = await openMorning(world);
  const families = [];
  for (let n = 0; n < 6; n++) {
    families.push(await school.addFamily());
    await enrolTestFace(school, families[n].studentId, sampleOf(madeUpFace(n)));
  }
  const [locked, unlocked] = [signal(), signal()];
  const holder = transact(world.app.ctx, async ({ db }) => {
    await lockStudents(db, school.id, [families[3].studentId]);
    locked.give();
    await unlocked.given;
  });
  await locked.given;

  const scans = families.map((_, n) =>
    guard.call(gateApi.scan, {
      body: { ...sampleOf(madeUpFace(n)), clientId: randomUUID(), gateId: school.gateId },
    }),
  );
  const logged = { result: { outcome: 'logged' } };
  expect(await Promise.all(scans.toSpliced(3, 1))).toMatchObject(Array(5).fill(logged));
  unlocked.give();
  await holder;
  expect(await scans[3]).toMatchObject(logged);
  for (const { parent } of families) {
    const titles = (await parent.notices()).map(notice => notice.title);
    expect(titles.filter(title => title.includes('Entered'))).toHaveLength(1);
  }
});

test('of two transactions in a deadlock, the loser runs again and takes effect once', async () => {
  await sql`create table counters (id int, count int)`.execute(world.db);
  await sql`insert into counters values (0, 0), (1, 0)`.execute(world.db);
  const raise = id => sql`update counters set count = count + 1 where id = ${id}`;
  const holds = [signal(), signal()];
  const [runs, effects] = [[], []];

  await Promise.all(
    [0, 1].map(side =>
      transact(world.app.ctx, async work => {
        runs.push(side);
        work.afterCommit(() => effects.push(side));
        await raise(side).execute(work.db);
        holds[side].give();
        await holds[1 - side].given;
        work.send(raise(1 - side));
      }),
    ),
  );
  expect([runs.length, effects.toSorted()]).toEqual([3, [0, 1]]);
  const { rows } = await sql`select count from counters`.execute(world.db);
  expect(rows).toEqual([{ count: 2 }, { count: 2 }]);
});
