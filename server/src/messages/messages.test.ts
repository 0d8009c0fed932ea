import { guardiansApi } from '@school-safety/core/guardians';
import { messagesApi as api } from '@school-safety/core/messages';
import { schoolsApi } from '@school-safety/core/schools';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

async function parentAndTeacher(desk = 'teachers') {
  const school = await world.createSchool();
  const teacher = await school.addStaff('teacher', 'Tara Teacher');
  const family = await school.addFamily();
  const parties = { studentId: family.studentId, parentId: family.parent.id, desk };
  const params = { threadId: (await family.parent.call(api.openThread, { body: parties })).id };
  const send = (person, text) => person.call(api.send, { params, body: { clientId: text, text } });
  return { ...family, school, teacher, parties, params, send };
}
const unreadOf = async person => (await person.call(api.countUnread)).unread;

test('a retry sends nothing twice, and each reader has their own unread count', async () => {
  const { school, teacher, parent, params, send } = await parentAndTeacher();
  const colleague = await school.addStaff('teacher');
  await Promise.all([send(parent, 'one'), send(parent, 'one')]);
  await send(parent, 'two');
  expect(await teacher.notices()).toMatchObject([{ data: params }, { data: params }]);
  expect((await teacher.call(api.listThreads, { query: {} })).items).toMatchObject([
    { side: 'school', parentName: 'Neha Sharma', lastText: 'two', unread: 2 },
  ]);
  await teacher.call(api.markRead, { params, body: { position: 99 } });
  await send(teacher, 'three');
  expect(await Promise.all([parent, teacher, colleague].map(unreadOf))).toEqual([1, 0, 3]);

  const newest = await parent.call(api.read, { params, query: { limit: 2 } });
  const older = await parent.call(api.read, { params, query: { cursor: newest.nextCursor } });
  expect([...newest.items, ...older.items]).toMatchObject([
    { text: 'three', mine: false, senderName: 'Tara Teacher' },
    { text: 'two', mine: true },
    { text: 'one', mine: true },
  ]);
});

test.each(['teachers', 'admin'])('a thread with the %s is closed to all others', async desk => {
  const { school, teacher, parent, studentId, parties, params, send } =
    await parentAndTeacher(desk);
  await send(parent, 'private');
  const outsiders = [
    desk === 'admin' ? teacher : school.admin,
    await school.addStaff('security'),
    (await school.addGuardian(studentId)).person,
    (await school.addCollector(parent, studentId)).person,
    (await school.addFamily()).parent,
    (await world.createSchool()).admin,
  ];
  for (const outsider of outsiders) {
    for (const attempt of [
      () => outsider.call(api.read, { params, query: {} }),
      () => outsider.call(api.openThread, { body: parties }),
      () => send(outsider, 'hello'),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
    expect(await unreadOf(outsider)).toBe(0);
  }
});

test('a teacher finds the parents of their own classes, and a parent both desks', async () => {
  const { school, teacher, parent } = await parentAndTeacher();
  const elsewhere = await school.addFamily({ name: 'Diya', classId: await school.addClass('7-A') });
  const find = async (person, search) =>
    (await person.call(api.findCorrespondents, { query: { search } })).correspondents;
  expect(await find(teacher)).toMatchObject([{ parentId: parent.id, desk: 'teachers' }]);
  expect(await find(school.admin, 'diy')).toMatchObject([{ studentName: 'Diya', desk: 'admin' }]);
  expect(await find(parent)).toMatchObject([{ desk: 'teachers' }, { desk: 'admin' }]);
  expect(await find(elsewhere.parent)).toMatchObject([{ desk: 'admin' }]);
});

test('a removed guardian and a dismissed teacher lose the thread', async () => {
  const { school, teacher, parent, guardianshipId, params, send } = await parentAndTeacher();
  await send(parent, 'hello');
  await school.admin.call(guardiansApi.remove, { params: { guardianshipId } });
  await expect(send(teacher, 'reply')).rejects.toMatchObject({ code: 'thread_closed' });
  await school.admin.call(schoolsApi.dismissStaff, { params: { userId: teacher.id } });
  for (const former of [parent, teacher]) {
    await expect(former.call(api.read, { params, query: {} })).rejects.toMatchObject({
      status: 404,
    });
  }
});
