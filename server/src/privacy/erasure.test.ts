import { accountsApi } from '@school-safety/core/accounts';
import { DAY, addDays } from '@school-safety/core/common';
import { contactsApi } from '@school-safety/core/contacts';
import { guardiansApi } from '@school-safety/core/guardians';
import { privacyApi as api } from '@school-safety/core/privacy';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  CHILD_NAME,
  PARENT_NAME,
  PARENT_PLACE,
  PARENT_WORDS,
  createBusySchool,
} from '../testing/busy-school';
import { rowsOf } from '../testing/whole-database';
import { createWorld } from '../testing/world';

let world, school, people, ids;
beforeEach(async () => {
  world = await createWorld();
  ({ school, people, ids } = await createBusySchool(world));
});
afterEach(() => world.close());

async function tablesWith(...traces) {
  const rows = (await rowsOf(world.db)).filter(row => traces.some(trace => row.includes(trace)));
  return [...new Set(rows.map(row => row.split(':')[0]))];
}
async function passThirtyDays() {
  await world.advance(7 * DAY);
  await world.advance(23 * DAY);
}
const gateEvents = () =>
  world.db
    .selectFrom('attendanceEvents')
    .select(['studentId', 'type', 'at'])
    .where('source', '!=', 'leave_note')
    .orderBy('position')
    .execute();

test("thirty days after a parent's request, no table holds anything of theirs", async () => {
  const { parent, admin, contact } = people;
  await contact.call(contactsApi.add, { body: { name: 'Didi', phone: parent.phone } });
  const traces = [
    parent.phone.slice(3),
    ...PARENT_NAME.split(' '),
    PARENT_WORDS,
    String(PARENT_PLACE.lng),
  ];
  const attendance = await gateEvents();
  expect((await tablesWith(...traces)).length).toBeGreaterThan(10);
  await admin.takeNotices();

  await parent.call(api.requestDeletion);
  expect((await admin.takeNotices()).map(notice => notice.data.kind)).toEqual(
    Array(3).fill('last_guardian_leaving'),
  );
  await world.advance(7 * DAY);
  expect((await contact.notices()).at(-1).body).toMatch(/^Didi had their data erased/);
  await expect(parent.call(accountsApi.getMe)).rejects.toMatchObject({ status: 401 });
  await world.advance(23 * DAY);

  expect(await tablesWith(...traces)).toEqual([]);
  expect(await tablesWith(parent.id)).toEqual(['audit_log']);
  expect(await gateEvents()).toEqual(attendance);
  expect(
    await world.db.selectFrom('photos').select('id').where('id', '=', ids.photoId).execute(),
  ).toEqual([]);
});

test('a request can be cancelled for seven days, and no longer', async () => {
  const { parent, teacher } = people;
  await parent.call(api.requestDeletion);
  await teacher.call(api.requestDeletion);
  await world.advance(7 * DAY - 1);
  expect((await parent.call(api.cancelDeletion)).deletionRequestedAt).toBeNull();
  world.jumpTo(new Date(world.now.getTime() + 1));
  await expect(teacher.call(api.cancelDeletion)).rejects.toMatchObject({
    code: 'deletion_under_way',
  });
  await world.advance(30 * DAY);
  expect((await parent.call(accountsApi.getMe)).name).toBe(PARENT_NAME);
  expect(await tablesWith(teacher.phone)).toEqual([]);
});

test('a custody block outlives the erasure of the blocked person', async () => {
  const { blocked, parent } = people;
  await blocked.call(api.requestDeletion);
  await passThirtyDays();
  expect(await tablesWith(blocked.phone.slice(3), 'Barred')).toEqual([]);
  await expect(
    school.addCollector(parent, ids.studentId, { phone: blocked.phone }),
  ).rejects.toMatchObject({ code: 'cannot_be_added' });
});

test('a school is never left without an admin', async () => {
  const { admin } = people;
  await expect(admin.call(api.requestDeletion)).rejects.toMatchObject({
    code: 'deletion_needs_successor',
  });
  const deputy = await school.addStaff('admin');
  await admin.call(api.requestDeletion);
  await expect(deputy.call(api.requestDeletion)).rejects.toMatchObject({
    code: 'deletion_needs_successor',
  });
  await expect(
    admin.call(schoolsApi.dismissStaff, { params: { userId: deputy.id } }),
  ).rejects.toMatchObject({ code: 'last_admin' });
});

test("a student's request takes their account and face, and leaves them on the roll", async () => {
  await people.pupil.call(api.requestDeletion);
  await passThirtyDays();
  const params = { studentId: ids.studentId };
  expect(await people.admin.call(studentsApi.get, { params })).toMatchObject({
    name: CHILD_NAME,
    phone: null,
    faceStatus: 'none',
    photoUrl: null,
  });
  expect((await people.parent.call(guardiansApi.list, { params })).people).toHaveLength(2);
  expect(await tablesWith(people.pupil.phone.slice(3))).toEqual([]);
});

test('the office erases a student who has left, and attendance keeps only the id', async () => {
  const { admin, pupil } = people;
  const params = { studentId: ids.studentId };
  const attendance = await gateEvents();
  await expect(admin.call(api.eraseStudent, { params })).rejects.toMatchObject({
    code: 'student_still_on_roll',
  });
  await admin.call(studentsApi.withdraw, { params, body: { on: addDays(world.today, 1) } });
  await world.advance(DAY);
  await admin.call(api.eraseStudent, { params });
  await pupil.call(api.requestDeletion);
  await passThirtyDays();
  expect(await tablesWith(...CHILD_NAME.split(' '), 'A-4711', 'Court order')).toEqual([]);
  expect(await gateEvents()).toEqual(attendance);
});
