import { volunteersApi as api } from '@school-safety/core/volunteers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { addVolunteer, newPlace } from '../testing/safety';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

test('only the admin of the school asked can verify, and duty waits for that', async () => {
  const [school, other] = [
    await world.createSchool({ city: 'Indore' }),
    await world.createSchool(),
  ];
  const person = await world.signIn({ role: 'volunteer' });
  const goOnDuty = () => person.call(api.setDuty, { body: { onDuty: true } });
  const grant = who =>
    who.call(api.decide, { params: { userId: person.id }, body: { verified: true } });

  const { schools } = await person.call(api.findSchools, { query: { search: 'indo' } });
  expect(schools).toEqual([{ id: school.id, name: 'Sample School', city: 'Indore' }]);
  await person.call(api.apply, { body: { schoolId: school.id } });
  await expect(goOnDuty()).rejects.toMatchObject({ code: 'volunteer_not_verified' });
  await expect(grant(other.admin)).rejects.toMatchObject({ status: 404 });
  await expect(grant(await school.addStaff('teacher'))).rejects.toMatchObject({ status: 403 });
  expect((await other.admin.call(api.list, { query: {} })).items).toEqual([]);

  await grant(school.admin);
  expect(await goOnDuty()).toMatchObject({ status: 'verified', onDuty: true });
  await expect(person.call(api.apply, { body: { schoolId: other.id } })).rejects.toMatchObject({
    code: 'volunteer_already_verified',
  });
});

test("a volunteer's position is shown to nobody, and erased off duty", async () => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const person = await addVolunteer(world, school, place);
  expect(JSON.stringify(await school.admin.call(api.list, { query: {} }))).not.toContain('77.25');
  await person.call(api.setDuty, { body: { onDuty: false } });
  await expect(person.call(api.ping, { body: place })).rejects.toMatchObject({
    code: 'volunteer_off_duty',
  });
  const row = world.db
    .selectFrom('volunteers')
    .select(['lat', 'lng'])
    .where('userId', '=', person.id);
  expect(await row.execute()).toEqual([{ lat: null, lng: null }]);
});
