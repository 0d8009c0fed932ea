import { alertsApi as api } from '@school-safety/core/alerts';
import { contactsApi } from '@school-safety/core/contacts';
import { guardiansApi } from '@school-safety/core/guardians';
import { noticesApi } from '@school-safety/core/notices';
import { schoolsApi } from '@school-safety/core/schools';
import { volunteersApi } from '@school-safety/core/volunteers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { transact } from '../platform/work';
import { addContact, addVolunteer, newPlace, northOf } from '../testing/safety';
import { raiseSchoolAlert } from './school-alerts';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const missing = promise => expect(promise).rejects.toMatchObject({ status: 404 });
const listOf = async (person, show = 'open') =>
  (await person.call(api.list, { query: { show } })).items;

async function studentInDanger() {
  const [school, place] = [await world.createSchool(), newPlace()];
  const owner = await world.signIn({ name: 'Aarav', role: 'student' });
  const { studentId, parent } = await school.addFamily({ phone: owner.phone });
  const guard = await school.addStaff('security');
  const { person: contact, contactId } = await addContact(world, owner);
  const volunteer = await addVolunteer(world, school, northOf(place, 250));
  const params = { alertId: (await owner.call(api.raise, { body: place })).id };
  return { school, place, owner, studentId, parent, guard, contact, contactId, volunteer, params };
}

test('nobody who was not told can read, answer or add to an alert', async () => {
  const { school, place, owner, contact, params } = await studentInDanger();
  const other = await world.createSchool();
  const outsiders = [
    (await school.addFamily()).parent,
    other.admin,
    await school.addStaff('teacher'),
    await addVolunteer(world, other, place),
    (await addContact(world, owner, 'Added later')).person,
  ];
  for (const outsider of outsiders) {
    for (const endpoint of [api.get, api.acknowledge, api.decline, api.resolve]) {
      await missing(outsider.call(endpoint, { params }));
    }
    expect(await listOf(outsider)).toEqual([]);
  }
  await missing(contact.call(api.ping, { params, body: place }));
  await expect(contact.call(api.resolve, { params })).rejects.toMatchObject({ status: 403 });
  await expect(world.nobody.call(api.get, { params })).rejects.toMatchObject({ status: 401 });
});

test('a volunteer sees only a distance until accepting, and nothing after declining', async () => {
  const { owner, place, volunteer, params } = await studentInDanger();
  expect(await volunteer.call(api.get, { params })).toMatchObject({
    distanceMetres: 300,
    ...{ name: null, phone: null, location: null, studentId: null, recipients: [] },
  });
  expect(JSON.stringify(await world.texts(volunteer.phone))).not.toMatch(/maps|Aarav/);
  expect(await volunteer.call(api.acknowledge, { params })).toMatchObject({
    name: 'Aarav Sharma',
    phone: owner.phone,
    location: place,
  });
  await volunteer.call(api.decline, { params });
  await missing(volunteer.call(api.get, { params }));
  await missing(volunteer.call(api.acknowledge, { params }));
});

test('a removed contact, dismissed guard or revoked volunteer loses the alert at once', async () => {
  const { school, owner, guard, contact, contactId, volunteer, params } = await studentInDanger();
  await volunteer.call(api.acknowledge, { params });
  await owner.call(contactsApi.remove, { params: { contactId } });
  await school.admin.call(schoolsApi.dismissStaff, { params: { userId: guard.id } });
  await school.admin.call(volunteersApi.decide, {
    params: { userId: volunteer.id },
    body: { verified: false },
  });
  for (const former of [contact, guard, volunteer]) {
    await missing(former.call(api.get, { params }));
    await missing(former.call(api.acknowledge, { params }));
  }
});

test('a contact under a custody block neither follows the child nor hears of them', async () => {
  const { school, owner, studentId, contact, params } = await studentInDanger();
  await school.admin.call(guardiansApi.block, {
    params: { studentId },
    body: { name: 'Meera', phone: contact.phone, reason: 'Court order' },
  });
  await missing(contact.call(api.get, { params }));
  await contact.takeNotices();
  await owner.call(api.resolve, { params });
  await owner.call(api.raise, { body: {} });
  expect(await contact.notices()).toEqual([]);
});

test('once an alert has closed nobody at all can read its location', async () => {
  const { school, place, owner, guard, contact, volunteer, params } = await studentInDanger();
  await volunteer.call(api.acknowledge, { params });
  const everyone = [owner, school.admin, guard, contact, volunteer];
  for (const person of everyone) {
    expect((await person.call(api.get, { params })).location).toMatchObject(place);
  }
  await owner.call(api.resolve, { params });
  for (const person of everyone) {
    const seen = [
      await person.call(api.get, { params }),
      await listOf(person, 'closed'),
      await person.call(noticesApi.history, { query: {} }),
    ];
    expect(seen[1]).toHaveLength(1);
    expect(JSON.stringify(seen)).not.toContain(String(place.lng));
  }
  await expect(owner.call(api.ping, { params, body: place })).rejects.toMatchObject({
    code: 'alert_closed',
  });
  const pings = world.db.selectFrom('locationPings').where('alertId', '=', params.alertId);
  expect(await pings.selectAll().execute()).toEqual([]);
});

test("a school's alert is for its admins and those told, and its note for staff", async () => {
  const school = await world.createSchool();
  const guard = await school.addStaff('security');
  const { studentId, parent } = await school.addFamily();
  const alertId = await transact(world.app.ctx, work =>
    raiseSchoolAlert(work, {
      ...{ kind: 'pickup_reject', schoolId: school.id, studentId, raisedBy: guard.id },
      recipients: [{ userId: parent.id }, { userId: parent.id }],
      note: 'Not the person in the photo',
    }),
  );
  const params = { alertId };
  await missing(guard.call(api.get, { params }));
  expect(await parent.call(api.acknowledge, { params })).toMatchObject({
    ...{ role: 'guardian', name: 'Aarav Sharma', note: null, canResolve: false },
  });
  expect(await school.admin.call(api.resolve, { params })).toMatchObject({
    state: 'resolved',
    note: 'Not the person in the photo',
    recipients: [{ role: 'guardian', ackAt: expect.any(String) }],
  });
});

test('alerts of the same moment page without gaps or repeats', async () => {
  const { admin } = await world.createSchool();
  for (let count = 0; count < 3; count++) {
    await admin.call(api.raise, { body: { kind: 'panic' } });
  }
  const first = await admin.call(api.list, { query: { limit: 2 } });
  const second = await admin.call(api.list, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toEqual(await listOf(admin));
  expect(second.items).toHaveLength(1);
});

test("a student's SOS reaches their guardians while they are listed, and no collector", async () => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const owner = await world.signIn({ name: 'Aarav', role: 'student' });
  const { studentId, parent, guardianshipId } = await school.addFamily({ phone: owner.phone });
  const { person: driver } = await school.addCollector(parent, studentId);
  await parent.takeNotices();
  await owner.call(api.raise, { body: { kind: 'panic' } });
  const params = { alertId: (await owner.call(api.raise, { body: place })).id };

  expect(await parent.takeNotices()).toMatchObject([{ data: { kind: 'sos' } }]);
  expect((await world.texts(parent.phone)).at(-1).text).toMatch(/^SOS: Aarav/);
  expect(await parent.call(api.get, { params })).toMatchObject({ location: place });
  await missing(driver.call(api.get, { params }));

  await school.admin.call(guardiansApi.remove, { params: { guardianshipId } });
  await missing(parent.call(api.get, { params }));
  await owner.call(api.resolve, { params });
  expect(await parent.notices()).toEqual([]);
});
