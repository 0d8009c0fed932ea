import { DAY, HOUR } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { visitorsApi as api } from '@school-safety/core/visitors';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { testPhoto } from '../testing/school';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const visit = { name: 'Imran Khan', phone: '98765 43210', purpose: 'Fees', hostName: 'Office' };
const listOf = async (person, show) => (await person.call(api.list, { query: { show } })).items;

test('a visitor gets one pass, is checked out once, and their photo expires', async () => {
  const [school, other] = [await world.createSchool(), await world.createSchool()];
  const guard = await school.addStaff('security');
  const body = { ...visit, clientId: 'a', photo: await testPhoto() };
  const [pass, again] = await Promise.all([1, 2].map(() => guard.call(api.checkIn, { body })));
  expect(again).toEqual(pass);
  expect(await listOf(school.admin, 'inside')).toEqual([pass]);
  expect(await listOf(other.admin, 'inside')).toEqual([]);
  const photoStatus = async person =>
    (await person.send({ method: 'GET', url: pass.photoUrl })).status;
  expect([await photoStatus(guard), await photoStatus(other.admin)]).toEqual([200, 404]);

  const params = { visitorId: pass.id };
  await expect(other.admin.call(api.checkOut, { params })).rejects.toMatchObject({ status: 404 });
  const closed = await guard.call(api.checkOut, { params });
  await world.advance(HOUR);
  expect(await guard.call(api.checkOut, { params })).toEqual(closed);
  expect(await listOf(guard, 'inside')).toEqual([]);

  await world.advance(30 * DAY);
  expect(await listOf(guard, 'left')).toEqual([{ ...closed, photoUrl: null }]);
});

test("a number under one of the school's custody blocks warns before any pass", async () => {
  const [school, other] = [await world.createSchool(), await world.createSchool()];
  await school.admin.call(guardiansApi.block, {
    params: { studentId: (await school.addStudent()).id },
    body: { name: 'Imran', phone: '+919876543210', reason: 'Court order' },
  });
  await expect(school.admin.call(api.checkIn, { body: visit })).rejects.toMatchObject({
    code: 'visitor_blocked',
  });
  expect(await listOf(school.admin, 'inside')).toEqual([]);
  const body = { ...visit, despiteBlock: true };
  expect(await school.admin.call(api.checkIn, { body })).toMatchObject({ flagged: true });
  expect(await other.admin.call(api.checkIn, { body: visit })).toMatchObject({ flagged: false });
});
