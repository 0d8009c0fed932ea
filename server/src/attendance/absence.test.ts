import { attendanceApi, calendarApi } from '@school-safety/core/attendance';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => (world = await createWorld()));
afterAll(() => world.close());

const today = () => ({ fromDay: world.today, toDay: world.today });

describe('the cut-off', () => {
  it('spares a student who is readmitted after the start, for that day', async () => {
    const { school, studentId, dayOn, heard } = await openMorning(world);
    const withdraw = on =>
      school.admin.call(studentsApi.withdraw, { params: { studentId }, body: { on } });
    await withdraw(world.today);
    await world.setTime('11:00');
    await withdraw(null);
    await world.setTime('11:01');
    expect([(await dayOn()).status, await heard()]).toEqual(['expected', []]);
    await world.setTime(world.at('09:00', '2027-01-08'));
    expect(await heard()).toEqual(['absent']);
  });

  it('marks absent at start + 60 minutes, and tells the primary guardian once', async () => {
    const { school, studentId, parent, dayOn, heard } = await openMorning(world);
    const father = await school.addGuardian(studentId, undefined, 'Raj Sharma', 'father');
    await Promise.all([heard(), heard(father.person)]);

    await world.setTime('08:59');
    expect((await dayOn()).status).toBe('expected');
    await world.setTime('09:00');
    await world.setTime('09:30');
    expect((await dayOn()).status).toBe('absent');
    expect(await parent.takeNotices()).toMatchObject([
      { body: expect.stringContaining('No entry was recorded for Aarav Sharma by 09:00') },
    ]);
    expect(await heard(father.person)).toEqual([]);
    const texts = await world.texts(parent.phone);
    expect(texts.filter(text => text.text.includes('No entry'))).toHaveLength(1);
  });

  it('fires once after a restart, with two processes sweeping', async () => {
    const { heard } = await openMorning(world);
    const { database, app } = world;
    const restarted = await createWorld({ database, keys: app.ctx.keys, now: world.at('10:20') });
    world.jumpTo('10:20');
    await Promise.all([app.runSweeps(), restarted.app.runSweeps()]);
    await restarted.app.runSweeps();
    await restarted.app.close();
    expect(await heard()).toEqual(['absent']);
  });

  it('catches up on missed days, and tells only of today', async () => {
    const { dayOn, heard } = await openMorning(world);
    await world.setTime(world.at('09:05', '2027-01-11'));
    const days = ['08', '09', '10', '11'].map(date => dayOn(`2027-01-${date}`));
    const statuses = (await Promise.all(days)).map(day => day.status);
    expect(statuses).toEqual(['absent', 'absent', 'off', 'absent']);
    expect(await heard()).toEqual(['absent']);
  });

  it('spares those added after the start, not yet admitted or not live', async () => {
    const { school, dayOn } = await openMorning(world);
    const future = await school.addStudent({ admittedOn: '2027-01-08' });
    const imported = await school.addStudent();
    await world.db
      .updateTable('students')
      .set({ liveSince: null })
      .where('id', '=', imported.id)
      .execute();
    await world.setTime('08:01');
    const newcomer = await school.addStudent();
    await world.setTime('09:00');

    const days = await Promise.all(
      [future, imported, newcomer].map(({ id }) => dayOn(world.today, id)),
    );
    expect(days.map(day => day?.status)).toEqual([undefined, 'expected', 'expected']);
  });

  it('field case 4: a scan that syncs after the cut-off corrects it, and is not late', async () => {
    const { parent, sync, scanAt, dayOn, heard } = await openMorning(world);
    await world.setTime('09:10');
    expect(await heard()).toEqual(['absent']);

    expect(await sync(scanAt('07:55'))).toMatchObject([{ outcome: 'logged', late: false }]);
    expect((await dayOn()).status).toBe('present');
    expect(await parent.takeNotices()).toMatchObject([
      { title: 'Correction: Entered', body: expect.stringContaining('07:55') },
    ]);
  });

  it('marks absent a child whose wrong match is undone after the cut-off', async () => {
    const { sync, scanAt, dayOn, heard } = await openMorning(world);
    const wrong = scanAt('07:30');
    await sync(wrong);
    await world.setTime('09:10');
    await sync({ ...scanAt('09:10'), type: 'undo', undoes: wrong.clientId });
    await world.setTime('09:11');
    expect((await dayOn()).status).toBe('absent');
    expect(await heard()).toEqual(['entered', 'entry_withdrawn', 'absent']);
  });

  it("follows a change of the school's hours", async () => {
    const { school, dayOn } = await openMorning(world);
    await world.setTime('07:35');
    const settings = await school.admin.call(schoolsApi.get);
    await school.admin.call(schoolsApi.update, { body: { ...settings, startTime: '07:40' } });
    await world.setTime('08:40');
    expect((await dayOn()).status).toBe('absent');
  });
});

describe('the warning', () => {
  async function nineChildren() {
    const morning = await openMorning(world);
    const others = await Promise.all(Array.from({ length: 8 }, () => morning.school.addStudent()));
    return { ...morning, others };
  }

  it('still comes first when the server was down over the cut-off', async () => {
    const { school, others, sync, scanAt, heard } = await nineChildren();
    const queued = await school.addFamily();
    await world.setTime('09:10');
    expect([await heard(), await heard(queued.parent)]).toEqual([[], []]);
    expect(await school.admin.takeNotices()).toMatchObject([
      { body: expect.stringContaining('go out at 09:25') },
    ]);
    const arrived = [queued.studentId, ...others.map(({ id }) => id)];
    await sync(...arrived.map(studentId => scanAt('07:55', { studentId })));
    await world.setTime('09:25');
    expect([await heard(), await heard(queued.parent)]).toEqual([['absent'], ['entered']]);
  });

  it('still comes first when a holiday is removed after the cut-off', async () => {
    const { school, heard } = await nineChildren();
    const body = { kind: 'holiday', name: 'Fair', ...today() };
    const { id: entryId } = await school.admin.call(calendarApi.add, { body });
    await world.setTime('11:00');
    await school.admin.call(calendarApi.remove, { params: { entryId } });
    await world.setTime('11:01');
    expect([await heard(), await heard(school.admin)]).toEqual([[], ['absence_warning']]);
    await school.admin.call(attendanceApi.hold, { body: { held: false } });
    expect(await heard()).toEqual(['absent']);
  });

  it('names a silent gate beforehand, and the admin holds and releases the notices', async () => {
    const { school, scan, sync, scanAt, heard } = await openMorning(world);
    const [early, stuck] = [await school.addFamily(), await school.addFamily()];
    await scan('07:50', { studentId: early.studentId });
    await world.setTime('08:44');
    expect(await heard(school.admin)).toEqual([]);
    await world.setTime('08:45');
    await world.setTime('08:50');
    expect(await heard(school.admin)).toEqual(['absence_warning']);
    expect(await school.admin.call(attendanceApi.watch)).toMatchObject({
      warning: true,
      silentGates: ['Gate 1'],
      arrived: 1,
      awaited: 3,
    });

    await school.admin.call(attendanceApi.hold, { body: { held: true } });
    await world.setTime('09:20');
    await sync(scanAt('07:58', { studentId: stuck.studentId }));
    expect(await school.admin.call(attendanceApi.watch)).toMatchObject({ held: true, waiting: 1 });
    expect(await heard()).toEqual([]);

    await school.admin.call(attendanceApi.hold, { body: { held: false } });
    expect([await heard(), await heard(stuck.parent)]).toEqual([['absent'], ['entered']]);
  });

  it('comes when unusually few have arrived, and not on a usual morning', async () => {
    for (const [arrivals, expected] of [
      [2, ['absence_warning']],
      [9, []],
    ]) {
      const { school, sync, scanAt, heard } = await openMorning(world);
      const students = await Promise.all(Array.from({ length: 9 }, () => school.addStudent()));
      world.jumpTo('08:44');
      await sync(
        ...students.slice(0, arrivals).map(({ id }) => scanAt('07:50', { studentId: id })),
      );
      await world.setTime('08:46');
      expect(await heard(school.admin)).toEqual(expected);
    }
  });
});

describe('the calendar', () => {
  it('takes a retried closure or leave note as the same one', async () => {
    const { school, parent, studentId, heard } = await openMorning(world);
    const close = () =>
      school.admin.call(calendarApi.add, { body: { kind: 'closure', name: 'Rain', ...today() } });
    expect(await close()).toEqual(await close());
    expect(await heard()).toEqual(['school_closed']);
    const body = { ...today(), reason: 'Fever' };
    const note = () => parent.call(attendanceApi.sendLeaveNote, { params: { studentId }, body });
    expect(await note()).toEqual(await note());
  });

  it('marks nobody absent on a second Saturday that is off', async () => {
    const { dayOn, heard } = await openMorning(world, '2027-01-09', { saturdaysOff: [2, 4] });
    await world.setTime('10:00');
    expect([(await dayOn()).status, await heard()]).toEqual(['off', []]);
  });

  it('moves late and absent with the hours of one class', async () => {
    const { school, scan, dayOn } = await openMorning(world);
    const classId = await school.addClass('Nursery');
    const [small, missing] = [
      await school.addStudent({ classId }),
      await school.addStudent({ classId }),
    ];
    const hours = { startTime: '10:00', endTime: '13:00', classIds: [classId] };
    await school.admin.call(calendarApi.add, {
      body: { kind: 'hours', name: 'Cold wave', ...today(), ...hours },
    });

    expect(await scan('10:10', { studentId: small.id })).toMatchObject({ late: false });
    expect((await dayOn()).status).toBe('absent');
    expect((await dayOn(world.today, missing.id)).status).toBe('expected');
    await world.setTime('11:00');
    expect((await dayOn(world.today, missing.id)).status).toBe('absent');
  });

  it('clears absences on a same-morning closure, and tells each guardian once', async () => {
    const { school, parent, dayOn, heard } = await openMorning(world);
    await school.addFamily({ parent, name: 'Diya Sharma' });
    await world.setTime('09:00');
    await heard();

    const body = { kind: 'closure', name: 'Heavy rain', ...today() };
    const { id: entryId } = await school.admin.call(calendarApi.add, { body });
    expect(await dayOn()).toMatchObject({ status: 'off', note: 'Heavy rain' });
    expect(await parent.takeNotices()).toMatchObject([
      { body: 'No school for Aarav Sharma, Diya Sharma on 07/01/2027: Heavy rain' },
    ]);

    await school.admin.call(calendarApi.remove, { params: { entryId } });
    await world.setTime('09:05');
    expect([(await dayOn()).status, await heard()]).toEqual(['absent', ['closure_lifted']]);
  });

  it('clears a past day for a holiday entered late', async () => {
    const { school, dayOn } = await openMorning(world);
    const forgotten = today();
    await world.setTime(world.at('07:00', '2027-01-08'));
    await school.admin.call(calendarApi.add, {
      body: { kind: 'holiday', name: 'Fair', ...forgotten },
    });
    await world.setTime('07:01');
    expect((await dayOn(forgotten.fromDay)).status).toBe('off');
  });

  it("refuses another school's class, and hours without times", async () => {
    const [one, other] = [await openMorning(world), await openMorning(world)];
    const add = more =>
      one.school.admin.call(calendarApi.add, {
        body: { kind: 'holiday', name: 'Fair', ...today(), ...more },
      });
    await expect(add({ classIds: [other.school.classId] })).rejects.toMatchObject({ status: 404 });
    await expect(add({ kind: 'hours' })).rejects.toMatchObject({ status: 400 });
    await expect(add({ fromDay: 'soon' })).rejects.toMatchObject({ status: 400 });
  });
});
