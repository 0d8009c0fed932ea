import { alertsApi as api } from '@school-safety/core/alerts';
import { DAY, HOUR, MINUTE, SECOND, after } from '@school-safety/core/common';
import { contactsApi } from '@school-safety/core/contacts';
import { mapLinkOf } from '@school-safety/core/geo';
import { volunteersApi } from '@school-safety/core/volunteers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { addContact, addVolunteer, newPlace, northOf } from '../testing/safety';
import { TEXTED_ALERTS } from './raise';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const kindsOf = async person => (await person.takeNotices()).map(notice => notice.data.kind);

async function userWithBareContact(name = 'Priya Das') {
  const owner = await world.signIn({ name });
  const phone = world.newPhone();
  await owner.call(contactsApi.add, { body: { name: 'Maa', phone } });
  return { owner, texts: async () => (await world.texts(phone)).map(sms => sms.text) };
}

test('an SOS tells each contact in the app and by text, and shows who acknowledged', async () => {
  const { owner, texts } = await userWithBareContact();
  const { person: meera } = await addContact(world, owner);
  const place = newPlace();
  const { id: alertId } = await owner.call(api.raise, { body: { kind: 'sos', ...place } });

  const text = `SOS: Priya Das (${owner.phone}) needs help. Location: ${mapLinkOf(place)}`;
  expect(await texts()).toEqual([text]);
  expect((await world.texts(meera.phone)).at(-1).text).toBe(text);
  expect(await meera.takeNotices()).toMatchObject([{ data: { kind: 'sos', alertId } }]);

  const params = { alertId };
  expect(await meera.call(api.acknowledge, { params })).toMatchObject({ location: place });
  expect(await owner.call(api.get, { params })).toMatchObject({
    state: 'acknowledged',
    recipients: [
      { name: 'Maa', role: 'contact', ackAt: null },
      { name: 'Meera', role: 'contact', ackAt: world.now.toISOString() },
    ],
  });

  await owner.call(api.resolve, { params });
  expect((await texts()).at(-1)).toMatch(/^Priya Das is safe/);
});

test('retries and second presses make one alert, even after it closed', async () => {
  const { owner, texts } = await userWithBareContact();
  const raise = clientId => owner.call(api.raise, { body: { clientId } });
  const alerts = await Promise.all([raise('a'), raise('a'), raise('a')]);
  alerts.push(await raise('b'), await raise(undefined));
  expect(new Set(alerts.map(alert => alert.id)).size).toBe(1);
  expect(await texts()).toHaveLength(1);
  await owner.call(api.resolve, { params: { alertId: alerts[0].id } });
  expect(await raise('a')).toMatchObject({ id: alerts[0].id, state: 'resolved' });
});

test('an SOS left open does not swallow a later one, and closes after a week', async () => {
  const { owner, texts } = await userWithBareContact();
  await owner.call(api.raise, { body: {} });
  await world.advance(HOUR);
  const { id } = await owner.call(api.raise, { body: newPlace() });
  expect(await texts()).toHaveLength(2);
  expect((await owner.call(api.list, { query: {} })).items).toMatchObject([{ id }]);
  await world.advance(7 * DAY);
  expect((await owner.call(api.list, { query: {} })).items).toEqual([]);
  expect(await world.db.selectFrom('locationPings').selectAll().execute()).toEqual([]);
});

test.each([
  ['no fix', () => ({}), /No location is known/],
  ['an old fix', now => ({ ...newPlace(), at: after(now, -HOUR).toISOString() }), /Last known/],
])('with %s it says so, and the first current fix is passed on once', async (_, known, says) => {
  const { owner, texts } = await userWithBareContact();
  const place = newPlace();
  const volunteer = await addVolunteer(world, await world.createSchool(), place);
  const { id: alertId } = await owner.call(api.raise, { body: known(world.now) });
  await owner.call(api.ping, { params: { alertId }, body: place });
  await owner.call(api.ping, { params: { alertId }, body: place });
  expect(await texts()).toEqual([
    expect.stringMatching(says),
    expect.stringContaining(mapLinkOf(place)),
  ]);
  expect(await kindsOf(volunteer)).toEqual(['help_wanted']);
});

test('field case 19: an old ping never moves the marker, and the fix keeps its time', async () => {
  const owner = await world.signIn();
  const place = newPlace();
  const params = { alertId: (await owner.call(api.raise, { body: place })).id };
  await world.advance(20 * SECOND);
  const newest = { ...northOf(place, 200), accuracy: 8, at: world.now.toISOString() };
  await owner.call(api.ping, { params, body: newest });
  const late = { ...northOf(place, 100), at: after(world.now, -10 * SECOND).toISOString() };
  await owner.call(api.ping, { params, body: late });
  await world.advance(5 * MINUTE);
  expect((await owner.call(api.get, { params })).location).toEqual(newest);
});

test('the five nearest verified, on-duty, recently seen volunteers within 3 km are called', async () => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const at = metres => addVolunteer(world, school, northOf(place, metres));
  const silent = await at(10);
  await world.advance(16 * MINUTE);
  const [offDuty, revoked, far] = [await at(20), await at(30), await at(3050)];
  await offDuty.call(volunteersApi.setDuty, { body: { onDuty: false } });
  await school.admin.call(volunteersApi.decide, {
    params: { userId: revoked.id },
    body: { verified: false },
  });
  const near = [];
  for (const metres of [2950, 450, 50, 1250, 850, 2050]) {
    near.push(await at(metres));
  }

  await (await world.signIn()).call(api.raise, { body: place });
  const distanceFor = async person =>
    (await person.call(api.list, { query: {} })).items[0]?.distanceMetres;
  expect(await Promise.all([silent, offDuty, revoked, far, ...near].map(distanceFor))).toEqual([
    ...Array(5).fill(undefined),
    ...[500, 100, 1300, 900, 2100],
  ]);
});

test("a student's SOS reaches the school, which cannot close it", async () => {
  const school = await world.createSchool();
  const [guard, teacher] = [await school.addStaff('security'), await school.addStaff('teacher')];
  const student = await world.signIn({ name: 'Aarav', role: 'student' });
  await school.addStudent({ phone: student.phone });
  const params = { alertId: (await student.call(api.raise, { body: {} })).id };
  expect(await Promise.all([school.admin, guard, teacher].map(kindsOf))).toEqual([
    ['sos'],
    ['sos'],
    [],
  ]);
  await expect(school.admin.call(api.resolve, { params })).rejects.toMatchObject({ status: 403 });
});

test('a panic goes to admins and security alone, who acknowledge and resolve it', async () => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const [guard, teacher] = [await school.addStaff('security'), await school.addStaff('teacher')];
  const { person: contact } = await addContact(world, teacher);
  const volunteer = await addVolunteer(world, school, place);
  const body = { kind: 'panic', note: 'Fire in the lab', ...place };
  const params = { alertId: (await teacher.call(api.raise, { body })).id };
  expect(await Promise.all([school.admin, guard, contact, volunteer].map(kindsOf))).toEqual([
    ['panic'],
    ['panic'],
    [],
    [],
  ]);
  expect((await world.texts(guard.phone)).at(-1).text).toContain(mapLinkOf(place));
  expect(await guard.call(api.acknowledge, { params })).toMatchObject({
    note: 'Fire in the lab',
    location: place,
  });
  expect(await guard.call(api.resolve, { params })).toMatchObject({ state: 'resolved' });
  expect(await kindsOf(teacher)).toEqual(['alert_resolved']);
  await expect(contact.call(api.raise, { body })).rejects.toMatchObject({ code: 'no_school' });
});

test('past the daily allowance an SOS still goes to the apps, but texts nobody', async () => {
  const { owner, texts } = await userWithBareContact();
  const { person: meera } = await addContact(world, owner);
  const withheld = [];
  for (let round = 0; round < TEXTED_ALERTS.count + 2; round++) {
    const alert = await owner.call(api.raise, { body: {} });
    withheld.push(alert.textsWithheld);
    await owner.call(api.resolve, { params: { alertId: alert.id } });
  }
  await world.advance(2 * MINUTE);
  expect(withheld).toEqual([...Array(TEXTED_ALERTS.count).fill(false), true, true]);
  expect(await texts()).toHaveLength(2 * TEXTED_ALERTS.count);
  expect((await kindsOf(meera)).filter(kind => kind === 'sos')).toHaveLength(withheld.length);
});

test("neither a name nor a note puts a link in a stranger's text", async () => {
  const { owner, texts } = await userWithBareContact('Win https://prize.example/now');
  await owner.call(api.raise, { body: { note: 'https://note.example' } });
  expect(await texts()).toEqual([expect.not.stringMatching(/\.example|:\/\//)]);
});
