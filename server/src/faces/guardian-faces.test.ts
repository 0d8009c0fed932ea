import { DAY } from '@school-safety/core/common';
import { facesApi } from '@school-safety/core/matching';
import { faceAlike, madeUpFace } from '@school-safety/core/matching/testing';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { readerOf } from '../platform/context';
import { enrolTestFace, photosOf, sampleOf } from '../testing/faces';
import type { Person } from '../testing/person';
import type { TestSchool } from '../testing/school';
import { createWorld, type World } from '../testing/world';
import { findGuardianByFace } from './guardian-faces';

let world: World;
let school: TestSchool;
beforeAll(async () => void (world = await createWorld()));
beforeEach(async () => void (school = await world.createSchool()));
afterAll(() => world.close());

const face = madeUpFace(1);
const enrolOwn = (person: Person, vector = face) =>
  person.call(facesApi.enrolOwn, { body: { ...photosOf(sampleOf(vector)), noticeVersion: 1 } });
const find = (vector = face, schoolId = school.id) =>
  findGuardianByFace(readerOf(world.app.ctx), schoolId, sampleOf(vector));

it('finds a guardian at their own school, by their latest face, until they delete it', async () => {
  const { parent } = await school.addFamily();
  await enrolOwn(parent, madeUpFace(2));
  expect(await find(madeUpFace(2))).toMatchObject({ userId: parent.id });

  await enrolOwn(parent);
  expect(await find(madeUpFace(2))).toBeNull();
  expect(await find(faceAlike(face, 0.9))).toEqual({ userId: parent.id, confidence: 0.9 });
  expect(await find(faceAlike(face, 0.79))).toBeNull();
  expect(await find(face, (await world.createSchool()).id)).toBeNull();

  await parent.call(facesApi.deleteOwn);
  expect(await find()).toBeNull();
  expect(await parent.call(facesApi.getOwn)).toEqual({ template: null });
});

it('names nobody when two guardians are too alike', async () => {
  await enrolOwn((await school.addFamily()).parent);
  await enrolOwn((await school.addFamily()).parent, faceAlike(face, 0.97));
  expect(await find()).toBeNull();
});

it("never tries a face against students' templates", async () => {
  const { studentId, parent } = await school.addFamily();
  await enrolTestFace(school, studentId, sampleOf(face));
  expect(await find()).toBeNull();
  await enrolOwn(parent);
  expect(await find()).toMatchObject({ userId: parent.id });
});

it('stops finding a guardian whose only child has left, and then deletes their face', async () => {
  const { studentId, parent } = await school.addFamily();
  await enrolOwn(parent);
  await school.admin.call(studentsApi.withdraw, {
    params: { studentId },
    body: { on: world.today },
  });
  expect(await find()).toBeNull();

  const { parent: staying } = await school.addFamily();
  await enrolOwn(staying);
  await world.advance(2 * DAY);
  expect((await parent.call(facesApi.getOwn)).template).toBeNull();
  expect((await staying.call(facesApi.getOwn)).template).not.toBeNull();
});

it("stores no face for someone on nobody's list", async () => {
  await expect(enrolOwn(await world.signIn())).rejects.toMatchObject({ status: 403 });
});
