import type { StaffRole } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { CONSENT_NOTICE_VERSION, facesApi } from '@school-safety/core/matching';
import { rosterApi } from '@school-safety/core/roster';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import { readerOf } from '@school-safety/server/platform/context';
import { createSchoolCode } from '@school-safety/server/schools/service';
import type { Person } from '@school-safety/server/testing/person';
import type { World } from '@school-safety/server/testing/world';
import { TEST_PEOPLE, testSample } from '../face/test-people';
import { ACCOUNTS, CHILDREN, NURSERY, OLDER_CHILD, ROSTER, SCHOOL, type Child } from './cast';
import { drawPortrait } from './portraits';

export type DemoSchool = Awaited<ReturnType<typeof openSchool>>;
export type Pupil = DemoSchool['pupils'][number];

export function found<Item>(item: Item | undefined): Item {
  if (item === undefined) {
    throw new Error('The server lacks something that the demo gave it');
  }
  return item;
}

/** Photographs the guardians and records consent. */
async function meetFamily(admin: Person, studentId: string, child: Child) {
  const params = { studentId };
  const { people } = await admin.call(guardiansApi.list, { params });
  for (const { id, name, relation, phone } of people) {
    const isMother = relation === 'mother';
    const photo = await drawPortrait(isMother ? 'woman' : 'man', child.family + (isMother ? 0 : 2));
    await admin.call(guardiansApi.updateGuardian, {
      params: { guardianshipId: id },
      body: { name, relation, phone, photo },
    });
  }
  const guardianshipId = found(people.find(person => person.isPrimary)).id;
  // A few families have not answered, so that the checklist has something to show.
  if (child.index < CHILDREN.length - 3) {
    await admin.call(facesApi.recordConsent, {
      params,
      body: { guardianshipId, method: 'paper', noticeVersion: CONSENT_NOTICE_VERSION },
    });
  }
}

/** A drawing has no face to measure, so the templates come from the sample photos of the tests. */
async function enrolFace(admin: Person, studentId: string, { index }: Child) {
  const samples = [
    await testSample(index, 0),
    await testSample(index, 1),
    await testSample(index, 2),
  ];
  await admin.call(facesApi.enrol, {
    params: { studentId },
    body: {
      modelId: found(samples[0]).modelId,
      vectors: samples.map(sample => sample.vector),
      portrait: await drawPortrait('child', index),
    },
  });
}

/** Sets a school up through the API, in the order in which its office would. */
export async function openSchool(world: World) {
  const admin = await world.signIn(ACCOUNTS.admin);
  const code = await createSchoolCode(readerOf(world.app.ctx));
  await admin.call(schoolsApi.create, { body: { ...SCHOOL, code, gateCount: 2 } });

  async function hire(role: Exclude<StaffRole, 'admin'>) {
    const person = await world.signIn(ACCOUNTS[role]);
    const invite = await admin.call(schoolsApi.inviteStaff, { body: { role } });
    await person.call(schoolsApi.acceptInvite, { body: { code: invite.code } });
    return person;
  }
  const [guard, teacher] = [await hire('security'), await hire('teacher')];

  await admin.call(rosterApi.import, { body: { file: Buffer.from(ROSTER).toString('base64') } });
  const { id, classes, gates } = await admin.call(schoolsApi.get);
  for (const { id: classId, name } of classes) {
    const params = { classId };
    const { version } = await admin.call(rosterApi.numbers, { params });
    await admin.call(rosterApi.confirmNumbers, { params, body: { version } });
    await admin.call(schoolsApi.updateClass, { params, body: { name, teacherIds: [teacher.id] } });
  }
  const addBatch = (name: string, releaseTime: string, forNursery: boolean) => {
    const members = classes.filter(each => (each.name === NURSERY.className) === forNursery);
    const classIds = members.map(each => each.id);
    return admin.call(schoolsApi.addBatch, { body: { name, releaseTime, classIds } });
  };
  const { batches } = await addBatch('Nursery', NURSERY.releaseTime, true);
  await addBatch('Main school', SCHOOL.endTime, false);

  const { items } = await admin.call(studentsApi.list, { query: {} });
  const pupils = [];
  for (const child of CHILDREN) {
    const studentId = found(items.find(student => student.admissionNo === child.admissionNo)).id;
    await meetFamily(admin, studentId, child);
    if (child.index < TEST_PEOPLE) {
      await enrolFace(admin, studentId, child);
    }
    const isCollected = child.className === NURSERY.className;
    if (!isCollected) {
      const phone = child.name === OLDER_CHILD ? ACCOUNTS.student.phone : undefined;
      await admin.call(studentsApi.update, {
        params: { studentId },
        body: { goesHome: 'bus', phone },
      });
    }
    const collector = isCollected ? await world.signIn({ ...child.mother, role: 'parent' }) : null;
    pupils.push({ ...child, studentId, collector });
  }
  const gateIds = gates.map(gate => gate.id);
  return { id, admin, guard, teacher, gateIds, nurseryBatchId: found(batches[0]).id, pupils };
}
