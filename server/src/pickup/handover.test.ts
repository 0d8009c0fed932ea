import { MINUTE } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { facesApi, CONSENT_NOTICE_VERSION } from '@school-safety/core/matching';
import { madeUpFace } from '@school-safety/core/matching/testing';
import { pickupApi } from '@school-safety/core/pickup';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { enrolTestFace, photosOf, sampleOf } from '../testing/faces';
import type { Person } from '../testing/person';
import { openAfternoon } from '../testing/pickup';
import { createWorld, type World } from '../testing/world';

let world: World;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const failsWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

const exitsOf = (studentId: string) =>
  world.db
    .selectFrom('attendanceEvents')
    .select(['source'])
    .where('studentId', '=', studentId)
    .where('type', '=', 'exit')
    .execute();

const alertsOn = async (studentId: string) =>
  (
    await world.db.selectFrom('alerts').select('kind').where('studentId', '=', studentId).execute()
  ).map(alert => alert.kind);

async function enrolFace(person: Person, seed: number) {
  const sample = sampleOf(madeUpFace(seed));
  await person.call(facesApi.enrolOwn, {
    body: { ...photosOf(sample), noticeVersion: CONSENT_NOTICE_VERSION },
  });
  return { method: 'face', ...sample } as const;
}

describe('a handover', () => {
  test('shows the guardian, logs one exit, and says who, when and where in one text', async () => {
    const day = await openAfternoon(world);
    await day.release();
    expect(await day.heard()).toEqual(['pickup_released']);
    const check = await day.check(await day.qrOf());
    expect(check.collector).toEqual({
      name: 'Neha Sharma',
      relation: 'mother',
      photoUrl: expect.stringMatching(/^\/photos\//),
    });
    expect(await day.onBoard()).toMatchObject({ state: 'verified' });

    const answer = await day.approve(check);
    expect(await day.approve(check)).toEqual(answer);
    expect(await day.onBoard()).toMatchObject({ state: 'handed_over' });
    expect(await exitsOf(day.studentId)).toEqual([{ source: 'handover' }]);
    await world.advance(2 * MINUTE);
    const texts = (await world.texts(day.parent.phone)).slice(1).map(text => text.text);
    expect(texts).toEqual([
      'Picked up: Aarav Sharma left with Neha Sharma (mother) at 14:00, Gate 1.',
    ]);
  });

  test('needs a release that came before the check', async () => {
    const day = await openAfternoon(world);
    const check = await day.check(await day.qrOf());
    expect(check.children).toMatchObject([{ hold: 'not_released' }]);
    await failsWith(day.approve(check), 'child_not_released');
    await day.release();
    await failsWith(day.approve(check), 'check_closed');
  });

  test('happens once when two guards approve at the same moment', async () => {
    const day = await openAfternoon(world);
    const father = await day.school.addGuardian(day.studentId, undefined, 'Raj', 'father');
    const other = await day.school.addStaff('security');
    await day.release();
    const first = await day.check(await day.qrOf());
    const second = await day.check(await day.qrOf(father.person), other);
    const results = await Promise.allSettled([day.approve(first), day.approve(second, {}, other)]);
    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'child_collected' } },
    ]);
    expect(await day.history()).toMatchObject([{ kind: 'handed_over' }]);
    expect(await exitsOf(day.studentId)).toHaveLength(1);
  });

  test('is decided by the guard who made the check, within ten minutes', async () => {
    const day = await openAfternoon(world);
    await day.release();
    const check = await day.check(await day.qrOf());
    await failsWith(day.approve(check, {}, await day.school.addStaff('security')), 'not_found');
    await world.advance(10 * MINUTE);
    expect(await day.onBoard()).toMatchObject({ state: 'released' });
    await failsWith(day.approve(check), 'check_closed');
  });

  test('needs an ID check where there is no photo', async () => {
    const day = await openAfternoon(world);
    const driver = await day.school.addCollector(day.parent, day.studentId, { photo: undefined });
    await day.release();
    const check = await day.check(await day.qrOf(driver.person));
    expect(check.needsIdCheck).toBe(true);
    await failsWith(day.approve(check), 'id_check_needed');
    await day.approve(check, { idDocument: 'government_id' });
    expect(await day.history()).toMatchObject([{ idDocument: 'government_id' }]);
  });

  test("is an admin's override, with a reason, when there is no code", async () => {
    const day = await openAfternoon(world);
    const { admin } = day.school;
    await day.school.addFamily({ name: 'Diya Sharma', parent: day.parent });
    await day.release();
    const proof = { method: 'list', guardianshipId: day.guardianshipId } as const;
    const overrideReason = 'Her phone is dead';
    await failsWith(
      day.approve(await day.check(proof), { overrideReason }),
      'override_needs_admin',
    );
    const check = await day.check(proof, admin);
    expect(check.children).toHaveLength(1);
    await failsWith(day.approve(check, {}, admin), 'override_needs_reason');
    await day.approve(check, { overrideReason }, admin);
    expect(await day.history()).toMatchObject([{ method: 'list', note: overrideReason }]);
  });

  test('can be undone, with a correction, and then made afresh with a new code', async () => {
    const day = await openAfternoon(world);
    await day.release();
    const qr = await day.qrOf();
    await day.approve(await day.check(qr));
    await day.heard();
    const handoverId = (await day.onBoard())?.handover?.id ?? '';
    const undo = () =>
      day.guard.call(pickupApi.undo, { params: { handoverId }, body: { reason: 'Wrong twin' } });
    await undo();
    expect(await day.heard()).toEqual(['handover_undone']);
    expect(await day.onBoard()).toMatchObject({ status: 'released', handover: null });
    await failsWith(day.verify(qr), 'pickup_code_used');

    await day.approve(await day.check(await day.qrOf()));
    await undo();
    expect(await day.onBoard()).toMatchObject({ status: 'handed_over' });
    expect(await day.history()).toMatchObject([
      { kind: 'handed_over', undone: true },
      { kind: 'undone', note: 'Wrong twin' },
      { kind: 'handed_over', undone: false },
    ]);
  });
});

test('one scan offers the siblings, and spends the code of each child taken', async () => {
  const day = await openAfternoon(world);
  const { school, parent } = day;
  const diya = await school.addFamily({ name: 'Diya Sharma', parent });
  const isha = await school.addFamily({ name: 'Isha Sharma', parent });
  await school.addFamily({ name: 'Om Sharma', parent, classId: await school.addClass('9-A') });
  const stranger = await school.addFamily({ name: 'Zoya Khan' });
  await day.release();
  const [diyas, ishas] = [
    await day.qrOf(parent, diya.studentId),
    await day.qrOf(parent, isha.studentId),
  ];

  const check = await day.check(await day.qrOf());
  expect(check.children.map(child => [child.name, child.hold])).toEqual([
    ['Aarav Sharma', null],
    ['Diya Sharma', null],
    ['Isha Sharma', null],
    ['Om Sharma', 'not_released'],
  ]);
  await failsWith(
    day.approve(check, { studentIds: [day.studentId, stranger.studentId] }),
    'not_found',
  );
  await day.approve(check, { studentIds: [day.studentId, diya.studentId] });
  await failsWith(day.approve(check, { studentIds: [isha.studentId] }), 'check_closed');
  expect(await day.onBoard(isha.studentId)).toMatchObject({ state: 'released' });
  await failsWith(day.verify(diyas), 'pickup_code_used');
  await day.approve(await day.check(ishas), { studentIds: [isha.studentId] });
});

describe('a refusal', () => {
  test('by the guard holds the child, alerts, and kills the code', async () => {
    const day = await openAfternoon(world);
    const other = await day.school.addStaff('security');
    await day.release();
    await day.heard();
    const qr = await day.qrOf();
    const [{ checkId }, elsewhere] = [await day.check(qr), await day.check(qr, other)];
    await day.guard.call(pickupApi.reject, {
      params: { checkId },
      body: { reason: 'not_the_person' },
    });
    expect(await day.heard()).toEqual(['pickup_refused']);
    expect(await day.heard(day.school.admin)).toEqual(['pickup_refused']);
    expect((await day.board()).attention).toMatchObject([{ status: 'rejected' }]);

    await day.guard.call(pickupApi.requeue, { params: { studentId: day.studentId } });
    await failsWith(day.approve(elsewhere, {}, other), 'check_closed');
    await failsWith(day.verify(qr), 'pickup_code_refused');
    const next = await day.check(await day.qrOf());
    expect([elsewhere.afterRefusal, next.afterRefusal]).toEqual([false, true]);
    await day.approve(next);
    expect((await day.history()).map(event => event.kind)).toEqual([
      'refused',
      'requeued',
      'handed_over',
    ]);
  });

  test("follows from a removed person's code, with one alert however often it is shown", async () => {
    const day = await openAfternoon(world);
    const { person, guardianshipId } = await day.school.addCollector(day.parent, day.studentId);
    await day.release();
    const qr = await day.qrOf(person);
    await day.parent.call(guardiansApi.remove, { params: { guardianshipId } });
    await day.heard();
    expect(await day.verify(qr)).toMatchObject({ outcome: 'rejected', reason: 'removed' });
    await day.verify(qr);
    expect(await day.heard()).toEqual(['pickup_refused']);
    expect(await day.heard(day.school.admin)).toEqual(['pickup_refused']);
    expect(await alertsOn(day.studentId)).toEqual(['pickup_reject']);
    await failsWith(day.codeOf(person), 'not_found');
  });

  test('follows from a removal between the scan and the approval', async () => {
    const day = await openAfternoon(world);
    const { person, guardianshipId } = await day.school.addCollector(day.parent, day.studentId);
    await day.release();
    const check = await day.check(await day.qrOf(person));
    await day.parent.call(guardiansApi.remove, { params: { guardianshipId } });
    expect(await day.approve(check)).toMatchObject({ outcome: 'rejected', reason: 'removed' });
    expect(await exitsOf(day.studentId)).toEqual([]);
  });

  test('of a blocked person tells the guard only to stop, and stops their collector', async () => {
    const day = await openAfternoon(world);
    const { admin } = day.school;
    const father = await day.school.addGuardian(day.studentId, undefined, 'Raj', 'father');
    const friend = await day.school.addCollector(father.person, day.studentId);
    await day.release();
    const [his, friends] = [await day.qrOf(father.person), await day.qrOf(friend.person)];
    const face = await enrolFace(father.person, 7);
    await admin.call(guardiansApi.block, {
      params: { studentId: day.studentId },
      body: { name: 'Raj', phone: father.person.phone, reason: 'Court order' },
    });
    for (const proof of [his, face]) {
      const answer = await day.verify(proof);
      expect(answer).toMatchObject({ outcome: 'rejected', reason: 'stop' });
      expect(JSON.stringify(answer)).not.toMatch(/block|court/i);
    }
    expect(await day.heard(admin)).toEqual(['custody_stop']);
    expect(await day.verify(friends)).toMatchObject({ outcome: 'rejected', reason: 'suspended' });
    expect((await alertsOn(day.studentId)).sort()).toEqual(['custody_block', 'pickup_reject']);
  });

  test('of one child does not let a blocked person take that child as a sibling', async () => {
    const day = await openAfternoon(world);
    const diya = await day.school.addFamily({ name: 'Diya Sharma', parent: day.parent });
    await day.school.admin.call(guardiansApi.block, {
      params: { studentId: diya.studentId },
      body: { name: 'Neha', phone: day.parent.phone, reason: 'Court order' },
    });
    await day.release();
    const check = await day.check(await day.qrOf());
    expect(check.children.map(child => child.hold)).toEqual([null, 'stop']);
    await failsWith(day.approve(check, { studentIds: [diya.studentId] }), 'not_found');
    expect(await alertsOn(diya.studentId)).toEqual(['custody_block']);
  });
});

test('field case 12: a perfect face match alone never hands over a child', async () => {
  const day = await openAfternoon(world);
  const face = await enrolFace(day.parent, 1);
  await day.release();
  await day.heard();
  const check = await day.check(face);
  expect(check.score).toBeCloseTo(1);
  await world.advance(11 * MINUTE);
  expect(await day.onBoard()).toMatchObject({ status: 'released', handover: null });
  expect(await exitsOf(day.studentId)).toEqual([]);
  expect(await day.heard()).toEqual([]);

  await day.approve(await day.check(face));
  expect(await day.history()).toMatchObject([{ kind: 'handed_over', method: 'face' }]);
});

test("a student's face never finds a guardian", async () => {
  const day = await openAfternoon(world);
  await enrolFace(day.parent, 2);
  const sample = sampleOf(madeUpFace(3));
  await enrolTestFace(day.school, day.studentId, sample);
  await failsWith(day.verify({ method: 'face', ...sample }), 'guardian_face_unknown');
});

test('field case 13: a withdrawn student is found by no face, code, sibling or look-up', async () => {
  const day = await openAfternoon(world);
  const { school, parent, studentId, guardianshipId } = day;
  const diya = await school.addFamily({ name: 'Diya Sharma', parent });
  const face = await enrolFace(parent, 4);
  await day.release();
  const { token, digits } = await day.codeOf();
  const opened = await day.check(face);
  await school.admin.call(studentsApi.withdraw, {
    params: { studentId },
    body: { on: world.today },
  });

  await failsWith(day.approve(opened), 'not_found');
  await failsWith(day.verify({ method: 'qr', token }), 'pickup_code_unknown');
  await failsWith(day.verify({ method: 'digits', digits }), 'pickup_code_unknown');
  await failsWith(day.verify({ method: 'list', guardianshipId }, school.admin), 'not_found');
  const onlyDiya = [{ name: 'Diya Sharma' }];
  expect((await day.check(face)).children).toMatchObject(onlyDiya);
  expect((await day.check(await day.qrOf(parent, diya.studentId))).children).toMatchObject(
    onlyDiya,
  );
  const list = await day.guard.call(pickupApi.gateList, { query: {} });
  expect(list.children).toMatchObject(onlyDiya);
  expect((await day.board()).children).toMatchObject(onlyDiya);
  expect(await parent.call(pickupApi.mine)).toMatchObject(onlyDiya);
  expect(await day.sync([day.offline()])).toEqual(['incident']);
});
