import { randomUUID } from 'node:crypto';
import { alertsApi } from '@school-safety/core/alerts';
import { attendanceApi, calendarApi } from '@school-safety/core/attendance';
import { MINUTE } from '@school-safety/core/common';
import { NO_BATCH, pickupApi } from '@school-safety/core/pickup';
import { studentsApi } from '@school-safety/core/students';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openAfternoon } from '../testing/pickup';
import { createWorld, type World } from '../testing/world';

let world: World;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const failsWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

describe('release', () => {
  test('before its time needs an admin, and tells the guardians once', async () => {
    const day = await openAfternoon(world);
    world.jumpTo('13:59');
    await failsWith(day.release(), 'release_too_early');
    expect(await day.release(day.school.admin)).toEqual({ released: 1, absent: 0 });
    expect(await day.release()).toEqual({ released: 0, absent: 0 });
    expect(await day.heard()).toEqual(['pickup_released_early']);
    expect((await day.board()).batches).toMatchObject([
      { due: false, counts: { released: 1, waiting: 0 } },
    ]);
  });

  test('leaves out an absent child until staff confirm that the child is here', async () => {
    const day = await openAfternoon(world);
    await world.setTime(world.at('14:00', '2027-01-08'));
    await day.heard();
    expect(await day.release()).toEqual({ released: 0, absent: 1 });
    expect(await day.heard()).toEqual([]);
    expect((await day.check(await day.qrOf())).children).toMatchObject([{ hold: 'absent' }]);
    const release = (confirmHere: boolean) =>
      day.guard.call(pickupApi.releaseChild, {
        params: { studentId: day.studentId },
        body: { confirmHere },
      });
    await failsWith(release(false), 'child_absent');
    await release(true);
    expect(await day.onBoard()).toMatchObject({ status: 'released' });
    const attendance = world.db.selectFrom('attendanceDays').where('studentId', '=', day.studentId);
    expect(await attendance.select('status').where('day', '=', world.today).execute()).toEqual([
      { status: 'present' },
    ]);
  });

  test('covers children with no batch, at the end of the school day', async () => {
    const day = await openAfternoon(world, { endTime: '15:00' });
    await day.school.addFamily({ classId: await day.school.addClass('9-A') });
    expect((await day.board()).batches[1]).toMatchObject({ id: NO_BATCH, releaseTime: '15:00' });
    await failsWith(day.release(day.guard, NO_BATCH), 'release_too_early');
    world.jumpTo('15:00');
    expect(await day.release(day.guard, NO_BATCH)).toMatchObject({ released: 1 });
    expect(await day.onBoard()).toMatchObject({ status: 'waiting' });
  });

  function endAtEleven({ admin }, classIds) {
    const days = { fromDay: world.today, toDay: world.today };
    const hours = { startTime: '08:00', endTime: '11:00' };
    return admin.call(calendarApi.add, {
      body: { kind: 'hours', name: 'Half day', classIds, ...days, ...hours },
    });
  }

  test.each(['school', 'class'])('follows the changed hours of the %s', async whose => {
    const day = await openAfternoon(world);
    world.jumpTo('10:59');
    await endAtEleven(day.school, whose === 'class' ? [day.school.classId] : []);
    await failsWith(day.release(), 'release_too_early');
    expect(await day.parent.call(pickupApi.mine)).toMatchObject([{ releaseTime: '11:00' }]);
    world.jumpTo('11:00');
    expect((await day.board()).batches).toMatchObject([{ releaseTime: '11:00', due: true }]);
    expect(await day.release()).toMatchObject({ released: 1 });
  });

  test('of a batch waits for its last class, but a child whose day has ended may go', async () => {
    const day = await openAfternoon(world);
    const { addClass, addStudent, batchId } = day.school;
    await addStudent({ name: 'Om Das', classId: await addClass('9-A'), batchId });
    world.jumpTo('11:00');
    await endAtEleven(day.school, [day.school.classId]);
    expect((await day.board()).batches).toMatchObject([{ releaseTime: '14:00', due: false }]);
    await failsWith(day.release(), 'release_too_early');
    const params = { studentId: day.studentId };
    await day.guard.call(pickupApi.releaseChild, { params, body: { confirmHere: false } });
    expect(await day.onBoard()).toMatchObject({ status: 'released' });
  });

  test("is not another school's to make", async () => {
    const [day, other] = [await openAfternoon(world), await openAfternoon(world)];
    await failsWith(day.release(other.school.admin), 'not_found');
  });
});

describe('early pickup', () => {
  async function asked() {
    const day = await openAfternoon(world);
    world.jumpTo('10:00');
    const params = { studentId: day.studentId };
    const body = { time: '11:30', reason: 'Dentist' };
    const { id } = await day.parent.call(pickupApi.askEarly, { params, body });
    return { ...day, params, body, requestId: id };
  }

  test('is asked by a guardian, released by the admin, and verified as usual', async () => {
    const day = await asked();
    const { admin } = day.school;
    const driver = await day.school.addCollector(day.parent, day.studentId);
    await failsWith(driver.person.call(pickupApi.askEarly, day), 'not_found');
    expect(await day.heard(admin)).toEqual(['early_pickup_asked']);
    expect((await day.board()).earlyRequests).toMatchObject([
      { time: '11:30', askedBy: 'Neha Sharma' },
    ]);
    const request = { params: day.params, body: {} };
    await failsWith(day.guard.call(pickupApi.releaseChild, request), 'release_too_early');
    await admin.call(pickupApi.releaseChild, request);
    expect(await day.parent.call(pickupApi.mine)).toMatchObject([
      { state: 'released', earlyRequest: { status: 'released' } },
    ]);
    await world.setTime('11:45');
    expect(await day.heard()).not.toContain('pickup_reminder');
    await day.approve(await day.check(await day.qrOf()));
  });

  test('can be declined, once', async () => {
    const { school, requestId, heard, board } = await asked();
    const decline = () => school.admin.call(pickupApi.declineEarly, { params: { requestId } });
    await decline();
    await failsWith(decline(), 'request_closed');
    expect(await heard()).toEqual(['early_pickup_declined']);
    expect((await board()).earlyRequests).toEqual([]);
  });

  test('does not cover the afternoon of a child who came back', async () => {
    const day = await asked();
    await day.school.admin.call(pickupApi.releaseChild, { params: day.params, body: {} });
    await day.approve(await day.check(await day.qrOf()));
    world.jumpTo('12:30');
    await day.scan('entry');
    expect(await day.onBoard()).toMatchObject({ status: 'waiting', handover: null });
    world.jumpTo('13:00');
    expect(await day.scan('exit')).toMatchObject({ verdict: 'stop' });
    world.jumpTo('13:05');
    await day.scan('entry');
    world.jumpTo('14:00');
    expect(await day.release()).toMatchObject({ released: 1 });
    await day.approve(await day.check(await day.qrOf()));
    expect(await day.onBoard()).toMatchObject({ status: 'handed_over' });
  });
});

describe('leaving with no handover', () => {
  test('is by list or by scan for bus and walking children', async () => {
    const day = await openAfternoon(world);
    const bus = await day.school.addFamily({ goesHome: 'bus' });
    const walker = await day.school.addFamily({ goesHome: 'alone' });
    const checkOut = (...studentIds: string[]) =>
      day.guard.call(pickupApi.checkOut, { body: { gateId: day.school.gateId, studentIds } });
    await failsWith(checkOut(bus.studentId), 'child_not_released');
    await day.release();
    await failsWith(checkOut(bus.studentId, day.studentId), 'child_needs_guardian');
    await checkOut(bus.studentId);
    await checkOut(bus.studentId);
    expect(await day.scan('exit', walker.studentId)).toMatchObject({ verdict: 'clear' });
    expect((await day.board()).batches[0]?.counts).toMatchObject({ left: 2, released: 1 });
    expect(await day.heard(bus.parent)).toHaveLength(2);
    expect(await day.heard(day.school.admin)).toEqual([]);
  });

  test('stops a child who needs a guardian, alerts once, and is corrected by an undo', async () => {
    const day = await openAfternoon(world);
    const { studentId, school } = day;
    const undoes = randomUUID();
    expect(await day.scan('exit', studentId, undoes)).toMatchObject({ verdict: 'stop' });
    expect(await day.scan('exit', studentId, undoes)).toMatchObject({ verdict: 'stop' });
    for (const person of [day.parent, day.guard, school.admin]) {
      expect(
        (await day.heard(person)).filter(kind => kind === 'exit_without_handover'),
      ).toHaveLength(1);
    }
    expect((await day.board()).attention).toMatchObject([{ status: 'left_unverified' }]);

    const at = world.now.toISOString();
    const undo = { type: 'undo', clientId: 'undo', undoes, studentId, gateId: school.gateId, at };
    await day.guard.call(attendanceApi.record, { body: { events: [undo] } });
    expect(await day.heard()).toContain('exit_alert_withdrawn');
    expect((await day.board()).attention).toEqual([]);
    const incidents = await school.admin.call(pickupApi.history, { query: {} });
    expect(incidents.items).toMatchObject([{ kind: 'left_unverified', undone: true }]);
  });
});

test('the uncollected are listed, their guardians reminded, and then the admin alerted', async () => {
  const day = await openAfternoon(world);
  const { admin } = day.school;
  const gone = await day.school.addFamily({ name: 'Diya Rao' });
  const bus = await day.school.addFamily({ name: 'Om Das', goesHome: 'bus' });
  await day.school.addFamily({ name: 'Zoya Khan' });
  await day.release();
  const check = await day.check(await day.qrOf(gone.parent, gone.studentId));
  await day.approve(check, { studentIds: [gone.studentId] });
  await world.advance(29 * MINUTE);
  await Promise.all([day.heard(), day.heard(gone.parent), day.heard(bus.parent)]);
  expect((await day.board()).attention).toEqual([]);

  await world.advance(MINUTE);
  await world.advance(MINUTE);
  expect((await day.board()).attention.map(child => child.name)).toEqual([
    'Aarav Sharma',
    'Zoya Khan',
  ]);
  expect(await day.heard()).toEqual(['pickup_reminder']);
  expect([
    await day.heard(admin),
    await day.heard(gone.parent),
    await day.heard(bus.parent),
  ]).toEqual([[], [], []]);

  await world.advance(14 * MINUTE);
  await world.advance(30 * MINUTE);
  expect((await admin.takeNotices()).map(notice => notice.body)).toEqual([
    'Still at school after a reminder to the guardians: Aarav Sharma, Zoya Khan.',
  ]);
  expect(await day.heard()).toEqual([]);

  await day.approve(await day.check(await day.qrOf()));
  const open = await admin.call(alertsApi.list, { query: { show: 'open' } });
  expect(open.items).toMatchObject([{ kind: 'uncollected' }]);
});

test('an uncollected alert closes when the child leaves in any other way', async () => {
  const { school, studentId, release, scan } = await openAfternoon(world);
  const open = async () =>
    (await school.admin.call(alertsApi.list, { query: {} })).items.map(alert => alert.kind);
  await release();
  await world.setTime('14:30');
  await world.setTime('14:45');
  expect(await open()).toEqual(['uncollected']);
  await school.admin.call(studentsApi.update, { params: { studentId }, body: { goesHome: 'bus' } });
  await scan('exit');
  expect(await open()).toEqual([]);
});

test('a school whose reminder fails holds up no other', async () => {
  const [broken, sound] = [await openAfternoon(world), await openAfternoon(world)];
  await Promise.all([broken.release(), sound.release()]);
  await sound.heard();
  await sql`alter table notices add constraint broken
    check (school_id <> ${sql.lit(broken.school.id)}) not valid`.execute(world.db);
  await world.setTime('14:30');
  await sql`alter table notices drop constraint broken`.execute(world.db);
  expect(await sound.heard()).toEqual(['pickup_reminder']);
});
