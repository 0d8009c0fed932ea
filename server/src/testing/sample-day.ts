import { randomUUID } from 'node:crypto';
import { alertsApi } from '@school-safety/core/alerts';
import { gateApi } from '@school-safety/core/matching';
import { madeUpFace } from '@school-safety/core/matching/testing';
import { visitorsApi } from '@school-safety/core/visitors';
import { enrolTestFace, sampleOf } from './faces';
import { pickupActions } from './pickup';
import { addContact, addVolunteer, newPlace } from './safety';
import { testPhoto } from './school';
import type { World } from './world';

/** The committed database fixtures hold these values, so they can never change. */
export const SAMPLE = {
  day: '2027-01-07',
  parentPhone: '9000000011',
  face: sampleOf(madeUpFace(1)),
};

/** One made-up day: a face scan, an absence, a handover, a visitor and an SOS. */
export async function playSampleDay(world: World) {
  world.jumpTo(world.at('07:30', SAMPLE.day));
  const school = await world.createSchool();
  const guard = await school.addStaff('security');
  await school.addStaff('teacher');
  const parent = await world.signIn({ phone: SAMPLE.parentPhone, role: 'parent' });
  const family = await school.addFamily({ parent });
  await school.addFamily({ name: 'दिया राव' });
  await school.addCollector(parent, family.studentId);
  await enrolTestFace(school, family.studentId, SAMPLE.face);
  await guard.call(gateApi.scan, {
    body: { ...SAMPLE.face, clientId: randomUUID(), gateId: school.gateId },
  });

  await world.setTime('09:00');
  const visitor = { name: 'Kiran Das', phone: world.newPhone(), photo: await testPhoto() };
  await guard.call(visitorsApi.checkIn, {
    body: { ...visitor, purpose: 'Repairs', hostName: 'Asha Admin' },
  });

  await world.setTime('14:00');
  const pickup = pickupActions(world, school, guard, family);
  await pickup.release();
  await pickup.approve(await pickup.check(await pickup.qrOf()));

  const place = newPlace();
  await addContact(world, parent);
  await addVolunteer(world, school, place);
  await parent.call(alertsApi.raise, { body: place });
  await world.app.ctx.background.idle();
  return { school, parent };
}
