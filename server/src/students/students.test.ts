import { accountsApi } from '@school-safety/core/accounts';
import { addDays } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { studentsApi as api } from '@school-safety/core/students';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const namesFor = async (person, query = {}) =>
  (await person.call(api.list, { query })).items.map(item => item.name);

test('the list searches, filters by gap, pages, and shows a teacher their own classes', async () => {
  const school = await world.createSchool();
  const teacher = await school.addStaff('teacher');
  await school.addFamily({ name: 'Aarav Sharma', admissionNo: '0101' });
  await school.addStudent({ name: 'आरव वर्मा' });
  const other = await school.addStudent({
    name: 'Diya Sharma',
    classId: await school.addClass('LKG-A'),
  });
  const { admin } = school;

  expect(await namesFor(admin, { search: 'sharma  lkg' })).toEqual(['Diya Sharma']);
  expect(await namesFor(admin, { search: '0101' })).toEqual(['Aarav Sharma']);
  expect(await namesFor(admin, { search: '%' })).toEqual([]);
  expect(await namesFor(admin, { missing: 'batch' })).toEqual(['Diya Sharma']);
  expect(await namesFor(admin, { missing: 'guardian' })).toHaveLength(2);
  const first = await admin.call(api.list, { query: { limit: 2 } });
  expect([
    ...first.items.map(item => item.name),
    ...(await namesFor(admin, { cursor: first.nextCursor })),
  ]).toEqual(await namesFor(admin));
  expect(await namesFor(teacher)).not.toContain('Diya Sharma');
  await expect(teacher.call(api.get, { params: { studentId: other.id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('an admission number is used once, and a failed add leaves nothing', async () => {
  const school = await world.createSchool();
  await school.addStudent({ admissionNo: '7' });
  await expect(school.addStudent({ admissionNo: '7' })).rejects.toMatchObject({
    code: 'admission_no_taken',
  });
  const twice = { name: 'Rohit', relation: 'father', phone: '9000000011' };
  await expect(school.addStudent({ guardians: [twice, twice] })).rejects.toMatchObject({
    code: 'already_listed',
  });
  expect(await namesFor(school.admin)).toHaveLength(1);
});

test("a student's own number becomes their account, but a guardian's cannot", async () => {
  const school = await world.createSchool();
  const { studentId, parent } = await school.addFamily();
  const setPhone = phone =>
    school.admin.call(api.update, { params: { studentId }, body: { phone } });
  const pupil = await world.signIn();

  await expect(setPhone(parent.phone)).rejects.toMatchObject({ code: 'student_phone_taken' });
  await setPhone(pupil.phone);
  expect(await pupil.call(accountsApi.getMe)).toMatchObject({
    studentId,
    roles: ['student', 'public'],
  });
  await setPhone(null);
  expect((await pupil.call(accountsApi.getMe)).studentId).toBeNull();
});

test('a move and a withdrawal take effect on their dates', async () => {
  const school = await world.createSchool();
  const { admin } = school;
  const { studentId, parent } = await school.addFamily();
  const params = { studentId };
  const [tomorrow, dayAfter] = [addDays(world.today, 1), addDays(world.today, 2)];
  await admin.call(api.move, {
    params,
    body: { classId: await school.addClass('6-C'), on: tomorrow },
  });
  await admin.call(api.withdraw, { params, body: { on: dayAfter } });

  await world.setTime('23:59');
  expect((await admin.call(api.get, { params })).className).toBe('6-B');
  await world.setTime(world.at('00:01', tomorrow));
  expect(await admin.call(api.get, { params })).toMatchObject({
    className: '6-C',
    nextClass: null,
  });
  expect((await parent.call(guardiansApi.list, { params })).people).toHaveLength(1);

  await world.setTime(world.at('00:01', dayAfter));
  expect([await namesFor(admin), await namesFor(admin, { roll: 'withdrawn' })]).toEqual([
    [],
    ['Aarav Sharma'],
  ]);
  await expect(parent.call(guardiansApi.list, { params })).rejects.toMatchObject({ status: 404 });
  await expect(
    admin.call(api.withdraw, { params, body: { on: '2020-01-01' } }),
  ).rejects.toMatchObject({ code: 'withdrawn_before_admission' });
});

test('an add that is retried, even at once, gives one student', async () => {
  const school = await world.createSchool();
  const add = () => school.addStudent({ clientId: 'once' });
  const [first, second] = await Promise.all([add(), add()]);
  expect(second.id).toBe(first.id);
  expect(await namesFor(school.admin)).toHaveLength(1);
});

test('guardians hear when the way home changes, and only then', async () => {
  const school = await world.createSchool();
  const { studentId, parent } = await school.addFamily();
  for (const goesHome of ['guardian', 'alone', 'alone']) {
    await school.admin.call(api.update, { params: { studentId }, body: { goesHome } });
  }
  expect((await parent.notices()).map(notice => notice.body)).toEqual([
    'Aarav Sharma now goes home alone. If this is wrong, call the school.',
  ]);
});
