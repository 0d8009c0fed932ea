import { randomBytes, randomUUID } from 'node:crypto';
import { attendanceApi } from '@school-safety/core/attendance';
import { facesApi, gateApi } from '@school-safety/core/matching';
import { faceAlike, madeUpFace } from '@school-safety/core/matching/testing';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MASTER_SECRET_BYTES, deriveKeys } from '../platform/keys';
import { openMorning } from '../testing/attendance';
import { enrolTestFace, photosOf, sampleOf } from '../testing/faces';
import { Person } from '../testing/person';
import { createWorld, type World } from '../testing/world';

const secret = randomBytes(MASTER_SECRET_BYTES);
const face = madeUpFace(1);
let world: World;
let morning: Awaited<ReturnType<typeof openMorning>>;
let params: { studentId: string };

beforeAll(async () => void (world = await createWorld({ keys: deriveKeys(secret) })));
afterAll(() => world.close());
beforeEach(async () => {
  morning = await openMorning(world);
  params = { studentId: morning.studentId };
  await enrolTestFace(morning.school, morning.studentId, sampleOf(face));
  await morning.parent.takeNotices();
});

const scan = (vector: number[], details = {}, guard = morning.guard) =>
  guard.call(gateApi.scan, {
    body: {
      ...sampleOf(vector),
      clientId: randomUUID(),
      gateId: morning.school.gateId,
      ...details,
    },
  });
const roster = async (query = {}) => (await morning.guard.call(gateApi.roster, { query })).students;
const stored = () =>
  world.db
    .selectFrom('attendanceEvents')
    .selectAll()
    .where('schoolId', '=', morning.school.id)
    .execute();

async function enrolAnother(name: string, vector: number[], lookalikeId?: string) {
  const { studentId } = await morning.school.addFamily({ name });
  await enrolTestFace(morning.school, studentId, sampleOf(vector), { lookalikeId });
  return studentId;
}

describe('a scan', () => {
  it('gives the next likeliest in order, for an undo', async () => {
    const far = await enrolAnother('Om Das', faceAlike(face, 0.4, 2));
    const near = await enrolAnother('Ira Bose', faceAlike(face, 0.6, 3));
    expect((await scan(face)).others).toEqual([
      { studentId: near, confidence: 0.6 },
      { studentId: far, confidence: 0.4 },
    ]);
  });

  it('matches, logs and tells the parent in one call, and once however often it is retried', async () => {
    const retry = () => scan(faceAlike(face, 0.9), { clientId: 'scan-1' });
    const [first, ...again] = await Promise.all([retry(), retry(), retry()]);

    expect(first).toMatchObject({
      matched: true,
      student: { id: morning.studentId, className: '6-B', photoUrl: expect.any(String) },
      confidence: 0.9,
      result: { outcome: 'logged', direction: 'entry' },
    });
    expect(again).toEqual([first, first]);
    expect(await stored()).toMatchObject([{ source: 'face', confidence: 0.9, at: world.now }]);
    expect((await morning.parent.notices()).map(({ title }) => title)).toEqual([
      expect.stringContaining('Entered'),
    ]);
  });

  it('is not doubled by the manual pick that follows its timeout', async () => {
    await scan(face, { clientId: 'timed-out' });
    await world.setTime('07:40');
    await morning.sync(morning.scanAt('07:30', { clientId: 'timed-out', source: 'manual' }));
    expect(await stored()).toHaveLength(1);
    expect(await morning.heard()).toHaveLength(1);
  });

  it('asks about a child who lingers, and stores nothing meanwhile', async () => {
    await scan(face);
    await world.setTime('07:40');
    expect(await scan(face)).toMatchObject({
      result: { outcome: 'ask', question: 'already_inside' },
    });
    expect(await stored()).toHaveLength(1);
  });

  it('below the threshold logs nothing, and offers the five likeliest in order', async () => {
    const stranger = faceAlike(face, 0.79);
    for (const [index, name] of ['B', 'C', 'D', 'E', 'F'].entries()) {
      await enrolAnother(name, faceAlike(stranger, 0.7 - index / 20, 10 + index));
    }
    const names = ['Aarav Sharma', 'B', 'C', 'D', 'E'];
    expect(await scan(stranger)).toMatchObject({
      matched: false,
      doubt: 'below_threshold',
      shortlist: names.map(name => ({ student: { name } })),
    });
    expect(await stored()).toEqual([]);
  });

  it("is held to the school's raised threshold", async () => {
    await enrolAnother('Bina', faceAlike(face, 0.85, 5), morning.studentId);
    const capture = faceAlike(face, 0.83, 6);
    expect((await scan(capture)).matched).toBe(true);
    await world.app.runSweeps();
    expect(await scan(capture)).toMatchObject({ doubt: 'below_threshold' });
  });

  it("meets no other school's faces, no guardian's, and none from another model", async () => {
    const guardianFace = madeUpFace(2);
    await morning.parent.call(facesApi.enrolOwn, {
      body: { ...photosOf(sampleOf(guardianFace)), noticeVersion: 1 },
    });
    expect((await scan(guardianFace)).matched).toBe(false);
    expect(await scan(face, { modelId: 'another' })).toMatchObject({ shortlist: [] });

    const ownGateId = morning.school.gateId;
    morning = await openMorning(world);
    expect(await scan(face)).toMatchObject({ shortlist: [] });
    await expect(scan(face, { gateId: ownGateId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('field case 7', () => {
  it('twins scoring 0.91 and 0.89 go to the manual pick', async () => {
    const capture = faceAlike(face, 0.91, 5);
    await enrolAnother('Twin', faceAlike(capture, 0.89, 6), morning.studentId);
    expect(await scan(capture)).toMatchObject({
      matched: false,
      shortlist: [{ confidence: 0.91 }, { confidence: 0.89 }],
    });
    expect(await stored()).toEqual([]);
  });

  it('so does a flagged twin whose sibling is not enrolled', async () => {
    const flag = (twin: boolean) =>
      morning.school.admin.call(facesApi.flagTwin, { params, body: { twin } });
    await flag(true);
    expect(await scan(face)).toMatchObject({ doubt: 'twin', shortlist: [{ confidence: 1 }] });
    await flag(false);
    expect((await scan(face)).matched).toBe(true);
  });
});

it('field case 13: a withdrawn student is found by no face and no manual look-up', async () => {
  await enrolAnother('Sibling', faceAlike(face, 0.85), morning.studentId);
  await morning.school.admin.call(studentsApi.withdraw, { params, body: { on: world.today } });

  // Nor does their face fall to the sibling, who clears the threshold.
  expect(await scan(face)).toMatchObject({
    matched: false,
    shortlist: [{ student: { name: 'Sibling' } }],
  });
  expect(await roster()).toMatchObject([{ name: 'Sibling' }]);
  const events = [morning.scanAt('07:30', { source: 'manual' })];
  const { results } = await morning.guard.call(attendanceApi.record, { body: { events } });
  expect(results).toMatchObject([{ outcome: 'rejected', reason: 'not_on_roll' }]);
});

it('a second process that is told nothing sees a withdrawal and an enrolment at once', async () => {
  const deaf = { ...world.database.bus, publish() {}, subscribe: () => () => {} };
  const database = { ...world.database, bus: deaf, close: async () => {} };
  const second = await createWorld({ database, keys: deriveKeys(secret) });
  const guard = new Person(second.transport, '', '', morning.guard.tokens);
  expect((await scan(face, {}, guard)).matched).toBe(true);

  await morning.parent.call(facesApi.withdrawConsent, { params });
  expect(await scan(face, {}, guard)).toMatchObject({ matched: false, shortlist: [] });

  await enrolAnother('Bina', madeUpFace(2));
  expect(await scan(madeUpFace(2), {}, guard)).toMatchObject({ student: { name: 'Bina' } });
  await second.close();
});

describe('a gate', () => {
  it('is given those on the roll, with or without a face', async () => {
    const classId = await morning.school.addClass('7-A');
    await morning.school.addStudent({ name: 'Bina', classId, goesHome: 'bus' });
    await morning.school.addStudent({ name: 'Next week', admittedOn: '2027-01-14' });
    expect(await roster()).toMatchObject([
      { name: 'Aarav Sharma', faceStatus: 'enrolled', needsGuardian: true },
      { name: 'Bina', faceStatus: 'none', needsGuardian: false },
    ]);
    expect(await roster({ classId })).toMatchObject([{ name: 'Bina' }]);
  });

  it('is known to be staffed by its heartbeat', async () => {
    const { gateId } = morning.school;
    await morning.guard.call(gateApi.heartbeat, { params: { gateId } });
    const gate = world.db.selectFrom('gates').select('lastContactAt').where('id', '=', gateId);
    expect(await gate.execute()).toEqual([{ lastContactAt: world.now }]);
  });
});
