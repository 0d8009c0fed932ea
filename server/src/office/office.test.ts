import { LOG_FILTERS, attendanceApi } from '@school-safety/core/attendance';
import { officeApi } from '@school-safety/core/office';
import { STUDENT_GAPS, studentsApi } from '@school-safety/core/students';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';

let world, school, admin, guard, teacher, otherClassId, ids;
const january = () => ({ classId: school.classId, month: '2027-01' });

// Monday to Thursday. Tara always comes, "=Om" misses two days, and Ira joins 7-A on Wednesday.
beforeAll(async () => {
  world = await createWorld();
  const morning = await openMorning(world, '2027-01-04');
  ({ school, guard } = morning);
  admin = school.admin;
  teacher = await school.addStaff('teacher');
  otherClassId = await school.addClass('7-A');
  const add = async (name, admissionNo) => (await school.addStudent({ name, admissionNo })).id;
  ids = { aarav: morning.studentId };
  Object.assign(ids, { tara: await add('तारा', '007'), om: await add('=Om+1', '8') });
  ids.ira = await add('Ira', '9');

  for (const [day, arrivals] of Object.entries({
    '2027-01-04': { aarav: '07:50', tara: '07:51', om: '07:52', ira: '07:53' },
    '2027-01-05': { aarav: '07:50', tara: '07:51', ira: '07:53' },
    '2027-01-06': { tara: '07:51', om: '07:52', ira: '07:53' },
    '2027-01-07': { tara: '07:51', ira: '07:53', aarav: '08:30' },
  })) {
    await world.setTime(world.at('07:00', day));
    if (day === '2027-01-06') {
      const body = { classId: otherClassId, on: day };
      await admin.call(studentsApi.move, { params: { studentId: ids.ira }, body });
    }
    for (const [who, time] of Object.entries(arrivals)) {
      await morning.scan(time, { studentId: ids[who] });
    }
    await world.setTime('09:01');
  }
  await morning.scan('12:00', { studentId: ids.tara });
});
afterAll(() => world.close());

describe('the dashboard', () => {
  async function expectCountsToMatchLog() {
    const { counts, day } = await admin.call(officeApi.dashboard);
    for (const show of LOG_FILTERS) {
      const log = await admin.call(attendanceApi.log, {
        query: { fromDay: day, toDay: day, show },
      });
      expect([show, counts[show]]).toEqual([show, log.items.length]);
    }
    return counts;
  }

  it('counts today as the log lists it, and charts the working days', async () => {
    expect(await expectCountsToMatchLog()).toMatchObject({
      present: 3,
      late: 1,
      absent: 1,
      exited: 1,
      inside: 2,
    });
    const { chart, onRoll, gates } = await admin.call(officeApi.dashboard);
    expect(onRoll).toBe(4);
    expect(gates.map(gate => gate.lastContactAt)).toEqual([world.now.toISOString(), null]);
    expect(chart.map(({ day, present, absent }) => `${day.slice(8)} ${present}/${absent}`)).toEqual(
      ['01 0/0', '02 0/0', '04 4/0', '05 3/1', '06 3/1', '07 3/1'],
    );
  });

  it('follows a correction at once, and the folding of its totals changes nothing', async () => {
    const mark = (to: string) =>
      admin.call(attendanceApi.markException, {
        body: { studentId: ids.om, day: world.today, mark: to, reason: 'Told by phone' },
      });
    await mark('leave');
    const counts = await expectCountsToMatchLog();
    expect(counts).toMatchObject({ absent: 0, leave: 1 });
    await world.advance(0);
    expect(await expectCountsToMatchLog()).toEqual(counts);
    await mark('absent');
  });

  it('still agrees with the log when an admission date moves past recorded days', async () => {
    const zain = await school.addStudent({ name: 'Zain', classId: otherClassId });
    const body = { studentId: zain.id, day: world.today, mark: 'absent', reason: 'Not in class' };
    await admin.call(attendanceApi.markException, { body });
    await admin.call(studentsApi.update, {
      params: { studentId: zain.id },
      body: { ...zain, admittedOn: '2027-02-01' },
    });
    expect(await expectCountsToMatchLog()).toMatchObject({ absent: 1 });
  });
});

it('lists who is inside by class, and a teacher only their own', async () => {
  const inside = async person =>
    (await person.call(officeApi.inside)).classes.map(
      each => `${each.name} ${each.inside.map(child => child.name)} of ${each.onRoll}`,
    );
  expect(await inside(guard)).toEqual(['6-B Aarav Sharma of 3', '7-A Ira of 1']);
  expect(await inside(teacher)).toEqual(['6-B Aarav Sharma of 3']);
});

it('counts on the checklist the students that each of its lists shows', async () => {
  const { missing, hasGateStaff } = await admin.call(officeApi.checklist);
  expect([missing.guardian > 0, missing.batch > 0, hasGateStaff]).toEqual([true, true, true]);
  for (const gap of STUDENT_GAPS) {
    const { items } = await admin.call(studentsApi.list, { query: { missing: gap } });
    expect([gap, missing[gap]]).toEqual([gap, items.length]);
  }
});

describe('the register', () => {
  const tallies = async (params = january()) =>
    (await admin.call(officeApi.register, { params })).students.map(
      ({ name, present, workingDays, low }) => `${name} ${present}/${workingDays}${low ? '!' : ''}`,
    );
  const exported = async (format: string) => {
    const file = await teacher.call(officeApi.exportRegister, {
      params: january(),
      body: { format },
    });
    expect(file.fileName).toBe(`register-6-B-2027-01.${format}`);
    return Buffer.from(file.base64, 'base64');
  };

  it('gives each class the days that a student spent in it', async () => {
    expect(await tallies()).toEqual(['=Om+1 2/4!', 'Aarav Sharma 3/4', 'Ira 2/2', 'तारा 4/4']);
    expect(await tallies({ classId: otherClassId, month: '2027-01' })).toEqual(['Ira 2/2']);
    expect(await tallies({ ...january(), month: '2026-12' })).toEqual([]);
  });

  it('keeps a name that begins with = as text in both formats', async () => {
    const [, om, , , tara] = await readSheet(await exported('xlsx'));
    expect(om.slice(0, 9)).toEqual(['8', '=Om+1', null, null, null, 'P', 'A', 'P', 'A']);
    expect(om.slice(-4)).toEqual([2, 4, 50, 'Yes']);
    expect(tara.slice(0, 2)).toEqual(['007', 'तारा']);
    const { data } = Papa.parse((await exported('csv')).toString());
    expect([data[1][1], data[4][1]]).toEqual(["'=Om+1", 'तारा']);
    expect(data[1].slice(-4)).toEqual(['2', '4', '50', 'Yes']);
  });

  it("is closed to a teacher of other classes and to another school's admin", async () => {
    const stranger = (await world.createSchool()).admin;
    const params = { ...january(), classId: otherClassId };
    for (const person of [teacher, stranger]) {
      await expect(person.call(officeApi.register, { params })).rejects.toMatchObject({
        status: 404,
      });
    }
  });
});

describe('the audit log', () => {
  const read = (query, person = admin) => person.call(officeApi.audit, { query });

  it('names who did what to whom, under each filter', async () => {
    expect((await read({ topic: 'guardians' })).items).toMatchObject([
      {
        action: 'guardian.added',
        actorName: 'Asha Admin',
        studentName: 'Aarav Sharma',
        subjectName: 'Neha Sharma',
      },
    ]);
    const actions = async query => (await read(query)).items.map(entry => entry.action);
    expect(await actions({ day: '2027-01-06' })).toEqual(['student.moved']);
    expect(await actions({ studentId: ids.ira })).toEqual(['student.moved', 'student.added']);
    expect(await actions({ actorId: guard.id })).toEqual(['staff.joined']);
    await admin.call(officeApi.exportRegister, { params: january(), body: { format: 'csv' } });
    expect(await actions({ topic: 'files', actorId: admin.id })).toEqual(['register.exported']);
  });

  it('pages without a gap, and shows another school nothing', async () => {
    const whole = (await read({})).items;
    const first = await read({ limit: 3 });
    expect([...first.items, ...(await read({ cursor: first.nextCursor })).items]).toEqual(whole);
    const stranger = (await world.createSchool()).admin;
    expect((await read({ studentId: ids.ira }, stranger)).items).toEqual([]);
  });
});
