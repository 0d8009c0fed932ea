import { randomUUID } from 'node:crypto';
import { contactsApi } from '@school-safety/core/contacts';
import { messagesApi } from '@school-safety/core/messages';
import { placesApi } from '@school-safety/core/places';
import { visitorsApi } from '@school-safety/core/visitors';
import { volunteersApi } from '@school-safety/core/volunteers';
import type { World } from '@school-safety/server/testing/world';
import { ACCOUNTS, PICKUP_CHILD, phoneNumbered } from './cast';
import { drawPortrait } from './portraits';
import { found, type DemoSchool } from './school';

/** Gives each role something to see, and resolves to the person who holds each. */
export async function addCommunity(
  world: World,
  { id, admin, guard, teacher, pupils }: DemoSchool,
) {
  const join = (role: 'parent' | 'student' | 'volunteer' | 'public') =>
    world.signIn({ ...ACCOUNTS[role], role });
  const people = {
    admin,
    security: guard,
    teacher,
    parent: await join('parent'),
    student: await join('student'),
    volunteer: await join('volunteer'),
    public: await join('public'),
  };
  const { parent, volunteer } = people;

  await guard.call(visitorsApi.checkIn, {
    body: {
      name: 'Prakash Sample',
      phone: phoneNumbered(7),
      purpose: 'Repairing the water filter',
      hostName: ACCOUNTS.admin.name,
      photo: await drawPortrait('man', 4),
    },
  });

  const { studentId } = found(pupils.find(pupil => pupil.name === PICKUP_CHILD));
  const { id: threadId } = await parent.call(messagesApi.openThread, {
    body: { studentId, parentId: parent.id, desk: 'teachers' },
  });
  for (const [sender, text] of [
    [parent, 'Aanya left her water bottle in class yesterday. Could you look for it?'],
    [teacher, 'Found it. It is in her bag now.'],
  ] as const) {
    await sender.call(messagesApi.send, {
      params: { threadId },
      body: { clientId: randomUUID(), text },
    });
  }

  await volunteer.call(volunteersApi.apply, { body: { schoolId: id } });
  await admin.call(volunteersApi.decide, {
    params: { userId: volunteer.id },
    body: { verified: true },
  });
  await parent.call(contactsApi.add, { body: ACCOUNTS.public });
  await people.public.call(contactsApi.add, { body: ACCOUNTS.parent });
  await people.public.call(placesApi.report, {
    body: { lat: 18.5204, lng: 73.8567, category: 'poor_lighting', note: 'A made-up report.' },
  });
  return people;
}
