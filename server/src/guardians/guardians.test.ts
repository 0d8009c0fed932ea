import { addDays } from '@school-safety/core/common';
import { guardiansApi as api } from '@school-safety/core/guardians';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { testPhoto } from '../testing/school';
import { createWorld } from '../testing/world';

let world, school, admin, studentId, mother, motherId;
beforeAll(async () => {
  world = await createWorld();
});
beforeEach(async () => {
  school = await world.createSchool();
  ({ admin } = school);
  ({ studentId, parent: mother, guardianshipId: motherId } = await school.addFamily());
});
afterAll(() => world.close());

const listAs = person => person.call(api.list, { params: { studentId } });
const summary = async () =>
  (await listAs(admin)).people.map(
    ({ name, status, isPrimary }) => `${name} ${status}${isPrimary ? ' primary' : ''}`,
  );
const kindsTold = async person => (await person.takeNotices()).map(notice => notice.data.kind);
const addFather = () => school.addGuardian(studentId, undefined, 'Rohit Sharma', 'father');
const remove = (person, guardianshipId) => person.call(api.remove, { params: { guardianshipId } });
const block = phone =>
  admin.call(api.block, {
    params: { studentId },
    body: { name: 'Neha', phone, reason: 'Court order' },
  });

test('the primary guardian is the first with a phone, until the admin picks another', async () => {
  ({ id: studentId } = await school.addStudent({
    guardians: [
      { name: 'Dadi', relation: 'grandmother', phone: null },
      { name: 'Rohit', relation: 'father', phone: world.newPhone() },
      { name: 'Neha', relation: 'mother', phone: world.newPhone() },
    ],
  }));
  expect(await summary()).toEqual(['Dadi active', 'Rohit active primary', 'Neha active']);
  const { people } = await listAs(admin);
  const choose = ({ id }) => admin.call(api.makePrimary, { params: { guardianshipId: id } });
  await expect(choose(people[0])).rejects.toMatchObject({ code: 'primary_needs_phone' });
  await choose(people[2]);
  expect(await summary()).toEqual(['Dadi active', 'Rohit active', 'Neha active primary']);
});

test("the primary guardian hears of each change to another guardian's collector", async () => {
  const father = await addFather();
  const { person, guardianshipId } = await school.addCollector(father.person, studentId);
  await father.person.call(api.updateCollector, {
    params: { guardianshipId },
    body: { name: 'Ravi K', relation: 'uncle', phone: person.phone },
  });
  await remove(father.person, guardianshipId);
  expect(await kindsTold(mother)).toEqual([
    'pickup_list_added',
    'pickup_list_added',
    'pickup_list_changed',
    'pickup_list_removed',
  ]);
});

test('a collector reads and changes nothing, and a parent cannot change a recorded guardian', async () => {
  const father = await addFather();
  const { person: collector, guardianshipId } = await school.addCollector(mother, studentId);
  await expect(listAs(collector)).rejects.toMatchObject({ status: 404 });
  await expect(school.addCollector(collector, studentId)).rejects.toMatchObject({ status: 404 });
  await expect(remove(collector, guardianshipId)).rejects.toMatchObject({ status: 404 });
  await expect(remove(mother, father.guardianshipId)).rejects.toMatchObject({
    code: 'school_recorded',
  });
  await expect(
    mother.call(api.updateCollector, {
      params: { guardianshipId: father.guardianshipId },
      body: { name: 'Someone', relation: 'uncle', phone: world.newPhone() },
    }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a collector for certain dates is active only on them', async () => {
  const tomorrow = addDays(world.today, 1);
  await school.addCollector(mother, studentId, { validFrom: tomorrow, validUntil: tomorrow });
  const days = [];
  for (let count = 0; count < 3; count++) {
    days.push((await listAs(mother)).people[1].active);
    await world.setTime(world.at('07:30', addDays(world.today, 1)));
  }
  expect(days).toEqual([false, true, false]);
});

test.each([
  ['removal', () => remove(admin, motherId)],
  ['a block', () => block(mother.phone)],
])(
  '%s ends access and notices, suspends their collectors and passes on the primary role',
  async (_, end) => {
    const father = await addFather();
    const driver = await school.addCollector(mother, studentId);
    await school.addCollector(father.person, studentId, { name: 'Uma' });
    await end();

    expect(await summary()).toEqual([
      'Rohit Sharma active primary',
      'Ravi Kumar suspended',
      'Uma active',
    ]);
    await expect(listAs(mother)).rejects.toMatchObject({ status: 404 });
    expect(await mother.notices()).toEqual([]);
    expect(await kindsTold(father.person)).toEqual([
      'pickup_list_removed',
      'primary_guardian_changed',
    ]);
    expect((await listAs(admin)).gatesBehind).toEqual(['Gate 1', 'Gate 2']);

    await father.person.call(api.resumeCollector, {
      params: { guardianshipId: driver.guardianshipId },
    });
    expect(await summary()).toContain('Ravi Kumar active');
  },
);

test('a parent can neither see nor undo a block, and the admin hears of the try', async () => {
  const phone = world.newPhone();
  const { blocks } = await block(phone);
  expect(await listAs(mother)).toMatchObject({ blocks: [], gatesBehind: [] });

  await expect(school.addCollector(mother, studentId, { phone })).rejects.toMatchObject({
    code: 'cannot_be_added',
  });
  const { guardianshipId } = await school.addCollector(mother, studentId);
  await expect(
    mother.call(api.updateCollector, {
      params: { guardianshipId },
      body: { name: 'Ravi', relation: 'uncle', phone: `0${phone.slice(3)}` },
    }),
  ).rejects.toMatchObject({ code: 'cannot_be_added' });
  expect(await kindsTold(admin)).toEqual(['blocked_person_proposed', 'blocked_person_proposed']);

  await admin.call(api.liftBlock, { params: { blockId: blocks[0].id } });
  await school.addCollector(mother, studentId, { phone });
  expect(await summary()).toHaveLength(3);
});

test('a new number takes over the photo and the primary role, and the old one keeps nothing', async () => {
  await addFather();
  const renumbered = await world.signIn();
  const { people } = await admin.call(api.updateGuardian, {
    params: { guardianshipId: motherId },
    body: { name: 'Neha Sharma', relation: 'mother', phone: renumbered.phone },
  });
  expect(people[1]).toMatchObject({
    phone: renumbered.phone,
    isPrimary: true,
    photoUrl: expect.any(String),
  });
  expect((await listAs(renumbered)).people).toHaveLength(2);
  await expect(listAs(mother)).rejects.toMatchObject({ status: 404 });
});

test("a guardian's own photo counts only once the school approves that very photo", async () => {
  const params = { guardianshipId: motherId };
  const propose = async colour =>
    (await mother.call(api.proposePhoto, { params, body: { photo: await testPhoto(colour) } }))
      .people[0];
  const approve = ({ proposedPhotoUrl }) =>
    admin.call(api.reviewPhoto, { params, body: { proposedPhotoUrl, approve: true } });
  const { photoUrl } = (await listAs(mother)).people[0];

  const seen = await propose('red');
  const swapped = await propose('blue');
  expect(swapped.photoUrl).toBe(photoUrl);
  await expect(approve(seen)).rejects.toMatchObject({ status: 404 });
  expect((await approve(swapped)).people[0]).toMatchObject({
    photoUrl: swapped.proposedPhotoUrl,
    proposedPhotoUrl: null,
  });
});

test('changes are audited with ids alone, in a log that cannot be altered', async () => {
  await block(mother.phone);
  const entries = await world.db
    .selectFrom('auditLog')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('id')
    .execute();
  expect(entries.map(entry => entry.action)).toEqual([
    'student.added',
    'guardian.added',
    'block.set',
    'guardian.removed',
  ]);
  expect(JSON.stringify(entries)).not.toMatch(/Neha|Court|\+91/);
  await expect(world.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});
