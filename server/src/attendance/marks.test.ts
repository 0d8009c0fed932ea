import { attendanceApi as api, calendarApi } from '@school-safety/core/attendance';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => (world = await createWorld()));
afterAll(() => world.close());

const askLeave = ({ parent, studentId }, fromDay, toDay = fromDay) =>
  parent.call(api.sendLeaveNote, {
    params: { studentId },
    body: { fromDay, toDay, reason: 'Wedding' },
  });

describe('leave notes', () => {
  it('field case 2: leave over a holiday counts two days, and raises no alert', async () => {
    const morning = await openMorning(world, '2027-01-25');
    const body = {
      kind: 'holiday',
      name: 'Republic Day',
      fromDay: '2027-01-26',
      toDay: '2027-01-26',
    };
    await morning.school.admin.call(calendarApi.add, { body });
    expect(await askLeave(morning, '2027-01-25', '2027-01-27')).toMatchObject({ workingDays: 2 });

    const statuses = [];
    for (const day of ['2027-01-25', '2027-01-26', '2027-01-27']) {
      await world.setTime(world.at('10:00', day));
      statuses.push((await morning.dayOn()).status);
    }
    expect(statuses).toEqual(['leave', 'off', 'leave']);
    expect(await morning.heard()).toEqual([]);
  });

  it('field case 3: leave told in advance shows as leave, with no absence alert', async () => {
    const morning = await openMorning(world, '2027-01-06');
    const teacher = await morning.school.addStaff('teacher');
    await morning.scan('07:50');
    await askLeave(morning, '2027-01-07');
    await world.setTime(world.at('09:30', '2027-01-07'));

    const { items } = await teacher.call(api.log, { query: { fromDay: world.today } });
    expect(items).toMatchObject([{ status: 'leave', events: [{ reason: 'Wedding' }] }]);
    expect(await morning.heard()).toEqual(['entered']);
    expect(await morning.heard(teacher)).toEqual(['leave_noted']);
  });

  it('cancels from today on, and refuses the past or an overlap', async () => {
    const morning = await openMorning(world);
    const { parent, studentId, dayOn } = morning;
    const note = await askLeave(morning, '2027-01-07', '2027-01-09');
    await expect(askLeave(morning, '2027-01-09')).rejects.toMatchObject({ code: 'leave_overlaps' });
    await expect(askLeave(morning, '2027-01-06')).rejects.toMatchObject({ code: 'leave_in_past' });

    await world.setTime(world.at('07:00', '2027-01-08'));
    await parent.call(api.cancelLeaveNote, { params: { studentId, noteId: note.id } });
    await world.setTime('09:00');
    expect([(await dayOn('2027-01-07')).status, (await dayOn()).status]).toEqual([
      'leave',
      'absent',
    ]);
  });
});

describe('exceptions', () => {
  async function withTeacher() {
    const morning = await openMorning(world);
    const teacher = await morning.school.addStaff('teacher');
    const mark = (status, more = {}) =>
      teacher.call(api.markException, {
        body: {
          studentId: morning.studentId,
          day: world.today,
          mark: status,
          reason: 'Seen to',
          ...more,
        },
      });
    return { ...morning, teacher, mark };
  }

  it('field case 14: a student away representing the school counts as present', async () => {
    const { teacher, mark, heard } = await withTeacher();
    await world.setTime('09:05');
    await mark('on_duty');

    const { items } = await teacher.call(api.log, { query: { show: 'present' } });
    expect(items).toMatchObject([{ status: 'on_duty', whereabouts: 'not_arrived' }]);
    expect((await teacher.call(api.classesToday)).classes).toMatchObject([
      { present: 1, absent: 0 },
    ]);
    expect(await heard()).toEqual(['absent', 'absence_corrected']);
  });

  it('tells the guardians, once, when a teacher overrules an entry', async () => {
    const { scan, mark, heard, dayOn } = await withTeacher();
    await scan('07:50');
    world.jumpTo('08:20');
    await mark('absent');
    await world.setTime('09:05');
    expect(await dayOn()).toMatchObject({ status: 'absent', whereabouts: 'not_arrived' });
    expect(await heard()).toEqual(['entered', 'marked_away']);
  });

  it('needs a reason, a school day, the roll and an own class', async () => {
    const { school, mark } = await withTeacher();
    const other = await school.addStudent({ classId: await school.addClass('7-A') });
    const tries = [
      { reason: ' ' },
      { day: '2027-01-06' },
      { day: '2027-01-08' },
      { studentId: other.id },
    ];
    const codes = await Promise.all(
      tries.map(more => mark('present', more).catch(error => error.code)),
    );
    expect(codes).toEqual(['invalid_request', 'not_on_roll', 'day_not_begun', 'not_found']);
    await expect(mark('leave', { day: '2027-01-10' })).rejects.toMatchObject({ code: 'day_off' });
  });
});

describe('a roll call', () => {
  it('marks those the gate missed, and never overrules the gate', async () => {
    const { school, studentId, scan, heard } = await openMorning(world);
    const teacher = await school.addStaff('teacher');
    const [scanned, missing] = [
      await school.addFamily({ name: 'Bina' }),
      await school.addFamily({ name: 'Chetan' }),
    ];
    await scan('07:50', { studentId: scanned.studentId });
    world.jumpTo('08:20');
    const marks = [
      { studentId, present: true },
      { studentId: scanned.studentId, present: false },
      { studentId: missing.studentId, present: false },
    ];
    const call = { params: { classId: school.classId }, body: { day: world.today, marks } };
    await teacher.call(api.takeRoll, call);
    const { students } = await teacher.call(api.takeRoll, call);

    expect(students.map(({ status, events }) => [status, events.length])).toEqual([
      ['present', 1],
      ['present', 1],
      ['absent', 1],
    ]);
    expect([await heard(), await heard(missing.parent)]).toEqual([['marked_present'], []]);
    await world.setTime('09:00');
    expect([await heard(), await heard(missing.parent)]).toEqual([[], ['absent']]);
  });

  it('takes no student of another class', async () => {
    const { school, studentId } = await openMorning(world);
    const params = { classId: await school.addClass('7-A') };
    const body = { day: world.today, marks: [{ studentId, present: true }] };
    await expect(school.admin.call(api.takeRoll, { params, body })).rejects.toMatchObject({
      status: 404,
    });
  });
});
