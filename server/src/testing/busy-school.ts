import { accountsApi } from '@school-safety/core/accounts';
import { alertsApi } from '@school-safety/core/alerts';
import { attendanceApi, calendarApi } from '@school-safety/core/attendance';
import { HOUR, addDays, after } from '@school-safety/core/common';
import { encodeRoute } from '@school-safety/core/geo';
import { guardiansApi } from '@school-safety/core/guardians';
import { journeysApi } from '@school-safety/core/journeys';
import { CONSENT_NOTICE_VERSION, facesApi } from '@school-safety/core/matching';
import { madeUpFace } from '@school-safety/core/matching/testing';
import { messagesApi } from '@school-safety/core/messages';
import { pickupApi } from '@school-safety/core/pickup';
import { placesApi } from '@school-safety/core/places';
import { schoolsApi } from '@school-safety/core/schools';
import { visitorsApi } from '@school-safety/core/visitors';
import { enrolTestFace, photosOf, sampleOf } from './faces';
import type { Person } from './person';
import { pickupActions } from './pickup';
import { addContact, addVolunteer, northOf } from './safety';
import { testPhoto } from './school';
import type { World } from './world';

export const PARENT_NAME = 'Zubeida Lokhandwala';
export const CHILD_NAME = 'Ishaan Vaidyanathan';
/** In every free text that the parent writes. */
export const PARENT_WORDS = 'Chickenpox';
export const PARENT_PLACE = { lat: 18.51234, lng: 73.85678 };
export const CHILD_FACE = sampleOf(madeUpFace(1));

async function useSafetyTools(world: World, parent: Person) {
  const { person: contact, contactId } = await addContact(world, parent);
  const routePolyline = encodeRoute([PARENT_PLACE, northOf(PARENT_PLACE, 2000)]);
  const expectedArrival = after(world.now, HOUR).toISOString();
  const journey = await parent.call(journeysApi.start, {
    body: { routePolyline, expectedArrival, sharedWith: [contactId] },
  });
  await parent.call(journeysApi.ping, { params: { journeyId: journey.id }, body: PARENT_PLACE });
  await parent.call(placesApi.report, {
    body: { ...PARENT_PLACE, category: 'other', note: PARENT_WORDS },
  });
  const alert = await parent.call(alertsApi.raise, {
    body: { ...PARENT_PLACE, note: PARENT_WORDS },
  });
  return { contact, ids: { contactId, journeyId: journey.id, alertId: alert.id }, routePolyline };
}

/** A school at 14:00 in which one family has used every feature, and is at the gate now. */
export async function createBusySchool(world: World) {
  const school = await world.createSchool();
  const { admin, gateId, classId, batchId } = school;
  const [guard, teacher] = [await school.addStaff('security'), await school.addStaff('teacher')];
  const parent = await world.signIn({ name: PARENT_NAME, role: 'parent' });
  const pupil = await world.signIn({ name: CHILD_NAME, role: 'student' });

  async function addChild(details: Parameters<typeof school.addStudent>[0]) {
    const { id: studentId } = await school.addStudent(details);
    const { guardianshipId } = await school.addGuardian(studentId, parent, PARENT_NAME);
    const family = { studentId, guardianshipId, parent };
    return { ...family, ...pickupActions(world, school, guard, family) };
  }
  const child = await addChild({ name: CHILD_NAME, admissionNo: 'A-4711', phone: pupil.phone });
  const collected = await addChild({ name: 'Second Child' });
  const inClass = await addChild({ name: 'Third Child', classId: await school.addClass('7-A') });
  const { studentId, guardianshipId } = child;
  const params = { studentId };

  await enrolTestFace(school, studentId, CHILD_FACE);
  const ownFace = { ...photosOf(sampleOf(madeUpFace(2))), noticeVersion: CONSENT_NOTICE_VERSION };
  await parent.call(facesApi.enrolOwn, { body: ownFace });
  const photo = await testPhoto();
  await parent.call(accountsApi.updateMe, { body: { photo } });
  const { people } = await parent.call(guardiansApi.proposePhoto, {
    params: { guardianshipId },
    body: { photo },
  });
  const collector = await school.addCollector(parent, studentId);
  const blocked = (await school.addGuardian(studentId, undefined, 'Barred Person')).person;
  const { blocks } = await admin.call(guardiansApi.block, {
    params,
    body: { name: 'Barred Person', phone: blocked.phone, reason: 'Court order' },
  });

  const nextWeek = { fromDay: addDays(world.today, 7), toDay: addDays(world.today, 7) };
  const leave = await parent.call(attendanceApi.sendLeaveNote, {
    params,
    body: { ...nextWeek, reason: PARENT_WORDS },
  });
  const holiday = await admin.call(calendarApi.add, {
    body: { ...nextWeek, kind: 'holiday', name: 'Pongal' },
  });
  const invite = await admin.call(schoolsApi.inviteStaff, { body: { role: 'teacher' } });
  const thread = await parent.call(messagesApi.openThread, {
    body: { studentId, parentId: parent.id, desk: 'teachers' },
  });
  await parent.call(messagesApi.send, {
    params: { threadId: thread.id },
    body: { clientId: 'first', text: PARENT_WORDS },
  });
  const visit = await guard.call(visitorsApi.checkIn, {
    body: {
      name: PARENT_NAME,
      phone: parent.phone,
      purpose: PARENT_WORDS,
      hostName: 'Office',
      photo,
    },
  });
  for (const each of [child, collected, inClass]) {
    await each.scan('entry');
  }

  await world.setTime('14:00');
  const early = await parent.call(pickupApi.askEarly, {
    params: { studentId: inClass.studentId },
    body: { time: '14:00', reason: PARENT_WORDS },
  });
  await child.release();
  const handover = await collected.approve(await collected.check(await collected.qrOf()));
  const { checkId } = await child.check(await child.qrOf());
  const volunteer = await addVolunteer(world, school, PARENT_PLACE);
  const { contact, routePolyline, ...safety } = await useSafetyTools(world, parent);

  return {
    school,
    people: {
      admin,
      guard,
      teacher,
      parent,
      pupil,
      blocked,
      contact,
      volunteer,
      collector: collector.person,
    },
    code: await child.codeOf(),
    routePolyline,
    collectorId: collector.guardianshipId,
    proposedPhotoUrl: people[0]?.proposedPhotoUrl,
    /** By the names that requests give them. */
    ids: {
      ...{ studentId, guardianshipId, gateId, classId, batchId, checkId, ...safety.ids },
      photoId: people[0]?.photoUrl?.split('/').at(-1),
      parentId: parent.id,
      userId: teacher.id,
      blockId: blocks[0]?.id,
      inviteId: invite.id,
      noteId: leave.id,
      entryId: holiday.id,
      threadId: thread.id,
      visitorId: visit.id,
      requestId: early.id,
      handoverId: handover.outcome === 'handed_over' ? handover.children[0]?.handoverId : undefined,
    },
  };
}

export type BusySchool = Awaited<ReturnType<typeof createBusySchool>>;
