import { contactsApi } from '@school-safety/core/contacts';
import type { Point } from '@school-safety/core/geo';
import { volunteersApi } from '@school-safety/core/volunteers';
import type { Person } from './person';
import type { TestSchool } from './school';
import type { World } from './world';

const METRES_PER_DEGREE = 111_195;

export const northOf = ({ lat, lng }: Point, metres: number): Point => ({
  lat: lat + metres / METRES_PER_DEGREE,
  lng,
});

let placesGiven = 0;

/** Far from every other, so that tests in one world never meet each other's volunteers. */
export const newPlace = (): Point => ({ lat: 12 + ++placesGiven / 4, lng: 77.25 });

/** Signs in someone new and makes them a trusted contact. */
export async function addContact(world: World, owner: Person, name = 'Meera') {
  const person = await world.signIn({ name: `${name} Nair` });
  const { id } = await owner.call(contactsApi.add, { body: { name, phone: person.phone } });
  return { person, contactId: id };
}

/** A volunteer whom the school has verified, on duty at a place. */
export async function addVolunteer(world: World, school: TestSchool, place: Point) {
  const person = await world.signIn({ name: 'Vikram Rao', role: 'volunteer' });
  await person.call(volunteersApi.apply, { body: { schoolId: school.id } });
  await school.admin.call(volunteersApi.decide, {
    params: { userId: person.id },
    body: { verified: true },
  });
  await person.call(volunteersApi.setDuty, { body: { onDuty: true } });
  await person.call(volunteersApi.ping, { body: place });
  await Promise.all([person.takeNotices(), school.admin.takeNotices()]);
  return person;
}
