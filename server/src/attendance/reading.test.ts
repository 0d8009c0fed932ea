import { attendanceApi as api } from '@school-safety/core/attendance';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => (world = await createWorld()));
afterAll(() => world.close());

const JANUARY = { fromDay: '2027-01-01', toDay: '2027-01-31' };

it('pages the log without gaps or repeats while scans keep coming', async () => {
  const { school, sync, scanAt } = await openMorning(world);
  const students = [];
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    students.push(await school.addStudent({ name }));
  }
  await sync(...students.map(({ id }) => scanAt('07:25', { studentId: id, confidence: 0.93 })));

  const pages = [];
  let cursor;
  do {
    const page = await school.admin.call(api.log, { query: { limit: 2, cursor } });
    await sync(scanAt('07:26'));
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages.map(items => items.map(row => row.name).join(''))).toEqual(['ED', 'CB', 'A']);
  expect(pages[0][0].events).toMatchObject([
    { source: 'face', confidence: 0.93, gateName: 'Gate 1' },
  ]);
});

it('shows a teacher their own classes, and keeps past days in the class of their time', async () => {
  const { school, studentId } = await openMorning(world);
  const teacher = await school.addStaff('teacher');
  const classId = await school.addClass('7-A');
  await world.setTime(world.at('09:00', '2027-01-08'));
  await school.admin.call(studentsApi.move, {
    params: { studentId },
    body: { classId, on: world.today },
  });

  const log = async (person, query = {}) =>
    (await person.call(api.log, { query })).items.map(row => `${row.day} ${row.className}`);
  expect(await log(school.admin, { studentId })).toEqual(['2027-01-08 7-A', '2027-01-07 6-B']);
  expect(await log(school.admin, { classId })).toEqual(['2027-01-08 7-A']);
  expect(await log(school.admin, { show: 'present' })).toEqual([]);
  expect(await log(teacher)).toEqual(['2027-01-07 6-B']);
  await expect(log(teacher, { classId })).rejects.toMatchObject({ status: 404 });
  await expect(log(teacher, { studentId })).rejects.toMatchObject({ status: 404 });
});

it('field case 15: an admission moved to the 1st lists the student from then, never before', async () => {
  const { school } = await openMorning(world);
  const { id: studentId } = await school.addStudent({ name: 'Zoya', admittedOn: '2027-01-04' });
  const params = { studentId };
  await school.admin.call(studentsApi.update, { params, body: { admittedOn: '2027-01-01' } });

  const query = { fromDay: '2026-12-25', toDay: '2027-01-31' };
  const { days } = await school.admin.call(api.history, { params, query });
  expect([days.at(-1).day, days[0].day]).toEqual(['2027-01-01', '2027-01-07']);
  expect(days.filter(day => day.status === 'absent')).toEqual([]);
  const roll = day =>
    school.admin.call(api.getRoll, { params: { classId: school.classId }, query: { day } });
  expect((await roll('2027-01-01')).students).toMatchObject([{ studentId }]);
  expect((await roll('2026-12-31')).students).toEqual([]);
});

it('clears the absences after a backdated withdrawal, and restores the earlier ones with it', async () => {
  const { school, studentId } = await openMorning(world);
  await world.setTime(world.at('09:00', '2027-01-08'));
  for (const [on, absences] of [
    ['2027-01-07', []],
    // The day of a readmission is spared, as no gate could log the child until then.
    [null, ['2027-01-07']],
  ]) {
    await school.admin.call(studentsApi.withdraw, { params: { studentId }, body: { on } });
    const { items } = await school.admin.call(api.log, { query: {} });
    expect(items.map(item => item.day)).toEqual(absences);
  }
});

it("shows a day to the child's guardian and the student, and to nobody else", async () => {
  const { school, studentId, parent, scan } = await openMorning(world);
  const student = await world.signIn({ role: 'student' });
  await school.admin.call(studentsApi.update, {
    params: { studentId },
    body: { phone: student.phone },
  });
  const driver = (await school.addCollector(parent, studentId)).person;
  const stranger = (await school.addFamily()).parent;
  await scan('07:50');

  const cards = async person => (await person.call(api.mine)).children;
  const history = person => person.call(api.history, { params: { studentId }, query: JANUARY });
  expect(await cards(parent)).toMatchObject([
    { link: 'guardian', today: { whereabouts: 'inside' } },
  ]);
  expect(await cards(student)).toMatchObject([{ link: 'student', className: '6-B' }]);
  expect(await cards(driver)).toMatchObject([{ link: 'collector', today: null }]);
  expect((await history(student)).days).toMatchObject([{ status: 'present' }]);
  for (const person of [driver, stranger]) {
    await expect(history(person)).rejects.toMatchObject({ status: 404 });
  }
});
