import { accountsApi } from '@school-safety/core/accounts';
import { DAY } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { rosterApi } from '@school-safety/core/roster';
import { schoolsApi } from '@school-safety/core/schools';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readerOf } from '../platform/context';
import { inviteAdminTo } from '../schools/recovery';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const wait = days => world.jumpTo(new Date(world.now.getTime() + days * DAY));
const kindsTold = async person => (await person.takeNotices()).map(notice => notice.data.kind);

test('a number unused for 90 days regains its child only when the school confirms it', async () => {
  const { admin, classId, addFamily } = await world.createSchool();
  const { parent, studentId } = await addFamily();
  const params = { studentId };
  wait(90);

  const nextOwner = await world.signIn({ phone: parent.phone });
  await expect(nextOwner.call(guardiansApi.list, { params })).rejects.toMatchObject({
    status: 404,
  });
  await expect(parent.call(accountsApi.getMe)).rejects.toMatchObject({ status: 401 });
  expect(await kindsTold(nextOwner)).toEqual(['access_held']);
  expect(await kindsTold(admin)).toEqual(['number_held']);

  const { version } = await admin.call(rosterApi.numbers, { params: { classId } });
  await admin.call(rosterApi.confirmNumbers, { params: { classId }, body: { version } });
  expect((await nextOwner.call(guardiansApi.list, { params })).people[0].active).toBe(true);
});

test('a number in use, or recorded lately, is not held', async () => {
  const school = await world.createSchool();
  const active = await school.addFamily();
  const idle = await world.signIn();
  wait(80);
  await active.parent.notices();
  wait(80);
  const recent = await school.addStudent({
    guardians: [{ name: 'Uma', relation: 'mother', phone: idle.phone }],
  });

  for (const [phone, studentId] of [
    [active.parent.phone, active.studentId],
    [idle.phone, recent.id],
  ]) {
    const person = await world.signIn({ phone });
    expect((await person.call(guardiansApi.list, { params: { studentId } })).people).toHaveLength(
      1,
    );
  }
});

test('a dormant admin needs a new invite, which the operator can give', async () => {
  const { admin } = await world.createSchool({ name: 'Quiet School' });
  wait(90);
  const nextOwner = await world.signIn({ phone: admin.phone });
  await expect(nextOwner.call(schoolsApi.get)).rejects.toMatchObject({ status: 403 });

  const reader = readerOf(world.app.ctx);
  await expect(inviteAdminTo(reader, 'Sample School')).rejects.toThrow('Several schools');
  await nextOwner.call(schoolsApi.acceptInvite, {
    body: { code: await inviteAdminTo(reader, 'quiet school') },
  });
  expect((await nextOwner.call(accountsApi.getMe)).staff.role).toBe('admin');
});
