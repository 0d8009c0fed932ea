import { DAY, after } from '@school-safety/core/common';
import { facesApi } from '@school-safety/core/matching';
import { faceAlike, madeUpFace } from '@school-safety/core/matching/testing';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  TEST_MODEL_ID,
  enrolTestFace,
  photosOf,
  recordTestConsent,
  sampleOf,
} from '../testing/faces';
import { testPhoto, type TestSchool } from '../testing/school';
import { createWorld, type World } from '../testing/world';

let world: World;
let school: TestSchool;
beforeAll(async () => void (world = await createWorld()));
beforeEach(async () => void (school = await world.createSchool()));
afterAll(() => world.close());

const face = madeUpFace(1);
const notice = { noticeVersion: 1 };
const health = (modelId = TEST_MODEL_ID) =>
  school.admin.call(facesApi.health, { query: { modelId } });
const templatesOf = (studentId: string) =>
  world.db.selectFrom('studentFaces').selectAll().where('studentId', '=', studentId).execute();
const enrol = async (studentId: string, vectors = [face, face, face]) =>
  school.admin.call(facesApi.enrol, {
    params: { studentId },
    body: { modelId: TEST_MODEL_ID, vectors, portrait: await testPhoto() },
  });

async function enrolledChild(name: string, vector: number[], lookalikeId?: string) {
  const family = await school.addFamily({ name });
  await enrolTestFace(school, family.studentId, sampleOf(vector), { lookalikeId });
  return { ...family, params: { studentId: family.studentId } };
}

describe('consent', () => {
  it('is needed first, and records who, when, how and which notice', async () => {
    const { studentId, parent } = await school.addFamily();
    await expect(enrol(studentId)).rejects.toMatchObject({ code: 'consent_missing' });

    await recordTestConsent(school, studentId);
    expect(await recordTestConsent(school, studentId)).toMatchObject({
      faceStatus: 'pending',
      consent: {
        givenBy: 'Neha Sharma',
        givenAt: world.now.toISOString(),
        method: 'paper',
        ...notice,
      },
    });
    expect((await parent.notices()).map(({ title }) => title)).toEqual(['Consent recorded']);
    expect((await enrol(studentId)).faceStatus).toBe('enrolled');
  });

  it("is a guardian's to give: not a collector's, nor another family's", async () => {
    const { studentId, parent } = await school.addFamily();
    const other = await school.addFamily();
    const collector = await school.addCollector(parent, studentId);
    const params = { studentId };
    for (const { guardianshipId, person } of [collector, { ...other, person: other.parent }]) {
      const refusals = [
        person.call(facesApi.giveConsent, { params, body: notice }),
        person.call(facesApi.withdrawConsent, { params }),
        school.admin.call(facesApi.recordConsent, {
          params,
          body: { guardianshipId, method: 'paper', ...notice },
        }),
      ];
      await Promise.all(refusals.map(call => expect(call).rejects.toMatchObject({ status: 404 })));
    }
    const given = await parent.call(facesApi.giveConsent, { params, body: notice });
    expect(given).toMatchObject({ consent: { method: 'app' }, guardians: [] });
  });

  it('takes the template and photo with it when withdrawn, and can be given again', async () => {
    const { params, parent } = await enrolledChild('Aarav', face);
    const { photoUrl } = (await parent.call(facesApi.get, { params })).student;

    expect(await parent.call(facesApi.withdrawConsent, { params })).toMatchObject({
      faceStatus: 'none',
      template: null,
      student: { photoUrl: null },
      consent: { withdrawnAt: world.now.toISOString() },
    });
    expect(await templatesOf(params.studentId)).toEqual([]);
    expect((await parent.send({ method: 'GET', url: `${photoUrl}` })).status).toBe(404);
    expect((await school.admin.notices()).map(({ title }) => title)).toEqual(['Consent withdrawn']);

    const again = await parent.call(facesApi.giveConsent, { params, body: notice });
    expect(again).toMatchObject({ faceStatus: 'pending', consent: { withdrawnAt: null } });
    const log = await world.db
      .selectFrom('auditLog')
      .select('action')
      .where('studentId', '=', params.studentId)
      .orderBy('id')
      .execute();
    expect(log.map(({ action }) => action).slice(-4)).toEqual([
      'consent.given',
      'face.enrolled',
      'consent.withdrawn',
      'consent.given',
    ]);
  });

  it('cannot end in the database while a template stands', async () => {
    const { studentId } = await enrolledChild('Aarav', face);
    const ending = world.db
      .updateTable('faceConsents')
      .set({ standing: false, withdrawnAt: world.now })
      .where('studentId', '=', studentId);
    await expect(ending.execute()).rejects.toMatchObject({ code: '23503' });
  });

  it('leaves no template when withdrawal races an enrolment', async () => {
    const { studentId, parent } = await school.addFamily();
    await recordTestConsent(school, studentId);
    await Promise.allSettled([
      enrol(studentId),
      parent.call(facesApi.withdrawConsent, { params: { studentId } }),
    ]);
    expect(await templatesOf(studentId)).toEqual([]);
  });
});

describe('enrolment', () => {
  it('keeps one encrypted template, and never answers with it', async () => {
    const { studentId } = await enrolledChild('Aarav', madeUpFace(2));
    const answer = await enrol(studentId);
    const [stored, ...others] = await templatesOf(studentId);

    expect(others).toEqual([]);
    const plain = Buffer.from(Float32Array.from(face).buffer).subarray(0, 8);
    expect(stored?.sealedVector.includes(plain)).toBe(false);
    expect(answer.template).toEqual({
      modelId: TEST_MODEL_ID,
      enrolledAt: world.now.toISOString(),
    });
  });

  it('refuses photos of two people, and keeps the earlier face', async () => {
    const { studentId } = await enrolledChild('Aarav', face);
    const before = await templatesOf(studentId);
    await expect(enrol(studentId, [face, madeUpFace(2), face])).rejects.toMatchObject({
      code: 'photos_not_one_person',
    });
    expect(await templatesOf(studentId)).toEqual(before);
  });

  it("warns of a face that is someone else's, and makes twins of a confirmed pair", async () => {
    const first = await enrolledChild('Luv', face);
    const { studentId } = await school.addFamily({ name: 'Kush' });
    const twin = sampleOf(faceAlike(face, 0.93));
    await expect(enrolTestFace(school, studentId, twin)).rejects.toMatchObject({
      code: 'face_already_enrolled',
      particulars: { values: { lookalikeId: first.studentId, name: 'Luv' } },
    });

    await enrolTestFace(school, studentId, twin, { lookalikeId: first.studentId });
    expect((await health()).twins).toMatchObject([
      { student: { name: 'Kush' }, lookalikeName: 'Luv' },
      { student: { name: 'Luv' }, lookalikeName: 'Kush' },
    ]);
    expect((await first.parent.call(facesApi.get, { params: first.params })).twin).toBeNull();
  });

  it("knows nothing of another school's faces", async () => {
    await enrolledChild('Aarav', face);
    school = await world.createSchool();
    await enrolledChild('Bina', face);
    expect(await health()).toMatchObject({ enrolled: 1, twins: [] });
  });
});

describe('the self-check', () => {
  it('raises the threshold with its reason, and lowers it when the reason goes', async () => {
    const first = await enrolledChild('Aarav', face);
    await enrolledChild('Bina', faceAlike(face, 0.835), first.studentId);
    await enrolledChild('Chitra', madeUpFace(2));
    await enrolledChild('Dev', madeUpFace(3));
    expect(await health()).toMatchObject({ threshold: 0.8, check: null, checkDue: true });

    await Promise.all([world.app.runSweeps(), world.app.runSweeps()]);
    expect(await health()).toMatchObject({
      threshold: 0.84,
      check: { faces: 4, defaultStrangerRate: 0.5, strangerRate: 0 },
      checkDue: false,
      twins: [],
    });
    expect(await school.admin.notices()).toMatchObject([{ body: expect.stringContaining('0.84') }]);

    await first.parent.call(facesApi.withdrawConsent, { params: first.params });
    await world.app.runSweeps();
    expect((await health()).threshold).toBe(0.8);
  });

  it('finds twins whose flag was cleared, and remembers one whose sibling is deleted', async () => {
    const luv = await enrolledChild('Luv', face);
    const kush = await enrolledChild('Kush', faceAlike(face, 0.93), luv.studentId);
    await school.admin.call(facesApi.flagTwin, { params: kush.params, body: { twin: false } });
    await world.app.runSweeps();
    await luv.parent.call(facesApi.withdrawConsent, { params: luv.params });
    await world.app.runSweeps();

    const { twin } = await school.admin.call(facesApi.get, { params: kush.params });
    expect(twin).toEqual({ source: 'self_check', lookalikeName: 'Luv' });
  });
});

describe('with time', () => {
  it("a leaver's face is deleted on the day they leave, not before", async () => {
    const { params } = await enrolledChild('Aarav', face);
    await school.admin.call(studentsApi.withdraw, { params, body: { on: '2027-01-08' } });
    await world.setTime('23:59');
    expect(await templatesOf(params.studentId)).toHaveLength(1);
    await world.setTime(world.at('00:01', '2027-01-08'));
    expect(await templatesOf(params.studentId)).toEqual([]);
    await expect(recordTestConsent(school, params.studentId)).rejects.toMatchObject({
      status: 409,
    });
  });

  it('templates of another model, or a year old, are listed as stale', async () => {
    const { studentId } = await enrolledChild('Aarav', face);
    expect((await health()).stale).toEqual([]);
    expect((await health('newer-model')).stale).toMatchObject([{ student: { id: studentId } }]);

    await world.db
      .updateTable('studentFaces')
      .set({ createdAt: after(world.now, -365 * DAY) })
      .where('studentId', '=', studentId)
      .execute();
    expect((await health()).stale).toHaveLength(1);
    await enrolTestFace(school, studentId, sampleOf(face));
    expect((await health()).stale).toEqual([]);
  });
});

it('refuses vectors that are no faces', async () => {
  const { studentId } = await enrolledChild('Aarav', face);
  for (const vector of [face.slice(1), face.map(() => 0)]) {
    const { vectors } = photosOf(sampleOf(vector));
    await expect(enrol(studentId, vectors)).rejects.toMatchObject({ code: 'invalid_request' });
  }
});
