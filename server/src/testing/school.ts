import type { RequestOf, StaffRole } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import sharp from 'sharp';
import { readerOf } from '../platform/context';
import { createSchoolCode } from '../schools/service';
import type { Person } from './person';
import type { World } from './world';

export type SchoolOptions = Partial<RequestOf<typeof schoolsApi.create>['body']>;
export type TestSchool = Awaited<ReturnType<typeof createTestSchool>>;
type StudentOptions = Partial<RequestOf<typeof studentsApi.add>['body']>;
type CollectorOptions = Partial<RequestOf<typeof guardiansApi.addCollector>['body']>;

/** A plain square of one colour, as an upload. */
export async function testPhoto(background = '#8a6f5a'): Promise<string> {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background } });
  return (await image.jpeg().toBuffer()).toString('base64');
}

function only<Item>(items: Item[], matches: (item: Item) => boolean = () => true): Item {
  const item = items.find(matches);
  if (!item) {
    throw new Error('The server did not return what it was asked to create');
  }
  return item;
}

/** Open 08:00 to 14:00, Monday to Saturday, with two gates and class 6-B in a 14:00 batch. */
export async function createTestSchool(world: World, options: SchoolOptions = {}) {
  const admin = await world.signIn({ name: 'Asha Admin' });
  const code = await createSchoolCode(readerOf(world.app.ctx));
  const defaults = { name: 'Sample School', city: 'Pune', startTime: '08:00', endTime: '14:00' };
  const { id, gates } = await admin.call(schoolsApi.create, {
    body: { ...defaults, gateCount: 2, code, ...options },
  });

  async function addClass(name: string, teacherIds: string[] = []): Promise<string> {
    const { classes } = await admin.call(schoolsApi.addClass, { body: { name, teacherIds } });
    return only(classes, added => added.name === name).id;
  }
  const classId = await addClass('6-B');
  const { batches } = await admin.call(schoolsApi.addBatch, {
    body: { name: 'First batch', releaseTime: '14:00', classIds: [classId] },
  });

  /** A teacher is given class 6-B. */
  async function addStaff(role: StaffRole, name = `Sam ${role}`): Promise<Person> {
    const person = await world.signIn({ name });
    const invite = await admin.call(schoolsApi.inviteStaff, { body: { role } });
    const { classes } = await person.call(schoolsApi.acceptInvite, { body: { code: invite.code } });
    if (role === 'teacher') {
      const taught = only(classes, listed => listed.id === classId);
      await admin.call(schoolsApi.updateClass, {
        params: { classId },
        body: { name: taught.name, teacherIds: [...taught.teacherIds, person.id] },
      });
    }
    return person;
  }

  const addStudent = (student: StudentOptions = {}) =>
    admin.call(studentsApi.add, { body: { name: 'Aarav Sharma', classId, ...student } });

  /** Records a guardian with a photo: a new signed-in person, or the one given. */
  async function addGuardian(
    studentId: string,
    who?: Person,
    name = 'Neha Sharma',
    relation = 'mother',
  ) {
    const person = who ?? (await world.signIn({ name, role: 'parent' }));
    const { people } = await admin.call(guardiansApi.addGuardian, {
      params: { studentId },
      body: { name, relation, phone: person.phone, photo: await testPhoto() },
    });
    return { person, guardianshipId: only(people, listed => listed.phone === person.phone).id };
  }

  /** A student with one guardian, who is signed in and has no notices waiting. */
  async function addFamily({ parent, ...details }: StudentOptions & { parent?: Person } = {}) {
    const student = await addStudent(details);
    const { person, guardianshipId } = await addGuardian(student.id, parent);
    await person.takeNotices();
    return { student, studentId: student.id, parent: person, guardianshipId };
  }

  async function addCollector(guardian: Person, studentId: string, details: CollectorOptions = {}) {
    const { name = 'Ravi Kumar', relation = 'driver' } = details;
    const person = await world.signIn({ name, phone: details.phone });
    const { people } = await guardian.call(guardiansApi.addCollector, {
      params: { studentId },
      body: { photo: await testPhoto('#5a6f8a'), ...details, name, relation, phone: person.phone },
    });
    return { person, guardianshipId: only(people, listed => listed.phone === person.phone).id };
  }

  const gateIds = gates.map(gate => gate.id);
  const ids = { id, classId, batchId: only(batches).id, gateId: only(gateIds), gateIds };
  return { ...ids, admin, addClass, addStaff, addStudent, addGuardian, addFamily, addCollector };
}
