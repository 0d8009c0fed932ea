import { accountsApi } from '@school-safety/core/accounts';
import { DAY } from '@school-safety/core/common';
import { schoolsApi as api } from '@school-safety/core/schools';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readerOf } from '../platform/context';
import { createWorld } from '../testing/world';
import { createSchoolCode } from './service';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const details = {
  name: 'New School',
  city: 'Agra',
  startTime: '08:00',
  endTime: '13:30',
  gateCount: 3,
};

test("a school needs the operator's code, which works once, however it is typed", async () => {
  const [first, second] = [await world.signIn(), await world.signIn()];
  const code = await createSchoolCode(readerOf(world.app.ctx));
  const create = (person, typed) => person.call(api.create, { body: { ...details, code: typed } });

  await expect(create(first, 'AAAA-BBBB-CCCC')).rejects.toMatchObject({ code: 'invite_invalid' });
  const school = await create(first, ` ${code.toLowerCase().replaceAll('-', ' ')} `);
  expect(school).toMatchObject({ timeZone: 'Asia/Kolkata', matchThreshold: 0.8 });
  expect(school.gates.map(gate => gate.name)).toEqual(['Gate 1', 'Gate 2', 'Gate 3']);
  expect(await first.call(accountsApi.getMe)).toMatchObject({
    schoolId: school.id,
    roles: ['admin', 'public'],
  });
  await expect(create(second, code)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('a staff invite is single-use, revocable and expires', async () => {
  const { admin } = await world.createSchool();
  const invite = () => admin.call(api.inviteStaff, { body: { role: 'security' } });
  const accept = async ({ code }) =>
    (await world.signIn()).call(api.acceptInvite, { body: { code } });
  const [used, revoked, stale] = [await invite(), await invite(), await invite()];

  await accept(used);
  await admin.call(api.revokeInvite, { params: { inviteId: revoked.id } });
  expect((await admin.call(api.listStaff)).invites).toEqual([stale]);
  await expect(accept(used)).rejects.toMatchObject({ code: 'invite_invalid' });
  await expect(accept(revoked)).rejects.toMatchObject({ code: 'invite_invalid' });
  await world.advance(3 * DAY);
  await expect(accept(stale)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('dismissal takes effect at once, and a dismissed admin cannot return by an invite they saw', async () => {
  const school = await world.createSchool();
  const deputy = await school.addStaff('admin');
  const { code } = await school.admin.call(api.inviteStaff, { body: { role: 'admin' } });
  await school.admin.call(api.dismissStaff, { params: { userId: deputy.id } });

  await expect(deputy.call(api.get)).rejects.toMatchObject({ status: 403 });
  await expect(deputy.call(api.acceptInvite, { body: { code } })).rejects.toMatchObject({
    code: 'invite_invalid',
  });
  await expect(
    school.admin.call(api.dismissStaff, { params: { userId: school.admin.id } }),
  ).rejects.toMatchObject({ code: 'last_admin' });
});

test('classes sort naturally, belong to one batch, and close only when empty', async () => {
  const school = await world.createSchool();
  const teacher = await school.addStaff('teacher');
  const tenth = await school.addClass('10-A');
  await expect(school.addClass('10-a')).rejects.toMatchObject({ code: 'name_taken' });
  await school.addFamily();

  const { classes, batches } = await school.admin.call(api.addBatch, {
    body: { name: 'Second', releaseTime: '14:15', classIds: [tenth, school.classId] },
  });
  expect(classes).toMatchObject([
    { name: '6-B', teacherIds: [teacher.id], studentCount: 1 },
    { name: '10-A', teacherIds: [], studentCount: 0 },
  ]);
  expect(batches.map(batch => batch.classIds)).toEqual([[], [school.classId, tenth]]);
  const close = classId => school.admin.call(api.removeClass, { params: { classId } });
  await expect(close(school.classId)).rejects.toMatchObject({ code: 'class_not_empty' });
  expect((await close(tenth)).classes).toHaveLength(1);
});

test("another school's teachers and classes cannot be named in a body", async () => {
  const [ours, theirs] = [await world.createSchool(), await world.createSchool()];
  await expect(ours.addClass('7-A', [theirs.admin.id])).rejects.toMatchObject({ status: 404 });
  await expect(
    ours.admin.call(api.addBatch, {
      body: { name: 'Late', releaseTime: '15:00', classIds: [theirs.classId] },
    }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(ours.addStudent({ classId: theirs.classId })).rejects.toMatchObject({ status: 404 });
  await expect(ours.addStudent({ batchId: theirs.batchId })).rejects.toMatchObject({ status: 404 });
});

test('the last gate stays open', async () => {
  const { admin, gateIds } = await world.createSchool();
  await admin.call(api.removeGate, { params: { gateId: gateIds[0] } });
  await expect(
    admin.call(api.removeGate, { params: { gateId: gateIds[1] } }),
  ).rejects.toMatchObject({ code: 'last_gate' });
});

test('the OpenAPI document names who may call each route', async () => {
  const { body } = await world.nobody.send({ method: 'GET', url: '/openapi.json' });
  expect(body.paths['/school'].put.description).toBe('Who may call: admin.');
});
